// The present system of the anomalous and defective verbs. A compound's stem is its prefix.
import { derivePresentParticiple } from "./adjectives";
import { deriveGerundForms } from "./conjugations";
import { defineCell, defineTable, joinTables, mapTable, markRare } from "./ending-table";

export const SUM = joinTables(
  defineTable(`
    act       | 1 sg          | 2 sg          | 3 sg          | 1 pl    | 2 pl    | 3 pl
    ind pres  | sum           | es            | est           | sumus   | estis   | sunt
    ind impf  | eram          | eras          | erat          | eramus  | eratis  | erant
    ind fut   | ero           | eris          | erit          | erimus  | eritis  | erunt
    subj pres | sim (siem)    | sis (sies)    | sit (siet)    | simus   | sitis   | sint (sient)
    subj impf | essem (forem) | esses (fores) | esset (foret) | essemus | essetis | essent (forent)
    imp pres  |               | es            |               |         | este    |
    imp fut   |               | esto          | esto          |         | estote  | sunto
  `),
  defineCell("inf pres act", "esse"),
  defineCell("inf fut act", "(fore)"),
);

/** pro- keeps its old d before a vowel: prosum, prodes. */
export const PROSUM = mapTable(SUM, (ending) => ({
  ...ending,
  text: ending.text.replace(/^e/, "de"),
}));

export const POSSUM = joinTables(
  defineTable(`
    act       | 1 sg    | 2 sg    | 3 sg    | 1 pl      | 2 pl      | 3 pl
    ind pres  | possum  | potes   | potest  | possumus  | potestis  | possunt
    ind impf  | poteram | poteras | poterat | poteramus | poteratis | poterant
    ind fut   | potero  | poteris | poterit | poterimus | poteritis | poterunt
    subj pres | possim  | possis  | possit  | possimus  | possitis  | possint
    subj impf | possem  | posses  | posset  | possemus  | possetis  | possent
  `),
  defineCell("inf pres act", "posse"),
);

export const EO = joinTables(
  defineTable(
    `
    act       | 1 sg | 2 sg | 3 sg | 1 pl   | 2 pl   | 3 pl
    ind pres  | eo   | is   | it   | imus   | itis   | eunt
    ind impf  | ibam | ibas | ibat | ibamus | ibatis | ibant
    ind fut   | ibo  | ibis | ibit | ibimus | ibitis | ibunt
    subj pres | eam  | eas  | eat  | eamus  | eatis  | eant
    subj impf | irem | ires | iret | iremus | iretis | irent
    imp pres  |      | i    |      |        | ite    |
    imp fut   |      | ito  | ito  |        | itote  | eunto
    `,
    `
    pass      | 1 sg | 2 sg           | 3 sg   | 1 pl   | 2 pl    | 3 pl
    ind pres  | eor  | iris           | itur   | imur   | imini   | euntur
    ind impf  | ibar | ibaris (ibare) | ibatur | ibamur | ibamini | ibantur
    ind fut   | ibor | iberis (ibere) | ibitur | ibimur | ibimini | ibuntur
    subj pres | ear  | earis (eare)   | eatur  | eamur  | eamini  | eantur
    subj impf | irer | ireris (irere) | iretur | iremur | iremini | irentur
    imp pres  |      | ire            |        |        | imini   |
    `,
  ),
  defineCell("inf pres act", "ire"),
  defineCell("inf pres pass", "iri"),
  derivePresentParticiple("iens", "eunt"),
  deriveGerundForms("eund"),
);

/** Follows fer-. */
export const FERO = joinTables(
  defineTable(
    `
    act       | 1 sg | 2 sg | 3 sg | 1 pl   | 2 pl   | 3 pl
    ind pres  | o    | s    | t    | imus   | tis    | unt
    ind impf  | ebam | ebas | ebat | ebamus | ebatis | ebant
    ind fut   | am   | es   | et   | emus   | etis   | ent
    subj pres | am   | as   | at   | amus   | atis   | ant
    subj impf | rem  | res  | ret  | remus  | retis  | rent
    imp pres  |      | -    |      |        | te     |
    imp fut   |      | to   | to   |        | tote   | unto
    `,
    `
    pass      | 1 sg | 2 sg           | 3 sg   | 1 pl   | 2 pl    | 3 pl
    ind pres  | or   | ris            | tur    | imur   | imini   | untur
    ind impf  | ebar | ebaris (ebare) | ebatur | ebamur | ebamini | ebantur
    ind fut   | ar   | eris (ere)     | etur   | emur   | emini   | entur
    subj pres | ar   | aris (are)     | atur   | amur   | amini   | antur
    subj impf | rer  | reris (rere)   | retur  | remur  | remini  | rentur
    imp pres  |      | re             |        |        | imini   |
    `,
  ),
  defineCell("inf pres act", "re"),
  defineCell("inf pres pass", "ri"),
  derivePresentParticiple("ens", "ent"),
  deriveGerundForms("end"),
  markRare(deriveGerundForms("und")),
);

