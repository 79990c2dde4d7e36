import { randomInt } from "node:crypto";
import { LIMITS, type QuizItem, type Sentence, type Token } from "@chiosa/contract";
import {
  CONSTRUCTION_TERMS,
  describeFeatures,
  FUNCTION_TERMS,
  type Language,
} from "@chiosa/grammar";
import { getElement } from "@chiosa/grammar/collections";

/** What one question asks. Its key comes from the checked analysis, not from a new model call. */
export type QuizTopic = {
  kind: QuizItem["kind"];
  sentence: Sentence;
  tokens: Token[];
  expectedAnswer: string;
};

function isInDoubt(sentence: Sentence, token: Token): boolean {
  const head = token.headIndex === null ? undefined : sentence.tokens[token.headIndex];
  return token.verdict === "contradicted" || head?.verdict === "contradicted";
}

function listWordTopics(language: Language, sentence: Sentence, token: Token): QuizTopic[] {
  // A question could not say which of two identical words it means.
  if (sentence.tokens.some((other) => other !== token && other.surface === token.surface))
    return [];
  const isCompoundPart = sentence.compoundForms.some(({ tokenIndexes }) =>
    tokenIndexes.includes(token.index),
  );
  const expectedAnswers = {
    function:
      token.pos === "noun" && token.function !== "indeterminata" && FUNCTION_TERMS[token.function],
    paradigm: token.pos === "verb" && token.paradigm !== token.lemma && token.paradigm,
    form:
      (token.pos === "verb" || token.pos === "noun") &&
      !isCompoundPart &&
      describeFeatures(language, token),
  };
  return (["function", "paradigm", "form"] as const).flatMap((kind) => {
    const expectedAnswer = expectedAnswers[kind];
    return expectedAnswer ? { kind, sentence, tokens: [token], expectedAnswer } : [];
  });
}

function listSentenceTopics(language: Language, sentence: Sentence): QuizTopic[] {
  const constructionTopics = sentence.constructions.map(({ type, tokenIndexes }): QuizTopic => ({
    kind: "construction",
    sentence,
    tokens: sentence.tokens.filter(({ index }) => tokenIndexes.includes(index)),
    expectedAnswer: CONSTRUCTION_TERMS[type],
  }));
  const wordTopics = sentence.tokens.flatMap((token) => listWordTopics(language, sentence, token));
  return [...constructionTopics, ...wordTopics].filter(
    ({ tokens }) => !tokens.some((token) => isInDoubt(sentence, token)),
  );
}

/** Higher for a topic that repeats the kind, word or sentence of a chosen one, or is unchecked. */
function computePenalty(topic: QuizTopic, chosenTopics: QuizTopic[]): number {
  let penalty = topic.tokens.every(({ verdict }) => verdict === "confirmed") ? 0 : 5;
  for (const chosen of chosenTopics) {
    if (chosen.kind === topic.kind) penalty += 20;
    if (chosen.tokens[0] === topic.tokens[0] || chosen.expectedAnswer === topic.expectedAnswer)
      penalty += 5;
    if (chosen.sentence === topic.sentence) penalty += 1;
  }
  return penalty;
}

/** Picks varied topics at random. A very short passage may give fewer than a quiz needs. */
export function chooseQuizTopics(
  language: Language,
  sentences: Sentence[],
  pickIndex: (count: number) => number = randomInt,
): QuizTopic[] {
  const candidates = new Set(
    sentences.flatMap((sentence) => listSentenceTopics(language, sentence)),
  );
  const chosenTopics: QuizTopic[] = [];
  while (chosenTopics.length < LIMITS.quizQuestionCount && candidates.size > 0) {
    const minPenalty = Math.min(
      ...[...candidates].map((topic) => computePenalty(topic, chosenTopics)),
    );
    const bestTopics = [...candidates].filter(
      (topic) => computePenalty(topic, chosenTopics) === minPenalty,
    );
    const topic = getElement(bestTopics, pickIndex(bestTopics.length));
    candidates.delete(topic);
    chosenTopics.push(topic);
  }
  return chosenTopics;
}
