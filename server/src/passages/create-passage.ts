import { randomUUID } from "node:crypto";
import { and, eq } from "drizzle-orm";
import type { ServerContext } from "../context";
import type { Transaction } from "../db/database";
import { passageTombstones, type PassageRow } from "../db/schema";
import { withUserLock } from "../db/user-lock";
import { startGeneration } from "../generation/start-generation";
import { HttpError } from "../http/http-error";
import type { RouteInput } from "../http/router";
import { enforceRateLimit } from "../limits/rate-limits";
import { findOwnedPassage, insertPassage } from "./passage-rows";

async function hasTombstone(
  transaction: Transaction,
  userId: string,
  passageId: string,
): Promise<boolean> {
  const condition = and(
    eq(passageTombstones.userId, userId),
    eq(passageTombstones.passageId, passageId),
  );
  return (await transaction.$count(passageTombstones, condition)) > 0;
}

/** A device's clock can be wrong, so a time in the future or before 1970 is ignored. */
function resolveCreationTime(deviceTimestamp: string | undefined): Date {
  const now = new Date();
  const deviceTime = new Date(deviceTimestamp ?? now);
  return deviceTime.getTime() > 0 && deviceTime < now ? deviceTime : now;
}

export function createPassage(
  { database, jobQueue }: ServerContext,
  userId: string,
  { id = randomUUID(), generate, createdAt, ...fields }: RouteInput<"createPassage">["body"],
): Promise<PassageRow> {
  return withUserLock(database, userId, async (transaction, user) => {
    const existing = await findOwnedPassage(transaction, userId, id);
    if (existing) return existing;
    if (await hasTombstone(transaction, userId, id)) throw new HttpError("not_found");
    await enforceRateLimit(transaction, "creation", userId);
    const draft = await insertPassage(transaction, {
      id,
      userId,
      ...fields,
      createdAt: resolveCreationTime(createdAt),
    });
    return generate ? startGeneration(transaction, jobQueue, user, draft) : draft;
  });
}
