import { describe, expect, it } from "vitest";
import { parseClaim } from "../../../test/fixtures/claims";
import { checkClaims } from "../check/check-claims";
import { greekEngine } from "./engine";

function findObjection(dependent, logicalFunction, head) {
  const claims = [
    { ...parseClaim(dependent), function: logicalFunction, headIndex: 1 },
    parseClaim(head),
  ];
  return checkClaims(greekEngine, claims).find(({ objection }) => objection)?.objection.rule;
}

describe("Greek syntax", () => {
  it.each([
    ["agreement", "τῆς ὁ art gen f sg", "articolo", "χώρας χώρα noun acc f pl"],
    ["preposition", "ἐκ ἐκ prep", "preposizione", "οἰκίας οἰκία noun acc f pl"],
    ["conjunction", "ἐάν ἐάν conj", "subordinante", "τιμᾷ τιμάω verb ind pres act 3 sg"],
    ["conjunction", "ἵνα ἵνα conj", "subordinante", "λύσω λύω verb ind fut act 1 sg"],
    ["subject_verb", "ἵπποι ἵππος noun nom m pl", "soggetto", "τρέχει τρέχω verb ind pres 3 sg"],
    ["function", "ὦ ὦ interj", "particella", "ἄνδρες ἀνήρ noun nom m pl"],
    ["function", "οἰκίας οἰκία noun acc f pl", "specificazione", "θύρα θύρα noun nom f sg"],
  ])("objects by %s to %s as %s of %s", (rule, dependent, logicalFunction, head) => {
    expect(findObjection(dependent, logicalFunction, head)).toBe(rule);
  });

  it.each([
    ["ζῷα ζῷον noun nom n pl", "soggetto", "τρέχει τρέχω verb ind pres act 3 sg"],
    ["πλῆθος πλῆθος noun nom n sg", "soggetto", "ἔλεγον λέγω verb ind impf act 3 pl"],
    ["εἰς εἰς prep", "preposizione", "Ἅιδου Ἅιδης noun gen m sg"],
    ["ἵνα ἵνα conj", "subordinante", "λύσω λύω verb subj aor act 1 sg"],
  ])("accepts %s as %s of %s", (dependent, logicalFunction, head) => {
    expect(findObjection(dependent, logicalFunction, head)).toBeUndefined();
  });
});
