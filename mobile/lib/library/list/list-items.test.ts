import { expect, test } from "vitest";
import { LIBRARY_ENTRIES } from "../../../../test/fixtures/library";
import { getDisplayTitle } from "../display-title";
import { buildListItems, sortEntries } from "./list-items";

test("a school year starts in September and is divided into months", () => {
  const outline = buildListItems(LIBRARY_ENTRIES, "newest").map((item) =>
    item.type === "year" ? item.schoolYear : item.type,
  );
  expect(outline.join(" ")).toBe("2026 month passage passage month passage 2025 month passage");
});

test("by title, an untitled passage sorts by its opening words", () => {
  expect(sortEntries(LIBRARY_ENTRIES, "alphabetical").map(getDisplayTitle)).toEqual([
    "Il lupo",
    "La morale",
    "Quousque tandem abutere, Catilina, patientia…",
    "Un aiuto inatteso",
  ]);
});
