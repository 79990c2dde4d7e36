import { z } from "zod";

export const ERROR_STATUS = {
  invalid_input: 400,
  invalid_credentials: 400,
  invalid_code: 400,
  invalid_receipt: 400,
  unauthorized: 401,
  /** The token belongs to a user id that no longer exists: the device wipes that user's data. */
  account_deleted: 401,
  quota_exceeded: 402,
  plus_required: 402,
  not_found: 404,
  conflict: 409,
  too_large: 413,
  rate_limited: 429,
  internal: 500,
  model_failed: 502,
  unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorResponseSchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
  /** Italian, shown to the student as it is. */
  message: z.string(),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
