// Which conjugation each principal part follows, told from its ending.
import { CIRCUMFLEX } from "../text/diacritics";
import { removeAccent } from "./accent";
import { type EndingTable, parseVariants } from "./ending-table";
import * as aorists from "./endings/aorists";
import * as perfects from "./endings/perfects";
import * as presents from "./endings/presents";
import type { Conjugation } from "./endings/presents";
import { detachPrefixes, type PrefixSplit } from "./prefixes";
import { decomposeWord, dropLetters, getLetters } from "./spelling";

/** `pattern` is tested on bare letters, and its first group captures the ending. */
type PartRule = readonly [pattern: RegExp, conjugation: Conjugation];

export type PrincipalPart = {
  prefixes: string[];
  /** Unaccented and without prefixes; augmented if the part is. */
  stem: string;
  /** Given in parentheses after an aorist whose augment is irregular: "εἶδον (ἰδ-)". */
  unaugmentedStem: string | undefined;
  conjugation: Conjugation;
  isMiddle: boolean;
  isRare: boolean;
};

/** `base` lists the only simple verbs that follow a rule. */
type PresentRule = { rule: PartRule; base?: RegExp };

/** Keyed by `Inflection.pattern`. The first that matches a present applies. */
export const PRESENT_RULES: Record<string, PresentRule> = {
  verb_eta: { rule: [/(αω|αομαι)$/, presents.CONTRACT_ETA], base: /^(ζ|χρ|διψ|πειν|ψ|κν|σμ)α[ωο]/ },
  verb_alpha: { rule: [/(αω|αομαι)$/, presents.CONTRACT_ALPHA] },
  verb_monosyllabic: {
    rule: [/(εω|εομαι)$/, presents.MONOSYLLABIC_EPSILON],
    base: /^(πλ|πν|ρ|θ|χ|δ|ν|ζ|τρ)ε(ω|ομαι)$/,
  },
  verb_epsilon: { rule: [/(εω|εομαι)$/, presents.CONTRACT_EPSILON] },
  verb_omicron: { rule: [/(οω|οομαι)$/, presents.CONTRACT_OMICRON] },
  verb_mi_omicron: { rule: [/διδ(ωμι|ομαι)$/, presents.ATHEMATIC_OMICRON] },
  verb_mi_epsilon: { rule: [/(?:τιθ|ι)(ημι|εμαι)$/, presents.ATHEMATIC_EPSILON] },
  verb_mi_deponent: {
    rule: [/(?:δυν|επιστ|κρεμ|αγ|ερ)(αμαι)$/, presents.ATHEMATIC_DEPONENT],
  },
  verb_mi_alpha: { rule: [/(ημι|αμαι)$/, presents.ATHEMATIC_ALPHA] },
  verb_mi_upsilon: { rule: [/[νλ](υμι|υμαι)$/, presents.ATHEMATIC_UPSILON] },
  verb_omega: { rule: [/(ω|ομαι)$/, presents.THEMATIC] },
};

/** The `Inflection.pattern` of a decomposed present without its prefixes. */
export function findPresentPattern(present: string): string | undefined {
  const letters = getLetters(present);
  return Object.entries(PRESENT_RULES).find(
    ([, { rule, base }]) => rule[0].test(letters) && (base?.test(letters) ?? true),
  )?.[0];
}

/** A future has the endings of a present, without subjunctive and imperative. */
function deriveFuture(present: { active: EndingTable; middle: EndingTable }): Conjugation {
  const omitMoods = ({ subj, imp, ...table }: EndingTable): EndingTable => table;
  return { active: omitMoods(present.active), middle: omitMoods(present.middle) };
}

export const SIGMATIC_FUTURE = deriveFuture(presents.THEMATIC);
const SIGMATIC_FUTURE_RULE: PartRule = [/(ω|ομαι)$/, SIGMATIC_FUTURE];
const CONTRACT_FUTURE_RULE: PartRule = [/(ω|ουμαι)$/, deriveFuture(presents.CONTRACT_EPSILON)];
const ALPHA_FUTURE_RULE: PartRule = [/(ω|ωμαι)$/, deriveFuture(presents.CONTRACT_ALPHA)];
const MONOSYLLABIC_FUTURE_RULE: PartRule = [/(εω)$/, deriveFuture(presents.MONOSYLLABIC_EPSILON)];

