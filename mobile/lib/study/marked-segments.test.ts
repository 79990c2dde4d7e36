import { expect, test } from "vitest";
import { splitMarkedSegments } from "./marked-segments";

const userText = "Cesare parte dalla Gallia";

function markSpans(...spans: string[]) {
  return splitMarkedSegments({
    userText,
    issues: spans.map((span) => ({ span, spanStart: span ? userText.indexOf(span) : null })),
  });
}

test("each span carries the number of its issue", () => {
  expect(markSpans("dalla", "parte")).toEqual([
    { text: "Cesare " },
    { text: "parte", issueNumber: 2 },
    { text: " " },
    { text: "dalla", issueNumber: 1 },
    { text: " Gallia" },
  ]);
});

test("an omission marks nothing", () => {
  expect(markSpans("")).toEqual([{ text: userText }]);
});

test("overlapping spans neither repeat nor drop text", () => {
  expect(
    markSpans("parte dalla", "dalla Gallia", "parte")
      .map(({ text }) => text)
      .join(""),
  ).toBe(userText);
});
