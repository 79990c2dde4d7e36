// Nouns and adjectives that school grammars list as exceptions or cite in their own way.
import { parseEntries } from "./entry";

const FIRST_AND_SECOND_DECLENSION = `
dea, -ae, f. | dat pl=deabus (deis); abl pl=deabus (deis)
filia, -ae, f. | dat pl=filiabus filiis; abl pl=filiabus filiis
familia, -ae, f. | gen sg=familiae (familias)
militia, -ae, f. | locative
terra, -ae, f. | loc sg=(terrae)
deus, -i, m. | voc sg=deus; nom pl=dei di (dii); voc pl=dei di (dii); dat pl=deis dis (diis); abl pl=deis dis (diis)
filius, -i, m. | voc sg=fili
locus, -i, m. | nom n pl=loca; gen n pl=locorum; dat n pl=locis; acc n pl=loca; voc n pl=loca; abl n pl=locis
iocus, -i, m. | nom n pl=(ioca); acc n pl=(ioca)
animus, -i, m. | loc sg=(animi)
humus, -i, f. | locative; singular
bellum, -i, n. | loc sg=(belli)
caelum, -i, n. | singular; nom m pl=(caeli); gen m pl=(caelorum); acc m pl=(caelos); abl m pl=(caelis)
vulgus, -i, n. | singular; nom sg=vulgus; acc sg=vulgus (vulgum); voc sg=vulgus
pelagus, -i, n. | singular; nom sg=pelagus; acc sg=pelagus; voc sg=pelagus
virus, -i, n. | pattern=defective; n; nom sg=virus; acc sg=virus
vesper, vesperi, m. | locative; singular; abl sg=vespere vespero
iugerum, -i, n. | gen pl=iugerum; dat pl=iugeribus; abl pl=iugeribus (iugeris)
frenum, -i, n. | nom m pl=freni; acc m pl=frenos
vir, viri, m. · puer, pueri, m. · liber, libri, m. · populus, -i, m. · pretium, -i, n.
`;

const THIRD_DECLENSION = `
vis, roboris, f. | pattern=vis; f
bos, bovis, m. e f. | gen pl=boum (bovum); dat pl=bobus bubus; abl pl=bobus bubus
canis, canis, m. e f. | gen pl=canum
iuvenis, iuvenis, m. e f. | gen pl=iuvenum
senex, senis, m.
panis, panis, m. | gen pl=panum panium
vates, vatis, m. e f. | gen pl=vatum (vatium)
sedes, sedis, f. | gen pl=sedum (sedium)
mensis, mensis, m. | gen pl=mensium mensum
volucris, volucris, f. | gen pl=volucrum
parens, parentis, m. e f. | gen pl=parentum (parentium)
lis, litis, f. | gen pl=litium
dos, dotis, f. | gen pl=dotium (dotum)
nix, nivis, f. | gen pl=nivium
mus, muris, m. | gen pl=murium (murum)
fraus, fraudis, f. | gen pl=fraudium fraudum
imber, imbris, m. | gen pl=imbrium; acc pl=imbres (imbris); abl sg=imbre imbri
venter, ventris, m. | gen pl=ventrium
linter, lintris, f. | gen pl=lintrium
caro, carnis, f. | gen pl=carnium
sitis, sitis, f. | singular; acc sg=sitim; abl sg=siti
tussis, tussis, f. | acc sg=tussim; abl sg=tussi
turris, turris, f. | acc sg=turrim turrem; abl sg=turri turre
puppis, puppis, f. | acc sg=puppim puppem; abl sg=puppi puppe
febris, febris, f. | acc sg=febrim febrem; abl sg=febri febre
securis, securis, f. | acc sg=securim securem; abl sg=securi (secure)
navis, navis, f. | abl sg=nave navi
ignis, ignis, m. | abl sg=igne igni
nox, noctis, f. | abl sg=nocte (noctu)
spons, spontis, f. | pattern=defective; f; gen sg=spontis; abl sg=sponte
frons, frontis, f. · frons, frondis, f. · hostis, hostis, m. e f. · genus, generis, n.
iecur, iecoris, n. | stem=iecor/iecinor/iocinor
os, ossis, n. | gen pl=ossium
cor, cordis, n. | gen pl=cordium
vas, vasis, n. | gen pl=vasorum; dat pl=vasis; abl pl=vasis
apis, apis, f. | gen pl=apium apum
rete, retis, n. | abl sg=reti rete
aer, aeris, m. | singular; greek=aer; acc sg=aera aerem
aether, aetheris, m. | singular; greek=aether; acc sg=aethera (aetherem)
requies, requietis, f. | singular; acc sg=requiem requietem; abl sg=requie requiete
far, farris, n. | singular; pattern=noun3-neuter
iubar, iubaris, n. | singular; pattern=noun3-neuter
nectar, nectaris, n. | singular; pattern=noun3-neuter
`;

