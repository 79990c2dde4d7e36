import type { WordClaim } from "../types";
import {
  agreeInFeature,
  createAgreement,
  isFiniteVerb,
  type AgreementFeature,
} from "./constraints";
import type { SyntaxRule } from "./language-engine";
import {
  findDependents,
  findHead,
  findPeers,
  hasCoordinator,
  hasOwnPreposition,
  hasPreposition,
  isCoordinated,
  isInNominalAbsolute,
  isSubjectPredicate,
  type IndexedClaim,
} from "./tree";

function isModifier(claim: WordClaim, head: WordClaim, dependents: IndexedClaim[]): boolean {
  if (!claim.case) return false;
  if (claim.function === "attributo" || claim.function === "articolo") return true;
  if (claim.pos === "noun" || (head.pos !== "noun" && head.pos !== "pron")) return false;
  if (claim.function !== "predicato") return claim.function?.startsWith("predicativo") === true;
  // With a subject or an auxiliary, a participle is the verb of a relative clause: urbem quae capta est.
  return !dependents.some((word) => word.claim.function === "soggetto" || isFiniteVerb(word.claim));
}

const constrainModifier: SyntaxRule = (claim, index, claims) => {
  const head = findHead(claims, index);
  if (
    !head ||
    !isModifier(claim, head.claim, findDependents(claims, index)) ||
    hasOwnPreposition(claims, index)
  )
    return [];
  // One attribute can cover several nouns, and several can share one: legiones prima et secunda.
  const coversSeveralNouns = claim.number === "pl" && isCoordinated(claims, head.index);
  const sharesNoun =
    head.claim.number === "pl" &&
    [{ index }, ...findPeers(claims, index)].some((peer) => hasCoordinator(claims, peer.index));
  let names: AgreementFeature[] = ["case", "gender", "number"];
  if (sharesNoun) names = ["case", "gender"];
  if (coversSeveralNouns || claim.pos === "noun") names = ["case"];
  return [createAgreement(index, head.index, names)];
};

const constrainApposition: SyntaxRule = (claim, index, claims) => {
  const head = findHead(claims, index);
  if (
    !head ||
    claim.function !== "apposizione" ||
    head.claim.pos === "verb" ||
    hasOwnPreposition(claims, index)
  )
    return [];
  return [createAgreement(index, head.index, ["case"])];
};

/** A predicate adjective agrees with the subject, unless it is a neuter used as a noun. */
const constrainPredicateAdjective: SyntaxRule = (claim, index, claims) => {
  const head = findHead(claims, index);
  if (
    !head ||
    !isSubjectPredicate(claim) ||
    isInNominalAbsolute(claims, index) ||
    (claim.pos !== "adj" && claim.pos !== "verb") ||
    hasPreposition(claims, index)
  )
    return [];
  const subject = findDependents(claims, head.index).find(
    (word) => word.claim.function === "soggetto",
  );
  if (!subject || isCoordinated(claims, subject.index)) return [];
  // It may follow a verb that agrees by sense: pars incolumes redierunt.
  if (subject.claim.number === "sg" && claim.number === "pl" && head.claim.number === "pl")
    return [createAgreement(index, subject.index, ["case"])];
  return [
    {
      rule: "agreement",
      tokenIndex: index,
      otherIndex: subject.index,
      isSatisfied: (token, other) =>
        agreeInFeature("case", token, other) &&
        ((token.gender === "n" && token.number === "sg") ||
          (agreeInFeature("gender", token, other) && agreeInFeature("number", token, other))),
    },
  ];
};

const constrainConjunct: SyntaxRule = (claim, index, claims) => {
  if (!claim.case || !hasCoordinator(claims, index) || hasOwnPreposition(claims, index)) return [];
  // A genitive and an ablative of quality may be joined: magni ingenii et summa virtute.
  if (claim.function === "qualita") return [];
  const previous = findPeers(claims, index).findLast(
    (peer) => peer.index < index && peer.claim.pos === claim.pos,
  );
  return previous ? [createAgreement(index, previous.index, ["case"])] : [];
};

export const AGREEMENT_RULES = [
  constrainModifier,
  constrainApposition,
  constrainPredicateAdjective,
  constrainConjunct,
];
