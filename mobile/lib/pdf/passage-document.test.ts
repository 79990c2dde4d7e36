import { expect, test } from "vitest";
import { FIXED_PASSAGE } from "../../../dev/samples/fixed-passage";
import { buildPassageDocument, getDocumentFileName } from "./passage-document";

const FONTS = { regular: "", bold: "" };
const MARKUP = '</title><img src="x">';

test("markup in the student's and the model's text stays text", () => {
  const [sentence] = FIXED_PASSAGE.sentences;
  const tokens = sentence.tokens.map((token) => ({ ...token, meaning: MARKUP, paradigm: MARKUP }));
  const constructions = sentence.constructions.map((construction) => ({
    ...construction,
    note: MARKUP,
  }));
  const sentences = [
    {
      ...sentence,
      original: sentence.original + MARKUP,
      translation: MARKUP,
      tokens,
      constructions,
    },
  ];
  const document = buildPassageDocument(
    { ...FIXED_PASSAGE, title: MARKUP, author: MARKUP, sentences },
    FONTS,
  );
  expect(document).not.toContain("<img");
  expect(document).toContain("&lt;img");
});

test("a contradicted word is marked", () => {
  const [sentence] = FIXED_PASSAGE.sentences;
  const tokens = sentence.tokens.with(0, { ...sentence.tokens[0], verdict: "contradicted" });
  expect(
    buildPassageDocument({ ...FIXED_PASSAGE, sentences: [{ ...sentence, tokens }] }, FONTS),
  ).toContain("da controllare");
});

test.each([
  ["Cesare: libro I/2", "Cesare-libro-I-2.pdf"],
  ["../../λόγος", "λόγος.pdf"],
  ["???", "Versione.pdf"],
])("the title %s gives the file name %s", (title, expected) => {
  expect(getDocumentFileName({ ...FIXED_PASSAGE, title })).toBe(expected);
});