const DEFECTIVE_NOUNS = `
os, oris, n. | gen pl=
lux, lucis, f. | gen pl=
pax, pacis, f. | gen pl=
fax, facis, f. | gen pl=
nex, necis, f. | gen pl=
sol, solis, m. | gen pl=
rus, ruris, n. | locative; gen pl=; dat pl=(ruribus); abl pl=(ruribus)
mel, mellis, n. | gen pl=; dat pl=; abl pl=
ops, opis, f. | nom sg=(ops); dat sg=(opi); voc sg=
vicis, vicis, f. | nom sg=(vicis); dat sg=; voc sg=; gen pl=
fors, fortis, f. | pattern=defective; f; nom sg=fors; abl sg=forte
`;

const OTHER_DECLENSIONS = `
domus, -us, f. | locative; pattern=domus
arcus, -us, m. | dat pl=arcubus; abl pl=arcubus
artus, -us, m. | dat pl=artubus; abl pl=artubus
lacus, -us, m. | dat pl=lacubus (lacibus); abl pl=lacubus (lacibus)
tribus, -us, f. | dat pl=tribubus; abl pl=tribubus
quercus, -us, f. | dat pl=quercubus; abl pl=quercubus
specus, -us, m. | f; dat pl=specubus; abl pl=specubus
portus, -us, m. | dat pl=portibus portubus; abl pl=portibus portubus
senatus, -us, m. | gen sg=senatus (senati)
sinus, -us, m. · equitatus, -us, m.
paterfamilias, patrisfamilias, m. | pattern=noun3; m; nominative=pater; stem=patr; suffix=familias
res, rei, f. · dies, diei, m. e f.
spes, spei, f. | singular; nom pl=spes; acc pl=spes; voc pl=spes
acies, aciei, f. | singular; nom pl=acies; acc pl=acies; voc pl=acies
species, speciei, f. | singular; nom pl=species; acc pl=species; voc pl=species
facies, faciei, f. | singular; nom pl=facies; acc pl=facies; voc pl=facies
respublica, reipublicae, f. | pattern=respublica; f
iusiurandum, iurisiurandi, n. | pattern=defective; n; nom sg=iusiurandum; gen sg=iurisiurandi; dat sg=iuriiurando; acc sg=iusiurandum; abl sg=iureiurando; nom pl=iuraiuranda; acc pl=iuraiuranda
`;

const PLURAL_NOUNS = `
castra, -orum, n. pl. · hiberna, -orum, n. pl. · arma, -orum, n. pl. · liberi, -orum, m. pl.
divitiae, -arum, f. pl. · insidiae, -arum, f. pl. · nuptiae, -arum, f. pl. · minae, -arum, f. pl.
indutiae, -arum, f. pl. · deliciae, -arum, f. pl. · moenia, -ium, n. pl. · maiores, -um, m. pl.
optimates, -ium, m. pl. · penates, -ium, m. pl. · viscera, -um, n. pl. · preces, -um, f. pl.
fauces, -ium, f. pl. · Kalendae, -arum, f. pl. · Nonae, -arum, f. pl. · Idus, -uum, f. pl.
feriae, -arum, f. pl.
`;

/** Plurals with a meaning of their own, beside the entry for the singular or the adjective. */
const SECONDARY_PLURAL_NOUNS = `
copiae, -arum, f. pl. · litterae, -arum, f. pl. · opes, -um, f. pl. · fines, -ium, m. pl.
impedimenta, -orum, n. pl. · auxilia, -orum, n. pl. · posteri, -orum, m. pl. · inferi, -orum, m. pl.
superi, -orum, m. pl. · comitia, -orum, n. pl. · spolia, -orum, n. pl. · rostra, -orum, n. pl.
fores, -ium, f. pl. · ludi, -orum, m. pl.
`;

const LESS_COMMON_NOUNS = `
sus, suis, m. e f. | dat pl=suibus subus; abl pl=suibus subus
mas, maris, m. | gen pl=marium
glis, gliris, m. | gen pl=glirium
acus, -us, f. | dat pl=acubus; abl pl=acubus
partus, -us, m. | dat pl=partubus; abl pl=partubus
phalanx, phalangis, f. | greek=phalang; gen pl=phalangum
`;

/** Rare homographs of words that these lists replace. */
const RARE_NOUNS = `
castrum, -i, n. · populus, -i, f. · vas, vadis, m.
uter, utris, m. | gen pl=utrium
`;

