import { applyCorrections } from "@chiosa/contract";
import { expect, test } from "vitest";
import { createSentence } from "../../../../test/fixtures/sentences";
import { listVocabularyItems, type VocabularyOrder } from "./vocabulary-items";

const SENTENCE = createSentence("λόγος ὁ Ἀθηνᾶ ὁ", ["λόγος", "ὁ", "Ἀθηνᾶ", "ὁ"]);

test.each<[VocabularyOrder, string[]]>([
  ["text", ["λόγος 1", "ὁ 2", "Ἀθηνᾶ 1"]],
  ["alphabetical", ["Ἀθηνᾶ 1", "λόγος 1", "ὁ 2"]],
  ["frequency", ["ὁ 2", "λόγος 1", "Ἀθηνᾶ 1"]],
])("lists each lemma with its count in %s order", (order, expected) => {
  const items = listVocabularyItems({ sentences: [SENTENCE], vocabulary: [] }, order);
  expect(items.map(({ token, count }) => `${token.lemma} ${count}`)).toEqual(expected);
});

test("shows the student's corrected meaning", () => {
  const sentence = applyCorrections({
    ...SENTENCE,
    wordCorrections: [
      { tokenIndex: 3, lemma: "ὁ", pos: "pron", function: "soggetto", meaning: "egli" },
    ],
  });
  const items = listVocabularyItems({ sentences: [sentence], vocabulary: [] }, "text");
  expect(items[1]?.meaning).toBe("egli");
});
