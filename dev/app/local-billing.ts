import { randomUUID } from "expo-crypto";
import type { Billing, Offer } from "@/lib/services/services";
import type { LocalReceipt } from "../billing/local-receipt";
import { appSwitches } from "./app-switches";

const OFFERS: Offer[] = [
  { id: "plus-monthly", period: "monthly", priceCents: 499, currency: "EUR" },
  { id: "plus-annual", period: "annual", priceCents: 2999, currency: "EUR" },
];
const PERIOD_MONTHS = { monthly: 1, annual: 12 };
const SLOW_RESPONSE_MS = 4000;

async function waitForStore(): Promise<void> {
  if (appSwitches.slowBilling)
    await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
}

/** Grants Plus without payment. It remembers the last purchase until the app reloads. */
export function createLocalBilling(): Billing {
  let lastPurchase: LocalReceipt | null = null;
  return {
    async getOffers() {
      await waitForStore();
      return OFFERS;
    },
    async purchase(offerId) {
      await waitForStore();
      const offer = OFFERS.find(({ id }) => id === offerId);
      if (appSwitches.purchaseCancelled) return { status: "cancelled" };
      if (appSwitches.purchaseRefused || !offer) return { status: "refused" };
      const expiry = new Date();
      expiry.setMonth(expiry.getMonth() + PERIOD_MONTHS[offer.period]);
      lastPurchase = { transactionId: randomUUID(), expiresAt: expiry.toISOString() };
      return { status: "purchased", receipt: JSON.stringify(lastPurchase) };
    },
    async restore() {
      await waitForStore();
      return lastPurchase && JSON.stringify(lastPurchase);
    },
    async getEntitlement() {
      await waitForStore();
      return { plan: lastPurchase ? "plus" : "free", expiresAt: lastPurchase?.expiresAt ?? null };
    },
  };
}
