import { startsWithCapital } from "../text/characters";
import type { WordClaim } from "../types";
import {
  agreeInFeature,
  createAgreement,
  createCaseConstraint,
  hasConflict,
  isFiniteVerb,
} from "./constraints";
import type { Constraint, LanguageEngine, SyntaxRule } from "./language-engine";
import {
  findDependents,
  findHead,
  findPredicateNoun,
  hasPreposition,
  isCoordinated,
  isInNominalAbsolute,
} from "./tree";

function createFiniteConstraint(
  engine: LanguageEngine,
  claims: WordClaim[],
  subjectIndex: number,
  verbIndex: number,
): Constraint {
  const verbNumber = claims[verbIndex]?.number;
  const hasCompanion = [subjectIndex, verbIndex]
    .flatMap((index) => findDependents(claims, index))
    .some(
      ({ claim, index }) =>
        claim.function === "compagnia" && index > subjectIndex && index < verbIndex,
    );
  // The verb may agree with all its subjects, with the nearest, with a predicate noun, or with the
  // subject and its companions: dux cum principibus capiuntur.
  const isNumberFree =
    isCoordinated(claims, subjectIndex) ||
    findPredicateNoun(claims, verbIndex)?.number === verbNumber ||
    (hasCompanion && verbNumber === "pl");
  return {
    rule: "subject_verb",
    tokenIndex: subjectIndex,
    otherIndex: verbIndex,
    isSatisfied: (subject, verb) => {
      if (!subject.case || !isFiniteVerb(verb)) return true;
      if (subject.case !== "nom" && !(subject.case === "voc" && verb.person === "2")) return false;
      const needsThirdPerson = subject.pos === "noun" && subject.case === "nom" && !isNumberFree;
      // Writers may name themselves: Themistocles veni ad te.
      const isSpeaker = verb.person === "1" && startsWithCapital(subject.lemma);
      if (needsThirdPerson && !isSpeaker && verb.mood !== "imp" && hasConflict(verb.person, "3"))
        return false;
      return (
        isNumberFree ||
        agreeInFeature("number", subject, verb) ||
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
    if (!head.claim.case && isInNominalAbsolute(claims, index)) return [];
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
