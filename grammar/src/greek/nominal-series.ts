import type { Features } from "../codes";
import { ACUTE } from "../text/diacritics";
import type { Inflection } from "../types";
import { addAccentMark, countSyllables, removeAccent } from "./accent";
import { type EndingTable, expandRowKey, getEndings, parseVariants } from "./ending-table";
import * as adjectives from "./endings/adjectives";
import * as nouns from "./endings/nouns";
import * as pronouns from "./endings/pronouns";
import type { FormSeries } from "./form-series";
import { decomposeWord, dropLetters } from "./spelling";

/** The tables of a pattern, keyed by the features that each adds to its cells. */
type NominalPattern = Record<string, EndingTable>;

const NOMINAL_PATTERNS = {
  first_eta: { "": nouns.FIRST_ETA },
  first_long_alpha: { "": nouns.FIRST_LONG_ALPHA },
  first_short_alpha: { "": nouns.FIRST_SHORT_ALPHA },
  first_impure_alpha: { "": nouns.FIRST_IMPURE_ALPHA },
  first_as: { "": nouns.FIRST_AS },
  first_doric_as: { "": nouns.FIRST_DORIC_AS },
  first_es: { "": nouns.FIRST_ES },
  first_tes: { "": nouns.FIRST_TES },
  second: { "": nouns.SECOND },
  second_neuter: { "": nouns.SECOND_NEUTER },
  second_contract: { "": nouns.SECOND_CONTRACT },
  second_contract_neuter: { "": nouns.SECOND_CONTRACT_NEUTER },
  second_attic: { "": nouns.SECOND_ATTIC },
  third: { "": nouns.THIRD },
  third_neuter: { "": nouns.THIRD_NEUTER },
  third_monosyllable: { "": nouns.THIRD_MONOSYLLABLE },
  third_monosyllable_neuter: { "": nouns.THIRD_MONOSYLLABLE_NEUTER },
  third_apophonic: { "": nouns.THIRD_APOPHONIC },
  third_os: { "": nouns.THIRD_OS },
  third_es: { "": nouns.THIRD_ES },
  third_kles: { "": nouns.THIRD_KLES },
  third_as: { "": nouns.THIRD_AS },
  third_o: { "": nouns.THIRD_O },
  third_is: { "": nouns.THIRD_IS },
  third_apophonic_us: { "": nouns.THIRD_APOPHONIC_US },
  third_u: { "": nouns.THIRD_U },
  third_oxytone_us: { "": nouns.THIRD_OXYTONE_US },
  third_monosyllable_us: { "": nouns.THIRD_MONOSYLLABLE_US },
  third_us: { "": nouns.THIRD_US },
  third_eus: { "": nouns.THIRD_EUS },

  class1_eta: { m: nouns.SECOND, f: nouns.FEMININE_ETA, n: nouns.SECOND_NEUTER },
  class1_alpha: { m: nouns.SECOND, f: nouns.FEMININE_ALPHA, n: nouns.SECOND_NEUTER },
  class1_two: { "m/f": nouns.SECOND, n: nouns.SECOND_NEUTER },
  class1_contract_eta: {
    m: nouns.SECOND_CONTRACT,
    f: nouns.FEMININE_ETA,
    n: nouns.SECOND_CONTRACT_NEUTER,
  },
  class1_contract_alpha: {
    m: nouns.SECOND_CONTRACT,
    f: nouns.FEMININE_ALPHA,
    n: nouns.SECOND_CONTRACT_NEUTER,
  },
  class1_contract_two: { "m/f": nouns.SECOND_CONTRACT, n: nouns.SECOND_COMPOUND_NEUTER },
  class1_attic_two: { "m/f": nouns.SECOND_ATTIC, n: nouns.SECOND_ATTIC_NEUTER },
  class2_consonant: { m: nouns.THIRD, f: nouns.FIRST_IMPURE_ALPHA, n: nouns.THIRD_NEUTER },
  class2_consonant_two: { "m/f": nouns.THIRD, n: nouns.THIRD_NEUTER },
  class2_consonant_one: { "m/f": nouns.THIRD },
  class2_on_two: { "": adjectives.ADJECTIVE_ON },
  class2_comparative_two: { "": adjectives.COMPARATIVE_ON },
  class2_oxytone_es_two: { "": adjectives.ADJECTIVE_OXYTONE_ES },
  class2_vowel_es_two: { "": adjectives.ADJECTIVE_VOWEL_ES },
  class2_es_two: { "": adjectives.ADJECTIVE_ES },
  class2_oxytone_us: { "": adjectives.ADJECTIVE_OXYTONE_US },
  class2_us: { "": adjectives.ADJECTIVE_US },

  pronominal: { "": pronouns.PRONOMINAL },
  correlative: { "": pronouns.CORRELATIVE },
  reflexive_first: { "1": pronouns.REFLEXIVE_SINGULAR },
  reflexive_second: { "2": pronouns.REFLEXIVE_SINGULAR },
  reflexive_third: { "3": pronouns.REFLEXIVE },
  negative: { "": pronouns.NEGATIVE },
} satisfies Record<string, NominalPattern>;

export type NominalPatternId = keyof typeof NOMINAL_PATTERNS;

export function isNominalPatternId(pattern: string): pattern is NominalPatternId {
  return pattern in NOMINAL_PATTERNS;
}

type DeclensionOptions = {
  features: Features;
  isRare: boolean;
  isContracted?: boolean;
  feminineStem?: string;
};

export function declineStem(
  patternId: NominalPatternId,
  stem: string,
  { features, isRare, isContracted = false, feminineStem = stem }: DeclensionOptions,
): FormSeries[] {
  const pattern: NominalPattern = NOMINAL_PATTERNS[patternId];
  return Object.entries(pattern).flatMap(([key, table]) =>
    expandRowKey(key).map((tableFeatures) => ({
      stem: key === "f" ? feminineStem : stem,
      endings: getEndings(table),
      features: { ...features, ...tableFeatures },
      accent: { kind: "nominal", isContracted } as const,
      isRare,
    })),
  );
}

/** Accents a stem so that each form is recessive: βελτίων, βέλτιον; Σωκράτης, Σώκρατες. */
export function retractStemAccent(stem: string): string {
  return addAccentMark(removeAccent(stem), Math.max(countSyllables(stem) - 2, 0), ACUTE);
}

function declineDegree(nominative: string, options: DeclensionOptions): FormSeries[] {
  const stem = dropLetters(nominative, 2);
  if (nominative.endsWith("ων")) {
    return declineStem("class2_comparative_two", retractStemAccent(stem), options);
  }
  return declineStem(stem.endsWith("ρ") ? "class1_alpha" : "class1_eta", stem, options);
}

/** The regular forms of a noun, adjective or pronoun, in every degree that `stems` gives. */
export function buildNominalSeries(
  patternId: NominalPatternId,
  { stems, traits }: Inflection,
): FormSeries[] {
  const positive = parseVariants(stems.stem).flatMap(({ text, isRare }) =>
    declineStem(patternId, decomposeWord(text), {
      features: {},
      isRare,
      isContracted: traits.includes("contracted"),
      feminineStem: stems.feminine && decomposeWord(stems.feminine),
    }),
  );
  const degrees = [
    ["comp", stems.comparative],
    ["sup", stems.superlative],
  ] as const;
  const compared = degrees.flatMap(([degree, nominatives]) =>
    parseVariants(nominatives).flatMap(({ text, isRare }) =>
      declineDegree(decomposeWord(text), {
        features: { degree },
        isRare: isRare || !traits.includes("gradable"),
      }),
    ),
  );
  return [...positive, ...compared];
}
