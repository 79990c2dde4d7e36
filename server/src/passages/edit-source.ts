import type { ServerContext } from "../context";
import type { Transaction } from "../db/database";
import type { PassageRow, UserRow } from "../db/schema";
import { withUserLock } from "../db/user-lock";
import { failGeneration } from "../generation/finish-generation";
import type { JobQueue } from "../generation/job-queue";
import { isRegeneration, startGeneration } from "../generation/start-generation";
import { HttpError } from "../http/http-error";
import type { RouteInput } from "../http/router";
import { enforceRateLimit } from "../limits/rate-limits";
import {
  findOwnedPassage,
  getOwnedPassage,
  insertPassage,
  recordMutation,
  revisePassage,
} from "./passage-rows";

type Source = Pick<PassageRow, "language" | "sourceText">;

async function replaceSource(
  transaction: Transaction,
  jobQueue: JobQueue,
  user: UserRow,
  passage: PassageRow,
  source: Source,
): Promise<PassageRow> {
  if (!isRegeneration(passage)) {
    return revisePassage(transaction, passage, { ...source, status: "draft", errorMessage: null });
  }
  const edited = await revisePassage(transaction, passage, source);
  try {
    return await startGeneration(transaction, jobQueue, user, edited);
  } catch (error) {
    if (!(error instanceof HttpError)) throw error;
    // Refusing an offline edit would lose it or block the outbox, so it is saved with the reason.
    return failGeneration(transaction, jobQueue, edited, error.message);
  }
}

export function editSource(
  { database, jobQueue }: ServerContext,
  userId: string,
  passageId: string,
  { mutationId, baseSourceText, ...source }: RouteInput<"editSource">["body"],
): Promise<{ passage: PassageRow; conflictDraft?: PassageRow }> {
  return withUserLock(database, userId, async (transaction, user) => {
    const passage = await getOwnedPassage(transaction, userId, passageId);
    if (!(await recordMutation(transaction, passageId, mutationId))) {
      return { passage, conflictDraft: await findOwnedPassage(transaction, userId, mutationId) };
    }
    if (source.sourceText === passage.sourceText && source.language === passage.language) {
      return { passage };
    }
    if (baseSourceText !== passage.sourceText) {
      await enforceRateLimit(transaction, "creation", userId);
      const { title, author } = passage;
      const draft = { id: mutationId, userId, title, author, ...source };
      return { passage, conflictDraft: await insertPassage(transaction, draft) };
    }
    return { passage: await replaceSource(transaction, jobQueue, user, passage, source) };
  });
}
