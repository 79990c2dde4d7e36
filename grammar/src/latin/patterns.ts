import * as adjectives from "./endings/adjectives";
import * as conjugations from "./endings/conjugations";
import { defineCell, deriveTable, joinTables, type EndingTable } from "./endings/ending-table";
import * as irregularVerbs from "./endings/irregular-verbs";
import * as nouns from "./endings/nouns";
import { FUTURE_PARTICIPLE, PERFECT, SUPINE_SYSTEM } from "./endings/perfect-system";
import * as pronouns from "./endings/pronouns";

/** `tables` holds the endings that follow each key of `Inflection.stems`. */
export type Pattern = { description?: string; tables: Record<string, EndingTable> };

function defineFirstDeclension(stem: EndingTable): Pattern {
  return { description: "I declinazione", tables: { stem, greek: nouns.FIRST_GREEK_VARIANTS } };
}

function defineSecondDeclension(stem: EndingTable): Pattern {
  return {
    description: "II declinazione",
    tables: {
      nominative: nouns.NOMINATIVE,
      stem,
      contracted: nouns.CONTRACTED_GENITIVE,
      greek: nouns.SECOND_GREEK_VARIANTS,
    },
  };
}

function defineThirdDeclension(nominative: EndingTable, stem: EndingTable): Pattern {
  return {
    description: "III declinazione",
    tables: {
      nominative,
      stem,
      greek: nouns.THIRD_GREEK_VARIANTS,
      "greek-es": nouns.THIRD_GREEK_ES_VARIANTS,
    },
  };
}

const IRREGULAR_DEGREES = {
  comparative: adjectives.COMPARATIVE,
  superlative: adjectives.SUPERLATIVE,
};

function defineAdjective(description: string, ...positive: EndingTable[]): Pattern {
  const nominative = deriveTable("", adjectives.ONE_ENDING_NOMINATIVE, "pos");
  const stem = joinTables(
    deriveTable("", joinTables(...positive), "pos"),
    adjectives.REGULAR_COMPARATIVE,
    adjectives.REGULAR_SUPERLATIVE,
  );
  return { description, tables: { nominative, stem, ...IRREGULAR_DEGREES } };
}

function defineAdjectiveInEr(description: string, ...positive: EndingTable[]): Pattern {
  const nominative = joinTables(
    deriveTable("", adjectives.MASCULINE_NOMINATIVE, "pos"),
    adjectives.ER_SUPERLATIVE,
  );
  const stem = joinTables(
    deriveTable("", joinTables(...positive), "pos"),
    adjectives.REGULAR_COMPARATIVE,
  );
  return { description, tables: { nominative, stem, ...IRREGULAR_DEGREES } };
}

/** absens, praesens: sum itself has no present participle. */
const SUPPLIED_PARTICIPLE = adjectives.derivePresentParticiple("ens", "ent");

function defineVerb(description: string, present?: EndingTable): Pattern {
  return {
    description,
    tables: {
      ...(present && { present }),
      perfect: PERFECT,
      supine: SUPINE_SYSTEM,
      future: FUTURE_PARTICIPLE,
      participle: SUPPLIED_PARTICIPLE,
    },
  };
}

