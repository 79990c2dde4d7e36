import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useTheme } from "@/lib/contexts/theme-context";
import { MAX_CONTENT_WIDTH, SPACING } from "@/lib/theme/theme";
import { AppText } from "./app-text";
import { Owl } from "./owl";
import type { OwlMood } from "./owl-drawing";

type Props = PropsWithChildren<{ title: string; message?: string; mood?: OwlMood }>;

/** Fills an empty, waiting or failed screen. `children` are the actions that lead on. */
export function EmptyState({ title, message, mood, children }: Props): ReactNode {
  return (
    <View style={styles.container}>
      <Owl mood={mood} />
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      {message ? (
        <AppText color="textMuted" isCentered>
          {message}
        </AppText>
      ) : null}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

export function LoadingState(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-label={t("loading")} size="large" color={colors.accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH.narrow,
    alignSelf: "center",
    justifyContent: "center",
    gap: SPACING.md,
    padding: SPACING.lg,
  },
  actions: { gap: SPACING.sm, marginTop: SPACING.sm },
});
