import { ModelError } from "@chiosa/server/model/model";
import { expect, test, vi } from "vitest";
import {
  generateTestPassage,
  submitPassage,
  waitForGeneration,
  type TestUser,
} from "../support/test-user";
import { setUpTestServer } from "../support/vitest-server";

const { server, model } = await setUpTestServer();
const QUOTA_EXCEEDED = { code: "quota_exceeded" };

function generateFourPassages({ api }: TestUser) {
  return Promise.all(Array.from({ length: 4 }, () => generateTestPassage(api)));
}

test("a fifth passage is refused and not created", async () => {
  const user = await server.createUser();
  await generateFourPassages(user);
  await expect(submitPassage(user.api)).rejects.toMatchObject(QUOTA_EXCEEDED);
  expect((await user.api.listChanges({ query: { since: 0 } })).passages).toHaveLength(4);
});

test("with the quota used up, a draft is saved but not generated", async () => {
  const user = await server.createUser();
  await generateFourPassages(user);
  const { id } = await submitPassage(user.api, { generate: false });
  await expect(user.api.generatePassage({ params: { id } })).rejects.toMatchObject(QUOTA_EXCEEDED);
  expect((await user.api.getPassage({ params: { id } })).status).toBe("draft");
});

test("a failure releases its reservation", async () => {
  const user = await server.createUser();
  model.override(new ModelError("refused", "The model refused"));
  await generateFourPassages(user);
  model.reset();
  expect((await generateTestPassage(user.api)).status).toBe("ready");
});

test("deleting a passage refunds nothing", async () => {
  const { api } = await server.createUser();
  const { id } = await generateTestPassage(api);
  await api.deletePassage({ params: { id } });
  expect((await api.getAccount()).usage.count).toBe(1);
});

test("Plus has no weekly limit", async () => {
  const user = await server.createUser({ isPlus: true });
  await generateFourPassages(user);
  expect((await generateTestPassage(user.api)).status).toBe("ready");
});

test.each([
  ["New Year", "2027-01-03T23:00:00.000Z", "2026-W53", "2027-W01"],
  ["the start of summer time", "2027-03-28T22:00:00.000Z", "2027-W12", "2027-W13"],
  ["the end of summer time", "2027-10-31T23:00:00.000Z", "2027-W43", "2027-W44"],
])("the quota resets at midnight in Rome after %s", async (_name, resetsAt, week, nextWeek) => {
  vi.setSystemTime(Date.parse(resetsAt) - 1);
  const user = await server.createUser();
  await generateFourPassages(user);
  expect((await user.api.getAccount()).usage).toEqual({ week, count: 4, limit: 4, resetsAt });
  await expect(submitPassage(user.api)).rejects.toMatchObject(QUOTA_EXCEEDED);

  vi.setSystemTime(resetsAt);
  expect((await generateTestPassage(user.api)).countedWeek).toBe(nextWeek);
});

test("a passage counts in the week in which it becomes ready", async () => {
  vi.setSystemTime("2027-01-03T22:59:59Z");
  const { api } = await server.createUser();
  model.pause();
  const { id } = await submitPassage(api);
  vi.setSystemTime("2027-01-03T23:00:01Z");
  model.reset();
  expect((await waitForGeneration(api, id)).countedWeek).toBe("2027-W01");
});
