import type { Inflection } from "../../types";
import { adjustAccent, getAccentPosition, removeAccent } from "../accent";
import { decomposeWord, dropLetters, getLetters } from "../spelling";
import { parseAdjectiveParadigm } from "./adjective-paradigm";
import type { Gender } from "./citation";
import { parseNounParadigm } from "./noun-paradigm";

/**
 * The ending of a lemma (the group), with what may replace it in the rest of its citation. The
 * first match applies. An accent in a replacement counts only when the lemma accents its ultima.
 */
type GuessRule = [ending: RegExp, continuations: string];

const NEUTER_GENITIVES: GuessRule[] = [
  [/(ου?ν)$/, "οῦ"],
  [/(οσ)$/, "ους"],
  [/(α|αρ)$/, "ατος"],
  [/(ασ)$/, "ατος ως"],
  [/(ι)$/, "ιτος"],
  [/(υ)$/, "εως υος"],
];

const GENITIVES: GuessRule[] = [
  [/(η)$/, "ῆς"],
  [/[ειρ](α)$/, "ᾶς"],
  [/(α)$/, "ης ᾶς"],
  [/(οσ|ον)$/, "οῦ"],
  [/(ευσ)$/, "έως"],
  [/(ουσ)$/, "οῦ οῦντος όδος"],
  [/κλ(ησ)$/, "έους"],
  [/[ου]τ(ησ)$/, "οῦ ῆτος"],
  [/(?<!κρα)τ(ησ)$/, "οῦ"],
  [/(ησ)$/, "οῦ ους ῆτος"],
  [/(ασ)$/, "οῦ ᾶ άδος άντος"],
  [/[σξψ](ισ)$/, "εως ίδος"],
  [/(ισ)$/, "ίδος εως ιτος ιθος ῖνος"],
  [/(υσ)$/, "ύος εως ύδος"],
  [/(ωσ)$/, "ώ ῶτος ωος οῦς"],
  [/(ω)$/, "οῦς"],
  [/(ων)$/, "ῶνος όνος όντος ῶντος"],
  [/(ην)$/, "ῆνος ένος"],
  [/(ηρ)$/, "ῆρος έρος"],
  [/(ωρ)$/, "ορος ῶρος"],
  [/(ηξ)$/, "ηκος εκος ῆγος"],
  [/(ξ)$/, "κος γος χος κτος"],
  [/(ψ)$/, "πος βος"],
  [/[νρ]()$/, "ος"],
];

const PLURAL_GENITIVES: GuessRule[] = [
  [/(αι|οι|α)$/, "ῶν"],
  [/(εισ)$/, "έων"],
];

/** Commas separate the forms of one citation. */
const ADJECTIVE_FORMS: GuessRule[] = [
  [/(?:[ειρ]|ρο)(οσ)$/, "ά όν"],
  [/(οσ)$/, "ή όν"],
  [/π(ουσ)$/, "οδος"],
  [/(ουσ)$/, "ῆ ᾶ οῦν"],
  [/(ησ)$/, "ές ῆτος"],
  [/(υσ)$/, "εῖα"],
  [/(ων)$/, "όν οῦσα,όν"],
  [/(ωσ)$/, "ων ῶτος"],
  [/(εισ)$/, "εσσα,εν"],
  [/(ασ)$/, "αινα,αν ᾱσα,αν άδος"],
  [/(ισ)$/, "ι ίδος"],
  [/(ξ)$/, "κος γος χος"],
  [/(ωρ)$/, "ορος"],
];

function listCitations(lemma: string, rules: GuessRule[]): string[][] {
  const letters = getLetters(lemma);
  const rule = rules.find(([expression]) => expression.test(letters));
  if (rule === undefined) return [];
  const [expression, continuations] = rule;
  const stem = dropLetters(lemma, expression.exec(letters)?.[1]?.length ?? 0);
  const appendEnding = (ending: string): string =>
    getAccentPosition(stem) < 0 ? stem + ending : adjustAccent(stem + removeAccent(ending));
  return decomposeWord(continuations)
    .split(" ")
    .map((continuation) => [lemma, ...continuation.split(",").map(appendEnding)]);
}

/** Every declension that a noun with the decomposed `lemma` may follow. */
export function guessNounInflections(lemma: string, gender: Gender | undefined): Inflection[] {
  const genders = gender ? [gender] : [];
  const parseAll = (rules: GuessRule[], isPlural: boolean): Inflection[] =>
    listCitations(lemma, rules).flatMap(
      (forms) => parseNounParadigm({ forms, genders, isPlural }) ?? [],
    );
  const mayBePlural = gender === "n" ? !lemma.endsWith("μα") : !getLetters(lemma).endsWith("α");
  return [
    ...parseAll(gender === "n" ? NEUTER_GENITIVES : GENITIVES, false),
    ...(mayBePlural ? parseAll(PLURAL_GENITIVES, true) : []),
  ];
}

/** Every class that an adjective with the decomposed `lemma` may belong to. */
export function guessAdjectiveInflections(lemma: string): Inflection[] {
  return listCitations(lemma, ADJECTIVE_FORMS).flatMap(
    (forms) => parseAdjectiveParadigm(forms, { hasComparison: true, hasLengthMarks: false }) ?? [],
  );
}
