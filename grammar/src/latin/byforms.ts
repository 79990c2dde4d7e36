import { startsWithCapital } from "../text/characters";
import { isRomanNumeral } from "../text/latin-abbreviations";
import type { Lexeme, WordClaim } from "../types";
import type { Entry } from "./lexicon/entry";
import { createSpellingKey } from "./lexicon/spelling";

const MIN_BASE_LENGTH = 3;
const MIN_BYFORM_LENGTH = 5;
const MAX_COMMON_RANK = 2;

function countCommonPrefix(first: string, second: string): number {
  let length = 0;
  while (length < first.length && first[length] === second[length]) length += 1;
  return length;
}

function differByOneLetter(first: string, second: string): boolean {
  const index = countCommonPrefix(first, second);
  const [firstRest, secondRest] = [first.slice(index + 1), second.slice(index + 1)];
  return (
    firstRest === secondRest ||
    firstRest === second.slice(index) ||
    secondRest === first.slice(index)
  );
}

function differOnlyInNominative(
  { inflection: first }: Lexeme,
  { inflection: second }: Lexeme,
): boolean {
  return (
    first?.stems.nominative !== undefined &&
    first.pattern === second?.pattern &&
    first.stems.stem === second.stems.stem
  );
}

/**
 * True when the claimed lemma, whose own entries are `lemmaEntries`, is another dictionary's way to
 * file `lexeme`: duodecim for XII, nam for namque, honor for honos, delectus for dilectus.
 */
export function isByform(claim: WordClaim, lemmaEntries: Entry[], { lexeme }: Entry): boolean {
  if (isRomanNumeral(lexeme.lemma)) return claim.pos === "num" || claim.pos === "adj";
  if (startsWithCapital(claim.lemma)) return false;
  const claimedKey = createSpellingKey(claim.lemma);
  const key = createSpellingKey(lexeme.lemma);
  if (!lexeme.inflection || lexeme.pos === "adv")
    return countCommonPrefix(claimedKey, key) >= MIN_BASE_LENGTH;
  if (lemmaEntries.some((entry) => differOnlyInNominative(entry.lexeme, lexeme))) return true;
  // Two common words one letter apart are different words: pareo, pario.
  if (lemmaEntries.some(({ rank }) => rank <= MAX_COMMON_RANK)) return false;
  return (
    lexeme.pos === claim.pos &&
    key.length >= MIN_BYFORM_LENGTH &&
    differByOneLetter(claimedKey, key)
  );
}
