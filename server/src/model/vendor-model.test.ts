import { setTimeout as sleep } from "node:timers/promises";
import { inspect } from "node:util";
import { describe, expect, it, onTestFinished, vi } from "vitest";
import { startModelEndpoint, type EndpointReply } from "../../../test/support/model-endpoint";
import type { ModelRequest } from "./model";
import { modelSettingsSchema } from "./model-settings";
import { createVendorModel } from "./vendor-model";
import { adaptRequestBody } from "./vendor-provider";

const ANSWER = { chunks: ["Tutta ", "la Gallia"] };
const SHORT_TIMEOUT = { MODEL_TIMEOUT_SECONDS: "0.5" };
const JSON_SCHEMA = {
  type: "object",
  properties: { score: { type: "integer" } },
  required: ["score"],
  additionalProperties: false,
};

function createErrorReply(status: number, type: string, retryAfter = "0") {
  return { status, headers: { "retry-after": retryAfter }, error: { type, message: "Failed" } };
}

/** The last of `replies` repeats. */
async function setUpModel(provider: string, replies: EndpointReply[], settings = {}) {
  const endpoint = await startModelEndpoint((_, index) => replies[index] ?? replies.at(-1)!);
  onTestFinished(endpoint.close);
  const model = createVendorModel(
    modelSettingsSchema.parse({
      MODEL_PROVIDER: provider,
      MODEL_BASE_URL: endpoint.url,
      MODEL_API_KEY: "test-key",
      MODEL_NAME: provider === "anthropic" ? "claude-sonnet-4-5" : "test-model",
      ...settings,
    }),
  );
  function startCall(overrides: Partial<ModelRequest> = {}) {
    return model.streamText({
      task: "translation",
      system: "Traduci.",
      messages: [{ role: "user", content: "Gallia omnis" }],
      maxOutputTokens: 100,
      signal: new AbortController().signal,
      ...overrides,
    });
  }
  async function readChunks(overrides?: Partial<ModelRequest>) {
    const chunks: string[] = [];
    for await (const chunk of startCall(overrides)) chunks.push(chunk);
    return chunks;
  }
  return { requests: endpoint.requests, startCall, readChunks };
}

