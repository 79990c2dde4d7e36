import type { Page } from "@playwright/test";
import { SAMPLE_TEXTS } from "../../dev/samples";
import { expectAccessible } from "./support/accessibility";
import { expect, setServerSwitches, test } from "./support/fixtures";
import { getButton } from "./support/locators";
import { createReadyPassage, signIn, type Student } from "./support/student";

function getSentence(page: Page, number: number) {
  return page.getByRole("group", { name: `Frase ${number}`, exact: true });
}

function getSheet(page: Page) {
  return page.getByRole("dialog", { name: "Analisi" });
}

/** The label of a field of the sheet, followed by its value. */
function getField(page: Page, label: string) {
  return getSheet(page).getByText(label, { exact: true }).locator("..");
}

async function openSample(
  page: Page,
  student: Student,
  { name = "nepos-hannibal", path = "" } = {},
) {
  const passage = await createReadyPassage(
    student,
    SAMPLE_TEXTS.find((sample) => sample.name === name),
  );
  await signIn(page, student);
  await page.goto(`/passage/${passage.id}${path}`);
  return passage;
}

async function openDraft(page: Page, student: Student, sourceText: string) {
  const { id } = await student.api.createPassage({ body: { language: "la", sourceText } });
  await signIn(page, student);
  await page.goto(`/passage/${id}`);
}

async function chooseMenuAction(page: Page, name: string) {
  await getButton(page, "Altre azioni").click();
  await getButton(page, name).click();
}

async function regeneratePassage(page: Page, student: Student, id: string) {
  await chooseMenuAction(page, "Rigenera");
  const response = page.waitForResponse(`**/passages/${id}/generate`);
  await getButton(page, "Rigenera").click();
  expect((await response).ok()).toBe(true);
  await expect
    .poll(async () => (await student.api.getPassage({ params: { id } })).status)
    .toBe("ready");
  await expect(page.getByRole("progressbar", { name: "Sto generando" })).toHaveCount(0);
  await page.reload();
}

test("check 4: a verb's sheet shows lemma, mood, tense and voice, and no case", async ({
  page,
  student,
}) => {
  await openSample(page, student);
  await getButton(page, "habuisset").click();

  await expect(getField(page, "Lemma")).toContainText("habeo");
  await expect(getField(page, "Modo")).toContainText("congiuntivo");
  await expect(getField(page, "Tempo")).toContainText("piuccheperfetto");
  await expect(getField(page, "Diatesi")).toContainText("attiva");
  await expect(getField(page, "Caso")).toHaveCount(0);
  await expectAccessible(page);
});

test("check 5: an ablative absolute is underlined, and tapping the underline names it", async ({
  page,
  student,
}) => {
  await openSample(page, student);
  const underline = getButton(page, "pugnata")
    .locator("..")
    .getByTestId("underline-ablativo_assoluto");
  await expect(underline.locator("div")).toHaveCSS("border-top-width", "2px");

  await underline.click();
  await expect(getSheet(page).getByRole("heading")).toHaveText("Ablativo assoluto");
  await expect(getSheet(page).getByText("hac pugna pugnata", { exact: true })).toBeVisible();
  await expectAccessible(page);
});

test("check 6: the toggle switches between sentences and whole text without a reload", async ({
  page,
  student,
}) => {
  const { sentences } = await openSample(page, student);
  await expect(getSentence(page, 1)).toBeVisible();
  let loadCount = 0;
  page.on("load", () => loadCount++);

  await page.getByRole("radio", { name: "Testo intero" }).click();
  await expect(
    page.getByText(`${sentences[0]!.translation} ${sentences[1]!.translation}`),
  ).toBeVisible();
  await expect(getSentence(page, 1)).toHaveCount(0);
  await expectAccessible(page);

  await page.getByRole("radio", { name: "Frasi" }).click();
  await expect(getSentence(page, 1)).toContainText(sentences[0]!.translation);
  expect(loadCount).toBe(0);
});

