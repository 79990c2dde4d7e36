import { eq, max } from "drizzle-orm";
import { loadAccount } from "../account/load-account";
import type { ServerContext } from "../context";
import { getFirstRow, type Transaction } from "../db/database";
import { subscriptions, users, type UserRow } from "../db/schema";
import { withUserLock } from "../db/user-lock";
import { HttpError } from "../http/http-error";
import type { Router } from "../http/router";
import { enforceRateLimit } from "../limits/rate-limits";
import type { VerifiedPurchase } from "./receipt-verifier";

async function recordPurchase(
  transaction: Transaction,
  userId: string,
  { transactionId, expiresAt }: VerifiedPurchase,
): Promise<void> {
  const [subscription] = await transaction
    .insert(subscriptions)
    .values({ transactionId, userId, expiresAt })
    .onConflictDoUpdate({
      target: subscriptions.transactionId,
      set: { expiresAt },
      setWhere: eq(subscriptions.userId, userId),
    })
    .returning();
  if (!subscription) {
    throw new HttpError("conflict", "Questo abbonamento è già collegato a un altro account");
  }
}

async function updatePlan(transaction: Transaction, userId: string): Promise<UserRow> {
  const { planExpiresAt } = getFirstRow(
    await transaction
      .select({ planExpiresAt: max(subscriptions.expiresAt) })
      .from(subscriptions)
      .where(eq(subscriptions.userId, userId)),
  );
  return getFirstRow(
    await transaction
      .update(users)
      .set({ plan: "plus", planExpiresAt })
      .where(eq(users.id, userId))
      .returning(),
  );
}

export function addBillingRoutes(
  router: Router,
  { database, receiptVerifier }: ServerContext,
): void {
  router.addRoute("syncBilling", async ({ user, body }) => {
    if (!receiptVerifier) throw new HttpError("unavailable", "Gli acquisti non sono disponibili");
    await enforceRateLimit(database, "receipt", user.id);
    const purchase = await receiptVerifier.verifyReceipt(body.receipt);
    if (!purchase) throw new HttpError("invalid_receipt");
    return withUserLock(database, user.id, async (transaction) => {
      await recordPurchase(transaction, user.id, purchase);
      return loadAccount(transaction, await updatePlan(transaction, user.id));
    });
  });
}