export const PATTERNS: Record<string, Pattern> = {
  noun1: defineFirstDeclension(nouns.FIRST),
  "noun1-e": defineFirstDeclension(nouns.FIRST_GREEK_E),
  "noun1-es": defineFirstDeclension(nouns.FIRST_GREEK_ES),
  "noun1-as": defineFirstDeclension(nouns.FIRST_GREEK_AS),
  noun2: defineSecondDeclension(nouns.SECOND),
  "noun2-er": defineSecondDeclension(nouns.SECOND_OBLIQUE),
  "noun2-um": defineSecondDeclension(nouns.SECOND_NEUTER),
  "noun2-os": defineSecondDeclension(nouns.SECOND_GREEK_OS),
  "noun2-on": defineSecondDeclension(nouns.SECOND_GREEK_ON),
  "noun2-eus": defineSecondDeclension(nouns.SECOND_GREEK_EUS),
  noun3: defineThirdDeclension(nouns.NOMINATIVE, nouns.THIRD),
  "noun3-i": defineThirdDeclension(nouns.NOMINATIVE, nouns.THIRD_I_STEM),
  "noun3-neuter": defineThirdDeclension(nouns.NEUTER_NOMINATIVE, nouns.THIRD_NEUTER),
  "noun3-neuter-i": defineThirdDeclension(nouns.NEUTER_NOMINATIVE, nouns.THIRD_NEUTER_I_STEM),
  noun4: { description: "IV declinazione", tables: { stem: nouns.FOURTH } },
  "noun4-u": { description: "IV declinazione", tables: { stem: nouns.FOURTH_NEUTER } },
  noun5: { description: "V declinazione", tables: { stem: nouns.FIFTH } },
  domus: { description: "IV declinazione, con forme della II", tables: { stem: nouns.DOMUS } },
  vis: { description: "III declinazione, difettivo", tables: { stem: nouns.VIS } },
  respublica: { description: "nome composto", tables: { stem: nouns.RESPUBLICA } },

  adj1: defineAdjective("I classe", adjectives.FIRST_CLASS, adjectives.FIRST_CLASS_ADVERB),
  "adj1-er": defineAdjectiveInEr(
    "I classe",
    adjectives.FIRST_CLASS_OBLIQUE,
    adjectives.FIRST_CLASS_ADVERB,
  ),
  "adj2-three": defineAdjectiveInEr(
    "II classe a tre uscite",
    adjectives.THREE_ENDINGS,
    adjectives.SECOND_CLASS_ADVERB,
  ),
  "adj2-two": defineAdjective(
    "II classe a due uscite",
    adjectives.TWO_ENDINGS,
    adjectives.SECOND_CLASS_ADVERB,
  ),
  "adj2-one": defineAdjective(
    "II classe a una uscita",
    adjectives.ONE_ENDING,
    adjectives.SECOND_CLASS_ADVERB,
  ),
  "adj2-consonant": defineAdjective("II classe a una uscita", adjectives.CONSONANT_STEM),
  comparative: { description: "comparativo senza grado positivo", tables: IRREGULAR_DEGREES },
  multus: {
    description: "I classe",
    tables: {
      stem: deriveTable("", adjectives.FIRST_CLASS, "pos"),
      comparative: deriveTable("", adjectives.PLUS, "comp"),
      superlative: adjectives.SUPERLATIVE,
    },
  },
  adverb: {
    tables: {
      stem: defineCell("pos", "-"),
      comparative: defineCell("comp", "-"),
      superlative: defineCell("sup", "-"),
    },
  },

  ego: { tables: { stem: pronouns.EGO } },
  tu: { tables: { stem: pronouns.TU } },
  sui: { tables: { stem: pronouns.SUI } },
  pronominal: { description: "declinazione pronominale", tables: { stem: pronouns.PRONOMINAL } },
  ille: { description: "declinazione pronominale", tables: { stem: pronouns.ILLE } },
  hic: { tables: { stem: pronouns.HIC } },
  is: { tables: { stem: pronouns.IS } },
  idem: { tables: { stem: pronouns.IDEM } },
  qui: { tables: { stem: pronouns.QUI } },
  quis: { tables: { stem: pronouns.QUIS } },
  quisque: { tables: { stem: pronouns.QUISQUE } },
  quidam: { tables: { stem: pronouns.QUIDAM } },
  aliquis: { tables: { stem: pronouns.ALIQUIS } },
  quisquam: { tables: { stem: pronouns.QUISQUAM } },
  quisquis: { tables: { stem: pronouns.QUISQUIS } },
  unusquisque: { tables: { stem: pronouns.UNUSQUISQUE } },
  duo: { tables: { stem: pronouns.DUO } },
  /** Every form is listed in the entry: nemo, sponte. */
  defective: { description: "difettivo", tables: {} },

  verb1: defineVerb("I coniugazione", conjugations.FIRST),
  verb2: defineVerb("II coniugazione", conjugations.SECOND),
  verb3: defineVerb("III coniugazione", conjugations.THIRD),
  "verb3-io": defineVerb("coniugazione mista (III in -io)", conjugations.MIXED),
  verb4: defineVerb("IV coniugazione", conjugations.FOURTH),
  sum: defineVerb("verbo anomalo", irregularVerbs.SUM),
  prosum: defineVerb("verbo anomalo", irregularVerbs.PROSUM),
  possum: defineVerb("verbo anomalo", irregularVerbs.POSSUM),
  eo: defineVerb("verbo anomalo", irregularVerbs.EO),
  fero: defineVerb("verbo anomalo", irregularVerbs.FERO),
  fio: defineVerb("verbo anomalo", irregularVerbs.FIO),
  volo: defineVerb("verbo anomalo", irregularVerbs.VOLO),
  nolo: defineVerb("verbo anomalo", irregularVerbs.NOLO),
  malo: defineVerb("verbo anomalo", irregularVerbs.MALO),
  aio: defineVerb("verbo difettivo", irregularVerbs.AIO),
  inquam: defineVerb("verbo difettivo", irregularVerbs.INQUAM),
  "perfect-only": defineVerb("verbo difettivo"),
};
