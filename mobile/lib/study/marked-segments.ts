import type { StudyAttempt } from "@chiosa/contract";

export type MarkedSegment = { text: string; issueNumber?: number };

/** Cuts the student's text at the issues' spans. Where spans overlap, the earlier one keeps the text. */
export function splitMarkedSegments({
  userText,
  issues,
}: Pick<StudyAttempt, "userText" | "issues">): MarkedSegment[] {
  const marks = issues
    .flatMap(({ span, spanStart }, index) =>
      spanStart === null
        ? []
        : { start: spanStart, end: spanStart + span.length, issueNumber: index + 1 },
    )
    .sort((first, second) => first.start - second.start);
  const segments: MarkedSegment[] = [];
  let offset = 0;
  for (const { start, end, issueNumber } of marks) {
    segments.push(
      { text: userText.slice(offset, start) },
      { text: userText.slice(Math.max(start, offset), end), issueNumber },
    );
    offset = Math.max(end, offset);
  }
  segments.push({ text: userText.slice(offset) });
  return segments.filter(({ text }) => text !== "");
}
