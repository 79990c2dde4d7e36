import { randomUUID } from "node:crypto";
import { eq } from "drizzle-orm";
import { describe, expect, test } from "vitest";
import { createPracticeUser } from "../../../test/support/practice-user";
import { setUpTestServer } from "../../../test/support/vitest-server";
import { users } from "../db/schema";

const { server } = await setUpTestServer();
const { id: userId, api, passage, sentence } = await createPracticeUser(server);
const run = await api.startQuiz({ params: passage, body: { id: randomUUID() } });

const PAID_CALLS = {
  askTutor: () =>
    api.askTutor(
      { params: sentence, body: { id: randomUUID(), text: "Perché?" } },
      { onDelta() {} },
    ),
  startQuiz: () => api.startQuiz({ params: passage, body: { id: randomUUID() } }),
  answerQuiz: () => api.answerQuiz({ params: run, body: { itemIndex: 0, answer: "soggetto" } }),
};

describe.each([
  ["the free plan", { plan: "free", planExpiresAt: null }],
  ["an expired Plus plan", { plan: "plus", planExpiresAt: new Date(0) }],
])("with %s", (_description, plan) => {
  test.each(Object.entries(PAID_CALLS))("%s requires Plus", async (_name, sendRequest) => {
    await server.context.database.update(users).set(plan).where(eq(users.id, userId));
    await expect(sendRequest()).rejects.toMatchObject({ code: "plus_required" });
  });
});
