import { finished } from "node:stream";
import type { FastifyReply } from "fastify";
import { ModelError } from "../model/model";

/** Includes the time in the scheduler's queue, and is shorter than the app's own timeout. */
const DEADLINE_MS = 140_000;

/** Aborts the model call when the client disconnects or the deadline passes. */
export function createRequestSignal(reply: FastifyReply): AbortSignal {
  const controller = new AbortController();
  const timer = setTimeout(
    () =>
      controller.abort(new ModelError("timeout", `No complete answer within ${DEADLINE_MS} ms`)),
    DEADLINE_MS,
  );
  finished(reply.raw, () => {
    clearTimeout(timer);
    controller.abort(new ModelError("interrupted", "The client closed the connection"));
  });
  return controller.signal;
}
