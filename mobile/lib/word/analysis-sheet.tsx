import type { Passage } from "@chiosa/contract";
import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { resolveWord } from "./analyzed-word";
import { ConstructionDetails, ConstructionTitle } from "./construction/construction-details";
import { findAdjacentConstructions, findAdjacentWords, type Selection } from "./selection";
import { SheetFrame } from "./sheet-frame";
import { WordDetails } from "./word-details";
import { WordTitle } from "./word-title";

type Props = {
  /** With the student's corrections applied, as `PassageRoute` provides it. */
  passage: Passage;
  selection: Selection | null;
  onSelect: (selection: Selection | null) => void;
  /** Hides what would give the translation away, and the actions that edit or leave the task. */
  isHint?: boolean;
};

/** The Word sheet, or the sheet of a construction. Render it after `Screen`, as its sibling. */
export function AnalysisSheet({ passage, selection, onSelect, isHint = false }: Props): ReactNode {
  const isFocused = useIsFocused();
  const sentence = passage.sentences.find(({ index }) => index === selection?.sentenceIndex);
  if (!isFocused || !selection || !sentence) return null;

  if ("constructionId" in selection) {
    const construction = sentence.constructions.find(({ id }) => id === selection.constructionId);
    if (!construction) return null;
    return (
      <SheetFrame
        kind="construction"
        contentId={construction.id}
        title={<ConstructionTitle construction={construction} />}
        adjacent={findAdjacentConstructions(passage.sentences, selection)}
        onSelect={onSelect}
      >
        <ConstructionDetails sentence={sentence} construction={construction} isHint={isHint} />
      </SheetFrame>
    );
  }

  const token = sentence.tokens[selection.tokenIndex];
  if (!token) return null;
  const word = resolveWord(sentence, token);
  return (
    <SheetFrame
      kind="word"
      contentId={token.id}
      title={<WordTitle word={word} />}
      adjacent={findAdjacentWords(passage.sentences, selection)}
      onSelect={onSelect}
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
