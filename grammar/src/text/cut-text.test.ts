import { describe, expect, it } from "vitest";
import { cutText } from "./cut-text";

const RANGE = { minLength: 10, maxLength: 36 };

describe("cutText", () => {
  it.each([
    ["leaves a short text whole", ["Caesar in Galliam venit."]],
    [
      "cuts at the last sentence end that fits",
      ["Caesar venit. Galli fugiunt.", "C. Marius manet."],
    ],
    ["cuts a long sentence at a clause", ["Caesar in Galliam venit,", "ut hostes vinceret."]],
    ["leaves no remainder below the minimum", ["Caesar venit.", "Omnes Galli fugiunt. Vale."]],
  ])("%s", (_, parts) => {
    expect(cutText("la", parts.join(" "), RANGE)).toEqual(parts);
  });
});
