import {
  getVocabularyKey,
  type Passage,
  type Sentence,
  type Token,
  type VocabularyEntry,
} from "@chiosa/contract";
import {
  describeFeatures,
  describeInflection,
  FUNCTION_TERMS,
  PART_OF_SPEECH_TERMS,
  pickFeatures,
  type Features,
  type Inflection,
  type Language,
  type LogicalFunction,
  type PartOfSpeech,
  type Verdict,
} from "@chiosa/grammar";

export type WordStatus = Verdict | "corrected";

/** The unit that a student parses: one token, or all tokens of a compound form (profectus est). */
export type AnalyzedWord = {
  /** Carries the lemma and the meaning. In a compound form, the participle. */
  token: Token;
  /** All tokens of the word, in text order. */
  members: Token[];
  surface: string;
  features: Features;
  function: LogicalFunction;
  headIndex: number | null;
  status: WordStatus;
};

/** A compound form is only as certain as its least certain token. */
function getStatus(sentence: Sentence, members: Token[]): WordStatus {
  const correctedIndexes = sentence.wordCorrections.map(({ tokenIndex }) => tokenIndex);
  if (members.some(({ index }) => correctedIndexes.includes(index))) return "corrected";
  if (members.some(({ verdict }) => verdict === "contradicted")) return "contradicted";
  return members.every(({ verdict }) => verdict === "confirmed") ? "confirmed" : "unchecked";
}

export function resolveWord(sentence: Sentence, token: Token): AnalyzedWord {
  const compoundForm = sentence.compoundForms.find((form) =>
    form.tokenIndexes.includes(token.index),
  );
  const members = compoundForm
    ? sentence.tokens.filter(({ index }) => compoundForm.tokenIndexes.includes(index))
    : [token];
  const lexicalToken = members.find((member) => member.case !== undefined) ?? token;
  // Either the participle or the auxiliary may hold the link to the rest of the sentence.
  const rootToken =
    [lexicalToken, ...members].find(
      ({ headIndex }) => !members.some((member) => member.index === headIndex),
    ) ?? lexicalToken;
  return {
    token: lexicalToken,
    members,
    surface: members.map((member) => member.surface).join(" "),
    features: pickFeatures(compoundForm ?? token),
    function: rootToken.function,
    headIndex: rootToken.headIndex,
    status: getStatus(sentence, members),
  };
}

export function findWord(sentence: Sentence, tokenIndex: number | null): AnalyzedWord | undefined {
  const token = tokenIndex === null ? undefined : sentence.tokens[tokenIndex];
  return token && resolveWord(sentence, token);
}

/** Every word of the sentence in text order. A compound form is listed once. */
export function listWords(sentence: Sentence): AnalyzedWord[] {
  return sentence.tokens.flatMap((token) => {
    const word = resolveWord(sentence, token);
    return word.members[0] === token ? word : [];
  });
}

export function hasToken(word: AnalyzedWord, tokenIndex: number | null): boolean {
  return word.members.some((member) => member.index === tokenIndex);
}

export function listTokenIndexes(word: AnalyzedWord): number[] {
  return word.members.map((member) => member.index);
}

export function listDependents(sentence: Sentence, word: AnalyzedWord): AnalyzedWord[] {
  return listWords(sentence).filter((candidate) => hasToken(word, candidate.headIndex));
}

/** The tokens that share a written word with `token`, itself included: populus and que. */
export function listWrittenParts(sentence: Sentence, token: Token): Token[] {
  return sentence.tokens.filter(({ start }) => start === token.start);
}

/** The surfaces of `tokenIndexes` in the order given, which need not be that of the text. */
export function joinSurfaces(sentence: Sentence, tokenIndexes: number[]): string {
  return tokenIndexes.map((index) => sentence.tokens[index]?.surface).join(" ");
}

export function findVocabularyEntry(passage: Passage, token: Token): VocabularyEntry | undefined {
  const key = getVocabularyKey(token);
  return passage.vocabulary.find((entry) => getVocabularyKey(entry) === key);
}

/** "sostantivo, III declinazione". */
export function describeWordClass(
  language: Language,
  pos: PartOfSpeech,
  inflection: Inflection | undefined,
): string {
  const inflectionClass = inflection && describeInflection(language, inflection);
  return [PART_OF_SPEECH_TERMS[pos], inflectionClass].filter(Boolean).join(", ");
}

/** The parse as said aloud, or the part of speech of a word that does not inflect. */
export function describeParse(language: Language, word: AnalyzedWord): string {
  return describeFeatures(language, word.features) || PART_OF_SPEECH_TERMS[word.token.pos];
}

/** Undefined when no function is claimed. */
export function describeFunction(word: { function: LogicalFunction }): string | undefined {
  return word.function === "indeterminata" ? undefined : FUNCTION_TERMS[word.function];
}
