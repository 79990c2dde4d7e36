import { expect, test } from "vitest";
import { createUniqueEmail, submitPassage } from "../support/test-user";
import { setUpTestServer } from "../support/vitest-server";

const { server } = await setUpTestServer({ environment: { LOG_LEVEL: "debug" } });

test("signing up logs no address, token or password", async () => {
  const email = createUniqueEmail();
  const password = "rosa rosae rosae";
  await server.publicApi.sendMagicLink({ body: { email } });
  const { link, linkToken } = server.inbox.getLastSignInMail(email);
  await fetch(`${server.url}${link.pathname}${link.search}`);
  await fetch(`${server.url}/mistyped${link.search}`);
  const { token } = await server.publicApi.verifyLink({ body: { linkToken } });
  await server.createApi(token).setPassword({ body: { password } });

  const log = server.logLines.join("");
  expect(log).toContain("/auth/password");
  for (const secret of [email, linkToken, token, password]) expect(log).not.toContain(secret);
});

test("a failed query logs its SQL and constraint but not the passage", async () => {
  const { api } = await server.createUser();
  await server.context.database.$client.query(
    "alter table passages add constraint always_fails check (false)",
  );
  const sourceText = "Puella rosam amat,\n    at nauta aquam portat.";
  await expect(submitPassage(api, { sourceText })).rejects.toMatchObject({ code: "internal" });

  const log = server.logLines.join("");
  expect(log).toMatch(/insert into.*always_fails/);
  expect(log).not.toMatch(/Puella|nauta/);
});
