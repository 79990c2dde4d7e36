import fc from "fast-check";
import { expect, test } from "vitest";
import { joinJsonArray, mergeJsonObjects, toJsonText, wrapJsonField } from "./json-text";

test("joined parts equal the JSON of the whole value", () => {
  const property = fc.property(
    fc.jsonValue({ stringUnit: "binary" }),
    fc.array(fc.jsonValue()),
    (title, items) => {
      const itemsField = wrapJsonField("items", joinJsonArray(items.map(toJsonText)));
      const joined = mergeJsonObjects(toJsonText({ title }), itemsField);
      expect(joined.toBuffer().toString()).toBe(JSON.stringify({ title, items }));
    },
  );
  fc.assert(property, { seed: 1 });
});
