// The forms built on the present stem: laud-, mon-, leg-, cap-, aud-.
import { derivePresentParticiple, FIRST_CLASS } from "./adjectives";
import {
  defineCell,
  defineTable,
  deriveTable,
  joinTables,
  markRare,
  type EndingTable,
} from "./ending-table";

const GERUND = defineTable(`
         | gen | dat | acc | abl
  gerund | i   | o   | um  | o
`);

/** The gerund and the gerundive. `infix` is "and" in the first conjugation. */
export function deriveGerundForms(infix: string): EndingTable {
  return joinTables(deriveTable(infix, GERUND), deriveTable(infix, FIRST_CLASS, "gerundive"));
}

export const FIRST = joinTables(
  defineTable(
    `
    act       | 1 sg | 2 sg | 3 sg | 1 pl   | 2 pl   | 3 pl
    ind pres  | o    | as   | at   | amus   | atis   | ant
    ind impf  | abam | abas | abat | abamus | abatis | abant
    ind fut   | abo  | abis | abit | abimus | abitis | abunt
    subj pres | em   | es   | et   | emus   | etis   | ent
    subj impf | arem | ares | aret | aremus | aretis | arent
    imp pres  |      | a    |      |        | ate    |
    imp fut   |      | ato  | ato  |        | atote  | anto
    `,
    `
    pass      | 1 sg | 2 sg           | 3 sg   | 1 pl   | 2 pl    | 3 pl
    ind pres  | or   | aris           | atur   | amur   | amini   | antur
    ind impf  | abar | abaris (abare) | abatur | abamur | abamini | abantur
    ind fut   | abor | aberis (abere) | abitur | abimur | abimini | abuntur
    subj pres | er   | eris (ere)     | etur   | emur   | emini   | entur
    subj impf | arer | areris (arere) | aretur | aremur | aremini | arentur
    imp pres  |      | are            |        |        | amini   |
    `,
  ),
  defineCell("inf pres act", "are"),
  defineCell("inf pres pass", "ari (arier)"),
  derivePresentParticiple("ans", "ant"),
  deriveGerundForms("and"),
);

export const SECOND = joinTables(
  defineTable(
    `
    act       | 1 sg | 2 sg | 3 sg | 1 pl   | 2 pl   | 3 pl
    ind pres  | eo   | es   | et   | emus   | etis   | ent
    ind impf  | ebam | ebas | ebat | ebamus | ebatis | ebant
    ind fut   | ebo  | ebis | ebit | ebimus | ebitis | ebunt
    subj pres | eam  | eas  | eat  | eamus  | eatis  | eant
    subj impf | erem | eres | eret | eremus | eretis | erent
    imp pres  |      | e    |      |        | ete    |
    imp fut   |      | eto  | eto  |        | etote  | ento
    `,
    `
    pass      | 1 sg | 2 sg           | 3 sg   | 1 pl   | 2 pl    | 3 pl
    ind pres  | eor  | eris (ere)     | etur   | emur   | emini   | entur
    ind impf  | ebar | ebaris (ebare) | ebatur | ebamur | ebamini | ebantur
    ind fut   | ebor | eberis (ebere) | ebitur | ebimur | ebimini | ebuntur
    subj pres | ear  | earis (eare)   | eatur  | eamur  | eamini  | eantur
    subj impf | erer | ereris (erere) | eretur | eremur | eremini | erentur
    imp pres  |      | ere            |        |        | emini   |
    `,
  ),
  defineCell("inf pres act", "ere"),
  defineCell("inf pres pass", "eri (erier)"),
  derivePresentParticiple("ens", "ent"),
  deriveGerundForms("end"),
);

