import { expect, test } from "vitest";
import { SAMPLE_TEXTS } from "../../../../dev/samples";
import { buildDocuments } from "../../../../test/fixtures/library";
import { createPassage } from "../../../../test/fixtures/passages";
import { createPassageEntry } from "../../store/catalog-entry";
import { findDuplicate } from "./find-duplicate";
import { buildSearchDocument } from "./search-index";

type Sample = (typeof SAMPLE_TEXTS)[number];

function findDuplicateName(
  { language }: Sample,
  text: string,
  samples: readonly Sample[] = SAMPLE_TEXTS,
) {
  const passages = samples.map(({ name, ...sample }) =>
    createPassage({ ...sample, id: name, sentences: [] }),
  );
  const documents = buildDocuments(buildSearchDocument, passages);
  return findDuplicate(passages.map(createPassageEntry), documents, { language, text })?.id;
}

test.each(SAMPLE_TEXTS)("$name is recognized with one character in 40 misread", (sample) => {
  const misreadText = sample.sourceText.replace(/(.{39})./gs, "$1z");
  expect(findDuplicateName(sample, misreadText)).toBe(sample.name);
});

test.each(SAMPLE_TEXTS)("$name is no duplicate of the other samples", (sample) => {
  const otherSamples = SAMPLE_TEXTS.filter((other) => other !== sample);
  expect(findDuplicateName(sample, sample.sourceText, otherSamples)).toBeUndefined();
});

const sample = SAMPLE_TEXTS[0]!;
const firstHalf = sample.sourceText.slice(0, sample.sourceText.length / 2);

test("a part of a stored passage is a duplicate", () => {
  expect(findDuplicateName(sample, firstHalf)).toBe(sample.name);
});

test("a text that continues well past a stored passage is not a duplicate", () => {
  const storedSamples = [{ ...sample, sourceText: firstHalf }];
  expect(findDuplicateName(sample, sample.sourceText, storedSamples)).toBeUndefined();
});
