// Anomalous and defective verbs, and common verbs whose school paradigm differs from Whitaker's.
import { parseEntries } from "./entry";

const SUM = `sum, es, fui, esse | future=fut`;

const ANOMALOUS = `
possum, potes, potui, posse | pattern=possum; present=; perfect=potu; participle=pot
prosum, prodes, profui, prodesse | future=profut; pattern=prosum
absum, abes, afui, abesse | perfect=afu/abfu; future=afut; participle=abs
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
fio, fis, factus sum, fieri | future=fut
nequeo, nequis, nequivi, nequire | intransitive
edo, -is, edidi, editum, -ĕre
do, das, dedi, datum, dare · sto, stas, steti, statum, stare | intransitive
dico, -is, dixi, dictum, -ĕre | imp pres act 2 sg=dic
facio, -is, feci, factum, -ĕre | imp pres act 2 sg=fac; suppletive-passive
scio, -is, scivi, scitum, -ire | imp pres act 2 sg=scito; imp pres act 2 pl=scitote
`;

const DEFECTIVE = `
aio, ais | pattern=aio; present=
inquam, inquis | pattern=inquam; present=
memini, meminisse | imp fut act 2 sg=memento; imp fut act 2 pl=mementote
odi, odisse | future=os
coepi, coepisse | supine=coept
quaeso, quaesumus | pattern=defective; ind pres act 1 sg=quaeso; ind pres act 1 pl=quaesumus
`;

const IMPERSONAL = `
licet, licuit, -ēre | supine=licit
libet, libuit, -ēre | supine=libit
pudet, puduit, -ēre | supine=pudit
piget, piguit, -ēre | supine=pigit
pluit, pluit, -ĕre
taedet, taeduit, -ēre | supine=pertaes
oportet, oportuit, -ēre · decet, decuit, -ēre · paenitet, paenituit, -ēre
`;

const DEPONENT = `
morior, -ĕris, mortuus sum, mori | future=morit
nascor, -ĕris, natus sum, nasci | future=nascit
orior, -ĕris, ortus sum, oriri | future=orit; ind pres pass 2 sg=oreris; subj impf pass 3 sg=oreretur oriretur; subj impf pass 3 pl=orerentur orirentur
fruor, -ĕris, fruitus sum, frui | supine=fruit/fruct
nitor, -ĕris, nisus (nixus) sum, niti
nanciscor, -ĕris, nactus (nanctus) sum, nancisci
potior, -iris, potitus sum, potiri
tueor, -ēris, tuitus sum, tuēri | supine=tuit/tut
revertor, -ĕris, reversus sum, reverti
audeo, -es, ausus sum, -ēre | subj perf act 1 sg=(ausim); subj perf act 3 sg=(ausit)
gaudeo, -es, gavisus sum, -ēre · soleo, -es, solitus sum, -ēre
`;

const PRINCIPAL_PARTS = `
accido, -is, accidi, -ĕre | intransitive
alo, -is, alui, altum (alitum), -ĕre
bibo, -is, bibi, -ĕre
careo, -es, carui, -ēre | future=carit; intransitive
circumfundo, -is, circumfudi, circumfusum, -ĕre
comedo, -is, comedi, comesum, -ĕre | ind pres act 3 sg=comedit (comest); inf pres act=comedere (comesse)
consisto, -is, constiti, -ĕre | intransitive
consto, -as, constiti, -are | future=constat; intransitive
depono, -is, deposui, depositum, -ĕre
desino, -is, desii, desitum, -ĕre
diligo, -is, dilexi, dilectum, -ĕre
disco, -is, didici, -ĕre
dissero, -is, disserui, dissertum, -ĕre
doleo, -es, dolui, -ēre | future=dolit
educo, -is, eduxi, eductum, -ĕre
effero, effers, extuli, elatum, efferre
fugio, -is, fugi, -ĕre | future=fugit
iaceo, -es, iacui, -ēre | future=iacit; intransitive
incumbo, -is, incubui, incubitum, -ĕre | intransitive
incĭdo, -is, incĭdi, -ĕre | future=incas; intransitive
irruo, -is, irrui, -ĕre | intransitive
iuvo, -as, iuvi, iutum, -are | future=iuvat
lavo, -as, lavi, lautum, -are | supine=laut/lot/lavat; future=lavat
occīdo, -is, occīdi, occīsum, -ĕre
ostendo, -is, ostendi, ostentum (ostensum), -ĕre
parco, -is, peperci, parsum, -ĕre | perfect=peperc/pars; intransitive
pario, -is, peperi, partum, -ĕre | future=parit
pertineo, -es, pertinui, -ēre | intransitive
refero, refers, rettuli, relatum, referre | perfect=rettul/retul
revello, -is, revelli, revulsum, -ĕre
ruo, -is, rui, rutum, -ĕre | future=ruit
salio, -is, salui, saltum, -ire | perfect=salu/saliv; intransitive
sono, -as, sonui, sonitum, -are | future=sonat
spondeo, -es, spopondi, sponsum, -ēre
tendo, -is, tetendi, tentum (tensum), -ĕre
valeo, -es, valui, -ēre | future=valit; intransitive
`;

/** The less common of two verbs with one lemma. */
const HOMOGRAPHS = `
volo, -as, volavi, volatum, -are | intransitive
educo, -as, educavi, educatum, -are
incīdo, -is, incīdi, incīsum, -ĕre
occĭdo, -is, occĭdi, occāsum, -ĕre | intransitive
edo, -is, edi, esum, -ĕre | ind pres act 2 sg=edis (es); ind pres act 3 sg=edit (est); inf pres act=edere (esse)
`;

const RARE_HOMOGRAPHS = `
dico, -as, dicavi, dicatum, -are · accīdo, -is, accīdi, accīsum, -ĕre
effero, -as, efferavi, efferatum, -are
queo, quis, quivi, quire | intransitive
coepio, -is, coepi, coeptum, -ĕre · paeniteo, -es, paenitui, -ēre · pudeo, -es, pudui, -ēre
`;

export const IRREGULAR_VERBS = [
  ...parseEntries("verb", 0, SUM),
  ...parseEntries("verb", 1, ANOMALOUS + DEFECTIVE + IMPERSONAL + DEPONENT + PRINCIPAL_PARTS),
  ...parseEntries("verb", 2, HOMOGRAPHS),
  ...parseEntries("verb", 4, RARE_HOMOGRAPHS),
];
