import { locateSpan } from "@chiosa/server/practice/locate-span";
import type { SentenceData } from "@chiosa/server/practice/sentence-data";
import { readPromptData, type Prompt } from "../task-handler";

const MAX_DESCRIBED_WORDS = 3;

/** Recites the stored analysis of the words that the question names, or else of the verbs. */
export function answerTutor(prompt: Prompt): string {
  const { parole: words } = readPromptData<SentenceData>(prompt);
  const question = /"domanda":(.*)/.exec(prompt.messages.at(-1)?.content ?? "")?.[1] ?? "";
  const quotedText = /«(.*)»/.exec(question)?.[1] ?? question;
  const namedWords = words.filter((word) => locateSpan(quotedText, word.parola));
  const describedWords =
    namedWords.length > 0 ? namedWords : words.filter((word) => word.analisi.startsWith("verbo"));
  const descriptions = describedWords
    .slice(0, MAX_DESCRIBED_WORDS)
    .map(
      (word) =>
        `«${word.parola}» (${word.paradigma}): ${word.analisi}. Funzione: ${word.funzione}.`,
    );
  return [...descriptions, "Nessun modello collegato: posso solo ripetere l'analisi."].join("\n\n");
}
