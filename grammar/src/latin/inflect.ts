import { FEATURE_VALUES, type FeatureName, type Features } from "../codes";
import type { InflectedForm, Inflection } from "../types";
import { PATTERNS } from "./patterns";
import { listStems } from "./stems";
import { applyTraits } from "./traits";

const TABLE_ORDER: FeatureName[] = [
  "degree",
  "mood",
  "tense",
  "voice",
  "number",
  "person",
  "case",
  "gender",
];

const TRAIT_TERMS: Record<string, string> = {
  deponent: "deponente",
  semideponent: "semideponente",
  impersonal: "impersonale",
  plural: "solo plurale",
};

function compareFeatures(first: Features, second: Features): number {
  const name = TABLE_ORDER.find((candidate) => first[candidate] !== second[candidate]);
  if (!name) return 0;
  const values: readonly (string | undefined)[] = FEATURE_VALUES[name];
  return values.indexOf(first[name]) - values.indexOf(second[name]);
}

/** The school table of a lemma, without rare variants, in the order of a school grammar. */
export function inflectLatin(inflection: Inflection): InflectedForm[] {
  const forms = listStems(inflection).flatMap((stem) =>
    stem.table().flatMap((tableEnding) => {
      const ending = applyTraits(inflection, stem, tableEnding);
      if (!ending || ending.isRare) return [];
      return { features: ending.features, stem: stem.text, ending: ending.text };
    }),
  );
  return forms.sort((first, second) => compareFeatures(first.features, second.features));
}

export function describeLatinInflection({ pattern, traits }: Inflection): string | undefined {
  const description = PATTERNS[pattern]?.description;
  return (
    description && [description, ...traits.flatMap((trait) => TRAIT_TERMS[trait] ?? [])].join(", ")
  );
}
