import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { IconButton } from "@/lib/components/icon-button";
import type { CatalogEntry } from "@/lib/store/catalog-entry";
import { SPACING } from "@/lib/theme/theme";
import { OrderButton } from "../order-button";
import { SearchDock } from "../search-dock";
import { FilterChips, type FilterProps } from "./filter-chips";
import { FilterSheet } from "./filter-sheet";
import { listChoices, type Filters } from "./filters";
import { LIBRARY_ORDERS, type LibraryOrder } from "./list-items";

export type ListCriteria = { query: string; filters: Filters; order: LibraryOrder };

type Props = {
  entries: CatalogEntry[];
  criteria: ListCriteria;
  onChange: (patch: Partial<ListCriteria>) => void;
};

export function LibraryDock({ entries, criteria, onChange }: Props): ReactNode {
  const { t } = useTranslation("library");
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const activeChoices = listChoices(criteria.filters);
  const filterProps: FilterProps = {
    filters: criteria.filters,
    onChange: (filters) => onChange({ filters }),
  };

  return (
    <SearchDock
      label={t("search.label")}
      placeholder={t("search.placeholder")}
      query={criteria.query}
      onQueryChange={(query) => onChange({ query })}
      header={
        activeChoices.length > 0 && (
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.activeFilters}
          >
            <FilterChips choices={activeChoices} selectedIcon="close" {...filterProps} />
          </ScrollView>
        )
      }
    >
      <IconButton
        icon="filter"
        label={t("filters.title")}
        onPress={() => setIsFilterSheetOpen(true)}
      />
      <OrderButton
        orders={LIBRARY_ORDERS}
        order={criteria.order}
        getLabel={(order) => t(`order.${order}`)}
        onChange={(order) => onChange({ order })}
      />
      {isFilterSheetOpen && (
        <FilterSheet
          entries={entries}
          {...filterProps}
          onClose={() => setIsFilterSheetOpen(false)}
        />
      )}
    </SearchDock>
  );
}

const styles = StyleSheet.create({
  activeFilters: { gap: SPACING.sm, paddingHorizontal: SPACING.md },
});