test("check 9: a model timeout fails the passage, uses no quota and offers a retry", async ({
  page,
  student,
}) => {
  await setServerSwitches({ timeout: true });
  await openDraft(page, student, `Puella ${Date.now()} rosas amat.`);
  await getButton(page, "Genera").click();
  await expect(page.getByRole("progressbar", { name: "Sto generando" })).toBeVisible();

  await expect(page.getByRole("alert")).toContainText("Analisi non riuscita, riprova");
  expect((await student.api.getAccount()).usage.count).toBe(0);
  await expectAccessible(page);

  await setServerSwitches({ timeout: false });
  await getButton(page, "Riprova").click();
  await expect(getButton(page, "Studia")).toBeVisible();
  expect((await student.api.getAccount()).usage.count).toBe(1);
});

test("a draft blocked by the quota is generated after a purchase", async ({ page, student }) => {
  for (const sample of SAMPLE_TEXTS.slice(0, 4)) await createReadyPassage(student, sample);
  await openDraft(page, student, "Agricola terram arat.");
  await getButton(page, "Genera").click();

  await getButton(page, "Attiva Plus").click();
  await expect(getButton(page, "Agricola")).toBeVisible();
});

test("a tapped word and its head stay above the sheet, where the head can be tapped", async ({
  page,
  student,
}) => {
  await openSample(page, student);
  const sentence = getSentence(page, 3);
  await getButton(sentence, "Capuam").click();

  const head = getButton(sentence, "reverteretur");
  await expect(getButton(getSheet(page), "reverteretur")).toBeInViewport();
  await expect(async () => {
    const [headBox, sheetBox] = [await head.boundingBox(), await getSheet(page).boundingBox()];
    expect(headBox!.y + headBox!.height).toBeLessThan(sheetBox!.y);
  }).toPass();

  await head.click();
  await expect(getField(page, "Modo")).toContainText("congiuntivo");
});

test("next word walks through both parts of a crasis", async ({ page, student }) => {
  await openSample(page, student, { name: "plato-socrates", path: "?sentence=1&token=0" });
  await expect(getField(page, "Lemma")).toContainText("καί");

  await getButton(page, "Parola successiva").click();
  await expect(getField(page, "Lemma")).toContainText("ἔπειτα");
});

test("the inflection table opens offline with the form of the text marked", async ({
  page,
  student,
}) => {
  await openSample(page, student);
  await getButton(page, "habuisset").click();
  await page.context().setOffline(true);
  await getButton(page, "Tabella").click();

  await expect(page.getByLabel("habuisset, la forma del testo")).toBeInViewport();
  await expect(page.getByRole("cell", { name: "habuissemus" })).toBeVisible();
  await expectAccessible(page);
});

test("a word's correction survives regeneration and can be undone", async ({ page, student }) => {
  const { id } = await openSample(page, student);
  await getButton(page, "urbi").click();
  await getButton(page, "Correggi").click();
  await getButton(page, "Caso: dativo").click();
  await page.getByRole("radio", { name: "locativo" }).click();
  await expectAccessible(page);
  await getButton(page, "Salva").click();
  await expect(getField(page, "Caso")).toContainText("locativo");

  await regeneratePassage(page, student, id);
  await getButton(page, "urbi, corretta da te").click();
  await expect(getField(page, "Caso")).toContainText("locativo");

  await getButton(page, "Annulla la correzione").click();
  await expect(getField(page, "Caso")).toContainText("dativo");
});

test("a translation's correction survives regeneration and can be undone", async ({
  page,
  student,
}) => {
  const { id, sentences } = await openSample(page, student);
  const sentence = getSentence(page, 1);
  await getButton(sentence, "Correggi la traduzione").click();
  await page.getByLabel("La tua traduzione").fill("Annibale marciò su Roma.");
  await expectAccessible(page);
  await getButton(page, "Salva").click();

  await regeneratePassage(page, student, id);
  await expect(sentence).toContainText(/corretta da te\s*Annibale marciò su Roma/);

  await getButton(sentence, "Correggi la traduzione").click();
  await getButton(page, "Torna alla traduzione generata").click();
  await expect(sentence).toContainText(sentences[0]!.translation);
});

