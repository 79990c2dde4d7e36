import type { RecognizedLine, RecognizedPage } from "@chiosa/contract";
import { joinLines } from "@chiosa/grammar";
import type { PhotoSource } from "@/lib/services/services";
import { locateWords } from "./locate-words";

export type CapturedLine = Pick<RecognizedLine, "box" | "words"> & {
  /** With the student's corrections, so that they survive leaving the line out. */
  text: string;
  isTaken: boolean;
};

export type CapturedPage = {
  /** Identifies the page, and names its image in the photo store. */
  fileName: string;
  source: PhotoSource;
  width: number;
  height: number;
  isBlurred: boolean;
  lines: CapturedLine[];
};

/** The photos of a passage, and the editable text that was made from their taken lines. */
export type Transcript = { pages: CapturedPage[]; text: string };

export function joinRecognizedWords(line: Pick<RecognizedLine, "words">): string {
  return line.words.map((word) => word.text).join(" ");
}

export function createCapturedPage(
  { image, isBlurred, lines }: RecognizedPage,
  fileName: string,
  source: PhotoSource,
): CapturedPage {
  const hasPassage = lines.some((line) => line.role === "passage");
  return {
    fileName,
    source,
    width: image.width,
    height: image.height,
    isBlurred,
    // A page with no Latin or Greek is taken whole, so that the editor can name the cause.
    lines: lines.map(({ role, ...line }) => ({
      ...line,
      text: joinRecognizedWords(line),
      isTaken: role === "passage" || !hasPassage,
    })),
  };
}

function getTakenLines(pages: CapturedPage[]): CapturedLine[] {
  return pages.flatMap((page) => page.lines.filter((line) => line.isTaken));
}

/** The offset in `text` at which each of `lines` starts. */
function findLineStarts(lines: string[], text: string): number[] {
  const fragments = locateWords(lines, text).flatMap(({ fragments, span }) =>
    fragments.map(({ lineIndex, offset }) => ({
      lineIndex,
      start: Math.min(span.start + offset, span.end),
    })),
  );
  return lines.map(
    (_, index) => fragments.find(({ lineIndex }) => lineIndex >= index)?.start ?? text.length,
  );
}

/** Copies the edited text back into the taken lines. `prefix` is the text before the first one. */
function storeEdits({ pages, text }: Transcript): { pages: CapturedPage[]; prefix: string } {
  const takenLines = getTakenLines(pages);
  const starts = findLineStarts(
    takenLines.map((line) => line.text),
    text,
  );

  function storeLineEdit(line: CapturedLine): CapturedLine {
    if (!line.isTaken) return line;
    const index = takenLines.indexOf(line);
    const end = starts[index + 1] ?? text.length;
    const lineText = text.slice(starts[index], end).trim();
    const endsInsideWord = lineText !== "" && /\S\S/.test(text.slice(end - 1, end + 1));
    return { ...line, text: endsInsideWord ? `${lineText}-` : lineText };
  }

  return {
    pages: pages.map((page) => ({ ...page, lines: page.lines.map(storeLineEdit) })),
    prefix: text.slice(0, starts[0]).trim(),
  };
}

/** Applies `update` to the pages and rebuilds the text, keeping what the student corrected. */
function updatePages(
  transcript: Transcript,
  update: (pages: CapturedPage[]) => CapturedPage[],
): Transcript {
  const stored = storeEdits(transcript);
  const pages = update(stored.pages);
  const linesText = joinLines(getTakenLines(pages).map((line) => line.text));
  return { pages, text: joinLines([stored.prefix, linesText]) };
}

export function addPage(transcript: Transcript, page: CapturedPage): Transcript {
  return updatePages(transcript, (pages) => [...pages, page]);
}

export function replacePage(
  transcript: Transcript,
  fileName: string,
  newPage: CapturedPage,
): Transcript {
  return updatePages(transcript, (pages) =>
    pages.map((page) => (page.fileName === fileName ? newPage : page)),
  );
}

export function removePage(transcript: Transcript, fileName: string): Transcript {
  return updatePages(transcript, (pages) => pages.filter((page) => page.fileName !== fileName));
}

export function toggleLine(
  transcript: Transcript,
  fileName: string,
  lineIndex: number,
): Transcript {
  const toggleIfTarget = (line: CapturedLine, index: number): CapturedLine =>
    index === lineIndex ? { ...line, isTaken: !line.isTaken } : line;
  return updatePages(transcript, (pages) =>
    pages.map((page) =>
      page.fileName === fileName ? { ...page, lines: page.lines.map(toggleIfTarget) } : page,
    ),
  );
}
