import { areFeaturesCompatible, formatTag } from "../tags";
import type { CheckReason, Reading } from "../types";
import type { FormReading } from "./language-engine";
import type { CheckedToken } from "./objections";

/** Every token stores its other readings, so their number bounds the size of a passage. */
const MAX_OTHER_READINGS = 6;

/** Readings that differ only in gender become one without it: omnibus is "dativo plurale". */
function mergeReadings(readings: FormReading[]): Reading[] {
  const merged = new Map<string, Reading>();
  for (const { isRare, gender, ...reading } of readings) {
    const key = `${reading.lemma} ${formatTag(reading).replace(/ ?pos$/, "") || reading.pos}`;
    const earlier = merged.get(key);
    if (!earlier) merged.set(key, gender ? { ...reading, gender } : reading);
    else if (earlier.gender !== gender) delete earlier.gender;
  }
  return [...merged.values()];
}

/**
 * The readings of the form that the claim does not cover, those of the claimed lemma first. Rare
 * ones appear only for a contradicted claim that has no usual one.
 */
export function listAlternatives(
  { claim, form }: CheckedToken,
  lexiconReadings: FormReading[],
): FormReading[] {
  const isClaimed = (reading: Reading): boolean =>
    form.verdict === "confirmed" &&
    (reading.lemma === form.lexeme.lemma ||
      form.lemmaReadings.some(({ lemma }) => lemma === reading.lemma)) &&
    (reading.pos === form.lexeme.pos || (reading.case !== undefined && claim.case !== undefined)) &&
    areFeaturesCompatible(claim, reading);
  const alternatives = [...form.lemmaReadings, ...lexiconReadings].filter(
    (reading) => !isClaimed(reading),
  );
  const usual = alternatives.filter(({ isRare }) => !isRare);
  return usual.length === 0 && form.verdict === "contradicted" ? alternatives : usual;
}

export function summarizeAlternatives(alternatives: FormReading[]): Reading[] {
  return mergeReadings(alternatives).slice(0, MAX_OTHER_READINGS);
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
