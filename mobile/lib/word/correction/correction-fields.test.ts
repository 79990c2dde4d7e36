import { expect, test } from "vitest";
import {
  listApplicableFeatures,
  listFeatureValues,
  pickApplicableFeatures,
} from "./correction-fields";

test("a participle has a case", () => {
  expect(listApplicableFeatures({ pos: "verb", mood: "part" })).toContain("case");
});

test("a noun reparsed as a finite verb loses its case and gender", () => {
  expect(
    pickApplicableFeatures({ pos: "verb", mood: "ind", case: "gen", gender: "f", number: "sg" }),
  ).toStrictEqual({ mood: "ind", number: "sg" });
});

test("Greek offers five cases", () => {
  expect(listFeatureValues("grc", "case")).toEqual(["nom", "gen", "dat", "acc", "voc"]);
});
