import type { Passage } from "@chiosa/contract";
import { CONSTRUCTION_TERMS } from "@chiosa/grammar";
import { useIsFocused } from "expo-router";
import { useCallback, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/lib/components/app-text";
import { IconButton } from "@/lib/components/icon-button";
import { capitalize } from "@/lib/i18n/capitalize";
import { resolveWord } from "./analyzed-word";
import { ConstructionDetails } from "./construction/construction-details";
import { ConstructionSwatch } from "./construction/construction-line";
import { findAdjacentWords, type Selection } from "./selection";
import { SheetFrame } from "./sheet-frame";
import { WordDetails } from "./word-details";
import { WordTitle } from "./word-title";

type Props = {
  /** With the student's corrections applied, as `PassageLoader` provides it. */
  passage: Passage;
  selection: Selection | null;
  onSelect: (selection: Selection | null) => void;
  /** Hides what would give the translation away, and the actions that edit or leave the task. */
  isHint?: boolean;
};

/** The Word sheet, or the sheet of a construction. Render it after `Screen`, as its sibling. */
export function AnalysisSheet({ passage, selection, onSelect, isHint = false }: Props): ReactNode {
  const { t } = useTranslation("word");
  // A sheet left mounted under another screen would capture Android's back button.
  const isFocused = useIsFocused();
  const closeSheet = useCallback(() => onSelect(null), [onSelect]);
  const sentence = passage.sentences.find(({ index }) => index === selection?.sentenceIndex);
  if (!isFocused || !selection || !sentence) return null;

  if ("constructionId" in selection) {
    const construction = sentence.constructions.find(({ id }) => id === selection.constructionId);
    if (!construction) return null;
    const title = (
      <>
        <ConstructionSwatch type={construction.type} />
        <AppText role="heading" variant="heading" style={{ flexShrink: 1 }}>
          {capitalize(CONSTRUCTION_TERMS[construction.type])}
        </AppText>
      </>
    );
    return (
      <SheetFrame contentId={construction.id} title={title} onClose={closeSheet}>
        <ConstructionDetails sentence={sentence} construction={construction} isHint={isHint} />
      </SheetFrame>
    );
  }

  const token = sentence.tokens[selection.tokenIndex];
  if (!token) return null;
  const word = resolveWord(sentence, token);
  const adjacentWords = findAdjacentWords(passage.sentences, selection);
  return (
    <SheetFrame
      contentId={token.id}
      title={<WordTitle word={word} />}
      actions={(["previous", "next"] as const).map((direction) => (
        <IconButton
          key={direction}
          icon={direction}
          label={t(direction)}
          disabled={!adjacentWords[direction]}
          onPress={() => onSelect(adjacentWords[direction] ?? selection)}
        />
      ))}
      onClose={closeSheet}
    >
      <WordDetails
        passage={passage}
        sentence={sentence}
        word={word}
        isHint={isHint}
        onSelect={onSelect}
      />
    </SheetFrame>
  );
}
