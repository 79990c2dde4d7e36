export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

export function getSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** The value below which `fraction` of `values` lie, or 0 when there are none. */
export function getQuantile(values: number[], fraction: number): number {
  const sortedValues = [...values].sort((a, b) => a - b);
  return sortedValues[Math.round(fraction * (values.length - 1))] ?? 0;
}

export function getMedian(values: number[]): number {
  return getQuantile(values, 0.5);
}

/** The first of the `items` with the highest score. */
export function findBest<Item>(items: Item[], getScore: (item: Item) => number): Item | undefined {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))];
}
