import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "@/lib/contexts/theme-context";
import { useAnnouncement } from "@/lib/hooks/use-announcement";
import { RADIUS, SPACING, type Tone } from "@/lib/theme/theme";
import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: "info",
  accent: "info",
  success: "success",
  warning: "warning",
  danger: "error",
};

type Props = PropsWithChildren<{ message: string; title?: string; tone?: Tone; icon?: IconName }>;

/** An inline message. `children` are its actions. */
export function Notice({ message, title, tone = "neutral", icon, children }: Props): ReactNode {
  const { foreground, background } = useTheme().tones[tone];
  useAnnouncement(tone === "danger" ? message : null);
  return (
    <View
      role={tone === "danger" ? "alert" : undefined}
      aria-live={tone === "danger" ? undefined : "polite"}
      style={[styles.notice, { backgroundColor: background }]}
    >
      <Icon name={icon ?? TONE_ICONS[tone]} size={19} color={foreground} />
      <View style={styles.body}>
        {title ? <AppText variant="captionStrong">{title}</AppText> : null}
        <AppText variant="caption">{message}</AppText>
        {children}
      </View>
    </View>
  );
}

/** Renders nothing while there is no error. */
export function ErrorNotice({ message }: { message: string | null | undefined }): ReactNode {
  return message ? <Notice tone="danger" message={message} /> : null;
}

export function OfflineNotice(): ReactNode {
  const { t } = useTranslation();
  return <Notice tone="warning" icon="offline" message={t("offline")} />;
}

/** Stands on every screen that shows the model's output. */
export function DisclaimerNotice(): ReactNode {
  const { t } = useTranslation();
  return <Notice tone="accent" icon="generated" message={t("disclaimer")} />;
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.surface,
  },
  body: { flex: 1, gap: SPACING.xs },
});
