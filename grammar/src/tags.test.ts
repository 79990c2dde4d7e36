import { expect, test } from "vitest";
import { areFeaturesCompatible, formatTag, parseTag } from "./tags";

test("a tag is parsed in any order and formatted in spoken order", () => {
  expect(formatTag(parseTag("sg 3 act perf ind"))).toBe("ind perf act 3 sg");
});

test("an unknown code is named in the error", () => {
  expect(() => parseTag("nom plural")).toThrow('"plural"');
});

test("an absent feature is compatible with any value", () => {
  expect(areFeaturesCompatible(parseTag("abl pl"), parseTag("abl f pl"))).toBe(true);
});

test("different values of one feature are incompatible", () => {
  expect(areFeaturesCompatible(parseTag("abl pl"), parseTag("dat pl"))).toBe(false);
});
