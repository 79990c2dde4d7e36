import {
  sentenceStructureSchema,
  type SentenceStructureAnswer,
} from "@chiosa/server/generation/pipeline/answers/structure-answer";
import {
  wordAnswerSchema,
  type WordAnswer,
} from "@chiosa/server/generation/pipeline/answers/words-answer";

/**
 * The model-labelled analysis of one sample sentence. Tables have one row a line and "|" between
 * cells. Words and clauses are numbered from 1; codes are those of the prompts.
 */
export type SampleNotation = {
  translation: string;
  /** number | word | lemma or paradigm | tag | function | head | meaning */
  words: string;
  /** type | "ind", "coord N" or "sub N", then "implicita" | words | implied subject | implied verb */
  clauses: string;
  /** words | tag of the whole form */
  compounds?: string;
  /** type | words | note */
  constructions?: string;
  /** Each cell is a phrase: its words, then its translation. */
  literal: string;
  note?: string;
};

/** All that the stand-in answers about one sentence. */
export type SentenceAnswers = {
  translation: string;
  words: WordAnswer[];
  structure: Omit<SentenceStructureAnswer, "n">;
};

function parseTable(table = ""): string[][] {
  const lines = table.split("\n").filter((line) => line.trim() !== "");
  return lines.map((line) => line.split("|").map((cell) => cell.trim()));
}

export function parseSampleNotation(notation: SampleNotation): SentenceAnswers {
  const words = parseTable(notation.words).map(([i, w, l, t, f, h, m]) =>
    wordAnswerSchema.parse({ i, w, l, t, f, h, m }),
  );
  const structure = sentenceStructureSchema.omit({ n: true }).parse({
    proposizioni: parseTable(notation.clauses).map(([t, link = "", w, s, v]) => {
      const [r, p = 0, form] = link.split(" ");
      return { t, r, p, i: form === "implicita", w, s, v };
    }),
    composte: parseTable(notation.compounds).map(([w, t]) => ({ w, t })),
    costrutti: parseTable(notation.constructions).map(([t, w, x]) => ({ t, w, x })),
    letterale: parseTable(notation.literal)
      .flat()
      .map((phrase) => {
        const textStart = phrase.search(/[^\d -]/);
        return { w: phrase.slice(0, textStart).trim(), x: phrase.slice(textStart) };
      }),
    nota: notation.note,
  });
  return { translation: notation.translation, words, structure };
}
