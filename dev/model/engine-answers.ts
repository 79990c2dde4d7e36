import type { Language } from "@chiosa/grammar";
import { findReadings } from "@chiosa/grammar/analysis";
import type { WordAnswer } from "@chiosa/server/generation/pipeline/answers/words-answer";
import { formatWordTag } from "@chiosa/server/generation/pipeline/prompts/prompt-inputs";
import type { SentenceAnswers } from "./samples/sample-notation";

export const NO_MODEL_NOTICE =
  "Nessun modello collegato: questo testo non è stato tradotto. Per collegarne uno imposta MODEL_PROVIDER, MODEL_BASE_URL, MODEL_API_KEY e MODEL_NAME.";

function answerWord(language: Language, surface: string, index: number): WordAnswer {
  // Most words that the lexicon lacks are proper nouns.
  const [reading = { lemma: surface, pos: "noun" }] = findReadings(language, surface);
  return {
    i: index + 1,
    w: surface,
    l: reading.lemma,
    t: formatWordTag(reading),
    f: "indeterminata",
    h: 0,
    m: "",
  };
}

/** What the grammar engine alone can say: each form's likeliest reading, and no syntax. */
export function answerFromEngine(language: Language, surfaces: string[]): SentenceAnswers {
  return {
    translation: NO_MODEL_NOTICE,
    words: surfaces.map((surface, index) => answerWord(language, surface, index)),
    structure: {
      proposizioni: [],
      composte: [],
      costrutti: [],
      letterale: [{ w: `1-${surfaces.length}`, x: NO_MODEL_NOTICE }],
      nota: "",
    },
  };
}
