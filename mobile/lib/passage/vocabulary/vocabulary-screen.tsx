import { PART_OF_SPEECH_TERMS } from "@chiosa/grammar";
import { router } from "expo-router";
import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { AppText } from "@/lib/components/app-text";
import { Divider } from "@/lib/components/card";
import { WrappingRow } from "@/lib/components/field";
import { DisclaimerNotice } from "@/lib/components/notice";
import { Screen } from "@/lib/components/screen";
import { SegmentedControl } from "@/lib/components/segmented-control";
import { ScreenTitle, TopBar } from "@/lib/components/top-bar";
import { Touchable } from "@/lib/components/touchable";
import { useTheme } from "@/lib/contexts/theme-context";
import { getDisplayTitle } from "@/lib/library/display-title";
import { SPACING } from "@/lib/theme/theme";
import { formatParadigmAfterLemma } from "@/lib/word/format-paradigm";
import { NoAnalysisScreen } from "../passage-loader";
import type { PassageScreenProps } from "../passage-route";
import {
  listVocabularyItems,
  VOCABULARY_ORDERS,
  type VocabularyItem,
  type VocabularyOrder,
} from "./vocabulary-items";

/** Opens the passage at the first occurrence of the lemma. */
function VocabularyRow({
  passageId,
  item,
}: {
  passageId: string;
  item: VocabularyItem;
}): ReactNode {
  const { t } = useTranslation("passage");
  const { colors } = useTheme();
  const { lemma, paradigm, pos, index } = item.token;
  const params = { id: passageId, sentence: item.sentenceIndex, token: index };
  return (
    <Touchable
      onPress={() => router.navigate({ pathname: "/passage/[id]", params })}
      style={[styles.row, { backgroundColor: colors.surface }]}
    >
      <View style={styles.entry}>
        <AppText variant="ancientSmall" color="textMuted">
          <AppText variant="ancientStrong">{lemma}</AppText>
          {formatParadigmAfterLemma(paradigm, lemma)}
        </AppText>
        <WrappingRow>
          <AppText variant="partOfSpeech" color="textMuted">
            {PART_OF_SPEECH_TERMS[pos]}
          </AppText>
          <AppText>{item.meaning}</AppText>
        </WrappingRow>
      </View>
      <AppText
        variant={item.count > 1 ? "captionStrong" : "caption"}
        color={item.count > 1 ? "accent" : "textMuted"}
      >
        {t("vocabulary.frequency", { count: item.count })}
      </AppText>
    </Touchable>
  );
}

export function VocabularyScreen({ passage }: PassageScreenProps): ReactNode {
  const { t } = useTranslation("passage");
  const [order, setOrder] = useState<VocabularyOrder>("text");
  const items = useMemo(() => listVocabularyItems(passage, order), [passage, order]);
  if (items.length === 0) return <NoAnalysisScreen />;
  return (
    <Screen>
      <TopBar />
      <FlatList
        key={order}
        data={items}
        keyExtractor={({ token }) => token.id}
        renderItem={({ item }) => <VocabularyRow passageId={passage.id} item={item} />}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <View style={styles.header}>
            <ScreenTitle
              title={t("actions.vocabulary")}
              subtitle={`${getDisplayTitle(passage)} · ${t("vocabulary.count", { count: items.length })}`}
            />
            <DisclaimerNotice />
          </View>
        }
      />
      <Divider />
      <View style={styles.footer}>
        <SegmentedControl
          label={t("vocabulary.order.label")}
          options={VOCABULARY_ORDERS.map((value) => ({
            value,
            label: t(`vocabulary.order.${value}`),
          }))}
          value={order}
          onChange={setOrder}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  entry: { flex: 1 },
  footer: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
