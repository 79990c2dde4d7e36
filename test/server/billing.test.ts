import { randomUUID } from "node:crypto";
import { expect, onTestFinished, test } from "vitest";
import { startTestServer } from "../support/test-server";
import { advanceClock, setUpTestServer } from "../support/vitest-server";

const { server } = await setUpTestServer();

function createPurchase(days: number) {
  const expiresAt = new Date(Date.now() + days * 24 * 60 * 60_000).toISOString();
  return {
    expiresAt,
    body: { receipt: JSON.stringify({ transactionId: randomUUID(), expiresAt }) },
  };
}

test("a verified receipt grants Plus until it expires", async () => {
  const { api } = await server.createUser();
  const { body, expiresAt } = createPurchase(30);
  expect(await api.syncBilling({ body })).toMatchObject({
    plan: "plus",
    planExpiresAt: expiresAt,
    usage: { limit: null },
  });
  advanceClock({ days: 30 });
  expect(await api.getAccount()).toMatchObject({ plan: "free", usage: { limit: 4 } });
});

test("restoring a shorter subscription does not shorten the plan", async () => {
  const { api } = await server.createUser();
  const annual = createPurchase(365);
  await api.syncBilling({ body: annual.body });
  const account = await api.syncBilling({ body: createPurchase(30).body });
  expect(account.planExpiresAt).toBe(annual.expiresAt);
});

test("one transaction serves one account", async () => {
  const [buyer, classmate] = [await server.createUser(), await server.createUser()];
  const { body } = createPurchase(30);
  await buyer.api.syncBilling({ body });
  await expect(classmate.api.syncBilling({ body })).rejects.toMatchObject({ code: "conflict" });
  await expect(buyer.api.syncBilling({ body })).resolves.toMatchObject({ plan: "plus" });
});

test("a receipt that the verifier rejects is refused", async () => {
  const { api } = await server.createUser();
  await expect(api.syncBilling({ body: { receipt: "plus" } })).rejects.toMatchObject({
    code: "invalid_receipt",
  });
});

test("a server without a verifier grants nothing", async () => {
  const serverWithoutVerifier = await startTestServer({ receiptVerifier: null });
  onTestFinished(() => serverWithoutVerifier.close());
  const { api } = await serverWithoutVerifier.createUser();
  await expect(api.syncBilling({ body: createPurchase(30).body })).rejects.toMatchObject({
    code: "unavailable",
  });
  expect((await api.getAccount()).plan).toBe("free");
});
