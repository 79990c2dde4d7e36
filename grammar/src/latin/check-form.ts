import type { FormCheck } from "../check/language-engine";
import { startsWithCapital } from "../text/characters";
import { createLookupKey } from "../text/lookup-key";
import type { Inflection, Lexeme, WordClaim } from "../types";
import { fitsClaim } from "./claim-fit";
import type { Ending } from "./endings/ending-table";
import { createFormIndex, type Match } from "./form-index";
import { findEntryMatches, findLemmaEntries, parseClaimedParadigm, selectEntry } from "./lexemes";
import { guessInflections } from "./paradigm/guess-inflections";
import { findMatches, isRareEntry, listMatchReadings } from "./readings";

function locateEnding(
  surface: string,
  ending: Ending,
): Pick<FormCheck, "endingStart" | "fullForm"> {
  // Combining length marks and line breaks make the written ending longer than the table's.
  let endingStart = surface.length;
  while (
    endingStart > 0 &&
    createLookupKey("la", surface.slice(endingStart)).length < ending.text.length
  ) {
    endingStart -= 1;
  }
  if (endingStart === 0 || endingStart === surface.length) return {};
  return ending.fullText
    ? { endingStart, fullForm: surface.slice(0, endingStart) + ending.fullText }
    : { endingStart };
}

function createClaimedLexeme(claim: WordClaim): Lexeme {
  return {
    lemma: claim.lemma,
    pos: claim.pos,
    paradigm: claim.paradigm || claim.lemma,
    paradigmSource: "model",
  };
}

function matchInflections(claim: WordClaim, inflections: Inflection[]): Match[] {
  const lexeme = createClaimedLexeme(claim);
  return createFormIndex(
    inflections.map((inflection) => ({ lexeme: { ...lexeme, inflection }, rank: 0 })),
  )(claim.surface);
}

/** Undefined when `matches` is empty, so that the next source of forms can be tried. */
function judgeMatches(claim: WordClaim, matches: Match[]): FormCheck | undefined {
  const fitting = matches.filter((match) => fitsClaim(claim, match));
  const entry = selectEntry(
    claim,
    (fitting.length > 0 ? fitting : matches).map((match) => match.entry),
  );
  if (!entry) return undefined;
  const lemmaReadings = matches.flatMap((match) =>
    listMatchReadings(
      match,
      match.ending.isRare || (match.entry !== entry && isRareEntry(claim.surface, match)),
    ),
  );
  const { lexeme } = entry;
  const ending = fitting.find((match) => match.entry === entry)?.ending;
  return ending
    ? { verdict: "confirmed", lemmaReadings, lexeme, ...locateEnding(claim.surface, ending) }
    : { verdict: "contradicted", rule: "form", lemmaReadings, lexeme };
}

function checkByClaimedParadigm(claim: WordClaim): FormCheck | undefined {
  const inflection = parseClaimedParadigm(claim);
  if (!inflection) return undefined;
  const { traits } = inflection;
  if (traits.includes("name") && !traits.includes("plural") && claim.number !== "pl")
    traits.push("singular");
  if (traits.includes("name") && claim.case === "loc") traits.push("locative");
  return judgeMatches(claim, matchInflections(claim, [inflection]));
}

/** A guessed declension can confirm a form, but is not certain enough to show as a table. */
function checkByLemmaAlone(claim: WordClaim): FormCheck | undefined {
  const check = judgeMatches(
    claim,
    matchInflections(claim, guessInflections(claim.pos, claim.lemma)),
  );
  return check && { ...check, lexeme: createClaimedLexeme(claim) };
}

/** Takes the forms of the lemma from the lexicon, else its claimed paradigm, else its ending. */
export function checkLatinForm(claim: WordClaim): FormCheck {
  const entries = findLemmaEntries(claim);
  const lexiconCheck = judgeMatches(claim, findEntryMatches(claim, entries));
  const isInLexicon = entries.some(({ lexeme }) => lexeme.pos === claim.pos);
  if (lexiconCheck && (lexiconCheck.verdict === "confirmed" || isInLexicon)) return lexiconCheck;

  // A lemma that the lexicon lacks is no explanation for a form of a common word.
  const isCommonWord = findMatches(claim.surface).some(
    (match) => !isRareEntry(claim.surface, match),
  );
  const check = checkByClaimedParadigm(claim) ?? checkByLemmaAlone(claim) ?? lexiconCheck;
  if (check) return check;
  const lexeme = selectEntry(claim, entries)?.lexeme ?? createClaimedLexeme(claim);
  return isCommonWord && !startsWithCapital(claim.lemma)
    ? { verdict: "contradicted", rule: "lemma", lemmaReadings: [], lexeme }
    : { verdict: "unchecked", lemmaReadings: [], lexeme };
}
