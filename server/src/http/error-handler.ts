import { ERROR_STATUS, type ErrorResponse } from "@chiosa/contract";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { isConnectionError } from "../db/connection-error";
import { ModelError } from "../model/model";
import { HttpError } from "./http-error";

function toHttpError(error: FastifyError): HttpError {
  if (error instanceof HttpError) return error;
  if (error instanceof ModelError) return new HttpError("model_failed");
  if (error.statusCode === ERROR_STATUS.too_large) return new HttpError("too_large");
  if (error.statusCode !== undefined && error.statusCode < 500)
    return new HttpError("invalid_input");
  return new HttpError(isConnectionError(error) ? "unavailable" : "internal");
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message } = toHttpError(error);
  const status = ERROR_STATUS[code];
  if (status >= 500) request.log.error({ err: error }, "Request failed");
  void reply.status(status).send({ code, message } satisfies ErrorResponse);
}
