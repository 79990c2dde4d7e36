// Columns as in presents.ts. The indicative is the past table; the other moods have no augment.
import {
  ATHEMATIC_ALPHA,
  ATHEMATIC_EPSILON,
  ATHEMATIC_OMICRON,
  ATHEMATIC_UPSILON,
  type Conjugation,
  THEMATIC,
} from "./presents";

/** ἔλυσα, ἔφηνα */
export const WEAK_AORIST: Conjugation = {
  pastActive: { ind: "α ας ε(ν) | ατον ατην | αμεν ατε αν" },
  active: {
    subj: THEMATIC.active.subj,
    opt: "αιμι αις/ειας αι/ειε(ν) | αιτον αιτην | αιμεν αιτε αιεν/ειαν",
    imp: "— ον ατω | ατον ατων | — ατε αντων/ατωσαν",
    inf: "αι",
    part: "ᾱς ᾱσα αν αντος",
  },
  pastMiddle: { ind: "αμην ω ατο | ασθον ασθην | αμεθα ασθε αντο" },
  middle: {
    subj: THEMATIC.middle.subj,
    opt: "αιμην αιο αιτο | αισθον αισθην | αιμεθα αισθε αιντο",
    imp: "— αι ασθω | ασθον ασθων | — ασθε ασθων/ασθωσαν",
    inf: "ασθαι",
    part: "αμενος",
  },
};

/** ἔλιπον */
export const STRONG_AORIST = {
  pastActive: THEMATIC.pastActive,
  active: {
    subj: THEMATIC.active.subj,
    opt: THEMATIC.active.opt,
    imp: THEMATIC.active.imp,
    inf: "εῖν",
    part: "ών οῦσα όν όντος",
  },
  pastMiddle: THEMATIC.pastMiddle,
  middle: {
    subj: THEMATIC.middle.subj,
    opt: THEMATIC.middle.opt,
    imp: "— οῦ εσθω | εσθον εσθων | — εσθε εσθων/εσθωσαν",
    inf: "έσθαι",
    part: "ομενος",
  },
} satisfies Conjugation;

/** εἰπέ, ἐλθέ, εὑρέ, ἰδέ, λαβέ, when not compounded */
export const OXYTONE_IMPERATIVE_AORIST: Conjugation = {
  ...STRONG_AORIST,
  active: { ...STRONG_AORIST.active, imp: "— έ ετω | ετον ετων | — ετε οντων/ετωσαν" },
};

/** παρέσχον */
export const COMPOUND_ESCHON = {
  ...STRONG_AORIST,
  active: { ...STRONG_AORIST.active, imp: "— ες ετω | ετον ετων | — ετε οντων/ετωσαν" },
  middle: { ...STRONG_AORIST.middle, imp: THEMATIC.middle.imp },
} satisfies Conjugation;

/** ἔσχον */
export const ESCHON: Conjugation = {
  ...COMPOUND_ESCHON,
  active: { ...COMPOUND_ESCHON.active, opt: "οιην οιης οιη | οιτον οιτην | οιμεν οιτε οιεν" },
};

/** ἐφάνην, ἐχάρην */
export const ETA_AORIST = {
  pastActive: { ind: "ην ης η | ητον ητην | ημεν ητε ησαν" },
  active: {
    subj: ATHEMATIC_EPSILON.active.subj,
    opt: ATHEMATIC_EPSILON.active.opt,
    imp: "— ηθι ητω | ητον ητων | — ητε εντων/ητωσαν",
    inf: "ῆναι",
    part: "είς εῖσα έν έντος",
  },
} satisfies Conjugation;

/** ἐλύθην */
export const THETA_AORIST: Conjugation = {
  ...ETA_AORIST,
  active: { ...ETA_AORIST.active, imp: "— ητι ητω | ητον ητων | — ητε εντων/ητωσαν" },
};

