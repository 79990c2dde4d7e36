import {
  GREEK_LETTERS,
  HYPHENS,
  LATIN_LETTERS,
  createWordSet,
  removeDiacritics,
} from "./characters";

/** Frequent Italian words that are not Latin forms. An elided word keeps its apostrophe. */
const ITALIAN_WORDS = createWordSet(`
  agli ai al alcuni alla alle allo allora altri anche ancora aveva avevano che chi ci ciò città col
  con contro così dagli dai dal dalla dalle dallo degli del dell' della delle dello dopo dove due ed
  egli erano essere fa fra fu furono già gli ha hanno ho il la le lei lo ma mentre molti molto
  negli nei nel nella nelle nello ogni perché però più poi può quella quelli quello questa queste
  questi questo sempre senza sia sotto su sugli sul tra tutta tutte tutti tutto un uomini
  uomo viene è all' c' d' dall' l' nell' sull' un' analizza brano esercizio frasi seguenti sottinteso
  sott traduci`);
/** Frequent in Italian, but also Latin forms: they count only where nothing points to Latin. */
const SHARED_WORDS = createWordSet("come da dei di e era i loro re sono sui sulla una uno");
const ITALIAN_SPELLING =
  /zion|zz|[^n]gli[aeiou]|cchi[aeo]$|gg[ie]$|ggi[ao]|[ae]nz[ae]$|[aei](rono|vano)$|tà$|guerr/;
/** Italian words end in a vowel, apart from a few such as "non" and "per". */
const LATIN_SPELLING = /([bcmstx]|ae|que|[ou]r|[^p]er|[^ae]d|men)$/;

const WORD_PATTERN = new RegExp(`[${LATIN_LETTERS}]+'?|[${GREEK_LETTERS}]+`, "g");
const HYPHEN_PATTERN = new RegExp(String.raw`[${HYPHENS}]\s*`, "g");
const GREEK_LETTER = new RegExp(`[${GREEK_LETTERS}]`);

export type WordCounts = { italian: number; shared: number; ancient: number };

/** Counts the words that point to Italian, to Latin or Greek, or to Italian only weakly. */
export function countWordsByLanguage(text: string): WordCounts {
  const counts: WordCounts = { italian: 0, shared: 0, ancient: 0 };
  // The halves of a hyphenated word could pass for Italian articles: puel-la.
  const unhyphenatedText = text.replace(HYPHEN_PATTERN, "");
  const words =
    unhyphenatedText.normalize("NFC").toLowerCase().replace(/’/g, "'").match(WORD_PATTERN) ?? [];
  for (const word of words) {
    if (ITALIAN_WORDS.has(word)) counts.italian += 1;
    else if (SHARED_WORDS.has(word)) counts.shared += 1;
    else if (GREEK_LETTER.test(word)) counts.ancient += 1;
    else if (word.length > 1 && LATIN_SPELLING.test(removeDiacritics(word))) counts.ancient += 1;
    else if (ITALIAN_SPELLING.test(word)) counts.italian += 1;
  }
  return counts;
}

/** Whether `line` is a heading, introduction or note in Italian rather than Latin or Greek. */
export function isItalianLine(line: string): boolean {
  const { italian, shared, ancient } = countWordsByLanguage(line);
  return italian > 0 && italian + shared > ancient;
}

/** Stricter than `isItalianLine`, because a text found to be Italian is refused. */
export function isItalianText(text: string): boolean {
  const { italian, shared, ancient } = countWordsByLanguage(text);
  return italian > 0 && italian + shared > 2 * ancient;
}
