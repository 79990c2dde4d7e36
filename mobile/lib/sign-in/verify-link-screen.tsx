import { Redirect, router, useLocalSearchParams } from "expo-router";
import { useEffect, useEffectEvent, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/lib/components/button";
import { EmptyState, LoadingState } from "@/lib/components/empty-state";
import { Screen, ScreenScroll } from "@/lib/components/screen";
import { useServices } from "@/lib/contexts/services-context";
import { useAsyncAction } from "@/lib/hooks/use-async-action";
import { useSignInFlow } from "./sign-in-flow";

/** Opened by the link in the sign-in mail. */
export function VerifyLinkScreen(): ReactNode {
  const { t } = useTranslation(["signIn", "common"]);
  const { token = "" } = useLocalSearchParams<{ token?: string }>();
  const { createApi } = useServices();
  const { step, completeMailProof } = useSignInFlow();
  const verification = useAsyncAction(async (linkToken: string) =>
    completeMailProof(await createApi(null).verifyLink({ body: { linkToken } })),
  );
  const verifyLink = useEffectEvent(verification.run);
  useEffect(() => verifyLink(token), [token]);

  if (step.name === "newPassword") return <Redirect href="/sign-in" />;
  return (
    <Screen>
      <ScreenScroll>
        {verification.errorMessage ? (
          <EmptyState mood="puzzled" title={t("link.failed")} message={verification.errorMessage}>
            <Button label={t("link.backToSignIn")} onPress={() => router.dismissTo("/sign-in")} />
            <Button
              variant="text"
              label={t("common:retry")}
              onPress={() => verification.run(token)}
            />
          </EmptyState>
        ) : (
          <LoadingState />
        )}
      </ScreenScroll>
    </Screen>
  );
}