/** ἔβην, ἔστην */
export const ROOT_ETA_AORIST = {
  pastActive: ETA_AORIST.pastActive,
  active: {
    subj: ATHEMATIC_ALPHA.active.subj,
    opt: ATHEMATIC_ALPHA.active.opt,
    imp: "— ηθι ητω | ητον ητων | — ητε αντων/ητωσαν",
    inf: "ῆναι",
    part: "άς ᾶσα άν άντος",
  },
} satisfies Conjugation;

/** ἀπέδραν */
export const ROOT_ALPHA_AORIST: Conjugation = {
  pastActive: { ind: "ᾱν ᾱς ᾱ | ᾱτον ᾱτην | ᾱμεν ᾱτε ᾱσαν" },
  active: {
    ...ROOT_ETA_AORIST.active,
    subj: "ῶ ᾷς ᾷ | ᾶτον ᾶτον | ῶμεν ᾶτε ῶσι(ν)",
    imp: "— ᾱθι ᾱτω | ᾱτον ᾱτων | — ᾱτε αντων/ᾱτωσαν",
    inf: "ᾶναι",
  },
};

/** ἔγνων */
export const ROOT_OMEGA_AORIST = {
  pastActive: { ind: "ων ως ω | ωτον ωτην | ωμεν ωτε ωσαν" },
  active: {
    subj: ATHEMATIC_OMICRON.active.subj,
    opt: ATHEMATIC_OMICRON.active.opt,
    imp: "— ωθι ωτω | ωτον ωτων | — ωτε οντων/ωτωσαν",
    inf: "ῶναι",
    part: "ούς οῦσα όν όντος",
  },
} satisfies Conjugation;

/** ἔδυν */
export const ROOT_UPSILON_AORIST: Conjugation = {
  pastActive: { ind: "ῡν ῡς ῡ | ῡτον ῡτην | ῡμεν ῡτε ῡσαν" },
  active: {
    subj: ATHEMATIC_UPSILON.active.subj,
    imp: "— ῡθι ῡτω | ῡτον ῡτων | — ῡτε υντων/ῡτωσαν",
    inf: "ῦναι",
    part: "ύς ῦσα ύν ύντος",
  },
};

/** ἔθηκα */
export const ETHEKA: Conjugation = {
  pastActive: { ind: "ηκα ηκας ηκε(ν) | ετον ετην | εμεν/[ηκαμεν] ετε/[ηκατε] εσαν/ηκαν" },
  active: {
    ...ETA_AORIST.active,
    imp: "— ες ετω | ετον ετων | — ετε εντων/ετωσαν",
    inf: "εῖναι",
  },
  pastMiddle: { ind: "εμην ου ετο | εσθον εσθην | εμεθα εσθε εντο" },
  middle: {
    subj: ATHEMATIC_EPSILON.middle.subj,
    opt: ATHEMATIC_EPSILON.middle.opt,
    imp: THEMATIC.middle.imp,
    inf: "έσθαι",
    part: "έμενος",
  },
};

/** ἧκα */
export const HEKA: Conjugation = {
  ...ETHEKA,
  pastActive: { ind: "ηκα ηκας ηκε(ν) | ειτον ειτην | ειμεν/[ηκαμεν] ειτε/[ηκατε] εισαν/ηκαν" },
  pastMiddle: { ind: "ειμην εισο ειτο | εισθον εισθην | ειμεθα εισθε ειντο" },
};

/** ἔδωκα */
export const EDOKA: Conjugation = {
  pastActive: { ind: "ωκα ωκας ωκε(ν) | οτον οτην | ομεν/[ωκαμεν] οτε/[ωκατε] οσαν/ωκαν" },
  active: {
    ...ROOT_OMEGA_AORIST.active,
    imp: "— ος οτω | οτον οτων | — οτε οντων/οτωσαν",
    inf: "οῦναι",
  },
  pastMiddle: { ind: "ομην ου οτο | οσθον οσθην | ομεθα οσθε οντο" },
  middle: {
    subj: ATHEMATIC_OMICRON.middle.subj,
    opt: ATHEMATIC_OMICRON.middle.opt,
    imp: "— ου οσθω | οσθον οσθων | — οσθε οσθων/οσθωσαν",
    inf: "όσθαι",
    part: "όμενος",
  },
};
