// The HTTP API. The server's validation and OpenAPI description and the app's client derive from it.
import { z } from "zod";
import { accountSchema, sessionSchema } from "./account";
import {
  authorSchema,
  currentPasswordSchema,
  emailSchema,
  idSchema,
  indexSchema,
  languageSchema,
  newPasswordSchema,
  quizAnswerSchema,
  receiptSchema,
  signInCodeSchema,
  sourceTextSchema,
  timestampSchema,
  titleSchema,
  translationSchema,
  tutorQuestionSchema,
} from "./inputs";
import { LIMITS } from "./limits";
import { changePageSchema, passageSchema, passageSummarySchema } from "./passage";
import { quizRunSchema, studyAttemptSchema, tutorEventSchema } from "./practice";
import { wordCorrectionSchema } from "./sentence";

export type RouteDefinition = {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  path: string;
  summary: string;
  /** Every other route needs a bearer token. */
  isPublic?: true;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  response: z.ZodType;
};

const idParams = z.object({ id: idSchema });
const emptyResponse = z.object({});
/** The server applies each `mutationId` once, so a repeated request cannot undo a later edit. */
const mutationBody = z.object({ mutationId: idSchema });

export const ROUTES = {
  getHealth: {
    method: "GET",
    path: "/health",
    summary: "Report whether the server and its database answer",
    isPublic: true,
    response: z.object({ status: z.literal("ok") }),
  },
  signIn: {
    method: "POST",
    path: "/auth/signin",
    summary: "Sign in with email and password",
    isPublic: true,
    body: z.object({ email: emailSchema, password: currentPasswordSchema }),
    response: sessionSchema,
  },
  sendMagicLink: {
    method: "POST",
    path: "/auth/magic-link",
    summary: "Mail a single-use sign-in link and code",
    isPublic: true,
    body: z.object({ email: emailSchema }),
    response: emptyResponse,
  },
  verifyCode: {
    method: "POST",
    path: "/auth/verify-code",
    summary: "Sign in with a mailed code, creating the account if there is none",
    isPublic: true,
    body: z.object({ email: emailSchema, code: signInCodeSchema }),
    response: sessionSchema,
  },
  verifyLink: {
    method: "POST",
    path: "/auth/verify-link",
    summary: "Sign in with a mailed link's token, creating the account if there is none",
    isPublic: true,
    body: z.object({ linkToken: z.string().max(200) }),
    response: sessionSchema,
  },
  setPassword: {
    method: "PUT",
    path: "/auth/password",
    summary: "Set the password and revoke every other session",
    // `currentPassword` is not needed for a first password, or just after a sign-in by mail.
    body: z.object({
      password: newPasswordSchema,
      currentPassword: currentPasswordSchema.optional(),
    }),
    response: accountSchema,
  },
  signOut: {
    method: "POST",
    path: "/auth/signout",
    summary: "Revoke this session",
    response: emptyResponse,
  },
  getAccount: {
    method: "GET",
    path: "/me",
    summary: "Get the account, its plan and its weekly usage",
    response: accountSchema,
  },
  deleteAccount: {
    method: "DELETE",
    path: "/account",
    summary: "Delete the account and all its data",
    response: emptyResponse,
  },
  syncBilling: {
    method: "POST",
    path: "/billing/sync",
    summary: "Verify a store receipt and update the plan",
    body: z.object({ receipt: receiptSchema }),
    response: accountSchema,
  },
  listChanges: {
    method: "GET",
    path: "/sync",
    summary: "List the passages changed or deleted after a revision",
    query: z.object({ since: z.coerce.number<number>().int().nonnegative() }),
    response: changePageSchema,
  },
  createPassage: {
    method: "POST",
    path: "/passages",
    summary: "Create a draft; repeating an id returns the existing passage",
    body: z.object({
      id: idSchema.optional(),
      title: titleSchema.default(""),
      author: authorSchema.default(""),
      language: languageSchema,
      sourceText: sourceTextSchema,
      /** When a draft was saved offline. */
      createdAt: timestampSchema.optional(),
      /** Starts generation in the same transaction, so a 402 creates nothing. */
      generate: z.boolean().default(false),
    }),
    response: passageSummarySchema,
  },
  generatePassage: {
    method: "POST",
    path: "/passages/:id/generate",
    summary: "Start, retry or repeat generation",
    params: idParams,
    response: passageSummarySchema,
  },
  getPassage: {
    method: "GET",
    path: "/passages/:id",
    summary: "Get a passage with its analysis and practice history",
    params: idParams,
    response: passageSchema,
  },
  getPassageBatch: {
    method: "POST",
    path: "/passages/batch",
    summary: "Get several passages; unknown ids are omitted",
    body: z.object({ ids: z.array(idSchema).min(1).max(LIMITS.passageBatchSize) }),
    response: z.object({ passages: z.array(passageSchema) }),
  },
  updatePassage: {
    method: "PATCH",
    path: "/passages/:id",
    summary: "Change the title, author or favourite flag",
    params: idParams,
    body: mutationBody.extend({
      title: titleSchema.optional(),
      author: authorSchema.optional(),
      isFavorite: z.boolean().optional(),
    }),
    response: passageSummarySchema,
  },
  editSource: {
    method: "PUT",
    path: "/passages/:id/source",
    summary: "Replace the source text; a counted or generating passage is regenerated",
    params: idParams,
    body: mutationBody.extend({
      language: languageSchema,
      sourceText: sourceTextSchema,
      /** The text that was edited. If it is outdated, the edit becomes a draft with id `mutationId`. */
      baseSourceText: sourceTextSchema,
    }),
    response: z.object({
      passage: passageSummarySchema,
      conflictDraft: passageSummarySchema.nullable(),
    }),
  },
  deletePassage: {
    method: "DELETE",
    path: "/passages/:id",
    summary: "Delete a passage and everything under it",
    params: idParams,
    response: emptyResponse,
  },
  correctTranslation: {
    method: "PUT",
    path: "/sentences/:id/translation-correction",
    summary: "Set the student's own translation, or remove it with null",
    params: idParams,
    body: mutationBody.extend({ translation: translationSchema.nullable() }),
    response: passageSummarySchema,
  },
  correctWord: {
    method: "PUT",
    path: "/sentences/:id/word-correction",
    summary: "Set the student's own parse of a token, or remove it with null",
    params: idParams,
    body: mutationBody.extend({
      tokenIndex: indexSchema,
      correction: wordCorrectionSchema.nullable(),
    }),
    response: passageSummarySchema,
  },
  scoreTranslation: {
    method: "POST",
    path: "/passages/:id/study",
    summary: "Score the student's translation of a sentence; repeating an id returns that attempt",
    params: idParams,
    body: z.object({ id: idSchema, sentenceId: idSchema, userText: translationSchema }),
    response: studyAttemptSchema,
  },
  askTutor: {
    method: "POST",
    path: "/sentences/:id/tutor",
    summary: "Ask about a sentence (Plus); the answer is a stream of server-sent events",
    params: idParams,
    // A retry repeats the `id`, so the question is stored once.
    body: z.object({ id: idSchema, text: tutorQuestionSchema }),
    response: tutorEventSchema,
  },
  startQuiz: {
    method: "POST",
    path: "/passages/:id/quiz",
    summary: "Generate an oral quiz (Plus); repeating an id returns that run",
    params: idParams,
    body: z.object({ id: idSchema }),
    response: quizRunSchema,
  },
  answerQuiz: {
    method: "POST",
    path: "/quizzes/:id/answers",
    summary: "Mark the answer to a question (Plus); the first answer is final",
    params: idParams,
    body: z.object({
      itemIndex: indexSchema.max(LIMITS.quizQuestionCount - 1),
      answer: quizAnswerSchema,
    }),
    response: quizRunSchema,
  },
} as const satisfies Record<string, RouteDefinition>;

export type Routes = typeof ROUTES;
export type RouteName = keyof Routes;

/** What a client sends: the `params`, `query` and `body` that the route declares. */
export type RouteRequest<Name extends RouteName> = {
  [Part in keyof Routes[Name] & ("params" | "query" | "body")]: z.input<Routes[Name][Part]>;
};
export type RouteResponse<Name extends RouteName> = z.output<Routes[Name]["response"]>;
