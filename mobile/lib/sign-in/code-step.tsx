import { ROUTES } from "@chiosa/contract";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "@/lib/components/button";
import { FormTextField } from "@/lib/components/form-text-field";
import { ErrorNotice } from "@/lib/components/notice";
import { useServices } from "@/lib/contexts/services-context";
import { useToast } from "@/lib/contexts/toast-context";
import { useAsyncAction } from "@/lib/hooks/use-async-action";
import { useSignInFlow, type MailIntent } from "./sign-in-flow";
import { StepLayout } from "./step-layout";

export function CodeStep({ email, intent }: { email: string; intent: MailIntent }): ReactNode {
  const { t } = useTranslation("signIn");
  const { createApi } = useServices();
  const { showToast } = useToast();
  const { setStep, completeMailProof } = useSignInFlow();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(ROUTES.verifyCode.body),
    defaultValues: { email, code: "" },
  });
  const verification = useAsyncAction(
    handleSubmit(async (body) => completeMailProof(await createApi(null).verifyCode({ body }))),
  );
  const resending = useAsyncAction(async () => {
    await createApi(null).sendMagicLink({ body: { email } });
    reset();
    showToast(t("code.resent"));
  });

  return (
    <StepLayout
      title={t("code.title")}
      subtitle={t("code.subtitle", { email })}
      onBack={() => setStep({ name: "email", email, intent })}
    >
      <FormTextField
        control={control}
        name="code"
        label={t("code.label")}
        variant="title"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={() => verification.run()}
        style={styles.code}
      />
      <ErrorNotice message={resending.errorMessage ?? verification.errorMessage} />
      <Button
        label={t("code.submit")}
        onPress={verification.run}
        isLoading={verification.isPending}
      />
      <Button
        variant="text"
        label={t("code.resend")}
        onPress={resending.run}
        isLoading={resending.isPending}
      />
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  code: { textAlign: "center", letterSpacing: 8 },
});
