// The server-sent events of each vendor's streaming API.
import type { ModelUsage } from "@chiosa/server/model/model";

export type StopReason = "stop" | "length" | "refusal";

type StreamFormat = {
  start(): string;
  text(text: string): string;
  overload(): string;
  finish(reason: StopReason, usage: Omit<ModelUsage, "cachedInputTokens">): string;
};

function formatData(data: object): string {
  return `data: ${JSON.stringify(data)}\n\n`;
}

function formatChoice(delta: object, finishReason: string | null = null): string {
  return formatData({ choices: [{ index: 0, delta, finish_reason: finishReason }] });
}

export const OPENAI_FORMAT: StreamFormat = {
  start: () => formatChoice({ role: "assistant", content: "" }),
  text: (content) => formatChoice({ content }),
  overload: () => formatData({ error: { message: "Overloaded", type: "server_error" } }),
  finish: (reason, { inputTokens, outputTokens }) =>
    [
      reason === "refusal"
        ? formatChoice({ refusal: "I can't help with that." }, "stop")
        : formatChoice({}, reason),
      formatData({
        choices: [],
        usage: { prompt_tokens: inputTokens, completion_tokens: outputTokens },
      }),
      "data: [DONE]\n\n",
    ].join(""),
};

function formatEvent(type: string, fields: object = {}): string {
  return `event: ${type}\n${formatData({ type, ...fields })}`;
}

const ANTHROPIC_STOP_REASONS = { stop: "end_turn", length: "max_tokens", refusal: "refusal" };

export const ANTHROPIC_FORMAT: StreamFormat = {
  start: () =>
    formatEvent("message_start", {
      message: { id: "msg_1", role: "assistant", content: [], usage: { input_tokens: 0 } },
    }) +
    formatEvent("content_block_start", { index: 0, content_block: { type: "text", text: "" } }),
  text: (text) =>
    formatEvent("content_block_delta", { index: 0, delta: { type: "text_delta", text } }),
  overload: () =>
    formatEvent("error", { error: { type: "overloaded_error", message: "Overloaded" } }),
  finish: (reason, { inputTokens, outputTokens }) =>
    [
      formatEvent("content_block_stop", { index: 0 }),
      formatEvent("message_delta", {
        delta: { stop_reason: ANTHROPIC_STOP_REASONS[reason] },
        usage: { input_tokens: inputTokens, output_tokens: outputTokens },
      }),
      formatEvent("message_stop"),
    ].join(""),
};
