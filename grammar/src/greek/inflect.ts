// Runs in the app: nothing reachable from this file may import the lexicon.
import { FEATURE_VALUES, type Features } from "../codes";
import { formatTag } from "../tags";
import type { InflectedForm, Inflection } from "../types";
import { countSyllables, getAccentPosition, hasLongUltima, listNuclei } from "./accent";
import { type Ending, expandRowKey, getEndings, parseRow } from "./ending-table";
import { IRREGULAR_VERB_TABLES } from "./endings/irregular-verbs";
import { PRONOUN_TABLES } from "./endings/pronouns";
import {
  buildForm,
  createWholeFormSeries,
  type FormSeries,
  getCellFeatures,
  isCellReplaced,
} from "./form-series";
import { buildNominalSeries, isNominalPatternId } from "./nominal-series";
import { parsePrefixSplit } from "./prefixes";
import { capitalize, compose, getLetters, removeLengthMarks } from "./spelling";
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

/** An enclitic suffix leaves the accent where it is: ὅσπερ, τοιόσδε. */
function appendSuffix(series: FormSeries, suffix: string): FormSeries[] {
  return series.endings
    .filter(({ features }) => features.case !== "voc")
    .map((ending) =>
      createWholeFormSeries({
        text: buildForm(series, ending) + suffix,
        features: getCellFeatures(series, ending),
        isRare: series.isRare || ending.isRare,
      }),
    );
}

/** What every form of the lemma shares: each gender of a noun, the degree of an adjective. */
function listLemmaFeatures({ stems, traits }: Inflection): Features[] {
  const genders = FEATURE_VALUES.gender.filter((gender) => traits.includes(gender));
  if (genders.length > 0) return genders.map((gender) => ({ gender }));
  return [stems.comparative === undefined ? {} : { degree: "pos" }];
}

/** The one description of a lemma's forms, from which tables, readings and checks all derive. */
export function buildSeries(inflection: Inflection): FormSeries[] {
  const { pattern, stems } = inflection;
  const replacedCells = Object.keys(stems)
    .filter((key) => key.startsWith("="))
    .flatMap((key) => expandRowKey(key.slice(1)));
  const markReplaced = (series: FormSeries): FormSeries =>
    series.features.degree === undefined ? { ...series, replacedCells } : series;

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
  return listLemmaFeatures(inflection).flatMap((features) =>
    allSeries.map((series) => ({ ...series, features: { ...features, ...series.features } })),
  );
}

/** True when the form would have a circumflex if the stem's last α, ι or υ were long. */
function dependsOnVowelLength(series: FormSeries, form: string, features: Features): boolean {
  const nuclei = listNuclei(form);
  return (
    series.accent.kind !== "written" &&
    countSyllables(series.stem) === nuclei.length - 1 &&
    getAccentPosition(form) === 1 &&
    /^[αιυ]\u0301$/.test(nuclei.at(-2) ?? "") &&
    !hasLongUltima(form, features.mood === "opt")
  );
}

/** False for the plural of a name and the singular of a plural noun. */
export function isNumberInUse(traits: string[], { number }: Features): boolean {
  if (traits.includes("singular")) return number === "sg";
  return !traits.includes("plural") || number === "pl";
}

export function inflectGreek(inflection: Inflection): InflectedForm[] {
  const { traits } = inflection;
  const forms = new Map<string, InflectedForm>();
  for (const series of buildSeries(inflection).filter(({ isRare }) => !isRare)) {
    for (const ending of series.endings.filter(({ isRare }) => !isRare)) {
      const features = getCellFeatures(series, ending);
      if (isCellReplaced(series, features) || !isNumberInUse(traits, features)) continue;
      const form = buildForm(series, ending);
      if (traits.includes("unknown_length") && dependsOnVowelLength(series, form, features)) {
        continue;
      }
      const lowerCase = compose(removeLengthMarks(form));
      const written = traits.includes("proper") ? capitalize(lowerCase) : lowerCase;
      const endingStart = written.length - getLetters(ending.text).length;
      forms.set(`${formatTag(features)} ${written}`, {
        features,
        stem: written.slice(0, endingStart),
        ending: written.slice(endingStart),
      });
    }
  }
  return [...forms.values()];
}

/** The first expression that matches `Inflection.pattern` applies. */
const PATTERN_DESCRIPTIONS: [RegExp, string][] = [
  [/^first/, "I declinazione"],
  [/^second_contract/, "II declinazione contratta"],
  [/^second_attic/, "II declinazione attica"],
  [/^second/, "II declinazione"],
  [/^third/, "III declinazione"],
  [/^class1_contract/, "I classe, contratto"],
  [/^class1_attic/, "I classe, declinazione attica"],
  [/^class1_two/, "I classe a due uscite"],
  [/^class1/, "I classe a tre uscite"],
  [/^class2.*_one$/, "II classe a una uscita"],
  [/^class2.*_two$/, "II classe a due uscite"],
  [/^class2/, "II classe a tre uscite"],
  [/^verb_omega/, "coniugazione in -ω"],
  [/^verb_(alpha|eta)/, "contratto in -άω"],
  [/^verb_(epsilon|monosyllabic)/, "contratto in -έω"],
  [/^verb_omicron/, "contratto in -όω"],
  [/^verb_(know|defective)/, "verbo difettivo"],
  [/^verb_/, "coniugazione in -μι"],
];

export function describeGreekInflection({ pattern, traits }: Inflection): string | undefined {
  if (traits.includes("irregular")) return "declinazione irregolare";
  return PATTERN_DESCRIPTIONS.find(([expression]) => expression.test(pattern))?.[1];
}
