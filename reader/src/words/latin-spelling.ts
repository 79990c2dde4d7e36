// Each rule rewrites only a spelling that no Latin word has, into the one that it can stand for.
import { removeDiacritics } from "@chiosa/grammar";

const MISSPELLING = /q(?![uv])|w|(\p{L})\1\1(?<![icx])|^[^aeiouyv]{4,}$|.[fgjkqvz]$/u;

export function correctLatinSpelling(text: string): string {
  // The model has no length marks. It writes an accent instead, and sometimes the vowel twice.
  return removeDiacritics(text.replace(/[àá][aàá]|a[àá]/g, "a"))
    .replace(/(?<=\p{L})0(?=\p{Ll})/gu, "o")
    .replace(/(?<=\p{Ll})[&€](?=\p{Ll})/gu, "e")
    .replace(/(?<=^\P{L}*)[l|](?=[bcdgl-npr-t])/u, "I");
}

/** `word` is a whole word without punctuation. */
export function isSuspectLatin(word: string): boolean {
  return (
    /\p{Ll}\p{Lu}/u.test(word) ||
    (word !== word.toUpperCase() && MISSPELLING.test(word.toLowerCase()))
  );
}

/** The Latin model also reads the Italian lines, but its alphabet lacks è, ì, ò and ù. */
export function correctItalianAccents(text: string): string {
  return text
    .replace(
      /[íóü](?!\p{L})|(?<!\p{L})[éÉ](?!\p{L})|á/gu,
      (vowel) => `${removeDiacritics(vowel)}\u0300`,
    )
    .normalize("NFC");
}
