import type { Language } from "./codes";
import { describeGreekInflection, inflectGreek } from "./greek/inflect";
import { describeLatinInflection, inflectLatin } from "./latin/inflect";
import type { InflectedForm, Inflection } from "./types";

type Inflector = {
  inflect: (inflection: Inflection) => InflectedForm[];
  describe: (inflection: Inflection) => string | undefined;
};

const INFLECTORS: Record<Language, Inflector> = {
  la: { inflect: inflectLatin, describe: describeLatinInflection },
  grc: { inflect: inflectGreek, describe: describeGreekInflection },
};

/** The whole table of a lemma. Variants of a cell are further entries with equal features. */
export function inflect(language: Language, inflection: Inflection): InflectedForm[] {
  return INFLECTORS[language].inflect(inflection);
}

/** The declension, class or conjugation in school terms: "III declinazione". */
export function describeInflection(language: Language, inflection: Inflection): string | undefined {
  return INFLECTORS[language].describe(inflection);
}
