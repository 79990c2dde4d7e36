import { memo, type ReactNode, type Ref } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { AppText } from "@/lib/components/app-text";
import { i18n } from "@/lib/i18n/i18n";
import { MIN_TOUCH_SIZE } from "@/lib/theme/theme";
import { ConstructionLine } from "@/lib/word/construction/construction-line";
import type { Highlight, Selection } from "@/lib/word/selection";
import { WORD_INSET, WordText, type WordMark } from "@/lib/word/word-text";
import type { UnderlineLanes } from "./underline-lanes";
import type { WrittenWord } from "./written-words";

/** The hanging indent of a verse that wraps. Smaller than the minimum width of a word. */
export const VERSE_INDENT = 20;

type Props = {
  sentenceIndex: number;
  word: WrittenWord;
  lanes: UnderlineLanes;
  fontScale: number;
  /** The first word of a verse. */
  isOutdented: boolean;
  highlight: Highlight | undefined;
  mark: WordMark | undefined;
  onSelect: (selection: Selection) => void;
  ref: Ref<View> | undefined;
};

const MARK_LABEL_KEYS = {
  doubtful: "word:verdict.contradicted",
  corrected: "word:verdict.corrected",
} as const;

/** One word of running text with the underlines below it. A passage mounts hundreds of these. */
export const WordCell = memo(function WordCell({
  sentenceIndex,
  word,
  lanes,
  fontScale,
  isOutdented,
  highlight,
  mark,
  onSelect,
  ref,
}: Props): ReactNode {
  const [tokenIndex] = word.tokenIndexes;
  // The space between words grows with the text.
  const wordStyle = [
    styles.word,
    fontScale > 1 && { paddingRight: 2 * WORD_INSET * (fontScale - 1) },
  ];
  const text = (
    <>
      {word.prefix !== "" && (
        <AppText variant="ancientWord" style={styles.prefix}>
          {word.prefix}
        </AppText>
      )}
      <WordText text={word.text} highlight={highlight} mark={mark} />
      {word.suffix !== "" && (
        <AppText variant="ancientWord" style={styles.suffix}>
          {word.suffix}
        </AppText>
      )}
    </>
  );

  return (
    <View ref={ref} style={[styles.cell, isOutdented && styles.outdented]}>
      {tokenIndex === undefined ? (
        <View style={wordStyle}>{text}</View>
      ) : (
        <Pressable
          role="button"
          aria-label={mark ? `${word.text}, ${i18n.t(MARK_LABEL_KEYS[mark])}` : word.text}
          aria-expanded={highlight === "selected" || undefined}
          onPress={() => onSelect({ sentenceIndex, tokenIndex })}
          style={({ pressed }) => [
            wordStyle,
            lanes.length === 0 && styles.fill,
            pressed && styles.pressed,
          ]}
        >
          {text}
        </Pressable>
      )}
      {lanes.map((segment, laneIndex) =>
        segment === null ? (
          <View key={laneIndex} style={styles.lane} />
        ) : (
          // Screen readers reach a construction through its chip, not once under each word.
          <Pressable
            key={laneIndex}
            aria-hidden
            tabIndex={-1}
            testID={`underline-${segment.construction.type}`}
            onPress={() => onSelect({ sentenceIndex, constructionId: segment.construction.id })}
            style={[
              styles.lane,
              laneIndex === lanes.length - 1 && styles.lastLane,
              segment.isStart && styles.laneStart,
              segment.isEnd && styles.laneEnd,
            ]}
          >
            <ConstructionLine type={segment.construction.type} isGap={segment.isGap} />
          </Pressable>
        ),
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  cell: { minHeight: MIN_TOUCH_SIZE, maxWidth: "100%" },
  outdented: { marginLeft: -VERSE_INDENT },
  word: { minWidth: 24, flexDirection: "row", alignItems: "flex-start", justifyContent: "center" },
  fill: { flexGrow: 1 },
  pressed: { opacity: 0.6 },
  prefix: { marginTop: 1, marginLeft: WORD_INSET, marginRight: 1 - WORD_INSET },
  suffix: { marginTop: 1, marginLeft: 1 - WORD_INSET, marginRight: WORD_INSET },
  lane: { minHeight: 6 },
  lastLane: { minHeight: 12, flexGrow: 1 },
  laneStart: { paddingLeft: WORD_INSET },
  laneEnd: { paddingRight: WORD_INSET },
});
