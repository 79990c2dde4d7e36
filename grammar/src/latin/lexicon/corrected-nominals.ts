// Regular words whose gender, number or degrees are wrong or unusual in Whitaker.
import { parseEntries } from "./entry";

/** A gender in the notes is accepted in a text and left out of the citation. */
const COMMONEST_NOUNS = `
finis, finis, m. | f
cinis, cineris, m. | f
dux, ducis, m. | f
nepos, nepotis, m.
`;

const COMMON_NOUNS = `
cortex, corticis, m. | f
cupido, cupidinis, f. | m
calx, calcis, f. | m
margo, marginis, m. | f
femur, femoris, n. | stem=femor/femin
tigris, tigris, m. e f. | stem=tigr/tigrid; greek=tigr/tigrid
adversarius, -i, m. · captivus, -i, m. · collega, -ae, m. · conviva, -ae, m. · augur, auguris, m.
aquila, -ae, f. · simia, -ae, f. · accipiter, accipitris, m. · anser, anseris, m. · grex, gregis, m.
alvus, -i, f. · ficus, -i, f. · porticus, -us, f. · messis, messis, f. · sodalis, sodalis, m.
gena, -ae, f. · elementum, -i, n. · Musa, -ae, f.
`;

const LESS_COMMON_NOUNS = `
canalis, canalis, m. · consensio, consensionis, f. · germana, -ae, f. · lanx, lancis, f.
stercus, stercoris, n. · satelles, satellitis, m. · popularis, popularis, m. · profugus, -i, m.
peregrinus, -i, m. · consanguineus, -i, m. · pampinus, -i, m. · papyrus, -i, f.
satrapes, -ae, m. · satrapes, satrapis, m.
auceps, aucupis, m. · vervex, vervecis, m. · lemures, -um, m. pl.
`;

const ADVERBS = `
breviter, brevius, brevissime · aequaliter, aequalius · segniter, segnius, segnissime
arroganter, arrogantius, arrogantissime · cunctanter, cunctantius · festinanter, festinantius
indigne, indignius, indignissime · incuriose, incuriosius · tolerabiliter, tolerabilius
valde, validius, validissime | comparative=validius/valdius
`;

const NUMERALS = `quindeni, -ae, -a · duodetriginta, indecl. · undetriginta, indecl.`;

export const CORRECTED_NOMINALS = [
  ...parseEntries("noun", 1, COMMONEST_NOUNS),
  ...parseEntries("noun", 2, COMMON_NOUNS),
  ...parseEntries("noun", 3, LESS_COMMON_NOUNS),
  ...parseEntries("adv", 2, ADVERBS),
  ...parseEntries("num", 3, NUMERALS),
];
