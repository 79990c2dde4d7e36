import { memo, useMemo, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, RefreshControl, StyleSheet, View } from "react-native";
import { AppText } from "@/lib/components/app-text";
import { useTheme } from "@/lib/contexts/theme-context";
import { useAsyncAction } from "@/lib/hooks/use-async-action";
import { formatDate } from "@/lib/i18n/format-date";
import type { CatalogEntry } from "@/lib/store/catalog-entry";
import { useUserSession } from "@/lib/store/store-context";
import { SPACING } from "@/lib/theme/theme";
import { ListCaption } from "../list-caption";
import { formatSchoolYear } from "../school-year";
import { LibraryShortcuts } from "./library-shortcuts";
import { buildListItems, type LibraryOrder, type ListItem } from "./list-items";
import { SwipeableRow, type RowHandlers } from "./swipeable-row";
import { SyncNotices } from "./sync-notices";

type Props = RowHandlers & { sortedEntries: CatalogEntry[]; order: LibraryOrder };

function ListHeader(): ReactNode {
  return (
    <>
      <SyncNotices />
      <LibraryShortcuts />
    </>
  );
}

export const PassageList = memo(function PassageList(props: Props): ReactNode {
  const { sortedEntries, order, ...handlers } = props;
  const { t } = useTranslation("library");
  const { colors } = useTheme();
  const refresh = useAsyncAction(useUserSession().engine.runCycle);
  const items = useMemo(() => buildListItems(sortedEntries, order), [sortedEntries, order]);
  const dateFormat = order === "alphabetical" ? "medium" : "short";

  function renderItem({ item }: { item: ListItem }): ReactElement {
    if (item.type === "passage") {
      return <SwipeableRow entry={item.entry} dateFormat={dateFormat} {...handlers} />;
    }
    if (item.type === "month") return <ListCaption text={formatDate(item.timestamp, "month")} />;
    return (
      <View style={styles.year}>
        <AppText role="heading" variant="heading">
          {t("schoolYear", { years: formatSchoolYear(item.schoolYear) })}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {t("passageCount", { count: item.passageCount })}
        </AppText>
      </View>
    );
  }

  return (
    <FlatList
      data={items}
      renderItem={renderItem}
      ListHeaderComponent={ListHeader}
      initialNumToRender={8}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={
        <RefreshControl
          refreshing={refresh.isPending}
          onRefresh={refresh.run}
          tintColor={colors.accent}
          colors={[colors.accent]}
          progressBackgroundColor={colors.surface}
        />
      }
    />
  );
});

const styles = StyleSheet.create({
  year: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.lg,
  },
});
