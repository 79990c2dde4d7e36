import { readFile } from "node:fs/promises";
import type { Page } from "@playwright/test";
import { SAMPLE_TEXTS } from "../../dev/samples";
import { expectAccessible } from "./support/accessibility";
import { PORTS } from "./support/addresses";
import { expect, test } from "./support/fixtures";
import { getButton } from "./support/locators";
import { createReadyPassage, signIn, type Student } from "./support/student";

const findSample = (name: string) => SAMPLE_TEXTS.find((sample) => sample.name === name)!;
const HANNIBAL = findSample("nepos-hannibal");
const FABRICIUS = findSample("eutropius-fabricius");
const SOCRATES = findSample("plato-socrates");

const isApiUrl = ({ port }: URL) => port === PORTS.PORT;
const getRow = (page: Page, { title }: { title: string }) =>
  page.getByRole("link", { name: title });

/** Ends on Library, with the three samples downloaded and none of them opened. */
async function openFilledLibrary(page: Page, student: Student) {
  const passages = [];
  for (const sample of [HANNIBAL, FABRICIUS, SOCRATES]) {
    passages.push(await createReadyPassage(student, sample));
  }
  await signIn(page, student);
  await expect(page.getByRole("link", { name: "Pronta" })).toHaveCount(3);
  return passages;
}

async function chooseRowOption(page: Page, { title }: { title: string }, option: string) {
  await getButton(page, `Opzioni di ${title}`).click();
  await getButton(page, option).click();
}

async function fetchTitles({ api }: Student) {
  const { passages } = await api.listChanges({ query: { since: 0 } });
  return passages.map(({ title }) => title).sort();
}

test("check 1: a new account's library shows the empty message and the Capture button", async ({
  page,
  student,
}) => {
  await signIn(page, student);
  await expect(page.getByText("Nessuna versione: fotografa la prima")).toBeVisible();
  await expectAccessible(page);

  await getButton(page, "Fotografa una versione").click();
  await expect(page).toHaveURL("/capture");
});

test("check 10: in airplane mode a saved passage shows its analysis and the tutor needs the connection", async ({
  page,
  context,
  student,
}) => {
  const [passage] = await openFilledLibrary(page, student);
  await context.setOffline(true);
  await expect(page.getByText(/Sei offline/)).toBeVisible();
  const requestUrls: URL[] = [];
  page.on("request", (request) => requestUrls.push(new URL(request.url())));

  await getRow(page, HANNIBAL).click();
  await expect(page.getByText(passage!.sentences[0]!.translation)).toBeVisible();
  await getButton(page, "pugna").click();
  await expect(page.getByRole("dialog")).toContainText("Ablativo femminile singolare");
  await getButton(page, "Chiudi").click();
  await getButton(page, "Tutor").first().click();

  await expect(page.getByText("Serve la connessione")).toBeVisible();
  expect(requestUrls.filter(isApiUrl)).toEqual([]);
});

test("a lemma finds its form, and the result opens at that sentence", async ({ page, student }) => {
  await openFilledLibrary(page, student);
  await page.getByRole("searchbox").fill("fero");
  await expect(page.getByRole("link")).toHaveText([/dixisse fertur/]);
  await expectAccessible(page);

  await page.getByRole("link").click();
  await expect(getButton(page, "fertur")).toBeInViewport();
});

test("Greek is found in Latin letters", async ({ page, student }) => {
  await openFilledLibrary(page, student);
  await page.getByRole("searchbox").fill("anthropos");

  await expect(page.getByRole("link")).toHaveText([/ἀνθρώποις/]);
});

test("filters narrow the list until they are removed", async ({ page, student }) => {
  await openFilledLibrary(page, student);
  await chooseRowOption(page, HANNIBAL, "Aggiungi ai preferiti");
  await getButton(page, "Filtri").click();
  const sheet = page.getByRole("dialog");
  await sheet.getByRole("checkbox", { name: "Latino" }).click();
  await sheet.getByRole("checkbox", { name: "Preferiti" }).click();
  await expectAccessible(page);
  await getButton(page, "Mostra 1 versione").click();
  await expect(page.getByRole("link")).toHaveText([/^Annibale/]);

  await page.getByRole("checkbox", { name: "Preferiti" }).click();
  await expect(page.getByRole("link")).toHaveCount(2);
});

