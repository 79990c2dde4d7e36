// Bodies of regular expression character classes, to be placed between square brackets.

export const LATIN_LETTERS = String.raw`A-Za-zÀ-ÖØ-öø-\u024F\u1E00-\u1EFF\uFB00-\uFB06`;
/** Includes the micro and increment signs, which PDFs use for μ and Δ. Excludes spacing accents. */
export const GREEK_LETTERS =
  String.raw`\u00B5\u2126\u2206\u0386\u0388-\u03F5\u03F7-\u03FF\u1F00-\u1FBC\u1FBE` +
  String.raw`\u1FC2-\u1FCC\u1FD0-\u1FDB\u1FE0-\u1FEC\u1FF2-\u1FFC`;
/** Cyrillic letters occur as look-alikes inside Latin and Greek words. */
export const LETTERS = String.raw`${LATIN_LETTERS}${GREEK_LETTERS}\u0400-\u045F`;
export const COMBINING_MARKS = String.raw`\u0300-\u036F`;

/** Everything that is typed or printed for an elision mark. */
export const APOSTROPHES = String.raw`'\u0060\u00B4\u02B9\u02BC\u0384\u1FBD\u1FBF\u1FFD\u2018\u2019\u2032`;
/** Breathings and accents that older encodings place before a capital as separate characters. */
export const SPACING_DIACRITICS = String.raw`\u02BD\u0384\u1FBD\u1FBF\u1FCD-\u1FCF\u1FDD-\u1FDF\u1FFE`;

/** Soft hyphen, zero-width characters, direction marks and the byte order mark. */
export const INVISIBLES = String.raw`\u00AD\u200B-\u200F\u202A-\u202E\u2060\uFEFF`;
/** Hyphen-minus, soft hyphen, the not sign of scanned books, and the two Unicode hyphens. */
export const HYPHENS = String.raw`\-\u00AD\u00AC\u2010\u2011`;
export const SUPERSCRIPT_DIGITS = String.raw`\u00B2\u00B3\u00B9\u2070\u2074-\u2079`;

/**
 * Not a class but a whole pattern: the hyphen and space in "muni- verunt", left by a viewer that
 * copies a line break as a space. It skips the second of a pair of dashes: "dux -ut aiunt- venit".
 */
export const FLATTENED_HYPHEN = String.raw`-(?<!\s-[^.-]{1,100}-) (?=[a-zα-ω])`;

const COMBINING_MARK_PATTERN = new RegExp(`[${COMBINING_MARKS}]`, "g");
const LETTER_PATTERN = new RegExp(`[${LETTERS}]`);

/** Also opens typographic ligatures and replaces variant letter shapes, such as ϑ with θ. */
export function removeDiacritics(text: string): string {
  return text.normalize("NFKD").replace(COMBINING_MARK_PATTERN, "");
}

export function hasLetter(text: string): boolean {
  return LETTER_PATTERN.test(text);
}

export function startsWithCapital(word: string): boolean {
  const letter = LETTER_PATTERN.exec(word)?.[0] ?? "";
  return letter !== letter.toLowerCase();
}

export function createWordSet(whitespaceSeparatedWords: string): ReadonlySet<string> {
  return new Set(whitespaceSeparatedWords.trim().split(/\s+/));
}
