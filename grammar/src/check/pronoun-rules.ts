// Rules that are the same in both languages once an engine names its pronouns.
import type { FeatureValue } from "../codes";
import type { WordClaim } from "../types";
import { createAgreement, hasConflict, isFiniteVerb } from "./constraints";
import type { LanguageEngine, SyntaxRule } from "./language-engine";
import { findHead, findPredicateNoun, isCoordinated, type IndexedClaim } from "./tree";

/** A pronoun lies at most this many heads below the verb of its clause. It also ends a cycle. */
const MAX_CLAUSE_DEPTH = 4;

function findClauseVerb(claims: WordClaim[], index: number): IndexedClaim | undefined {
  let head = findHead(claims, index);
  for (let depth = 0; head && depth < MAX_CLAUSE_DEPTH; depth += 1) {
    if (
      isFiniteVerb(head.claim) ||
      (head.claim.function === "predicato" && head.claim.case === "nom")
    )
      return head;
    head = findHead(claims, head.index);
  }
  return undefined;
}

/**
 * A relative pronoun has the gender and number of the noun on which its clause depends, or else of
 * its predicate noun (Thebae, quod caput est). It may be plural after a collective.
 */
export function createRelativeRule(
  lemmas: string[],
  allowsNumberMismatch: LanguageEngine["allowsNumberMismatch"],
): SyntaxRule {
  return (claim, index, claims) => {
    if (!lemmas.includes(claim.lemma) || claim.function === "attributo") return [];
    const verb = findClauseVerb(claims, index);
    const antecedent = verb && findHead(claims, verb.index);
    if (
      !verb ||
      !antecedent?.claim.case ||
      antecedent.claim.pos === "verb" ||
      isCoordinated(claims, antecedent.index)
    )
      return [];
    const predicate = findPredicateNoun(claims, verb.index);
    const isAttracted =
      claim.function === "soggetto" &&
      predicate !== undefined &&
      predicate.gender === claim.gender &&
      predicate.number === claim.number;
    const agreesBySense =
      antecedent.claim.number === "sg" && allowsNumberMismatch(antecedent.claim, claim);
    if (isAttracted || agreesBySense) return [];
    return [createAgreement(index, antecedent.index, ["gender", "number"])];
  };
}

/** A verb has the person of the personal pronoun that is its only subject. */
export function createPersonRule(
  personByLemma: Record<string, FeatureValue<"person">>,
): SyntaxRule {
  const persons = new Map(Object.entries(personByLemma));
  return (claim, index, claims) => {
    const person = persons.get(claim.lemma);
    const head = findHead(claims, index);
    if (!person || !head || claim.function !== "soggetto" || isCoordinated(claims, index))
      return [];
    return [
      {
        rule: "subject_verb",
        tokenIndex: head.index,
        otherIndex: index,
        isSatisfied: (verb) => !hasConflict(verb.person, person),
      },
    ];
  };
}
