import { lt } from "drizzle-orm";
import type { ServerContext } from "../context";
import type { Database } from "./database";
import { rateLimitCounters, sessions, signInChallenges } from "./schema";

const CLEANUP_INTERVAL_MS = 10 * 60_000;

export async function deleteExpiredRows(database: Database): Promise<void> {
  for (const table of [sessions, signInChallenges, rateLimitCounters]) {
    await database.delete(table).where(lt(table.expiresAt, new Date()));
  }
}

/** Returns the function that stops the cleanup. */
export function startCleanup({ database, logger }: ServerContext): () => void {
  const timer = setInterval(() => {
    deleteExpiredRows(database).catch((error: unknown) => {
      logger.warn({ err: error }, "Deleting expired rows failed");
    });
  }, CLEANUP_INTERVAL_MS);
  return () => clearInterval(timer);
}
