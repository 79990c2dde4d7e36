import type { Account } from "@chiosa/contract";
import { useUserSelector, useUserSession } from "./store-context";

type AccountState = {
  account: Account;
  setAccount: (account: Account) => void;
  /** Never rejects: after a failure the cached account stays, and the next sync retries. */
  refreshAccount: () => Promise<void>;
};

export function useAccount(): AccountState {
  const { setAccount, engine } = useUserSession();
  const account = useUserSelector((state) => state.account.value);
  if (!account) throw new Error("The active session has no account");
  return { account, setAccount, refreshAccount: engine.refreshAccount };
}
