import { expect, test } from "vitest";
import { requirePlus } from "./require-plus";

const FUTURE = new Date("2100-01-01");

test("an active Plus plan passes", () => {
  expect(() => requirePlus({ plan: "plus", planExpiresAt: FUTURE })).not.toThrow();
});

test.each([
  ["free", FUTURE],
  ["plus", new Date("2020-01-01")],
  ["plus", null],
] as const)("plan %s with planExpiresAt %s is refused", (plan, planExpiresAt) => {
  expect(() => requirePlus({ plan, planExpiresAt })).toThrow(
    expect.objectContaining({ code: "plus_required" }),
  );
});
