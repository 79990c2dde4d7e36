export type VerifiedPurchase = {
  /** The store's identifier of the subscription. It stays the same across renewals. */
  transactionId: string;
  expiresAt: Date;
};

export type ReceiptVerifier = {
  /** Resolves to null for a receipt that the store rejects. */
  verifyReceipt(receipt: string): Promise<VerifiedPurchase | null>;
};
