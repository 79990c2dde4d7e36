import type { Box, RecognizedLine, RecognizedPage } from "@chiosa/contract";
import { isItalianLine, joinLines, type Language } from "@chiosa/grammar";
import { getHeight, getWidth, type Bounds, type HorizontalRange } from "../image/bounds";
import { detectLanguage, findPageStructure } from "../layout/page-structure";
import { findAuthor } from "../layout/paragraphs";
import { reviewWords } from "../words/word-review";
import { joinWords } from "./line-recognition";
import type { LineReading } from "./read-line";

const STRUCTURE_ROLES = ["passage", "heading", "author"] as const;
/** Sans-serif type has one shape for I and l. */
const MISREAD_ARTICLE = /^[Il1|]{2,3}(?= \p{Ll})/u;
// In x-heights: a box takes in the accents and the descenders.
const BOX_ASCENT = 1.8;
const BOX_HEIGHT = 2.4;

export type PageText = Omit<RecognizedPage, "image" | "isBlurred">;

/** Gives each line its role and its final words. `readings` are in reading order. */
export function createPageText(
  readings: LineReading[],
  language: Language = detectLanguage(readings),
): PageText {
  const structure = findPageStructure(readings, language);
  const lines = readings.map((reading, index) => {
    const role = STRUCTURE_ROLES.find((name) => structure[name].includes(reading)) ?? "other";
    const precedingLines =
      role === "passage"
        ? structure.passage.slice(0, structure.passage.indexOf(reading))
        : readings.slice(0, index);
    return createLine(reading, role, joinWords(precedingLines));
  });

  const headingLines = lines.filter(({ role }) => role === "heading");
  const title = joinLines(headingLines.map(({ words }) => joinWords(words))).replace(
    MISREAD_ARTICLE,
    "Il",
  );
  return { language, lines, title, author: findAuthor(structure.author[0]?.text ?? "") ?? "" };
}

function createLine(
  reading: LineReading,
  role: RecognizedLine["role"],
  precedingText: string,
): RecognizedLine {
  const isItalian = role === "heading" || (role !== "passage" && isItalianLine(reading.text));
  const language = reading.model === "la" && isItalian ? "it" : reading.model;
  const words = reviewWords(reading.words, language, precedingText).map((word) => ({
    text: word.text,
    box: createBox(word, reading),
    isDoubtful: word.isDoubtful,
  }));
  return { role, box: createBox(reading, reading), words };
}

function createBox(range: HorizontalRange, line: Bounds): Box {
  return {
    left: range.left,
    top: Math.round(line.bottom - BOX_ASCENT * getHeight(line)),
    width: getWidth(range),
    height: Math.round(BOX_HEIGHT * getHeight(line)),
  };
}
