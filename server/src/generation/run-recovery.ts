import { eq, lt, sql } from "drizzle-orm";
import type { ServerContext } from "../context";
import { generationRuns, type RunRow } from "../db/schema";
import { failRun } from "./finish-generation";
import { writeIfRunExists } from "./run-leases";

/** Stops a passage that crashes its process from crashing every process in turn. */
const MAX_CRASH_COUNT = 3;

/** The new run has a new id, so any late result of `run` is dropped. */
export function requeueRun({ database, jobQueue }: ServerContext, run: RunRow): Promise<void> {
  return writeIfRunExists(database, run, async (transaction) => {
    await jobQueue.removeRuns(transaction, eq(generationRuns.id, run.id));
    await jobQueue.enqueueRun(transaction, run);
  });
}

export async function recoverAbandonedRuns(context: ServerContext): Promise<void> {
  const { database, logger } = context;
  const runs = await database
    .select()
    .from(generationRuns)
    .where(lt(generationRuns.leaseExpiresAt, sql`now()`));
  for (const run of runs) {
    const crashCount = run.crashCount + 1;
    logger.warn({ runId: run.id, crashCount }, "Generation lease expired");
    if (crashCount < MAX_CRASH_COUNT) await requeueRun(context, { ...run, crashCount });
    else await failRun(context, run);
  }
}

export async function failOverdueRuns(context: ServerContext): Promise<void> {
  const { database, logger } = context;
  const runs = await database
    .select()
    .from(generationRuns)
    .where(lt(generationRuns.deadlineAt, sql`now()`));
  for (const run of runs) {
    logger.warn({ runId: run.id }, "Generation exceeded GENERATION_TIMEOUT_SECONDS");
    await failRun(context, run);
  }
}
