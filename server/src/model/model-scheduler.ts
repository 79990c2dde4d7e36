import type { Model, ModelRequest } from "./model";

export type ModelScheduler = { forUser(userId: string): Model };

type WaitingCall = { isBackground: boolean; start(): void };
type UserQueue = { waitingCalls: Set<WaitingCall>; runningCount: number };

// Background calls leave this share of the slots free, so a new translation starts at once.
const INTERACTIVE_SHARE = 0.25;

/**
 * Runs at most `maxConcurrency` calls at once. A free slot goes to an interactive call before a
 * background one, and to the user with the fewest running calls; ties are served round-robin.
 * A queued call has not reached `model`, so its timeout has not started.
 */
export function createModelScheduler(model: Model, maxConcurrency: number): ModelScheduler {
  const maxBackgroundCount = Math.max(1, Math.floor(maxConcurrency * (1 - INTERACTIVE_SHARE)));
  // Iteration order is the round-robin order: a user who is served moves to the end.
  const queues = new Map<string, UserQueue>();
  let runningCount = 0;
  let backgroundCount = 0;

  function findNextCall(isBackground: boolean): WaitingCall | undefined {
    const sortedQueues = [...queues.values()].sort((a, b) => a.runningCount - b.runningCount);
    for (const queue of sortedQueues) {
      for (const call of queue.waitingCalls) {
        if (call.isBackground === isBackground) return call;
      }
    }
    return undefined;
  }

  function startWaitingCalls(): void {
    while (runningCount < maxConcurrency) {
      const hasBackgroundSlot = backgroundCount < maxBackgroundCount;
      const call = findNextCall(false) ?? (hasBackgroundSlot ? findNextCall(true) : undefined);
      if (!call) return;
      call.start();
    }
  }

  async function* streamScheduled(userId: string, request: ModelRequest): AsyncIterable<string> {
    const { signal } = request;
    signal.throwIfAborted();
    const isBackground = request.priority === "background";
    const queue = queues.get(userId) ?? { waitingCalls: new Set(), runningCount: 0 };
    queues.set(userId, queue);

    function updateRunningCounts(change: 1 | -1): void {
      runningCount += change;
      queue.runningCount += change;
      if (isBackground) backgroundCount += change;
    }

    function removeIdleQueue(): void {
      if (queue.runningCount === 0 && queue.waitingCalls.size === 0) queues.delete(userId);
    }

    await new Promise<void>((resolve, reject) => {
      const call = { isBackground, start: startCall };
      function startCall(): void {
        signal.removeEventListener("abort", cancelCall);
        queue.waitingCalls.delete(call);
        queues.delete(userId);
        queues.set(userId, queue);
        updateRunningCounts(1);
        resolve();
      }
      function cancelCall(): void {
        queue.waitingCalls.delete(call);
        removeIdleQueue();
        reject(signal.reason as Error);
      }
      signal.addEventListener("abort", cancelCall, { once: true });
      queue.waitingCalls.add(call);
      startWaitingCalls();
    });

    try {
      yield* model.streamText(request);
    } finally {
      updateRunningCounts(-1);
      removeIdleQueue();
      startWaitingCalls();
    }
  }

  return {
    forUser: (userId) => ({
      name: model.name,
      streamText: (request) => streamScheduled(userId, request),
    }),
  };
}
