import type { FastifySchemaCompiler } from "fastify";
import type { z } from "zod";
import { ERROR_MESSAGES, HttpError } from "./http-error";

/** The contract's Italian messages take precedence over this fallback, and Zod's English ones do not. */
const PARSE_OPTIONS = { error: () => ERROR_MESSAGES.invalid_input };

export const compileValidator: FastifySchemaCompiler<z.ZodType> =
  ({ schema }) =>
  (data) => {
    const result = schema.safeParse(data, PARSE_OPTIONS);
    if (result.success) return { value: result.data };
    const [issue] = result.error.issues;
    const isTooLong = issue?.code === "too_big" && issue.origin === "string";
    return { error: new HttpError(isTooLong ? "too_large" : "invalid_input", issue?.message) };
  };
