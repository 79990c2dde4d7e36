import { expect, test } from "vitest";
import { locateSpan } from "./locate-span";

test("a quote matches whole words only", () => {
  expect(locateSpan("Cesare era re", "re")).toEqual({ text: "re", start: 11, end: 13 });
});

test("case, accents, apostrophes and spacing may differ", () => {
  expect(locateSpan("Poi L’esercito  parti subito", "l'esercito partì")?.text).toBe(
    "L’esercito  parti",
  );
});

test.each(["Pompeo", "era Pompeo", "…"])("the quote %s is not found", (quote) => {
  expect(locateSpan("Cesare era re", quote)).toBeUndefined();
});
