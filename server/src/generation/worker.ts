import type { ServerContext } from "../context";
import { openDatabase } from "../db/database";
import type { RunRow } from "../db/schema";
import { executeRun } from "./execute-run";
import { renewLeases } from "./run-leases";
import { failOverdueRuns, recoverAbandonedRuns, requeueRun } from "./run-recovery";
import { createSerialTask } from "./serial-task";

const POLL_INTERVAL_MS = 1000;
/** Bounds memory only. Runs mostly wait, and the model scheduler limits their calls. */
const MAX_ACTIVE_RUNS = 200;
const RUN_POOL_SIZE = 2;

export type Worker = {
  /** Call it after committing a run, so that the run starts without waiting for the next poll. */
  pollNow(): void;
  /** Aborts this process's runs and requeues them for another process or the next start. */
  stop(): Promise<void>;
};

type ActiveRun = { run: RunRow; controller: AbortController; execution: Promise<void> };

export function startWorker(serverContext: ServerContext): Worker {
  const { jobQueue, settings, logger } = serverContext;
  // On the shared pool, the transactions of a burst of runs would take every connection.
  const context = {
    ...serverContext,
    database: openDatabase(settings.DATABASE_URL, RUN_POOL_SIZE),
  };
  // Behind those transactions, a heartbeat could wait until its leases expired.
  const heartbeatDatabase = openDatabase(settings.DATABASE_URL, 1);
  const activeRuns = new Map<string, ActiveRun>();
  let isStopped = false;

  function logError(error: unknown): void {
    logger.error({ err: error }, "Generation worker error");
  }

  function startRun(run: RunRow): void {
    const controller = new AbortController();
    const execution = executeRun(context, run, controller.signal)
      .catch(logError)
      .finally(() => activeRuns.delete(run.id));
    activeRuns.set(run.id, { run, controller, execution });
  }

  async function claimRuns(): Promise<void> {
    const freeCount = MAX_ACTIVE_RUNS - activeRuns.size;
    if (isStopped || freeCount === 0) return;
    const runs = await jobQueue.claimRuns(freeCount, settings.GENERATION_TIMEOUT_SECONDS);
    runs.forEach(startRun);
  }

  /** Also stops the model calls of runs that any process has cancelled or timed out. */
  async function sendHeartbeat(): Promise<void> {
    const runIds = [...activeRuns.keys()];
    if (runIds.length === 0) return;
    const existingIds = await renewLeases(heartbeatDatabase, runIds);
    for (const runId of runIds) {
      if (!existingIds.has(runId)) activeRuns.get(runId)?.controller.abort();
    }
  }

  async function superviseRuns(): Promise<void> {
    await recoverAbandonedRuns(context);
    await failOverdueRuns(context);
  }

  const claimTask = createSerialTask(claimRuns, logError);
  const tasks = [
    claimTask,
    createSerialTask(sendHeartbeat, logError),
    createSerialTask(superviseRuns, logError),
  ];
  const timer = setInterval(() => tasks.forEach((task) => task.schedule()), POLL_INTERVAL_MS);

  return {
    pollNow: claimTask.schedule,
    async stop() {
      isStopped = true;
      clearInterval(timer);
      await Promise.all(tasks.map((task) => task.waitUntilIdle()));
      await heartbeatDatabase.$client.end();
      await Promise.all(
        [...activeRuns.values()].map(async ({ run, controller, execution }) => {
          controller.abort();
          await execution;
          await requeueRun(context, run).catch(logError);
        }),
      );
      await context.database.$client.end();
    },
  };
}
