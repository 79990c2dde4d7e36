import { expect, test } from "vitest";
import { getSessionAttempts, listRevisionTopics } from "./study-session";

const firstAttempt = {
  sentenceId: "a",
  score: 30,
  createdAt: "2027-01-08T10:00:00.000Z",
  issues: [],
};
const secondAttempt = { ...firstAttempt, score: 90, createdAt: "2027-01-08T10:05:00.000Z" };

test("a retry replaces the earlier attempt of its sentence", () => {
  expect(getSessionAttempts([firstAttempt, secondAttempt], "").get("a")).toBe(secondAttempt);
});

test("a restarted session has no attempts", () => {
  expect(getSessionAttempts([firstAttempt, secondAttempt], secondAttempt.createdAt).size).toBe(0);
});

test("revision topics are ordered by issue count and name each word once", () => {
  const sentences = [{ id: "a", tokens: [{ index: 0, surface: "victis" }] }];
  const issues = [
    { category: "morfologia", tokenIndex: null },
    { category: "lessico", tokenIndex: 0 },
    { category: "lessico", tokenIndex: 0 },
  ];
  expect(listRevisionTopics({ sentences }, new Map([["a", { ...firstAttempt, issues }]]))).toEqual([
    { category: "lessico", issueCount: 2, words: ["victis"] },
    { category: "morfologia", issueCount: 1, words: [] },
  ]);
});
