// The laws of the accent, on decomposed words (see spelling.ts). An unmarked α, ι or υ is short.
import { ACUTE, BREVE, CIRCUMFLEX, IOTA_SUBSCRIPT, MACRON } from "../text/diacritics";
import { NUCLEUS_SOURCE } from "./spelling";

const NUCLEI = new RegExp(`${NUCLEUS_SOURCE}[^α-ω]*`, "g");

/** The vowel or diphthong of each syllable, with its marks. */
export function listNuclei(word: string): string[] {
  return word.match(NUCLEI) ?? [];
}

export function countSyllables(word: string): number {
  return listNuclei(word).length;
}

export function hasAccent(word: string): boolean {
  return word.includes(ACUTE) || word.includes(CIRCUMFLEX);
}

/** A circumflex leaves a macron, since it shows that its vowel is long. */
export function removeAccent(word: string): string {
  return word.replace(/\u0301/g, "").replace(/\u0304?\u0342/g, MACRON);
}

/** 0 for an accent on the ultima, 1 on the penult, 2 on the antepenult; -1 for none. */
export function getAccentPosition(word: string): number {
  return listNuclei(word).reverse().findIndex(hasAccent);
}

export function isLongNucleus(nucleus: string): boolean {
  return !nucleus.includes(BREVE) && /[ηω]|^.[ιυ]|\u0304|\u0342|\u0345/.test(nucleus);
}

/** Final -αι and -οι count as short, except in the optative. */
export function hasLongUltima(word: string, isOptative = false): boolean {
  if (/[αο]ι$/.test(word)) return isOptative;
  return isLongNucleus(listNuclei(word).at(-1) ?? "");
}

export function addAccentMark(word: string, syllableIndex: number, mark: string): string {
  let index = -1;
  return word.replace(NUCLEI, (nucleus) => {
    index += 1;
    if (index !== syllableIndex) return nucleus;
    return nucleus.includes(IOTA_SUBSCRIPT)
      ? nucleus.replace(IOTA_SUBSCRIPT, mark + IOTA_SUBSCRIPT)
      : nucleus + mark;
  });
}

/**
 * Accents an unaccented word on the syllable at `preferredIndex`, or as near to it as the ultima
 * allows. A long ultima takes the circumflex.
 */
export function assignAccent(word: string, preferredIndex: number, isOptative = false): string {
  const nuclei = listNuclei(word);
  const ultimaIndex = nuclei.length - 1;
  const isUltimaLong = hasLongUltima(word, isOptative);
  const earliestIndex = ultimaIndex - (isUltimaLong ? 1 : 2);
  const index = Math.min(Math.max(preferredIndex, earliestIndex, 0), ultimaIndex);
  const allowsCircumflex = index === ultimaIndex || (index === ultimaIndex - 1 && !isUltimaLong);
  const mark = allowsCircumflex && isLongNucleus(nuclei[index] ?? "") ? CIRCUMFLEX : ACUTE;
  return addAccentMark(word, index, mark);
}

/** Corrects the accent of a word whose ending has changed: ἄνθρωπου becomes ἀνθρώπου. */
export function adjustAccent(word: string): string {
  return assignAccent(removeAccent(word), listNuclei(word).findIndex(hasAccent));
}
