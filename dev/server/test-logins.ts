const PASSWORD = "versione";

export const TEST_LOGINS = [
  { name: "empty", email: "vuoto@chiosa.test", password: PASSWORD, description: "empty library" },
  {
    name: "samples",
    email: "esempi@chiosa.test",
    password: PASSWORD,
    description: "sample passages",
  },
  { name: "quota", email: "limite@chiosa.test", password: PASSWORD, description: "quota used up" },
  {
    name: "plus",
    email: "plus@chiosa.test",
    password: PASSWORD,
    description: "Plus, sample passages",
  },
] as const;

export type TestLogin = (typeof TEST_LOGINS)[number];
