import type { Page } from "@playwright/test";
import { expectAccessible } from "./support/accessibility";
import { expect, test, toggleDevSwitch } from "./support/fixtures";
import { takeSignInMail } from "./support/inbox";
import { expectNoBrokenWords, expectNoOverflow } from "./support/layout";
import {
  createEmail,
  createReadyPassage,
  grantPlus,
  signIn,
  type Student,
} from "./support/student";

test.use({ viewport: { width: 360, height: 740 }, colorScheme: "dark" });

function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true }).first().click();
}

/** Waits for the screen that shows `text`, then checks its layout and accessibility. */
async function expectUsableScreen(page: Page, text: string | RegExp) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await expectNoOverflow(page);
  await expectNoBrokenWords(page);
  await expectAccessible(page);
}

/** Opens a screen with `buttonName`, checks it and goes back. */
async function visitScreen(page: Page, buttonName: string | RegExp, text: string | RegExp) {
  await clickButton(page, buttonName);
  await expectUsableScreen(page, text);
  await clickButton(page, "Indietro");
}

async function openTabWithDoubledText(page: Page, student: Student, tabName: string) {
  await signIn(page, student);
  await page.getByRole("tab", { name: "Account" }).click();
  await clickButton(page, "Tema e dimensione del testo");
  await page.getByRole("radio", { name: "Doppio" }).click();
  await clickButton(page, "Indietro");
  await page.getByRole("tab", { name: tabName }).click();
}

async function openPassageWithDoubledText(page: Page, student: Student) {
  const { title } = await createReadyPassage(student);
  await openTabWithDoubledText(page, student, "Libreria");
  await page.getByRole("link", { name: title }).click();
}

test("the sign-in screens fit doubled text", async ({ page, student }) => {
  const email = createEmail();
  await openTabWithDoubledText(page, student, "Account");
  await clickButton(page, "Esci");
  await page.getByRole("dialog").getByRole("button", { name: "Esci" }).click();
  await expectUsableScreen(page, "Password dimenticata?");
  await clickButton(page, "Crea un account");
  await expectUsableScreen(page, "Invia il codice");
  await page.getByLabel("Email").fill(email);
  await clickButton(page, "Invia il codice");
  await expectUsableScreen(page, "Controlla la posta");
  await page.getByLabel("Codice").fill((await takeSignInMail(email)).code);
  await clickButton(page, "Conferma");
  await expectUsableScreen(page, "Scegli una password");
});

test("Account, its pages and the paywall fit doubled text", async ({ page, student }) => {
  await openTabWithDoubledText(page, student, "Account");
  await expectUsableScreen(page, "Piano gratuito");
  await visitScreen(page, "Scopri Plus", "Attiva Plus");
  await visitScreen(page, "Tema e dimensione del testo", "Doppio");
  await visitScreen(page, "Cambia password", "Nuova password");
  await visitScreen(page, "Dove vanno i tuoi dati", "Le foto restano qui");
  await visitScreen(page, "Licenze di terze parti", "grazie a questi progetti");
  await clickButton(page, "Elimina account");
  await expectUsableScreen(page, "Elimina tutto");
});

test("the reading failures fit doubled text", async ({ page, student }) => {
  await openTabWithDoubledText(page, student, "Fotografa");
  await toggleDevSwitch(page, "Reader: no text");
  await clickButton(page, "Scatta una foto");
  await clickButton(page, /^Il leone/);
  await expectUsableScreen(page, "Nessun testo trovato");
  await toggleDevSwitch(page, "Picker: permission denied");
  await clickButton(page, "Rifai la foto");
  await expectUsableScreen(page, "Apri le Impostazioni");
});

