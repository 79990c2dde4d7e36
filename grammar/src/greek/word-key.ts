import { createLookupKey } from "../text/lookup-key";
import { decomposeWord } from "./spelling";

/** Attic spellings and the common ones that they are looked up by. */
const SPELLING_VARIANTS: [RegExp, string][] = [
  [/ττ/g, "σσ"],
  [/^ξυ/, "συ"],
  [/(θα|χε|^α)(\u0301?)ρρ/, "$1$2ρσ"],
  [/(γι\u0301?)γν/, "$1ν"],
];
const HAS_VARIANT = /ττ|^ξυ|ρρ|γν/;

/** Makes the spellings of a decomposed word equal, and drops length marks and the diaeresis. */
export function foldSpelling(word: string): string {
  const unmarked = word.replace(/\u0304|\u0306|\u0308/g, "");
  if (!HAS_VARIANT.test(unmarked)) return unmarked;
  return SPELLING_VARIANTS.reduce(
    (text, [variant, common]) => text.replace(variant, common),
    unmarked,
  );
}

/** What a written word is compared by: decomposed, with its accent and rough breathing. */
export function createWordKey(written: string): string {
  return foldSpelling(decomposeWord(createLookupKey("grc", written)));
}
