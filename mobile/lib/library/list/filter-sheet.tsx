import { PASSAGE_STATUSES } from "@chiosa/contract";
import { LANGUAGES } from "@chiosa/grammar";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/lib/components/app-text";
import { Button } from "@/lib/components/button";
import { Sheet } from "@/lib/components/sheet";
import type { CatalogEntry } from "@/lib/store/catalog-entry";
import { SPACING } from "@/lib/theme/theme";
import { FilterChips, type FilterProps } from "./filter-chips";
import { filterEntries, listAuthors, listConstructionTypes, type FilterChoice } from "./filters";

type Props = FilterProps & { entries: CatalogEntry[]; onClose: () => void };

export function FilterSheet({ entries, filters, onChange, onClose }: Props): ReactNode {
  const { t } = useTranslation("library");
  const groups: { title: string; choices: FilterChoice[] }[] = [
    {
      title: t("filters.language"),
      choices: LANGUAGES.map((value) => ({ name: "language", value })),
    },
    {
      title: t("filters.status"),
      choices: [
        { name: "isFavorite", value: true },
        ...PASSAGE_STATUSES.map((value) => ({ name: "status" as const, value })),
      ],
    },
    {
      title: t("filters.author"),
      choices: listAuthors(entries).map((value) => ({ name: "author", value })),
    },
    {
      title: t("filters.construction"),
      choices: listConstructionTypes(entries).map((value) => ({ name: "construction", value })),
    },
  ];

  return (
    <Sheet title={t("filters.title")} onClose={onClose}>
      <View style={styles.body}>
        {groups
          .filter(({ choices }) => choices.length > 0)
          .map(({ title, choices }) => (
            <View key={title}>
              <AppText role="heading" variant="captionStrong" color="textMuted">
                {title}
              </AppText>
              <View style={styles.row}>
                <FilterChips
                  choices={choices}
                  selectedIcon="check"
                  filters={filters}
                  onChange={onChange}
                />
              </View>
            </View>
          ))}
        <View style={styles.row}>
          <Button variant="text" label={t("filters.clear")} onPress={() => onChange({})} />
          <Button
            label={t("filters.show", { count: filterEntries(entries, filters).length })}
            onPress={onClose}
            style={styles.showButton}
          />
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm },
  showButton: { flexGrow: 1 },
});
