import { relations } from "drizzle-orm";
import {
  passageOutputs,
  passages,
  quizRuns,
  sentences,
  studyAttempts,
  tutorMessages,
} from "./schema";

export const passageRelations = relations(passages, ({ one, many }) => ({
  output: one(passageOutputs),
  sentences: many(sentences),
  quizRuns: many(quizRuns),
}));

export const passageOutputRelations = relations(passageOutputs, ({ one }) => ({
  passage: one(passages, { fields: [passageOutputs.passageId], references: [passages.id] }),
}));

export const sentenceRelations = relations(sentences, ({ one, many }) => ({
  passage: one(passages, { fields: [sentences.passageId], references: [passages.id] }),
  studyAttempts: many(studyAttempts),
  tutorMessages: many(tutorMessages),
}));

export const studyAttemptRelations = relations(studyAttempts, ({ one }) => ({
  sentence: one(sentences, { fields: [studyAttempts.sentenceId], references: [sentences.id] }),
}));

export const tutorMessageRelations = relations(tutorMessages, ({ one }) => ({
  sentence: one(sentences, { fields: [tutorMessages.sentenceId], references: [sentences.id] }),
}));

export const quizRunRelations = relations(quizRuns, ({ one }) => ({
  passage: one(passages, { fields: [quizRuns.passageId], references: [passages.id] }),
}));
