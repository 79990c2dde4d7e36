import { areFeaturesCompatible, formatTag } from "../tags";
import type { CheckReason, Reading } from "../types";
import type { FormReading } from "./language-engine";
import type { CheckedToken } from "./objections";

/** Every token stores its other readings, so their number bounds the size of a passage. */
const MAX_OTHER_READINGS = 6;

function isClaimed({ claim, form }: CheckedToken, reading: Reading): boolean {
  return (
    form.verdict === "confirmed" &&
    (reading.pos === form.lexeme.pos ||
      reading.pos === claim.pos ||
      (reading.case !== undefined && claim.case !== undefined)) &&
    areFeaturesCompatible(claim, reading) &&
    form.lemmaReadings.some(({ lemma }) => lemma === reading.lemma)
  );
}

/**
 * The readings of the form that the claim does not cover, those of the claimed lemma first. Rare
 * ones appear only for a contradicted claim that has no usual one.
 */
export function listAlternatives(
  token: CheckedToken,
  lexiconReadings: FormReading[],
): FormReading[] {
  const readings = [...token.form.lemmaReadings, ...lexiconReadings];
  const usual = readings.filter((reading) => !reading.isRare && !isClaimed(token, reading));
  return usual.length === 0 && token.form.verdict === "contradicted" ? readings : usual;
}

/** Readings that differ only in gender become one without it: omnibus is "dativo plurale". */
export function summarizeAlternatives(token: CheckedToken, alternatives: FormReading[]): Reading[] {
  const merged = new Map<string, Reading>();
  for (const { isRare, gender, ...reading } of alternatives) {
    if (reading.degree === "pos") delete reading.degree;
    const key = `${reading.lemma} ${formatTag(reading) || reading.pos}`;
    const earlier = merged.get(key);
    if (!earlier) merged.set(key, gender ? { ...reading, gender } : reading);
    else if (earlier.gender !== gender) delete earlier.gender;
  }
  // Without its gender, a merged reading may say no more than the claim.
  return [...merged.values()]
    .filter((reading) => !isClaimed(token, reading))
    .slice(0, MAX_OTHER_READINGS);
}

/** The constraint that rules out the most alternatives; among equals, the first. */
export function findDecidingReason(
  { constraints, claim }: CheckedToken,
  alternatives: Reading[],
): CheckReason | undefined {
  const counts = constraints.map(({ accepts }) =>
    accepts(claim) ? alternatives.filter((reading) => !accepts(reading)).length : 0,
  );
  const maxCount = Math.max(1, ...counts);
  return constraints[counts.indexOf(maxCount)]?.reason;
}
