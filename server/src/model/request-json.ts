import { z } from "zod";
import type { Model, ModelRequest } from "./model";
import { InvalidAnswerError, requestWithRetry } from "./request-with-retry";

// Strict mode rejects these keywords at one vendor or another. Zod still enforces them.
const UNSUPPORTED_KEYWORDS = [
  "default",
  "minimum",
  "maximum",
  "exclusiveMinimum",
  "exclusiveMaximum",
  "minLength",
  "maxLength",
  "minItems",
  "maxItems",
];

const jsonSchemas = new WeakMap<z.ZodType, Record<string, unknown>>();

function toStrictJsonSchema(schema: z.ZodType): Record<string, unknown> {
  const cachedSchema = jsonSchemas.get(schema);
  if (cachedSchema) return cachedSchema;
  const { $schema, ...jsonSchema } = z.toJSONSchema(schema, {
    override: (context) => {
      for (const keyword of UNSUPPORTED_KEYWORDS) delete context.jsonSchema[keyword];
    },
  });
  jsonSchemas.set(schema, jsonSchema);
  return jsonSchema;
}

/** Removes what PostgreSQL cannot store: NUL and lone surrogates. */
export function sanitizeModelText(text: string): string {
  return text.replaceAll("\0", "").toWellFormed();
}

/** Ignores a code fence or a remark around the object. */
function parseJsonObject(answer: string): unknown {
  const json = answer.slice(answer.indexOf("{"), answer.lastIndexOf("}") + 1);
  try {
    return JSON.parse(json, (_key, value: unknown) =>
      typeof value === "string" ? sanitizeModelText(value) : value,
    );
  } catch {
    throw new InvalidAnswerError(["non è un oggetto JSON valido"]);
  }
}

async function readJsonAnswer<Answer>(
  chunks: AsyncIterable<string>,
  schema: z.ZodType<Answer>,
): Promise<Answer> {
  let answer = "";
  for await (const chunk of chunks) answer += chunk;
  const result = schema.safeParse(parseJsonObject(answer));
  if (result.success) return result.data;
  throw new InvalidAnswerError(
    result.error.issues.map((issue) => `${z.core.toDotPath(issue.path)}: ${issue.message}`),
  );
}

/**
 * Requests JSON that matches `schema` and returns `convert` of it, with one retry. `convert` may
 * throw `InvalidAnswerError`. Strict mode needs an object root with every field required.
 */
export function requestJson<Answer, Result>(
  model: Model,
  request: Omit<ModelRequest, "jsonSchema">,
  schema: z.ZodType<Answer>,
  convert: (answer: Answer) => Result,
): Promise<Result> {
  const jsonSchema = toStrictJsonSchema(schema);
  return requestWithRetry(model, { ...request, jsonSchema }, async (chunks) =>
    convert(await readJsonAnswer(chunks, schema)),
  );
}

/** Like `requestJson` without the retry: an invalid answer throws `InvalidAnswerError`. */
export function requestJsonOnce<Answer>(
  model: Model,
  request: Omit<ModelRequest, "jsonSchema">,
  schema: z.ZodType<Answer>,
): Promise<Answer> {
  const jsonSchema = toStrictJsonSchema(schema);
  return readJsonAnswer(model.streamText({ ...request, jsonSchema }), schema);
}
