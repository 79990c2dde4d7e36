import { joinLines, type TextSpan } from "@chiosa/grammar";
import { diffArrays } from "diff";

/** One whitespace-separated part of a line. `offset` is its position in the rejoined word. */
export type WordFragment = { text: string; lineIndex: number; offset: number };
/** A word hyphenated at the end of a line has more than one fragment. */
type PrintedWord = { text: string; fragments: WordFragment[] };
/** `span` is what the word has become in the edited text. It is empty for a deleted word. */
export type LocatedWord = PrintedWord & { span: TextSpan };

function splitAtWhitespace(text: string): TextSpan[] {
  return Array.from(text.matchAll(/\S+/g), ({ 0: word, index }) => ({
    text: word,
    start: index,
    end: index + word.length,
  }));
}

function listPrintedWords(lines: string[]): PrintedWord[] {
  const words: PrintedWord[] = [];
  for (const [lineIndex, line] of lines.entries()) {
    for (const [index, { text }] of splitAtWhitespace(line).entries()) {
      const previousWord = index === 0 ? words.at(-1) : undefined;
      const joinedText = previousWord ? joinLines([previousWord.text, text]) : "";
      if (previousWord && !joinedText.includes(" ")) {
        previousWord.text = joinedText;
        previousWord.fragments.push({ text, lineIndex, offset: joinedText.length - text.length });
      } else {
        words.push({ text, fragments: [{ text, lineIndex, offset: 0 }] });
      }
    }
  }
  return words;
}

/** For each of `oldWords`, the word of `newWords` that it became, or an empty span where it stood. */
function alignWords(oldWords: string[], newWords: TextSpan[]): TextSpan[] {
  const changes = diffArrays(
    oldWords,
    newWords.map((word) => word.text),
  );
  const spans: TextSpan[] = [];
  let newIndex = 0;
  for (const [changeIndex, { added, removed, count }] of changes.entries()) {
    if (!removed) {
      if (!added) spans.push(...newWords.slice(newIndex, newIndex + count));
      newIndex += count;
      continue;
    }
    const nextChange = changes[changeIndex + 1];
    const addedCount = nextChange?.added ? nextChange.count : 0;
    // Surplus words at the very start were typed before the lines, so they replace nothing.
    const skippedCount = changeIndex === 0 ? Math.max(0, addedCount - count) : 0;
    const replacements = newWords.slice(newIndex + skippedCount, newIndex + addedCount);
    const end = newWords[newIndex + addedCount - 1]?.end ?? 0;
    for (let index = 0; index < count; index += 1) {
      spans.push(replacements[index] ?? { text: "", start: end, end });
    }
  }
  return spans;
}

/** Finds each word of the printed `lines` in `text`, which the student may have edited since. */
export function locateWords(lines: string[], text: string): LocatedWord[] {
  const words = listPrintedWords(lines);
  const spans = alignWords(
    words.map((word) => word.text),
    splitAtWhitespace(text),
  );
  return words.flatMap((word, index) => {
    const span = spans[index];
    return span ? [{ ...word, span }] : [];
  });
}
