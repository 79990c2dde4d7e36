import type { CheckRule, Features } from "../codes";
import type { Case, Constraint } from "./language-engine";

export type AgreementFeature = "case" | "gender" | "number";

export function hasConflict<Value>(first: Value | undefined, second: Value | undefined): boolean {
  return first !== undefined && second !== undefined && first !== second;
}

export function isFiniteVerb({ mood }: Features): boolean {
  return mood === "ind" || mood === "subj" || mood === "opt" || mood === "imp";
}

/** A dual agrees with a plural, and a locative with a genitive or ablative (domi meae). */
export function agreeInFeature(name: AgreementFeature, first: Features, second: Features): boolean {
  if (!hasConflict(first[name], second[name])) return true;
  const values = [first[name], second[name]];
  if (values.includes("loc")) return values.includes("gen") || values.includes("abl");
  return values.includes("du") && values.includes("pl");
}

export function createAgreement(
  tokenIndex: number,
  otherIndex: number,
  names: AgreementFeature[],
): Constraint {
  return {
    rule: "agreement",
    tokenIndex,
    otherIndex,
    isSatisfied: (token, other) => names.every((name) => agreeInFeature(name, token, other)),
  };
}

/** `governorIndex` is the word that demands one of `cases`, when there is one. */
export function createCaseConstraint(
  rule: CheckRule,
  tokenIndex: number,
  cases: readonly Case[],
  governorIndex?: number,
): Constraint {
  return {
    rule,
    tokenIndex,
    otherIndex: governorIndex,
    isSatisfied: (token) => token.case === undefined || cases.includes(token.case),
  };
}
