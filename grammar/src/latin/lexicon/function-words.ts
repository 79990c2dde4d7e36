import { parseEntries } from "./entry";

const PRONOUNS = `
ego, mei | pattern=ego
tu, tui | pattern=tu
sui, sibi, se | pattern=sui
qui, quae, quod | pattern=qui
quis, quid | pattern=quis
hic, haec, hoc | pattern=hic
is, ea, id | pattern=is
idem, eadem, idem | pattern=idem; suffix=dem
ille, illa, illud | pattern=ille; stem=ill/oll
iste, ista, istud | pattern=ille; stem=ist
ipse, ipsa, ipsum | pattern=pronominal; stem=ips; nom m sg=ipse
alius, alia, aliud | pattern=ille; stem=ali; nom m sg=alius; gen m sg=alterius (alius); gen f sg=alterius (alius); gen n sg=alterius (alius)
alter, altera, alterum | pattern=pronominal; stem=alter; nom m sg=alter
uter, utra, utrum | pattern=pronominal; stem=utr; nom m sg=uter
neuter, neutra, neutrum | pattern=pronominal; stem=neutr; nom m sg=neuter
alteruter, alterutra, alterutrum | pattern=pronominal; stem=alterutr; nom m sg=alteruter
uterque, utraque, utrumque | pattern=pronominal; stem=utr; suffix=que; nom m sg=uterque
utervis, utravis, utrumvis | pattern=pronominal; stem=utr; suffix=vis; nom m sg=utervis
uterlibet, utralibet, utrumlibet | pattern=pronominal; stem=utr; suffix=libet; nom m sg=uterlibet
aliquis, aliquid | pattern=aliquis; stem=ali
ecquis, ecquid | pattern=aliquis; stem=ec
siquis, siquid | pattern=aliquis; stem=si
numquis, numquid | pattern=aliquis; stem=num
quidam, quaedam, quiddam | pattern=quidam; suffix=dam
quivis, quaevis, quidvis | pattern=quidam; suffix=vis
quilibet, quaelibet, quidlibet | pattern=quidam; suffix=libet
quicumque, quaecumque, quodcumque | pattern=qui; suffix=cumque
quisque, quaeque, quidque | pattern=quisque; suffix=que
quisnam, quaenam, quidnam | pattern=quisque; suffix=nam
quispiam, quaepiam, quidpiam | pattern=quisque; suffix=piam
quisquam, quicquam | pattern=quisquam
quisquis, quidquid | pattern=quisquis
unusquisque, unaquaeque, unumquidque | pattern=unusquisque
plerique, pleraeque, pleraque | pattern=pronominal; stem=pler; suffix=que; plural
nemo, nullius | m; f; nom sg=nemo; gen sg=nullius (neminis); dat sg=nemini; acc sg=neminem; abl sg=nullo (nemine)
nihil | n; nom sg=nihil (nil); acc sg=nihil (nil)
`;

const PRONOMINAL_ADJECTIVES = `
meus, -a, -um | voc m sg pos=mi (meus)
tuus, -a, -um · suus, -a, -um · noster, nostra, nostrum · vester, vestra, vestrum
nullus, -a, -um | pattern=pronominal; stem=null
ullus, -a, -um | pattern=pronominal; stem=ull
nonnullus, -a, -um | pattern=pronominal; stem=nonnull
solus, -a, -um | pattern=pronominal; stem=sol
totus, -a, -um | pattern=pronominal; stem=tot
omnis, -e · talis, -e · qualis, -e · tantus, -a, -um · quantus, -a, -um
qualiscumque, qualecumque | pattern=adj2-two; stem=qual; suffix=cumque
quantuscumque, quantacumque, quantumcumque | pattern=adj1; stem=quant; suffix=cumque
tantusdem, tantadem, tantundem | pattern=adj1; stem=tant; suffix=dem
tot, indecl. · quot, indecl. · totidem, indecl. · aliquot, indecl. · quotquot, indecl.
`;

/** The regular numerals come from the converted lexicon. */
const NUMERALS = `
unus, -a, -um | pattern=pronominal; stem=un
duo, duae, duo | pattern=duo; stem=du
ambo, ambae, ambo | pattern=duo; stem=amb
tres, tria
milia, milium | pattern=noun3-neuter-i; nominative=mille; stem=mil/mill; n; plural
`;

const PREPOSITIONS = `
ab (a, abs) + abl. · absque + abl. · coram + abl. · cum + abl. · de + abl. · ex (e) + abl. · prae + abl.
pro + abl. · sine + abl. · tenus + abl. o gen.
ad + acc. · ante + acc. · apud + acc. · circa + acc. · circum + acc. · cis + acc. · citra + acc.
contra + acc. · erga + acc. · extra + acc. · infra + acc. · inter + acc. · intra + acc.
iuxta + acc. · ob + acc. · penes + acc. · per + acc. · post + acc. · praeter + acc.
propter + acc. · supra + acc. · trans + acc. · ultra + acc. · adversus + acc.
in + abl. o acc. · sub + abl. o acc. · subter + acc. o abl. · super + acc. o abl.
`;

/** More often another part of speech. */
const OCCASIONAL_PREPOSITIONS = `
adversum + acc. · circiter + acc. · clam + abl. o acc. · palam + abl. · pone + acc. · prope + acc.
propius + acc. o dat. · procul + abl. · secundum + acc. · usque + acc. · versus + acc.
causa + gen. · gratia + gen.
`;

/** Adverbs and nouns that some grammars call prepositions when they govern a case. */
const RARE_PREPOSITIONS = `
pridie + acc. o gen. · postridie + acc. o gen. · proxime + acc. o dat. · instar + gen.
`;

const CONJUNCTIONS = `
et · que · atque (ac) · neque (nec) · neve (neu) · aut · vel · ve · sive (seu) · sed · at (ast)
autem · atqui · tamen · attamen · verumtamen · nam · namque · enim · etenim · enimvero · ergo
igitur · itaque · etiam · quocirca · an · anne · annon · necne · necdum
ut (uti) · ne · nedum · quin · quominus · cum (quom, quum) · dum · dummodo · donec · quoad · ubi
antequam · priusquam · postquam · posteaquam · simulac · simulatque · quando · quandoquidem
quod · quia · quoniam · siquidem · si · sin · nisi · ni · quodsi · etsi · etiamsi · tametsi
quamquam · quamvis · quam · quasi · tamquam · sicut (sicuti) · velut (veluti) · prout · ceu
`;

const OCCASIONAL_CONJUNCTIONS = `licet · modo · quo · utrum · vero · verum · quoque`;

const ADVERBS = `
non · haud (haut) · deinde (dein) · exinde (exin) · proinde (proin) · satis (sat) · nempe · ubinam
quamobrem · quamdiu · etiamtum · nonnisi · huiusmodi (huiuscemodi) · magis · multum, plus, plurimum
`;

export const FUNCTION_WORDS = [
  ...parseEntries("adv", 1, ADVERBS),
  ...parseEntries("prep", 0, PREPOSITIONS),
  ...parseEntries("conj", 0, CONJUNCTIONS),
  ...parseEntries("pron", 0, PRONOUNS),
  ...parseEntries("adj", 0, PRONOMINAL_ADJECTIVES),
  ...parseEntries("num", 0, NUMERALS),
  ...parseEntries("prep", 2, OCCASIONAL_PREPOSITIONS),
  ...parseEntries("conj", 2, OCCASIONAL_CONJUNCTIONS),
  ...parseEntries("prep", 4, RARE_PREPOSITIONS),
];
