import { getElement } from "@chiosa/grammar/collections";
import { requestJson } from "../../model/request-json";
import { convertSentenceAnswers } from "./answers/answer-fields";
import { convertWordRange, findHeadCycle, wordsAnswerSchema } from "./answers/words-answer";
import { planWordCalls } from "./plan-calls";
import { buildWordsInput, formatAnalysisInput } from "./prompts/prompt-inputs";
import { buildWordsPrompt } from "./prompts/words-prompt";
import type { ClaimedWord, PassageContext, TranslatedSentence, WordRange } from "./types";

const MAX_OUTPUT_TOKENS = 4000;

function requestRanges(context: PassageContext, ranges: WordRange[]): Promise<ClaimedWord[][]> {
  const { model, language, signal } = context;
  const inputs = ranges.map((range) => buildWordsInput(language, range));
  const sentences = ranges.map((range) => range.sentence);
  return requestJson(
    model,
    {
      task: "words",
      system: buildWordsPrompt(language),
      messages: [{ role: "user", content: formatAnalysisInput(context, inputs) }],
      maxOutputTokens: MAX_OUTPUT_TOKENS,
      priority: "background",
      signal,
    },
    wordsAnswerSchema,
    ({ frasi }) =>
      convertSentenceAnswers(sentences, frasi, (answer, index, reportProblem) =>
        convertWordRange(language, getElement(ranges, index), answer.parole, reportProblem),
      ),
  );
}

/**
 * Two calls for one sentence can each be valid and still point at each other. Neither is known to
 * be the wrong one, so the heads on such a cycle are dropped.
 */
function removeHeadCycles(words: ClaimedWord[]): ClaimedWord[] {
  const cycle = findHeadCycle(words);
  if (!cycle) return words;
  return removeHeadCycles(
    words.map((word) => (cycle.includes(word.index) ? { ...word, headIndex: null } : word)),
  );
}

/** The words of each sentence of `batch`, from parallel calls. */
export async function requestWords(
  context: PassageContext,
  batch: TranslatedSentence[],
): Promise<ClaimedWord[][]> {
  const calls = planWordCalls(batch);
  const results = await Promise.all(calls.map((ranges) => requestRanges(context, ranges)));
  const ranges = calls.flat();
  const wordsByRange = results.flat();
  return batch.map((sentence) =>
    removeHeadCycles(
      wordsByRange.filter((_, index) => ranges[index]?.sentence === sentence).flat(),
    ),
  );
}
