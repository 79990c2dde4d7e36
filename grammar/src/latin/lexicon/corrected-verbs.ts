// Regular verbs whose principal parts or frequency are wrong or missing in Whitaker.
import { parseEntries } from "./entry";

const COMMONEST = `
accido, -is, accidi, -ĕre | intransitive
alo, -is, alui, altum (alitum), -ĕre
applico, -as, applicavi (applicui), applicatum (applicitum), -are
assumo, -is, assumpsi, assumptum, -ĕre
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
effugio, -is, effugi, -ĕre | future=effugit
fugio, -is, fugi, -ĕre | future=fugit
iaceo, -es, iacui, -ēre | future=iacit; intransitive
implico, -as, implicavi (implicui), implicatum (implicitum), -are
incĭdo, -is, incĭdi, -ĕre | future=incas; intransitive
incumbo, -is, incubui, incubitum, -ĕre | intransitive
irruo, -is, irrui, -ĕre | intransitive
iuvo, -as, iuvi, iutum, -are | future=iuvat
lavo, -as, lavi, lautum, -are | supine=laut/lot/lavat; future=lavat
linquo, -is, liqui, -ĕre
occīdo, -is, occīdi, occīsum, -ĕre
ostendo, -is, ostendi, ostentum (ostensum), -ĕre
parco, -is, peperci, parsum, -ĕre | perfect=peperc/pars; intransitive
pario, -is, peperi, partum, -ĕre | future=parit
pertineo, -es, pertinui, -ēre | intransitive
poto, -as, potavi, potum (potatum), -are
praesto, -as, praestiti, praestitum, -are | future=praestat
refero, refers, rettuli, relatum, referre | perfect=rettul/retul
revello, -is, revelli, revulsum, -ĕre
ruo, -is, rui, rutum, -ĕre | future=ruit
salio, -is, salui, saltum, -ire | perfect=salu/saliv; intransitive
seco, -as, secui, sectum, -are | future=secat
sono, -as, sonui, sonitum, -are | future=sonat
spondeo, -es, spopondi, sponsum, -ēre
tendo, -is, tetendi, tentum (tensum), -ĕre
valeo, -es, valui, -ēre | future=valit; intransitive
`;

const COMMON = `
abnuo, -is, abnui, -ĕre | future=abnuit
accumbo, -is, accubui, accubitum, -ĕre | intransitive
acquiesco, -is, acquievi, acquietum, -ĕre | intransitive
affluo, -is, affluxi, -ĕre | intransitive
allicio, -is, allexi, allectum, -ĕre
ango, -is, anxi, -ĕre
annitor, -ĕris, annisus (annixus) sum, anniti
assisto, -is, astiti, -ĕre | intransitive
avello, -is, avelli (avulsi), avulsum, -ĕre | supine=avuls/avols
circumsisto, -is, circumsteti, -ĕre | perfect=circumstet/circumstit
circumsto, -as, circumsteti, -are
collabor, -ĕris, collapsus sum, collabi | intransitive
conecto, -is, conexui, conexum, -ĕre
confluo, -is, confluxi, -ĕre | intransitive
confugio, -is, confugi, -ĕre | future=confugit; intransitive
corruo, -is, corrui, -ĕre | intransitive
diffluo, -is, diffluxi, -ĕre | intransitive
diffundo, -is, diffudi, diffusum, -ĕre
eicio, -is, eieci, eiectum, -ĕre
enitor, -ĕris, enisus (enixus) sum, eniti
expeto, -is, expetivi, expetitum, -ĕre
explico, -as, explicavi (explicui), explicatum (explicitum), -are
extollo, -is, extuli, -ĕre
incolo, -is, incolui, incultum, -ĕre
innitor, -ĕris, innixus (innisus) sum, inniti
insideo, -es, insedi, insessum, -ēre
interimo, -is, interemi, interemptum, -ĕre
luo, -is, lui, -ĕre | future=luit
miseror, -aris, miseratus sum, miserari
obsto, -as, obstiti, -are | future=obstat; intransitive
persono, -as, personui, personitum, -are
procurro, -is, procurri (procucurri), procursum, -ĕre | intransitive
prosilio, -is, prosilui, -ire | perfect=prosilu/prosiliv; intransitive
pungo, -is, pupugi, punctum, -ĕre
resido, -is, resedi, -ĕre | intransitive
vado, -is, -ĕre | intransitive
`;

