import {
  defineCell,
  defineTable,
  deriveTable,
  joinTables,
  markRare,
  replaceCells,
  type EndingTable,
} from "./ending-table";

/** pulcher, miser, acer: the masculine nominative and vocative singular are a stem of their own. */
export const MASCULINE_NOMINATIVE = defineTable(`
       | nom | voc
  m sg | -   | -
`);

export const FIRST_CLASS_OBLIQUE = defineTable(`
      | m sg | f sg | n sg | m pl      | f pl | n pl
  nom |      | a    | um   | i         | ae   | a
  gen | i    | ae   | i    | orum (um) | arum | orum
  dat | o    | ae   | o    | is        | is   | is
  acc | um   | am   | um   | os        | as   | a
  voc |      | a    | um   | i         | ae   | a
  abl | o    | a    | o    | is        | is   | is
`);

export const FIRST_CLASS = replaceCells(
  FIRST_CLASS_OBLIQUE,
  `
       | nom | voc
  m sg | us  | e
  `,
);

export const THREE_ENDINGS = defineTable(`
      | m sg | f sg | n sg | m pl     | f pl     | n pl
  nom | (is) | is   | e    | es       | es       | ia
  gen | is   | is   | is   | ium (um) | ium (um) | ium (um)
  dat | i    | i    | i    | ibus     | ibus     | ibus
  acc | em   | em   | e    | es (is)  | es (is)  | ia
  voc |      | is   | e    | es       | es       | ia
  abl | i    | i    | i    | ibus     | ibus     | ibus
`);

export const TWO_ENDINGS = replaceCells(
  THREE_ENDINGS,
  `
       | nom | voc
  m sg | is  | is
  `,
);

export const ONE_ENDING_NOMINATIVE = defineTable(`
  sg  | m | f | n
  nom | - | - | -
  acc |   |   | -
  voc | - | - | -
`);

export const ONE_ENDING = defineTable(`
      | m sg  | f sg  | n sg  | m pl     | f pl     | n pl
  nom |       |       |       | es       | es       | ia
  gen | is    | is    | is    | ium (um) | ium (um) | ium (um)
  dat | i     | i     | i     | ibus     | ibus     | ibus
  acc | em    | em    |       | es (is)  | es (is)  | ia
  voc |       |       |       | es       | es       | ia
  abl | i (e) | i (e) | i (e) | ibus     | ibus     | ibus
`);

/** vetus, dives, pauper, and every comparative */
export const CONSONANT_STEM = defineTable(`
      | m sg  | f sg  | n sg  | m pl    | f pl    | n pl
  nom |       |       |       | es      | es      | a
  gen | is    | is    | is    | um      | um      | um
  dat | i     | i     | i     | ibus    | ibus    | ibus
  acc | em    | em    |       | es (is) | es (is) | a
  voc |       |       |       | es      | es      | a
  abl | e (i) | e (i) | e (i) | ibus    | ibus    | ibus
`);

/** Follows pl-. The singular is a neuter noun. */
export const PLUS = defineTable(`
      | n sg  | m pl        | f pl        | n pl
  nom | us    | ures        | ures        | ura
  gen | uris  | urium       | urium       | urium
  dat |       | uribus      | uribus      | uribus
  acc | us    | ures (uris) | ures (uris) | ura
  abl | (ure) | uribus      | uribus      | uribus
`);

const COMPARATIVE_NOMINATIVE = defineTable(`
  comp sg | m  | f  | n
  nom     | or | or | us
  acc     |    |    | us
  voc     | or | or | us
`);

/** An adjective's cell without a case is its adverb: alte, altius, altissime. */
export const FIRST_CLASS_ADVERB = defineCell("", "(e) (iter)");
export const SECOND_CLASS_ADVERB = defineCell("", "(iter) (ter) (er)");

/** Follows alti-, mai-, min-. */
export const COMPARATIVE = joinTables(
  COMPARATIVE_NOMINATIVE,
  deriveTable("or", CONSONANT_STEM, "comp"),
  defineCell("comp", "(us)"),
);

/** Follows altissim-, optim-. */
export const SUPERLATIVE = joinTables(
  deriveTable("", FIRST_CLASS, "sup"),
  defineCell("sup", "(e)"),
);

export const REGULAR_COMPARATIVE = deriveTable("i", COMPARATIVE);

export const REGULAR_SUPERLATIVE = deriveTable("issim", SUPERLATIVE);

/** Follows the nominative in -er. */
export const ER_SUPERLATIVE = deriveTable("rim", SUPERLATIVE);

/** A participle used as an adjective can be compared: doctior, amantissimus. */
export const PARTICIPLE_DEGREES = markRare(joinTables(REGULAR_COMPARATIVE, REGULAR_SUPERLATIVE));

const PARTICIPLE_OBLIQUE = replaceCells(
  ONE_ENDING,
  `
  sg  | m   | f   | n
  abl | e i | e i | e i
  `,
);

/** `nominative` is "ans" and `obliqueInfix` "ant" in the first conjugation. */
export function derivePresentParticiple(nominative: string, obliqueInfix: string): EndingTable {
  return joinTables(
    deriveTable(nominative, ONE_ENDING_NOMINATIVE, "part pres act"),
    deriveTable(obliqueInfix, joinTables(PARTICIPLE_OBLIQUE, PARTICIPLE_DEGREES), "part pres act"),
  );
}
