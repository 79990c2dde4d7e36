export type ModelMessage = { role: "user" | "assistant"; content: string };

/** `cachedInputTokens` is the part of `inputTokens` that the vendor read from its prompt cache. */
export type ModelUsage = { inputTokens: number; cachedInputTokens: number; outputTokens: number };

export type ModelRequest = {
  /** The kind of call, such as "translation". */
  task: string;
  /** Holds no per-request data, so that the vendor can cache it. */
  system: string;
  messages: ModelMessage[];
  /** When present, the answer is JSON. */
  jsonSchema?: Record<string, unknown>;
  /** The limit for the answer, without the model's reasoning. */
  maxOutputTokens: number;
  /** Defaults to "interactive". The scheduler starts "background" calls last. */
  priority?: "interactive" | "background";
  signal: AbortSignal;
  onUsage?: (usage: ModelUsage) => void;
};

export type Model = {
  name: string;
  /**
   * The call starts at the first iteration and stops when the iteration ends early. Throws
   * `ModelError`, or `request.signal.reason` after an abort.
   */
  streamText(request: ModelRequest): AsyncIterable<string>;
};

export type ModelErrorReason =
  | "timeout"
  | "refused"
  /** The answer reached the token limit. */
  | "truncated"
  /** The stream failed or closed before the answer was complete. */
  | "interrupted"
  | "invalid_output"
  | "rate_limited"
  | "credit_exhausted"
  /** The vendor rejected the request, usually because of a wrong key or model name. */
  | "bad_request"
  | "unavailable";

/** Safe to log: it holds neither the prompt nor the answer. */
export class ModelError extends Error {
  override readonly name = "ModelError";

  constructor(
    readonly reason: ModelErrorReason,
    message: string,
  ) {
    super(message);
  }
}
