import type { FeatureName } from "../codes";
import { compareFeatures } from "../tags";
import { createLookupKey } from "../text";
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

function listForms(inflection: Inflection, { isRare }: { isRare: boolean }): InflectedForm[] {
  return listStems(inflection).flatMap((stem) =>
    stem.table().flatMap((tableEnding) => {
      const ending = applyTraits(inflection, stem, tableEnding);
      if (!ending || Boolean(ending.isRare) !== isRare) return [];
      return { features: ending.features, stem: stem.text, ending: ending.text };
    }),
  );
}

function isSameSeries(
  { features: first }: InflectedForm,
  { features: second }: InflectedForm,
): boolean {
  return (
    first.mood === second.mood &&
    first.tense === second.tense &&
    first.voice === second.voice &&
    first.person === second.person
  );
}

/** The rare form of the text, with its whole series when the table lacks that series (pugnatus). */
function listAttestedForms(
  inflection: Inflection,
  schoolForms: InflectedForm[],
  attestedForm: string,
): InflectedForm[] {
  const attestedKey = createLookupKey("la", attestedForm);
  const isAttested = ({ stem, ending }: InflectedForm): boolean =>
    createLookupKey("la", stem + ending) === attestedKey;
  if (schoolForms.some(isAttested)) return [];
  const rareForms = listForms(inflection, { isRare: true });
  const match = rareForms.find(isAttested);
  const isSeriesMissing = match && !schoolForms.some((form) => isSameSeries(form, match));
  return rareForms.filter((form) =>
    isSeriesMissing ? isSameSeries(form, match) : isAttested(form),
  );
}

/** The school table of a lemma, in the order of a school grammar. */
export function inflectLatin(inflection: Inflection, attestedForm?: string): InflectedForm[] {
  const forms = listForms(inflection, { isRare: false });
  if (attestedForm) forms.push(...listAttestedForms(inflection, forms, attestedForm));
  return forms.sort((first, second) =>
    compareFeatures(first.features, second.features, TABLE_ORDER),
  );
}

export function describeLatinInflection({ pattern, traits }: Inflection): string | undefined {
  const description = PATTERNS[pattern]?.description;
  return (
    description && [description, ...traits.flatMap((trait) => TRAIT_TERMS[trait] ?? [])].join(", ")
  );
}
