import { router, type ErrorBoundaryProps } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState, type ComponentProps, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/lib/components/button";
import { ConfirmDialog } from "@/lib/components/confirm-dialog";
import { EmptyState } from "@/lib/components/empty-state";
import { Screen, ScreenScroll } from "@/lib/components/screen";
import type { StorageProblem } from "@/lib/store/storage-error";
import { useSession } from "@/lib/store/use-session";

function FallbackScreen(props: ComponentProps<typeof EmptyState>): ReactNode {
  return (
    <Screen>
      <ScreenScroll>
        <EmptyState mood="puzzled" {...props} />
      </ScreenScroll>
    </Screen>
  );
}

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  // A crash during start-up would otherwise stay hidden behind the splash screen.
  useEffect(() => SplashScreen.hide(), []);
  return (
    <FallbackScreen title={t("crash.title")} message={t("crash.message")}>
      <Button label={t("retry")} onPress={() => void retry()} />
    </FallbackScreen>
  );
}

export function StorageErrorScreen({ problem }: { problem: StorageProblem }): ReactNode {
  const { t } = useTranslation();
  const { retryStorage, signOut } = useSession();
  const [isResetOpen, setIsResetOpen] = useState(false);
  return (
    <FallbackScreen title={t("storageError.title")} message={t(`storageError.${problem}`)}>
      <Button label={t("retry")} onPress={retryStorage} />
      {problem === "unreadable" && (
        <Button
          variant="text"
          label={t("storageError.reset")}
          onPress={() => setIsResetOpen(true)}
        />
      )}
      {isResetOpen && (
        <ConfirmDialog
          title={t("storageError.resetTitle")}
          message={t("storageError.resetMessage")}
          confirmLabel={t("storageError.resetConfirm")}
          isDestructive
          onConfirm={signOut}
          onClose={() => setIsResetOpen(false)}
        />
      )}
    </FallbackScreen>
  );
}

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <FallbackScreen title={t("notFound.title")}>
      <Button label={t("notFound.action")} onPress={() => router.replace("/")} />
    </FallbackScreen>
  );
}
