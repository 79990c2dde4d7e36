import { setTimeout as sleep } from "node:timers/promises";
import { ModelError, type Model, type ModelRequest } from "@chiosa/server/model/model";
import { GENERATION_HANDLERS } from "./generation-handlers";
import { PRACTICE_HANDLERS } from "./practice/practice-handlers";
import type { TaskHandler } from "./task-handler";

export type ModelSwitches = { timeout: boolean; invalidOutput: boolean };

const TASK_HANDLERS: Record<string, TaskHandler> = { ...GENERATION_HANDLERS, ...PRACTICE_HANDLERS };

const TIMEOUT_MS = 1500;
const INVALID_ANSWER = "Ecco l'analisi: {";
// A paced answer always takes the same time, long enough for progress to be visible.
const CHUNK_COUNT = 12;
const CHUNK_DELAY_MS = 80;

function answerRequest(request: ModelRequest): string {
  const handler = TASK_HANDLERS[request.task];
  if (!handler) throw new RangeError(`The stand-in has no handler for task "${request.task}"`);
  return handler(request);
}

/** Answers the sample texts in full, and any other text from the grammar engine alone. */
export function createStandInModel(
  getSwitches: () => ModelSwitches = () => ({ timeout: false, invalidOutput: false }),
  { isPaced = false } = {},
): Model {
  return {
    name: "stand-in",
    async *streamText(request) {
      const { signal } = request;
      const sleepUnlessAborted = (delayMs: number): Promise<void> =>
        sleep(delayMs, undefined, { signal }).catch(() => signal.throwIfAborted());

      signal.throwIfAborted();
      const switches = getSwitches();
      if (switches.timeout) {
        await sleepUnlessAborted(TIMEOUT_MS);
        throw new ModelError("timeout", `The stand-in timed out after ${TIMEOUT_MS} ms`);
      }
      const answer = switches.invalidOutput ? INVALID_ANSWER : answerRequest(request);
      const chunkLength = Math.ceil(answer.length / CHUNK_COUNT);
      for (let offset = 0; offset < answer.length; offset += chunkLength) {
        if (isPaced) await sleepUnlessAborted(CHUNK_DELAY_MS);
        yield answer.slice(offset, offset + chunkLength);
      }
    },
  };
}
