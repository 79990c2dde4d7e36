import type { RouteRequest, Session } from "@chiosa/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/lib/components/button";
import { ErrorNotice } from "@/lib/components/notice";
import { useServices } from "@/lib/contexts/services-context";
import { useAsyncAction } from "@/lib/hooks/use-async-action";
import { useSession } from "@/lib/store/use-session";
import { NewPasswordForm } from "./new-password-form";
import { useSignInFlow } from "./sign-in-flow";
import { StepLayout } from "./step-layout";

export function NewPasswordStep({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation("signIn");
  const { createApi } = useServices();
  const { startSession } = useSession();
  const { setStep } = useSignInFlow();
  const skipping = useAsyncAction(() => startSession(session));

  async function savePassword(request: RouteRequest<"setPassword">): Promise<void> {
    const account = await createApi(session.token).setPassword(request);
    await startSession({ ...session, account });
  }

  return (
    <StepLayout
      title={t("newPassword.title")}
      subtitle={t("newPassword.subtitle")}
      onBack={() => setStep({ name: "password", email: session.account.email })}
    >
      <NewPasswordForm onSubmit={savePassword} />
      <ErrorNotice message={skipping.errorMessage} />
      <Button
        variant="text"
        label={t("newPassword.skip")}
        onPress={skipping.run}
        isLoading={skipping.isPending}
      />
    </StepLayout>
  );
}
