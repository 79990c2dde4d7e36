import {
  ISSUE_CATEGORIES,
  type Sentence,
  type StudyAttempt,
  type StudyIssue,
} from "@chiosa/contract";
import { z } from "zod";
import type { Model } from "../../model/model";
import { formatPromptData } from "../../model/prompt-data";
import { requestJson } from "../../model/request-json";
import { InvalidAnswerError } from "../../model/request-with-retry";
import type { PracticeSentence } from "../practice-sentence";
import { buildSentenceData, type SentenceData } from "../sentence-data";
import { locateSpan } from "../locate-span";
import { STUDY_PROMPT } from "./study-prompt";

const MIN_SCORE_WITHOUT_ISSUES = 80;

const issueSchema = z.object({
  brano: z.string().trim(),
  tipo: z.enum(ISSUE_CATEGORIES),
  parola: z.int().min(0),
  problema: z.string().trim().min(1),
  suggerimento: z.string().trim().min(1),
});
const answerSchema = z.object({ errori: z.array(issueSchema), punteggio: z.int().min(0).max(100) });

export type StudyData = SentenceData & { risposta: string };
export type StudyAnswer = z.infer<typeof answerSchema>;

function convertIssue(
  issue: z.infer<typeof issueSchema>,
  sentence: Sentence,
  userText: string,
): StudyIssue {
  const span = issue.brano === "" ? undefined : locateSpan(userText, issue.brano);
  if (!span && issue.brano !== "" && issue.tipo !== "omissione") {
    throw new InvalidAnswerError([`il brano «${issue.brano}» non compare nella risposta`]);
  }
  if (issue.parola > sentence.tokens.length) {
    throw new InvalidAnswerError([`la parola ${issue.parola} non esiste`]);
  }
  return {
    span: span?.text ?? "",
    spanStart: span?.start ?? null,
    category: issue.tipo,
    problem: issue.problema,
    suggestion: issue.suggerimento,
    tokenIndex: issue.parola === 0 ? null : issue.parola - 1,
  };
}

export function scoreTranslation(
  model: Model,
  { language, sentence }: PracticeSentence,
  userText: string,
  signal: AbortSignal,
): Promise<Pick<StudyAttempt, "score" | "issues">> {
  const data: StudyData = { ...buildSentenceData(language, sentence), risposta: userText };
  return requestJson(
    model,
    {
      task: "study",
      system: STUDY_PROMPT,
      messages: [{ role: "user", content: formatPromptData(data) }],
      maxOutputTokens: 2000,
      signal,
    },
    answerSchema,
    ({ errori: issues, punteggio: score }) => {
      if (score < MIN_SCORE_WITHOUT_ISSUES && issues.length === 0) {
        throw new InvalidAnswerError([`un punteggio di ${score} richiede almeno un errore`]);
      }
      return { score, issues: issues.map((issue) => convertIssue(issue, sentence, userText)) };
    },
  );
}
