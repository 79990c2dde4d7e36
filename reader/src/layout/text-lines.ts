// Finds the text lines of a straightened page. Lengths in the constants are in x-heights.
import {
  getCenterY,
  getEnclosingBounds,
  getHeight,
  getHorizontalGap,
  getVerticalOverlap,
  getWidth,
  type Bounds,
} from "../image/bounds";
import { getMedian } from "../statistics";
import { chainGlyphs, getBand } from "./glyph-chains";

/** A gap up to this width is a word space wherever it stands. */
const MAX_PLAIN_SPACE = 1.2;
/** A wider gap, up to this width, is a word space unless it lies between two columns. */
const MAX_STRETCHED_SPACE = 9;
/** About four lines up and down. */
const NEIGHBORHOOD_HEIGHT = 15;
const MIN_ALIGNED_LINE_COUNT = 3;
const ALIGNMENT_TOLERANCE = 0.5;
/** Perspective leaves the margins slanted by up to this many pixels per pixel. */
const MAX_MARGIN_SLOPE = 0.1;
/** Fewer glyphs do not tell a line's x-height, nor text from a stain. */
const MIN_RELIABLE_GLYPH_COUNT = 6;

/** `top` and `bottom` enclose only the short letters: `bottom` is the baseline. */
export type TextLine = Bounds & { glyphs: Bounds[] };

export function findTextLines(glyphs: Bounds[]): TextLine[] {
  const segments = findSegments(glyphs);
  // The second pass joins the pieces that were too short to place in the first.
  const lines = joinSegments(joinSegments(segments));
  const reliableLines = lines.filter((line) => line.glyphs.length >= MIN_RELIABLE_GLYPH_COUNT);
  const xHeight = getMainXHeight(reliableLines);

  const shortLines = lines
    .filter((line) => line.glyphs.length < MIN_RELIABLE_GLYPH_COUNT)
    .filter(
      (line) =>
        getWidth(line) > xHeight &&
        getHeight(line) > 0.6 * xHeight &&
        getHeight(line) < 2.5 * xHeight,
    )
    .map((line) => ({ ...line, top: Math.max(line.top, line.bottom - xHeight) }));
  return [...reliableLines, ...shortLines];
}

function getMainXHeight(lines: TextLine[]): number {
  return getMedian(lines.flatMap((line) => line.glyphs.map(() => getHeight(line))));
}

function createLine(glyphs: Bounds[]): TextLine {
  return { ...getEnclosingBounds(glyphs), ...getBand(glyphs), glyphs };
}

/** Finds the stretches of text without a wide gap. Accents and punctuation form none. */
function findSegments(glyphs: Bounds[]): TextLine[] {
  const chains = chainGlyphs(glyphs, MAX_PLAIN_SPACE).map(createLine);
  const getArea = (line: TextLine): number => getWidth(line) * getHeight(line);
  const segments: TextLine[] = [];
  for (const chain of chains.sort((a, b) => getArea(b) - getArea(a))) {
    if (!segments.some((segment) => isMarkOf(chain, segment))) segments.push(chain);
  }
  return segments;
}

function isMarkOf(chain: TextLine, segment: TextLine): boolean {
  const xHeight = getHeight(segment);
  return (
    getHorizontalGap(chain, segment) < MAX_PLAIN_SPACE * xHeight &&
    getCenterY(chain) > segment.top - 1.1 * xHeight &&
    getCenterY(chain) < segment.bottom + 0.7 * xHeight &&
    chain.glyphs.length <= Math.min(segment.glyphs.length + 1, MIN_RELIABLE_GLYPH_COUNT) &&
    !isSameRow(chain, segment)
  );
}

function getLongerLine(a: TextLine, b: TextLine): TextLine {
  return a.glyphs.length >= b.glyphs.length ? a : b;
}

function isSameRow(a: TextLine, b: TextLine): boolean {
  const overlap = getVerticalOverlap(a, b);
  const longer = getLongerLine(a, b);
  return (
    overlap >= 0.5 * getHeight(longer) && overlap >= 0.35 * Math.max(getHeight(a), getHeight(b))
  );
}

function joinSegments(segments: TextLine[]): TextLine[] {
  const mainXHeight = getMainXHeight(segments);
  const lines: TextLine[] = [];
  for (const segment of [...segments].sort((a, b) => a.left - b.left)) {
    const line = lines.find(
      (line) => isSameRow(line, segment) && isWordSpace(line, segment, segments, mainXHeight),
    );
    if (line) Object.assign(line, createLine([...line.glyphs, ...segment.glyphs]));
    else lines.push({ ...segment });
  }
  return lines;
}

function isWordSpace(
  before: TextLine,
  after: TextLine,
  segments: TextLine[],
  mainXHeight: number,
): boolean {
  const longer = getLongerLine(before, after);
  const xHeight =
    longer.glyphs.length >= MIN_RELIABLE_GLYPH_COUNT ? getHeight(longer) : mainXHeight;
  const gap = after.left - before.right;
  if (gap <= MAX_PLAIN_SPACE * xHeight) return true;
  if (gap > MAX_STRETCHED_SPACE * xHeight) return false;
  return (
    !isAtColumnEdge(before, "right", xHeight, segments) &&
    !isAtColumnEdge(after, "left", xHeight, segments)
  );
}

/** Whether several consecutive lines end, on `side`, where `line` does. */
function isAtColumnEdge(
  line: TextLine,
  side: "left" | "right",
  xHeight: number,
  segments: TextLine[],
): boolean {
  const gutterX = line[side] + (side === "left" ? -1 : 1) * MAX_PLAIN_SPACE * xHeight;
  const crossingRows = segments
    .filter(({ left, right }) => left < gutterX && right > gutterX)
    .map(({ bottom }) => bottom);
  const reach = NEIGHBORHOOD_HEIGHT * xHeight;
  const top = Math.max(line.bottom - reach, ...crossingRows.filter((y) => y < line.bottom));
  const bottom = Math.min(line.bottom + reach, ...crossingRows.filter((y) => y > line.bottom));

  const alignedSegments = segments.filter((other) => {
    const distance = Math.abs(other.bottom - line.bottom);
    const tolerance = ALIGNMENT_TOLERANCE * xHeight + MAX_MARGIN_SLOPE * distance;
    const isAlongGutter =
      distance > xHeight && other.bottom > top + xHeight && other.bottom < bottom - xHeight;
    return isAlongGutter && Math.abs(other[side] - line[side]) < tolerance;
  });
  return alignedSegments.length >= MIN_ALIGNED_LINE_COUNT;
}
