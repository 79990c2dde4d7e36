import { isRomanNumeral } from "../../text/latin-abbreviations";
import { parseEntry, type Entry } from "./entry";
import { LEXICON } from "./lexicon";

const LEMMAS_BY_ABBREVIATION = {
  A: "Aulus",
  Ap: "Appius",
  App: "Appius",
  C: "Gaius",
  Cn: "Gnaeus",
  D: "Decimus",
  L: "Lucius",
  M: "Marcus",
  P: "Publius",
  Q: "Quintus",
  Ser: "Servius",
  Sex: "Sextus",
  Sp: "Spurius",
  T: "Titus",
  Ti: "Tiberius",
  Tib: "Tiberius",
  Kal: "Kalendae",
  Non: "Nonae",
  Id: "Idus",
  cos: "consul",
  coss: "consul",
};

const ENTRIES_BY_ABBREVIATION = new Map(
  Object.entries(LEMMAS_BY_ABBREVIATION).map(([abbreviation, lemma]) => [
    abbreviation,
    LEXICON.find(({ lexeme }) => lexeme.lemma === lemma),
  ]),
);

/** The abbreviated word and the Roman numeral that `surface` can be: C. is Gaius or 100. */
export function findAbbreviatedEntries(surface: string): Entry[] {
  const letters = surface.replace(/\.$/, "");
  const entry = ENTRIES_BY_ABBREVIATION.get(letters);
  return [
    ...(entry ? [entry] : []),
    ...(isRomanNumeral(letters) ? [parseEntry("num", letters, 1)] : []),
  ];
}
