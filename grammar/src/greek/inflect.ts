// Runs in the app: nothing reachable from this file may import the lexicon.
import type { Features } from "../codes";
import { formatTag } from "../tags";
import type { InflectedForm, Inflection } from "../types";
import { countSyllables, getAccentPosition, hasLongUltima, listNuclei } from "./accent";
import { buildForm, type FormSeries, getCellFeatures, isCellReplaced } from "./form-series";
import { buildSeries, isNumberInUse } from "./lemma-series";
import { capitalize, composeWord, getLetters, removeLengthMarks } from "./spelling";
import { createWordKey, foldSpelling } from "./word-key";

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

/** A middle, a comparative or a variant that may not exist is shown only when a text has it. */
function selectShownSeries(allSeries: FormSeries[], attestedForm: string): FormSeries[] {
  const letters = getLetters(createWordKey(attestedForm));
  const attested = allSeries.filter(({ stem, endings }) => {
    const stemLetters = getLetters(foldSpelling(stem));
    return (
      letters.startsWith(stemLetters) &&
      endings.some(({ text }) => stemLetters + getLetters(text) === letters)
    );
  });
  const attestedStems = attested.every(({ isRare }) => isRare)
    ? attested.map(({ stem }) => stem)
    : [];
  return allSeries.filter(({ isRare, stem }) => !isRare || attestedStems.includes(stem));
}

export function inflectGreek(inflection: Inflection, attestedForm = ""): InflectedForm[] {
  const { traits } = inflection;
  const hasCommonGender = traits.includes("m") && traits.includes("f");
  const forms = new Map<string, InflectedForm>();
  for (const series of selectShownSeries(buildSeries(inflection), attestedForm)) {
    for (const ending of series.endings.filter(({ isRare }) => !isRare)) {
      const features = getCellFeatures(series, ending);
      if (isCellReplaced(series, features) || !isNumberInUse(traits, features)) continue;
      const form = buildForm(series, ending);
      if (traits.includes("unknown_length") && dependsOnVowelLength(series, form, features)) {
        continue;
      }
      if (hasCommonGender) delete features.gender;
      const lowerCase = composeWord(removeLengthMarks(form));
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
