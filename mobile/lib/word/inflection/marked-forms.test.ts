import { formatTag, parseTag, type Verdict } from "@chiosa/grammar";
import { expect, test } from "vitest";
import { CAESAR_SENTENCE, createSentence } from "../../../../test/fixtures/sentences";
import { findWord } from "../analyzed-word";
import { findMarkedForms } from "./marked-forms";

const FORMS = [
  { stem: "vi", ending: "a", features: parseTag("nom sg") },
  { stem: "vi", ending: "ae", features: parseTag("gen sg") },
  { stem: "vi", ending: "ae", features: parseTag("nom pl") },
];

function listMarkedTags(surface: string, tag: string, verdict: Verdict) {
  const sentence = createSentence(surface, [`${surface} | via | noun | ${tag}`]);
  sentence.tokens[0]!.verdict = verdict;
  return findMarkedForms(FORMS, findWord(sentence, 0)!).map(({ features }) => formatTag(features));
}

test("marks only the cell with the word's parse when several are spelled alike", () => {
  expect(listMarkedTags("Viae", "gen f sg", "unchecked")).toEqual(["gen sg"]);
});

test("marks nothing when the claimed cell holds another form", () => {
  expect(listMarkedTags("viae", "nom f sg", "contradicted")).toEqual([]);
});

test("marks the cell of a confirmed spelling that the table does not list", () => {
  expect(listMarkedTags("viai", "gen f sg", "confirmed")).toEqual(["gen sg"]);
});

test("marks the compound cell of a compound form instead of its participle", () => {
  const participle = {
    stem: "profect",
    ending: "us",
    features: parseTag("part perf dep nom m sg"),
  };
  const perfect = { stem: "profect", ending: "us est", features: parseTag("ind perf dep 3 sg") };
  expect(findMarkedForms([participle, perfect], findWord(CAESAR_SENTENCE, 6)!)).toEqual([perfect]);
});
