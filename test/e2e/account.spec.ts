import type { Page } from "@playwright/test";
import { expectAccessible } from "./support/accessibility";
import { expect, setServerSwitches, test, toggleDevSwitch } from "./support/fixtures";
import { takeSignInMail } from "./support/inbox";
import { createEmail, createReadyPassage, signIn, submitCredentials } from "./support/student";

const EMPTY_LIBRARY_MESSAGE = "Nessuna versione: fotografa la prima";

async function requestMail(page: Page, actionName: string, email: string) {
  await page.getByRole("button", { name: actionName }).click();
  await page.getByLabel("Email").fill(email);
  await page.getByRole("button", { name: "Invia il codice" }).click();
  return takeSignInMail(email);
}

async function completeMailFlow(page: Page, actionName: string, email: string, password: string) {
  const { code } = await requestMail(page, actionName, email);
  await page.getByLabel("Codice").fill(code);
  await page.getByRole("button", { name: "Conferma" }).click();
  await page.getByLabel("Nuova password").fill(password);
  await page.getByRole("button", { name: "Salva la password" }).click();
}

async function signOut(page: Page) {
  await page.getByRole("tab", { name: "Account" }).click();
  await page.getByRole("button", { name: "Esci" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Esci" }).click();
}

/** Every key of localStorage and IndexedDB, except those that belong to no account. */
async function listUserKeys(page: Page) {
  const { origins } = await page.context().storageState({ indexedDB: true });
  const keys = origins.flatMap(({ localStorage, indexedDB }) => [
    ...localStorage.map(({ name }) => name),
    ...indexedDB
      .flatMap(({ stores }) => stores)
      .flatMap(({ records }) => records)
      .map(({ key }) => key),
  ]);
  return keys.filter((key) => key !== "format-version" && !key.startsWith("device/"));
}

test("a new student signs up with a mailed code and returns with the password", async ({
  page,
}) => {
  const credentials = { email: createEmail(), password: "alea iacta est" };
  await page.goto("/");
  await completeMailFlow(page, "Crea un account", credentials.email, credentials.password);
  await signOut(page);
  await submitCredentials(page, credentials);
  await expect(page.getByText(EMPTY_LIBRARY_MESSAGE)).toBeVisible();
});

test("a mailed link leads to Library", async ({ page, student }) => {
  await page.goto("/");
  const { link } = await requestMail(page, "Entra con un link via email", student.email);
  await page.goto(link);
  await expect(page.getByText(EMPTY_LIBRARY_MESSAGE)).toBeVisible();
});

test("a password reset revokes the other sessions", async ({ page, student }) => {
  await page.goto("/");
  await completeMailFlow(page, "Password dimenticata?", student.email, "una nuova password");
  await expect(page.getByText(EMPTY_LIBRARY_MESSAGE)).toBeVisible();
  await expect(student.api.getAccount()).rejects.toMatchObject({ code: "unauthorized" });
});

test("a wrong password shows an inline error", async ({ page, student }) => {
  await page.goto("/");
  await submitCredentials(page, { email: student.email, password: "sbagliata" });
  await expect(page.getByRole("alert")).toContainText(/password/i);
  await expectAccessible(page);
});

test("a 401 returns to sign-in and keeps the library on the device", async ({ page, student }) => {
  const passage = await createReadyPassage(student);
  await signIn(page, student);
  await expect.poll(() => listUserKeys(page)).toContainEqual(expect.stringContaining(passage.id));
  await setServerSwitches({ unauthorized: true });
  await page.reload();
  await expect(page.getByRole("alert")).toContainText("La sessione è scaduta");
  expect(await listUserKeys(page)).toContainEqual(expect.stringContaining(passage.id));
});

test("a refused purchase stays on the paywall, and the next one activates Plus", async ({
  page,
  student,
}) => {
  await signIn(page, student);
  await page.getByRole("tab", { name: "Account" }).click();
  await page.getByRole("button", { name: "Scopri Plus" }).click();
  await toggleDevSwitch(page, "Billing: refuse");
  await page.getByRole("button", { name: "Attiva Plus" }).click();
  await expect(page.getByRole("alert")).toContainText("rifiutato");
  await expectAccessible(page);
  await toggleDevSwitch(page, "Billing: refuse");
  await page.getByRole("button", { name: "Attiva Plus" }).click();
  await expect(page.getByText(/Scadenza/)).toBeVisible();
});

test("Account and its pages are accessible", async ({ page, student }) => {
  await signIn(page, student);
  await page.getByRole("tab", { name: "Account" }).click();
  for (const name of [
    "Tema e dimensione del testo",
    "Cambia password",
    "Dove vanno i tuoi dati",
    "Licenze di terze parti",
  ]) {
    await page.getByRole("button", { name }).click();
    await expect(page.getByRole("heading", { name })).toBeVisible();
    await expectAccessible(page);
    await page.getByRole("button", { name: "Indietro" }).click();
  }
  await expectAccessible(page);
});

test("check 12: deleting the account empties the device and the library of a new sign-up", async ({
  page,
  student,
}) => {
  const passage = await createReadyPassage(student);
  await signIn(page, student);
  await expect.poll(() => listUserKeys(page)).toContainEqual(expect.stringContaining(passage.id));

  await page.getByRole("tab", { name: "Account" }).click();
  await page.getByRole("button", { name: "Elimina account" }).click();
  await page.getByRole("button", { name: "Elimina tutto" }).click();
  await expect(page.getByRole("button", { name: "Accedi" })).toBeVisible();
  expect(await listUserKeys(page)).toEqual([]);

  await completeMailFlow(page, "Crea un account", student.email, student.password);
  await expect(page.getByText(EMPTY_LIBRARY_MESSAGE)).toBeVisible();
});

test("deleting the account elsewhere wipes this device", async ({ page, student }) => {
  await signIn(page, student);
  await student.api.deleteAccount();
  await page.reload();
  await expect(page.getByText(/Questo account è stato eliminato/)).toBeVisible();
  expect(await listUserKeys(page)).toEqual([]);
});
