import { text } from "node:stream/consumers";
import { setImmediate as flushTasks } from "node:timers/promises";
import { expect, it } from "vitest";
import type { ModelRequest } from "./model";
import { createModelScheduler } from "./model-scheduler";

/** Each call is named by its `task`, whose first letter is the user id, and runs until `finish`. */
function setUp(maxConcurrency: number) {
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
  function call(task: string, overrides: Partial<ModelRequest> = {}) {
    const signal = new AbortController().signal;
    const request = { task, system: "", messages: [], maxOutputTokens: 1, signal, ...overrides };
    return text(scheduler.forUser(task[0]).streamText(request)).catch((error) => error);
  }
  async function enqueue(tasks: string, overrides?: Partial<ModelRequest>) {
    for (const task of tasks.split(" ")) call(task, overrides);
    await flushTasks();
  }
  async function finish(task: string, error?: Error) {
    settlers.get(task)!(error);
    await flushTasks();
  }
  return { startedTasks, call, enqueue, finish };
}

it("does not pass a call to the model until a slot is free", async () => {
  const { startedTasks, enqueue, finish } = setUp(2);
  await enqueue("a1 a2 a3");
  expect(startedTasks).toEqual(["a1", "a2"]);
  await finish("a1");
  expect(startedTasks).toEqual(["a1", "a2", "a3"]);
});

it("gives a free slot to the user with the fewest running calls", async () => {
  const { startedTasks, enqueue, finish } = setUp(3);
  await enqueue("a1 a2 a3 a4 a5 b1");
  await finish("a1");
  expect(startedTasks.at(-1)).toBe("b1");
});

it("serves more users than slots in turn", async () => {
  const { startedTasks, enqueue, finish } = setUp(1);
  await enqueue("x1 a1 a2 b1 b2 c1 c2");
  for (let count = 0; count < 6; count++) await finish(startedTasks.at(-1)!);
  expect(startedTasks).toEqual(["x1", "a1", "b1", "c1", "a2", "b2", "c2"]);
});

it("starts an interactive call at once while background calls queue", async () => {
  const { startedTasks, enqueue } = setUp(4);
  await enqueue("a1 a2 a3 a4 a5", { priority: "background" });
  await enqueue("b1");
  expect(startedTasks).toEqual(["a1", "a2", "a3", "b1"]);
});

it("starts a queued interactive call before an older background call", async () => {
  const { startedTasks, enqueue, finish } = setUp(1);
  await enqueue("a1 b1", { priority: "background" });
  await enqueue("c1");
  await finish("a1");
  expect(startedTasks).toEqual(["a1", "c1"]);
});

it("rejects an aborted call and removes it from the queue", async () => {
  const { startedTasks, call, enqueue, finish } = setUp(1);
  const controller = new AbortController();
  await enqueue("a1");
  const outcome = call("b1", { signal: controller.signal });
  await enqueue("c1");
  controller.abort("canceled");
  await finish("a1");
  expect(await outcome).toBe("canceled");
  expect(startedTasks).toEqual(["a1", "c1"]);
});

it("frees the slot of a failed call", async () => {
  const { startedTasks, enqueue, finish } = setUp(1);
  await enqueue("a1 a2");
  await finish("a1", new Error("Failed"));
  expect(startedTasks).toEqual(["a1", "a2"]);
});
