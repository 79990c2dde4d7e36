import { FEATURE_VALUES, type Features } from "../codes";
import { ACUTE, CIRCUMFLEX } from "../text/diacritics";
import type { Inflection } from "../types";
import { addAccentMark, countSyllables, getAccentPosition } from "./accent";
import { type Ending, expandRowKey, getEndings, parseRow } from "./ending-table";
import { IRREGULAR_VERB_TABLES } from "./endings/irregular-verbs";
import { PRONOUN_TABLES } from "./endings/pronouns";
import { buildForm, createWholeFormSeries, type FormSeries, getCellFeatures } from "./form-series";
import { buildNominalSeries, isNominalPatternId } from "./nominal-series";
import { parsePrefixSplit } from "./prefixes";
import { buildVerbSeries, createIrregularVerbSeries } from "./verb-series";

// Besides stems and principal parts, `Inflection.stems` holds rows of whole forms: "=voc sg"
// replaces the regular forms of its cells, and "+gen sg" adds to them.
const ROW_KEY = /^[=+]/;

function listWholeForms({ pattern, stems }: Inflection): Ending[] {
  const table = PRONOUN_TABLES[pattern] ?? IRREGULAR_VERB_TABLES[pattern];
  const rows = Object.entries(stems).filter(([key]) => ROW_KEY.test(key));
  return [
    ...(table ? getEndings(table) : []),
    ...rows.flatMap(([key, row]) => parseRow(key.slice(1), row)),
  ];
}

/** An enclitic suffix adds an accent only after a circumflex on the penult: ὅσπερ, οἷόσπερ. */
function attachEnclitic(form: string, suffix: string): string {
  const needsAccent = getAccentPosition(form) === 1 && form.includes(CIRCUMFLEX);
  return (needsAccent ? addAccentMark(form, countSyllables(form) - 1, ACUTE) : form) + suffix;
}

function appendSuffix(series: FormSeries, suffix: string): FormSeries[] {
  return series.endings
    .filter(({ features }) => features.case !== "voc")
    .map((ending) =>
      createWholeFormSeries({
        text: attachEnclitic(buildForm(series, ending), suffix),
        features: getCellFeatures(series, ending),
        isRare: series.isRare || ending.isRare,
      }),
    );
}

/** What every form of the lemma shares: each gender of a noun, the degree of an adjective. */
function listLemmaFeatures({ stems, traits }: Inflection): Features[] {
  const genders = FEATURE_VALUES.gender.filter((gender) => traits.includes(gender));
  if (genders.length > 0) return genders.map((gender) => ({ gender }));
  return stems.comparative === undefined ? [] : [{ degree: "pos" }];
}

/** The one description of a lemma's forms, from which tables, readings and checks all derive. */
export function buildSeries(inflection: Inflection): FormSeries[] {
  const { pattern, stems } = inflection;
  const replacedCells = Object.keys(stems)
    .filter((key) => key.startsWith("="))
    .flatMap((key) => expandRowKey(key.slice(1)));
  const markReplaced = (series: FormSeries): FormSeries =>
    replacedCells.length > 0 && series.features.degree === undefined
      ? { ...series, replacedCells }
      : series;

  if (pattern.startsWith("verb_")) {
    const { prefixes } = parsePrefixSplit(stems);
    return [
      ...buildVerbSeries(inflection).map(markReplaced),
      ...listWholeForms(inflection).map((form) => createIrregularVerbSeries(form, prefixes)),
    ];
  }
  const regular = isNominalPatternId(pattern) ? buildNominalSeries(pattern, inflection) : [];
  const { suffix } = stems;
  const allSeries = [
    ...regular.map(markReplaced),
    ...listWholeForms(inflection).map(createWholeFormSeries),
  ].flatMap((series) => (suffix === undefined ? series : appendSuffix(series, suffix)));
  const lemmaFeatures = listLemmaFeatures(inflection);
  if (lemmaFeatures.length === 0) return allSeries;
  return lemmaFeatures.flatMap((features) =>
    allSeries.map((series) => ({ ...series, features: { ...features, ...series.features } })),
  );
}

/** False for the plural of a name and the singular of a plural noun. */
export function isNumberInUse(traits: string[], { number }: Features): boolean {
  if (traits.includes("singular")) return number === "sg";
  return !traits.includes("plural") || number === "pl";
}