test("Capture and the saved photo fit doubled text", async ({ page, student }) => {
  await openTabWithDoubledText(page, student, "Fotografa");
  await expectUsableScreen(page, "Scatta una foto");
  await clickButton(page, "Scatta una foto");
  await clickButton(page, /^Il leone/);
  await expectUsableScreen(page, "Controlla il testo");
  await clickButton(page, /Scegli le righe/);
  await expectUsableScreen(page, "Tocca una riga");
  await clickButton(page, "Chiudi");
  await page.getByRole("textbox", { name: "Testo", exact: true }).focus();
  await expectUsableScreen(page, "Αα");
  await clickButton(page, "Traduci");
  await clickButton(page, "Altre azioni");
  await visitScreen(page, "Guarda la foto", "Le foto restano");
});

test("Library, the lexicon and the progress view fit doubled text", async ({ page, student }) => {
  await createReadyPassage(student);
  await openTabWithDoubledText(page, student, "Libreria");
  await expectUsableScreen(page, "Pronta");
  await clickButton(page, "Filtri");
  await expectUsableScreen(page, "Mostra 1 versione");
  await clickButton(page, "Mostra 1 versione");
  await visitScreen(page, "Progressi", "Versioni di latino");
  await clickButton(page, "Il mio lessico");
  await expectUsableScreen(page, /\d+ lemmi/);
  await page.getByRole("link").first().click();
  await expectUsableScreen(page, /volte in 1 versione/);
  await clickButton(page, "Indietro");
  await page.getByRole("radio", { name: "Costrutti" }).click();
  await expectUsableScreen(page, "Ablativo assoluto");
  await page.getByText("Ablativo assoluto").click();
  await expectUsableScreen(page, "hac pugna pugnata");
});

test("a passage and its pages fit doubled text", async ({ page, student }) => {
  await openPassageWithDoubledText(page, student);
  await expectUsableScreen(page, "Frase 1");
  await visitScreen(page, "Vocabolario", "Alfabetico");
  await visitScreen(page, "Correggi la traduzione", "La tua traduzione");
  await page.getByRole("radio", { name: "Testo" }).click();
  await expectUsableScreen(page, "Hannibal");
  await clickButton(page, "Altre azioni");
  await expectUsableScreen(page, "Rinomina");
  await visitScreen(page, "Modifica il testo", "Titolo (facoltativo)");
});

test("the steps and the table of a sentence fit doubled text", async ({ page, student }) => {
  await openPassageWithDoubledText(page, student);
  await clickButton(page, "Passo per passo");
  await clickButton(page, "Mostra tutto");
  await expectUsableScreen(page, "In buon italiano");
  await page.getByRole("radio", { name: "Tabella" }).click();
  await expectUsableScreen(page, "indicativo perfetto deponente");
});

test("the Word sheet and its pages fit doubled text", async ({ page, student }) => {
  await openPassageWithDoubledText(page, student);
  await clickButton(page, "resistente");
  await expectUsableScreen(page, "Diatesi");
  await visitScreen(page, "Tabella", "resistentibus");
  await visitScreen(page, "Correggi", "La tua correzione resta");
});

test("a study session fits doubled text", async ({ page, student }) => {
  await openPassageWithDoubledText(page, student);
  await clickButton(page, "Studia");
  await expectUsableScreen(page, "Traduci tu");
  await page.getByLabel("La tua traduzione").fill("Annibale partì da Roma");
  await clickButton(page, "Correggi");
  await expectUsableScreen(page, "Da rivedere");
  await clickButton(page, /^Media/);
  await expectUsableScreen(page, "Da ripassare");
});

test("the tutor and the oral quiz fit doubled text", async ({ page, student }) => {
  await grantPlus(student);
  await openPassageWithDoubledText(page, student);
  await visitScreen(page, "Tutor", "Che cosa non ti torna");
  await clickButton(page, "Interrogazione");
  await expectUsableScreen(page, "Cinque domande");
  await clickButton(page, "Inizia");
  await page.getByLabel("La tua risposta").fill("boh");
  await clickButton(page, "Rispondi");
  await expectUsableScreen(page, "Sbagliato");
});
