import { describe, expect, it } from "vitest";
import { cleanPastedChange } from "./pasted-text";

describe("cleanPastedChange", () => {
  it.each([
    ["a typed line break", "Caesar in Galliam venit.\n"],
    ["a typed word", "Caesar in Galliam statim venit."],
    ["a deletion", "venit."],
  ])("ignores %s", (_, text) => {
    expect(cleanPastedChange("Caesar in Galliam venit.", text)).toBeNull();
  });

  it("cleans only the pasted part", () => {
    const text = "1. Nox\nerat. Milites¹ castra muni-\nverunt. Vale";
    expect(cleanPastedChange("1. Nox\nerat. Vale", text)?.text).toBe(
      "1. Nox\nerat. Milites castra muniverunt. Vale",
    );
  });

  it("finds the title of a paste that replaces the whole text", () => {
    expect(cleanPastedChange("Caesar venit.", "Cesare e il Reno\nRhenum transiit.")).toMatchObject({
      title: "Cesare e il Reno",
      text: "Rhenum transiit.",
    });
  });
});
