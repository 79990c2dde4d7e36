// Constructions in which good Greek breaks a rule of agreement or government.
import { agreeInFeature } from "../check/constraints";
import type { Violation } from "../check/language-engine";
import { isSubjectPredicate } from "../check/tree";
import type { CheckRule } from "../codes";
import type { LogicalFunction } from "../syntax-terms";
import type { WordClaim } from "../types";
import { isCapitalized } from "./spelling";

type Construction = (violation: Violation, claims: WordClaim[]) => boolean;

const ADVERBIAL_FUNCTIONS: LogicalFunction[] = ["avverbiale", "modo", "mezzo", "tempo_determinato"];

/** τὸ στράτευμα κόπτοντες, τὸ μειράκιον γελάσας, τὸ ἱππικόν οἵ, τέκνον φίλε */
const isAgreementBySense: Construction = ({ token, other, isRepairable }) => {
  const [word, noun] = [token.claim, other.claim];
  const isRelative = word.pos === "pron" && word.headIndex !== other.index;
  const isLooselyAttached =
    isRelative || ((word.mood === "part" || word.case === "voc") && word.case === noun.case);
  const namesPerson = noun.gender === "n" && word.gender !== "n" && word.number === noun.number;
  const namesMembers = noun.number === "sg" && word.number === "pl" && word.gender === "m";
  return !isRepairable && noun.pos === "noun" && isLooselyAttached && (namesPerson || namesMembers);
};

/** ὦ ἄνδρες οἱ παρόντες */
const isNominativeWithVocative: Construction = ({ token: { claim }, other }) =>
  claim.case === "nom" &&
  claim.pos !== "noun" &&
  other.claim.function === "vocazione" &&
  agreeInFeature("gender", claim, other.claim) &&
  agreeInFeature("number", claim, other.claim);

/** ταῦτα ἀκούσας καὶ τῶν πολεμίων προσιόντων */
const isCoordinatedAbsolute: Construction = ({ token, other }) =>
  [token, other].every(({ claim }) => claim.mood === "part") &&
  token.claim.headIndex === other.claim.headIndex &&
  [token, other].some(({ claim }) => claim.case === "gen");

/** τὰ τῆς πόλεως, οἱ περὶ Ἀλέξανδρον */
const isArticleWithoutNoun: Construction = ({ token, other, isRepairable }, claims) => {
  const next = claims[token.index + 1];
  const opensPhrase = next?.pos === "prep" || (next?.pos === "art" && next.case === "gen");
  return (
    token.claim.pos === "art" && !isRepairable && opensPhrase && next.headIndex === other.index
  );
};

/** Italian renders ἑκών and τριταῖος with an adverb. */
const isAdverbialPredicate: Construction = ({ token: { claim } }) =>
  claim.case === "nom" &&
  (claim.pos === "adj" || claim.pos === "verb") &&
  claim.gender !== "n" &&
  ADVERBIAL_FUNCTIONS.some((name) => name === claim.function);

/** τῶν αἰσχίστων ἐστί */
const isPredicateGenitive: Construction = ({ token: { claim }, isRepairable }) =>
  !isRepairable && claim.case === "gen" && isSubjectPredicate(claim);

/** ὦ φίλος */
const isNominativeOfAddress: Construction = ({ token, other, isRepairable }) =>
  !isRepairable && token.claim.case === "nom" && other.claim.lemma === "ὦ";

/** "House" or "temple" is understood in εἰς Ἅιδου and ἐν διδασκάλου. */
const isGenitiveOfOwner: Construction = ({ token: { claim }, other, isRepairable }) =>
  !isRepairable &&
  claim.case === "gen" &&
  ["εἰς", "ἐς", "ἐν"].includes(other.claim.lemma) &&
  (isCapitalized(claim.lemma) || claim.lemma === "διδάσκαλος");

/** ὡς διακόσιοι */
const isApproximateNumber: Construction = ({ token, other }) =>
  token.claim.pos === "num" && other.claim.lemma === "ὡς";

/** Local ἵνα, indirect speech and late Greek take other moods, so a mood only decides a doubt. */
const isUnambiguousMood: Construction = ({ isRepairable }) => !isRepairable;

const CONSTRUCTIONS: Partial<Record<CheckRule, Construction[]>> = {
  agreement: [
    isAgreementBySense,
    isNominativeWithVocative,
    isCoordinatedAbsolute,
    isArticleWithoutNoun,
    isPredicateGenitive,
  ],
  function: [isAdverbialPredicate, isPredicateGenitive, isNominativeOfAddress],
  preposition: [isGenitiveOfOwner, isApproximateNumber],
  conjunction: [isUnambiguousMood],
};

export function allowsViolation(violation: Violation, claims: WordClaim[]): boolean {
  return (CONSTRUCTIONS[violation.rule] ?? []).some((isPresent) => isPresent(violation, claims));
}
