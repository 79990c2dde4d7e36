import { ROUTES } from "@chiosa/contract";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "@/lib/components/button";
import { ErrorNotice } from "@/lib/components/notice";
import { useServices } from "@/lib/contexts/services-context";
import { useAsyncAction } from "@/lib/hooks/use-async-action";
import { EmailField } from "./credential-fields";
import { useSignInFlow, type MailIntent } from "./sign-in-flow";
import { StepLayout } from "./step-layout";

export function EmailStep({ email, intent }: { email: string; intent: MailIntent }): ReactNode {
  const { t } = useTranslation("signIn");
  const { createApi } = useServices();
  const { setStep } = useSignInFlow();
  const { control, handleSubmit, getValues } = useForm({
    resolver: zodResolver(ROUTES.sendMagicLink.body),
    defaultValues: { email },
  });
  const sending = useAsyncAction(
    handleSubmit(async (body) => {
      await createApi(null).sendMagicLink({ body });
      setStep({ name: "code", email: body.email, intent });
    }),
  );

  return (
    <StepLayout
      title={t(`intent.${intent}.title`)}
      subtitle={t(`intent.${intent}.subtitle`)}
      onBack={() => setStep({ name: "password", email: getValues("email") })}
    >
      <EmailField
        control={control}
        name="email"
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={() => sending.run()}
      />
      <ErrorNotice message={sending.errorMessage} />
      <Button label={t("sendCode")} onPress={sending.run} isLoading={sending.isPending} />
    </StepLayout>
  );
}