test("an unsaved correction survives leaving the screen", async ({ page, student }) => {
  await openSample(page, student);
  await getButton(getSentence(page, 1), "Correggi la traduzione").click();
  await page.getByLabel("La tua traduzione").fill("Annibale, combattuta");
  await getButton(page, "Indietro").click();

  await getButton(getSentence(page, 1), "Correggi la traduzione").click();
  await expect(page.getByLabel("La tua traduzione")).toHaveValue("Annibale, combattuta");
});

test("the steps reach the translation one at a time", async ({ page, student }) => {
  const { sentences } = await openSample(page, student);
  await getButton(getSentence(page, 1), "Passo per passo").click();
  await expect(page.getByRole("group", { name: "Verbi" })).toContainText("profectus est");

  const lastStep = page.getByRole("group", { name: "In buon italiano" });
  for (let number = 2; number <= 7; number++) {
    await expect(lastStep).toHaveCount(0);
    await getButton(page, `Avanti (${number}/7)`).click();
  }
  await expect(lastStep).toContainText(sentences[0]!.translation);
  await expect(lastStep).toBeInViewport();
  await expectAccessible(page);
});

test("a sentence's table has one row for a compound form", async ({ page, student }) => {
  await openSample(page, student, { path: "/steps?sentence=0" });
  await page.getByRole("radio", { name: "Tabella" }).click();

  await expect(page.getByRole("row", { name: /^profectus est/ })).toContainText(
    "indicativo perfetto deponente",
  );
  await expectAccessible(page);
});

test("a lemma of the vocabulary opens at its word in the text", async ({ page, student }) => {
  await openSample(page, student);
  await getButton(page, "Vocabolario").click();
  await expectAccessible(page);

  await getButton(page, /^mons, montis/).click();
  await expect(getSheet(page).getByRole("heading", { name: "montibus" })).toBeVisible();
});

test("a passage reopens at the sentence where the student left it", async ({ page, student }) => {
  const { title } = await openSample(page, student, { path: "?sentence=3" });
  await expect(getSentence(page, 4)).toBeInViewport();
  await expectAccessible(page);
  await getButton(page, "Indietro").click();

  await page.getByText(title).click();
  await expect(getSentence(page, 4)).toBeInViewport();
  await expect(getSentence(page, 1)).not.toBeInViewport();
});

test("a passage opened far into its text shows the earlier sentences on request", async ({
  page,
  student,
}) => {
  const sourceText = SAMPLE_TEXTS.slice(0, 2)
    .map((sample) => sample.sourceText)
    .join(" ");
  const { id } = await createReadyPassage(student, { ...SAMPLE_TEXTS[0]!, sourceText });
  await signIn(page, student);
  await page.goto(`/passage/${id}?sentence=8`);
  await expect(getSentence(page, 9)).toBeInViewport();

  await getButton(page, "Mostra le 8 frasi precedenti").click();
  await expect(getSentence(page, 1)).toBeInViewport();
});

test("on a tablet the translation stands beside its sentence", async ({ page, student }) => {
  await page.setViewportSize({ width: 820, height: 1180 });
  const { sentences } = await openSample(page, student);

  const wordBox = (await getButton(page, "Hannibal").boundingBox())!;
  const translationBox = (await page.getByText(sentences[0]!.translation).boundingBox())!;
  expect(translationBox.y).toBeLessThan(wordBox.y + wordBox.height);
});

test("deleting a passage from its menu returns to an empty library", async ({ page, student }) => {
  await openSample(page, student);
  await chooseMenuAction(page, "Elimina");
  await getButton(page, "Elimina").click();

  await expect(page.getByText("Nessuna versione: fotografa la prima")).toBeVisible();
});
