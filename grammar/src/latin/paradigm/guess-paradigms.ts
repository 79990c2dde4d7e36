import type { PartOfSpeech } from "../../codes";

/** The ending of a lemma, and the rest of each regular citation that such a lemma can have. */
type Completions = [RegExp, ...string[]][];

const THIRD_DECLENSION: Completions = [
  [/o$/, "-onis", "-inis"],
  [/on$/, "-onis", "-ontis"],
  [/en$/, "-inis", "-enis"],
  [/[lr]$/, "-is"],
  [/ter$/, "-tris"],
  [/ma$/, "-atis, n."],
  [/as$/, "-atis", "-adis", "-antis"],
  [/es$/, "-is", "-itis", "-etis"],
  [/is$/, "-is", "-idis", "-inis"],
  [/os$/, "-oris", "-otis"],
  [/us$/, "-utis", "-untis", "-oris, n.", "-eris, n."],
  [/[bpy]s$/, "-is"],
];

/** Nouns and adjectives of one ending share these. */
const DENTAL_AND_VELAR_STEMS: Completions = [
  [/ns$/, "-ntis"],
  [/rs$/, "-rtis"],
  [/ax$/, "-acis"],
  [/ex$/, "-icis", "-egis"],
  [/ix$/, "-icis", "-igis"],
  [/ox$/, "-ocis", "-ogis"],
  [/ux$/, "-ucis"],
  [/yx$/, "-ycis", "-ygis"],
];

const NOUNS: Completions = [
  [/a$/, "-ae", "-orum, n."],
  [/ae$/, "-arum"],
  [/e$/, "-es", "-is, n."],
  [/[ae]s$/, "-ae"],
  [/[ou]s$/, "-i"],
  [/^[a-z].*us$/, "-us"],
  [/(um|on)$/, "-i, n."],
  [/i$/, "-orum"],
  [/r$/, "-i"],
  [/der$/, "-dri"],
  [/ger$/, "-gri"],
  [/cer$/, "-cri"],
  [/es$/, "-um", "-ium"],
  [/ies$/, "-ei"],
  [/ia$/, "-ium, n."],
  ...THIRD_DECLENSION,
  ...DENTAL_AND_VELAR_STEMS,
];

const ADJECTIVES: Completions = [
  [/(us|er)$/, "-a, -um"],
  [/i$/, "-ae, -a"],
  [/is$/, "-e"],
  [/ior$/, "-ius"],
  ...DENTAL_AND_VELAR_STEMS,
];

const VERBS: Completions = [
  [/o$/, "-avi, -atum, -are"],
  [/or$/, "-atus sum, -ari"],
  [/eo$/, "-ui, -itum, -ere"],
  [/eor$/, "-itus sum, -eri"],
  [/[^e]o$/, "-ere"],
  [/[^e]or$/, "-i"],
  [/io$/, "-ivi, -itum, -ire"],
  [/ior$/, "-itus sum, -iri"],
];

const COMPLETIONS: Partial<Record<PartOfSpeech, Completions>> = {
  noun: NOUNS,
  adj: ADJECTIVES,
  num: ADJECTIVES,
  verb: VERBS,
};

/** Every regular citation of `lemma`, for a word with neither a lexicon entry nor a paradigm. */
export function guessParadigms(pos: PartOfSpeech, lemma: string): string[] {
  return (COMPLETIONS[pos] ?? [])
    .flatMap(([ending, ...completions]) => (ending.test(lemma) ? completions : []))
    .map((completion) => `${lemma}, ${completion}`);
}
