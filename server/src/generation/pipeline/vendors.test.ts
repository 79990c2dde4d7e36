import { expect, it, onTestFinished } from "vitest";
import { createStandInModel } from "../../../../dev/model/stand-in-model";
import { SAMPLE_TEXTS } from "../../../../dev/samples";
import { serveModel } from "../../../../test/support/model-endpoint";
import { runPipeline } from "../../../../test/support/pipeline-run";
import { modelSettingsSchema } from "../../model/model-settings";
import { createVendorModel } from "../../model/vendor-model";
import { generatePassage } from "./generate-passage";

const GREEK_SAMPLE = SAMPLE_TEXTS.at(-1)!;

function stringifyWithoutIds(value: unknown) {
  return JSON.stringify(value, (key, field) => (key === "id" ? undefined : field));
}

function expectStrictSchema({ type, enum: values, items, ...objectKeywords }) {
  expect(["object", "array", "string", "integer", "boolean"]).toContain(type);
  const { properties = {} } = objectKeywords;
  const required = Object.keys(properties);
  expect(objectKeywords).toEqual(
    type === "object" ? { properties, required, additionalProperties: false } : {},
  );
  for (const child of items ? [items] : Object.values(properties)) expectStrictSchema(child);
}

it.each(["openai-compatible", "anthropic"])(
  "generates a passage through the %s client",
  async (provider) => {
    const endpoint = await serveModel(createStandInModel());
    onTestFinished(endpoint.close);
    const model = createVendorModel(
      modelSettingsSchema.parse({
        MODEL_PROVIDER: provider,
        MODEL_BASE_URL: endpoint.url,
        MODEL_NAME: "claude-sonnet-4-5",
      }),
    );
    const sentences = await generatePassage({
      ...GREEK_SAMPLE,
      model,
      signal: new AbortController().signal,
    });
    expect(stringifyWithoutIds(sentences)).toBe(
      stringifyWithoutIds(await runPipeline(GREEK_SAMPLE).result),
    );
  },
);

it.each(["words", "structure"])("sends a %s schema that strict mode accepts", async (task) => {
  const { result, listRequests } = runPipeline(GREEK_SAMPLE);
  await result;
  expectStrictSchema(listRequests(task)[0].jsonSchema);
});
