import { createAnthropic } from "@ai-sdk/anthropic";
import { createOpenAICompatible } from "@ai-sdk/openai-compatible";
import type { wrapLanguageModel } from "ai";
import type { ModelSettings } from "./model-settings";

type ProviderModel = ReturnType<typeof wrapLanguageModel>;
type RequestBody = Record<string, unknown>;

const OPENAI_HOST_PATTERN = /\.openai(\.azure)?\.com$/;

/** OpenAI's reasoning models reject `max_tokens`; many other endpoints accept only that name. */
export function adaptRequestBody(baseUrl: string, body: RequestBody): RequestBody {
  if (!OPENAI_HOST_PATTERN.test(new URL(baseUrl).hostname)) return body;
  const { max_tokens, ...otherFields } = body;
  return { ...otherFields, max_completion_tokens: max_tokens };
}

export function createProviderModel(settings: ModelSettings): ProviderModel {
  const connection = { baseURL: settings.MODEL_BASE_URL, apiKey: settings.MODEL_API_KEY };
  if (settings.MODEL_PROVIDER === "anthropic") {
    return createAnthropic(connection).languageModel(settings.MODEL_NAME);
  }
  return createOpenAICompatible({
    ...connection,
    name: "openaiCompatible",
    includeUsage: true,
    supportsStructuredOutputs: true,
    transformRequestBody: (body) => adaptRequestBody(settings.MODEL_BASE_URL, body),
  }).languageModel(settings.MODEL_NAME);
}
