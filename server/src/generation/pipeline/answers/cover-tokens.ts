import type { Language, PartOfSpeech } from "@chiosa/grammar";
import { findReadings } from "@chiosa/grammar/analysis";
import type { SourceSentence } from "../types";
import type { ReportProblem } from "./answer-fields";

/** Words that often have no counterpart in Italian, or that stand between two clauses. */
const OMISSIBLE_PARTS_OF_SPEECH: PartOfSpeech[] = ["conj", "particle", "art", "prep", "interj"];

/**
 * Makes `groups` cover every token, in place. An omitted function word joins the group of a
 * neighbor; any other omitted word is reported.
 */
export function coverTokens(
  language: Language,
  { tokens }: SourceSentence,
  groups: number[][],
  reportProblem: ReportProblem,
): void {
  const coveredIndexes = groups.flat().sort((a, b) => a - b);
  for (const [index, token] of tokens.entries()) {
    if (coveredIndexes.includes(index)) continue;
    const pos = findReadings(language, token.surface)
      .map((reading) => reading.pos)
      .find((candidate) => OMISSIBLE_PARTS_OF_SPEECH.includes(candidate));
    const previousIndex = coveredIndexes.findLast((covered) => covered < index);
    const nextIndex = coveredIndexes.find((covered) => covered > index);
    const isPostpositive = pos === "particle" || tokens[index - 1]?.start === token.start;
    const neighbor = isPostpositive ? (previousIndex ?? nextIndex) : (nextIndex ?? previousIndex);
    if (pos === undefined || neighbor === undefined) {
      reportProblem(`manca la parola ${index + 1} (${token.surface})`);
      continue;
    }
    const group = groups.find((candidate) => candidate.includes(neighbor));
    group?.splice(group.indexOf(neighbor) + (neighbor < index ? 1 : 0), 0, index);
  }
}
