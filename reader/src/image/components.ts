import { groupBy } from "@chiosa/grammar/collections";
import { getSum } from "../statistics";
import { getEnclosingBounds, getWidth, type Bounds } from "./bounds";
import { WHITE, type GrayImage } from "./gray-image";

/** A connected region of ink: a letter, several that touch, an accent or a stain. */
export type Component = Bounds & {
  area: number;
  /** Its pixels, as stretches one row high. */
  runs: Bounds[];
};

/** A node of a union-find forest. A root has no `parent`. */
type Run = Bounds & { parent: Run | null };

/** Finds the 8-connected regions darker than `threshold`, ordered by their top. */
export function findComponents(image: GrayImage, threshold: number): Component[] {
  const rows = Array.from({ length: image.height }, (_, y) => findRuns(image, y, threshold));
  rows.forEach((row, y) => connectRuns(rows[y - 1] ?? [], row));

  const runsByRoot = groupBy(rows.flat(), findRoot);
  return [...runsByRoot.values()].map((runs) => {
    const { left, top, right, bottom } = getEnclosingBounds(runs);
    return { left, top, right, bottom, area: getSum(runs.map(getWidth)), runs };
  });
}

function findRuns({ width, pixels }: GrayImage, y: number, threshold: number): Run[] {
  const runs: Run[] = [];
  for (let x = 0; x < width; x++) {
    const left = x;
    while (x < width && (pixels[y * width + x] ?? WHITE) < threshold) x++;
    if (x > left) runs.push({ left, top: y, right: x, bottom: y + 1, parent: null });
  }
  return runs;
}

function connectRuns(upperRuns: Run[], lowerRuns: Run[]): void {
  for (let upperIndex = 0, lowerIndex = 0; ;) {
    const upper = upperRuns[upperIndex];
    const lower = lowerRuns[lowerIndex];
    if (!upper || !lower) return;
    if (upper.left <= lower.right && lower.left <= upper.right) {
      const upperRoot = findRoot(upper);
      const lowerRoot = findRoot(lower);
      if (upperRoot !== lowerRoot) lowerRoot.parent = upperRoot;
    }
    if (upper.right < lower.right) upperIndex++;
    else lowerIndex++;
  }
}

function findRoot(run: Run): Run {
  let root = run;
  while (root.parent) root = root.parent;
  if (root !== run) run.parent = root;
  return root;
}

/** Paints `component` white in `image`, with `margin` pixels around it for its blurred edge. */
export function eraseComponent(image: GrayImage, component: Component, margin: number): void {
  for (const run of component.runs) {
    const left = Math.max(run.left - margin, 0);
    const right = Math.min(run.right + margin, image.width);
    for (let y = Math.max(run.top - margin, 0); y < run.bottom + margin; y++) {
      image.pixels.fill(WHITE, y * image.width + left, y * image.width + right);
    }
  }
}
