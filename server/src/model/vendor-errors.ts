import { APICallError, RetryError, type FinishReason } from "ai";
import { z } from "zod";
import { ModelError, type ModelErrorReason } from "./model";

// OpenAI reports exhausted credit as a 429, Anthropic as a 400, and others as a 402.
const EXHAUSTED_CREDIT_PATTERN = /insufficient_quota|billing_error|credit balance/i;

/** The vendor's free-text message is left out, since it may quote the prompt. */
const errorCodesSchema = z.object({
  error: z.object({ type: z.unknown(), code: z.unknown(), param: z.unknown() }).partial(),
});

export function isCreditExhausted(error: unknown): boolean {
  return (
    APICallError.isInstance(error) &&
    (error.statusCode === 402 || EXHAUSTED_CREDIT_PATTERN.test(error.responseBody ?? ""))
  );
}

function classifyApiError(error: APICallError): ModelErrorReason {
  if (isCreditExhausted(error)) return "credit_exhausted";
  if (error.statusCode === 200) return "interrupted";
  if (error.statusCode === 429) return "rate_limited";
  return error.isRetryable ? "unavailable" : "bad_request";
}

function describeApiError({ statusCode, data }: APICallError): string {
  if (statusCode === undefined) return "The model endpoint is unreachable";
  const codes = errorCodesSchema.safeParse(data).data?.error ?? {};
  return `The model endpoint answered HTTP ${statusCode} ${JSON.stringify(codes)}`;
}

/** The SDK's errors hold the request body, so they are never kept as the `cause`. */
export function toModelError(error: unknown): ModelError {
  if (error instanceof ModelError) return error;
  if (RetryError.isInstance(error)) return toModelError(error.lastError);
  if (!APICallError.isInstance(error)) {
    return new ModelError("interrupted", "The model's stream failed");
  }
  return new ModelError(classifyApiError(error), describeApiError(error));
}

/** A refusal and a cut-off answer both arrive as HTTP 200. */
export function assertAnswerComplete(finishReason: FinishReason | undefined): void {
  if (finishReason === "stop") return;
  const message = `The model's answer ended with finish reason "${finishReason}"`;
  if (finishReason === "content-filter") throw new ModelError("refused", message);
  if (finishReason === "length") throw new ModelError("truncated", message);
  throw new ModelError("interrupted", message);
}
