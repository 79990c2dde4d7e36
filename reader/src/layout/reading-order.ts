import { getHeight, getHorizontalGap, type Bounds } from "../image/bounds";

/** In x-heights. Lines of two columns need not share baselines. */
const MAX_ROW_DISTANCE = 2;

/** Sorts lines from top to bottom, finishing a column before the one to its right. */
export function sortInReadingOrder<Line extends Bounds>(lines: Line[]): Line[] {
  const linesByTop = [...lines].sort((a, b) => a.bottom - b.bottom);
  const columnLines = new Set(lines.filter((line) => lines.some((other) => isBeside(line, other))));

  // Breuel's partial order, with its second rule limited to lines that stand in a column.
  function precedes(a: Line, b: Line): boolean {
    if (getHorizontalGap(a, b) < 0) return a.bottom < b.bottom;
    return a.left < b.left && columnLines.has(b) && !lines.some((other) => separates(other, a, b));
  }

  const visitedLines = new Set<Line>();
  const sortedLines: Line[] = [];
  function visitLine(line: Line): void {
    if (visitedLines.has(line)) return;
    visitedLines.add(line);
    linesByTop
      .filter((other) => !visitedLines.has(other) && precedes(other, line))
      .forEach(visitLine);
    sortedLines.push(line);
  }
  linesByTop.forEach(visitLine);
  return sortedLines;
}

function isBeside(a: Bounds, b: Bounds): boolean {
  const maxDistance = MAX_ROW_DISTANCE * Math.min(getHeight(a), getHeight(b));
  return getHorizontalGap(a, b) > 0 && Math.abs(a.bottom - b.bottom) < maxDistance;
}

/** Whether `line` lies between the rows of `a` and `b` and reaches over both. */
function separates(line: Bounds, a: Bounds, b: Bounds): boolean {
  const isBetween = (line.bottom - a.bottom) * (line.bottom - b.bottom) < 0;
  return isBetween && getHorizontalGap(line, a) < 0 && getHorizontalGap(line, b) < 0;
}
