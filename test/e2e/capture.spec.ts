import type { Page } from "@playwright/test";
import { SAMPLE_TEXTS } from "../../dev/samples";
import { expectAccessible } from "./support/accessibility";
import { expect, test, toggleDevSwitch } from "./support/fixtures";
import { getButton } from "./support/locators";
import { createReadyPassage, signIn, type Student } from "./support/student";

const LATIN_PHOTO = "dev/samples/photos/caesar-gaul.jpg";
const GREEK_PHOTO = "dev/samples/photos/aesop-lion-mouse.jpg";
const SHORT_TEXT = "Puella rosam amat. Nauta insulam videt.";

const getTextField = (page: Page) => page.getByRole("textbox", { name: "Testo", exact: true });
const openCaptureTab = (page: Page) => page.getByRole("tab", { name: "Fotografa" }).click();

async function listPassages({ api }: Student) {
  return (await api.listChanges({ query: { since: 0 } })).passages;
}

async function pickPhoto(
  page: Page,
  file: Parameters<Page["setInputFiles"]>[1],
  buttonName = "Galleria",
) {
  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, buttonName).click();
  await (await fileChooser).setFiles(file);
}

async function typeText(page: Page, text: string) {
  await getButton(page, "Scrivi").click();
  await getTextField(page).fill(text);
}

async function exhaustQuota(student: Student) {
  for (const sample of SAMPLE_TEXTS.slice(0, 4)) await createReadyPassage(student, sample);
}

test.beforeEach(async ({ page, student }) => {
  await signIn(page, student);
  await openCaptureTab(page);
});

test("check 2: a Latin photo becomes a ready passage and counts as 1/4", async ({
  page,
  student,
}) => {
  await page.setViewportSize({ width: 900, height: 1100 });
  await expect(page.getByText("Versioni rimaste questa settimana: 4/4")).toBeVisible();
  await expectAccessible(page);

  await pickPhoto(page, LATIN_PHOTO);
  await expect(page.getByText("Sto leggendo il testo")).toBeVisible();
  await expect(getTextField(page)).toHaveValue(/^Gallia est omnis divisa in partes tres/);
  await expectAccessible(page);
  await getButton(page, "Traduci").click();

  await expect
    .poll(() => listPassages(student))
    .toMatchObject([{ status: "ready", language: "la" }]);
  const original = await getButton(page, "Gallia").first().boundingBox();
  const translation = await page.getByText(/divisa in tre parti/).boundingBox();
  expect(translation!.x).toBeGreaterThan(original!.x + original!.width);

  await getButton(page, "Indietro").click();
  await expect(page.getByText("Usate: 1/4")).toBeVisible();
  await expect(page.getByText("Versioni rimaste questa settimana: 3/4")).toBeVisible();
});

test("check 3: with the quota used up, the paywall opens and nothing is created", async ({
  page,
  student,
}) => {
  await exhaustQuota(student);
  await typeText(page, SHORT_TEXT);
  await getButton(page, "Traduci").click();

  await expect(getButton(page, "Attiva Plus")).toBeVisible();
  expect(await listPassages(student)).toHaveLength(4);
  await page.goBack();
  await expect(getTextField(page)).toHaveValue(SHORT_TEXT);
});

test("generation resumes after a purchase", async ({ page, student }) => {
  await exhaustQuota(student);
  await typeText(page, SHORT_TEXT);
  await getButton(page, "Traduci").click();
  await getButton(page, "Attiva Plus").click();

  await expect(page).toHaveURL(/\/passage\//);
  expect(await listPassages(student)).toHaveLength(5);
});

test("a Greek photo is read as Greek", async ({ page }) => {
  await pickPhoto(page, GREEK_PHOTO);
  await expect(getTextField(page)).toHaveValue(/^Λέοντος κοιμωμένου/);
  await expect(page.getByRole("radio", { name: "Greco" })).toBeChecked();
});

test("a sample photo from the dev chooser is read", async ({ page }) => {
  await getButton(page, "Scatta una foto").click();
  await page.getByRole("button", { name: "La Gallia e i suoi popoli" }).click();
  await expect(getTextField(page)).toHaveValue(/^Gallia est omnis divisa in partes tres/);
});

test("a correction survives leaving its line out and a restart", async ({ page }) => {
  await pickPhoto(page, LATIN_PHOTO);
  const correctedText = (await getTextField(page).inputValue()).replace("omnis", "tota");
  await getTextField(page).fill(correctedText);
  const firstLine = page.getByRole("checkbox", { name: /^Gallia est/ });

  await page.getByRole("button", { name: "Scegli le righe" }).click();
  await firstLine.click();
  await expect(getTextField(page)).not.toHaveValue(/^Gallia/);
  await expectAccessible(page);

  await page.reload();
  await page.getByRole("button", { name: "Scegli le righe" }).click();
  await firstLine.click();
  await expect(getTextField(page)).toHaveValue(correctedText);
});

test("a second photo continues the passage", async ({ page }) => {
  await pickPhoto(page, "dev/samples/photos/seneca-friendship.jpg");
  const firstText = await getTextField(page).inputValue();
  await getButton(page, "Aggiungi una foto").click();
  await pickPhoto(page, LATIN_PHOTO, "Scegli dalla galleria");
  await expect.poll(() => getTextField(page).inputValue()).toContain(`${firstText} Gallia est`);
});

test("the photo stays with the passage", async ({ page }) => {
  await pickPhoto(page, LATIN_PHOTO);
  await getButton(page, "Traduci").click();
  await getButton(page, "Altre azioni").click();
  await getButton(page, "Guarda la foto").click();
  await expect(page.getByRole("img", { name: "Foto 1 del testo" })).toBeVisible();
});

test("a tap enlarges the saved photo", async ({ page }) => {
  await pickPhoto(page, LATIN_PHOTO);
  await getButton(page, "Traduci").click();
  await getButton(page, "Altre azioni").click();
  await getButton(page, "Guarda la foto").click();
  const photo = getButton(page, "Foto 1 del testo");
  await photo.click();
  await expect
    .poll(async () => (await photo.boundingBox())!.width)
    .toBeGreaterThan(2 * page.viewportSize()!.width);
});

test("a file that is not an image is named as such", async ({ page }) => {
  await pickPhoto(page, {
    name: "versione.jpg",
    mimeType: "image/jpeg",
    buffer: Buffer.from("%PDF-1.7"),
  });
  await expect(page.getByText("Questo file non è un'immagine")).toBeVisible();
  await expectAccessible(page);
});

test("without camera permission, text is pasted and cleaned", async ({ page, context }) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  const pastedText = "Il campo dei Romani\n[1] Milites castra muni-\nverunt.¹\n(Cesare)";
  await page.evaluate((text) => navigator.clipboard.writeText(text), pastedText);
  await toggleDevSwitch(page, "Picker: permission denied");
  await getButton(page, "Scatta una foto").click();
  await getButton(page, "Incolla il testo").click();

  await expect(getTextField(page)).toHaveValue("Milites castra muniverunt.");
  await expect(page.getByLabel("Titolo (facoltativo)")).toHaveValue("Il campo dei Romani");
  await expect(page.getByLabel("Autore (facoltativo)")).toHaveValue("Cesare");
  await expect(page.getByText("Il campo dei Romani · (Cesare)")).toBeVisible();
});

