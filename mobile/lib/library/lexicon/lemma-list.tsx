import type { Language } from "@chiosa/grammar";
import { router } from "expo-router";
import { memo, useDeferredValue, useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { AppText } from "@/lib/components/app-text";
import { EmptyState } from "@/lib/components/empty-state";
import { DisclaimerNotice } from "@/lib/components/notice";
import { Touchable } from "@/lib/components/touchable";
import { useTheme } from "@/lib/contexts/theme-context";
import { SPACING } from "@/lib/theme/theme";
import { formatParadigmAfterLemma } from "@/lib/word/format-paradigm";
import { ListCaption } from "../list-caption";
import { OrderButton } from "../order-button";
import { SearchDock } from "../search-dock";
import { splitQuery } from "../search/search-library";
import {
  LEXICON_ORDERS,
  searchLexicon,
  sortLexicon,
  type LexiconItem,
  type LexiconOrder,
} from "./lexicon";

const MAX_ROW_SENSES = 2;

const LemmaRow = memo(function LemmaRow(props: {
  language: Language;
  item: LexiconItem;
}): ReactNode {
  const { t } = useTranslation("library");
  const { colors } = useTheme();
  const { language } = props;
  const { lemma, senses, count } = props.item;
  return (
    <Touchable
      role="link"
      onPress={() => router.navigate({ pathname: "/lexicon/lemma", params: { language, lemma } })}
      style={[styles.row, { backgroundColor: colors.surface, borderColor: colors.hairline }]}
    >
      <View style={styles.texts}>
        {senses.slice(0, MAX_ROW_SENSES).map(({ paradigm, meanings }) => (
          <View key={paradigm}>
            <AppText variant="ancientSmall" color="textMuted" numberOfLines={2}>
              <AppText variant="ancientStrong">{lemma}</AppText>
              {formatParadigmAfterLemma(paradigm, lemma)}
            </AppText>
            <AppText variant="caption" numberOfLines={1}>
              {meanings.join("; ")}
            </AppText>
          </View>
        ))}
      </View>
      <AppText variant="caption" color="textMuted">
        {t("lexicon.frequency", { count })}
      </AppText>
    </Touchable>
  );
});

export function LemmaList({
  language,
  items,
}: {
  language: Language;
  items: LexiconItem[];
}): ReactNode {
  const { t } = useTranslation("library");
  const [query, setQuery] = useState("");
  const [order, setOrder] = useState<LexiconOrder>("frequency");
  const deferredQuery = useDeferredValue(query);
  const sortedItems = useMemo(() => sortLexicon(items, order), [items, order]);
  const results = useMemo(
    () => searchLexicon(sortedItems, splitQuery(deferredQuery)),
    [sortedItems, deferredQuery],
  );

  return (
    <>
      <FlatList
        key={`${order}|${deferredQuery}`}
        data={results}
        keyExtractor={({ lookupKey }) => lookupKey}
        renderItem={({ item }) => <LemmaRow language={language} item={item} />}
        ListHeaderComponent={
          results.length > 0 ? (
            <>
              <View style={styles.disclaimer}>
                <DisclaimerNotice />
              </View>
              <ListCaption text={t("lexicon.lemmaCount", { count: results.length })} />
            </>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            mood="puzzled"
            title={t("lexicon.noResults")}
            message={t("lexicon.noResultsHint")}
          />
        }
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
      />
      <SearchDock
        label={t("lexicon.searchLabel")}
        placeholder={t("lexicon.searchPlaceholder")}
        query={query}
        onQueryChange={setQuery}
      >
        <OrderButton
          orders={LEXICON_ORDERS}
          order={order}
          getLabel={(option) => t(`lexicon.order.${option}`)}
          onChange={setOrder}
        />
      </SearchDock>
    </>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1 },
  disclaimer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  texts: { flex: 1 },
});
