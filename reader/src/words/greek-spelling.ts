// Each rule rewrites only a spelling that no Greek word has, into the one that it can stand for.
import {
  ACUTE,
  CIRCUMFLEX,
  GRAVE,
  IOTA_SUBSCRIPT,
  ROUGH_BREATHING,
  SMOOTH_BREATHING,
} from "@chiosa/grammar";

export const ACCENT = `(?:${GRAVE}|${ACUTE}|${CIRCUMFLEX})`;
const BREATHING = `(?:${SMOOTH_BREATHING}|${ROUGH_BREATHING})`;
const VOWEL = "[αεηιουω]";
const WORD_START = String.raw`(?<![\p{L}\p{M}])`;

type Rule = [pattern: string, replacement: string];

const RULES: Rule[] = [
  // A grave stands only on the last syllable.
  [String.raw`(?<!${ACCENT}.*)${GRAVE}(?=[\p{L}\p{M}]*${VOWEL})(?!.*${ACCENT})`, ACUTE],
  // The model writes a letter twice when it wavers between two readings of it.
  [String.raw`([αεηιουωΑΕΗΙΟΥΩ])\p{M}+(?=\1${BREATHING})`, ""],
  [`${WORD_START}κκ|κκ(?=τ)`, "κ"],
  [String.raw`([θφχ])\1`, "$1"],
  // It also reads the breathing before a capital as an apostrophe, besides or instead.
  [`${WORD_START}’(?=[ΑΕΗΙΟΥΩΡ]${BREATHING})`, ""],
  [String.raw`${WORD_START}’([ΑΕΗΙΟΩ])(?![ιυ]${BREATHING})(?=\p{Ll})`, `$1${SMOOTH_BREATHING}`],
  [String.raw`${WORD_START}’?([ΥΡ])(?!ι${BREATHING})(?=\p{Ll})`, `$1${ROUGH_BREATHING}`],
  // Its alphabet lacks ᾠ and ᾤ, for which it writes φ or ᾧ.
  [
    `${WORD_START}(?:φ(?=[δζκμχ]|η${ACUTE}?θη|ο${ACUTE}μ)|ω${ROUGH_BREATHING}${CIRCUMFLEX}${IOTA_SUBSCRIPT})(?=[δζηκμχο].*${ACCENT})`,
    `ω${SMOOTH_BREATHING}${IOTA_SUBSCRIPT}`,
  ],
  [
    `${WORD_START}(?:φ(?=[δζκμχ])|ω${ROUGH_BREATHING}${CIRCUMFLEX}${IOTA_SUBSCRIPT}(?=[δεζκμοχ]))`,
    `ω${SMOOTH_BREATHING}${ACUTE}${IOTA_SUBSCRIPT}`,
  ],
];

const COMPILED_RULES = RULES.map(
  ([pattern, replacement]) => [new RegExp(pattern, "gu"), replacement] as const,
);

/** Valid but rare spellings, which the model also writes for commoner words: οὐ, ἤ, αὐτός, ὤν. */
const CONFUSABLE_WORD = /^(?:οὗ|ἣν?|ὦν|ἕν|αὑτ.*)$/;

const MISSPELLING = new RegExp(
  [
    // An initial vowel without a breathing, or a breathing past the first syllables.
    `^${VOWEL}(?![ιυ]?${BREATHING})`,
    String.raw`(\p{L}\p{M}*){4}[^ρ\p{M}]${BREATHING}`,
    // Three syllables without an accent, or a second accent that no enclitic can have caused.
    `^(?!.*${ACCENT})(.*${VOWEL}\\p{M}*[^αεηιουω\\p{M}]){2}.*${VOWEL}`,
    `${ACCENT}.*(?:${GRAVE}|${CIRCUMFLEX}|${ACUTE}.*${VOWEL})`,
    // A final sigma inside the word, or a consonant that cannot end one.
    "ς.",
    `(?<!^ου${SMOOTH_BREATHING}|^ε${SMOOTH_BREATHING})[βγδζθκλμπστφχ]$`,
  ].join("|"),
  "u",
);

export function normalizeGreekCharacters(text: string): string {
  return text.replaceAll("ϑ", "θ").replace(/['᾽᾿΄’]+/g, "’");
}

export function correctGreekSpelling(text: string): string {
  return COMPILED_RULES.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text.normalize("NFD"),
  ).normalize("NFC");
}

/** `word` is a whole word, with no punctuation but its elision mark. */
export function isSuspectGreek(word: string): boolean {
  return CONFUSABLE_WORD.test(word) || MISSPELLING.test(word.toLowerCase().normalize("NFD"));
}