describe.each(["openai-compatible", "anthropic"])("the %s client", (provider) => {
  it("streams the answer", async () => {
    const { readChunks } = await setUpModel(provider, [ANSWER]);
    expect(await readChunks()).toEqual(ANSWER.chunks);
  });

  it("sends the prompt and the key", async () => {
    const { readChunks, requests } = await setUpModel(provider, [ANSWER]);
    await readChunks();
    expect(requests[0]).toMatchObject({
      system: "Traduci.",
      messages: [{ role: "user", content: "Gallia omnis" }],
      headers:
        provider === "anthropic"
          ? { "x-api-key": "test-key" }
          : { authorization: "Bearer test-key" },
    });
  });

  it("sends the JSON schema and streams the JSON as text", async () => {
    const { readChunks, requests } = await setUpModel(provider, [{ chunks: ['{"score"', ":90}"] }]);
    expect((await readChunks({ jsonSchema: JSON_SCHEMA })).join("")).toBe('{"score":90}');
    expect(requests[0].body).toMatchObject(
      provider === "anthropic"
        ? { output_config: { format: { type: "json_schema", schema: JSON_SCHEMA } } }
        : { response_format: { json_schema: { strict: true, schema: JSON_SCHEMA } } },
    );
  });

  it("leaves an answer that is not JSON to the validator", async () => {
    const { readChunks } = await setUpModel(provider, [
      { chunks: ["Ecco: ", '{"score":90}', " fine"] },
    ]);
    expect((await readChunks({ jsonSchema: JSON_SCHEMA })).join("")).toBe(
      'Ecco: {"score":90} fine',
    );
  });

  it("reports token usage", async () => {
    const { readChunks } = await setUpModel(provider, [ANSWER]);
    const onUsage = vi.fn();
    await readChunks({ onUsage });
    expect(onUsage.mock.calls).toEqual([
      [{ inputTokens: 7, cachedInputTokens: 0, outputTokens: 5 }],
    ]);
  });

  it.each([
    ["refusal", "refused"],
    ["length", "truncated"],
    ["overload", "interrupted"],
    ["disconnect", "interrupted"],
  ] as const)("reports a stream that ends in %s as %s", async (ending, reason) => {
    const { readChunks } = await setUpModel(provider, [{ ...ANSWER, ending }]);
    await expect(readChunks()).rejects.toMatchObject({ name: "ModelError", reason });
  });

  it.each<[string, EndpointReply]>([
    ["before the headers", "hang"],
    ["in mid-stream", { ...ANSWER, ending: "hang" }],
  ])("times out when the endpoint hangs %s", async (_, reply) => {
    const { readChunks } = await setUpModel(provider, [reply], SHORT_TIMEOUT);
    await expect(readChunks()).rejects.toMatchObject({ reason: "timeout" });
  });

  it("retries a 429", async () => {
    const { readChunks } = await setUpModel(provider, [
      createErrorReply(429, "rate_limit_error"),
      ANSWER,
    ]);
    expect(await readChunks()).toEqual(ANSWER.chunks);
  });

  it("neither retries nor times out while Retry-After runs", async () => {
    const reply = createErrorReply(429, "rate_limit_error", "50");
    const { readChunks, requests } = await setUpModel(provider, [reply], {
      MODEL_TIMEOUT_SECONDS: "2",
    });
    const controller = new AbortController();
    const outcome = readChunks({ signal: controller.signal }).catch((error) => error);
    // Longer than both the timeout and the SDK's default backoff of 2 s.
    await sleep(2500);
    controller.abort("canceled");
    expect(await outcome).toBe("canceled");
    expect(requests).toHaveLength(1);
  });

  it.each([
    [429, "rate_limit_error", "rate_limited", 3],
    [529, "overloaded_error", "unavailable", 3],
    [429, "insufficient_quota", "credit_exhausted", 1],
    [402, "billing_error", "credit_exhausted", 1],
    [401, "authentication_error", "bad_request", 1],
  ])("reports a persistent %i %s as %s after %i requests", async (status, type, reason, count) => {
    const { readChunks, requests } = await setUpModel(provider, [createErrorReply(status, type)]);
    await expect(readChunks()).rejects.toMatchObject({
      reason,
      message: expect.stringContaining(type),
    });
    expect(requests).toHaveLength(count);
  });

  it("keeps the prompt out of the error and the console", async () => {
    const consoleError = vi.spyOn(console, "error");
    onTestFinished(() => consoleError.mockRestore());
    const { readChunks } = await setUpModel(provider, [
      createErrorReply(400, "invalid_request_error"),
    ]);
    const error = await readChunks().catch((reason) => reason);
    expect(inspect(error, { depth: null })).not.toContain("Gallia");
    expect(consoleError).not.toHaveBeenCalled();
  });

  it("closes the connection when the caller stops reading", async () => {
    const { startCall, requests } = await setUpModel(provider, [{ ...ANSWER, ending: "hang" }]);
    const iterator = startCall()[Symbol.asyncIterator]();
    await iterator.next();
    await iterator.return!();
    await expect.poll(() => requests[0].signal.aborted, { timeout: 10_000 }).toBe(true);
  });
});

it("asks Anthropic to cache the system prompt", async () => {
  const { readChunks, requests } = await setUpModel("anthropic", [ANSWER]);
  await readChunks();
  expect(requests[0].body.system).toMatchObject([{ cache_control: { type: "ephemeral" } }]);
});

it("sends the configured reasoning effort", async () => {
  const settings = { MODEL_REASONING_EFFORT: "low" };
  const { readChunks, requests } = await setUpModel("openai-compatible", [ANSWER], settings);
  await readChunks();
  expect(requests[0].body.reasoning_effort).toBe("low");
});

it.each([
  ["https://api.openai.com/v1", "max_completion_tokens"],
  ["http://127.0.0.1:11434/v1", "max_tokens"],
])("names the output limit for %s %s", (baseUrl, field) => {
  expect(adaptRequestBody(baseUrl, { max_tokens: 100 })).toEqual({ [field]: 100 });
});
