import type { WordCheck, WordClaim } from "../types";
import { AGREEMENT_RULES } from "./agreement-rules";
import { createGovernmentRules } from "./government-rules";
import type { Constraint, LanguageEngine, Violation } from "./language-engine";
import { applyConstraints, type CheckedToken } from "./objections";
import { findDecidingReason, listAlternatives, summarizeAlternatives } from "./other-readings";
import { createSubjectRule } from "./subject-rule";

function findViolation(
  tokens: CheckedToken[],
  { rule, tokenIndex, otherIndex = tokenIndex, isSatisfied }: Constraint,
): Violation | undefined {
  const [token, other] = [tokens[tokenIndex], tokens[otherIndex]];
  if (!token || !other || isSatisfied(token.claim, other.claim)) return undefined;
  return {
    rule,
    token: { claim: token.claim, index: tokenIndex },
    other: { claim: other.claim, index: otherIndex },
    isRepairable: token.form.lemmaReadings.some(
      (reading) => !reading.isRare && isSatisfied(reading, token === other ? reading : other.claim),
    ),
  };
}

/** Checks each claim of one sentence as a form, then against the other claims. */
export function checkClaims(engine: LanguageEngine, claims: WordClaim[]): WordCheck[] {
  const tokens = claims.map((claim): CheckedToken => ({
    claim,
    form: engine.checkForm(claim),
    constraints: [],
  }));
  const rules = [
    ...createGovernmentRules(engine),
    createSubjectRule(engine),
    ...AGREEMENT_RULES,
    ...engine.syntaxRules,
  ];
  const constraints = rules
    .flatMap((rule) => claims.flatMap(rule))
    .filter((constraint) => {
      const violation = findViolation(tokens, constraint);
      return !(violation && engine.allowsViolation?.(violation, claims));
    });
  const objections = applyConstraints(tokens, constraints);

  return tokens.map((token) => {
    const { verdict, rule, lemmaReadings, ...details } = token.form;
    const alternatives = listAlternatives(token, engine.findReadings(token.claim.surface));
    const otherReadings = summarizeAlternatives(token, alternatives);
    const objection = verdict === "contradicted" ? { rule: rule ?? "form" } : objections.get(token);
    if (objection) return { verdict: "contradicted", objection, otherReadings, ...details };
    const decidedBy = findDecidingReason(token, alternatives);
    return { verdict, otherReadings, ...(decidedBy && { decidedBy }), ...details };
  });
}
