import { LOGICAL_FUNCTIONS, pickFeatures } from "@chiosa/grammar";
import { z } from "zod";
import { readingSchema, sentenceAnalysisSchema, type Token } from "./analysis";
import { idSchema, indexSchema, wordFieldSchema } from "./inputs";

export const wordCorrectionSchema = readingSchema.extend({
  lemma: wordFieldSchema,
  function: z.enum(LOGICAL_FUNCTIONS),
  meaning: wordFieldSchema,
});
export type WordCorrection = z.infer<typeof wordCorrectionSchema>;

/** Until a translated sentence is analysed, its analysis arrays are empty. */
export const sentenceSchema = sentenceAnalysisSchema.extend({
  id: idSchema,
  index: indexSchema,
  original: z.string(),
  translation: z.string(),
  /** The student's own corrections, stored apart from the model's output. */
  translationCorrection: z.string().nullable(),
  wordCorrections: z.array(wordCorrectionSchema.extend({ tokenIndex: indexSchema })),
});
export type Sentence = z.infer<typeof sentenceSchema>;

/** Sets the correction of one token, or removes it with null. The result is in token order. */
export function replaceWordCorrection(
  corrections: Sentence["wordCorrections"],
  tokenIndex: number,
  correction: WordCorrection | null,
): Sentence["wordCorrections"] {
  const others = corrections.filter((existing) => existing.tokenIndex !== tokenIndex);
  if (!correction) return others;
  return [...others, { ...correction, tokenIndex }].sort((a, b) => a.tokenIndex - b.tokenIndex);
}

function applyWordCorrection(token: Token, correction: WordCorrection): Token {
  const { id, index, surface, start, end, headIndex, fullForm } = token;
  const isSameLemma = correction.lemma === token.lemma;
  return {
    id,
    index,
    surface,
    start,
    end,
    headIndex,
    fullForm,
    ...correction,
    paradigm: isSameLemma ? token.paradigm : correction.lemma,
    endingStart: isSameLemma ? token.endingStart : undefined,
    // The verdict was about the model's claim, not about the student's.
    verdict: "unchecked",
  };
}

/** The sentence as the student sees it: their corrections replace the model's values. */
export function applyCorrections(sentence: Sentence): Sentence {
  const corrections = new Map(
    sentence.wordCorrections.map(({ tokenIndex, ...correction }) => [tokenIndex, correction]),
  );
  return {
    ...sentence,
    translation: sentence.translationCorrection ?? sentence.translation,
    tokens: sentence.tokens.map((token) => {
      const correction = corrections.get(token.index);
      return correction ? applyWordCorrection(token, correction) : token;
    }),
    compoundForms: sentence.compoundForms.flatMap((form) => {
      const correction = form.tokenIndexes.map((index) => corrections.get(index)).find(Boolean);
      if (!correction) return form;
      // A verb without a case parses the whole form; any other parse splits it into its words.
      const isWholeForm = correction.pos === "verb" && correction.case === undefined;
      return isWholeForm ? { tokenIndexes: form.tokenIndexes, ...pickFeatures(correction) } : [];
    }),
  };
}
