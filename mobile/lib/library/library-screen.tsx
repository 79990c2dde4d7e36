import { useCallback, useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/lib/components/icon-button";
import { Screen } from "@/lib/components/screen";
import { TabHeader } from "@/lib/components/top-bar";
import type { CatalogEntry } from "@/lib/store/catalog-entry";
import { selectEntries } from "@/lib/store/selectors";
import { useUserSelector } from "@/lib/store/store-context";
import { DeletePassageDialog } from "./delete-passage-dialog";
import { EmptyLibrary } from "./list/empty-library";
import { filterEntries, listChoices } from "./list/filters";
import { LibraryDock, type ListCriteria } from "./list/library-dock";
import { sortEntries } from "./list/list-items";
import { NoResults } from "./list/no-results";
import { PassageList } from "./list/passage-list";
import { RowMenu } from "./list/row-menu";
import { RenameDialog } from "./rename-dialog";
import { getSearchIndex } from "./search/search-index";
import { splitQuery } from "./search/search-library";
import { SearchResults } from "./search/search-results";
import { useIndexDocuments } from "./use-index-documents";
import { useLearningIndexPrebuild } from "./use-learning-index-prebuild";
import { useLibraryExport } from "./use-library-export";

const INITIAL_CRITERIA: ListCriteria = { query: "", filters: {}, order: "newest" };

type Overlay = { type: "menu" | "rename" | "delete"; entry: CatalogEntry };

export function LibraryScreen(): ReactNode {
  const { t } = useTranslation("library");
  const { exportLibrary, isExporting } = useLibraryExport();
  const entries = useUserSelector(selectEntries);
  const documents = useIndexDocuments(getSearchIndex);
  useLearningIndexPrebuild();
  const [criteria, setCriteria] = useState(INITIAL_CRITERIA);
  const [overlay, setOverlay] = useState<Overlay | null>(null);

  const { query, filters, order } = criteria;
  const terms = useMemo(() => splitQuery(query), [query]);
  const sortedEntries = useMemo(
    () => sortEntries(filterEntries(entries, filters), order),
    [entries, filters, order],
  );

  const updateCriteria = (patch: Partial<ListCriteria>): void =>
    setCriteria({ ...criteria, ...patch });
  const closeOverlay = (): void => setOverlay(null);
  const confirmDelete = useCallback(
    (entry: CatalogEntry) => setOverlay({ type: "delete", entry }),
    [],
  );
  const openMenu = useCallback((entry: CatalogEntry) => {
    setOverlay({ type: "menu", entry });
  }, []);

  function renderList(): ReactNode {
    const noResults = (
      <NoResults
        hasFilters={listChoices(filters).length > 0}
        onClearFilters={() => updateCriteria({ filters: {} })}
      />
    );
    if (entries.length === 0) return <EmptyLibrary />;
    if (sortedEntries.length === 0) return noResults;
    if (terms.length === 0) {
      return (
        <PassageList
          sortedEntries={sortedEntries}
          order={order}
          onOpenMenu={openMenu}
          onDelete={confirmDelete}
        />
      );
    }
    return (
      <SearchResults
        sortedEntries={sortedEntries}
        documents={documents}
        terms={terms}
        emptyState={noResults}
        onOpenMenu={openMenu}
      />
    );
  }

  return (
    <Screen isTab>
      <TabHeader title={t("title")}>
        {entries.length > 0 && (
          <IconButton
            icon="export"
            label={t("export.action")}
            onPress={exportLibrary}
            isLoading={isExporting}
          />
        )}
      </TabHeader>
      {renderList()}
      {entries.length > 0 && (
        <LibraryDock entries={entries} criteria={criteria} onChange={updateCriteria} />
      )}
      {overlay?.type === "menu" && (
        <RowMenu
          entry={overlay.entry}
          onRename={() => setOverlay({ ...overlay, type: "rename" })}
          onDelete={() => confirmDelete(overlay.entry)}
          onClose={closeOverlay}
        />
      )}
      {overlay?.type === "rename" && (
        <RenameDialog passage={overlay.entry} onClose={closeOverlay} />
      )}
      {overlay?.type === "delete" && (
        <DeletePassageDialog passage={overlay.entry} onClose={closeOverlay} />
      )}
    </Screen>
  );
}
