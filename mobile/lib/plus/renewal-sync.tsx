import type { Account } from "@chiosa/contract";
import { useEffect, type ReactNode } from "react";
import { useServices } from "@/lib/contexts/services-context";
import type { Api } from "@/lib/services/api";
import type { Billing } from "@/lib/services/services";
import { useAccount } from "@/lib/store/use-account";
import { useApi } from "@/lib/store/use-api";
import { useIsOnline } from "@/lib/store/use-is-online";
import { usePaywall } from "./use-paywall";

async function sendActiveReceipt(billing: Billing, api: Api): Promise<Account | null> {
  const { plan } = await billing.getEntitlement();
  const receipt = plan === "plus" ? await billing.restore() : null;
  return receipt === null ? null : api.syncBilling({ body: { receipt } });
}

/** The server learns of a renewal only from a receipt, so one is sent when only the store knows Plus. */
export function RenewalSync(): ReactNode {
  const { billing } = useServices();
  const api = useApi();
  const isOnline = useIsOnline();
  const { setAccount } = useAccount();
  const { hasPlus } = usePaywall();

  useEffect(() => {
    if (!billing || !isOnline || hasPlus) return;
    sendActiveReceipt(billing, api).then(
      (account) => account && setAccount(account),
      // The student did not ask for this. The paywall's restore button reports the same failure.
      () => undefined,
    );
  }, [billing, api, isOnline, hasPlus, setAccount]);
  return null;
}
