import { expect, test } from "vitest";
import { inflect } from "../inflection";
import { parseTag } from "../tags";
import { checkLatinForm } from "./check-form";

function checkForm(surface, lemma, pos, tag, paradigm?) {
  return checkLatinForm({ surface, lemma, pos, ...parseTag(tag), paradigm });
}

test.each([
  ["militum", "miles", "noun", "gen m pl"],
  ["bona", "bonus", "noun", "acc n pl"],
  ["hortantes", "hortor", "verb", "part pres act nom m pl"],
  ["nobis", "nos", "pron", "dat pl"],
  ["proximo", "proximus", "adj", "abl m sg pos"],
  ["fortiter", "fortis", "adv", ""],
  ["a", "ab", "prep", ""],
  ["XII", "duodecim", "num", ""],
  ["labos", "labor", "noun", "nom m sg"],
  ["Boiorigi", "Boiorix", "noun", "dat m sg"],
])("confirms %s as %s, %s %s", (surface, lemma, pos, tag) => {
  expect(checkForm(surface, lemma, pos, tag).verdict).toBe("confirmed");
});

test.each([
  ["militum", "miles", "noun", "acc m sg", "form"],
  ["urbem", "urbs", "noun", "acc m sg", "form"],
  ["mittet", "mitto", "verb", "subj pres act 3 sg", "form"],
  ["hortatur", "hortor", "verb", "ind pres pass 3 sg", "form"],
  ["Boiorigi", "Boiorix", "noun", "acc m sg", "form"],
  ["tulit", "tulo", "verb", "ind pres act 3 sg", "lemma"],
  ["parit", "paro", "verb", "ind pres act 3 sg", "lemma"],
])("contradicts %s as %s, %s %s", (surface, lemma, pos, tag, rule) => {
  expect(checkForm(surface, lemma, pos, tag)).toMatchObject({ verdict: "contradicted", rule });
});

test("leaves a misread word unchecked", () => {
  expect(checkForm("mihtibus", "miles", "noun", "dat m pl").verdict).toBe("unchecked");
});

test("the claimed features select between homographs", () => {
  const { lexeme } = checkForm("volet", "volo", "verb", "subj pres act 3 sg");
  expect(lexeme.paradigm).toBe("volo, -as, volavi, volatum, -are");
});

test("the claimed paradigm selects between homographs with one form", () => {
  const { lexeme } = checkForm(
    "occidit",
    "occido",
    "verb",
    "ind perf act 3 sg",
    "occido, -is, occidi, occasum, -ere",
  );
  expect(lexeme.paradigm).toBe("occĭdo, -is, occĭdi, occāsum, -ĕre");
});

test.each([
  ["Boiorigis", "Boiorix, -igis, m.", "gen m sg", "Boiorige"],
  ["Morinos", "Morini, -orum, m. pl.", "acc m pl", "Morinis"],
  ["Evandro", "Evander, -dri, m.", "dat m sg", "Evandrum"],
  ["Pelea", "Peleus, -i, m.", "acc m sg", "Peleu"],
])("%s is inflected from the paradigm %s", (surface, paradigm, tag, otherForm) => {
  const { verdict, lexeme } = checkForm(surface, paradigm.split(",")[0], "noun", tag, paradigm);
  expect({ verdict, ...lexeme }).toMatchObject({
    verdict: "confirmed",
    paradigm,
    paradigmSource: "model",
  });
  expect(inflect("la", lexeme.inflection!).map(({ stem, ending }) => stem + ending)).toContain(
    otherForm,
  );
});

test("a name that spells an adjective is cited as a noun", () => {
  expect(checkForm("Crasso", "Crassus", "noun", "abl m sg").lexeme.paradigm).toBe(
    "Crassus, -i, m.",
  );
});

test("a lemma that could follow several declensions gets no table", () => {
  expect(
    checkForm("Tissaphernes", "Tissaphernes", "noun", "nom m sg").lexeme.inflection,
  ).toBeUndefined();
});

test("a syncopated form reports its full form", () => {
  expect(checkForm("superasset", "supero", "verb", "subj plup act 3 sg").fullForm).toBe(
    "superavisset",
  );
});

test("the ending's offset counts combining marks", () => {
  const surface = "Rōmānōrum".normalize("NFD");
  const { endingStart } = checkForm(surface, "Romanus", "adj", "gen m pl");
  expect(surface.slice(endingStart).normalize("NFC")).toBe("ōrum");
});
