// Queries on the dependency tree that the claims' heads describe. Heads may be missing or cyclic.
import type { WordClaim } from "../types";

export type IndexedClaim = { claim: WordClaim; index: number };

const dependentsBySentence = new WeakMap<WordClaim[], Map<number, IndexedClaim[]>>();

export function findHead(claims: WordClaim[], index: number): IndexedClaim | undefined {
  const headIndex = claims[index]?.headIndex ?? index;
  const claim = claims[headIndex];
  return claim && headIndex !== index ? { claim, index: headIndex } : undefined;
}

function groupByHead(claims: WordClaim[]): Map<number, IndexedClaim[]> {
  const dependents = new Map(claims.map((_, index) => [index, [] as IndexedClaim[]]));
  claims.forEach((claim, index) => {
    const head = findHead(claims, index);
    if (head) dependents.get(head.index)?.push({ claim, index });
  });
  return dependents;
}

export function findDependents(claims: WordClaim[], index: number): IndexedClaim[] {
  const dependents = dependentsBySentence.get(claims) ?? groupByHead(claims);
  dependentsBySentence.set(claims, dependents);
  return dependents.get(index) ?? [];
}

export function hasCoordinator(claims: WordClaim[], index: number): boolean {
  return findDependents(claims, index).some(({ claim }) => claim.function === "coordinante");
}

/**
 * The other words with the same function under the same head. A conjunct may instead depend on
 * the one before it, with a conjunction of its own.
 */
export function findPeers(claims: WordClaim[], index: number): IndexedClaim[] {
  const head = findHead(claims, index);
  const candidates = [
    ...(head ? findDependents(claims, head.index) : []),
    ...(head && hasCoordinator(claims, index) ? [head] : []),
    ...findDependents(claims, index).filter((dependent) => hasCoordinator(claims, dependent.index)),
  ];
  return candidates.filter(
    (peer) => peer.index !== index && peer.claim.function === claims[index]?.function,
  );
}

/** True for a member of a list, with or without conjunctions. */
export function isCoordinated(claims: WordClaim[], index: number): boolean {
  return findPeers(claims, index).length > 0;
}

export function hasOwnPreposition(claims: WordClaim[], index: number): boolean {
  const head = findHead(claims, index);
  return (
    head?.claim.pos === "prep" ||
    findDependents(claims, index).some(({ claim }) => claim.pos === "prep")
  );
}

/** Also true when the word shares the preposition of an earlier conjunct. */
export function hasPreposition(claims: WordClaim[], index: number): boolean {
  return (
    hasOwnPreposition(claims, index) ||
    findPeers(claims, index).some(
      (peer) => peer.index < index && hasOwnPreposition(claims, peer.index),
    )
  );
}

export function isSubjectPredicate(claim: WordClaim): boolean {
  return claim.function === "nome_predicato" || claim.function === "predicativo_soggetto";
}

/** True for either word of a verbless ablativo assoluto, which depends on another clause's verb. */
export function isInNominalAbsolute(claims: WordClaim[], index: number): boolean {
  const head = findHead(claims, index);
  if (claims[index]?.case !== "abl" || !head) return false;
  const ablatives = [...findDependents(claims, head.index), ...findDependents(claims, index)]
    .map(({ claim }) => claim)
    .filter((claim) => claim.case === "abl");
  return (
    ablatives.some((claim) => claim.function === "soggetto") && ablatives.some(isSubjectPredicate)
  );
}

/** The noun, if any, that is the predicate of the verb at `verbIndex`. */
export function findPredicateNoun(claims: WordClaim[], verbIndex: number): WordClaim | undefined {
  return findDependents(claims, verbIndex).find(
    ({ claim }) => claim.function === "nome_predicato" && claim.pos === "noun",
  )?.claim;
}