const ADJECTIVES = `
bonus, -a, -um | comparative=meli; superlative=optim
malus, -a, -um | comparative=pei; superlative=pessim
magnus, -a, -um | comparative=mai; superlative=maxim
parvus, -a, -um | comparative=min; superlative=minim
multus, -a, -um | pattern=multus; stem=mult; comparative=pl; superlative=plurim
superus, -a, -um | comparative=superi; superlative=summ/suprem
inferus, -a, -um | comparative=inferi; superlative=infim/im
posterus, -a, -um | comparative=posteri; superlative=postrem/postum
exterus, -a, -um | comparative=exteri; superlative=extrem/extim
prior, prius | superlative=prim
propior, propius | superlative=proxim
ulterior, ulterius | superlative=ultim
citerior, citerius | superlative=citim
interior, interius | superlative=intim
deterior, deterius | superlative=deterrim
potior, potius | superlative=potissim
nequam, indecl. | pattern=comparative; comparative=nequi; superlative=nequissim; pos sg=nequam; pos pl=nequam
ocior, ocius | superlative=ocissim
vetus, veteris | pattern=adj2-consonant; nominative=vetus; stem=veter; comparative=vetusti/veteri; superlative=veterrim
dives, divitis | pattern=adj2-consonant; nominative=dives; stem=divit; comparative=diviti/diti; superlative=divitissim/ditissim; nom n pl pos=ditia; acc n pl pos=ditia; voc n pl pos=ditia
pauper, pauperis | pattern=adj2-consonant; nominative=pauper; stem=pauper; comparative=pauperi; superlative=pauperrim; no-neuter-plural
princeps, principis | pattern=adj2-consonant; nominative=princeps; stem=princip; no-neuter-plural
particeps, participis | pattern=adj2-consonant; nominative=particeps; stem=particip; no-neuter-plural
superstes, superstitis | pattern=adj2-consonant; nominative=superstes; stem=superstit; no-neuter-plural
sospes, sospitis | pattern=adj2-consonant; nominative=sospes; stem=sospit; no-neuter-plural
compos, compotis | pattern=adj2-consonant; nominative=compos; stem=compot; no-neuter-plural
memor, memoris | no-neuter-plural; gen m pl pos=memorum; gen f pl pos=memorum; gen n pl pos=memorum
inops, inopis | no-neuter-plural; gen m pl pos=inopum; gen f pl pos=inopum; gen n pl pos=inopum
immemor, immemoris | no-neuter-plural; gen m pl pos=immemorum; gen f pl pos=immemorum; gen n pl pos=immemorum
supplex, supplicis | no-neuter-plural; gen m pl pos=supplicum; gen f pl pos=supplicum; gen n pl pos=supplicum
caelebs, caelibis | pattern=adj2-consonant; nominative=caelebs; stem=caelib; no-neuter-plural
pubes, puberis | pattern=adj2-consonant; nominative=pubes; stem=puber; no-neuter-plural
senex, senis | pattern=adj2-consonant; nominative=senex; stem=sen; comparative=seni; no-neuter-plural
iuvenis, iuvenis | pattern=adj2-consonant; nominative=iuvenis; stem=iuven; comparative=iuni/iuveni; no-neuter-plural
benevolus, -a, -um | comparative=benevolenti; superlative=benevolentissim
malevolus, -a, -um | comparative=malevolenti; superlative=malevolentissim
maledicus, -a, -um | comparative=maledicenti; superlative=maledicentissim
providus, -a, -um | comparative=providenti; superlative=providentissim
egenus, -a, -um | comparative=egenti; superlative=egentissim
novus, -a, -um | superlative=novissim
sacer, sacra, sacrum | superlative=sacerrim
alacer, alacris, alacre | comparative=alacri
sinister, sinistra, sinistrum | comparative=sinisteri
par, paris
complures, complura | nom n pl pos=complura (compluria); acc n pl pos=complura (compluria); voc n pl pos=complura
`;

export const IRREGULAR_NOMINALS = [
  ...parseEntries("adj", 1, ADJECTIVES),
  ...parseEntries("noun", 1, FIRST_AND_SECOND_DECLENSION),
  ...parseEntries("noun", 1, THIRD_DECLENSION),
  ...parseEntries("noun", 1, DEFECTIVE_NOUNS),
  ...parseEntries("noun", 1, OTHER_DECLENSIONS),
  ...parseEntries("noun", 1, PLURAL_NOUNS),
  ...parseEntries("noun", 3, SECONDARY_PLURAL_NOUNS + LESS_COMMON_NOUNS),
  ...parseEntries("noun", 4, RARE_NOUNS),
];
