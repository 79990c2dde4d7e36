// Where grammars and dictionaries differ, a claim that follows another one is left unchecked.
import type { Features } from "../codes";
import { ACUTE } from "../text/diacritics";
import type { WordClaim } from "../types";
import type { Match } from "./entry";
import { getLetters } from "./spelling";
import { createWordKey } from "./word-key";

/** The words of each group supply each other's missing tenses, degrees or cases. */
const SUPPLETIVE_GROUPS = [
  "κακός κακῶς μικρός ὀλίγος ὀλίγον ἧσσον ἥκιστα",
  "ἀγαθός ἀγαθῶς εὖ καλῶς",
  "πολύς πολύ μάλα",
  "πρέσβυς πρεσβευτής",
  "ἀρήν ἀμνός",
  "εἰμί γίγνομαι",
  "λέγω φημί φάσκω ἀγορεύω",
  "ζάω βιόω",
  "θνῄσκω θνήσκω ἀποθνῄσκω",
  "πωλέω πιπράσκω ἀποδίδωμι",
  "τύπτω παίω πατάσσω πλήσσω",
].map((group) => group.split(" ").map(createWordKey));

type Tense = NonNullable<Features["tense"]>;

/** By `Inflection.pattern`: the tense that each tense of οἶδα and εἶμι stands for. */
const TENSES_BY_MEANING: Record<string, Partial<Record<Tense, Tense>>> = {
  verb_know: { perf: "pres", plup: "impf" },
  verb_go: { pres: "fut" },
};

/** Adjectives that some authors decline with two endings: χρήσιμος, βέβαιος, ἐλεύθερος. */
const TWO_ENDING_SUFFIX = /(ι|ιμ|ευθερ|ατ|αυλ|δηλ)οσ$/;

/** True when `match` is a form that dictionaries also list under the claimed lemma. */
export function isSuppletiveForm(claim: WordClaim, { entry, spelling }: Match): boolean {
  const { lemma } = entry.lexeme;
  // The article is accented before an enclitic (οἵ τε) and as a pronoun (οἳ δέ).
  const mayBeAccented =
    claim.surface.normalize("NFD").includes(ACUTE) || claim.function === "soggetto";
  if (claim.lemma === "ὁ") return lemma === "ὅς" && mayBeAccented;
  // In Ionic its forms in τ- are relatives.
  if (claim.lemma === "ὅς") return lemma === "ὁ" && spelling.letters.startsWith("τ");
  const keys = [claim.lemma, lemma].map(createWordKey);
  return SUPPLETIVE_GROUPS.some((group) => keys.every((key) => group.includes(key)));
}

/** The features by which a grammar that goes by use, and not by form, may describe `match`. */
export function listFeaturesByUse({ features, entry: { lexeme } }: Match): Features[] {
  const tense =
    features.tense && TENSES_BY_MEANING[lexeme.inflection?.pattern ?? ""]?.[features.tense];
  const servesAsVocative = features.case === "nom";
  const servesAsFeminine =
    lexeme.pos === "adj" &&
    features.gender === "m" &&
    features.degree === "pos" &&
    TWO_ENDING_SUFFIX.test(getLetters(createWordKey(lexeme.lemma)));
  const changes: Features[] = [];
  if (tense) changes.push({ tense });
  if (servesAsVocative) changes.push({ case: "voc" });
  if (servesAsFeminine) changes.push({ gender: "f" });
  return changes.map((change) => ({ ...features, ...change }));
}
