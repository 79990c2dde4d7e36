import { deleteExpiredRows } from "@chiosa/server/db/cleanup";
import { expect, onTestFinished, test } from "vitest";
import { findTablesContaining } from "../support/test-database";
import { startTestServer } from "../support/test-server";
import { createUniqueEmail } from "../support/test-user";
import { advanceClock, setUpTestServer } from "../support/vitest-server";

const { server } = await setUpTestServer();
const { publicApi } = server;
const INVALID_CODE = { code: "invalid_code" };

async function requestMail(email = createUniqueEmail()) {
  await publicApi.sendMagicLink({ body: { email } });
  return { email, ...server.inbox.getLastSignInMail(email) };
}

function verifyCode(email: string, code: string) {
  return publicApi.verifyCode({ body: { email, code } });
}

function verifyLink(linkToken: string) {
  return publicApi.verifyLink({ body: { linkToken } });
}

async function sendWrongCodes(email: string, code: string, count: number) {
  const wrongCode = code === "000000" ? "111111" : "000000";
  await Promise.allSettled(Array.from({ length: count }, () => verifyCode(email, wrongCode)));
}

test("a mailed code creates the account and signs in", async () => {
  const { email, code } = await requestMail();
  const { token } = await verifyCode(email, code);
  expect(await server.createApi(token).getAccount()).toMatchObject({
    email,
    hasPassword: false,
    plan: "free",
    usage: { count: 0, limit: 4 },
  });
});

test("a mailed link signs in to the existing account", async () => {
  const user = await server.createUser();
  const { linkToken } = await requestMail(user.email);
  expect((await verifyLink(linkToken)).account.id).toBe(user.id);
});

test("an address matches in any letter case", async () => {
  const { email, code } = await requestMail();
  expect((await verifyCode(` ${email.toUpperCase()} `, code)).account.email).toBe(email);
});

test("a GET of the link leads to the app and does not consume the token", async () => {
  const { link, linkToken } = await requestMail();
  const response = await fetch(`${server.url}${link.pathname}${link.search}`);
  expect(await response.text()).toContain(`href="chiosa://verify?token=${linkToken}"`);
  await expect(verifyLink(linkToken)).resolves.toHaveProperty("token");
});

test("markup in the link's token stays text", async () => {
  const response = await fetch(`${server.url}/verify?token=${encodeURIComponent('"><b>\r\n')}`);
  expect(await response.text()).toContain("token=%22%3E%3Cb%3E%0D%0A");
});

test("the code and the link sign in once between them", async () => {
  const { email, code, linkToken } = await requestMail();
  const results = await Promise.allSettled([
    verifyCode(email, code),
    verifyCode(email, code),
    verifyLink(linkToken),
    verifyLink(linkToken),
  ]);
  expect(results.filter(({ status }) => status === "fulfilled")).toHaveLength(1);
});

test("the code and the link expire after 10 minutes", async () => {
  const { email, code, linkToken } = await requestMail();
  advanceClock({ minutes: 10 });
  await expect(verifyCode(email, code)).rejects.toMatchObject(INVALID_CODE);
  await expect(verifyLink(linkToken)).rejects.toMatchObject(INVALID_CODE);
});

test("the right code is accepted at the fifth try", async () => {
  const { email, code } = await requestMail();
  await sendWrongCodes(email, code, 4);
  await expect(verifyCode(email, code)).resolves.toHaveProperty("token");
});

test("the right code is refused at the sixth try", async () => {
  const { email, code } = await requestMail();
  await sendWrongCodes(email, code, 5);
  await expect(verifyCode(email, code)).rejects.toMatchObject(INVALID_CODE);
});

test("link and session tokens are stored only as hashes", async () => {
  const { linkToken } = await requestMail();
  expect(await findTablesContaining(server.context.database, linkToken)).toEqual([]);
  const { token } = await verifyLink(linkToken);
  expect(await findTablesContaining(server.context.database, token)).toEqual([]);
});

test("cleanup deletes an address that never signed in", async () => {
  const { email } = await requestMail();
  advanceClock({ minutes: 11 });
  await deleteExpiredRows(server.context.database);
  expect(await findTablesContaining(server.context.database, email)).toEqual([]);
});

test("a sixth mail to one address waits for the next quarter of an hour", async () => {
  const email = createUniqueEmail();
  for (let count = 0; count < 5; count++) await requestMail(email);
  await expect(requestMail(email)).rejects.toMatchObject({ code: "rate_limited" });
  advanceClock({ minutes: 15 });
  await expect(requestMail(email)).resolves.toHaveProperty("code");
});

test("a class of 30 signs up at once from one IP address", async () => {
  const mails = await Promise.all(Array.from({ length: 30 }, () => requestMail()));
  const sessions = await Promise.all(mails.map(({ email, code }) => verifyCode(email, code)));
  expect(new Set(sessions.map(({ account }) => account.id)).size).toBe(30);
});

test("a mail server that is down gives a clear message and uses up no allowance", async () => {
  const serverWithoutMail = await startTestServer();
  onTestFinished(() => serverWithoutMail.close());
  await serverWithoutMail.inbox.close();
  const body = { email: createUniqueEmail() };
  for (let count = 0; count < 7; count++) {
    await expect(serverWithoutMail.publicApi.sendMagicLink({ body })).rejects.toMatchObject({
      code: "unavailable",
      message: expect.stringContaining("inviare l'email"),
    });
  }
});
