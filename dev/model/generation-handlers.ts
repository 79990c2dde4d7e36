import type { Language } from "@chiosa/grammar";
import { splitTokens } from "@chiosa/grammar/analysis";
import type {
  AnalysisInput,
  RepairInput,
  SentenceInput,
  TranslationInput,
  WordsInput,
} from "@chiosa/server/generation/pipeline/prompts/prompt-inputs";
import { buildIntroduction } from "@chiosa/server/generation/pipeline/prompts/shared-prompt";
import { answerFromEngine } from "./engine-answers";
import { matchSample } from "./match-sample";
import type { SentenceAnswers } from "./samples/sample-notation";
import { readPromptData, type Prompt, type TaskHandler } from "./task-handler";

function readLanguage(prompt: Prompt): Language {
  return prompt.system.startsWith(buildIntroduction("grc")) ? "grc" : "la";
}

function findAnswers(language: Language, surfaces: string[]): SentenceAnswers {
  return matchSample(language, surfaces) ?? answerFromEngine(language, surfaces);
}

/** Builds the JSON answer from the fields that `selectFields` picks for each sentence. */
function answerSentences<Input extends SentenceInput>(
  prompt: Prompt,
  selectFields: (answers: SentenceAnswers, input: Input) => object,
): string {
  const frasi = readPromptData<AnalysisInput<Input>>(prompt).frasi.map((input) => {
    const surfaces = input.parole.split(" ").map((word) => word.replace(/^\d+:|\*$/g, ""));
    return { n: input.n, ...selectFields(findAnswers(readLanguage(prompt), surfaces), input) };
  });
  return JSON.stringify({ frasi });
}

export const GENERATION_HANDLERS = {
  translation(prompt) {
    const language = readLanguage(prompt);
    const lines = readPromptData<TranslationInput>(prompt).frasi.map(({ n, testo }) => {
      const surfaces = splitTokens(language, testo).map((token) => token.surface);
      return `<t n="${n}">${findAnswers(language, surfaces).translation}</t>`;
    });
    return lines.join("\n");
  },
  words: (prompt) =>
    answerSentences<WordsInput>(prompt, ({ words }, { da, a }) => ({
      parole: words.slice(da - 1, a),
    })),
  structure: (prompt) => answerSentences(prompt, ({ structure }) => structure),
  repair: (prompt) =>
    answerSentences<RepairInput>(prompt, ({ words }, { dubbi }) => ({
      parole: words.filter(({ i }) => dubbi.some(({ analisi }) => analisi.i === i)),
    })),
} satisfies Record<string, TaskHandler>;
