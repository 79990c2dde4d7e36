import { expect, test } from "vitest";
import { findReadings, needsParadigm, splitTokens } from "../analysis";
import { formatTag } from "../tags";

function listReadings(surface) {
  return findReadings("la", surface).map((reading) =>
    `${reading.lemma} ${formatTag(reading)}`.trim(),
  );
}

function listSurfaces(text) {
  return splitTokens("la", text).map(({ surface }) => surface);
}

test.each([
  ["superasset", "supero subj plup act 3 sg"],
  ["audierat", "audio ind plup act 3 sg"],
  ["cepere", "capio ind perf act 3 pl"],
  ["abutere", "abutor ind fut dep 2 sg"],
  ["fore", "sum inf fut act"],
  ["faciundum", "facio gerund acc"],
  ["hostis", "hostis acc m pl"],
  ["consili", "consilium gen n sg"],
  ["aethera", "aether acc m sg"],
  ["Romae", "Roma loc f sg"],
  ["inpetum", "impetus acc m sg"],
  ["adsunt", "adsum ind pres act 3 pl"],
  ["volt", "volo ind pres act 3 sg"],
  ["optumus", "bonus nom m sg sup"],
  ["eumdem", "idem acc m sg"],
  ["EJVS", "is gen m sg"],
  ["vīllā", "villa abl f sg"],
  ["XIV", "XIV"],
  ["Cn", "Gnaeus m"],
])("%s can be %s", (surface, expected) => {
  expect(listReadings(surface)).toContain(expected);
});

test.each([
  ["est", "sum ind pres act 3 sg"],
  ["vi", "vis abl f sg"],
  ["Non", "non"],
  ["volvit", "volvo ind pres act 3 sg"],
])("%s is likeliest %s", (surface, expected) => {
  expect(listReadings(surface)[0]).toBe(expected);
});

test.each(["", "λόγος", "prototype", "a".repeat(4000)])(
  "a non-Latin word has no reading (%#)",
  (surface) => {
    expect(findReadings("la", surface)).toEqual([]);
  },
);

test.each([
  ["populus", "que"],
  ["Boiorix", "que"],
  ["Vides", "ne"],
  ["Ego", "ne"],
  ["plus", "ve"],
  ["me", "cum"],
  ["quibus", "cum"],
])("%s%s is two tokens", (host, enclitic) => {
  expect(listSurfaces(host + enclitic)).toEqual([host, enclitic]);
});

test.each([
  "undique",
  "Uterque",
  "neque",
  "plerumque",
  "quicumque",
  "legione",
  "Catone",
  "Milone",
  "breve",
  "locum",
])("%s is one token", (word) => {
  expect(listSurfaces(word)).toEqual([word]);
});

test("both parts of a written word span all of it", () => {
  expect(splitTokens("la", "(mecum)")).toEqual([
    { surface: "me", start: 1, end: 6 },
    { surface: "cum", start: 1, end: 6 },
  ]);
});

test.each([
  ["Boiorigem", true],
  ["occidit", true],
  ["volo", true],
  ["volebat", false],
  ["militibus", false],
])("needsParadigm(%s) is %s", (surface, expected) => {
  expect(needsParadigm("la", surface)).toBe(expected);
});
