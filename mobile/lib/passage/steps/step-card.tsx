import type { Sentence } from "@chiosa/contract";
import type { Language } from "@chiosa/grammar";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/lib/components/app-text";
import { Card } from "@/lib/components/card";
import { useTheme } from "@/lib/contexts/theme-context";
import { useIsCompact } from "@/lib/hooks/use-font-scale";
import { RADIUS, SPACING } from "@/lib/theme/theme";
import { STEP_CONTENT } from "./step-content";
import { STEP_NAMES, type StepName } from "./step-entries";

type Props = { name: StepName; language: Language; sentence: Sentence };

export const StepCard = memo(function StepCard({ name, language, sentence }: Props): ReactNode {
  const { t } = useTranslation("passage");
  const { colors, text } = useTheme();
  const isCompact = useIsCompact();
  const Content = STEP_CONTENT[name];
  const title = t(`steps.names.${name}`);
  return (
    <Card role="group" aria-label={title}>
      <View style={isCompact ? styles.stackedHeader : styles.header}>
        <AppText
          variant="captionStrong"
          color="accent"
          isCentered
          style={[
            styles.number,
            {
              minWidth: text.captionStrong.lineHeight + 2 * SPACING.xs,
              backgroundColor: colors.accentSoft,
            },
          ]}
        >
          {STEP_NAMES.indexOf(name) + 1}
        </AppText>
        <View style={isCompact ? styles.stackedTitles : styles.titles}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {t(`steps.prompts.${name}`)}
          </AppText>
        </View>
      </View>
      <Content language={language} sentence={sentence} />
    </Card>
  );
});

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "flex-start", gap: SPACING.md },
  number: { padding: SPACING.xs, borderRadius: RADIUS.pill },
  titles: { flex: 1 },
  stackedHeader: { alignItems: "flex-start", gap: SPACING.xs },
  stackedTitles: { alignSelf: "stretch" },
});
