import { expect, test } from "vitest";
import { describeFeatures } from "./morphology-terms";
import { parseTag } from "./tags";

test.each([
  ["la", "ind perf dep 3 sg", "indicativo perfetto deponente, 3ª persona singolare"],
  ["la", "ind fut act 1 pl", "indicativo futuro semplice attivo, 1ª persona plurale"],
  ["la", "part fut act acc m sg", "participio futuro attivo, accusativo maschile singolare"],
  ["la", "nom m pl sup", "nominativo maschile plurale, superlativo"],
  ["la", "abl f sg pos", "ablativo femminile singolare"],
  ["grc", "ind futperf mp 3 du", "indicativo futuro perfetto medio-passivo, 3ª persona duale"],
] as const)("%s %s is described as %s", (language, tag, expected) => {
  expect(describeFeatures(language, parseTag(tag))).toBe(expected);
});
