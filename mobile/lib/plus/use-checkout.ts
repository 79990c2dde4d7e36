import { hasActivePlus } from "@chiosa/contract";
import { useNavigation } from "expo-router";
import { useTranslation } from "react-i18next";
import { goBack } from "@/lib/components/top-bar";
import { useToast } from "@/lib/contexts/toast-context";
import { useAsyncAction } from "@/lib/hooks/use-async-action";
import { getErrorMessage, LocalizedError } from "@/lib/i18n/error-message";
import type { Billing } from "@/lib/services/services";
import { useAccount } from "@/lib/store/use-account";
import { useApi } from "@/lib/store/use-api";
import { resumeBlockedAction } from "./blocked-action";

type Checkout = {
  purchaseOffer: (offerId: string) => void;
  restorePurchases: () => void;
  isPending: boolean;
  /** Why the last attempt did not activate Plus. */
  failureMessage: string | null;
};

export function useCheckout(billing: Billing): Checkout {
  const { t } = useTranslation("plus");
  const api = useApi();
  const navigation = useNavigation();
  const { setAccount } = useAccount();
  const { showToast } = useToast();
  const checkout = useAsyncAction((action: () => Promise<void>) => action());

  async function activatePlus(receipt: string): Promise<void> {
    const account = await api.syncBilling({ body: { receipt } });
    setAccount(account);
    if (!hasActivePlus(account, new Date()))
      throw new LocalizedError(t("outcome.nothingToRestore"));
    showToast(t("activated"));
    // A slow store may answer after the student has left the paywall.
    if (!navigation.isFocused()) return;
    goBack();
    resumeBlockedAction();
  }

  async function purchaseOffer(offerId: string): Promise<void> {
    const result = await billing.purchase(offerId);
    if (result.status === "cancelled") return showToast(t("outcome.cancelled"));
    if (result.status !== "purchased") throw new LocalizedError(t("outcome.refused"));
    try {
      await activatePlus(result.receipt);
    } catch (error) {
      throw new LocalizedError(t("outcome.notSynced", { cause: getErrorMessage(error) }));
    }
  }

  async function restorePurchases(): Promise<void> {
    const receipt = await billing.restore();
    if (receipt === null) throw new LocalizedError(t("outcome.nothingToRestore"));
    await activatePlus(receipt);
  }

  return {
    purchaseOffer: (offerId) => checkout.run(() => purchaseOffer(offerId)),
    restorePurchases: () => checkout.run(restorePurchases),
    isPending: checkout.isPending,
    failureMessage: checkout.errorMessage,
  };
}