test("the mismatch warning switches the language", async ({ page }) => {
  await typeText(page, "ὁ ἄνθρωπος λέγει.");
  await page.getByRole("radio", { name: "Latino" }).click();
  await expect(getButton(page, "Traduci")).toBeDisabled();
  await getButton(page, "Passa al greco").click();
  await expect(getButton(page, "Traduci")).toBeEnabled();
});

test("the Greek keys type at the caret", async ({ page }) => {
  await typeText(page, "ὁ λέγει.");
  for (const key of ["Home", "ArrowRight", "Space"]) await page.keyboard.press(key);
  for (const key of ["α", "Spirito dolce", "ν", "η", "Accento grave", "ρ"])
    await getButton(page, key).click();
  await expect(getTextField(page)).toHaveValue("ὁ ἀνὴρ λέγει.");
  await expectAccessible(page);
});

test("a long text is cut at a sentence and the rest becomes a draft", async ({ page, student }) => {
  const repeatText = (count: number) => `${SHORT_TEXT} `.repeat(count).trim();
  await typeText(page, repeatText(120));
  await getButton(page, "Taglia a fine frase").click();
  await getButton(page, "Taglia").click();

  await expect(getTextField(page)).toHaveValue(repeatText(100));
  await expect
    .poll(() => listPassages(student))
    .toMatchObject([{ status: "draft", sourceText: repeatText(20) }]);
});

test("a draft saved offline syncs without generating", async ({ page, context, student }) => {
  await typeText(page, SHORT_TEXT);
  await context.setOffline(true);
  await expect(getButton(page, "Traduci")).toBeDisabled();
  await expect(page.getByText("Serve la connessione", { exact: true }).last()).toBeVisible();
  await getButton(page, "Salva come bozza").click();
  await expect(page.getByText("Bozza salvata in Libreria")).toBeVisible();

  await context.setOffline(false);
  await expect.poll(() => listPassages(student)).toMatchObject([{ status: "draft" }]);
});

test("a duplicate opens the existing passage", async ({ page, student }) => {
  const passage = await createReadyPassage(student);
  await page.goto("/");
  await expect(page.getByText(passage.title)).toBeVisible();
  await openCaptureTab(page);
  await typeText(page, passage.sourceText);
  await getButton(page, "Traduci").click();
  await getButton(page, "Apri").click();

  await expect(page).toHaveURL(`/passage/${passage.id}`);
  expect(await listPassages(student)).toHaveLength(1);
});

test("trying first leads to the study session", async ({ page }) => {
  await typeText(page, SHORT_TEXT);
  await getButton(page, "Provo prima io").click();
  await expect(page).toHaveURL(/\/passage\/[\w-]+\/study$/);
});

test("editing a ready passage regenerates it without using quota", async ({ page, student }) => {
  const { id } = await createReadyPassage(student);
  await page.goto(`/passage/${id}/edit`);
  await getTextField(page).fill(SHORT_TEXT);
  await expectAccessible(page);
  await getButton(page, "Salva e rigenera").click();

  await expect
    .poll(() => listPassages(student))
    .toMatchObject([{ status: "ready", sourceText: SHORT_TEXT }]);
  expect((await student.api.getAccount()).usage.count).toBe(1);
});

test("an edited draft survives a restart and is then translated", async ({ page, student }) => {
  const body = { language: "la", sourceText: "Caesar venit." } as const;
  const { id } = await student.api.createPassage({ body });
  await page.goto(`/passage/${id}/edit`);
  await getTextField(page).fill(SHORT_TEXT);
  await expectAccessible(page);
  await page.reload();
  await getButton(page, "Traduci").click();

  await expect(page).toHaveURL(`/passage/${id}`);
  await expect
    .poll(() => listPassages(student))
    .toMatchObject([{ status: "ready", sourceText: SHORT_TEXT }]);
});
