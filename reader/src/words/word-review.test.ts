import { expect, test } from "vitest";
import { SAMPLE_TEXTS } from "../../../dev/samples";
import { reviewWords } from "./word-review";

function reviewText(text, language, { precedingText = "", confidence = 95 } = {}) {
  const words = text.split(" ").map((word) => ({ text: word, confidence, left: 0, right: 1 }));
  return reviewWords(words, language, precedingText);
}

test.each([
  ["la", "immunitàátem", "immunitatem"],
  ["la", "lpse", "Ipse"],
  ["la", "R0ma", "Roma"],
  ["la", 'ingenio",', "ingenio,"],
  ["grc", "φκοῦμεν", "ᾠκοῦμεν"],
  ["grc", "ᾧκησε", "ᾤκησε"],
  ["grc", "ἭἩμέραν", "Ἡμέραν"],
  ["grc", "’Αθηναῖοι", "Ἀθηναῖοι"],
  ["grc", "λὸγος", "λόγος"],
  ["it", "virtü", "virtù"],
])("in %s corrects %s to %s", (language, text, expected) => {
  expect(reviewText(text, language)[0].text).toBe(expected);
});

test.each([
  ...SAMPLE_TEXTS.map(({ name, language, sourceText }) => [name, language, sourceText]),
  ["Latin look-alikes", "la", "laus Iulia lux 'Cur' mihi'."],
  ["Greek look-alikes", "grc", "ᾧ ᾧπερ ᾧτινι φημί φθόνος ἣ ἢ ἡ ὧν ὦν Αἴας Υἱός ἐκκλησία"],
])("leaves the valid words of %s unchanged", (_, language, text) => {
  expect(
    reviewText(text, language)
      .map((word) => word.text)
      .join(" "),
  ).toBe(text);
});

test("does not treat the second half of a hyphenated word as a word", () => {
  expect(reviewText("οντας", "grc", { precedingText: "τοὺς δουλεύ-" })).toMatchObject([
    { text: "οντας", isDoubtful: false },
  ]);
});

test.each([
  ["la", "qnod"],
  ["la", "urb!s"],
  ["grc", "οθόνην"],
  ["grc", "εὖλαβεῖσθαι"],
  ["grc", "ἐςελθεῖν"],
  ["grc", "ἣ"],
])("in %s marks %s as doubtful without changing it", (language, text) => {
  expect(reviewText(text, language)).toMatchObject([{ text, isDoubtful: true }]);
});

test.each([
  [40, true],
  [95, false],
])("at confidence %i, isDoubtful of a valid word is %s", (confidence, expected) => {
  expect(reviewText("bellum", "la", { confidence })[0].isDoubtful).toBe(expected);
});

test("marks a Latin word as doubtful when its period precedes a lower-case word", () => {
  expect(reviewText("tres. quarum", "la")[0].isDoubtful).toBe(true);
});
