// Inflection works on a decomposed spelling: lower case, NFD, σ for ς, no smooth breathing, and a
// leading "h" for the rough one, so that an augment or a prefix never has to move a breathing.
import { ACUTE, DIAERESIS, ROUGH_BREATHING, SMOOTH_BREATHING } from "../text/diacritics";

/** Regular expression source for the letters of one vowel or diphthong. */
export const NUCLEUS_SOURCE = "(?:[αεου]ι(?!\u0308)|[αεηο]υ(?!\u0308)|[αεηιουω])";
const INITIAL_NUCLEUS = new RegExp(`^(h?)(${NUCLEUS_SOURCE})`);

export function decomposeWord(written: string): string {
  const text = written.toLowerCase().normalize("NFD");
  const isRough = /^[αεηιουω]{1,2}\u0304?\u0314/.test(text);
  const word = text
    .replace(/\u0313|\u0314/g, "")
    .replace(/\u0300/g, ACUTE)
    .replace(/ς/g, "σ");
  return isRough ? `h${word}` : word;
}

/** The inverse of `decomposeWord`. Length marks are kept. */
export function composeWord(word: string): string {
  return word
    .replace(
      INITIAL_NUCLEUS,
      (_, aspiration: string, nucleus: string) =>
        nucleus + (aspiration ? ROUGH_BREATHING : SMOOTH_BREATHING),
    )
    .replace(/^ρ/, "ῥ")
    .replace(/σ$/, "ς")
    .normalize("NFC");
}

export function removeLengthMarks(word: string): string {
  return word.replace(/\u0304|\u0306/g, "");
}

/** The bare letters of a decomposed word. */
export function getLetters(word: string): string {
  return word.replace(/[^α-ω]/g, "");
}

/** Removes the last `count` letters of a decomposed word, with their marks. */
export function dropLetters(word: string, count: number): string {
  let end = word.length;
  for (let remaining = count; remaining > 0 && end > 0; end -= 1) {
    if (word.charAt(end - 1) >= "α") remaining -= 1;
  }
  return word.slice(0, end);
}

export function startsWithVowel(word: string): boolean {
  return /^[hαεηιουω]/.test(word);
}

/** Concatenates two parts, with a diaeresis where their vowels would read as a diphthong. */
export function joinParts(first: string, second: string): string {
  const formsDiphthong = /^[ιυ](?!\u0308)/.test(second) && /[αεου]$/.test(first);
  return formsDiphthong ? first + second.charAt(0) + DIAERESIS + second.slice(1) : first + second;
}

export function capitalize(written: string): string {
  const text = written.normalize("NFD");
  return (text.charAt(0).toUpperCase() + text.slice(1)).normalize("NFC");
}

export function isCapitalized(written: string): boolean {
  return written.charAt(0) !== written.charAt(0).toLowerCase();
}
