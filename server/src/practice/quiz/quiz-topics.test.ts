import { QUIZ_QUESTION_KINDS } from "@chiosa/contract";
import { expect, test } from "vitest";
import { FIXED_PASSAGE } from "../../../../dev/samples/fixed-passage";
import { chooseQuizTopics } from "./quiz-topics";

const SEEDS = [0, 1, 7, 23, 101];

function chooseTopics(sentences, seed) {
  return chooseQuizTopics("la", sentences, (count) => seed % count);
}

test.each(SEEDS)("every kind of question is asked (seed %i)", (seed) => {
  expect(new Set(chooseTopics(FIXED_PASSAGE.sentences, seed).map(({ kind }) => kind))).toEqual(
    new Set(QUIZ_QUESTION_KINDS),
  );
});

test.each(SEEDS)("no question rests on a contradicted word (seed %i)", (seed) => {
  const sentences = FIXED_PASSAGE.sentences.map((sentence) => ({
    ...sentence,
    tokens: sentence.tokens.map((token) =>
      token.index % 2 === 0 ? { ...token, verdict: "contradicted" } : token,
    ),
  }));
  const topics = chooseTopics(sentences, seed);
  expect(topics).toHaveLength(5);
  expect(
    topics.flatMap(({ tokens }) => tokens).filter(({ verdict }) => verdict === "contradicted"),
  ).toEqual([]);
});
