/** A vertical range in window coordinates. */
export type Bounds = { top: number; bottom: number };

function getDistanceToFit(target: Bounds, viewport: Bounds): number {
  return Math.min(Math.max(0, target.bottom - viewport.bottom), target.top - viewport.top);
}

/**
 * The shortest scroll, positive downward, that shows all of `highlighted`. When that is taller
 * than `viewport`, `selected` takes precedence.
 */
export function getScrollDistance(selected: Bounds, highlighted: Bounds, viewport: Bounds): number {
  const distance = getDistanceToFit(highlighted, viewport);
  const scrolledViewport = { top: viewport.top + distance, bottom: viewport.bottom + distance };
  return distance + getDistanceToFit(selected, scrolledViewport);
}
