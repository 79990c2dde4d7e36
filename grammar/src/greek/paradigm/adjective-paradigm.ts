import type { Inflection } from "../../types";
import { getAccentPosition, isLongNucleus, listNuclei, removeAccent } from "../accent";
import { type NominalPatternId, retractStemAccent } from "../nominal-series";
import { composeWord, dropLetters, getLetters } from "../spelling";
import {
  buildAccusativeInNu,
  buildDativePlural,
  buildVocative,
  expandAbbreviation,
} from "./citation";
import { composeStems, isContracted } from "./noun-paradigm";

type Declension = { pattern: NominalPatternId; stems: { stem: string } & Record<string, string> };

/** Tested on the letters of the first two forms; the group captures the masculine's ending. */
const VOWEL_RULES: [RegExp, NominalPatternId][] = [
  [/(ουσ) .*η$/, "class1_contract_eta"],
  [/(ουσ) (?:.*ρ)?α$/, "class1_contract_alpha"],
  [/(?<!π)(ουσ) .*ουν$/, "class1_contract_two"],
  [/(οσ) .*η$/, "class1_eta"],
  [/(οσ) .*α$/, "class1_alpha"],
  [/(οσ) .*ο[νσ]$/, "class1_two"],
  [/(ωσ) .*ων$/, "class1_attic_two"],
  [/[^π]ι(ων) .*ον$/, "class2_comparative_two"],
  [/(ων) .*ον$/, "class2_on_two"],
  [/[ειυ](ησ) .*εσ$/, "class2_vowel_es_two"],
  [/(ησ) .*εσ$/, "class2_es_two"],
  [/(υσ) .*εια$/, "class2_us"],
];

const OXYTONE_PATTERNS: Partial<Record<NominalPatternId, NominalPatternId>> = {
  class2_es_two: "class2_oxytone_es_two",
  class2_us: "class2_oxytone_us",
};

function findVowelDeclension(masculine: string, second: string): Declension | undefined {
  const letters = `${getLetters(masculine)} ${getLetters(second)}`;
  for (const [expression, barytonePattern] of VOWEL_RULES) {
    const ending = expression.exec(letters)?.[1];
    if (ending === undefined) continue;
    const isOxytone = getAccentPosition(masculine) === 0;
    const pattern = (isOxytone && OXYTONE_PATTERNS[barytonePattern]) || barytonePattern;
    const stem = dropLetters(masculine, ending.length);
    // The neuter is recessive (εὔδαιμον, σύνηθες), except in -φρων, -ώδης and -ήρης.
    const isRecessive =
      /^class2_(on|comparative|es)_/.test(pattern) && !/(φρων|ωδησ|ηρησ) /.test(letters);
    return { pattern, stems: { stem: isRecessive ? retractStemAccent(stem) : stem } };
  }
  return undefined;
}

/** ἑκών, ἑκοῦσα, ἑκόν; μέλας, μέλαινα, μέλαν; εὔελπις, εὔελπι; πένης, πένητος. */
function findConsonantDeclension(masculine: string, others: string[]): Declension | undefined {
  const [second = "", neuter] = others.map((form) => expandAbbreviation(masculine, form));
  const letters = getLetters(second);
  if (neuter !== undefined && /[σν]α$/.test(letters)) {
    const stem = letters.endsWith("να") ? neuter : `${neuter}τ`;
    const stems = {
      stem,
      feminine: dropLetters(second, 1),
      "=nom m sg": masculine,
      "=voc m sg": /(να|σσα)$/.test(letters) ? neuter : masculine,
      "=nom/acc/voc n sg": neuter,
      "=dat m/n pl": buildDativePlural(stem),
    };
    return { pattern: "class2_consonant", stems };
  }

  const hasNeuter = letters.endsWith("ι");
  if (!hasNeuter && !letters.endsWith("οσ")) return undefined;
  const stem = hasNeuter ? second + (letters.endsWith("χαρι") ? "τ" : "δ") : dropLetters(second, 2);
  const accusative = buildAccusativeInNu(masculine, stem);
  const stems = {
    stem,
    "=nom m/f sg": masculine,
    "=voc m/f sg": buildVocative(masculine, stem),
    [hasNeuter ? "=dat m/f/n pl" : "=dat m/f pl"]: buildDativePlural(stem),
    ...(accusative && { "=acc m/f sg": accusative }),
    ...(hasNeuter && { "=nom/acc/voc n sg": second }),
  };
  return { pattern: hasNeuter ? "class2_consonant_two" : "class2_consonant_one", stems };
}

/** What stands between the stem and -τερος or -τατος. Two links mean that it cannot be known. */
function listComparisonLinks({ pattern, stems }: Declension, hasLengthMarks: boolean): string[] {
  if (/^class1_(eta|alpha|two)/.test(pattern)) {
    const nucleus = listNuclei(stems.stem).at(-1) ?? "";
    const isClosed = /([ζξψ]|[^αεηιουω]{2})$/.test(getLetters(stems.stem));
    if (isClosed || isLongNucleus(nucleus)) return ["ό"];
    const isShort = hasLengthMarks || /([εο].?|ι[κμν]?)$/.test(getLetters(stems.stem));
    return isShort ? ["ώ"] : ["ό", "ώ"];
  }
  if (pattern.startsWith("class1_contract")) return ["ούσ"];
  if (pattern === "class2_on_two") return ["ονέσ"];
  if (pattern.endsWith("_us")) return ["ύ"];
  return /_es_|_one$/.test(pattern) ? ["έσ"] : [];
}

function buildComparison(declension: Declension, hasLengthMarks: boolean): Record<string, string> {
  const stem = removeAccent(declension.stems.stem);
  const links = listComparisonLinks(declension, hasLengthMarks);
  if (links.length === 0) return {};
  const buildDegree = (suffix: string): string =>
    links
      .map((link) => composeWord(stem + link + suffix))
      .map((form) => (links.length > 1 ? `[${form}]` : form))
      .join("/");
  return { comparative: buildDegree("τεροσ"), superlative: buildDegree("τατοσ") };
}

type AdjectiveOptions = { hasComparison: boolean; hasLengthMarks: boolean };

/** Reads the nominatives of an adjective. Undefined when they fit no class. */
export function parseAdjectiveParadigm(
  [masculine, ...others]: string[],
  { hasComparison, hasLengthMarks }: AdjectiveOptions,
): Inflection | undefined {
  if (masculine === undefined || others[0] === undefined) return undefined;
  const declension =
    findVowelDeclension(masculine, others[0]) ?? findConsonantDeclension(masculine, others);
  if (declension === undefined) return undefined;
  const isPositive = !/(τερ|τατ)οσ$/.test(masculine);
  return {
    pattern: declension.pattern,
    stems: {
      ...composeStems(declension.stems),
      ...(hasComparison && isPositive && buildComparison(declension, hasLengthMarks)),
    },
    traits: isContracted(masculine) ? ["contracted"] : [],
  };
}
