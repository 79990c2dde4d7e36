import type { ReceiptVerifier } from "@chiosa/server/billing/receipt-verifier";
import { parseLocalReceipt } from "../billing/local-receipt";

export const localReceiptVerifier: ReceiptVerifier = {
  verifyReceipt(text) {
    const receipt = parseLocalReceipt(text);
    return Promise.resolve(receipt && { ...receipt, expiresAt: new Date(receipt.expiresAt) });
  },
};
