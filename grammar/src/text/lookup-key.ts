import type { Language } from "../codes";
import { APOSTROPHES } from "./characters";
import { ACUTE, CIRCUMFLEX, IOTA_SUBSCRIPT, ROUGH_BREATHING, SMOOTH_BREATHING } from "./diacritics";

/** Returns a function that replaces each character of `sources` with its peer in `targets`. */
function createCharacterMapper(sources: string, targets: string): (text: string) => string {
  const pattern = new RegExp(`[${sources}]`, "g");
  return (text) => text.replace(pattern, (source) => targets.charAt(sources.indexOf(source)));
}

// The sources are Greek capitals, Greek small letters, Cyrillic capitals, Cyrillic small letters.
const replaceLatinLookAlikes = createCharacterMapper(
  "ΑΒΕΖΗΙΚΜΝΟΡΤΥΧ" + "αικνορυı" + "АВЕКМНОРСТХ" + "аеіорсух",
  "ABEZHIKMNOPTYX" + "aikvopui" + "ABEKMHOPCTX" + "aeiopcyx",
);
// The sources are Latin capitals, Latin small letters, Cyrillic letters, the increment sign.
const replaceGreekLookAlikes = createCharacterMapper(
  "ABEZHIKMNOPTYX" + "aiıkvopuxc" + "АВЕКМНОРТХакорсх" + "∆",
  "ΑΒΕΖΗΙΚΜΝΟΡΤΥΧ" + "αιικνορυχσ" + "ΑΒΕΚΜΗΟΡΤΧακορσχ" + "Δ",
);

export const ELISION_MARK = "\u2019";

const TRAILING_APOSTROPHE = new RegExp(`[${APOSTROPHES}]$`);
const APHAERESIS_MARK = new RegExp(`^[${APOSTROPHES}](?=[βγδζθκλμνξπσςτφχψ])`);

function createLatinKey(word: string): string {
  const letters = /^[A-Za-z]*$/.test(word)
    ? word.toLowerCase()
    : replaceLatinLookAlikes(word.normalize("NFKD"))
        .toLowerCase()
        .replace(/æ/g, "ae")
        .replace(/œ/g, "oe")
        .replace(/[^a-z]/g, "");
  return letters.replace(/j/g, "i").replace(/v/g, "u");
}

/** Returns lower-case NFD that holds only Greek letters, their diacritics and elision marks. */
function decomposeGreekWord(word: string): string {
  const decomposed = word
    .replace(TRAILING_APOSTROPHE, ELISION_MARK)
    .replace(APHAERESIS_MARK, ELISION_MARK)
    .normalize("NFKD");
  return replaceGreekLookAlikes(decomposed)
    .replace(/^['’ʼ](?=[ΑΕΗΙΟΥΩ])/, SMOOTH_BREATHING)
    .replace(/^[‘ʽ](?=[ΑΕΗΙΟΥΩΡ])/, ROUGH_BREATHING)
    .toLowerCase()
    .replace(/\u0300/g, ACUTE)
    .replace(/\u0302|\u0303|\u0311/g, CIRCUMFLEX)
    .replace(/(?!\u0301|\u0308|\u0313|\u0314|\u0342|\u0345)[^α-ωϝ’]/g, "");
}

/** Applied in order to the result of `decomposeGreekWord`. */
const GREEK_SPELLING_RULES: readonly (readonly [RegExp, string])[] = [
  // Diacritics printed before a capital belong to it: ᾿Αθῆναι.
  [/^([\u0300-\u036F]+)([α-ω])/, "$2$1"],
  // NFC composes a breathing or diaeresis only when it precedes the accent.
  [/(\u0301|\u0342)(\u0308|\u0313|\u0314)/g, "$2$1"],
  // A smooth breathing on a final consonant, or on δι, stands for the elision mark: ὑπ̓.
  [/([βγδζθκλμνξπρσςτφχψ]|^δι)\u0313$/, `$1${ELISION_MARK}`],
  [/ρ\u0313ρ\u0314/g, "ρρ"],
  // Iota adscript: λόγωι, τῆι, Ἅιδης.
  [/([ηω]\u0301?)ι$/, `$1${IOTA_SUBSCRIPT}`],
  [
    /([αηω]\u0342|^[αηω][\u0313-\u0314][\u0301-\u0342]?)ι(?![\u0300-\u036F])/,
    `$1${IOTA_SUBSCRIPT}`,
  ],
  // A second accent comes from a following enclitic: ἄνθρωπός τις.
  [/^([^\u0301]*?(?:\u0301|\u0342)[^\u0301]*)\u0301/, "$1"],
  [/ς/g, "σ"],
  [/σ$/, "ς"],
];

function createGreekKey(word: string): string {
  let key = decomposeGreekWord(word);
  for (const [pattern, replacement] of GREEK_SPELLING_RULES)
    key = key.replace(pattern, replacement);
  return key.normalize("NFC");
}

/**
 * The spelling by which one written word is looked up, equal for all ways of typing it.
 * Latin keys have no diacritics, j or v. Greek keys keep accents, breathings and iota subscript.
 */
export function createLookupKey(language: Language, word: string): string {
  return language === "la" ? createLatinKey(word) : createGreekKey(word);
}
