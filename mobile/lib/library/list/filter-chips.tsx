import { CONSTRUCTION_TERMS } from "@chiosa/grammar";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Chip } from "@/lib/components/chip";
import { Icon, type IconName } from "@/lib/components/icon";
import { useTheme } from "@/lib/contexts/theme-context";
import { toggleChoice, type FilterChoice, type Filters } from "./filters";

export type FilterProps = { filters: Filters; onChange: (filters: Filters) => void };

type Props = FilterProps & { choices: FilterChoice[]; selectedIcon: IconName };

export function FilterChips({ choices, selectedIcon, filters, onChange }: Props): ReactNode {
  const { t } = useTranslation(["library", "common"]);
  const { colors } = useTheme();

  function getLabel(choice: FilterChoice): string {
    switch (choice.name) {
      case "isFavorite":
        return t("filters.favorites");
      case "language":
        return t(`common:language.${choice.value}`);
      case "status":
        return t(`status.${choice.value}`);
      case "author":
        return choice.value;
      case "construction":
        return CONSTRUCTION_TERMS[choice.value];
    }
  }

  return choices.map((choice) => {
    const isSelected = filters[choice.name] === choice.value;
    return (
      <Chip
        key={`${choice.name}/${choice.value}`}
        label={getLabel(choice)}
        isSelected={isSelected}
        leading={isSelected && <Icon name={selectedIcon} size={16} color={colors.accent} />}
        onPress={() => onChange(toggleChoice(filters, choice))}
      />
    );
  });
}
