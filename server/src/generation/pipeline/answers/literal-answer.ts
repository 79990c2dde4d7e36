import type { LiteralPhrase } from "@chiosa/contract";
import type { Language } from "@chiosa/grammar";
import { z } from "zod";
import type { SourceSentence } from "../types";
import { optionalTextSchema, type ReportProblem } from "./answer-fields";
import { coverTokens } from "./cover-tokens";
import { parseTokenList, tokenListSchema } from "./token-list";

/** prompts/structure-prompt.ts describes the fields. */
export const phraseAnswerSchema = z.object({ w: tokenListSchema, x: optionalTextSchema });

function isComplete(phrase: LiteralPhrase): boolean {
  return phrase.tokenIndexes.length > 0 && phrase.text !== "";
}

function joinPhrases(first: LiteralPhrase, second: LiteralPhrase): LiteralPhrase {
  return {
    tokenIndexes: [...first.tokenIndexes, ...second.tokenIndexes],
    text: `${first.text} ${second.text}`.trim(),
  };
}

/** An implied word has no token and a particle may have no text: each joins an adjacent phrase. */
function mergeIncompletePhrases(phrases: LiteralPhrase[]): LiteralPhrase[] {
  const merged: LiteralPhrase[] = [];
  for (const [index, phrase] of phrases.entries()) {
    const previous = merged.at(-1);
    const isTrailing = !phrases.slice(index).some(isComplete);
    if (previous && (!isComplete(previous) || isTrailing)) {
      merged[merged.length - 1] = joinPhrases(previous, phrase);
    } else {
      merged.push(phrase);
    }
  }
  return merged;
}

/** Each token ends in exactly one phrase: the first that names it. */
export function convertLiteralPhrases(
  language: Language,
  sentence: SourceSentence,
  answers: z.infer<typeof phraseAnswerSchema>[],
  reportProblem: ReportProblem,
): LiteralPhrase[] {
  const usedIndexes = new Set<number>();
  const phrases = answers.map((answer) => {
    const listedIndexes = parseTokenList(answer.w, sentence.tokens.length, reportProblem);
    const tokenIndexes = listedIndexes.filter((index) => !usedIndexes.has(index));
    for (const index of tokenIndexes) usedIndexes.add(index);
    return { tokenIndexes, text: answer.x };
  });
  if (phrases.every((phrase) => phrase.text === "")) reportProblem("manca la traduzione");
  const groups = phrases.map((phrase) => phrase.tokenIndexes);
  coverTokens(language, sentence, groups, reportProblem);
  return mergeIncompletePhrases(phrases);
}
