import { EventEmitter, once } from "node:events";
import type { Model, ModelRequest } from "@chiosa/server/model/model";
import { createStandInModel } from "../../dev/model/stand-in-model";

export type TestModel = Model & {
  requests: ModelRequest[];
  /** Holds the matching calls, by default all, until `reset` or their abort. */
  pause(predicate?: (request: ModelRequest) => boolean): void;
  /** Every call throws `outcome` if it is an error, and otherwise answers with it. */
  override(outcome: Error | string): void;
  /** Clears `requests`, the override and the pause. */
  reset(): void;
};

/** The dev stand-in, with a record of its calls and controls for faults. */
export function createTestModel(): TestModel {
  const standInModel = createStandInModel();
  const events = new EventEmitter().setMaxListeners(0);
  const requests: ModelRequest[] = [];
  let isPaused: ((request: ModelRequest) => boolean) | null = null;
  let forcedOutcome: Error | string | null = null;

  return {
    name: "test-model",
    requests,
    async *streamText(request) {
      requests.push(request);
      if (isPaused?.(request)) await once(events, "reset", { signal: request.signal });
      if (forcedOutcome instanceof Error) throw forcedOutcome;
      if (forcedOutcome === null) yield* standInModel.streamText(request);
      else yield forcedOutcome;
    },
    pause(predicate = () => true) {
      isPaused = predicate;
    },
    override(outcome) {
      forcedOutcome = outcome;
    },
    reset() {
      requests.length = 0;
      isPaused = null;
      forcedOutcome = null;
      events.emit("reset");
    },
  };
}
