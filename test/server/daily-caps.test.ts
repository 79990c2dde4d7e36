import { randomUUID } from "node:crypto";
import { expect, onTestFinished, test } from "vitest";
import { RATE_LIMIT_RULES } from "@chiosa/server/limits/rate-limit-rules";
import { createPracticeUser } from "../support/practice-user";
import { submitPassage } from "../support/test-user";
import { setUpTestServer } from "../support/vitest-server";

const { server } = await setUpTestServer();
const { api, passage, sentence } = await createPracticeUser(server);
const userWithoutPassages = await server.createUser();

const CAPPED_CALLS = {
  creation: () => submitPassage(userWithoutPassages.api, { generate: false }),
  scoring: () =>
    api.scoreTranslation({
      params: passage,
      body: { id: randomUUID(), sentenceId: sentence.id, userText: "Annibale partì" },
    }),
  tutor: () =>
    api.askTutor(
      { params: sentence, body: { id: randomUUID(), text: "Perché?" } },
      { onDelta() {} },
    ),
  quiz: () => api.startQuiz({ params: passage, body: { id: randomUUID() } }),
};

test.each(Object.entries(CAPPED_CALLS))(
  "a request past the %s cap is rate limited",
  async (ruleName, sendRequest) => {
    const rule = RATE_LIMIT_RULES[ruleName];
    const { maxCount } = rule;
    onTestFinished(() => void Object.assign(rule, { maxCount }));
    rule.maxCount = 1;

    await sendRequest();
    await expect(sendRequest()).rejects.toMatchObject({ code: "rate_limited" });
  },
);
