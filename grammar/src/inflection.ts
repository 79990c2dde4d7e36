import type { Language } from "./codes";
import { describeGreekInflection, inflectGreek } from "./greek/inflect";
import { describeLatinInflection, inflectLatin } from "./latin/inflect";
import type { InflectedForm, Inflection } from "./types";

type Inflector = {
  inflect: (inflection: Inflection, attestedForm?: string) => InflectedForm[];
  describe: (inflection: Inflection) => string | undefined;
};

const INFLECTORS: Record<Language, Inflector> = {
  la: { inflect: inflectLatin, describe: describeLatinInflection },
  grc: { inflect: inflectGreek, describe: describeGreekInflection },
};

/**
 * The whole table of a lemma. Variants of a cell are further entries with equal features.
 * `attestedForm` is the word of the text: it adds the rare part of the table to which it belongs.
 */
export function inflect(
  language: Language,
  inflection: Inflection,
  attestedForm?: string,
): InflectedForm[] {
  return INFLECTORS[language].inflect(inflection, attestedForm);
}

/** The declension, class or conjugation in school terms: "III declinazione". */
export function describeInflection(language: Language, inflection: Inflection): string | undefined {
  return INFLECTORS[language].describe(inflection);
}
