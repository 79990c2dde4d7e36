// Tells the passage from the heading, introduction, notes, credit and neighboring text around it.
import { guessLanguage, type Language } from "@chiosa/grammar";
import { getCenterX, getHorizontalGap, getWidth } from "../image/bounds";
import { findBest, getMedian, getSum } from "../statistics";
import {
  endsSentence,
  groupParagraphs,
  hasSimilarSize,
  type Paragraph,
  type PrintedLine,
} from "./paragraphs";

/** A column narrower than this share of the passage's is a margin or a strip of the facing page. */
const MIN_COLUMN_WIDTH_RATIO = 0.75;
const MAX_HEADING_LINE_COUNT = 2;

export type PageStructure = {
  passage: PrintedLine[];
  heading: PrintedLine[];
  author: PrintedLine[];
};

/** The language that most of the lines outside the Italian ones are in. */
export function detectLanguage(lines: PrintedLine[]): Language {
  const paragraphs = groupParagraphs(selectLegibleLines(lines));
  const ancientParagraphs = paragraphs.filter(({ content }) => content === "ancient");
  return guessLanguage(ancientParagraphs.map(({ text }) => text).join(" "));
}

/** `lines` are in reading order. */
export function findPageStructure(lines: PrintedLine[], language: Language): PageStructure {
  const allParagraphs = groupParagraphs(selectLegibleLines(lines));
  const candidates = findCandidates(allParagraphs, language);
  const paragraphs = removeSideColumns(allParagraphs, candidates);
  const body = findBody(paragraphs, candidates, language);

  const countBodyCharacters = (section: Paragraph[]): number =>
    getSum(section.map((paragraph) => (body.has(paragraph) ? paragraph.text.length : 0)));
  const section = findBest(splitSections(paragraphs, body), countBodyCharacters) ?? [];
  const passage = section.filter((paragraph) => body.has(paragraph));
  const preamble = section.slice(
    0,
    Math.max(
      0,
      section.findIndex((paragraph) => body.has(paragraph)),
    ),
  );
  return {
    passage: passage.flatMap((paragraph) => paragraph.lines),
    heading: findHeading(preamble, getLetterSize(passage))?.lines ?? [],
    author: section.findLast(({ content }) => content === "credit")?.lines ?? [],
  };
}

/** A line that reads badly still counts when it stands among others of the same type. */
function selectLegibleLines(lines: PrintedLine[]): PrintedLine[] {
  const paragraphs = groupParagraphs(lines).filter(
    (paragraph) =>
      paragraph.isContinuation ||
      paragraph.content === "credit" ||
      paragraph.lines.some((line) => line.isLegible),
  );
  return paragraphs.flatMap((paragraph) => paragraph.lines);
}

function findCandidates(paragraphs: Paragraph[], language: Language): Paragraph[] {
  const inScript = paragraphs.filter(({ text }) => guessLanguage(text) === language);
  const ancient = inScript.filter(({ content }) => content === "ancient");
  return ancient.length > 0 ? ancient : inScript.filter(({ content }) => content === "undecided");
}

function removeSideColumns(paragraphs: Paragraph[], candidates: Paragraph[]): Paragraph[] {
  const widest = findBest(candidates, getWidth);
  if (!widest) return paragraphs;
  const wideParagraphs = paragraphs.filter(
    (paragraph) => getWidth(paragraph) >= MIN_COLUMN_WIDTH_RATIO * getWidth(widest),
  );
  return paragraphs.filter(
    (paragraph) =>
      paragraph.content === "credit" ||
      wideParagraphs.some((wide) => getHorizontalGap(wide, paragraph) < 0),
  );
}

/** The median over the characters of `paragraphs`. */
function getLetterSize(paragraphs: Paragraph[]): number {
  return getMedian(
    paragraphs.flatMap(({ text, letterSize }) => Array.from(text, () => letterSize)),
  );
}

/** Finds the Latin or Greek set in the main type: a note or a title can quote some in another. */
function findBody(
  paragraphs: Paragraph[],
  candidates: Paragraph[],
  language: Language,
): Set<Paragraph> {
  const bodySize = getLetterSize(paragraphs.filter((paragraph) => candidates.includes(paragraph)));
  const body = new Set<Paragraph>();

  paragraphs.forEach((paragraph, index) => {
    const { content, text, letterSize, isContinuation } = paragraph;
    if (content === "italian" || content === "credit" || guessLanguage(text) !== language) return;
    const previous = paragraphs[index - 1];
    const next = paragraphs[index + 1];
    const followsBody =
      previous !== undefined && body.has(previous) && paragraph.left < getCenterX(previous);
    const opensBody =
      !isContinuation && next?.isContinuation === true && next.content !== "italian";
    const isAncient =
      candidates.includes(paragraph) || (endsSentence(text) && (followsBody || opensBody));
    if ((followsBody && isContinuation) || (isAncient && hasSimilarSize(letterSize, bodySize)))
      body.add(paragraph);
  });
  return body;
}

/** A photo can show parts of the neighboring exercises. A credit ends one, a heading starts one. */
function splitSections(paragraphs: Paragraph[], body: Set<Paragraph>): Paragraph[][] {
  const bodySize = getLetterSize([...body]);
  const sections: Paragraph[][] = [];
  let section: Paragraph[] = [];
  for (const paragraph of paragraphs) {
    const isHeading =
      !body.has(paragraph) &&
      paragraph.content !== "ancient" &&
      paragraph.letterSize > bodySize &&
      canBeHeading(paragraph);
    const isBoundary = isHeading || section.at(-1)?.content === "credit";
    if (isBoundary && section.some((other) => body.has(other))) {
      sections.push(section);
      section = [];
    }
    section.push(paragraph);
  }
  return [...sections, section];
}

function canBeHeading({ content, lines, text }: Paragraph): boolean {
  return (
    content !== "credit" &&
    lines.length <= MAX_HEADING_LINE_COUNT &&
    /^\P{Ll}.*\p{L}{3}/u.test(text)
  );
}

function findHeading(preamble: Paragraph[], bodySize: number): Paragraph | undefined {
  const headings = preamble.filter(
    (paragraph) =>
      canBeHeading(paragraph) && (paragraph.letterSize > bodySize || !endsSentence(paragraph.text)),
  );
  return findBest(headings, ({ letterSize }) => letterSize);
}
