import { FUNCTION_TERMS, removeDiacritics, type Language } from "@chiosa/grammar";
import { z } from "zod";
import type { ClaimedWord, SourceSentence, WordRange } from "../types";
import {
  createCodeSchema,
  createListSchema,
  numberSchema,
  optionalTextSchema,
  type ReportProblem,
} from "./answer-fields";
import { findCycle } from "./find-cycle";
import { parseWordTag } from "./word-tag";

/** prompts/words-prompt.ts describes the fields. */
export const wordAnswerSchema = z.object({
  i: numberSchema,
  w: optionalTextSchema,
  l: z.string(),
  t: z.string(),
  f: createCodeSchema(FUNCTION_TERMS, {
    parte_nominale: "nome_predicato",
    predicato_nominale: "nome_predicato",
    strumento: "mezzo",
    scopo: "fine",
    provenienza: "origine",
    separazione: "allontanamento",
    avverbio: "avverbiale",
  }),
  h: numberSchema,
  m: optionalTextSchema,
});
export type WordAnswer = z.infer<typeof wordAnswerSchema>;

const sentenceWordsSchema = z.object({
  n: numberSchema,
  parole: createListSchema(wordAnswerSchema),
});
export type SentenceWordsAnswer = z.infer<typeof sentenceWordsSchema>;

export const wordsAnswerSchema = z.object({ frasi: z.array(sentenceWordsSchema) });

function normalizeSurface(surface: string): string {
  return removeDiacritics(surface.toLowerCase()).replace(/\P{L}/gu, "");
}

/** A respelled word is harmless; a copy of a different word means that the numbers are shifted. */
function isMisnumbered(answer: WordAnswer, sentence: SourceSentence): boolean {
  const surfaces = sentence.tokens.map((token) => normalizeSurface(token.surface));
  const copiedSurface = normalizeSurface(answer.w);
  return surfaces[answer.i - 1] !== copiedSurface && surfaces.includes(copiedSurface);
}

/** `citation` is a lemma, or a paradigm that starts with its lemma. */
function parseCitation(citation: string): { lemma: string; paradigm?: string } {
  const text = citation.normalize("NFC").replaceAll("*", "").trim();
  const lemma = text.replace(/\s*[,;+(].*/s, "");
  return text.includes(",") ? { lemma, paradigm: text } : { lemma };
}

export function convertWordAnswer(
  language: Language,
  sentence: SourceSentence,
  answer: WordAnswer,
  reportProblem: ReportProblem,
): ClaimedWord {
  const index = answer.i - 1;
  const surface = sentence.tokens[index]?.surface ?? "";
  const reportWordProblem: ReportProblem = (problem) =>
    reportProblem(`parola ${answer.i} (${surface}): ${problem}`);
  const citation = parseCitation(answer.l);

  if (surface === "") reportWordProblem("questo numero non esiste");
  if (isMisnumbered(answer, sentence)) reportWordProblem(`hai scritto "${answer.w}" al suo posto`);
  if (citation.lemma === "") reportWordProblem("manca il lemma");
  if (answer.h < 0 || answer.h > sentence.tokens.length) {
    reportWordProblem(`"h" deve essere fra 0 e ${sentence.tokens.length}`);
  }
  return {
    index,
    surface,
    ...citation,
    ...parseWordTag(language, answer.t, reportWordProblem),
    function: answer.f,
    headIndex: answer.h === 0 ? null : answer.h - 1,
    meaning: answer.m,
  };
}

/** The token indexes of one cycle of heads among `words`, or undefined. */
export function findHeadCycle(words: ClaimedWord[]): number[] | undefined {
  return findCycle(new Map(words.map((word) => [word.index, word.headIndex])));
}

/** One word for each token of `range`, in order. Answers for other tokens are ignored. */
export function convertWordRange(
  language: Language,
  { sentence, start, end }: WordRange,
  answers: WordAnswer[],
  reportProblem: ReportProblem,
): ClaimedWord[] {
  const words = sentence.tokens.slice(start, end).flatMap((token, offset) => {
    const number = start + offset + 1;
    const answer = answers.findLast(({ i }) => i === number);
    if (answer) return [convertWordAnswer(language, sentence, answer, reportProblem)];
    reportProblem(`manca la parola ${number} (${token.surface})`);
    return [];
  });
  const cycle = findHeadCycle(words);
  if (cycle) {
    const numbers = cycle.map((index) => index + 1).join(", ");
    reportProblem(`le dipendenze "h" delle parole ${numbers} formano un circolo`);
  }
  return words;
}
