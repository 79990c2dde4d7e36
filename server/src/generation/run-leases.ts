import { eq, inArray, sql, type SQL } from "drizzle-orm";
import { runTransaction, type Database, type Transaction } from "../db/database";
import { generationRuns, type RunRow } from "../db/schema";
import { lockUser } from "../db/user-lock";

export const LEASE_SECONDS = 6;

/** Leases and deadlines use the database's clock, the only one that all processes share. */
export function addSecondsToNow(seconds: number): SQL {
  return sql`clock_timestamp() + make_interval(secs => ${seconds})`;
}

/** Returns those of `runIds` that still exist. */
export async function renewLeases(database: Database, runIds: string[]): Promise<Set<string>> {
  const isListed = inArray(generationRuns.id, runIds);
  // A locked row is being deleted, and waiting for it could deadlock.
  const unlockedIds = database
    .select({ id: generationRuns.id })
    .from(generationRuns)
    .where(isListed)
    .for("update", { skipLocked: true });
  await database
    .update(generationRuns)
    .set({ leaseExpiresAt: addSecondsToNow(LEASE_SECONDS) })
    .where(inArray(generationRuns.id, unlockedIds));
  const runs = await database
    .select({ id: generationRuns.id })
    .from(generationRuns)
    .where(isListed);
  return new Set(runs.map((run) => run.id));
}

/** Calls `write` under the user lock, unless the run was cancelled, replaced or finished. */
export function writeIfRunExists(
  database: Database,
  run: RunRow,
  write: (transaction: Transaction) => Promise<unknown>,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    await lockUser(transaction, run.userId);
    const runCount = await transaction.$count(generationRuns, eq(generationRuns.id, run.id));
    if (runCount > 0) await write(transaction);
  });
}
