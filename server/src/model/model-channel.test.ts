import { once } from "node:events";
import { text } from "node:stream/consumers";
import { MessageChannel } from "node:worker_threads";
import { expect, onTestFinished, test, vi } from "vitest";
import { ModelError } from "./model";
import { createRemoteModel, serveModelCalls } from "./model-channel";

function callThroughChannel(streamText, request = {}) {
  const { port1, port2 } = new MessageChannel();
  onTestFinished(() => port1.close());
  serveModelCalls({ name: "served", streamText }, port2);
  return createRemoteModel("remote", port1).streamText({
    task: "translation",
    signal: new AbortController().signal,
    ...request,
  });
}

test("the answer and its usage cross the channel", async () => {
  const onUsage = vi.fn();
  async function* streamText(request) {
    yield* ["task: ", request.task];
    request.onUsage({ outputTokens: 2 });
  }
  expect(await text(callThroughChannel(streamText, { onUsage }))).toBe("task: translation");
  expect(onUsage).toHaveBeenCalledWith({ outputTokens: 2 });
});

test("a model error keeps its reason", async () => {
  async function* streamText() {
    yield "Tutta la";
    throw new ModelError("truncated", "Token limit reached");
  }
  await expect(text(callThroughChannel(streamText))).rejects.toMatchObject({ reason: "truncated" });
});

test("an abort reaches the served model", async () => {
  const controller = new AbortController();
  let servedSignal;
  async function* streamText({ signal }) {
    servedSignal = signal;
    yield "Tutta la";
    await once(signal, "abort");
  }
  const answer = text(callThroughChannel(streamText, { signal: controller.signal }));
  await expect.poll(() => servedSignal).toBeDefined();
  controller.abort(new Error("Cancelled"));
  await expect(answer).rejects.toThrow("Cancelled");
  await expect.poll(() => servedSignal.aborted).toBe(true);
});
