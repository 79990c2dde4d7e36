import type { Inflection } from "../../types";
import { listAugmentedStems, listReduplicatedStems } from "../augment";
import { parseVariants } from "../ending-table";
import { attachPrefixes, formatPrefixSplit, type PrefixSplit } from "../prefixes";
import { findPresentPattern } from "../principal-parts";
import { decomposeWord, dropLetters, getLetters } from "../spelling";
import { listPresentSplits } from "./verb-paradigm";

const LABIAL_PARTS = "ψω ψα φα μμαι φθην";
const VELAR_PARTS = "ξω ξα χα γμαι χθην";
const DENTAL_PARTS = "σω σα κα σμαι σθην";

/**
 * The end of a present stem (the group), with what replaces it in the future, aorist, perfect,
 * perfect middle and aorist passive. The first match applies; the usual variant stands first.
 */
const REGULAR_PARTS: [RegExp, string][] = [
  [/[ειρ](α)$/, "ᾱσω/ησω ᾱσα/ησα ᾱκα/ηκα ᾱμαι/ημαι ᾱθην/ηθην"],
  [/(α)$/, "ησω/ασω ησα/ασα ηκα/ακα ημαι/ασμαι ηθην/ασθην"],
  [/(ε)$/, "ησω/εσω ησα/εσα ηκα ημαι/εσμαι ηθην/εσθην"],
  [/(ο)$/, "ωσω ωσα ωκα ωμαι ωθην"],
  [/(ιζ)$/, "ιῶ/ισω ισα/ιξα ικα ισμαι ισθην"],
  [/(ζ)$/, "σω/ξω σα/ξα κα/χα σμαι/γμαι σθην/χθην"],
  [/(σσ|ττ)$/, "ξω/σω ξα/σα χα/κα γμαι/σμαι χθην/σθην/γην"],
  [/(πτ|[πβφ])$/, LABIAL_PARTS],
  [/(σκ|[τδθ])$/, DENTAL_PARTS],
  [/([κγχ])$/, VELAR_PARTS],
  [/[ιρ](αιν)$/, "ανῶ ᾱνα/ηνα αγκα ασμαι ανθην"],
  [/(αιν)$/, "ανῶ ηνα/ᾱνα αγκα ασμαι ανθην"],
  [/(αιρ)$/, "αρῶ ηρα/ᾱρα αρκα αρμαι αρθην"],
  [/(ειρ)$/, "ερῶ ειρα αρκα αρμαι αρην/ερθην"],
  [/(αλλ)$/, "αλῶ ηλα αλκα αλμαι αλην"],
  [/(ελλ)$/, "ελῶ ειλα αλκα αλμαι αλην"],
  [/(λλ)$/, "λῶ λα λκα λμαι λθην"],
  [/(υν)$/, "υνῶ ῡνα υγκα υσμαι/υμμαι υνθην"],
  [/[λμνρ]()$/, "ῶ α κα μαι θην/ην"],
  [/[ξψ]()$/, "ησω ησα ηκα ημαι ηθην"],
  [/()$/, "σω σα κα μαι/σμαι θην/σθην"],
];

const ATHEMATIC_PARTS: [RegExp, string][] = [
  [/([γκ]ν)$/, VELAR_PARTS],
  [/(νν)$/, DENTAL_PARTS],
];

/** The principal parts that a regular verb with this present may have, unaccented. */
function guessPrincipalParts({ prefixes, base }: PrefixSplit): Record<string, string> {
  const ending = /(ω|ομαι|υμι|υμαι)$/.exec(getLetters(base))?.[0] ?? "";
  const presentStem = dropLetters(base, ending.length);
  const rules = ending.startsWith("υ") ? ATHEMATIC_PARTS : REGULAR_PARTS;
  const rule = rules.find(([expression]) => expression.test(getLetters(presentStem)));
  if (ending === "" || rule === undefined) return {};

  const [expression, row] = rule;
  const root = dropLetters(presentStem, expression.exec(getLetters(presentStem))?.[1]?.length ?? 0);
  const [future = "", aorist = "", perfect, perfectMiddle, passive] = row.split(" ");
  const combine = (stems: string[], suffixes: string | undefined): string =>
    stems
      .map((stem) => attachPrefixes(prefixes, stem))
      .flatMap((stem) => parseVariants(suffixes).map(({ text }) => stem + decomposeWord(text)))
      .join("/");
  // The augment ει belongs to a few verbs, all of them in the lexicon.
  const isRegular = (stem: string): boolean => !/^h?ε[ιω]/.test(stem) || /^h?ει/.test(root);
  const augmented = listAugmentedStems(root).filter(isRegular);
  const reduplicated = listReduplicatedStems(root).filter(isRegular);
  const isDeponent = ending.endsWith("μαι");
  return {
    future: combine(
      [root],
      isDeponent ? future.replace(/ω(?=\/|$)/g, "ομαι").replace(/ῶ/, "οῦμαι") : future,
    ),
    aorist: combine(augmented, isDeponent ? aorist.replace(/α(?=\/|$)/g, "αμην") : aorist),
    ...(!isDeponent && { perfect: combine(reduplicated, perfect) }),
    perfectMiddle: combine(reduplicated, perfectMiddle),
    passive: combine(augmented, passive),
  };
}

/** One inflection for each possible position of the augment in the decomposed `lemma`. */
export function guessVerbInflections(lemma: string): Inflection[] {
  // A prefix hides the breathing of its base, so splits that differ only in that are the same.
  const splits = new Map(listPresentSplits(lemma).map((split) => [getLetters(split.base), split]));
  const shortestBaseFirst = [...splits].sort(([first], [second]) => first.length - second.length);
  return shortestBaseFirst.flatMap(([, split]) => {
    const pattern = findPresentPattern(split.base);
    if (pattern === undefined) return [];
    const stems = { present: lemma, ...guessPrincipalParts(split), ...formatPrefixSplit(split) };
    return { pattern, stems, traits: ["middle"] };
  });
}
