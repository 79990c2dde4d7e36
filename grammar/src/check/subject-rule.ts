import type { WordClaim } from "../types";
import {
  agreeIn,
  createAgreement,
  createCaseConstraint,
  differ,
  isFiniteVerb,
} from "./constraints";
import type { Constraint, LanguageEngine, SyntaxRule } from "./language-engine";
import { findDependents, findHead, hasPreposition, isCoordinated } from "./tree";

function createFiniteConstraint(
  engine: LanguageEngine,
  claims: WordClaim[],
  subjectIndex: number,
  verbIndex: number,
): Constraint {
  // The verb may agree with all its subjects, with the nearest, or with a predicate noun.
  const isNumberFree =
    isCoordinated(claims, subjectIndex) ||
    findDependents(claims, verbIndex).some(
      ({ claim }) =>
        claim.function === "nome_predicato" &&
        claim.pos === "noun" &&
        claim.number === claims[verbIndex]?.number,
    );
  return {
    rule: "subject_verb",
    tokenIndex: subjectIndex,
    otherIndex: verbIndex,
    isSatisfied: (subject, verb) => {
      if (!subject.case || !isFiniteVerb(verb)) return true;
      if (subject.case !== "nom" && !(subject.case === "voc" && verb.person === "2")) return false;
      const needsThirdPerson = subject.pos === "noun" && subject.case === "nom" && !isNumberFree;
      if (needsThirdPerson && verb.mood !== "imp" && differ(verb.person, "3")) return false;
      return (
        isNumberFree ||
        agreeIn("number", subject, verb) ||
        engine.allowsNumberMismatch(subject, verb)
      );
    },
  };
}

/** The subject of a finite verb, of an infinitive, or of a participle (ablativo assoluto). */
export function createSubjectRule(engine: LanguageEngine): SyntaxRule {
  return (claim, index, claims) => {
    const head = findHead(claims, index);
    if (!head || claim.function !== "soggetto" || hasPreposition(claims, index)) return [];
    if (isFiniteVerb(head.claim))
      return [createFiniteConstraint(engine, claims, index, head.index)];
    // The nominative goes with a historical infinitive and with videor or dicor.
    if (head.claim.mood === "inf")
      return [createCaseConstraint("subject_verb", index, ["acc", "nom"], head.index)];
    if (head.claim.pos !== "verb") return [];
    const isNumberFree =
      isCoordinated(claims, index) || engine.allowsNumberMismatch(claim, head.claim);
    return [
      createAgreement(index, head.index, isNumberFree ? ["case"] : ["case", "gender", "number"]),
    ];
  };
}
