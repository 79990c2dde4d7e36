import { ACUTE, CIRCUMFLEX } from "../../text/diacritics";
import type { Inflection } from "../../types";
import { addAccentMark, countSyllables, getAccentPosition, hasAccent } from "../accent";
import { type NominalPatternId, retractStemAccent } from "../nominal-series";
import { composeWord, dropLetters, getLetters } from "../spelling";
import {
  buildAccusativeInNu,
  buildDativePlural,
  buildVocative,
  type Citation,
  expandAbbreviation,
} from "./citation";

type Declension = { pattern: NominalPatternId; stems: Record<string, string> };

type PatternSelector = NominalPatternId | ((nominative: string) => NominalPatternId);
type VowelRule = [nominativeEnding: string, genitiveEnding: string, pattern: PatternSelector];

/** A final α is short when the accent shows it: ἀλήθεια, μοῖρα. */
function selectAlphaPattern(nominative: string): NominalPatternId {
  const position = getAccentPosition(nominative);
  const isShort = position === 2 || (position === 1 && nominative.includes(CIRCUMFLEX));
  return isShort ? "first_short_alpha" : "first_long_alpha";
}

function selectEsPattern(nominative: string): NominalPatternId {
  return /(τ|περσ|σκυθ|πωλ|μετρ|τριβ)ησ$/.test(getLetters(nominative)) ? "first_tes" : "first_es";
}

function selectUsPattern(nominative: string): NominalPatternId {
  if (countSyllables(nominative) === 1) return "third_monosyllable_us";
  return getAccentPosition(nominative) === 0 ? "third_oxytone_us" : "third_us";
}

const SINGULAR_RULES: VowelRule[] = [
  ["η", "ησ", "first_eta"],
  ["α", "ασ", selectAlphaPattern],
  ["α", "ησ", "first_impure_alpha"],
  ["ασ", "ου", "first_as"],
  ["ασ", "α", "first_doric_as"],
  ["ησ", "ου", selectEsPattern],
  ["ουσ", "ου", "second_contract"],
  ["ουν", "ου", "second_contract_neuter"],
  ["οσ", "ου", "second"],
  ["ον", "ου", "second_neuter"],
  ["ωσ", "ω", "second_attic"],
  ["οσ", "ουσ", "third_os"],
  ["οσ", "εοσ", "third_os"],
  ["ησ", "εουσ", "third_kles"],
  ["ησ", "ουσ", "third_es"],
  ["ασ", "ωσ", "third_as"],
  ["ω", "ουσ", "third_o"],
  ["ωσ", "ουσ", "third_o"],
  ["ευσ", "εωσ", "third_eus"],
  ["ισ", "εωσ", "third_is"],
  ["υσ", "εωσ", "third_apophonic_us"],
  ["υ", "εωσ", "third_u"],
  ["υσ", "υοσ", selectUsPattern],
  ["ηρ", "ροσ", "third_apophonic"],
];

const PLURAL_RULES: VowelRule[] = [
  ["αι", "ων", "first_eta"],
  ["οι", "ων", "second"],
  ["α", "ων", "second_neuter"],
  ["εισ", "εων", (word) => (getAccentPosition(word) === 0 ? "third_eus" : "third_is")],
];

/** The cells that the table of a vowel stem cannot give. */
function listOwnForms(pattern: NominalPatternId, nominative: string): Record<string, string> {
  if (pattern === "third_o") return { "=nom sg": nominative };
  if (pattern === "third_apophonic") {
    const vocative = `${retractStemAccent(dropLetters(nominative, 2))}ερ`;
    return { "=nom sg": nominative, "=voc sg": vocative.replace("η\u0301", "η\u0342") };
  }
  return {};
}

function findVowelDeclension(
  nominative: string,
  genitive: string,
  rules: VowelRule[],
): Declension | undefined {
  const nominativeLetters = getLetters(nominative);
  const genitiveLetters = getLetters(genitive);
  for (const [nominativeEnding, genitiveEnding, selector] of rules) {
    if (!nominativeLetters.endsWith(nominativeEnding)) continue;
    const stem = dropLetters(nominative, nominativeEnding.length);
    const regularGenitive = getLetters(stem) + genitiveEnding;
    if (!genitiveLetters.endsWith(genitiveEnding) || !regularGenitive.endsWith(genitiveLetters)) {
      continue;
    }
    const pattern = typeof selector === "string" ? selector : selector(nominative);
    const isRecessive =
      pattern === "third_kles" || (pattern === "third_es" && !nominativeLetters.endsWith("ηρησ"));
    return {
      pattern,
      stems: {
        stem: isRecessive ? retractStemAccent(stem) : stem,
        ...listOwnForms(pattern, nominative),
      },
    };
  }
  return undefined;
}

function findConsonantDeclension(
  nominative: string,
  genitive: string,
  isNeuter: boolean,
): Declension | undefined {
  if (!getLetters(genitive).endsWith("οσ")) return undefined;
  const stem = dropLetters(expandAbbreviation(nominative, genitive), 2);
  // A genitive accented on its ending (νυκτός) marks a monosyllabic stem (νύκτα).
  const accentedStem = hasAccent(stem)
    ? stem
    : addAccentMark(stem, countSyllables(stem) - 1, ACUTE);
  const stems = { stem: accentedStem, "=dat pl": buildDativePlural(stem) };
  if (isNeuter) {
    return {
      pattern: hasAccent(stem) ? "third_neuter" : "third_monosyllable_neuter",
      stems: { ...stems, "=nom/acc/voc sg": nominative },
    };
  }
  const accusative = buildAccusativeInNu(nominative, stem);
  return {
    pattern: hasAccent(stem) ? "third" : "third_monosyllable",
    stems: {
      ...stems,
      "=nom sg": nominative,
      "=voc sg": buildVocative(nominative, stem),
      ...(accusative && { "=acc sg": accusative }),
    },
  };
}

export function composeStems(stems: Record<string, string>): Record<string, string> {
  return Object.fromEntries(Object.entries(stems).map(([key, stem]) => [key, composeWord(stem)]));
}

/** True for a circumflex on the ultima: γῆ, νοῦς, χρυσοῦς. */
export function isContracted(nominative: string): boolean {
  return getAccentPosition(nominative) === 0 && nominative.includes(CIRCUMFLEX);
}

/** Reads nominative, genitive and gender. Undefined when they fit no declension. */
export function parseNounParadigm({ forms, genders, isPlural }: Citation): Inflection | undefined {
  const [nominative, genitive] = forms;
  if (nominative === undefined || genitive === undefined) return undefined;
  const declension =
    findVowelDeclension(nominative, genitive, isPlural ? PLURAL_RULES : SINGULAR_RULES) ??
    findConsonantDeclension(nominative, genitive, genders.includes("n"));
  if (declension === undefined) return undefined;
  return {
    pattern: declension.pattern,
    stems: composeStems(declension.stems),
    traits: [
      ...genders,
      ...(isPlural ? ["plural"] : []),
      ...(isContracted(nominative) ? ["contracted"] : []),
    ],
  };
}
