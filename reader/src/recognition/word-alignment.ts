// Locates the recognized words in the ink. Tesseract's own boxes often span several words.
import { getWidth, type HorizontalRange } from "../image/bounds";
import { getSum } from "../statistics";

/** In x-heights. A wider gap is no likelier to be a space. */
const CERTAIN_SPACE_WIDTH = 1;
/** How much a wide gap counts against a word's deviation from its expected width. */
const SPACE_WEIGHT = 2;

type Alignment = { score: number; ranges: HorizontalRange[] };

/** In widths of an average lower-case letter. */
export function estimateTextWidth(text: string): number {
  const characters = Array.from(text.normalize("NFD").replace(/\p{M}/gu, ""));
  return getSum(
    characters.map((character) => {
      if (/[Iijltfrι\p{P}᾽]/u.test(character)) return 0.6;
      return /[mφψω\p{Lu}]/u.test(character) ? 1.4 : 1;
    }),
  );
}

/** Divides `components`, sorted from left to right, into one range for each of `words`. */
export function alignWords(
  words: string[],
  components: HorizontalRange[],
  xHeight: number,
): HorizontalRange[] {
  const clusters = mergeOverlapping(components);
  const gaps = clusters.map(({ right }, index) => (clusters[index + 1]?.left ?? right) - right);
  const spaces = [...gaps].sort((a, b) => b - a).slice(0, words.length - 1);
  const inkWidth = getSum(clusters.map(getWidth)) + getSum(gaps) - getSum(spaces);
  const letterWidth = inkWidth / estimateTextWidth(words.join(""));

  // Dynamic programming: entry n is the best alignment of the words so far to the first n clusters.
  let alignments: (Alignment | undefined)[] = [{ score: 0, ranges: [] }];
  for (const expectedWidth of words.map(estimateTextWidth)) {
    const extended: (Alignment | undefined)[] = [];
    alignments.forEach((alignment, start) => {
      if (!alignment) return;
      const left = clusters[start]?.left ?? clusters.at(-1)?.right ?? 0;
      // A word that the model imagined takes no cluster.
      for (let end = start; end <= clusters.length; end++) {
        const right = Math.max(left, clusters[end - 1]?.right ?? left);
        const space =
          end > start ? Math.min((gaps[end - 1] ?? 0) / xHeight, CERTAIN_SPACE_WIDTH) : 0;
        const deviation = ((right - left) / letterWidth - expectedWidth) ** 2 / (expectedWidth + 1);
        const score = alignment.score + SPACE_WEIGHT * space - deviation;
        if (score > (extended[end]?.score ?? -Infinity)) {
          extended[end] = { score, ranges: [...alignment.ranges, { left, right }] };
        }
      }
    });
    alignments = extended;
  }
  return alignments[clusters.length]?.ranges ?? [];
}

function mergeOverlapping(ranges: HorizontalRange[]): HorizontalRange[] {
  const clusters: HorizontalRange[] = [];
  for (const { left, right } of ranges) {
    const last = clusters.at(-1);
    if (last && left <= last.right) last.right = Math.max(last.right, right);
    else clusters.push({ left, right });
  }
  return clusters;
}
