import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/lib/components/button";
import { EmptyState } from "@/lib/components/empty-state";
import { ScreenScroll } from "@/lib/components/screen";

type Props = { hasFilters: boolean; onClearFilters: () => void };

export function NoResults({ hasFilters, onClearFilters }: Props): ReactNode {
  const { t } = useTranslation("library");
  return (
    <ScreenScroll>
      <EmptyState
        mood="puzzled"
        title={t("search.noResults")}
        message={t(hasFilters ? "filters.noResults" : "search.hint")}
      >
        {hasFilters && (
          <Button variant="secondary" label={t("filters.clear")} onPress={onClearFilters} />
        )}
      </EmptyState>
    </ScreenScroll>
  );
}
