import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { pressButton, pressRadio } from "../../../test/components/render-app";
import { renderPassage } from "../../../test/components/render-passage";
import { createDraft, createPassage } from "../../../test/fixtures/passages";

const TRANSLATION = "Sconfitti i nemici, Cesare partì per la grande Gallia.";

test("a ready passage shows its translation under the disclaimer", async () => {
  await renderPassage();
  expect(await screen.findByText(TRANSLATION)).toBeOnTheScreen();
  expect(screen.getByText("Generato da IA: può contenere errori")).toBeOnTheScreen();
});

test("the whole-text view has no sentence cards", async () => {
  await renderPassage();
  await pressRadio("Testo intero");
  expect(screen.getByText(TRANSLATION)).toBeOnTheScreen();
  expect(screen.queryByText("Frase 1")).not.toBeOnTheScreen();
});

test("a double tap opens a screen once", async () => {
  await renderPassage();
  const studyButton = await screen.findByRole("button", { name: "Studia" });
  fireEvent.press(studyButton);
  fireEvent.press(studyButton);
  expect(await screen.findAllByText("Traduci tu", { includeHiddenElements: true })).toHaveLength(1);
});

test("a draft is generated on request", async () => {
  await renderPassage("", createDraft());
  await pressButton("Genera");
  await waitFor(() => expect(screen.queryByText("Bozza")).not.toBeOnTheScreen());
});

test("a draft opens the paywall when the quota is used up", async () => {
  await renderPassage("", createDraft(), { switches: { quotaExceeded: true } });
  await pressButton("Genera");
  expect(await screen.findByText(/Chiosa Plus/)).toBeOnTheScreen();
});

test("a draft cannot be generated offline", async () => {
  await renderPassage("", createDraft(), { isOffline: true });
  expect(await screen.findByText("Serve la connessione")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Genera" })).toBeDisabled();
});

test("a first generation shows its progress, the translated sentences and the remaining text", async () => {
  const { sourceText, sentences } = createPassage();
  const progress = { sentenceCount: 2, translatedCount: 1, analyzedCount: 0 };
  await renderPassage(
    "",
    createDraft({
      status: "generating",
      progress,
      sentences,
      sourceText: `${sourceText} Ibi hiemavit.`,
    }),
  );
  expect(
    await screen.findByRole("progressbar", { name: "Sto generando" }),
  ).toHaveAccessibilityValue({ now: 25 });
  expect(screen.getByText(TRANSLATION)).toBeOnTheScreen();
  expect(screen.getByText("Ibi hiemavit.")).toBeOnTheScreen();
});

test("a failed regeneration keeps the previous analysis readable", async () => {
  const errorMessage = "Analisi non riuscita, riprova";
  await renderPassage("", createPassage({ status: "failed", errorMessage }));
  expect(await screen.findByText(errorMessage)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Riprova" })).toBeEnabled();
  expect(screen.getByText(TRANSLATION)).toBeOnTheScreen();
});

test("an unknown id says that the passage is missing", async () => {
  await renderPassage("", createPassage(), { passages: [] });
  expect(await screen.findByText("Versione non trovata")).toBeOnTheScreen();
});

test("the tutor asks for a connection offline instead of opening the paywall", async () => {
  await renderPassage("", createPassage(), { isOffline: true });
  await pressButton("Tutor");
  expect(await screen.findByText("Serve la connessione")).toBeOnTheScreen();
  expect(screen.queryByText(/Chiosa Plus/)).not.toBeOnTheScreen();
});

test("a new title shows at once offline", async () => {
  await renderPassage("", createPassage(), { isOffline: true });
  await pressButton("Altre azioni");
  await pressButton("Rinomina");
  fireEvent.changeText(screen.getByLabelText("Titolo"), "La partenza");
  await pressButton("Salva");
  expect(await screen.findByText("La partenza")).toBeOnTheScreen();
});

test("an empty translation correction is refused", async () => {
  await renderPassage("/correct-translation?sentence=0");
  fireEvent.changeText(await screen.findByLabelText("La tua traduzione"), " ");
  await pressButton("Salva");
  expect(await screen.findByText("Scrivi la tua traduzione")).toBeOnTheScreen();
});

test("the vocabulary lists a lemma with its meaning and frequency", async () => {
  await renderPassage("/vocabulary");
  const row = await screen.findByRole("button", { name: /^vinco/ });
  expect(row).toHaveTextContent(/significato di vinco.*1 volta/);
});

test("the photo screen says where photos are kept", async () => {
  await renderPassage("/photos");
  expect(await screen.findByText(/Le foto restano soltanto sul dispositivo/)).toBeOnTheScreen();
});
