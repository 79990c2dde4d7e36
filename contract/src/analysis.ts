import {
  CHECK_RULES,
  CLAUSE_TYPES,
  CONSTRUCTION_TYPES,
  FEATURE_VALUES,
  LOGICAL_FUNCTIONS,
  PARTS_OF_SPEECH,
  VERDICTS,
} from "@chiosa/grammar";
import { z } from "zod";
import { idSchema, indexSchema } from "./inputs";

const tokenIndexesSchema = z.array(indexSchema);

const featuresSchema = z
  .object({
    mood: z.enum(FEATURE_VALUES.mood),
    tense: z.enum(FEATURE_VALUES.tense),
    voice: z.enum(FEATURE_VALUES.voice),
    person: z.enum(FEATURE_VALUES.person),
    case: z.enum(FEATURE_VALUES.case),
    gender: z.enum(FEATURE_VALUES.gender),
    number: z.enum(FEATURE_VALUES.number),
    degree: z.enum(FEATURE_VALUES.degree),
  })
  .partial();

export const readingSchema = featuresSchema.extend({
  lemma: z.string(),
  pos: z.enum(PARTS_OF_SPEECH),
});

const checkReasonSchema = z.object({
  rule: z.enum(CHECK_RULES),
  tokenIndex: indexSchema.optional(),
});

/** A `SourceToken`, its `WordClaim` and its `WordCheck`: grammar/src/types.ts defines the fields. */
export const tokenSchema = readingSchema.extend({
  id: idSchema,
  index: indexSchema,
  surface: z.string(),
  start: indexSchema,
  end: indexSchema,
  paradigm: z.string(),
  function: z.enum(LOGICAL_FUNCTIONS),
  headIndex: indexSchema.nullable(),
  /** The sense of the lemma in this sentence, in dictionary form. */
  meaning: z.string(),
  verdict: z.enum(VERDICTS),
  objection: checkReasonSchema.optional(),
  otherReadings: z.array(readingSchema).optional(),
  decidedBy: checkReasonSchema.optional(),
  fullForm: z.string().optional(),
  endingStart: indexSchema.optional(),
});
export type Token = z.infer<typeof tokenSchema>;

/** One predicate in several words (profectus est), with the features of the whole form. */
export const compoundFormSchema = featuresSchema.extend({ tokenIndexes: tokenIndexesSchema });
export type CompoundForm = z.infer<typeof compoundFormSchema>;

export const constructionSchema = z.object({
  id: idSchema,
  type: z.enum(CONSTRUCTION_TYPES),
  startToken: indexSchema,
  endToken: indexSchema,
  /** Ascending. An interrupted construction skips tokens between `startToken` and `endToken`. */
  tokenIndexes: tokenIndexesSchema,
  note: z.string(),
});
export type Construction = z.infer<typeof constructionSchema>;

export const clauseSchema = z.object({
  /** A coordinate clause has the type of the clause that it is coordinated with. */
  type: z.enum(CLAUSE_TYPES),
  relation: z.enum(["independent", "coordinate", "subordinate"]),
  /** Index in `clauses` of the governing clause. Null for an independent one. */
  parentIndex: indexSchema.nullable(),
  /** 0 for an independent clause and its coordinates. */
  degree: indexSchema,
  isImplicit: z.boolean(),
  /** Its own tokens, without those of the clauses under it. */
  tokenIndexes: tokenIndexesSchema,
  /** In Italian, when no token is the subject. */
  impliedSubject: z.string().nullable(),
  /** In the original language, when the verb or copula is omitted. */
  impliedVerb: z.string().nullable(),
});
export type Clause = z.infer<typeof clauseSchema>;

/** A phrase of the original, with its tokens in Italian order, and its literal translation. */
export const literalPhraseSchema = z.object({ tokenIndexes: tokenIndexesSchema, text: z.string() });
export type LiteralPhrase = z.infer<typeof literalPhraseSchema>;

export const sentenceAnalysisSchema = z.object({
  tokens: z.array(tokenSchema),
  compoundForms: z.array(compoundFormSchema),
  constructions: z.array(constructionSchema),
  clauses: z.array(clauseSchema),
  /** In Italian word order, so their concatenated `tokenIndexes` are the "costruzione". */
  literalPhrases: z.array(literalPhraseSchema),
  /** What changed from the literal translation to good Italian. May be empty. */
  translationNote: z.string(),
});
export type SentenceAnalysis = z.infer<typeof sentenceAnalysisSchema>;

export const vocabularyEntrySchema = z.object({
  lemma: z.string(),
  pos: z.enum(PARTS_OF_SPEECH),
  paradigm: z.string(),
  paradigmSource: z.enum(["lexicon", "model"]),
  inflection: z
    .object({
      pattern: z.string(),
      stems: z.record(z.string(), z.string()),
      traits: z.array(z.string()),
    })
    .optional(),
  meaning: z.string(),
  count: z.int(),
});
export type VocabularyEntry = z.infer<typeof vocabularyEntrySchema>;

/** Joins a token to its vocabulary entry. The paradigm separates homographs (volo, volare). */
export function getVocabularyKey(word: { lemma: string; paradigm: string }): string {
  return `${word.lemma}|${word.paradigm}`;
}
