import { describe, expect, it } from "vitest";
import { findTextProblem, guessLanguage } from "./text-problem";

describe("guessLanguage", () => {
  it.each([
    ["Graeci id λόγον vocant.", "la"],
    ["Ciro: ὁ Κῦρος ἦλθεν.", "grc"],
    ["", "la"],
  ])("follows the script of most letters in %j", (text, expected) => {
    expect(guessLanguage(text)).toBe(expected);
  });
});

describe("findTextProblem", () => {
  it.each([
    "Veni, vidi, vici.",
    "Ora et labora.",
    "Da mi basia mille.",
    "Di, date vela!",
    "I, puer, e villa!",
    "Sulla una in re",
    "Memento mori",
    "O tempora, o mores!",
    "Longè à patria, verò",
    "Dei gratia",
    "Galli-\nna in villa",
    "Puel-\nla in vil-\nla",
  ])("accepts the Latin %j", (text) => {
    expect(findTextProblem("la", text)).toBeNull();
  });

  it.each([
    "La Gallia è divisa in tre parti.",
    "Cesare attraversò il Rubicone con l’esercito.",
    "Traduci le seguenti frasi",
    "I soldati combattevano valorosamente.",
  ])("recognizes the Italian %j", (text) => {
    expect(findTextProblem("la", text)).toBe("italian");
  });

  it("names Italian rather than the script in Greek mode", () => {
    expect(findTextProblem("grc", "Il lupo e la volpe")).toBe("italian");
  });

  it.each([
    ["la", "ὁ Κῦρος ἦλθεν."],
    ["grc", "Caesar venit."],
  ])("reports the wrong script for %s", (language, text) => {
    expect(findTextProblem(language, text)).toBe("wrong_script");
  });

  it.each(["123 456 !!!", "Привет, мир"])("finds no words in %j", (text) => {
    expect(findTextProblem("la", text)).toBe("no_words");
  });
});
