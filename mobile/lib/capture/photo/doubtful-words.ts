import type { RecognizedWord } from "@chiosa/contract";
import type { TextSpan } from "@chiosa/grammar";
import { joinRecognizedWords, type CapturedPage, type Transcript } from "./captured-page";
import { locateWords } from "./locate-words";

export type DoubtfulWord = {
  span: TextSpan;
  /** Where the word is printed: twice when it is hyphenated. */
  regions: { page: CapturedPage; word: RecognizedWord }[];
};

/** The words that the reader was unsure of and that the student has neither changed nor confirmed. */
export function findDoubtfulWords({ pages, text }: Transcript): DoubtfulWord[] {
  const lines = pages.flatMap((page) =>
    page.lines.filter((line) => line.isTaken).map(({ words }) => ({ page, words })),
  );
  // One region for each fragment: a recognized word holds a space when the reader split it in two.
  const remainingRegions = lines.flatMap(({ page, words }) =>
    words.flatMap((word) => (word.text.match(/\S+/g) ?? []).map(() => ({ page, word }))),
  );
  if (!remainingRegions.some(({ word }) => word.isDoubtful)) return [];

  return locateWords(lines.map(joinRecognizedWords), text).flatMap((locatedWord) => {
    const { span, fragments } = locatedWord;
    const regions = remainingRegions.splice(0, fragments.length);
    const isUnchanged = span.text === locatedWord.text;
    return isUnchanged && regions.some(({ word }) => word.isDoubtful) ? [{ span, regions }] : [];
  });
}

/** Replaces `doubtfulWord` with `spelling`, which may equal it, and clears the doubt. */
export function resolveDoubtfulWord(
  { pages, text }: Transcript,
  { span, regions }: DoubtfulWord,
  spelling: string,
): Transcript {
  const clearDoubt = (word: RecognizedWord): RecognizedWord =>
    regions.some((region) => region.word === word) ? { ...word, isDoubtful: false } : word;
  const rest = text.slice(span.end);
  return {
    text: text.slice(0, span.start) + spelling + (spelling === "" ? rest.trimStart() : rest),
    pages: pages.map((page) => ({
      ...page,
      lines: page.lines.map((line) => ({ ...line, words: line.words.map(clearDoubt) })),
    })),
  };
}
