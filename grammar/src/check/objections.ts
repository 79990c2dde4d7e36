import type { CheckReason, Reading, WordClaim } from "../types";
import type { Constraint, FormCheck } from "./language-engine";

/** A constraint as one of its tokens sees it, with the other token fixed at its claim. */
export type TokenConstraint = { reason: CheckReason; accepts: (reading: Reading) => boolean };

export type CheckedToken = { claim: WordClaim; form: FormCheck; constraints: TokenConstraint[] };

type ConstraintSide = { token: CheckedToken; constraint: TokenConstraint };

function listSides(
  tokens: CheckedToken[],
  { rule, tokenIndex, otherIndex, isSatisfied }: Constraint,
): ConstraintSide[] {
  const token = tokens[tokenIndex];
  const other = tokens[otherIndex ?? tokenIndex];
  // An impossible form already has its objection, and says nothing about its neighbors.
  if (
    !token ||
    !other ||
    token.form.verdict === "contradicted" ||
    other.form.verdict === "contradicted"
  )
    return [];
  if (token === other)
    return [
      {
        token,
        constraint: { reason: { rule }, accepts: (reading) => isSatisfied(reading, reading) },
      },
    ];
  return [
    {
      token,
      constraint: {
        reason: { rule, tokenIndex: otherIndex },
        accepts: (reading) => isSatisfied(reading, other.claim),
      },
    },
    {
      token: other,
      constraint: {
        reason: { rule, tokenIndex },
        accepts: (reading) => isSatisfied(token.claim, reading),
      },
    },
  ];
}

function countViolations({ constraints }: CheckedToken, reading: Reading): number {
  return constraints.filter(({ accepts }) => !accepts(reading)).length;
}

/** The readings of the same lemma and kind that would satisfy the constraint. */
function listRepairs({ token, constraint }: ConstraintSide): Reading[] {
  return token.form.lemmaReadings.filter(constraint.accepts);
}

/**
 * The tokens at fault for a violated constraint: those that another reading would leave with fewer
 * violations, else those that one would reconcile here. When no reading helps, the head or the
 * function is wrong, and that belongs to the first token.
 */
function selectSidesAtFault(sides: ConstraintSide[]): ConstraintSide[] {
  const repairable = sides.filter((side) => listRepairs(side).length > 0);
  const improvable = repairable.filter((side) => {
    const violationCount = countViolations(side.token, side.token.claim);
    return listRepairs(side).some(
      (reading) => countViolations(side.token, reading) < violationCount,
    );
  });
  return [improvable, repairable].find((candidates) => candidates.length > 0) ?? sides.slice(0, 1);
}

/** Adds each constraint to the `constraints` of its tokens, and returns their objections. */
export function applyConstraints(
  tokens: CheckedToken[],
  constraints: Constraint[],
): Map<CheckedToken, CheckReason> {
  const sidesByConstraint = constraints.map((constraint) => listSides(tokens, constraint));
  for (const { token, constraint } of sidesByConstraint.flat()) token.constraints.push(constraint);

  const objections = new Map<CheckedToken, CheckReason>();
  for (const sides of sidesByConstraint) {
    if (sides.every(({ token, constraint }) => constraint.accepts(token.claim))) continue;
    for (const { token, constraint } of selectSidesAtFault(sides)) {
      if (!objections.has(token)) objections.set(token, constraint.reason);
    }
  }
  return objections;
}
