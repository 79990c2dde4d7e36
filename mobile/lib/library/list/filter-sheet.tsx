import { PASSAGE_STATUSES } from "@chiosa/contract";
import { LANGUAGES } from "@chiosa/grammar";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/lib/components/app-text";
import { Button } from "@/lib/components/button";
import { Chip } from "@/lib/components/chip";
import { Sheet } from "@/lib/components/sheet";
import type { CatalogEntry } from "@/lib/store/catalog-entry";
import { SPACING } from "@/lib/theme/theme";
import { FilterChips, type FilterProps } from "./filter-chips";
import { filterEntries, listAuthors, listConstructionTypes, type FilterChoice } from "./filters";

const COLLAPSED_CHOICE_COUNT = 4;

type Group = { title: string; choices: FilterChoice[] };

/** A long group starts collapsed to its first choices and the selected one. */
function FilterGroup({ title, choices, filters, onChange }: Group & FilterProps): ReactNode {
  const { t } = useTranslation("library");
  const [isExpanded, setIsExpanded] = useState(choices.length <= COLLAPSED_CHOICE_COUNT + 2);
  const shownChoices = choices.filter(
    ({ name, value }, index) =>
      isExpanded || index < COLLAPSED_CHOICE_COUNT || filters[name] === value,
  );

  if (choices.length === 0) return null;
  return (
    <View>
      <AppText role="heading" variant="captionStrong" color="textMuted">
        {title}
      </AppText>
      <View style={styles.row}>
        <FilterChips
          choices={shownChoices}
          selectedIcon="check"
          filters={filters}
          onChange={onChange}
        />
        {!isExpanded && (
          <Chip
            label={t("filters.more", { count: choices.length - shownChoices.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </View>
    </View>
  );
}

type Props = FilterProps & { entries: CatalogEntry[]; onClose: () => void };

export function FilterSheet({ entries, filters, onChange, onClose }: Props): ReactNode {
  const { t } = useTranslation("library");
  const groups: Group[] = [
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
        {groups.map((group) => (
          <FilterGroup key={group.title} {...group} filters={filters} onChange={onChange} />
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
