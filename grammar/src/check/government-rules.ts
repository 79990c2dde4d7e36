import type { LogicalFunction } from "../syntax-terms";
import { createAgreement, createCaseConstraint, isFiniteVerb } from "./constraints";
import type { Case, LanguageEngine, SyntaxRule } from "./language-engine";
import { findHead, hasPreposition, isInNominalAbsolute, isSubjectPredicate } from "./tree";

const OBLIQUE_CASES: Case[] = ["gen", "dat", "acc", "abl", "loc"];

/** What holds in both languages. `LanguageEngine.functionCases` adds to it and narrows it. */
const FUNCTION_CASES: Partial<Record<LogicalFunction, Case[]>> = {
  vocazione: ["voc", "nom"],
  soggetto: ["nom", ...OBLIQUE_CASES],
  predicativo_oggetto: OBLIQUE_CASES,
  retto: OBLIQUE_CASES,
  avverbiale: OBLIQUE_CASES,
};

/** The case that a preposition or a function demands, and the mood that a conjunction does. */
export function createGovernmentRules(engine: LanguageEngine): SyntaxRule[] {
  const constrainPreposition: SyntaxRule = (claim, index, claims) => {
    const head = findHead(claims, index);
    const cases = head && claim.pos === "prep" && engine.getGovernedCases(claim, head.claim);
    return cases ? [createCaseConstraint("preposition", head.index, cases, index)] : [];
  };

  const constrainConjunction: SyntaxRule = (claim, index, claims) => {
    const head = findHead(claims, index);
    const moods = head && claim.function === "subordinante" && engine.getGovernedMoods(claim);
    if (!moods) return [];
    return [
      {
        rule: "conjunction",
        tokenIndex: head.index,
        otherIndex: index,
        isSatisfied: (verb) => !isFiniteVerb(verb) || moods.some((mood) => mood === verb.mood),
      },
    ];
  };

  const constrainFunction: SyntaxRule = (claim, index, claims) => {
    const head = findHead(claims, index);
    // The object of a gerundive takes its case: urbis capiendae causa.
    if (claim.function === "oggetto" && head?.claim.mood === "gerundive")
      return [createAgreement(index, head.index, ["case"])];
    const cases =
      claim.function && (engine.functionCases[claim.function] ?? FUNCTION_CASES[claim.function]);
    return cases && !hasPreposition(claims, index)
      ? [createCaseConstraint("function", index, cases)]
      : [];
  };

  const constrainPredicateCase: SyntaxRule = (claim, index, claims) => {
    const head = findHead(claims, index);
    const isPredicate = isSubjectPredicate(claim) && !isInNominalAbsolute(claims, index);
    if (!head || !isPredicate || !isFiniteVerb(head.claim) || hasPreposition(claims, index))
      return [];
    return [createCaseConstraint("function", index, ["nom"], head.index)];
  };

  return [constrainPreposition, constrainConjunction, constrainFunction, constrainPredicateCase];
}
