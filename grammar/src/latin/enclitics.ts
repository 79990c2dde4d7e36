import { startsWithCapital } from "../text/characters";
import { createLookupKey } from "../text/lookup-key";
import { findMatches, isCommonForm } from "./readings";

const PRONOUN_WITH_CUM = /^(me|te|se|nobis|uobis|quo|qua|qui|quibus)cum$/;
const ENCLITIC = /^(.+?)(q[uv][eĕ]|n[eĕ]|[uv][eĕ]|cum)$/is;

/** The ablative of a name outside the lexicon: Solone is not solo + ne, but Egone is ego + ne. */
function isLikelyName(word: string, host: string): boolean {
  return (
    startsWithCapital(word) &&
    /[io]ne$/.test(word) &&
    findMatches(host)[0]?.entry.lexeme.pos !== "pron"
  );
}

function endsInEnclitic(word: string, host: string): boolean {
  const key = createLookupKey("la", word);
  if (key.endsWith("cum")) return PRONOUN_WITH_CUM.test(key);
  const isKnown = findMatches(word).length > 0;
  if (key.endsWith("que")) return !isKnown || (isCommonForm(host) && !isCommonForm(word));
  return !isKnown && findMatches(host).length > 0 && !isLikelyName(word, host);
}

/** Separates -que, -ne, -ve and -cum, unless the whole is a word of its own (undique, legione). */
export function splitEnclitic(word: string): string[] {
  const [, host, enclitic] = ENCLITIC.exec(word) ?? [];
  return host && enclitic && endsInEnclitic(word, host) ? [host, enclitic] : [word];
}
