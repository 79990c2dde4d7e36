const WORD_JOINER = "\u2060";

/** Prevents a line break between an ending and its hyphen, as in "pugno, -as". */
export function formatParadigm(paradigm: string): string {
  return paradigm.replaceAll(" -", ` -${WORD_JOINER}`);
}

/** The text that follows `lemma` in a dictionary entry. */
export function formatParadigmAfterLemma(paradigm: string, lemma: string): string {
  return formatParadigm(
    paradigm.startsWith(lemma) ? paradigm.slice(lemma.length) : ` (${paradigm})`,
  );
}
