import type { QuizItem } from "@chiosa/contract";
import { getElement } from "@chiosa/grammar/collections";
import { z } from "zod";
import type { Model } from "../../model/model";
import { formatPromptData, PROMPT_DATA_RULE } from "../../model/prompt-data";
import { requestJson } from "../../model/request-json";
import { InvalidAnswerError } from "../../model/request-with-retry";
import { locateSpan } from "../locate-span";
import type { QuizTopic } from "./quiz-topics";

const QUESTIONS_PROMPT = `Insegni latino e greco in un liceo italiano e interroghi uno studente su una versione. Ricevi gli "argomenti" già scelti, ciascuno con il "tipo" di domanda, la "frase", le "parole" su cui verte e la "soluzione". ${PROMPT_DATA_RULE}

Scrivi una domanda per argomento, nello stesso ordine, come la faresti alla cattedra: breve, dando del tu, con formule diverse fra loro.
- "function": la funzione logica della parola in quella frase.
- "paradigm": il paradigma del verbo da cui viene la forma, senza nominarne il lemma.
- "form": l'analisi della forma; nomina le categorie che compaiono nella soluzione (per esempio modo, tempo, diatesi, persona e numero; oppure caso, genere e numero).
- "construction": il nome del costrutto o della proposizione.
Cita le parole fra «», come sono scritte; se sono molte, le prime e l'ultima con i puntini in mezzo. Lo studente vede già la frase: non ripeterla. Chiedi solo ciò a cui la soluzione risponde, senza rivelarla né proporre alternative.

Rispondi solo con un oggetto JSON, in testo semplice senza Markdown:
{"domande":["Che funzione ha «Galliam» in questa frase?","…"]}`;

const answerSchema = z.object({ domande: z.array(z.string().trim()) });

export type QuestionsData = {
  argomenti: { tipo: QuizItem["kind"]; frase: string; parole: string; soluzione: string }[];
};
export type QuestionsAnswer = z.infer<typeof answerSchema>;

function buildItem(
  { kind, sentence, tokens, expectedAnswer }: QuizTopic,
  question: string,
): QuizItem {
  if (!tokens.some(({ surface }) => locateSpan(question, surface))) {
    throw new InvalidAnswerError([`«${question}» non cita le parole del suo argomento`]);
  }
  if (locateSpan(question, expectedAnswer)) {
    throw new InvalidAnswerError([`«${question}» rivela la soluzione`]);
  }
  return {
    kind,
    question,
    sentenceText: sentence.original,
    userAnswer: null,
    correct: null,
    explanation: null,
  };
}

export function writeQuestions(
  model: Model,
  topics: QuizTopic[],
  signal: AbortSignal,
): Promise<QuizItem[]> {
  const data: QuestionsData = {
    argomenti: topics.map(({ kind, sentence, tokens, expectedAnswer }) => ({
      tipo: kind,
      frase: sentence.original,
      parole: tokens.map(({ surface }) => surface).join(" "),
      soluzione: expectedAnswer,
    })),
  };
  return requestJson(
    model,
    {
      task: "quiz_questions",
      system: QUESTIONS_PROMPT,
      messages: [{ role: "user", content: formatPromptData(data) }],
      maxOutputTokens: 1000,
      signal,
    },
    answerSchema,
    ({ domande: questions }) => {
      if (questions.length !== topics.length)
        throw new InvalidAnswerError([`servono ${topics.length} domande`]);
      return topics.map((topic, index) => buildItem(topic, getElement(questions, index)));
    },
  );
}
