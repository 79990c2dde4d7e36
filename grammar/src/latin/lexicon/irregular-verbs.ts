// Anomalous, defective and impersonal verbs, irregular deponents, and homographs.
import { parseEntries } from "./entry";

const SUM = `sum, es, fui, esse | future=fut; inf fut act=futurum_esse fore`;

const ANOMALOUS = `
possum, potes, potui, posse | pattern=possum; present=; perfect=potu; participle=pot
prosum, prodes, profui, prodesse | future=profut; pattern=prosum
absum, abes, afui, abesse | perfect=afu/abfu; future=afut; participle=abs; inf fut act=afuturum_esse afore (abfore)
adsum, ades, adfui, adesse | future=adfut
desum, dees, defui, deesse | future=defut
insum, ines, infui, inesse
intersum, interes, interfui, interesse | future=interfut
obsum, obes, obfui, obesse | future=obfut
praesum, praees, praefui, praeesse | future=praefut; participle=praes
subsum, subes, subesse
supersum, superes, superfui, superesse | future=superfut
volo, vis, volui, velle | pattern=volo; present=; perfect=volu
nolo, non vis, nolui, nolle | pattern=nolo; present=; perfect=nolu
malo, mavis, malui, malle | pattern=malo; present=; perfect=malu
eo, is, ii (ivi), itum, ire | intransitive
nequeo, nequis, nequivi, nequire | intransitive
edo, -is, edidi, editum, -ĕre
do, das, dedi, datum, dare · sto, stas, steti, statum, stare | intransitive
dico, -is, dixi, dictum, -ĕre | imp pres act 2 sg=dic
facio, -is, feci, factum, -ĕre | imp pres act 2 sg=fac; suppletive-passive
fio, fis, factus sum, fieri | future=fut
scio, -is, scivi, scitum, -ire | imp pres act 2 sg=scito; imp pres act 2 pl=scitote
`;

const DEFECTIVE = `
aio, ais | pattern=aio; present=
inquam, inquis | pattern=inquam; present=
memini, meminisse | imp fut act 2 sg=memento; imp fut act 2 pl=mementote
odi, odisse | future=os
coepi, coepisse | supine=coept
quaeso, quaesumus | pattern=defective; ind pres act 1 sg=quaeso; ind pres act 1 pl=quaesumus
ave, avete | pattern=defective; imp pres act 2 sg=ave; imp pres act 2 pl=avete
salve, salvete | pattern=defective; imp pres act 2 sg=salve; imp pres act 2 pl=salvete
`;

const IMPERSONAL = `
licet, licuit (licitum est), -ēre
libet, libuit (libitum est), -ēre
pudet, puduit (puditum est), -ēre
piget, piguit (pigitum est), -ēre
pluit, pluit, -ĕre
taedet, pertaesum est (taeduit), -ēre
oportet, oportuit, -ēre · decet, decuit, -ēre · paenitet, paenituit, -ēre
dedecet, dedecuit, -ēre
`;

const DEPONENT = `
morior, -ĕris, mortuus sum, mori | future=morit; supine acc=; supine abl=; intransitive
nascor, -ĕris, natus sum, nasci | future=nascit; intransitive
orior, -ĕris, ortus sum, oriri | future=orit; intransitive; imp pres pass 2 sg=orere; ind pres pass 2 sg=oreris; subj impf pass 3 sg=oreretur oriretur; subj impf pass 3 pl=orerentur orirentur
fruor, -ĕris, fruitus sum, frui | supine=fruit/fruct
nitor, -ĕris, nisus (nixus) sum, niti
nanciscor, -ĕris, nactus (nanctus) sum, nancisci
potior, -iris, potitus sum, potiri
tueor, -ēris, tuitus sum, tuēri | supine=tuit/tut
revertor, -ĕris, reverti (reversus sum), reverti | perfect=revert; intransitive
audeo, -es, ausus sum, -ēre | subj perf act 1 sg=(ausim); subj perf act 3 sg=(ausit)
gaudeo, -es, gavisus sum, -ēre | intransitive
soleo, -es, solitus sum, -ēre | intransitive
`;

/** The less common of two verbs with one lemma. */
const HOMOGRAPHS = `
volo, -as, volavi, volatum, -are | intransitive
educo, -as, educavi, educatum, -are
incīdo, -is, incīdi, incīsum, -ĕre
occĭdo, -is, occĭdi, occāsum, -ĕre | intransitive
edo, -is, edi, esum, -ĕre | ind pres act 2 sg=edis (es); ind pres act 3 sg=edit (est); inf pres act=edere (esse)
refert, rettulit, referre
`;

const RARE_HOMOGRAPHS = `
dico, -as, dicavi, dicatum, -are · accīdo, -is, accīdi, accīsum, -ĕre
effero, -as, efferavi, efferatum, -are
videor, -ēris, visus sum, vidēri | intransitive
queo, quis, quivi, quire | intransitive
coepio, -is, coepi, coeptum, -ĕre · paeniteo, -es, paenitui, -ēre · pudeo, -es, pudui, -ēre
`;

export const IRREGULAR_VERBS = [
  ...parseEntries("verb", 0, SUM),
  ...parseEntries("verb", 1, ANOMALOUS + DEFECTIVE + IMPERSONAL + DEPONENT),
  ...parseEntries("verb", 2, HOMOGRAPHS),
  ...parseEntries("verb", 4, RARE_HOMOGRAPHS),
];
