import { ERROR_STATUS, type ErrorResponse } from "@chiosa/contract";
import type { FastifyBaseLogger, FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { isConnectionError } from "../db/connection-error";
import { ModelError } from "../model/model";
import { HttpError } from "./http-error";

function toHttpError(error: Error & { statusCode?: number }): HttpError {
  if (error instanceof HttpError) return error;
  if (error instanceof ModelError) return new HttpError("model_failed");
  if (error.statusCode === ERROR_STATUS.too_large) return new HttpError("too_large");
  if (error.statusCode !== undefined && error.statusCode < 500)
    return new HttpError("invalid_input");
  return new HttpError(isConnectionError(error) ? "unavailable" : "internal");
}

/** Logs a server-side failure, and returns what the client may know of it. */
export function reportError(error: Error, logger: FastifyBaseLogger): ErrorResponse {
  const { code, message } = toHttpError(error);
  if (ERROR_STATUS[code] >= 500) logger.error({ err: error }, "Request failed");
  return { code, message };
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const response = reportError(error, request.log.child({ req: request }));
  void reply.status(ERROR_STATUS[response.code]).send(response);
}
