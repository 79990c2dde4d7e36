export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

export function getSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}
