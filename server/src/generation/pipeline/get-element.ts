export function getElement<Element>(elements: readonly Element[], index: number): Element {
  const element = elements[index];
  if (element === undefined) {
    throw new RangeError(`Index ${index} is outside an array of length ${elements.length}`);
  }
  return element;
}
