import type {
  GenerationProgress,
  PassageStatus,
  Plan,
  QuizItem,
  Sentence,
  SentenceAnalysis,
  StudyIssue,
  TutorMessage,
  VocabularyEntry,
} from "@chiosa/contract";
import type { Language } from "@chiosa/grammar";
import { sql } from "drizzle-orm";
import {
  boolean,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from "drizzle-orm/pg-core";

const WITH_TIME_ZONE = { withTimezone: true } as const;
const CASCADE = { onDelete: "cascade" } as const;
/** Unlike `now()`, it advances within a transaction, so rows keep their insertion order. */
const CURRENT_TIME = sql`clock_timestamp()`;

export const users = pgTable("users", {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  passwordHash: text(),
  plan: text().$type<Plan>().notNull().default("free"),
  planExpiresAt: timestamp(WITH_TIME_ZONE),
  /** The last revision given to one of the user's passages or tombstones. */
  revision: integer().notNull().default(0),
  createdAt: timestamp(WITH_TIME_ZONE).notNull().default(CURRENT_TIME),
});
export type UserRow = typeof users.$inferSelect;

export const sessions = pgTable(
  "sessions",
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, CASCADE),
    method: text().$type<"password" | "mail">().notNull(),
    createdAt: timestamp(WITH_TIME_ZONE).notNull().default(CURRENT_TIME),
    expiresAt: timestamp(WITH_TIME_ZONE).notNull(),
  },
  (table) => [index().on(table.userId)],
);
export type SessionRow = typeof sessions.$inferSelect;

/** The code and link of the last sign-in mail sent to an address. */
export const signInChallenges = pgTable(
  "sign_in_challenges",
  {
    email: text().primaryKey(),
    codeHash: text().notNull(),
    linkTokenHash: text().notNull(),
    attemptCount: integer().notNull(),
    expiresAt: timestamp(WITH_TIME_ZONE).notNull(),
  },
  (table) => [index().on(table.linkTokenHash)],
);

export const rateLimitCounters = pgTable(
  "rate_limit_counters",
  {
    subjectHash: text().notNull(),
    name: text().notNull(),
    count: integer().notNull(),
    expiresAt: timestamp(WITH_TIME_ZONE).notNull(),
  },
  (table) => [primaryKey({ columns: [table.subjectHash, table.name] })],
);

export const subscriptions = pgTable(
  "subscriptions",
  {
    transactionId: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, CASCADE),
    expiresAt: timestamp(WITH_TIME_ZONE).notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const usageWeeks = pgTable(
  "usage_weeks",
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, CASCADE),
    week: text().notNull(),
    count: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.week] })],
);

export const passages = pgTable(
  "passages",
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, CASCADE),
    revision: integer().notNull(),
    title: text().notNull(),
    author: text().notNull(),
    isFavorite: boolean().notNull().default(false),
    language: text().$type<Language>().notNull(),
    sourceText: text().notNull(),
    status: text().$type<PassageStatus>().notNull().default("draft"),
    errorMessage: text(),
    progress: json().$type<GenerationProgress>(),
    countedWeek: text(),
    createdAt: timestamp(WITH_TIME_ZONE).notNull().default(CURRENT_TIME),
    updatedAt: timestamp(WITH_TIME_ZONE).notNull().default(CURRENT_TIME),
  },
  (table) => [index().on(table.userId, table.revision)],
);
export type PassageRow = typeof passages.$inferSelect;

/** The passage-level part of the last complete generation. */
export const passageOutputs = pgTable(
  "passage_outputs",
  {
    passageId: uuid()
      .primaryKey()
      .references(() => passages.id, CASCADE),
    /** Hash of the model name, prompt version, language and source text. */
    inputHash: text().notNull(),
    vocabulary: json().$type<VocabularyEntry[]>().notNull(),
    createdAt: timestamp(WITH_TIME_ZONE).notNull().default(CURRENT_TIME),
  },
  (table) => [index().on(table.inputHash, table.createdAt)],
);

export const sentences = pgTable(
  "sentences",
  {
    id: uuid().primaryKey(),
    passageId: uuid()
      .notNull()
      .references(() => passages.id, CASCADE),
    index: integer().notNull(),
    original: text().notNull(),
    /** Null, and the sentence is not served, until the first generation has translated it. */
    translation: text(),
    analysis: json().$type<SentenceAnalysis>(),
    translationCorrection: text(),
    wordCorrections: json().$type<Sentence["wordCorrections"]>().notNull().default([]),
  },
  (table) => [index().on(table.passageId, table.index)],
);
export type SentenceRow = typeof sentences.$inferSelect;

/** One row for each `generating` passage. `id` is also the id of its pg-boss job. */
export const generationRuns = pgTable("generation_runs", {
  passageId: uuid()
    .primaryKey()
    .references(() => passages.id, CASCADE),
  id: uuid().notNull().unique(),
  userId: uuid()
    .notNull()
    .references(() => users.id, CASCADE),
  crashCount: integer().notNull(),
  /** Both are null while the job is queued. */
  deadlineAt: timestamp(WITH_TIME_ZONE),
  leaseExpiresAt: timestamp(WITH_TIME_ZONE),
});
export type RunRow = typeof generationRuns.$inferSelect;

export const passageTombstones = pgTable(
  "passage_tombstones",
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, CASCADE),
    passageId: uuid().notNull(),
    revision: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.passageId] }),
    index().on(table.userId, table.revision),
  ],
);

export const appliedMutations = pgTable(
  "applied_mutations",
  {
    passageId: uuid()
      .notNull()
      .references(() => passages.id, CASCADE),
    mutationId: uuid().notNull(),
  },
  (table) => [primaryKey({ columns: [table.passageId, table.mutationId] })],
);

export const studyAttempts = pgTable(
  "study_attempts",
  {
    id: uuid().primaryKey(),
    sentenceId: uuid()
      .notNull()
      .references(() => sentences.id, CASCADE),
    userText: text().notNull(),
    score: integer().notNull(),
    issues: json().$type<StudyIssue[]>().notNull(),
    createdAt: timestamp(WITH_TIME_ZONE).notNull().default(CURRENT_TIME),
  },
  (table) => [index().on(table.sentenceId)],
);

export const tutorMessages = pgTable(
  "tutor_messages",
  {
    id: uuid().primaryKey(),
    sentenceId: uuid()
      .notNull()
      .references(() => sentences.id, CASCADE),
    role: text().$type<TutorMessage["role"]>().notNull(),
    text: text().notNull(),
    createdAt: timestamp(WITH_TIME_ZONE).notNull().default(CURRENT_TIME),
  },
  (table) => [index().on(table.sentenceId, table.createdAt)],
);

export const quizRuns = pgTable(
  "quiz_runs",
  {
    id: uuid().primaryKey(),
    passageId: uuid()
      .notNull()
      .references(() => passages.id, CASCADE),
    items: json().$type<QuizItem[]>().notNull(),
    /** The expected answer to each item. It is never sent to a client. */
    answerKey: json().$type<string[]>().notNull(),
    score: integer(),
    createdAt: timestamp(WITH_TIME_ZONE).notNull().default(CURRENT_TIME),
  },
  (table) => [index().on(table.passageId)],
);
