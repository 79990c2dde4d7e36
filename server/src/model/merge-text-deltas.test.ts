import { Readable } from "node:stream";
import { expect, onTestFinished, test } from "vitest";
import { startModelEndpoint } from "../../../test/support/model-endpoint";
import { modelSettingsSchema } from "./model-settings";
import { createVendorModel } from "./vendor-model";

test("a JSON answer streamed in several deltas arrives as one chunk", async () => {
  const endpoint = await startModelEndpoint(() => ({ chunks: ['{"voto"', ":", "10}"] }));
  onTestFinished(() => endpoint.close());
  const settings = {
    MODEL_PROVIDER: "openai-compatible",
    MODEL_BASE_URL: endpoint.url,
    MODEL_NAME: "test",
  };
  const chunks = createVendorModel(modelSettingsSchema.parse(settings)).streamText({
    task: "test",
    system: "Rispondi.",
    messages: [{ role: "user", content: "Voto?" }],
    jsonSchema: { type: "object" },
    maxOutputTokens: 10,
    signal: new AbortController().signal,
  });
  expect(await Readable.from(chunks).toArray()).toEqual(['{"voto":10}']);
});
