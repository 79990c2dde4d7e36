import type { Sentence } from "@chiosa/contract";
import { Fragment, memo, useMemo, type ReactNode, type Ref } from "react";
import { StyleSheet, View } from "react-native";
import { useFontScale } from "@/lib/hooks/use-font-scale";
import { SPACING } from "@/lib/theme/theme";
import { getHighlights, HIGHLIGHTS, narrowSelection, type Selection } from "@/lib/word/selection";
import { WORD_INSET, type WordMark } from "@/lib/word/word-text";
import { assignUnderlineLanes } from "./underline-lanes";
import type { HighlightAnchors } from "./use-selection-scroll";
import { VERSE_INDENT, WordCell } from "./word-cell";
import { splitWrittenWords, type WrittenWord } from "./written-words";

export type SelectionProps = {
  selection: Selection | null;
  /** Must keep its identity, or every word renders again on each tap. */
  onSelect: (selection: Selection) => void;
  /** From `useSelectionScroll`. */
  anchors: HighlightAnchors;
};

function getMark(sentence: Sentence, { tokenIndexes }: WrittenWord): WordMark | undefined {
  if (tokenIndexes.some((index) => sentence.tokens[index]?.verdict === "contradicted")) {
    return "doubtful";
  }
  const isCorrected = sentence.wordCorrections.some(({ tokenIndex }) =>
    tokenIndexes.includes(tokenIndex),
  );
  return isCorrected ? "corrected" : undefined;
}

const SentenceWords = memo(function SentenceWords({
  sentence,
  selection,
  onSelect,
  anchors,
  startsVerse,
}: SelectionProps & { sentence: Sentence; startsVerse: boolean }): ReactNode {
  const fontScale = useFontScale();
  const cells = useMemo(() => {
    const words = splitWrittenWords(sentence);
    const lanesByWord = assignUnderlineLanes(words, sentence.constructions);
    return words.map((word, index) => ({
      word,
      lanes: lanesByWord[index] ?? [],
      mark: getMark(sentence, word),
    }));
  }, [sentence]);

  const tokenHighlights = getHighlights(sentence, selection);
  const highlights = cells.map(({ word }) =>
    HIGHLIGHTS.find((highlight) =>
      word.tokenIndexes.some((index) => tokenHighlights.get(index) === highlight),
    ),
  );
  const highlightedIndexes = highlights.flatMap((highlight, index) => (highlight ? index : []));
  const anchorByIndex = new Map<number | undefined, Ref<View>>([
    [highlightedIndexes.at(-1), anchors.last],
    [highlightedIndexes[0], anchors.first],
    [highlights.indexOf("selected"), anchors.selected],
  ]);

  return cells.map((cell, index) => (
    <Fragment key={index}>
      {cell.word.startsLine && <View style={styles.lineBreak} />}
      <WordCell
        {...cell}
        ref={anchorByIndex.get(index)}
        sentenceIndex={sentence.index}
        fontScale={fontScale}
        isOutdented={index === 0 ? startsVerse : cell.word.startsLine}
        highlight={highlights[index]}
        onSelect={onSelect}
      />
    </Fragment>
  ));
});

/** One or more sentences as running text, with tappable words and construction underlines. */
export function SentenceText({
  sentences,
  selection,
  ...props
}: SelectionProps & { sentences: Sentence[] }): ReactNode {
  const isVerse = sentences.some(({ original }) => original.includes("\n"));
  return (
    <View style={[styles.text, isVerse && styles.verse]}>
      {sentences.map((sentence, index) => (
        <SentenceWords
          {...props}
          key={sentence.index}
          sentence={sentence}
          startsVerse={isVerse && index === 0}
          selection={narrowSelection(selection, [sentence])}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  text: {
    flexDirection: "row",
    flexWrap: "wrap",
    marginTop: SPACING.xs,
    marginHorizontal: -WORD_INSET,
  },
  verse: { paddingLeft: VERSE_INDENT },
  lineBreak: { width: "100%" },
});
