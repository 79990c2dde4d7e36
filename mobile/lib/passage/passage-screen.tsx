import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "@/lib/components/screen";
import { SegmentedControl } from "@/lib/components/segmented-control";
import { TopBar } from "@/lib/components/top-bar";
import { useIsCompact } from "@/lib/hooks/use-font-scale";
import { useReadingPosition } from "@/lib/store/use-reading-position";
import { AnalysisSheet } from "@/lib/word/analysis-sheet";
import type { Selection } from "@/lib/word/selection";
import { FavoriteButton } from "./actions/favorite-button";
import { PassageMenu } from "./actions/passage-menu";
import { PracticeBar } from "./actions/practice-bar";
import { hasAnalysis } from "./generation-state";
import type { PassageScreenProps } from "./passage-route";
import { ReadingList } from "./reading-list";
import { countSkippedSentences, type ReadingView } from "./reading-rows";

export function PassageScreen({
  passage,
  sentenceIndex,
  tokenIndex,
}: PassageScreenProps): ReactNode {
  const { t } = useTranslation("passage");
  const isCompact = useIsCompact();
  const [readingPosition, setReadingPosition] = useReadingPosition(passage.id);
  const [view, setView] = useState<ReadingView>("sentences");
  const [initialSentenceIndex, setInitialSentenceIndex] = useState(
    sentenceIndex ?? readingPosition,
  );
  const [selection, setSelection] = useState<Selection | null>(
    sentenceIndex === undefined || tokenIndex === undefined ? null : { sentenceIndex, tokenIndex },
  );

  function changeView(nextView: ReadingView): void {
    setInitialSentenceIndex(selection?.sentenceIndex ?? readingPosition);
    setView(nextView);
  }

  function showFromStart(): void {
    setSelection(null);
    setInitialSentenceIndex(0);
  }

  /** The sheet's "previous" can lead into a sentence that the list has skipped. */
  function selectFromSheet(nextSelection: Selection | null): void {
    const skippedCount = countSkippedSentences(passage.sentences, view, initialSentenceIndex);
    if (nextSelection && nextSelection.sentenceIndex < skippedCount) {
      setInitialSentenceIndex(nextSelection.sentenceIndex);
    }
    setSelection(nextSelection);
  }

  return (
    <>
      <Screen width="wide">
        <TopBar>
          {passage.sentences.length > 0 && (
            <SegmentedControl
              label={t("view.label")}
              options={[
                { value: "sentences", label: t("view.sentences") },
                { value: "whole", label: t(isCompact ? "original" : "view.whole") },
              ]}
              value={view}
              onChange={changeView}
            />
          )}
          <FavoriteButton passage={passage} />
          <PassageMenu passage={passage} />
        </TopBar>
        <ReadingList
          key={`${view}-${initialSentenceIndex}`}
          passage={passage}
          view={view}
          initialSentenceIndex={initialSentenceIndex}
          onShowAll={showFromStart}
          onPositionChange={setReadingPosition}
          selection={selection}
          onSelect={setSelection}
        />
        {hasAnalysis(passage) && <PracticeBar passage={passage} />}
      </Screen>
      <AnalysisSheet passage={passage} selection={selection} onSelect={selectFromSheet} />
    </>
  );
}
