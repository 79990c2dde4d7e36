import type { FormCheck } from "../check/language-engine";
import { areFeaturesCompatible } from "../tags";
import { startsWithCapital } from "../text/characters";
import { createLookupKey } from "../text/lookup-key";
import type { Lexeme, WordClaim } from "../types";
import { fitsClaim } from "./claim-fit";
import type { Ending } from "./endings/ending-table";
import { createFormIndex, type Match } from "./form-index";
import { findEntryMatches, findLemmaEntries, selectEntry } from "./lexemes";
import { createSpellingKey } from "./lexicon/spelling";
import { guessParadigms } from "./paradigm/guess-paradigms";
import { parseParadigm, splitParadigm } from "./paradigm/parse-paradigm";
import { isCommonForm, isRareEntry, listMatchReadings } from "./readings";

/** The patterns that a lemma's ending is enough to select: -a, -us, -um. */
const UNAMBIGUOUS_PATTERNS = ["noun1", "noun2", "noun2-um", "adj1"];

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

function createClaimedLexeme({ lemma, pos }: WordClaim, paradigm = lemma): Lexeme {
  const inflection = parseParadigm(pos, splitParadigm(paradigm));
  const traits = inflection?.traits ?? [];
  if (traits.includes("name") && !traits.includes("plural")) traits.push("singular");
  return { lemma, pos, paradigm, paradigmSource: "model", ...(inflection && { inflection }) };
}

function matchParadigms(claim: WordClaim, paradigms: string[]): Match[] {
  const entries = paradigms.map((paradigm) => ({
    lexeme: createClaimedLexeme(claim, paradigm),
    rank: 0,
  }));
  return createFormIndex(entries.filter(({ lexeme }) => lexeme.inflection))(claim.surface);
}

/** A text that uses a plural, a locative or a degree proves that the table should have it. */
function extendTable(lexeme: Lexeme, { features, isRare }: Ending): Lexeme {
  if (!lexeme.inflection || !isRare) return lexeme;
  const traits = new Set(lexeme.inflection.traits);
  if (features.number === "pl") traits.delete("singular");
  if (features.case === "loc") traits.add("locative");
  if (features.degree === "comp" || features.degree === "sup") traits.add("comparable");
  return { ...lexeme, inflection: { ...lexeme.inflection, traits: [...traits] } };
}

/** The vocative of the noun Romani adds nothing to that of the adjective Romanus. */
function hasSameCell(matches: Match[], { ending: { features } }: Match): boolean {
  return matches.some(
    ({ ending }) =>
      ending.features.case === features.case && areFeaturesCompatible(ending.features, features),
  );
}

/** Undefined when `matches` is empty, so that the next source of forms can be tried. */
function evaluateMatches(claim: WordClaim, matches: Match[]): FormCheck | undefined {
  const fitting = matches.filter((match) => fitsClaim(claim, match));
  const entry = selectEntry(
    claim,
    (fitting.length > 0 ? fitting : matches).map((match) => match.entry),
  );
  if (!entry) return undefined;
  const ownMatches = matches.filter((match) => match.entry === entry);
  const lemmaReadings = matches.flatMap((match) => {
    const isRedundant =
      match.entry !== entry &&
      (isRareEntry(claim.surface, match) || hasSameCell(ownMatches, match));
    return listMatchReadings(match, match.ending.isRare || isRedundant);
  });
  const { lexeme } = entry;
  const ending = fitting.find((match) => match.entry === entry)?.ending;
  return ending
    ? {
        verdict: "confirmed",
        lemmaReadings,
        lexeme: extendTable(lexeme, ending),
        ...locateEnding(claim.surface, ending),
      }
    : { verdict: "contradicted", rule: "form", lemmaReadings, lexeme };
}

function checkByLemmaAlone(claim: WordClaim): FormCheck | undefined {
  const genderLabel = claim.pos === "noun" && claim.gender ? `, ${claim.gender}.` : "";
  const paradigms = guessParadigms(claim.pos, claim.lemma).map((paradigm) =>
    paradigm.endsWith("n.") ? paradigm : paradigm + genderLabel,
  );
  const check = evaluateMatches(claim, matchParadigms(claim, paradigms));
  const isTableCertain =
    check?.verdict === "confirmed" &&
    UNAMBIGUOUS_PATTERNS.includes(check.lexeme.inflection?.pattern ?? "");
  return check && !isTableCertain ? { ...check, lexeme: createClaimedLexeme(claim) } : check;
}

function checkByClaimedParadigm(claim: WordClaim): FormCheck | undefined {
  return claim.paradigm
    ? evaluateMatches(claim, matchParadigms(claim, [claim.paradigm]))
    : undefined;
}

/** A derived word keeps its claimed lemma: the noun Aquitani, though listed under Aquitanus. */
function selectShownLexeme(claim: WordClaim, lexeme: Lexeme): Lexeme {
  if (
    lexeme.pos === claim.pos ||
    createSpellingKey(lexeme.lemma) === createSpellingKey(claim.lemma)
  )
    return lexeme;
  if (!claim.case) return createClaimedLexeme(claim);
  const check = checkByClaimedParadigm(claim) ?? checkByLemmaAlone(claim);
  return check?.verdict === "confirmed" && check.lexeme.inflection ? check.lexeme : lexeme;
}

/** Takes the forms of the lemma from the lexicon, else its claimed paradigm, else its ending. */
export function checkLatinForm(claim: WordClaim): FormCheck {
  const entries = findLemmaEntries(claim);
  const lexiconCheck = evaluateMatches(claim, findEntryMatches(claim, entries));
  if (lexiconCheck?.verdict === "confirmed")
    return { ...lexiconCheck, lexeme: selectShownLexeme(claim, lexiconCheck.lexeme) };

  const knownLexeme = lexiconCheck?.lexeme ?? selectEntry(claim, entries)?.lexeme;
  const lexeme = knownLexeme ?? createClaimedLexeme(claim, claim.paradigm || claim.lemma);
  const isUnlistedName =
    startsWithCapital(claim.lemma) &&
    !(knownLexeme?.pos === claim.pos && startsWithCapital(knownLexeme.lemma));
  // An invented lemma (tulo for tulit) must not pass because it would inflect regularly.
  if (!isUnlistedName && isCommonForm(claim.surface)) {
    return lexiconCheck ?? { verdict: "contradicted", rule: "lemma", lemmaReadings: [], lexeme };
  }

  const paradigmCheck = checkByClaimedParadigm(claim);
  if (paradigmCheck) return paradigmCheck;
  if (lexiconCheck?.lexeme.pos === claim.pos && !isUnlistedName) return lexiconCheck;
  return checkByLemmaAlone(claim) ?? { verdict: "unchecked", lemmaReadings: [], lexeme };
}
