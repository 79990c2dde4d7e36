import type { Passage, Sentence } from "@chiosa/contract";
import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { ActionLink, ActionLinkRow } from "@/lib/components/action-link";
import { AppText } from "@/lib/components/app-text";
import { Card } from "@/lib/components/card";
import { Chip } from "@/lib/components/chip";
import { Field, WrappingRow } from "@/lib/components/field";
import { Icon } from "@/lib/components/icon";
import { IconButton } from "@/lib/components/icon-button";
import { useTheme } from "@/lib/contexts/theme-context";
import { usePracticeLinks } from "@/lib/practice/use-practice-links";
import { SPACING } from "@/lib/theme/theme";
import { ConstructionChips } from "@/lib/word/construction/construction-chips";
import { hasAnalysis } from "./generation-state";
import { ParallelText } from "./parallel-text";
import type { ReadingRow } from "./reading-rows";
import { SentenceText, type SelectionProps } from "./text/sentence-text";
import { TranslationBadge, TranslationText } from "./translation-text";

export type RowProps = SelectionProps & { passage: Passage; row: ReadingRow; isWide: boolean };

const SentenceChips = memo(function SentenceChips({
  sentence,
  onSelect,
}: Pick<SelectionProps, "onSelect"> & { sentence: Sentence }): ReactNode {
  const { t } = useTranslation("passage");
  const { colors } = useTheme();
  const doubtfulTokens = sentence.tokens.filter(({ verdict }) => verdict === "contradicted");
  return (
    <WrappingRow>
      <ConstructionChips
        sentenceIndex={sentence.index}
        constructions={sentence.constructions}
        onSelect={onSelect}
      />
      {doubtfulTokens.map(({ index, surface }) => (
        <Chip
          key={index}
          label={t("doubtfulWord", { word: surface })}
          leading={<Icon name="doubtful" size={16} color={colors.warning} />}
          onPress={() => onSelect({ sentenceIndex: sentence.index, tokenIndex: index })}
        />
      ))}
    </WrappingRow>
  );
});

const SentenceActions = memo(function SentenceActions({
  passage,
  sentence,
}: {
  passage: Passage;
  sentence: Sentence;
}): ReactNode {
  const { t } = useTranslation("passage");
  const { colors } = useTheme();
  const { openTutor } = usePracticeLinks(passage);
  const params = { id: passage.id, sentence: sentence.index };
  return (
    <>
      <ActionLinkRow>
        <ActionLink
          icon="steps"
          label={t("actions.steps")}
          onPress={() => router.navigate({ pathname: "/passage/[id]/steps", params })}
        />
        <ActionLink icon="tutor" label={t("actions.tutor")} onPress={() => openTutor(sentence)} />
      </ActionLinkRow>
      <View style={styles.trailingAction}>
        <IconButton
          icon="edit"
          color={colors.textMuted}
          label={t("actions.correctTranslation")}
          onPress={() => router.navigate({ pathname: "/passage/[id]/correct-translation", params })}
        />
      </View>
    </>
  );
});

export const SentenceCard = memo(function SentenceCard({
  passage,
  row,
  isWide,
  ...selectionProps
}: RowProps): ReactNode {
  const { t } = useTranslation("passage");
  const { colors } = useTheme();
  const [sentence] = row.sentences;
  const label = t("sentenceNumber", { number: sentence.index + 1 });
  const isAnalyzing = sentence.tokens.length === 0 && passage.status === "generating";
  return (
    <Card role="group" aria-label={label} style={styles.card}>
      <ParallelText
        isWide={isWide}
        original={
          <Field label={label}>
            <SentenceText {...selectionProps} sentences={row.sentences} />
            <SentenceChips sentence={sentence} onSelect={selectionProps.onSelect} />
          </Field>
        }
        translation={
          <Field label={t("translation")} badge={<TranslationBadge sentence={sentence} />}>
            <TranslationText>{sentence.translation}</TranslationText>
          </Field>
        }
      />
      <View style={styles.footer}>
        {hasAnalysis(passage) && <SentenceActions passage={passage} sentence={sentence} />}
        {isAnalyzing && (
          <WrappingRow>
            <ActivityIndicator aria-hidden color={colors.accent} />
            <AppText variant="caption" color="textMuted">
              {t("analyzing")}
            </AppText>
          </WrappingRow>
        )}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, marginBottom: SPACING.md, paddingBottom: SPACING.xs },
  footer: { minHeight: 48, flexDirection: "row", alignItems: "center" },
  trailingAction: { marginLeft: "auto", marginRight: -SPACING.md },
});
