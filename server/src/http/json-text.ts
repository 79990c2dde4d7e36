// Joins stored JSON into a response without parsing it. The text stays in parts, because V8
// allocates and copies a passage-sized string far more slowly than several small ones.

/** `Value` as JSON. `valueType` is never set: it only carries the type. */
export class JsonText<Value> {
  declare private readonly valueType: Value;

  constructor(readonly parts: string[]) {}

  toBuffer(): Buffer {
    return Buffer.concat(this.parts.map((part) => Buffer.from(part)));
  }
}

export function toJsonText<Value>(value: Value): JsonText<Value> {
  return new JsonText([JSON.stringify(value)]);
}

export function joinJsonArray<Item>(items: JsonText<Item>[]): JsonText<Item[]> {
  return new JsonText(["[", ...items.flatMap(({ parts }) => [",", ...parts]).slice(1), "]"]);
}

export function wrapJsonField<Key extends string, Value>(
  key: Key,
  { parts }: JsonText<Value>,
): JsonText<Record<Key, Value>> {
  return new JsonText([`{${JSON.stringify(key)}:`, ...parts, "}"]);
}

/** Each object must have at least one field. */
export function mergeJsonObjects<First extends object, Second extends object>(
  { parts: first }: JsonText<First>,
  { parts: second }: JsonText<Second>,
): JsonText<First & Second> {
  const withoutClosingBrace = first.map((part, index) =>
    index === first.length - 1 ? part.slice(0, -1) : part,
  );
  const withoutOpeningBrace = second.map((part, index) => (index === 0 ? part.slice(1) : part));
  return new JsonText([...withoutClosingBrace, ",", ...withoutOpeningBrace]);
}
