import { expect, test } from "vitest";
import { createUniqueEmail } from "../support/test-user";
import { advanceClock, setUpTestServer } from "../support/vitest-server";

const { server } = await setUpTestServer();
const PASSWORD = "perché studio";
const NEW_PASSWORD = "rosa rosae rosae";

function signIn(email: string, password: string) {
  return server.publicApi.signIn({ body: { email, password } });
}

async function createUserWithPassword() {
  const user = await server.createUser();
  await user.api.setPassword({ body: { password: PASSWORD } });
  return user;
}

async function signInByMail(email: string) {
  await server.publicApi.sendMagicLink({ body: { email } });
  const { linkToken } = server.inbox.getLastSignInMail(email);
  return server.createApi((await server.publicApi.verifyLink({ body: { linkToken } })).token);
}

test("a password signs in however its accents are encoded", async () => {
  const { id, email } = await createUserWithPassword();
  expect((await signIn(email, PASSWORD.normalize("NFD"))).account).toMatchObject({
    id,
    hasPassword: true,
  });
});

test("a wrong password and an unknown address get the same answer", async () => {
  const { email } = await createUserWithPassword();
  const expected = { code: "invalid_credentials", message: "Email o password non corrette" };
  await expect(signIn(email, "wrong")).rejects.toMatchObject(expected);
  await expect(signIn(createUniqueEmail(), "wrong")).rejects.toMatchObject(expected);
});

test("ten wrong passwords block that email but not a classmate", async () => {
  const [user, classmate] = [await createUserWithPassword(), await createUserWithPassword()];
  await Promise.allSettled(Array.from({ length: 10 }, () => signIn(user.email, "wrong")));
  await expect(signIn(user.email, PASSWORD)).rejects.toMatchObject({ code: "rate_limited" });
  await expect(signIn(classmate.email, PASSWORD)).resolves.toHaveProperty("token");
});

test("successful sign-ins do not count towards the limit", async () => {
  const { email } = await createUserWithPassword();
  for (let count = 0; count < 10; count++) await signIn(email, PASSWORD);
  await expect(signIn(email, PASSWORD)).resolves.toHaveProperty("token");
});

test.each([undefined, "wrong"])(
  "a password change is refused with currentPassword %s",
  async (currentPassword) => {
    const { api } = await createUserWithPassword();
    await expect(
      api.setPassword({ body: { password: NEW_PASSWORD, currentPassword } }),
    ).rejects.toMatchObject({ code: "invalid_credentials" });
  },
);

test("a new password revokes the other sessions only", async () => {
  const { email, api } = await createUserWithPassword();
  const otherApi = server.createApi((await signIn(email, PASSWORD)).token);
  await api.setPassword({ body: { password: NEW_PASSWORD, currentPassword: PASSWORD } });
  await expect(otherApi.getAccount()).rejects.toMatchObject({ code: "unauthorized" });
  await expect(api.getAccount()).resolves.toMatchObject({ email });
});

test("a sign-in by mail replaces a lost password", async () => {
  const { email } = await createUserWithPassword();
  const api = await signInByMail(email);
  await api.setPassword({ body: { password: NEW_PASSWORD } });
  await expect(signIn(email, NEW_PASSWORD)).resolves.toHaveProperty("token");
});

test("an old sign-in by mail needs the current password", async () => {
  const api = await signInByMail((await createUserWithPassword()).email);
  advanceClock({ minutes: 16 });
  await expect(api.setPassword({ body: { password: NEW_PASSWORD } })).rejects.toMatchObject({
    code: "invalid_credentials",
  });
});

test("signing out revokes the token", async () => {
  const { api } = await server.createUser();
  await api.signOut();
  await expect(api.getAccount()).rejects.toMatchObject({ code: "unauthorized" });
});

test("a session expires 120 days after its last use", async () => {
  const { api } = await server.createUser();
  for (const days of [119, 119]) {
    advanceClock({ days });
    await api.getAccount();
  }
  advanceClock({ days: 121 });
  await expect(api.getAccount()).rejects.toMatchObject({ code: "unauthorized" });
});
