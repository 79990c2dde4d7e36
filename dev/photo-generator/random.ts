import { getElement } from "@chiosa/grammar/collections";

export type Random = {
  getNumber: (minimum: number, maximum: number) => number;
  getBoolean: (probability: number) => boolean;
  pickItem: <Item>(items: readonly Item[]) => Item;
};

/** A linear congruential generator: one seed always gives the same photo. */
export function createRandom(seed: number): Random {
  let state = Math.imul(seed, 0x9e3779b1);

  function getNumber(minimum: number, maximum: number): number {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return minimum + (state / 2 ** 32) * (maximum - minimum);
  }

  return {
    getNumber,
    getBoolean: (probability) => getNumber(0, 1) < probability,
    pickItem: (items) => getElement(items, Math.floor(getNumber(0, items.length))),
  };
}
