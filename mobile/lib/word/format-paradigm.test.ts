import { expect, test } from "vitest";
import { formatParadigm } from "./format-paradigm";

test("each ending is joined to its hyphen", () => {
  expect(formatParadigm("bonus, -a, -um")).toBe("bonus, -\u2060a, -\u2060um");
});
