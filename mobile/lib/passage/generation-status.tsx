import type { Passage } from "@chiosa/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/lib/components/app-text";
import { Button } from "@/lib/components/button";
import { Card } from "@/lib/components/card";
import { ErrorNotice, Notice, OfflineNotice } from "@/lib/components/notice";
import { ProgressBar } from "@/lib/components/progress-bar";
import { useAsyncAction } from "@/lib/hooks/use-async-action";
import { usePaywall } from "@/lib/plus/use-paywall";
import { hasErrorCode } from "@/lib/services/api";
import { useAccount } from "@/lib/store/use-account";
import { useIsOnline } from "@/lib/store/use-is-online";
import { usePassageActions } from "@/lib/store/use-passage-actions";
import { getProgressFraction, hasAnalysis } from "./generation-state";

type Props = { passage: Passage };

function GenerationProgress({ passage }: Props): ReactNode {
  const { t } = useTranslation("passage");
  const { progress } = passage;
  return (
    <Card aria-live="polite">
      <AppText variant="bodyStrong">{t("status.generating")}</AppText>
      <ProgressBar fraction={getProgressFraction(progress)} label={t("status.generating")} />
      <AppText variant="caption" color="textMuted">
        {progress && `${t("status.progress", progress)}\n`}
        {t(hasAnalysis(passage) ? "status.previousAnalysis" : "status.canLeave")}
      </AppText>
    </Card>
  );
}

function FailureNotice({ passage }: Props): ReactNode {
  const { t } = useTranslation("passage");
  const hasQuota = useAccount().account.usage.limit !== null;
  const firstFailureKey = hasQuota ? "status.notCounted" : "status.textKept";
  return (
    <Notice
      tone="danger"
      title={passage.errorMessage ?? t("status.failed")}
      message={t(hasAnalysis(passage) ? "status.previousAnalysis" : firstFailureKey)}
    />
  );
}

function GenerateButton({ passage, disabled }: Props & { disabled: boolean }): ReactNode {
  const { t } = useTranslation(["passage", "common"]);
  const { generate } = usePassageActions();
  const { openPaywall } = usePaywall();
  const generation = useAsyncAction(async (onPurchased: () => void) => {
    try {
      await generate(passage.id);
    } catch (error) {
      if (!hasErrorCode(error, "quota_exceeded")) throw error;
      openPaywall("quota", onPurchased);
    }
  });

  function startGeneration(): void {
    generation.run(startGeneration);
  }

  const isRetry = passage.status === "failed";
  return (
    <>
      <ErrorNotice message={disabled ? null : generation.errorMessage} />
      <Button
        icon={isRetry ? "retry" : "generated"}
        label={isRetry ? t("common:retry") : t("status.generate")}
        onPress={startGeneration}
        isLoading={generation.isPending}
        disabled={disabled}
      />
    </>
  );
}

/** The state of a passage that is not ready, with the action that moves it on. */
export function GenerationStatus({ passage }: Props): ReactNode {
  const { t } = useTranslation("passage");
  const isOnline = useIsOnline();
  const { status } = passage;
  if (status === "ready") return null;
  return (
    <>
      {status === "draft" && (
        <Notice icon="draft" title={t("status.draft")} message={t("status.draftMessage")} />
      )}
      {status === "generating" && <GenerationProgress passage={passage} />}
      {status === "failed" && <FailureNotice passage={passage} />}
      {!isOnline && <OfflineNotice />}
      {status !== "generating" && <GenerateButton passage={passage} disabled={!isOnline} />}
    </>
  );
}
