import type { CheckRule, PartOfSpeech } from "@chiosa/grammar";
import type { WordAnswer } from "../answers/words-answer";
import type { CheckedWord, ClaimedWord } from "../types";
import { formatWordTag, type DoubtInput } from "./prompt-inputs";

const MAX_LISTED_READINGS = 6;
const PARTS_OF_SPEECH_WITH_PARADIGM: PartOfSpeech[] = ["noun", "adj", "verb"];

const OBJECTIONS: Record<CheckRule, string> = {
  lemma: "la forma non risulta appartenere a questo lemma",
  form: "la forma non risulta avere questi tratti",
  agreement: "la concordanza non torna",
  subject_verb: "soggetto e verbo non si accordano",
  preposition: "il caso non è fra quelli retti dalla preposizione",
  conjunction: "il modo non è fra quelli retti dalla congiunzione",
  function: "la funzione logica non si accorda con la forma",
};

function toWordAnswer(claim: ClaimedWord): WordAnswer {
  return {
    i: claim.index + 1,
    w: claim.surface,
    l: claim.paradigm ?? claim.lemma,
    t: formatWordTag(claim),
    f: claim.function,
    h: claim.headIndex === null ? 0 : claim.headIndex + 1,
    m: claim.meaning,
  };
}

/** The form is in the lexicon, so no paradigm was requested, but the claimed lemma is not. */
function isParadigmMissing({ claim, check }: CheckedWord): boolean {
  return (
    check.lexeme.paradigmSource === "model" &&
    claim.paradigm === undefined &&
    PARTS_OF_SPEECH_WITH_PARADIGM.includes(claim.pos)
  );
}

function listProblems(word: CheckedWord, words: CheckedWord[]): string[] {
  const problems: string[] = [];
  const { objection } = word.check;
  if (objection) problems.push(OBJECTIONS[objection.rule]);
  const other = words.find(({ claim }) => claim.index === objection?.tokenIndex)?.claim;
  if (other)
    problems.push(`confronta ${other.index + 1}:${other.surface} (${formatWordTag(other)})`);
  if (isParadigmMissing(word)) problems.push("se il lemma è giusto, scrivine l'intero paradigma");
  return problems;
}

export function listDoubts(words: CheckedWord[]): DoubtInput[] {
  return words.flatMap((word) => {
    const problems = listProblems(word, words);
    if (problems.length === 0) return [];
    return {
      analisi: toWordAnswer(word.claim),
      problema: problems.join("; "),
      letture: word.check.otherReadings
        .slice(0, MAX_LISTED_READINGS)
        .map((reading) => `${reading.lemma}: ${formatWordTag(reading)}`),
    };
  });
}