const LESS_COMMON = `
absisto, -is, abstiti, -ĕre | intransitive
absto, -as, -are | intransitive
adiaceo, -es, adiacui, -ēre | intransitive
adoleo, -es, adolui, adultum, -ēre
allino, -is, allevi, allitum, -ĕre
circumfluo, -is, circumfluxi, -ĕre
colluceo, -es, -ēre | intransitive
concieo, -es, concivi, concitum, -ēre
concumbo, -is, concubui, concubitum, -ĕre | intransitive
convalesco, -is, convalui, -ĕre | intransitive
defringo, -is, defregi, defractum, -ĕre
demereo, -es, demerui, demeritum, -ēre
denubo, -is, denupsi, denuptum, -ĕre | intransitive
diffringo, -is, diffregi, diffractum, -ĕre
diffugio, -is, diffugi, -ĕre | intransitive
dissaepio, -is, dissaepsi, dissaeptum, -ire
enascor, -ĕris, enatus sum, enasci | intransitive
evincio, -is, evinxi, evinctum, -ire
excello, -is, -ĕre | intransitive
frondeo, -es, -ēre | intransitive
hisco, -is, -ĕre | intransitive
imbibo, -is, imbibi, -ĕre
incesso, -is, incessivi, -ĕre
indo, -is, indidi, inditum, -ĕre
ingemisco, -is, ingemui, -ĕre | intransitive
insilio, -is, insilui, -ire | perfect=insilu/insiliv; intransitive
interiaceo, -es, -ēre | intransitive
interiacio, -is, interieci, interiectum, -ĕre
interluceo, -es, interluxi, -ēre | intransitive
interluo, -is, -ĕre
intono, -as, intonui, -are | perfect=intonu/intonav
irrepo, -is, irrepsi, irreptum, -ĕre | intransitive
lascivio, -is, lascivii, lascivitum, -ire | intransitive
oblino, -is, oblevi, oblitum, -ĕre
obtundo, -is, obtudi, obtusum (obtunsum), -ĕre
occumbo, -is, occubui, occubitum, -ĕre | intransitive
opperior, -iris, oppertus sum, opperiri | supine=oppert/opperit
pascor, -ĕris, pastus sum, pasci
pecto, -is, pexi, pexum, -ĕre
percenseo, -es, percensui, -ēre
perdoceo, -es, perdocui, perdoctum, -ēre
pessumdo, -as, pessumdedi, pessumdatum, -are
pessundo, -as, pessundedi, pessundatum, -are
plecto, -is, -ĕre · plecto, -is, plexi, plexum, -ĕre
praefodio, -is, praefodi, praefossum, -ĕre
praefulgeo, -es, praefulsi, -ēre | intransitive
praescio, -is, praescivi, praescitum, -ire
praescisco, -is, praescivi, -ĕre
prodigo, -is, prodegi, -ĕre
profluo, -is, profluxi, -ĕre | intransitive
progigno, -is, progenui, progenitum, -ĕre
recubo, -as, -are | intransitive
refrico, -as, refricui, -are | future=refricat
retundo, -is, rettudi, retusum (retunsum), -ĕre | perfect=rettud/retud
revivisco, -is, revixi, -ĕre | intransitive
sorbeo, -es, sorbui, -ēre
sordeo, -es, sordui, -ēre | intransitive
subiaceo, -es, subiacui, -ēre | intransitive
succenseo, -es, succensui, succensum, -ēre | intransitive
superbio, -is, -ire | intransitive
supporto, -as, supportavi, supportatum, -are
transverto, -is, transverti, transversum, -ĕre
`;

/** The spellings of older editions. */
const BYFORMS = `
intelligo, -is, intellexi, intellectum, -ĕre · negligo, -is, neglexi, neglectum, -ĕre
`;

export const CORRECTED_VERBS = [
  ...parseEntries("verb", 1, COMMONEST),
  ...parseEntries("verb", 2, COMMON),
  ...parseEntries("verb", 3, LESS_COMMON),
  ...parseEntries("verb", 4, BYFORMS),
];
