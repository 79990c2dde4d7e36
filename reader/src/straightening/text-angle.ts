import { getCenterX, getCenterY, getHeight, getWidth, type Bounds } from "../image/bounds";
import { findBest } from "../statistics";

// The distance between the two glyphs of a pair, in glyph sizes.
const MIN_PAIR_DISTANCE = 2;
const MAX_PAIR_DISTANCE = 9;
/** Longer shapes are rules, pencil strokes or wood grain. */
const MAX_ASPECT_RATIO = 4;

/**
 * Finds the direction of the text lines, in radians from -45° to 135°. It is the commonest
 * direction between two nearby glyphs; which end of a line is its start remains open.
 */
export function findTextAngle(glyphs: Bounds[]): number {
  const points = glyphs
    .flatMap((glyph) => {
      const size = Math.max(getWidth(glyph), getHeight(glyph));
      const isElongated = size > MAX_ASPECT_RATIO * Math.min(getWidth(glyph), getHeight(glyph));
      return isElongated ? [] : [{ x: getCenterX(glyph), y: getCenterY(glyph), size }];
    })
    .sort((a, b) => a.y - b.y);

  const votesByDegree = new Float64Array(180);
  points.forEach((first, firstIndex) => {
    for (let index = firstIndex + 1; index < points.length; index++) {
      const second = points[index];
      if (!second || second.y - first.y > MAX_PAIR_DISTANCE * first.size) break;
      const [deltaX, deltaY] = [second.x - first.x, second.y - first.y];
      const size = Math.min(first.size, second.size);
      const distance = Math.sqrt(deltaX * deltaX + deltaY * deltaY) / size;
      if (distance < MIN_PAIR_DISTANCE || distance > MAX_PAIR_DISTANCE) continue;
      const degree = Math.round((Math.atan2(deltaY, deltaX) * 180) / Math.PI) % 180;
      votesByDegree[degree] = (votesByDegree[degree] ?? 0) + size;
    }
  });

  function countVotesAround(degree: number): number {
    let votes = 0;
    for (let offset = -3; offset <= 3; offset++) {
      votes += (4 - Math.abs(offset)) * (votesByDegree[(degree + offset + 180) % 180] ?? 0);
    }
    return votes;
  }

  const degree = findBest([...votesByDegree.keys()], countVotesAround) ?? 0;
  return ((degree >= 135 ? degree - 180 : degree) * Math.PI) / 180;
}
