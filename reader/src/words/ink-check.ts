import type { Language } from "@chiosa/grammar";
import type { Bounds } from "../image/bounds";
import type { LineImage } from "../recognition/line-image";
import type { PlacedWord } from "../recognition/line-recognition";
import { correctDiacritics, correctKappas, removeUnseenAccents } from "./greek-shapes";
import { normalizeGreekCharacters } from "./greek-spelling";
import { correctPunctuation } from "./punctuation";
import { getWordInk, type WordInk } from "./word-ink";

/** Corrects the model's `words` where the ink of `line` contradicts them. */
export function checkWordsAgainstInk(
  words: PlacedWord[],
  model: Language,
  line: LineImage,
  erasedMarks: Bounds[],
): PlacedWord[] {
  return attachPunctuation(words).map((word, index, allWords) => {
    const nextWord = allWords[index + 1];
    const ink = getWordInk(line, word, nextWord, erasedMarks);
    const text = model === "grc" ? correctGreekLetters(word.text, ink) : word.text;
    return { ...word, text: correctPunctuation(text, nextWord?.text ?? "", ink, model) };
  });
}

function correctGreekLetters(text: string, ink: WordInk): string {
  return [correctKappas, removeUnseenAccents, correctDiacritics].reduce(
    (result, correct) => correct(result, ink),
    normalizeGreekCharacters(text),
  );
}

/** Joins punctuation that was read as a word of its own to the word before it. */
function attachPunctuation(words: PlacedWord[]): PlacedWord[] {
  const result: PlacedWord[] = [];
  for (const word of words) {
    const previous = /^[.,:;!?»)]+$/.test(word.text) ? result.pop() : undefined;
    result.push(
      previous ? { ...previous, text: previous.text + word.text, right: word.right } : word,
    );
  }
  return result;
}
