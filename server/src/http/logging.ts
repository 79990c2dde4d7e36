import type { FastifyRequest } from "fastify";
import { ModelError } from "../model/model";

/** `query` is Drizzle's SQL text, which has placeholders instead of values. */
const SAFE_ERROR_FIELDS = [
  "code",
  "reason",
  "statusCode",
  "responseCode",
  "syscall",
  "constraint",
  "query",
];

type LoggedError = { type: string; message: string; stack: string; [field: string]: unknown };

function getStackFrames({ stack = "", message }: Error): string {
  const headerLineCount = message.split("\n").length;
  return stack.split("\n").slice(headerLineCount).join("\n");
}

/** Omits most messages: those of queries, parsers and mail servers quote the student's data. */
function serializeError(error: unknown): LoggedError {
  if (!(error instanceof Error)) return { type: typeof error, message: "[omitted]", stack: "" };
  const safeFields = Object.entries(error).filter(([field]) => SAFE_ERROR_FIELDS.includes(field));
  return {
    type: error.constructor.name,
    message: error instanceof ModelError ? error.message : "[omitted]",
    ...Object.fromEntries(safeFields),
    stack: getStackFrames(error),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Logs the route pattern instead of the URL, which can hold a sign-in token. */
function serializeRequest(request: FastifyRequest): { method: string; url?: string } {
  return { method: request.method, url: request.routeOptions.url };
}

export const LOG_SERIALIZERS = { err: serializeError, req: serializeRequest };
