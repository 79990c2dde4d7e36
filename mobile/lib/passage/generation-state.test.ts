import { expect, test } from "vitest";
import { LONG_SENTENCE_PASSAGE } from "../../../test/fixtures/long-sentence";
import { getUntranslatedText } from "./generation-state";

test("the untranslated text resumes inside a sentence that the server cut", () => {
  const [firstSentence, ...otherSentences] = LONG_SENTENCE_PASSAGE.sentences;
  const passage = { ...LONG_SENTENCE_PASSAGE, wholeTranslation: null, sentences: [firstSentence] };

  expect(getUntranslatedText(passage)).toBe(
    otherSentences.map(({ original }) => original).join(" "),
  );
});
