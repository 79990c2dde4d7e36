import type { Construction } from "@chiosa/contract";
import type { WrittenWord } from "./written-words";

/** The part of one construction's underline that lies under one written word. */
export type UnderlineSegment = {
  construction: Construction;
  /** The word interrupts the construction and is not part of it. */
  isGap: boolean;
  isStart: boolean;
  isEnd: boolean;
};

/** A word's segments from the text downward. A lane that is unused under the word is null. */
export type UnderlineLanes = (UnderlineSegment | null)[];

/**
 * Returns the lanes of each word. A construction keeps one lane from its first word to its last,
 * and shorter constructions are placed first, so a nested one is drawn nearer to the text.
 */
export function assignUnderlineLanes(
  words: WrittenWord[],
  constructions: Construction[],
): UnderlineLanes[] {
  const lanesByWord: UnderlineLanes[] = words.map(() => []);
  const ranges = constructions
    .map((construction) => {
      const membership = words.map((word) =>
        word.tokenIndexes.some((index) => construction.tokenIndexes.includes(index)),
      );
      const start = membership.indexOf(true);
      return {
        construction,
        start,
        membership: membership.slice(start, membership.lastIndexOf(true) + 1),
      };
    })
    .sort((first, second) => first.membership.length - second.membership.length);

  for (const { construction, start, membership } of ranges) {
    const coveredLanes = lanesByWord.slice(start, start + membership.length);
    let laneIndex = 0;
    while (coveredLanes.some((lanes) => lanes[laneIndex])) laneIndex++;

    coveredLanes.forEach((lanes, offset) => {
      while (lanes.length < laneIndex) lanes.push(null);
      lanes[laneIndex] = {
        construction,
        isGap: !membership[offset],
        isStart: offset === 0,
        isEnd: offset === membership.length - 1,
      };
    });
  }
  return lanesByWord;
}
