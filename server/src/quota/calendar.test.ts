import { expect, test } from "vitest";
import { getNextDayStart, getNextWeekStart, getWeek } from "./calendar";

test.each([
  ["2024-12-30T12:00:00Z", "2025-W01"],
  ["2027-01-01T12:00:00Z", "2026-W53"],
])("%s is in the ISO week %s", (instant, expected) => {
  expect(getWeek(new Date(instant))).toBe(expected);
});

test.each([
  ["2027-03-22T12:00:00Z", "2027-03-28T22:00:00Z"],
  ["2027-10-25T12:00:00Z", "2027-10-31T23:00:00Z"],
])("the week of %s, which has a clock change, ends at %s", (instant, expected) => {
  expect(getNextWeekStart(new Date(instant))).toEqual(new Date(expected));
});

test("a 25-hour day ends at midnight in Rome", () => {
  expect(getNextDayStart(new Date("2027-10-30T22:30:00Z"))).toEqual(
    new Date("2027-10-31T23:00:00Z"),
  );
});
