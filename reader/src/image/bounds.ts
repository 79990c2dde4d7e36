/** In pixels. `right` and `bottom` are exclusive. */
export type Bounds = { left: number; top: number; right: number; bottom: number };
export type HorizontalRange = Pick<Bounds, "left" | "right">;
export type VerticalRange = Pick<Bounds, "top" | "bottom">;

export function getWidth({ left, right }: HorizontalRange): number {
  return right - left;
}

export function getHeight({ top, bottom }: VerticalRange): number {
  return bottom - top;
}

export function getCenterX({ left, right }: HorizontalRange): number {
  return (left + right) / 2;
}

export function getCenterY({ top, bottom }: VerticalRange): number {
  return (top + bottom) / 2;
}

/** Negative when the ranges overlap. */
export function getHorizontalGap(a: HorizontalRange, b: HorizontalRange): number {
  return Math.max(a.left, b.left) - Math.min(a.right, b.right);
}

/** Negative when the ranges are apart. */
export function getVerticalOverlap(a: VerticalRange, b: VerticalRange): number {
  return Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);
}

export function getEnclosingBounds(items: Bounds[]): Bounds {
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const item of items) {
    bounds.left = Math.min(bounds.left, item.left);
    bounds.top = Math.min(bounds.top, item.top);
    bounds.right = Math.max(bounds.right, item.right);
    bounds.bottom = Math.max(bounds.bottom, item.bottom);
  }
  return bounds;
}