/** Follows f-. */
export const FIO = joinTables(
  defineTable(`
    act       | 1 sg  | 2 sg  | 3 sg  | 1 pl    | 2 pl    | 3 pl
    ind pres  | io    | is    | it    | imus    | itis    | iunt
    ind impf  | iebam | iebas | iebat | iebamus | iebatis | iebant
    ind fut   | iam   | ies   | iet   | iemus   | ietis   | ient
    subj pres | iam   | ias   | iat   | iamus   | iatis   | iant
    subj impf | ierem | ieres | ieret | ieremus | ieretis | ierent
    imp pres  |       | i     |       |         | ite     |
  `),
  defineCell("inf pres act", "ieri"),
);

export const VOLO = joinTables(
  defineTable(`
    act       | 1 sg    | 2 sg    | 3 sg    | 1 pl      | 2 pl      | 3 pl
    ind pres  | volo    | vis     | vult    | volumus   | vultis    | volunt
    ind impf  | volebam | volebas | volebat | volebamus | volebatis | volebant
    ind fut   | volam   | voles   | volet   | volemus   | voletis   | volent
    subj pres | velim   | velis   | velit   | velimus   | velitis   | velint
    subj impf | vellem  | velles  | vellet  | vellemus  | velletis  | vellent
  `),
  defineCell("inf pres act", "velle"),
  derivePresentParticiple("volens", "volent"),
);

export const NOLO = joinTables(
  defineTable(`
    act       | 1 sg    | 2 sg    | 3 sg     | 1 pl      | 2 pl       | 3 pl
    ind pres  | nolo    | non_vis | non_vult | nolumus   | non_vultis | nolunt
    ind impf  | nolebam | nolebas | nolebat  | nolebamus | nolebatis  | nolebant
    ind fut   | nolam   | noles   | nolet    | nolemus   | noletis    | nolent
    subj pres | nolim   | nolis   | nolit    | nolimus   | nolitis    | nolint
    subj impf | nollem  | nolles  | nollet   | nollemus  | nolletis   | nollent
    imp pres  |         | noli    |          |           | nolite     |
    imp fut   |         | nolito  | nolito   |           | nolitote   | nolunto
  `),
  defineCell("inf pres act", "nolle"),
  derivePresentParticiple("nolens", "nolent"),
);

export const MALO = joinTables(
  defineTable(`
    act       | 1 sg    | 2 sg    | 3 sg    | 1 pl      | 2 pl      | 3 pl
    ind pres  | malo    | mavis   | mavult  | malumus   | mavultis  | malunt
    ind impf  | malebam | malebas | malebat | malebamus | malebatis | malebant
    ind fut   | malam   | males   | malet   | malemus   | maletis   | malent
    subj pres | malim   | malis   | malit   | malimus   | malitis   | malint
    subj impf | mallem  | malles  | mallet  | mallemus  | malletis  | mallent
  `),
  defineCell("inf pres act", "malle"),
);

export const AIO = defineTable(`
  act       | 1 sg   | 2 sg   | 3 sg   | 1 pl     | 2 pl     | 3 pl
  ind pres  | aio    | ais    | ait    |          |          | aiunt
  ind impf  | aiebam | aiebas | aiebat | aiebamus | aiebatis | aiebant
  ind perf  |        |        | ait    |          |          |
  subj pres |        | aias   | aiat   |          |          | aiant
`);

export const INQUAM = defineTable(`
  act      | 1 sg   | 2 sg     | 3 sg      | 1 pl     | 2 pl     | 3 pl
  ind pres | inquam | inquis   | inquit    | inquimus | inquitis | inquiunt
  ind impf |        |          | inquiebat |          |          |
  ind fut  |        | inquies  | inquiet   |          |          |
  ind perf | inquii | inquisti | inquit    |          |          |
`);
