import { randomUUID } from "node:crypto";
import { expect, type Page } from "@playwright/test";
import { createHttpApi } from "@/lib/services/http-api";
import { SAMPLE_TEXTS } from "../../../dev/samples";
import { API_URL } from "./addresses";
import { takeSignInMail } from "./inbox";

export type Student = Awaited<ReturnType<typeof createStudent>>;

export function createEmail() {
  return `studente-${randomUUID().slice(0, 8)}@example.com`;
}

/** Signs up through the API and the inbox. */
export async function createStudent() {
  const email = createEmail();
  const password = randomUUID();
  const publicApi = createHttpApi(API_URL, null);
  await publicApi.sendMagicLink({ body: { email } });
  const { code } = await takeSignInMail(email);
  const { token } = await publicApi.verifyCode({ body: { email, code } });
  const api = createHttpApi(API_URL, token);
  await api.setPassword({ body: { password } });
  return { email, password, api };
}

export async function submitCredentials(
  page: Page,
  { email, password }: { email: string; password: string },
) {
  await page.getByLabel("Email", { exact: true }).fill(email);
  await page.getByLabel("Password", { exact: true }).fill(password);
  await page.getByRole("button", { name: "Accedi" }).click();
}

/** Ends on Library. */
export async function signIn(page: Page, credentials: { email: string; password: string }) {
  await page.goto("/");
  await submitCredentials(page, credentials);
  await expect(page.getByRole("tab", { name: "Libreria" })).toBeVisible();
}

export async function createReadyPassage(
  { api }: Student,
  {
    title,
    author,
    language,
    sourceText,
  }: Omit<(typeof SAMPLE_TEXTS)[number], "name"> = SAMPLE_TEXTS[0]!,
) {
  const { id } = await api.createPassage({
    body: { title, author, language, sourceText, generate: true },
  });
  const getPassage = () => api.getPassage({ params: { id } });
  await expect.poll(async () => (await getPassage()).status).toBe("ready");
  return getPassage();
}

export async function grantPlus({ api }: Student) {
  const receipt = JSON.stringify({
    transactionId: randomUUID(),
    expiresAt: new Date(Date.now() + 86_400_000).toISOString(),
  });
  await api.syncBilling({ body: { receipt } });
}
