import { z } from "zod";
import { vocabularyEntrySchema } from "./analysis";
import { idSchema, languageSchema, timestampSchema } from "./inputs";
import { quizRunSchema, studyAttemptSchema, tutorMessageSchema } from "./practice";
import { sentenceSchema } from "./sentence";

export const PASSAGE_STATUSES = ["draft", "generating", "ready", "failed"] as const;
export type PassageStatus = (typeof PASSAGE_STATUSES)[number];

export const generationProgressSchema = z.object({
  sentenceCount: z.int(),
  translatedCount: z.int(),
  analyzedCount: z.int(),
});
export type GenerationProgress = z.infer<typeof generationProgressSchema>;

export const passageSummarySchema = z.object({
  id: idSchema,
  /** The owner's revision counter at the last change of anything in the passage. */
  revision: z.int(),
  title: z.string(),
  author: z.string(),
  isFavorite: z.boolean(),
  language: languageSchema,
  sourceText: z.string(),
  status: z.enum(PASSAGE_STATUSES),
  errorMessage: z.string().nullable(),
  /** Set only while `status` is `generating`. */
  progress: generationProgressSchema.nullable(),
  /** The week in which the passage first became ready. Once set, generation is free. */
  countedWeek: z.string().nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type PassageSummary = z.infer<typeof passageSummarySchema>;

export const passageSchema = passageSummarySchema.extend({
  wholeTranslation: z.string().nullable(),
  /**
   * During the first generation, the sentences translated so far. During or after a failed
   * regeneration, the last ready analysis.
   */
  sentences: z.array(sentenceSchema),
  vocabulary: z.array(vocabularyEntrySchema),
  /** The three lists below are ordered oldest first. */
  studyAttempts: z.array(studyAttemptSchema),
  tutorMessages: z.array(tutorMessageSchema),
  quizRuns: z.array(quizRunSchema),
});
export type Passage = z.infer<typeof passageSchema>;

/** One page of the change feed, in ascending revision. */
export const changePageSchema = z.object({
  passages: z.array(passageSummarySchema),
  deletedIds: z.array(idSchema),
  /** The `since` of the next request. */
  revision: z.int(),
  hasMore: z.boolean(),
});
export type ChangePage = z.infer<typeof changePageSchema>;
