import { areFeaturesCompatible } from "../tags";
import { createLookupKey } from "../text/lookup-key";
import { getAccentPosition } from "./accent";
import { type Match, PRECISION } from "./entry";
import { inflectGreek } from "./inflect";
import { isListedForm, searchLexicon } from "./readings";
import { capitalize, composeWord, decomposeWord, isCapitalized, NUCLEUS_SOURCE } from "./spelling";

/** Crases that the rules below cannot find, or would resolve to a rarer pair. */
const FIXED_CRASES = new Map(
  Object.entries({
    κἄν: "καί ἐάν",
    κἀν: "καί ἐν",
    χὠ: "καί ὁ",
    χἠ: "καί ἡ",
    χἄ: "καί ἅ",
    ταὐτόν: "τό αὐτόν",
    ἁνήρ: "ὁ ἀνήρ",
    ὡνήρ: "ὁ ἀνήρ",
    ἅνδρες: "οἱ ἄνδρες",
    ἅνθρωπος: "ὁ ἄνθρωπος",
    ἅνθρωποι: "οἱ ἄνθρωποι",
    ἁδελφός: "ὁ ἀδελφός",
    αὑτός: "ὁ αὐτός",
    αὑτή: "ἡ αὐτή",
    αὑτοί: "οἱ αὐτοί",
    αὑταί: "αἱ αὐταί",
    ἅτερος: "ὁ ἕτερος",
    ἅτεροι: "οἱ ἕτεροι",
    οὑμός: "ὁ ἐμός",
    οὑμοί: "οἱ ἐμοί",
    οὑκ: "ὁ ἐκ",
    οὑν: "ὁ ἐν",
    οὑπί: "ὁ ἐπί",
    ἁγώ: "ἅ ἐγώ",
    ἅν: "ἅ ἄν",
    ὤνδρες: "ὦ ἄνδρες",
    ὦνδρες: "ὦ ἄνδρες",
    ὤνθρωπε: "ὦ ἄνθρωπε",
    ὦνθρωπε: "ὦ ἄνθρωπε",
    ὠγαθέ: "ὦ ἀγαθέ",
    ὤριστε: "ὦ ἄριστε",
    ὦναξ: "ὦ ἄναξ",
    ἐγᾦμαι: "ἐγώ οἶμαι",
    ἐγᾦδα: "ἐγώ οἶδα",
    μεντἄν: "μέντοι ἄν",
    μέντἀν: "μέντοι ἄν",
    τἄν: "τοι ἄν",
    τἄρα: "τοι ἄρα",
    τἆρα: "τοι ἄρα",
    μοὐστί: "μοι ἐστί",
    μοὐστίν: "μοι ἐστίν",
  }),
);

/** The vowel of a crasis, with the initial vowels of the second word that it can stand for. */
const ORIGINAL_VOWELS = new Map(
  Object.entries({
    α: "α ε",
    ᾳ: "ει αι ᾳ",
    η: "η ε",
    ω: "ω ο ε",
    ῳ: "οι",
    ου: "ου ε ο υ",
    οι: "οι ι",
    αι: "αι ι",
    αυ: "αυ ευ υ",
  }).map(([vowel, originals]) => [decomposeWord(vowel), decomposeWord(originals).split(" ")]),
);

const CORONIS = /^[κχτθ][αεηιουω]{1,2}(\u0313|\u0314)/;
const CRASIS_PARTS = new RegExp(`^(.)(${NUCLEUS_SOURCE})(\u0301|\u0342|)(\u0345?)(.*)$`);

const ARTICLE_FORMS = inflectGreek({ pattern: "article", stems: {}, traits: [] }).filter(
  ({ stem, ending, features }) => stem === "τ" && features.number !== "du" && !/[νς]$/.test(ending),
);

/** For a second word that the lexicon lacks. The first matching ending applies. */
const ARTICLES_BY_ENDING: [RegExp, string][] = [
  [/(ου|οῦ|ος|ός|ους|οῦς)$/, "τοῦ"],
  [/[ῳῷ]$/, "τῷ"],
  [/[ῃῇᾳᾷ]$/, "τῇ"],
  [/(ον|όν|ες|ές)$/, "τό"],
];

/** The article that agrees with `secondWord`. Before an adverb or a preposition, the vowel tells. */
function selectArticle(secondWord: string, matches: Match[], vowel: string): string {
  // Only the α of τά absorbs an ἐ: τἀκείνου.
  if (vowel === "α" && /^[ἐἔ]/.test(secondWord)) return "τά";
  for (const { features } of matches.filter((match) => match.features.case !== undefined)) {
    const article = ARTICLE_FORMS.find((form) => areFeaturesCompatible(form.features, features));
    if (article) return article.stem + article.ending;
  }
  const byEnding = ARTICLES_BY_ENDING.find(([ending]) => ending.test(secondWord));
  if (byEnding && matches.length === 0) return byEnding[1];
  if (vowel.startsWith("α")) return "τά";
  return vowel === "ω" ? "τῷ" : "τό";
}

/** Crasis can turn an acute into a circumflex (τἆλλα), so the accent may match by position only. */
function searchSecondWord(word: string): Match[] {
  return searchLexicon(word).filter(({ precision }) => precision >= PRECISION.accentPosition);
}

/** Resolves a crasis of καί or of an article in τ-. A rough breathing shows as χ or θ. */
function resolveCrasis(key: string): string[] | undefined {
  const parts = CRASIS_PARTS.exec(decomposeWord(key));
  if (parts === null) return undefined;
  const [, consonant = "", letters = "", accent = "", subscript = "", rest = ""] = parts;
  const vowel = letters + subscript;
  const breathing = /[χθ]/.test(consonant) ? "h" : "";
  const candidates = (ORIGINAL_VOWELS.get(vowel) ?? [vowel]).map((original) => {
    const isShort = /^[αεο]$/.test(original) && getAccentPosition(letters + accent) === 0;
    return composeWord(breathing + original + (isShort ? "\u0301" : accent) + rest);
  });
  // An unknown word after καί is most often an augmented verb, and after τοὐ- starts with ἐ or ὀ.
  const isEpsilonLikelier = vowel === "ου" || (vowel === "α" && /(εν?|σαν|το|θη)$/.test(rest));
  const secondWord =
    candidates.find(isListedForm) ??
    candidates.find((candidate) => searchSecondWord(candidate).length > 0) ??
    candidates[isEpsilonLikelier ? 1 : 0];
  if (secondWord === undefined) return undefined;
  const isConjunction = /[κχ]/.test(consonant);
  return [
    isConjunction ? "καί" : selectArticle(secondWord, searchSecondWord(secondWord), vowel),
    secondWord,
  ];
}

/** The two words of a crasis (κἀγώ: καί, ἐγώ), or else the word itself. */
export function splitCrasis(word: string): string[] {
  const key = createLookupKey("grc", word);
  // θάτερον is usually printed without its coronis.
  const hasCoronis = CORONIS.test(key.normalize("NFD")) || /^θ[αά]τ[εέ]ρ/.test(key);
  const [first, second] =
    FIXED_CRASES.get(key)?.split(" ") ?? (hasCoronis ? resolveCrasis(key) : undefined) ?? [];
  if (first === undefined || second === undefined) return [word];
  return [isCapitalized(word) ? capitalize(first) : first, second];
}
