import { z } from "zod";

export const modelSettingsSchema = z.object({
  MODEL_PROVIDER: z.enum(["openai-compatible", "anthropic"]),
  MODEL_BASE_URL: z.url({ protocol: /^https?$/ }),
  /** A local endpoint needs none. */
  MODEL_API_KEY: z.string().default(""),
  MODEL_NAME: z.string().min(1),
  /** Calls in flight in one server process. */
  MODEL_MAX_CONCURRENCY: z.coerce.number().int().positive().default(32),
  /** The longest wait for the next chunk of an answer, the first included. */
  MODEL_TIMEOUT_SECONDS: z.coerce.number().positive().default(60),
  /** Sent as `reasoning_effort` to an OpenAI-compatible endpoint. */
  MODEL_REASONING_EFFORT: z.string().min(1).optional(),
});
export type ModelSettings = z.infer<typeof modelSettingsSchema>;
