import type { Passage, Sentence } from "@chiosa/contract";

export type ReadingView = "sentences" | "whole";

/** One item of the virtualized list. A `parallel` row sets a paragraph beside its translation. */
export type ReadingRow = {
  kind: "sentence" | "original" | "translation" | "parallel";
  sentences: [Sentence, ...Sentence[]];
};

/** Bounds the size of a row, so that a long passage mounts a part at a time. */
const PARAGRAPH_MAX_LENGTH = 600;

type PassageText = Pick<Passage, "sentences" | "sourceText">;

function groupParagraphs({ sentences, sourceText }: PassageText): ReadingRow["sentences"][] {
  const paragraphs: ReadingRow["sentences"][] = [];
  let paragraphLength = 0;
  for (const sentence of sentences) {
    const paragraph = paragraphs.at(-1);
    paragraphLength += sentence.original.length;
    const startsLine = sourceText.includes(`\n${sentence.original}`);
    if (paragraph && !startsLine && paragraphLength <= PARAGRAPH_MAX_LENGTH) {
      paragraph.push(sentence);
    } else {
      paragraphs.push([sentence]);
      paragraphLength = sentence.original.length;
    }
  }
  return paragraphs;
}

export function buildReadingRows(
  passage: PassageText,
  view: ReadingView,
  isWide: boolean,
): ReadingRow[] {
  if (view === "sentences") {
    return passage.sentences.map((sentence) => ({ kind: "sentence", sentences: [sentence] }));
  }
  const kinds = isWide ? (["parallel"] as const) : (["original", "translation"] as const);
  const paragraphs = groupParagraphs(passage);
  return kinds.flatMap((kind) => paragraphs.map((paragraph) => ({ kind, sentences: paragraph })));
}

/** The first row that holds the sentence, or 0 when the passage no longer has it. */
export function findRowIndex(rows: ReadingRow[], sentenceIndex: number): number {
  const rowIndex = rows.findIndex((row) =>
    row.sentences.some(({ index }) => index === sentenceIndex),
  );
  return Math.max(rowIndex, 0);
}

const MAX_PRECEDING_SENTENCES = 6;

/**
 * A list must mount every row above the one that it opens at. Far into a passage that is slow, so
 * the sentence view starts at that sentence instead.
 */
export function countSkippedSentences(
  sentences: Sentence[],
  view: ReadingView,
  initialIndex: number,
): number {
  const isFar = initialIndex > MAX_PRECEDING_SENTENCES && initialIndex < sentences.length;
  return view === "sentences" && isFar ? initialIndex : 0;
}
