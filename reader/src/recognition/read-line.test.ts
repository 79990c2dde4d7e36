import { expect, test } from "vitest";
import { createLetters, createRectangle, drawImage } from "../../../test/reader/drawing";
import { readLine } from "./read-line";

// Two words of four letters on the baseline y = 100. Marks go in the space from x = 116 to 150.
const LETTERS = [...createLetters(40, 100, 4), ...createLetters(150, 100, 4)];
const PERIOD = createRectangle(119, 95, 5, 5);
const COMMA = createRectangle(119, 95, 4, 11);
const RAISED_DOT = createRectangle(119, 82, 5, 5);
const APOSTROPHE = createRectangle(119, 70, 4, 10);
const FOOTNOTE_NUMBER = createRectangle(119, 68, 9, 18);

/** Reads the two words with an engine that recognizes them as `recognizedText`. */
function readWords(recognizedText, model, extraInk) {
  const engine = {
    recognize: () => recognizedText.split(" ").map((text) => ({ text, confidence: 90 })),
  };
  const page = drawImage(300, 160, [...LETTERS, ...extraInk]);
  return readLine(engine, page, createRectangle(40, 80, 186, 20), model)[0].words;
}

test.each([
  ["keeps a period", "τότε.", PERIOD, "τότε."],
  ["turns a period with a tail into a comma", "τότε.", COMMA, "τότε,"],
  ["restores the raised dot", 'τότε"', RAISED_DOT, "τότε·"],
  ["restores an elision mark", "ταῦτ", APOSTROPHE, "ταῦτ’"],
  ["drops a footnote number read as a quotation mark", 'τότε"', FOOTNOTE_NUMBER, "τότε"],
])("%s", (_, recognizedWord, mark, expected) => {
  const accent = createRectangle(64, 69, 6, 7);
  expect(readWords(`${recognizedWord} ποτε`, "grc", [accent, mark])[0].text).toBe(expected);
});

test.each([
  ["arma. cano", "arma,"],
  ["arma. Roma", "arma."],
])("reads %s with a tailed stop as %s", (recognizedText, expected) => {
  expect(readWords(recognizedText, "la", [COMMA])[0].text).toBe(expected);
});

test("drops a period for which there is no ink", () => {
  expect(readWords("arma. cano", "la", [])[0].text).toBe("arma");
});

test("turns χ without a descender into κ", () => {
  expect(readWords("χατα ποτε", "grc", [])[0].text).toBe("κατα");
});

test("keeps χ with a descender", () => {
  expect(readWords("χωρα ποτε", "grc", [createRectangle(40, 100, 16, 9)])[0].text).toBe("χωρα");
});

test("drops an accent for which there is no ink", () => {
  expect(readWords("τοὺς ποτε", "grc", [])[0].text).toBe("τους");
});

test("locates each word despite a pencil line under both", () => {
  const underline = { ...createRectangle(30, 104, 210, 3), brightness: 130 };
  expect(readWords("arma cano", "la", [underline])).toMatchObject([
    { left: 40, right: 116 },
    { left: 150, right: 226 },
  ]);
});