test("the list is ordered by date or by title", async ({ page, student }) => {
  await openFilledLibrary(page, student);
  await expect(page.getByRole("link")).toHaveText([/^Socrate/, /^L'onestà/, /^Annibale/]);
  await expectAccessible(page);

  await getButton(page, "Ordina").click();
  await page.getByRole("radio", { name: "Per titolo" }).click();
  await expect(page.getByRole("link")).toHaveText([/^Annibale/, /^L'onestà/, /^Socrate/]);
});

test("a swipe deletes a passage after a confirmation", async ({ page, student }) => {
  await openFilledLibrary(page, student);
  const { x, y, width } = (await getRow(page, FABRICIUS).boundingBox())!;
  await page.mouse.move(x + width - 20, y + 40);
  await page.mouse.down();
  await page.mouse.move(x + 40, y + 40, { steps: 10 });
  await page.mouse.up();
  await getButton(page, "Elimina").click();
  await page.getByLabel("Eliminare la versione?").getByRole("button", { name: "Elimina" }).click();

  await expect(getRow(page, FABRICIUS)).toBeHidden();
  await expect.poll(() => fetchTitles(student)).toEqual([HANNIBAL.title, SOCRATES.title]);
});

test("offline edits survive a restart, show as waiting, and then sync by themselves", async ({
  page,
  student,
}) => {
  await openFilledLibrary(page, student);
  // Only the API is cut off, since the browser must still load the app at the restart.
  await page.route(isApiUrl, (route) => route.abort());
  await chooseRowOption(page, HANNIBAL, "Rinomina");
  await page.getByLabel("Titolo", { exact: true }).fill("I buoi");
  await getButton(page, "Salva").click();
  await chooseRowOption(page, FABRICIUS, "Elimina");
  await getButton(page, "Elimina").click();
  await expect(page.getByText("Eliminare la versione?")).toBeHidden();

  await page.reload();
  await expect(page.getByRole("link")).toHaveText([/^Socrate/, /^I buoi.*Da inviare/]);
  await getButton(page, "2 modifiche in attesa").click();
  await expect(page.getByRole("dialog")).toContainText(`${FABRICIUS.title}Eliminazione`);
  await expectAccessible(page);

  await page.unrouteAll();
  await expect
    .poll(() => fetchTitles(student), { timeout: 60_000 })
    .toEqual(["I buoi", SOCRATES.title]);
  await expect(page.getByText(/in attesa/)).toBeHidden();
});

test("the lexicon leads from a lemma to its sentences", async ({ page, student }) => {
  await openFilledLibrary(page, student);
  await getButton(page, "Il mio lessico").click();
  await page.getByRole("radio", { name: "Latino" }).click();
  await page.getByRole("searchbox", { name: "Cerca nel lessico" }).fill("castra");
  await expectAccessible(page);
  await page.getByRole("link", { name: /^castr/ }).click();

  await expect(page.getByText("2 volte in 2 versioni")).toBeVisible();
  await expect(page.getByRole("link")).toHaveText([/vicina castra/, /dies castra/]);
  await expectAccessible(page);
});

test("the progress view counts the passages", async ({ page, student }) => {
  await openFilledLibrary(page, student);
  await getButton(page, "Progressi").click();

  await expect(page.getByRole("img", { name: /: 3$/ })).toBeVisible();
  await expectAccessible(page);
});

test("a free student exports the whole library, offline too", async ({
  page,
  context,
  student,
}) => {
  const [passage] = await openFilledLibrary(page, student);
  await context.setOffline(true);
  const download = page.waitForEvent("download");
  await getButton(page, "Esporta la libreria").click();

  const file = JSON.parse(await readFile(await (await download).path(), "utf8"));
  expect(file).toMatchObject({
    format: "chiosa-library",
    version: 1,
    passages: [
      { title: SOCRATES.title },
      { title: FABRICIUS.title },
      { sentences: passage!.sentences.map(({ tokens }) => ({ tokens })) },
    ],
  });
});
