import { z } from "zod";
import { idSchema, timestampSchema } from "./inputs";

export const planSchema = z.enum(["free", "plus"]);
export type Plan = z.infer<typeof planSchema>;

export const accountSchema = z.object({
  id: idSchema,
  email: z.string(),
  createdAt: timestampSchema,
  hasPassword: z.boolean(),
  plan: planSchema,
  planExpiresAt: timestampSchema.nullable(),
  usage: z.object({
    /** ISO week in Europe/Rome, such as "2026-W53". */
    week: z.string(),
    count: z.int(),
    /** Null while Plus is active. */
    limit: z.int().nullable(),
    resetsAt: timestampSchema,
  }),
});
export type Account = z.infer<typeof accountSchema>;

export const sessionSchema = z.object({ token: z.string(), account: accountSchema });
export type Session = z.infer<typeof sessionSchema>;

export function hasActivePlus(
  account: { plan: Plan; planExpiresAt: string | Date | null },
  now: Date,
): boolean {
  return (
    account.plan === "plus" &&
    account.planExpiresAt !== null &&
    new Date(account.planExpiresAt) > now
  );
}
