import { randomUUID } from "node:crypto";
import { Readable } from "node:stream";
import { LIMITS, type TutorEvent, type TutorMessage } from "@chiosa/contract";
import { desc, eq } from "drizzle-orm";
import type { FastifyBaseLogger } from "fastify";
import { requirePlus } from "../../billing/require-plus";
import type { ServerContext } from "../../context";
import { getFirstRow, type Queryable, type Transaction } from "../../db/database";
import { tutorMessages } from "../../db/schema";
import { reportError } from "../../http/error-handler";
import { HttpError } from "../../http/http-error";
import type { Router } from "../../http/router";
import { enforceRateLimit } from "../../limits/rate-limits";
import { ModelError } from "../../model/model";
import { sanitizeModelText } from "../../model/request-json";
import { toHistoryEntry } from "../../passages/passage-responses";
import { loadPracticeSentence, writeSentenceHistory } from "../practice-sentence";
import { createRequestSignal } from "../request-signal";
import { buildTutorRequest } from "./tutor-request";

type Question = Omit<TutorMessage, "createdAt">;

/** Oldest first. */
async function listRecentMessages(
  database: Queryable,
  sentenceId: string,
): Promise<TutorMessage[]> {
  const rows = await database
    .select()
    .from(tutorMessages)
    .where(eq(tutorMessages.sentenceId, sentenceId))
    .orderBy(desc(tutorMessages.createdAt))
    .limit(LIMITS.tutorHistoryLength);
  return rows.reverse().map(toHistoryEntry);
}

/** A question is stored only with its whole answer, so a dropped stream leaves no half exchange. */
async function insertExchange(
  transaction: Transaction,
  question: Question,
  answer: string,
): Promise<TutorMessage> {
  const { rowCount } = await transaction
    .insert(tutorMessages)
    .values(question)
    .onConflictDoNothing();
  if (rowCount === 0) throw new HttpError("conflict");
  const rows = await transaction
    .insert(tutorMessages)
    .values({ id: randomUUID(), sentenceId: question.sentenceId, role: "assistant", text: answer })
    .returning();
  return toHistoryEntry(getFirstRow(rows));
}

async function* relayAnswer(
  chunks: AsyncIterable<string>,
  saveAnswer: (answer: string) => Promise<TutorMessage>,
  logger: FastifyBaseLogger,
): AsyncIterable<TutorEvent> {
  try {
    let rawAnswer = "";
    for await (const text of chunks) {
      rawAnswer += text;
      yield { type: "delta", text };
    }
    const answer = sanitizeModelText(rawAnswer).trim();
    if (answer === "") throw new ModelError("invalid_output", "The tutor's answer is empty");
    yield { type: "done", message: await saveAnswer(answer) };
  } catch (error) {
    yield { type: "error", ...reportError(error as Error, logger) };
  }
}

export function addTutorRoute(router: Router, { database, modelScheduler }: ServerContext): void {
  router.addRoute("askTutor", async ({ user, params, body, request, reply }) => {
    function openEventStream(events: Iterable<TutorEvent> | AsyncIterable<TutorEvent>): Readable {
      // The second header keeps nginx from buffering the stream.
      void reply.type("text/event-stream; charset=utf-8").header("X-Accel-Buffering", "no");
      return Readable.from(events).map((event: TutorEvent) => `data: ${JSON.stringify(event)}\n\n`);
    }

    const subject = await loadPracticeSentence(database, user.id, params.id);
    requirePlus(user);
    const history = await listRecentMessages(database, params.id);
    const storedAnswer = history.find((_, index) => history[index - 1]?.id === body.id);
    if (storedAnswer) return openEventStream([{ type: "done", message: storedAnswer }]);

    await enforceRateLimit(database, "tutor", user.id);
    const question: Question = { ...body, sentenceId: params.id, role: "user" };
    const modelRequest = buildTutorRequest(
      subject,
      [...history, question],
      createRequestSignal(reply),
    );
    const saveAnswer = (answer: string): Promise<TutorMessage> =>
      writeSentenceHistory(database, user.id, params.id, (transaction) =>
        insertExchange(transaction, question, answer),
      );
    return openEventStream(
      relayAnswer(
        modelScheduler.forUser(user.id).streamText(modelRequest),
        saveAnswer,
        request.log,
      ),
    );
  });
}
