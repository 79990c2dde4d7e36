import {
  jsonSchema,
  Output,
  streamText,
  wrapLanguageModel,
  type FinishReason,
  type LanguageModelMiddleware,
  type LanguageModelUsage,
} from "ai";
import { createIdleTimeout, type IdleTimeout } from "./idle-timeout";
import { createMergeDeltasMiddleware } from "./merge-text-deltas";
import type { Model, ModelUsage } from "./model";
import type { ModelSettings } from "./model-settings";
import { assertAnswerComplete, isCreditExhausted, toModelError } from "./vendor-errors";
import { createProviderModel } from "./vendor-provider";

/** Lets a gateway log or route calls by their kind. */
export const TASK_HEADER = "x-chiosa-task";

// Vendors count reasoning against the output limit.
const REASONING_TOKEN_ALLOWANCE = 8000;

/**
 * Wraps each HTTP attempt. The SDK retries a 429 or 5xx twice and honors Retry-After: that wait
 * must not count as idle time, and exhausted credit must not be retried.
 */
function createAttemptMiddleware(idleTimeout: IdleTimeout): LanguageModelMiddleware {
  return {
    specificationVersion: "v3",
    async wrapStream({ doStream }) {
      idleTimeout.restart();
      try {
        return await doStream();
      } catch (error) {
        idleTimeout.stop();
        throw isCreditExhausted(error) ? toModelError(error) : error;
      }
    },
  };
}

function toModelUsage(usage: LanguageModelUsage): ModelUsage {
  return {
    inputTokens: usage.inputTokens ?? 0,
    cachedInputTokens: usage.inputTokenDetails.cacheReadTokens ?? 0,
    outputTokens: usage.outputTokens ?? 0,
  };
}

export function createVendorModel(settings: ModelSettings): Model {
  const providerModel = createProviderModel(settings);
  return {
    name: settings.MODEL_NAME,
    async *streamText(request) {
      const idleTimeout = createIdleTimeout(settings.MODEL_TIMEOUT_SECONDS * 1000);
      const connection = new AbortController();
      const signal = AbortSignal.any([request.signal, idleTimeout.signal, connection.signal]);
      const middleware = [createAttemptMiddleware(idleTimeout)];
      if (request.jsonSchema)
        middleware.push(createMergeDeltasMiddleware(() => idleTimeout.restart()));
      try {
        const { fullStream } = streamText({
          model: wrapLanguageModel({ model: providerModel, middleware }),
          system: {
            role: "system",
            content: request.system,
            providerOptions: { anthropic: { cacheControl: { type: "ephemeral" } } },
          },
          messages: request.messages,
          output: request.jsonSchema && Output.object({ schema: jsonSchema(request.jsonSchema) }),
          maxOutputTokens: request.maxOutputTokens + REASONING_TOKEN_ALLOWANCE,
          providerOptions: {
            openaiCompatible: { reasoningEffort: settings.MODEL_REASONING_EFFORT },
          },
          headers: { [TASK_HEADER]: request.task },
          abortSignal: signal,
          // The default handler prints the error, and with it the prompt.
          onError: () => undefined,
        });
        let finishReason: FinishReason | undefined;
        for await (const part of fullStream) {
          if (part.type === "error") throw part.error;
          if (part.type === "text-delta" || part.type === "reasoning-delta") idleTimeout.restart();
          if (part.type === "text-delta") yield part.text;
          if (part.type === "finish") {
            finishReason = part.finishReason;
            request.onUsage?.(toModelUsage(part.totalUsage));
          }
        }
        assertAnswerComplete(finishReason);
      } catch (error) {
        signal.throwIfAborted();
        throw toModelError(error);
      } finally {
        idleTimeout.stop();
        connection.abort();
      }
    },
  };
}
