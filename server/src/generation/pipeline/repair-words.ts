import type { Language } from "@chiosa/grammar";
import { createIdleTimeout } from "../../model/idle-timeout";
import { ModelError } from "../../model/model";
import { requestJsonOnce } from "../../model/request-json";
import { InvalidAnswerError } from "../../model/request-with-retry";
import {
  convertWordAnswer,
  findHeadCycle,
  wordsAnswerSchema,
  type SentenceWordsAnswer,
  type WordAnswer,
} from "./answers/words-answer";
import { checkWords } from "./check-words";
import { buildSentenceInput, formatAnalysisInput, type RepairInput } from "./prompts/prompt-inputs";
import { listDoubts } from "./prompts/repair-doubts";
import { buildWordsPrompt, REPAIR_INSTRUCTION } from "./prompts/words-prompt";
import type { CheckedSentence, CheckedWord, PassageContext } from "./types";

const MAX_DOUBTS_PER_SENTENCE = 16;
const MAX_OUTPUT_TOKENS = 3000;
/** The most that a repair may delay a batch, so that it cannot exhaust the job's deadline. */
const REPAIR_DEADLINE_MS = 30_000;

function countContradicted(words: CheckedWord[]): number {
  return words.filter(({ check }) => check.verdict === "contradicted").length;
}

/** Returns `sentence` unchanged when the repair is invalid or raises more objections. */
function applyRepair(
  language: Language,
  sentence: CheckedSentence,
  answers: WordAnswer[],
): CheckedSentence {
  const problems: string[] = [];
  const claims = sentence.words.map(({ claim }) => {
    const answer = answers.findLast(({ i }) => i === claim.index + 1);
    if (!answer) return claim;
    const repaired = convertWordAnswer(language, sentence, answer, (problem) =>
      problems.push(problem),
    );
    const previousParadigm = repaired.lemma === claim.lemma ? claim.paradigm : undefined;
    return { ...repaired, paradigm: repaired.paradigm ?? previousParadigm };
  });
  if (problems.length > 0 || findHeadCycle(claims)) return sentence;
  const words = checkWords(language, claims);
  const isWorse = countContradicted(words) > countContradicted(sentence.words);
  return isWorse ? sentence : { ...sentence, words };
}

/** Returns no answers when the call fails. */
async function requestRepair(
  context: PassageContext,
  inputs: RepairInput[],
): Promise<SentenceWordsAnswer[]> {
  const content = `${formatAnalysisInput(context, inputs)}\n${REPAIR_INSTRUCTION}`;
  const deadline = createIdleTimeout(REPAIR_DEADLINE_MS);
  deadline.restart();
  try {
    const answer = await requestJsonOnce(
      context.model,
      {
        task: "repair",
        system: buildWordsPrompt(context.language),
        messages: [{ role: "user", content }],
        maxOutputTokens: MAX_OUTPUT_TOKENS,
        signal: AbortSignal.any([context.signal, deadline.signal]),
      },
      wordsAnswerSchema,
    );
    return answer.frasi;
  } catch (error) {
    context.signal.throwIfAborted();
    if (error instanceof ModelError || error instanceof InvalidAnswerError) return [];
    throw error;
  } finally {
    deadline.stop();
  }
}

/** Asks the model once about the check's objections. A word that stays in doubt keeps its verdict. */
export async function repairWords(
  context: PassageContext,
  batch: CheckedSentence[],
): Promise<CheckedSentence[]> {
  const inputs = batch
    .map((sentence) => ({
      ...buildSentenceInput(sentence),
      dubbi: listDoubts(sentence.words).slice(0, MAX_DOUBTS_PER_SENTENCE),
    }))
    .filter((input) => input.dubbi.length > 0);
  if (inputs.length === 0) return batch;

  const answers = await requestRepair(context, inputs);
  return batch.map((sentence) => {
    const answer = answers.find(({ n }) => n === sentence.index + 1);
    return answer ? applyRepair(context.language, sentence, answer.parole) : sentence;
  });
}
