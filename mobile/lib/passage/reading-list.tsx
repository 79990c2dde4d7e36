import type { Passage } from "@chiosa/contract";
import { useCallback, useMemo, useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View, type ViewToken } from "react-native";
import { AppText } from "@/lib/components/app-text";
import { Button } from "@/lib/components/button";
import { Card } from "@/lib/components/card";
import { useScaledWidth } from "@/lib/hooks/use-font-scale";
import { SPACING } from "@/lib/theme/theme";
import { narrowSelection, type Selection } from "@/lib/word/selection";
import { getUntranslatedText } from "./generation-state";
import { ParagraphRow } from "./paragraph-row";
import { PassageHeader } from "./passage-header";
import {
  buildReadingRows,
  countSkippedSentences,
  findRowIndex,
  type ReadingRow,
  type ReadingView,
} from "./reading-rows";
import { SentenceCard } from "./sentence-card";
import { useSelectionScroll } from "./text/use-selection-scroll";

/** Below this width the translation stands under the original. */
const SIDE_BY_SIDE_MIN_WIDTH = 700;
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 20 };

type Props = {
  passage: Passage;
  view: ReadingView;
  initialSentenceIndex: number;
  /** Asks for a list that starts at the first sentence. */
  onShowAll: () => void;
  onPositionChange: (sentenceIndex: number) => void;
  selection: Selection | null;
  onSelect: (selection: Selection) => void;
};

export function ReadingList({
  passage,
  view,
  initialSentenceIndex,
  onShowAll,
  onPositionChange,
  selection,
  onSelect,
}: Props): ReactNode {
  const { t } = useTranslation("passage");
  const isWide = useScaledWidth() >= SIDE_BY_SIDE_MIN_WIDTH;
  const skippedCount = countSkippedSentences(passage.sentences, view, initialSentenceIndex);
  const rows = useMemo(
    () => buildReadingRows(passage, view, isWide).slice(skippedCount),
    [passage, view, isWide, skippedCount],
  );
  const untranslatedText = getUntranslatedText(passage);

  const listRef = useRef<FlatList<ReadingRow>>(null);
  const { anchors, viewportRef, scrollProps, paddingBottom, jumpToView } = useSelectionScroll(
    selection,
    (options) => listRef.current?.scrollToOffset(options),
  );

  // Row heights are unknown until layout, so the list mounts up to the initial row and then jumps.
  const initialRowIndex = findRowIndex(rows, initialSentenceIndex);
  const initialRowRef = useRef<View>(null);
  const isJumpPending = useRef(initialRowIndex > 0 || selection !== null);
  function jumpToInitialRow(): void {
    if (isJumpPending.current) void jumpToView(initialRowRef);
    isJumpPending.current = false;
  }

  const position = useRef(initialSentenceIndex);
  const reportPosition = useCallback(
    ({ viewableItems: [firstVisible] }: { viewableItems: ViewToken<ReadingRow>[] }) => {
      if (!firstVisible) return;
      const { sentences } = firstVisible.item;
      // A paragraph holds several sentences: switching views must not move back to its first.
      if (!sentences.some(({ index }) => index === position.current)) {
        position.current = sentences[0].index;
      }
      onPositionChange(position.current);
    },
    [onPositionChange],
  );

  return (
    <View ref={viewportRef} style={styles.viewport}>
      <FlatList
        {...scrollProps}
        ref={listRef}
        data={rows}
        keyExtractor={(row) => `${row.kind}-${row.sentences[0].index}`}
        // A later row reaches the top only if a screenful of rows is mounted below it.
        initialNumToRender={initialRowIndex === 0 ? 2 : initialRowIndex + 4}
        maxToRenderPerBatch={2}
        windowSize={5}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={reportPosition}
        contentContainerStyle={[styles.content, { paddingBottom }]}
        ListHeaderComponent={
          <>
            <PassageHeader passage={passage} />
            {skippedCount > 0 && (
              <Button
                variant="secondary"
                icon="collapse"
                label={t("showPrevious", { count: skippedCount })}
                onPress={onShowAll}
                style={styles.showAll}
              />
            )}
          </>
        }
        renderItem={({ item: row, index }) => {
          const Row = row.kind === "sentence" ? SentenceCard : ParagraphRow;
          const isInitial = index === initialRowIndex;
          return (
            <View
              ref={isInitial ? initialRowRef : undefined}
              onLayout={isInitial ? jumpToInitialRow : undefined}
            >
              <Row
                passage={passage}
                row={row}
                isWide={isWide}
                selection={narrowSelection(selection, row.sentences)}
                onSelect={onSelect}
                anchors={anchors}
              />
            </View>
          );
        }}
        ListFooterComponent={
          untranslatedText === "" ? null : (
            <Card>
              <AppText variant="ancient">{untranslatedText}</AppText>
            </Card>
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  showAll: { marginBottom: SPACING.md },
  content: { paddingHorizontal: SPACING.lg },
});
