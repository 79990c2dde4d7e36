import type { Language } from "../codes";
import type { TextSpan } from "../types";
import {
  APOSTROPHES,
  COMBINING_MARKS,
  FLATTENED_HYPHEN,
  HYPHENS,
  INVISIBLES,
  LETTERS,
  SPACING_DIACRITICS,
  removeDiacritics,
} from "./characters";

/** A smooth breathing on a consonant other than ρ is an elision mark, and so ends the word. */
const NOT_AFTER_ELISION = String.raw`(?<![βγδζθκλμνξπστφχψ][\u0313\u0343])`;
const LETTER_RUN = `(?:[${LETTERS}][${COMBINING_MARKS}]*)(?:${NOT_AFTER_ELISION}[${LETTERS}][${COMBINING_MARKS}]*)*`;
/** A hyphen at the end of a line, with the margin line number that may come before or after. */
const LINE_END_HYPHEN = String.raw`[${HYPHENS}](?:[ \t]+\d+)?[^\S\r\n]*[\r\n\u2028]\s*(?:\d+\s+)?`;
const OPENING_BRACKETS = String.raw`\[<{⟨\u2329\u3008⟦`;
const CLOSING_BRACKETS = String.raw`\]>}⟩\u232A\u3009⟧`;
/** Letters that an editor supplied: [ca]stra, co(n)sul. "dixit(ut aiunt)" does not match. */
const SUPPLEMENT = `[(${OPENING_BRACKETS}]${LETTER_RUN}[)${CLOSING_BRACKETS}]`;
const JOINER = `(?:${LINE_END_HYPHEN}|${FLATTENED_HYPHEN}|[${INVISIBLES}${OPENING_BRACKETS}${CLOSING_BRACKETS}]+)`;
/** The letter of a page reference, such as 327a, is not a word. */
const NOT_SECTION_LETTER = String.raw`(?!(?<=\d)[a-e](?![${LETTERS}]))`;
const WORD_PATTERN = new RegExp(
  `${NOT_SECTION_LETTER}(?:${SUPPLEMENT})?${LETTER_RUN}` +
    `(?:${SUPPLEMENT}(?:${LETTER_RUN})?|${JOINER}${LETTER_RUN})*`,
  "g",
);

const APOSTROPHE = new RegExp(`[${APOSTROPHES}]`);
const SPACING_DIACRITIC = new RegExp(`[${SPACING_DIACRITICS}][${COMBINING_MARKS}]?$`);
const OPENING_SINGLE_QUOTE = /['‘`]/;

/** The patterns below match words without diacritics. */
const COMMON_APHAERESIS: Record<Language, RegExp> = {
  la: /^st?$/,
  grc: /^(στιν?|σται|σθ|στ|γω|γαθε|πι|πειδη|κειν.*|νταυθα|ναξ|μοι|μου|με|ν|κ|ξ|ς)$/,
};
/** In Latin: viden', omnibu', and M'. for Manius. */
const POSSIBLE_ELISION: Record<Language, RegExp> = { la: /[nu]$|^M$/, grc: /[^ς]$/ };
/** A complete Greek word ends in a vowel, ν, ρ, ς, ξ or ψ. */
const CERTAIN_ELISION = /[βγδζθκλμπστφχ]$|^(παρ|δι|ιν|αρ|τιν)$/;

/** Whether the character `mark` before `word` is its breathing or the sign of an aphaeresis. */
function isLeadingMark(language: Language, mark: string, word: string): boolean {
  if (!APOSTROPHE.test(mark)) return false;
  const letters = removeDiacritics(word);
  if (COMMON_APHAERESIS[language].test(letters)) return true;
  const lacksBreathing = !/\u0313|\u0314/.test(word.normalize("NFD"));
  if (/^[ΑΕΗΙΟΥΩΡ](?![Α-Ω])/.test(letters)) return lacksBreathing;
  return !OPENING_SINGLE_QUOTE.test(mark) && /^[βγδζθκλμνξπστφχψ]/.test(letters);
}

/** How many characters at the end of `separator` belong to the `word` that follows it. */
function getLeadingMarkLength(language: Language, separator: string, word: string): number {
  const spacingDiacritic = language === "grc" ? SPACING_DIACRITIC.exec(separator) : null;
  if (spacingDiacritic) return spacingDiacritic[0].length;
  return isLeadingMark(language, separator.slice(-1), word) ? 1 : 0;
}

/** Whether an apostrophe after `word` marks an elision rather than the end of a quotation. */
function isElided(language: Language, word: string, isQuoteOpen: boolean): boolean {
  const letters = removeDiacritics(word);
  return isQuoteOpen
    ? CERTAIN_ELISION.test(letters.toLowerCase())
    : POSSIBLE_ELISION[language].test(letters);
}

/**
 * The written words of `text` as typed, without punctuation, numbers or footnote marks. A word
 * keeps its elision mark, and the line-end hyphens and editorial brackets inside it.
 */
export function splitWords(language: Language, text: string): TextSpan[] {
  const words: TextSpan[] = [];
  let previousEnd = 0;
  let isQuoteOpen = false;
  for (const { 0: letters, index } of text.matchAll(WORD_PATTERN)) {
    const start = index - getLeadingMarkLength(language, text.slice(previousEnd, index), letters);
    let end = index + letters.length;

    const separator = text.slice(previousEnd, start);
    if (OPENING_SINGLE_QUOTE.test(separator.slice(-1))) isQuoteOpen = true;
    else if (APOSTROPHE.test(separator)) isQuoteOpen = false;

    if (APOSTROPHE.test(text.charAt(end)) && isElided(language, letters, isQuoteOpen)) end += 1;
    words.push({ text: text.slice(start, end), start, end });
    previousEnd = end;
  }
  return words;
}
