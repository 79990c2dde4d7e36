import { z } from "zod";
import { errorResponseSchema } from "./errors";
import { idSchema, indexSchema, timestampSchema } from "./inputs";

export const ISSUE_CATEGORIES = ["morfologia", "sintassi", "lessico", "omissione", "resa"] as const;

export const studyIssueSchema = z.object({
  /** A verbatim slice of `userText`. Empty for an omission. */
  span: z.string(),
  /** Offset of `span` in `userText`. Null when `span` is empty. */
  spanStart: indexSchema.nullable(),
  category: z.enum(ISSUE_CATEGORIES),
  problem: z.string(),
  suggestion: z.string(),
  tokenIndex: indexSchema.nullable(),
});
export type StudyIssue = z.infer<typeof studyIssueSchema>;

export const studyAttemptSchema = z.object({
  id: idSchema,
  sentenceId: idSchema,
  userText: z.string(),
  score: z.int().min(0).max(100),
  issues: z.array(studyIssueSchema),
  createdAt: timestampSchema,
});
export type StudyAttempt = z.infer<typeof studyAttemptSchema>;

export const tutorMessageSchema = z.object({
  id: idSchema,
  sentenceId: idSchema,
  role: z.enum(["user", "assistant"]),
  text: z.string(),
  createdAt: timestampSchema,
});
export type TutorMessage = z.infer<typeof tutorMessageSchema>;

/** The `data` of one server-sent event of the tutor's stream. */
export const tutorEventSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("delta"), text: z.string() }),
  z.object({ type: z.literal("done"), message: tutorMessageSchema }),
  errorResponseSchema.extend({ type: z.literal("error") }),
]);
export type TutorEvent = z.infer<typeof tutorEventSchema>;

export const QUIZ_QUESTION_KINDS = ["function", "paradigm", "form", "construction"] as const;

/** `userAnswer`, `correct` and `explanation` are null until the question is answered. */
export const quizItemSchema = z.object({
  kind: z.enum(QUIZ_QUESTION_KINDS),
  question: z.string(),
  /** The original sentence, copied so that a past run still reads after a source edit. */
  sentenceText: z.string(),
  userAnswer: z.string().nullable(),
  correct: z.boolean().nullable(),
  explanation: z.string().nullable(),
});
export type QuizItem = z.infer<typeof quizItemSchema>;

export const quizRunSchema = z.object({
  id: idSchema,
  passageId: idSchema,
  items: z.array(quizItemSchema),
  /** The number of correct answers. Null until all items are answered. */
  score: z.int().nullable(),
  createdAt: timestampSchema,
});
export type QuizRun = z.infer<typeof quizRunSchema>;
