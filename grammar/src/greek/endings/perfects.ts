// Columns as in presents.ts. Periphrastic forms (γεγραμμένοι εἰσί, λελυμένος ὦ) are left out.
import { ATHEMATIC_ALPHA, type Conjugation, THEMATIC } from "./presents";

/** λέλυκα, πέφευγα */
export const PERFECT: Conjugation = {
  active: {
    ind: "α ας ε(ν) | ατον ατον | αμεν ατε ᾱσι(ν)",
    subj: THEMATIC.active.subj,
    opt: "οιμι/[οίην] οις/[οίης] οι/[οίη] | οιτον οιτην | οιμεν οιτε οιεν",
    imp: "— [ε] [ετω] | — — | — [ετε] —",
    inf: "έναι",
    part: "ώς υῖα ός ότος",
  },
  pastActive: {
    ind: "ειν/η εις/ης ει(ν) | ειτον/ετον ειτην/ετην | ειμεν/εμεν ειτε/ετε εσαν/εισαν",
  },
};

/** ἑστάναι */
export const ROOT_PERFECT = {
  active: {
    ind: "— — — | ατον ατον | αμεν ατε ᾶσι(ν)",
    subj: "ῶ ῇς ῇ | — — | ῶμεν ῆτε ῶσι(ν)",
    opt: ATHEMATIC_ALPHA.active.opt,
    imp: "— αθι ατω | ατον ατων | — ατε αντων",
    inf: "άναι",
    part: "ώς ῶσα ός ῶτος",
  },
  pastActive: { ind: "— — — | — — | — — ασαν" },
} satisfies Conjugation;

/** τεθνάναι */
export const TETHNANAI: Conjugation = {
  ...ROOT_PERFECT,
  active: { ...ROOT_PERFECT.active, subj: "—", part: "εώς εῶσα εός εῶτος" },
};

/** λέλυμαι */
export const VOWEL_PERFECT: Conjugation = {
  middle: {
    ind: "μαι σαι ται | σθον σθον | μεθα σθε νται",
    imp: "— σο σθω | σθον σθων | — σθε σθων/σθωσαν",
    inf: "σθαι",
    part: "μένος",
  },
  pastMiddle: { ind: "μην σο το | σθον σθην | μεθα σθε ντο" },
};

/** γέγραμμαι */
export const LABIAL_PERFECT: Conjugation = {
  middle: {
    ind: "μμαι ψαι πται | φθον φθον | μμεθα φθε [φαται]",
    imp: "— ψο φθω | φθον φθων | — φθε φθων/φθωσαν",
    inf: "φθαι",
    part: "μμένος",
  },
  pastMiddle: { ind: "μμην ψο πτο | φθον φθην | μμεθα φθε [φατο]" },
};

/** πέπεμμαι */
export const NASAL_LABIAL_PERFECT: Conjugation = {
  middle: {
    ind: "μμαι μψαι μπται | μφθον μφθον | μμεθα μφθε —",
    imp: "— μψο μφθω | μφθον μφθων | — μφθε μφθων/μφθωσαν",
    inf: "μφθαι",
    part: "μμένος",
  },
  pastMiddle: { ind: "μμην μψο μπτο | μφθον μφθην | μμεθα μφθε —" },
};

/** πέπραγμαι */
export const VELAR_PERFECT: Conjugation = {
  middle: {
    ind: "γμαι ξαι κται | χθον χθον | γμεθα χθε [χαται]",
    imp: "— ξο χθω | χθον χθων | — χθε χθων/χθωσαν",
    inf: "χθαι",
    part: "γμένος",
  },
  pastMiddle: { ind: "γμην ξο κτο | χθον χθην | γμεθα χθε [χατο]" },
};

/** ἐλήλεγμαι */
export const NASAL_VELAR_PERFECT: Conjugation = {
  middle: {
    ind: "γμαι γξαι γκται | γχθον γχθον | γμεθα γχθε —",
    imp: "— γξο γχθω | γχθον γχθων | — γχθε γχθων/γχθωσαν",
    inf: "γχθαι",
    part: "γμένος",
  },
  pastMiddle: { ind: "γμην γξο γκτο | γχθον γχθην | γμεθα γχθε —" },
};

/** πέπεισμαι */
export const DENTAL_PERFECT: Conjugation = {
  middle: {
    ind: "σμαι σαι σται | σθον σθον | σμεθα σθε —",
    imp: "— σο σθω | σθον σθων | — σθε σθων/σθωσαν",
    inf: "σθαι",
    part: "σμένος",
  },
  pastMiddle: { ind: "σμην σο στο | σθον σθην | σμεθα σθε —" },
};

/** ἤγγελμαι, ἔφθαρμαι */
export const LIQUID_PERFECT: Conjugation = {
  middle: {
    ind: "μαι σαι ται | θον θον | μεθα θε —",
    imp: "— σο θω | θον θων | — θε θων/θωσαν",
    inf: "θαι",
    part: "μένος",
  },
  pastMiddle: { ind: "μην σο το | θον θην | μεθα θε —" },
};

/** πέφασμαι */
export const NASAL_PERFECT: Conjugation = {
  middle: {
    ind: "σμαι [νσαι] νται | νθον νθον | σμεθα νθε —",
    imp: "— [νσο] νθω | νθον νθων | — νθε νθων/νθωσαν",
    inf: "νθαι",
    part: "σμένος",
  },
  pastMiddle: { ind: "σμην [νσο] ντο | νθον νθην | σμεθα νθε —" },
};

/** ὤξυμμαι */
export const ASSIMILATED_NASAL_PERFECT: Conjugation = {
  middle: {
    ...NASAL_PERFECT.middle,
    ind: "μμαι [νσαι] νται | νθον νθον | μμεθα νθε —",
    part: "μμένος",
  },
  pastMiddle: { ind: "μμην [νσο] ντο | νθον νθην | μμεθα νθε —" },
};
