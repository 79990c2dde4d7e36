import { z } from "zod";

const positiveIntegerSchema = z.coerce.number().int().positive();

/** docs/production.md describes each variable. */
export const serverSettingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, "Expected a postgresql:// URL"),
  // Migration holds one connection for its lock and needs another for its statements.
  DATABASE_POOL_SIZE: positiveIntegerSchema.min(2).default(10),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes("@"),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/$/, "")),
  APP_VERIFY_URL: z.url().default("chiosa://verify"),
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXIES: z.string().default("loopback"),
  GENERATION_TIMEOUT_SECONDS: positiveIntegerSchema.default(600),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
});
export type ServerSettings = z.output<typeof serverSettingsSchema>;

export class SettingsError extends Error {}

/** An empty variable counts as unset. The error names each invalid variable, never its value. */
export function parseSettings<Schema extends z.ZodType>(
  schema: Schema,
  environment: Record<string, string | undefined>,
): z.output<Schema> {
  const variables = Object.entries(environment).filter(([, value]) => value !== "");
  const result = schema.safeParse(Object.fromEntries(variables), {
    error: (issue) => (issue.input === undefined ? "Required" : undefined),
  });
  if (result.success) return result.data;
  const problems = result.error.issues.map(
    ({ path, message }) => `  ${path.join(".")}: ${message}`,
  );
  throw new SettingsError(["Invalid settings (see docs/production.md):", ...problems].join("\n"));
}

/** A `SettingsError` is the operator's to fix, so it is printed without a stack trace. */
export function exitWithStartupError(error: unknown): never {
  console.error(error instanceof SettingsError ? error.message : error);
  process.exit(1);
}
