import { SAMPLE_TEXTS } from "../../dev/samples";
import type { TestServer } from "./test-server";
import { generateTestPassage } from "./test-user";

/** A student who has the first sample passage, ready. */
export async function createPracticeUser(server: TestServer, { isPlus = true } = {}) {
  const user = await server.createUser({ isPlus });
  const { title, sourceText } = SAMPLE_TEXTS[0]!;
  const passage = await generateTestPassage(user.api, { title, sourceText });
  return { ...user, passage, sentence: passage.sentences[0]! };
}
