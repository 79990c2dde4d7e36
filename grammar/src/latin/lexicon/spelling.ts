import { createLookupKey } from "../../text/lookup-key";

/** Applied in order to a lookup key, in which v is already u. */
const SPELLING_RULES: [RegExp, string][] = [
  [/^ad(?=s[cpt]|gn)/, "a"],
  [/^ad([cfglnprst])/, "a$1$1"],
  [/^adq/, "acq"],
  [/^amm/, "adm"],
  [/^ap(?=s[ceiotu])/, "ab"],
  [/^(co|i)n([lmr])/, "$1$2$2"],
  [/^(co|i)n([bp])/, "$1m$2"],
  [/^(o|su)b([cfgp])/, "$1$2$2"],
  [/^sub([mr])/, "su$1$1"],
  [/^(o|su)p(?=s.|tin|tul|test)/, "$1b"],
  [/^e[cx]f/, "eff"],
  [/^exs/, "ex"],
  [/iic/, "ic"],
  [/uol(?=[gnpt])/, "uul"],
  [/uo(?=r[st]|st[er])/, "ue"],
  [/^lub(?=[eiu])/, "lib"],
  [/(?<=[qrli]|no)uo(?=m$|nt$|ntur$)/, "uu"],
  [
    /(iss|err|ess|max|opt|prox|min|plur|ult|int|inf|aest|exist|finit|marit|legit|lacr)um(?=[aeiou])/,
    "$1im",
  ],
  [/^(peri|uin|sae|ora|po|guberna|specta)cl/, "$1cul"],
  [/^(cott|quot)idi/, "cotidi"],
  [/^(at|per|re|)tempt/, "$1tent"],
  [/md(?=[ae]m$)/, "nd"],
  [/^causs/, "caus"],
  [/(cu|nu|^u|ta|qua)nqu/, "$1mqu"],
];

const HAS_VARIANT_SPELLING = new RegExp(SPELLING_RULES.map(([rule]) => rule.source).join("|"));

/** One key for the spellings that editions vary in: adfero and affero, volnus and vulnus. */
export function createSpellingKey(word: string): string {
  const key = createLookupKey("la", word);
  if (!HAS_VARIANT_SPELLING.test(key)) return key;
  return SPELLING_RULES.reduce((text, [rule, replacement]) => text.replace(rule, replacement), key);
}
