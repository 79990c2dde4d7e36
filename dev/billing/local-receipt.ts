import { z } from "zod";

const localReceiptSchema = z.object({
  transactionId: z.string().regex(/^[\w.:-]{1,200}$/),
  expiresAt: z.iso.datetime(),
});
/** The local Billing sends it as JSON, and the local verifier accepts it unsigned. */
export type LocalReceipt = z.infer<typeof localReceiptSchema>;

export function parseLocalReceipt(text: string): LocalReceipt | null {
  try {
    return localReceiptSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
