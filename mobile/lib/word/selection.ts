import type { Sentence } from "@chiosa/contract";
import { findWord, hasToken, listDependents, listTokenIndexes } from "./analyzed-word";

export type WordSelection = { sentenceIndex: number; tokenIndex: number };
export type ConstructionSelection = { sentenceIndex: number; constructionId: string };
/** What the sheet shows and the text highlights. */
export type Selection = WordSelection | ConstructionSelection;

/** By precedence, for a written word whose parts have different highlights. */
export const HIGHLIGHTS = ["selected", "head", "related"] as const;
export type Highlight = (typeof HIGHLIGHTS)[number];

/** The highlight of each token, by index, for a `selection` inside `sentence`. */
export function getHighlights(
  sentence: Sentence,
  selection: Selection | null,
): Map<number, Highlight> {
  const highlights = new Map<number, Highlight>();
  function setHighlight(highlight: Highlight, tokenIndexes: number[] = []): void {
    for (const index of tokenIndexes) highlights.set(index, highlight);
  }

  if (selection === null) return highlights;
  if ("constructionId" in selection) {
    const construction = sentence.constructions.find(({ id }) => id === selection.constructionId);
    setHighlight("related", construction?.tokenIndexes);
    return highlights;
  }

  const word = findWord(sentence, selection.tokenIndex);
  if (word === undefined) return highlights;
  const head = findWord(sentence, word.headIndex);
  setHighlight("related", listDependents(sentence, word).flatMap(listTokenIndexes));
  setHighlight("head", head && listTokenIndexes(head));
  setHighlight("selected", listTokenIndexes(word));
  return highlights;
}

/** Null unless `selection` lies in `sentences`, so other memoized sentences keep their props. */
export function narrowSelection(
  selection: Selection | null,
  sentences: Sentence[],
): Selection | null {
  return sentences.some(({ index }) => index === selection?.sentenceIndex) ? selection : null;
}

export type AdjacentSelections = { previous?: Selection; next?: Selection };

/** The words before and after `selection`, across sentences. */
export function findAdjacentWords(
  sentences: Sentence[],
  { sentenceIndex, tokenIndex }: WordSelection,
): AdjacentSelections {
  let previous: WordSelection | undefined;
  for (const sentence of sentences) {
    const word = sentence.index === sentenceIndex ? findWord(sentence, tokenIndex) : undefined;
    for (const token of sentence.tokens) {
      if (word && hasToken(word, token.index)) continue;
      const candidate = { sentenceIndex: sentence.index, tokenIndex: token.index };
      const isAfter = word ? token.index > tokenIndex : sentence.index > sentenceIndex;
      if (isAfter) return { previous, next: candidate };
      previous = candidate;
    }
  }
  return { previous };
}

export function findAdjacentConstructions(
  sentences: Sentence[],
  { constructionId }: ConstructionSelection,
): AdjacentSelections {
  const selections = sentences.flatMap((sentence) =>
    sentence.constructions.map(({ id }) => ({ sentenceIndex: sentence.index, constructionId: id })),
  );
  const index = selections.findIndex((selection) => selection.constructionId === constructionId);
  return { previous: selections[index - 1], next: selections[index + 1] };
}
