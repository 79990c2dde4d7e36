import type { Sentence } from "@chiosa/contract";
import { formatTag, type LogicalFunction } from "@chiosa/grammar";
import {
  findWord,
  hasToken,
  listTokenIndexes,
  listWords,
  listWrittenParts,
  type AnalyzedWord,
} from "@/lib/word/analyzed-word";
import { quoteTokens } from "../text/written-words";

export const STEP_NAMES = [
  "verbs",
  "clauses",
  "subjects",
  "complements",
  "wordOrder",
  "literal",
  "translation",
] as const;
export type StepName = (typeof STEP_NAMES)[number];

export type StepEntry = {
  text: string;
  /** Absent when the word is implied and does not stand in the text. */
  word?: AnalyzedWord;
  function?: LogicalFunction;
  /** The verb of a subject, or the word that a complement depends on. */
  head?: AnalyzedWord;
};

/** Words with these functions are quoted inside the phrase of their head: in magna silva. */
const MODIFIER_FUNCTIONS: LogicalFunction[] = ["attributo", "articolo", "preposizione"];

const NON_COMPLEMENT_FUNCTIONS: LogicalFunction[] = [
  ...MODIFIER_FUNCTIONS,
  "soggetto",
  "predicato",
  "copula",
  "servile",
  "infinito_retto",
  "negazione",
  "coordinante",
  "subordinante",
  "particella",
  "indeterminata",
];

/** True for the parts of a name (Quintus Fabius), but not for words joined by a comma or -que. */
function isSamePhrase(sentence: Sentence, previous: AnalyzedWord, word: AnalyzedWord): boolean {
  return (
    word.function === previous.function &&
    word.headIndex === previous.headIndex &&
    word.features.case !== undefined &&
    formatTag(word.features) === formatTag(previous.features) &&
    listWrittenParts(sentence, word.token).length === 1 &&
    sentence.original.slice(previous.token.end, word.token.start).trim() === ""
  );
}

function listPhrases(sentence: Sentence, isMatch: (word: AnalyzedWord) => boolean): StepEntry[] {
  const words = listWords(sentence);
  const phrases: [AnalyzedWord, ...AnalyzedWord[]][] = [];
  for (const word of words.filter(isMatch)) {
    const previous = phrases.at(-1)?.at(-1);
    if (previous && isSamePhrase(sentence, previous, word)) phrases.at(-1)?.push(word);
    else phrases.push([word]);
  }

  return phrases.map((phrase) => {
    const [word] = phrase;
    const modifiers = words.filter(
      (modifier) =>
        MODIFIER_FUNCTIONS.includes(modifier.function) &&
        phrase.some((member) => hasToken(member, modifier.headIndex)),
    );
    return {
      text: quoteTokens(sentence, [...phrase, ...modifiers].flatMap(listTokenIndexes)),
      word,
      function: word.function,
      head: findWord(sentence, word.headIndex),
    };
  });
}

export function listVerbs(sentence: Sentence): StepEntry[] {
  const verbs = listWords(sentence).filter((word) => word.token.pos === "verb");
  return [
    ...verbs.map((word) => ({ text: word.surface, word })),
    ...sentence.clauses.flatMap(({ impliedVerb }) => (impliedVerb ? { text: impliedVerb } : [])),
  ];
}

export function listSubjects(sentence: Sentence): StepEntry[] {
  const verbs = listVerbs(sentence).flatMap(({ word }) => word ?? []);
  const impliedSubjects = sentence.clauses.flatMap(({ impliedSubject, tokenIndexes }) => {
    if (!impliedSubject) return [];
    const clauseVerbs = verbs.filter((verb) => tokenIndexes.includes(verb.token.index));
    const finiteVerb = clauseVerbs.find((verb) => verb.features.person !== undefined);
    return {
      text: impliedSubject,
      function: "soggetto" as const,
      head: finiteVerb ?? clauseVerbs[0],
    };
  });
  return [...listPhrases(sentence, (word) => word.function === "soggetto"), ...impliedSubjects];
}

export function listComplements(sentence: Sentence): StepEntry[] {
  return listPhrases(sentence, (word) => !NON_COMPLEMENT_FUNCTIONS.includes(word.function));
}
