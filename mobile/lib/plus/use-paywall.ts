import { hasActivePlus } from "@chiosa/contract";
import { router } from "expo-router";
import { useAccount } from "@/lib/store/use-account";
import { setBlockedAction } from "./blocked-action";

export type PaywallReason = "quota" | "feature";

type Paywall = {
  hasPlus: boolean;
  /** Runs `action` at once with Plus, otherwise after a purchase on the paywall. */
  requirePlus: (action: () => void) => void;
  openPaywall: (reason: PaywallReason, onPurchased?: () => void) => void;
};

function openPaywall(reason: PaywallReason, onPurchased?: () => void): void {
  setBlockedAction(onPurchased);
  router.navigate({ pathname: "/paywall", params: { reason } });
}

export function usePaywall(): Paywall {
  const { account } = useAccount();
  return {
    hasPlus: hasActivePlus(account, new Date()),
    requirePlus: (action) =>
      hasActivePlus(account, new Date()) ? action() : openPaywall("feature", action),
    openPaywall,
  };
}
