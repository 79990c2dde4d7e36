import { ROUTES } from "@chiosa/contract";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/lib/components/app-text";
import { Button } from "@/lib/components/button";
import { Divider } from "@/lib/components/card";
import { ErrorNotice, Notice } from "@/lib/components/notice";
import { Owl } from "@/lib/components/owl";
import { ScreenScroll } from "@/lib/components/screen";
import { useServices } from "@/lib/contexts/services-context";
import { useAsyncAction } from "@/lib/hooks/use-async-action";
import { useSession } from "@/lib/store/use-session";
import { SPACING } from "@/lib/theme/theme";
import { EmailField, PasswordField } from "./credential-fields";
import { useSignInFlow, type MailIntent } from "./sign-in-flow";

export function PasswordStep({ email }: { email: string }): ReactNode {
  const { t } = useTranslation(["signIn", "common"]);
  const { createApi } = useServices();
  const { startSession, signOutReason } = useSession();
  const { setStep } = useSignInFlow();
  const { control, handleSubmit, getValues, setFocus } = useForm({
    resolver: zodResolver(ROUTES.signIn.body),
    defaultValues: { email, password: "" },
  });
  const signIn = useAsyncAction(
    handleSubmit(async (body) => startSession(await createApi(null).signIn({ body }))),
  );

  function startMailFlow(intent: MailIntent): void {
    setStep({ name: "email", email: getValues("email"), intent });
  }

  return (
    <ScreenScroll contentContainerStyle={styles.content}>
      <View>
        <Owl size={104} />
        <AppText
          role="heading"
          variant="ancientTitle"
          color="accent"
          isCentered
          style={styles.wordmark}
        >
          {t("common:appName")}
        </AppText>
        <AppText color="textMuted" isCentered>
          {t("tagline")}
        </AppText>
      </View>
      <EmailField
        control={control}
        name="email"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("password")}
      />
      <PasswordField
        control={control}
        name="password"
        label={t("password")}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={() => signIn.run()}
      />
      <ErrorNotice message={signIn.errorMessage} />
      {signOutReason && !signIn.errorMessage && (
        <Notice
          tone={signOutReason === "expired" ? "danger" : "neutral"}
          message={t(`signOutReason.${signOutReason}`)}
        />
      )}
      <View>
        <Button label={t("submit")} onPress={signIn.run} isLoading={signIn.isPending} />
        <Button
          variant="text"
          label={t("intent.passwordReset.action")}
          onPress={() => startMailFlow("passwordReset")}
        />
        <Divider />
      </View>
      <View style={styles.alternatives}>
        <Button
          variant="secondary"
          icon="account"
          label={t("intent.signUp.action")}
          onPress={() => startMailFlow("signUp")}
        />
        <Button
          variant="secondary"
          icon="mail"
          label={t("intent.magicLink.action")}
          onPress={() => startMailFlow("magicLink")}
        />
      </View>
    </ScreenScroll>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: "center", paddingTop: SPACING.xl },
  wordmark: { fontSize: 38, lineHeight: 52 },
  alternatives: { gap: SPACING.sm },
});
