import type { Language } from "@chiosa/grammar";
import { formatPromptData, PROMPT_DATA_RULE } from "../../../model/prompt-data";
import type { SentenceInput } from "./prompt-inputs";

const LANGUAGE_NAMES: Record<Language, string> = { la: "latino", grc: "greco antico" };

export function buildIntroduction(language: Language): string {
  return `Insegni ${LANGUAGE_NAMES[language]} in un liceo italiano e prepari una versione su cui uno studente studierà da solo: ripeterà all'interrogazione ciò che scrivi, quindi conta l'esattezza. Il testo può venire da una fotografia: se una lettera è chiaramente letta male, intendi la parola giusta. ${PROMPT_DATA_RULE}`;
}

export const SENTENCE_INPUT_DESCRIPTION = `Ricevi una o più "frasi", ciascuna con il numero "n", il "testo", la "traduzione" già data allo studente e le "parole" numerate. Le enclitiche attaccate alla parola e le crasi sono già divise in due: usa questa numerazione senza cambiarla. "prima" e "dopo" sono il contesto e non vanno analizzati.`;

export function formatExample(input: SentenceInput, answer: unknown): string {
  return `Esempio
${formatPromptData({ prima: "", dopo: "", frasi: [input] })}
${JSON.stringify({ frasi: [answer] })}`;
}
