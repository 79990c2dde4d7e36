import { describe, expect, it } from "vitest";
import { createInsertion, createModification } from "./greek-input";

function applyModifiers(letter, modifiers) {
  return modifiers.reduce(
    (text, modifier) =>
      createModification(modifier)(text, { start: text.length, end: text.length }).text,
    letter,
  );
}

describe("createInsertion", () => {
  it("replaces the selection and moves the caret after the letter", () => {
    expect(createInsertion("γ")("λόχχος", { start: 2, end: 4 })).toEqual({
      text: "λόγος",
      caret: 3,
    });
  });
});

describe("createModification", () => {
  it.each([
    ["composes marks given in any order", "ω", ["iotaSubscript", "circumflex", "rough"], "ᾧ"],
    ["replaces one accent with another", "ἢ", ["acute"], "ἤ"],
    ["replaces one breathing with the other", "ἢ", ["rough"], "ἣ"],
    ["removes a mark that is already there", "ἄ", ["smooth"], "ά"],
    ["puts a rough breathing on rho", "ρ", ["rough"], "ῥ"],
    ["refuses a circumflex on a short vowel", "ε", ["circumflex"], "ε"],
    ["keeps the marks of a capitalized letter", "ᾅ", ["capital"], "ᾍ"],
    ["leaves an empty text empty", "", ["acute"], ""],
  ])("%s", (_, letter, modifiers, expected) => {
    expect(applyModifiers(letter, modifiers)).toBe(expected);
  });

  it("changes the letter before the caret", () => {
    expect(createModification("acute")("λογος", { start: 2, end: 2 })).toEqual({
      text: "λόγος",
      caret: 2,
    });
  });
});
