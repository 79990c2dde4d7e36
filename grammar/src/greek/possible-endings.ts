import type { Features } from "../codes";
import { areFeaturesCompatible } from "../tags";
import type { WordClaim } from "../types";
import { findHeadwordEntries } from "./claimed-entries";
import type { Spelling } from "./elision";
import type { FormSeries } from "./form-series";
import { getLetters } from "./spelling";

/** Between them, these words have every regular ending. */
const MODEL_VERBS =
  "λύω τιμάω φιλέω δηλόω χράομαι τίθημι ἵστημι δίδωμι δείκνυμι δύναμαι λείπω πράσσω πείθω " +
  "φαίνω ἀγγέλλω γιγνώσκω δύω";
const MODEL_NOMINALS =
  "τιμή χώρα θάλασσα νεανίας πολίτης λόγος δῶρον νοῦς νεώς φύλαξ γύψ χάρις σῶμα γένος πόλις " +
  "ἰχθύς βασιλεύς πειθώ ἀληθής ἡδύς εὐδαίμων";

function hasMatchingEnding(series: FormSeries, cell: Features, spellings: Spelling[]): boolean {
  return (
    areFeaturesCompatible(series.features, cell) &&
    series.endings.some(
      ({ text, features }) =>
        areFeaturesCompatible(features, cell) &&
        spellings.some(({ letters }) => letters.endsWith(getLetters(text))),
    )
  );
}

/** False when no word, whatever its stem, has the claimed features with such an ending. */
export function canEndingExpressClaim(claim: WordClaim, spellings: Spelling[]): boolean {
  const { mood, tense, person, case: claimedCase, number } = claim;
  if (mood === undefined && claimedCase === undefined) return true;
  const isVerb = claim.pos === "verb";
  const cell = { case: claimedCase, number, ...(isVerb && { mood, tense, person }) };
  return (isVerb ? MODEL_VERBS : MODEL_NOMINALS)
    .split(" ")
    .some((lemma) =>
      findHeadwordEntries(lemma).some(({ stems }) =>
        stems.some(({ series }) => hasMatchingEnding(series, cell, spellings)),
      ),
    );
}
