import { startsWithCapital } from "../text/characters";
import { createLookupKey } from "../text/lookup-key";
import { findMatches, isRareEntry } from "./readings";

const PRONOUN_WITH_CUM = /^(me|te|se|nobis|uobis|quo|qua|qui|quibus)cum$/;
const ENCLITIC = /^(.+?)(q[uv][eĕ]|n[eĕ]|[uv][eĕ]|cum)$/is;
/** Ablatives of names outside the lexicon, and their vocatives: Solone is not solo + ne. */
const NAME_ENDING = /[aeio]ne$/;

function hasCommonEntry(word: string): boolean {
  return findMatches(word).some((match) => !isRareEntry(word, match));
}

/** Separates -que, -ne, -ve and -cum, unless the whole is a word of its own (undique, legione). */
export function splitEnclitic(word: string): string[] {
  const [, host, enclitic] = ENCLITIC.exec(word) ?? [];
  if (host === undefined || enclitic === undefined) return [word];
  const key = createLookupKey("la", word);
  if (key.endsWith("cum")) return PRONOUN_WITH_CUM.test(key) ? [host, enclitic] : [word];

  const isKnown = findMatches(word).length > 0;
  let isEnclitic: boolean;
  if (key.endsWith("que")) isEnclitic = !isKnown;
  else
    isEnclitic =
      !isKnown &&
      hasCommonEntry(host) &&
      !(
        startsWithCapital(word) &&
        NAME_ENDING.test(key) &&
        findMatches(host)[0]?.entry.lexeme.pos !== "pron"
      );
  return isEnclitic ? [host, enclitic] : [word];
}
