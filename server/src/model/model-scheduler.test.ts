import { text } from "node:stream/consumers";
import { setImmediate as flushTasks } from "node:timers/promises";
import { expect, it } from "vitest";
import type { ModelRequest } from "./model";
import { createModelScheduler } from "./model-scheduler";

/** Each call is named by its `task`, whose first letter is the user id, and runs until `finish`. */
function setUpScheduler(maxConcurrency: number) {
  const startedTasks: string[] = [];
  const settlers = new Map<string, (error?: Error) => void>();
  const scheduler = createModelScheduler(
    {
      name: "test",
      async *streamText({ task }) {
        startedTasks.push(task);
        const error = await new Promise((resolve) => settlers.set(task, resolve));
        if (error) throw error;
        yield task;
      },
    },
    maxConcurrency,
  );
  function startCall(task: string, overrides: Partial<ModelRequest> = {}) {
    const signal = new AbortController().signal;
    const request = { task, system: "", messages: [], maxOutputTokens: 1, signal, ...overrides };
    return text(scheduler.forUser(task[0]).streamText(request)).catch((error) => error);
  }
  async function enqueueCalls(tasks: string, overrides?: Partial<ModelRequest>) {
    for (const task of tasks.split(" ")) startCall(task, overrides);
    await flushTasks();
  }
  async function finishCall(task: string, error?: Error) {
    settlers.get(task)!(error);
    await flushTasks();
  }
  return { startedTasks, startCall, enqueueCalls, finishCall };
}

it("does not pass a call to the model until a slot is free", async () => {
  const { startedTasks, enqueueCalls, finishCall } = setUpScheduler(2);
  await enqueueCalls("a1 a2 a3");
  expect(startedTasks).toEqual(["a1", "a2"]);
  await finishCall("a1");
  expect(startedTasks).toEqual(["a1", "a2", "a3"]);
});

it("gives a free slot to the user with the fewest running calls", async () => {
  const { startedTasks, enqueueCalls, finishCall } = setUpScheduler(3);
  await enqueueCalls("a1 a2 a3 a4 a5 b1");
  await finishCall("a1");
  expect(startedTasks.at(-1)).toBe("b1");
});

it("serves more users than slots in turn", async () => {
  const { startedTasks, enqueueCalls, finishCall } = setUpScheduler(1);
  await enqueueCalls("x1 a1 a2 b1 b2 c1 c2");
  for (let count = 0; count < 6; count++) await finishCall(startedTasks.at(-1)!);
  expect(startedTasks).toEqual(["x1", "a1", "b1", "c1", "a2", "b2", "c2"]);
});

it("starts an interactive call at once while background calls queue", async () => {
  const { startedTasks, enqueueCalls } = setUpScheduler(4);
  await enqueueCalls("a1 a2 a3 a4 a5", { priority: "background" });
  await enqueueCalls("b1");
  expect(startedTasks).toEqual(["a1", "a2", "a3", "b1"]);
});

it("starts a queued interactive call before an older background call", async () => {
  const { startedTasks, enqueueCalls, finishCall } = setUpScheduler(1);
  await enqueueCalls("a1 b1", { priority: "background" });
  await enqueueCalls("c1");
  await finishCall("a1");
  expect(startedTasks).toEqual(["a1", "c1"]);
});

it("rejects an aborted call and removes it from the queue", async () => {
  const { startedTasks, startCall, enqueueCalls, finishCall } = setUpScheduler(1);
  const controller = new AbortController();
  await enqueueCalls("a1");
  const outcome = startCall("b1", { signal: controller.signal });
  await enqueueCalls("c1");
  controller.abort("canceled");
  await finishCall("a1");
  expect(await outcome).toBe("canceled");
  expect(startedTasks).toEqual(["a1", "c1"]);
});

it("frees the slot of a failed call", async () => {
  const { startedTasks, enqueueCalls, finishCall } = setUpScheduler(1);
  await enqueueCalls("a1 a2");
  await finishCall("a1", new Error("Failed"));
  expect(startedTasks).toEqual(["a1", "a2"]);
});
