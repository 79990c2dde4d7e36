import type { RouteRequest } from "@chiosa/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { OfflineNotice } from "@/lib/components/notice";
import { goBack } from "@/lib/components/top-bar";
import { useToast } from "@/lib/contexts/toast-context";
import { NewPasswordForm } from "@/lib/sign-in/new-password-form";
import { useAccount } from "@/lib/store/use-account";
import { useApi } from "@/lib/store/use-api";
import { useIsOnline } from "@/lib/store/use-is-online";
import { SettingsPage } from "./settings-page";

export function PasswordScreen(): ReactNode {
  const { t } = useTranslation("account");
  const api = useApi();
  const isOnline = useIsOnline();
  const { account, setAccount } = useAccount();
  const { showToast } = useToast();

  async function savePassword(request: RouteRequest<"setPassword">): Promise<void> {
    setAccount(await api.setPassword(request));
    showToast(t("password.saved"));
    goBack();
  }

  return (
    <SettingsPage
      title={t(account.hasPassword ? "password.change" : "password.set")}
      subtitle={t("password.subtitle")}
    >
      {!isOnline && <OfflineNotice />}
      <NewPasswordForm
        asksCurrentPassword={account.hasPassword}
        disabled={!isOnline}
        onSubmit={savePassword}
      />
    </SettingsPage>
  );
}