export const THIRD = joinTables(
  defineTable(
    `
    act       | 1 sg | 2 sg | 3 sg | 1 pl   | 2 pl   | 3 pl
    ind pres  | o    | is   | it   | imus   | itis   | unt
    ind impf  | ebam | ebas | ebat | ebamus | ebatis | ebant
    ind fut   | am   | es   | et   | emus   | etis   | ent
    subj pres | am   | as   | at   | amus   | atis   | ant
    subj impf | erem | eres | eret | eremus | eretis | erent
    imp pres  |      | e    |      |        | ite    |
    imp fut   |      | ito  | ito  |        | itote  | unto
    `,
    `
    pass      | 1 sg | 2 sg           | 3 sg   | 1 pl   | 2 pl    | 3 pl
    ind pres  | or   | eris           | itur   | imur   | imini   | untur
    ind impf  | ebar | ebaris (ebare) | ebatur | ebamur | ebamini | ebantur
    ind fut   | ar   | eris (ere)     | etur   | emur   | emini   | entur
    subj pres | ar   | aris (are)     | atur   | amur   | amini   | antur
    subj impf | erer | ereris (erere) | eretur | eremur | eremini | erentur
    imp pres  |      | ere            |        |        | imini   |
    `,
  ),
  defineCell("inf pres act", "ere"),
  defineCell("inf pres pass", "i (ier)"),
  derivePresentParticiple("ens", "ent"),
  deriveGerundForms("end"),
  markRare(deriveGerundForms("und")),
);

export const MIXED = joinTables(
  defineTable(
    `
    act       | 1 sg  | 2 sg  | 3 sg  | 1 pl    | 2 pl    | 3 pl
    ind pres  | io    | is    | it    | imus    | itis    | iunt
    ind impf  | iebam | iebas | iebat | iebamus | iebatis | iebant
    ind fut   | iam   | ies   | iet   | iemus   | ietis   | ient
    subj pres | iam   | ias   | iat   | iamus   | iatis   | iant
    subj impf | erem  | eres  | eret  | eremus  | eretis  | erent
    imp pres  |       | e     |       |         | ite     |
    imp fut   |       | ito   | ito   |         | itote   | iunto
    `,
    `
    pass      | 1 sg  | 2 sg             | 3 sg    | 1 pl    | 2 pl     | 3 pl
    ind pres  | ior   | eris             | itur    | imur    | imini    | iuntur
    ind impf  | iebar | iebaris (iebare) | iebatur | iebamur | iebamini | iebantur
    ind fut   | iar   | ieris (iere)     | ietur   | iemur   | iemini   | ientur
    subj pres | iar   | iaris (iare)     | iatur   | iamur   | iamini   | iantur
    subj impf | erer  | ereris (erere)   | eretur  | eremur  | eremini  | erentur
    imp pres  |       | ere              |         |         | imini    |
    `,
  ),
  defineCell("inf pres act", "ere"),
  defineCell("inf pres pass", "i (ier)"),
  derivePresentParticiple("iens", "ient"),
  deriveGerundForms("iend"),
  markRare(deriveGerundForms("iund")),
);

export const FOURTH = joinTables(
  defineTable(
    `
    act       | 1 sg  | 2 sg  | 3 sg  | 1 pl    | 2 pl    | 3 pl
    ind pres  | io    | is    | it    | imus    | itis    | iunt
    ind impf  | iebam | iebas | iebat | iebamus | iebatis | iebant
    ind fut   | iam   | ies   | iet   | iemus   | ietis   | ient
    subj pres | iam   | ias   | iat   | iamus   | iatis   | iant
    subj impf | irem  | ires  | iret  | iremus  | iretis  | irent
    imp pres  |       | i     |       |         | ite     |
    imp fut   |       | ito   | ito   |         | itote   | iunto
    `,
    `
    pass      | 1 sg  | 2 sg             | 3 sg    | 1 pl    | 2 pl     | 3 pl
    ind pres  | ior   | iris             | itur    | imur    | imini    | iuntur
    ind impf  | iebar | iebaris (iebare) | iebatur | iebamur | iebamini | iebantur
    ind fut   | iar   | ieris (iere)     | ietur   | iemur   | iemini   | ientur
    subj pres | iar   | iaris (iare)     | iatur   | iamur   | iamini   | iantur
    subj impf | irer  | ireris (irere)   | iretur  | iremur  | iremini  | irentur
    imp pres  |       | ire              |         |         | imini    |
    `,
  ),
  defineCell("inf pres act", "ire"),
  defineCell("inf pres pass", "iri (irier)"),
  derivePresentParticiple("iens", "ient"),
  deriveGerundForms("iend"),
  markRare(deriveGerundForms("iund")),
  defineTable(`
    act      | 1 sg   | 2 sg   | 3 sg   | 1 pl     | 2 pl     | 3 pl
    ind impf | (ibam) | (ibas) | (ibat) | (ibamus) | (ibatis) | (ibant)
  `),
);
