import type { Features } from "../../codes";
import { areFeaturesCompatible } from "../../tags";
import type { Inflection } from "../../types";
import { buildForm, type FormSeries } from "../form-series";
import { composeWord } from "../spelling";

function listForms(allSeries: FormSeries[], cell: Features): string[] {
  return allSeries
    .filter((series) => (series.features.degree ?? "pos") === cell.degree)
    .filter((series) => areFeaturesCompatible(series.features, cell))
    .flatMap((series, index) => {
      const ending = series.endings.find(({ features }) => areFeaturesCompatible(features, cell));
      if (ending === undefined) return [];
      const form = composeWord(buildForm(series, ending));
      return series.isRare && index > 0 ? `[${form}]` : form;
    });
}

/**
 * The adverb of an adjective: its genitive plural with -ς for -ν, the neuter singular of its
 * comparative and the neuter plural of its superlative.
 */
export function deriveAdverb(adjectiveSeries: FormSeries[]): Inflection | undefined {
  const [genitive] = listForms(adjectiveSeries, {
    degree: "pos",
    case: "gen",
    gender: "m",
    number: "pl",
  });
  if (genitive === undefined) return undefined;
  const neuter = { case: "acc", gender: "n" } as const;
  const comparatives = listForms(adjectiveSeries, { ...neuter, degree: "comp", number: "sg" });
  const superlatives = listForms(adjectiveSeries, { ...neuter, degree: "sup", number: "pl" });
  const positive = genitive.replace(/(.)ν$/u, "-$1ς");
  if (comparatives.length === 0) return { pattern: "adverb", stems: { "=": positive }, traits: [] };
  const stems = {
    "=pos": positive,
    "=comp": comparatives.join("/"),
    "=sup": superlatives.join("/"),
  };
  return { pattern: "adverb", stems, traits: [] };
}
