// Whether a claim describes a reading, allowing for the ways in which grammars differ.
import type { Features, PartOfSpeech } from "../codes";
import { areFeaturesCompatible } from "../tags";
import type { Reading, WordClaim } from "../types";
import type { Match } from "./form-index";
import { createSpellingKey } from "./lexicon/spelling";
import { listMatchReadings } from "./readings";
import { hasDeponentForms } from "./traits";

const NOMINALS: PartOfSpeech[] = ["noun", "adj", "pron", "num"];
const LEMMA_WITH_DEGREE = /(ior|minor|ius|minus|plus|plures|magis)$|(im|rem|summ)(us|e)$/;

function fitsPartOfSpeech(claim: WordClaim, reading: Reading): boolean {
  if (claim.pos === reading.pos) return true;
  if (claim.pos === "verb") return claim.mood === "part" && reading.pos === "adj";
  // Adjectives and participles serve as nouns, and pronouns as adjectives.
  if (NOMINALS.includes(claim.pos)) {
    return (
      NOMINALS.includes(reading.pos) ||
      reading.case !== undefined ||
      (reading.pos === "adv" && !claim.case)
    );
  }
  // Many uninflected words are a fixed accusative or ablative: multum, primo, quod, causa.
  if (reading.case)
    return reading.case === "acc" || reading.case === "abl" || reading.case === "loc";
  return reading.pos !== "verb" && claim.pos !== "prep";
}

/** The features to compare with the claim: those of `reading`, less any that conventions vary in. */
function getComparedFeatures(claim: WordClaim, reading: Reading, traits: string[]): Features {
  const features: Features = { ...reading };
  const isActiveInSense = claim.voice === "act" || claim.voice === "dep";
  if (isActiveInSense && hasDeponentForms(traits)) features.voice = undefined;
  if (reading.lemma.endsWith("fio")) features.voice = undefined;
  if (reading.mood === "gerund") Object.assign(features, { gender: "n", number: "sg" });

  // A dictionary may list maior and proximus as lemmas, in the positive degree.
  const lemmaKey = createSpellingKey(claim.lemma);
  if (
    LEMMA_WITH_DEGREE.test(lemmaKey) &&
    createSpellingKey(claim.surface).startsWith(lemmaKey.slice(0, -2))
  ) {
    features.degree = undefined;
  }
  return features;
}

export function fitsClaim(claim: WordClaim, match: Match): boolean {
  const traits = match.entry.lexeme.inflection?.traits ?? [];
  return listMatchReadings(match).some(
    (reading) =>
      fitsPartOfSpeech(claim, reading) &&
      areFeaturesCompatible(claim, getComparedFeatures(claim, reading, traits)),
  );
}