/** ἐλῶ, βιβῶ and σκεδῶ contract like τιμάω; every other future in -ῶ like φιλέω. */
export function selectFutureRule(future: string, present: string): PartRule {
  // The future of χέω is its present.
  if (future === present) return MONOSYLLABIC_FUTURE_RULE;
  if (!future.includes(CIRCUMFLEX)) return SIGMATIC_FUTURE_RULE;
  const hasAlphaStem = /(αυν|αζ|αννυ)(ω|ομαι|μι|μαι)$/.test(getLetters(present));
  return hasAlphaStem ? ALPHA_FUTURE_RULE : CONTRACT_FUTURE_RULE;
}

export const AORIST_RULES: PartRule[] = [
  [/εθ(ηκα|εμην)$/, aorists.ETHEKA],
  [/εδ(ωκα|ομην)$/, aorists.EDOKA],
  [/(ηκα|ειμην)$/, aorists.HEKA],
  [/(α|αμην)$/, aorists.WEAK_AORIST],
  [/^εσχ(ον)$/, aorists.ESCHON],
  [/εσ[χπ](ον|ομην)$/, aorists.COMPOUND_ESCHON],
  [/^(?:ειπ|ηλθ|ηυρ|ευρ|ειδ|ελαβ)(ον)$/, aorists.OXYTONE_IMPERATIVE_AORIST],
  [/(ον|ομην)$/, aorists.STRONG_AORIST],
  [/ε(?:β|στ|φθ|τλ|πτ)(ην)$/, aorists.ROOT_ETA_AORIST],
  [/(ην)$/, aorists.ETA_AORIST],
  [/(αν)$/, aorists.ROOT_ALPHA_AORIST],
  [/(ων)$/, aorists.ROOT_OMEGA_AORIST],
  [/(υν)$/, aorists.ROOT_UPSILON_AORIST],
];

export const PASSIVE_RULES: PartRule[] = [
  [/θ(ην)$/, aorists.THETA_AORIST],
  [/(ην)$/, aorists.ETA_AORIST],
];

export const PERFECT_RULES: PartRule[] = [
  [/τεθν(αναι)$/, perfects.TETHNANAI],
  [/(αναι)$/, perfects.ROOT_PERFECT],
  [/(α)$/, perfects.PERFECT],
];

/** The first person hides a nasal of the stem (πέπεμμαι, πέπεμπται), which the present shows. */
export function listPerfectMiddleRules(present: string): PartRule[] {
  const stem = getLetters(present).replace(/(ω|ομαι)$/, "");
  const labial = /μ(π|πτ|φ)$/.test(stem) ? perfects.NASAL_LABIAL_PERFECT : perfects.LABIAL_PERFECT;
  const hasNasalStem = /(αι|[^α]υ)ν$/.test(stem);
  return [
    [/(μμαι)$/, hasNasalStem ? perfects.ASSIMILATED_NASAL_PERFECT : labial],
    [/(γμαι)$/, /γ[γχ]$/.test(stem) ? perfects.NASAL_VELAR_PERFECT : perfects.VELAR_PERFECT],
    [/(σμαι)$/, hasNasalStem ? perfects.NASAL_PERFECT : perfects.DENTAL_PERFECT],
    [/[λρ](μαι)$/, perfects.LIQUID_PERFECT],
    [/(μαι)$/, perfects.VOWEL_PERFECT],
  ];
}

/**
 * Reads the variants of one principal part. `getRules` receives each decomposed form; a form that
 * no rule matches is left out.
 */
export function parsePrincipalPart(
  cell: string | undefined,
  verbSplit: PrefixSplit,
  getRules: (form: string) => PartRule[],
): PrincipalPart[] {
  return parseVariants(cell).flatMap(({ text, isRare }) => {
    const [form = "", givenStem] = text.split(/ \(|-\)/).map(decomposeWord);
    const letters = getLetters(form);
    for (const [pattern, conjugation] of getRules(form)) {
      const ending = pattern.exec(letters)?.[1];
      if (ending === undefined) continue;
      const stem = dropLetters(removeAccent(form), ending.length);
      const { prefixes, base } = detachPrefixes(verbSplit, stem);
      const isMiddle = /μαι|μην/.test(ending);
      return { prefixes, stem: base, unaugmentedStem: givenStem, conjugation, isMiddle, isRare };
    }
    return [];
  });
}
