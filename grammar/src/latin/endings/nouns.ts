import { defineCell, defineTable, joinTables, replaceCells } from "./ending-table";

export const FIRST = defineTable(`
      | sg      | pl
  nom | a       | ae
  gen | ae (ai) | arum (um)
  dat | ae      | is
  acc | am      | as
  voc | a       | ae
  abl | a       | is
  loc | ae      | is
`);

/** epitome, -es */
export const FIRST_GREEK_E = replaceCells(
  FIRST,
  `
     | nom   | gen     | acc     | voc | abl
  sg | e (a) | es (ae) | en (am) | e   | e (a)
  `,
);

/** Anchises, -ae */
export const FIRST_GREEK_ES = replaceCells(
  FIRST,
  `
     | nom    | acc          | voc   | abl
  sg | es (a) | en (am) (em) | e (a) | e (a)
  `,
);

/** Aeneas, -ae */
export const FIRST_GREEK_AS = replaceCells(
  FIRST,
  `
     | nom | acc
  sg | as  | am an
  `,
);

/** puer, ager, vir: the nominative and vocative singular are a stem of their own. */
export const SECOND_OBLIQUE = defineTable(`
      | sg      | pl
  nom |         | i
  gen | i       | orum (um)
  dat | o       | is
  acc | um (om) | os
  voc |         | i
  abl | o       | is
  loc | i       | is
`);

export const SECOND = replaceCells(
  SECOND_OBLIQUE,
  `
     | nom | voc
  sg | us  | e
  `,
);

export const SECOND_NEUTER = defineTable(`
      | sg      | pl
  nom | um (om) | a
  gen | i       | orum (um)
  dat | o       | is
  acc | um (om) | a
  voc | um      | a
  abl | o       | is
  loc | i       | is
`);

/** Delos, -i */
export const SECOND_GREEK_OS = replaceCells(
  SECOND,
  `
     | nom     | acc
  sg | os (us) | on um
  `,
);

/** Ilion, -i */
export const SECOND_GREEK_ON = replaceCells(
  SECOND_NEUTER,
  `
     | nom     | acc     | voc
  sg | on (um) | on (um) | on
  `,
);

/** Orpheus, -i */
export const SECOND_GREEK_EUS = replaceCells(
  SECOND,
  `
     | gen    | dat   | acc  | voc
  sg | i (os) | o (i) | um a | u
  `,
);

/** consili for consilii */
export const CONTRACTED_GENITIVE = defineCell("gen sg", "(-)");

export const NOMINATIVE = defineTable(`
     | nom | voc
  sg | -   | -
`);

export const NEUTER_NOMINATIVE = joinTables(NOMINATIVE, defineCell("acc sg", "-"));

/** consul, consulis */
export const THIRD = defineTable(`
      | sg    | pl
  nom |       | es
  gen | is    | um (ium)
  dat | i     | ibus
  acc | em    | es
  voc |       | es
  abl | e     | ibus
  loc | i (e) | ibus
`);

/** civis, civis; urbs, urbis */
export const THIRD_I_STEM = replaceCells(
  THIRD,
  `
      | sg      | pl
  gen |         | ium (um)
  acc | em (im) | es (is)
  abl | e (i)   |
  `,
);

/** nomen, nominis */
export const THIRD_NEUTER = defineTable(`
      | sg    | pl
  nom |       | a
  gen | is    | um (ium)
  dat | i     | ibus
  acc |       | a
  voc |       | a
  abl | e     | ibus
  loc | i (e) |
`);

/** mare, maris; animal, animalis */
export const THIRD_NEUTER_I_STEM = defineTable(`
      | sg    | pl
  nom |       | ia
  gen | is    | ium (um) (iorum)
  dat | i     | ibus
  acc |       | ia
  voc |       | ia
  abl | i (e) | ibus
`);

/** Greek endings that names and loanwords take beside the Latin ones. */
export const FIRST_GREEK_VARIANTS = defineCell("acc sg", "(an)");

export const SECOND_GREEK_VARIANTS = defineTable(`
     | nom  | acc
  sg | (os) | (on)
`);

export const THIRD_GREEK_VARIANTS = defineTable(`
      | sg            | pl
  gen | (os) (eos)    | (on)
  acc | (a) (in) (im) | (as)
`);

/** Socrates, -is */
export const THIRD_GREEK_ES_VARIANTS = defineTable(`
     | gen | acc       | voc
  sg | (i) | (en) (ea) | (e)
`);

export const FOURTH = defineTable(`
      | sg     | pl
  nom | us     | us
  gen | us     | uum (um)
  dat | ui (u) | ibus (ubus)
  acc | um     | us
  voc | us     | us
  abl | u      | ibus (ubus)
`);

export const FOURTH_NEUTER = defineTable(`
      | sg     | pl
  nom | u      | ua
  gen | us     | uum
  dat | u (ui) | ibus (ubus)
  acc | u      | ua
  voc | u      | ua
  abl | u      | ibus (ubus)
`);

export const FIFTH = defineTable(`
      | sg     | pl
  nom | es     | es
  gen | ei (e) | erum
  dat | ei     | ebus
  acc | em     | es
  voc | es     | es
  abl | e      | ebus
`);

export const DOMUS = defineTable(`
      | sg     | pl
  nom | us     | us
  gen | us (i) | uum orum
  dat | ui (o) | ibus
  acc | um     | os us
  voc | us     | us
  abl | o (u)  | ibus
  loc | i (ui) |
`);

export const VIS = defineTable(`
      | sg  | pl
  nom | vis | vires
  gen |     | virium
  dat |     | viribus
  acc | vim | vires (viris)
  voc | vis | vires
  abl | vi  | viribus
`);

export const RESPUBLICA = defineTable(`
      | sg          | pl
  nom | respublica  | respublicae
  gen | reipublicae | rerumpublicarum
  dat | reipublicae | rebuspublicis
  acc | rempublicam | respublicas
  voc | respublica  | respublicae
  abl | republica   | rebuspublicis
`);
