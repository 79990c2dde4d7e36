import { removeDiacritics, type TextSpan } from "@chiosa/grammar";

function listWords(text: string): TextSpan[] {
  return [...text.matchAll(/[\p{L}\p{M}\p{N}]+/gu)].map(({ 0: word, index }) => ({
    text: removeDiacritics(word).toLowerCase(),
    start: index,
    end: index + word.length,
  }));
}

/** Finds the model's `quote` in `text` by whole words, ignoring case, accents and punctuation. */
export function locateSpan(text: string, quote: string): TextSpan | undefined {
  const words = listWords(text);
  const quotedWords = listWords(quote);
  const firstIndex = words.findIndex((_, index) =>
    quotedWords.every((quoted, offset) => words[index + offset]?.text === quoted.text),
  );
  const first = words[firstIndex];
  const last = words[firstIndex + quotedWords.length - 1];
  return (
    first && last && { text: text.slice(first.start, last.end), start: first.start, end: last.end }
  );
}
