import { describe, expect, it } from "vitest";
import { createSearchKey } from "./search-key";

describe("createSearchKey", () => {
  it.each([
    ["logos", "λόγος"],
    ["anthropos", "Ἄνθρωπος"],
    ["antropos", "ἄνθρωπος"],
    ["filos", "φίλος"],
    ["psyche", "ψυχῇ"],
    ["hippos", "ἵππος"],
    ["ippos", "ἵππος"],
    ["angelos", "ἄγγελος"],
    ["iuuenis", "Jŭvĕnis"],
    ["caesar", "Cæsar"],
    ["perche", "Perché"],
  ])("gives %s the key of %s", (query, text) => {
    expect(createSearchKey(query)).toBe(createSearchKey(text));
  });

  it("separates words by single spaces", () => {
    expect(createSearchKey(" L’esercito,  di Roma! ")).toBe("l esercito di roma");
  });
});
