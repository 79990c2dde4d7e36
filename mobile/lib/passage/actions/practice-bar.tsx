import type { Passage } from "@chiosa/contract";
import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/lib/components/app-text";
import { Button } from "@/lib/components/button";
import { Icon, type IconName } from "@/lib/components/icon";
import { Touchable } from "@/lib/components/touchable";
import { useTheme } from "@/lib/contexts/theme-context";
import { useIsCompact } from "@/lib/hooks/use-font-scale";
import { usePracticeLinks } from "@/lib/practice/use-practice-links";
import { SPACING } from "@/lib/theme/theme";

type ButtonProps = { icon: IconName; label: string; onPress: () => void };

function BarButton({ icon, label, onPress }: ButtonProps): ReactNode {
  const isCompact = useIsCompact();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <Icon name={icon} />
      {!isCompact && (
        <AppText variant="label" color="textMuted">
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

/** The ways to practice a passage, docked under the thumb. */
export const PracticeBar = memo(function PracticeBar({ passage }: { passage: Passage }): ReactNode {
  const { t } = useTranslation("passage");
  const { colors } = useTheme();
  const { openQuiz } = usePracticeLinks(passage);
  const params = { id: passage.id };
  return (
    <View style={[styles.bar, { borderColor: colors.hairline }]}>
      <BarButton
        icon="vocabulary"
        label={t("actions.vocabulary")}
        onPress={() => router.navigate({ pathname: "/passage/[id]/vocabulary", params })}
      />
      <BarButton icon="quiz" label={t("actions.quiz")} onPress={openQuiz} />
      <Button
        icon="study"
        label={t("actions.study")}
        onPress={() => router.navigate({ pathname: "/passage/[id]/study", params })}
        style={styles.primary}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  button: { alignItems: "center", justifyContent: "center" },
  primary: { flex: 1, maxWidth: 320 },
});
