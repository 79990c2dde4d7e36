import type { Page } from "@playwright/test";
import { SAMPLE_TEXTS } from "../../dev/samples";
import { expectAccessible } from "./support/accessibility";
import { expect, test } from "./support/fixtures";
import { createReadyPassage, grantPlus, signIn, type Student } from "./support/student";

async function clickButton(page: Page, name: string | RegExp) {
  await page.getByRole("button", { name }).first().click();
}

async function openPassage(page: Page, student: Student, sample = SAMPLE_TEXTS[0]) {
  const passage = await createReadyPassage(student, sample);
  await signIn(page, student);
  await page.getByText(passage.title).click();
  return passage;
}

async function submitTranslation(page: Page, text: string) {
  await page.getByLabel("La tua traduzione").fill(text);
  await clickButton(page, /^Correggi$/);
  return Number(await page.getByRole("heading", { name: /^Punteggio/ }).textContent());
}

test("check 7: an empty translation is blocked, and a wrong one scores below 50 with an issue", async ({
  page,
  student,
}) => {
  await openPassage(page, student);
  await clickButton(page, "Studia");
  await page.getByLabel("La tua traduzione").fill("   ");
  await expect(page.getByRole("button", { name: /^Correggi$/ })).toBeDisabled();

  expect(await submitTranslation(page, "Annibale mangia una pizza al mare")).toBeLessThan(50);
  await expect(page.getByRole("listitem").first()).toContainText("lessico");
  await expectAccessible(page);
});

test("a study session ends with the average of its sentences", async ({ page, student }) => {
  const { sentences } = await openPassage(page, student);
  await clickButton(page, "Studia");
  for (const { translation } of sentences) {
    await submitTranslation(page, translation);
    await clickButton(page, /Avanti|Riepilogo/);
  }
  await expect(page.getByRole("dialog")).toContainText("100/100");
  await expectAccessible(page);
});

test("a study session resumes at its sentence with the typed text", async ({ page, student }) => {
  await openPassage(page, student);
  await clickButton(page, "Studia");
  await page.getByRole("tab", { name: "Frase 2" }).click();
  await page.getByLabel("La tua traduzione").fill("Si fermò sui");
  await clickButton(page, "Indietro");
  await clickButton(page, "Studia");
  await expect(page.getByLabel("La tua traduzione")).toHaveValue("Si fermò sui");
});

test("check 8: Tutor opens the paywall, and after a purchase the tutor of that sentence", async ({
  page,
  student,
}) => {
  const { sentences } = await openPassage(page, student);
  await page.getByRole("button", { name: /Tutor/ }).nth(1).click();
  await expect(page.getByRole("heading", { name: "Chiosa Plus" })).toBeVisible();
  await clickButton(page, "Attiva Plus");

  await expect(page.getByRole("heading", { name: "Tutor · frase 2" })).toBeVisible();
  await expect(page.getByText(sentences[1].original).filter({ visible: true })).toBeVisible();
});

test("a tutor's answer stays readable offline", async ({ page, context, student }) => {
  await grantPlus(student);
  await openPassage(page, student);
  await clickButton(page, /Tutor/);
  await page.getByLabel("La tua domanda").fill("Perché Romam è senza preposizione?");
  await clickButton(page, "Invia");
  await expect(page.getByText(/moto a luogo/)).toBeVisible();
  await expect(page.getByRole("button", { name: "Invia" })).toBeVisible();
  await expectAccessible(page);

  await clickButton(page, "Indietro");
  await context.setOffline(true);
  await clickButton(page, /Tutor/);
  await expect(page.getByText(/moto a luogo/)).toBeVisible();
  await expect(page.getByText("Serve la connessione").filter({ visible: true })).toBeVisible();
});

test("an oral quiz marks five answers and saves its score", async ({ page, student }) => {
  await grantPlus(student);
  await openPassage(page, student);
  await clickButton(page, "Interrogazione");
  await clickButton(page, "Inizia");
  for (let index = 0; index < 5; index++) {
    await page.getByLabel("La tua risposta").fill("boh");
    await clickButton(page, "Rispondi");
    await expect(page.getByText("Sbagliato")).toBeVisible();
    if (index === 0) await expectAccessible(page);
    await clickButton(page, /Avanti|Risultato/);
  }
  await clickButton(page, /^Fine$/);
  await expect(page.getByText("Interrogazioni precedenti")).toBeVisible();
  await expect(page.getByRole("button", { name: /0\/5/ })).toBeVisible();
});

test("check 11: a Plus student exports a PDF with the original, the translation and the analysis", async ({
  page,
  context,
  student,
}) => {
  // In a browser the print dialog stands in for the share sheet.
  const printedDocuments: string[] = [];
  await page.exposeFunction("recordPrint", (html: string) => printedDocuments.push(html));
  await page.addInitScript("window.print = () => top.recordPrint(frameElement.srcdoc)");
  await grantPlus(student);
  const { sentences } = await openPassage(page, student, SAMPLE_TEXTS.at(-1));
  await clickButton(page, "Altre azioni");
  await clickButton(page, /Esporta PDF/);
  await expect.poll(() => printedDocuments.length).toBe(1);

  const printPage = await context.newPage();
  await printPage.setContent(printedDocuments[0]);
  await expect(printPage.getByRole("cell", { name: sentences[0].original })).toBeVisible();
  await expect(printPage.getByRole("cell", { name: sentences[0].translation })).toBeVisible();
  await expect(printPage.getByText("Analisi grammaticale")).toHaveCount(sentences.length);
  const pdf = await printPage.pdf({
    preferCSSPageSize: true,
    path: test.info().outputPath("passage.pdf"),
  });
  const fontNames = pdf.toString("latin1").match(/(?<=\/FontName \/[A-Z]+\+)[A-Za-z]+/g);
  expect(new Set(fontNames)).toEqual(new Set(["Literata"]));
});
