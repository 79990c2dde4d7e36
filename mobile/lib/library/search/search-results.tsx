import { memo, useEffect, useMemo, useRef, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";
import { useFontScale } from "@/lib/hooks/use-font-scale";
import type { CatalogEntry } from "@/lib/store/catalog-entry";
import { HighlightedText } from "../highlighted-text";
import { ListCaption } from "../list-caption";
import { PassageRow } from "../list/passage-row";
import type { RowHandlers } from "../list/swipeable-row";
import { openPassage } from "../open-passage";
import type { IndexDocuments } from "../passage-index";
import { createExcerpt } from "./excerpt";
import type { SearchDocument } from "./search-index";
import { findLineMatch, searchLibrary } from "./search-library";

type RowProps = Pick<RowHandlers, "onOpenMenu"> & { terms: string[] };

type ResultRowProps = RowProps & { entry: CatalogEntry; document: SearchDocument | undefined };

const ResultRow = memo(function ResultRow(props: ResultRowProps): ReactNode {
  const { entry, document, terms, onOpenMenu } = props;
  const fontScale = useFontScale();
  const match = findLineMatch(entry, document, terms);
  return (
    <PassageRow
      entry={entry}
      dateFormat="medium"
      isGenerated={match?.side === "translation" && !match.line.isCorrected}
      onOpenMenu={onOpenMenu}
      onPress={() => openPassage(entry.id, match ? { sentence: match.sentenceIndex } : undefined)}
    >
      {match && (
        <HighlightedText
          excerpt={createExcerpt(entry.language, match, terms)}
          isAncient={match.side === "original"}
          numberOfLines={Math.ceil(2 * fontScale)}
        />
      )}
    </PassageRow>
  );
});

type Props = RowProps & {
  sortedEntries: CatalogEntry[];
  /** While null, only titles and authors are searched. */
  documents: IndexDocuments<SearchDocument> | null;
  emptyState: ReactElement;
};

export function SearchResults(props: Props): ReactNode {
  const { sortedEntries, documents, terms, onOpenMenu, emptyState } = props;
  const { t } = useTranslation("library");
  const list = useRef<FlatList<CatalogEntry>>(null);
  const results = useMemo(
    () => searchLibrary(sortedEntries, documents, terms),
    [sortedEntries, documents, terms],
  );
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [terms]);

  if (documents && results.length === 0) return emptyState;
  const caption = documents
    ? t("search.resultCount", { count: results.length })
    : t("search.indexing");
  return (
    <FlatList
      ref={list}
      data={results}
      // Keyed by position, a keystroke updates the mounted rows instead of replacing them.
      keyExtractor={(_, index) => String(index)}
      renderItem={({ item }) => (
        <ResultRow
          entry={item}
          document={documents?.get(item.id)}
          terms={terms}
          onOpenMenu={onOpenMenu}
        />
      )}
      ListHeaderComponent={<ListCaption text={caption} />}
      initialNumToRender={6}
      windowSize={2}
      keyboardShouldPersistTaps="handled"
    />
  );
}
