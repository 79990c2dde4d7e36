import { defineTable, replaceCells } from "./ending-table";

export const EGO = defineTable(`
      | sg                  | pl
  nom | ego (egomet)        | nos (nosmet)
  gen | mei                 | nostri nostrum
  dat | mihi (mi) (mihimet) | nobis (nobismet)
  acc | me (memet)          | nos (nosmet)
  abl | me (memet)          | nobis (nobismet)
`);

export const TU = defineTable(`
      | sg                  | pl
  nom | tu (tute) (tutemet) | vos (vosmet)
  gen | tui                 | vestri vestrum
  dat | tibi (tibimet)      | vobis (vobismet)
  acc | te (tete) (temet)   | vos (vosmet)
  voc | tu                  | vos
  abl | te (tete) (temet)   | vobis (vobismet)
`);

export const SUI = defineTable(`
      | sg              | pl
  gen | sui             | sui
  dat | sibi (sibimet)  | sibi (sibimet)
  acc | se sese (semet) | se sese (semet)
  abl | se sese (semet) | se sese (semet)
`);

/** unus, solus, totus, nullus, alter, uter, ipse */
export const PRONOMINAL = defineTable(`
      | m sg | f sg | n sg | m pl | f pl | n pl
  nom | us   | a    | um   | i    | ae   | a
  gen | ius  | ius  | ius  | orum | arum | orum
  dat | i    | i    | i    | is   | is   | is
  acc | um   | am   | um   | os   | as   | a
  abl | o    | a    | o    | is   | is   | is
`);

/** ille, iste, alius */
export const ILLE = replaceCells(
  PRONOMINAL,
  `
  sg  | m | n
  nom | e | ud
  acc |   | ud
  `,
);

export const HIC = defineTable(`
      | m sg            | f sg            | n sg            | m pl        | f pl        | n pl
  nom | hic (hice)      | haec            | hoc             | hi          | hae         | haec
  gen | huius (huiusce) | huius (huiusce) | huius (huiusce) | horum       | harum       | horum
  dat | huic            | huic            | huic            | his (hisce) | his (hisce) | his (hisce)
  acc | hunc            | hanc            | hoc             | hos (hosce) | has (hasce) | haec
  abl | hoc             | hac             | hoc             | his (hisce) | his (hisce) | his (hisce)
`);

export const IS = defineTable(`
      | m sg | f sg | n sg | m pl         | f pl         | n pl
  nom | is   | ea   | id   | ii ei (i)    | eae          | ea
  gen | eius | eius | eius | eorum        | earum        | eorum
  dat | ei   | ei   | ei   | iis eis (is) | iis eis (is) | iis eis (is)
  acc | eum  | eam  | id   | eos          | eas          | ea
  abl | eo   | ea   | eo   | iis eis (is) | iis eis (is) | iis eis (is)
`);

/** Before the suffix -dem. */
export const IDEM = replaceCells(
  IS,
  `
  sg  | m | n
  nom | i | i
  acc |   | i
  `,
);

export const QUI = defineTable(`
      | m sg           | f sg           | n sg           | m pl          | f pl          | n pl
  nom | qui            | quae           | quod           | qui           | quae          | quae
  gen | cuius (quoius) | cuius (quoius) | cuius (quoius) | quorum        | quarum        | quorum
  dat | cui (quoi)     | cui (quoi)     | cui (quoi)     | quibus (quis) | quibus (quis) | quibus (quis)
  acc | quem           | quam           | quod           | quos          | quas          | quae
  abl | quo (qui)      | qua            | quo (qui)      | quibus (quis) | quibus (quis) | quibus (quis)
`);

/** The rare variants are the adjectival forms and the indefinite after si, nisi, ne, num. */
export const QUIS = replaceCells(
  QUI,
  `
      | m sg       | f sg              | n sg        | n pl
  nom | quis (qui) | quis (quae) (qua) | quid (quod) | quae (qua)
  acc |            | quem (quam)       | quid (quod) | quae (qua)
  `,
);

/** Before the suffixes -que, -nam, -piam. */
export const QUISQUE = replaceCells(
  QUI,
  `
  sg  | m          | n
  nom | quis (qui) | quid quod (quic)
  acc |            | quid quod (quic)
  `,
);

/** Before the suffixes -dam, -vis, -libet. */
export const QUIDAM = replaceCells(
  QUI,
  `
  sg  | n
  nom | quid quod
  acc | quid quod
  `,
);

/** After ali-, ec-, num-, si-. */
export const ALIQUIS = replaceCells(
  QUI,
  `
      | m sg     | f sg       | n sg      | n pl
  nom | quis qui | qua (quae) | quid quod | qua
  acc |          |            | quid quod | qua
  `,
);

export const QUISQUAM = defineTable(`
  sg  | m                      | f         | n
  nom | quisquam               | quisquam  | quicquam quidquam
  gen | cuiusquam (quoiusquam) | cuiusquam | cuiusquam
  dat | cuiquam (quoiquam)     | cuiquam   | cuiquam
  acc | quemquam               | quemquam  | quicquam quidquam
  abl | quoquam                | quoquam   | quoquam
`);

export const QUISQUIS = defineTable(`
  sg  | m          | f        | n
  nom | quisquis   | quisquis | quidquid quicquid
  acc | (quemquem) |          | quidquid quicquid
  abl | quoquo     | (quaqua) | quoquo
`);

export const UNUSQUISQUE = defineTable(`
  sg  | m             | f             | n
  nom | unusquisque   | unaquaeque    | unumquidque unumquodque
  gen | uniuscuiusque | uniuscuiusque | uniuscuiusque
  dat | unicuique     | unicuique     | unicuique
  acc | unumquemque   | unamquamque   | unumquidque unumquodque
  abl | unoquoque     | unaquaque     | unoquoque
`);

/** duo, ambo */
export const DUO = defineTable(`
  pl  | m         | f    | n
  nom | o         | ae   | o
  gen | orum (um) | arum | orum (um)
  dat | obus      | abus | obus
  acc | os o      | as   | o
  abl | obus      | abus | obus
`);
