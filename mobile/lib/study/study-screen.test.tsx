import { screen, userEvent } from "@testing-library/react-native";
import { ApiError } from "@/lib/services/api";
import { FIXED_SCORE } from "../../../dev/app/fixed-api";
import { FIXED_PASSAGE } from "../../../dev/samples/fixed-passage";
import { pressButton } from "../../../test/components/render-app";
import { renderPassage } from "../../../test/components/render-passage";

const [sentence] = FIXED_PASSAGE.sentences;

function renderStudy(options = {}) {
  return renderPassage("/study", FIXED_PASSAGE, options);
}

async function submitTranslation(text) {
  await userEvent.paste(await screen.findByLabelText("La tua traduzione"), text);
  await pressButton("Correggi");
}

test("the translation stays hidden until the student asks for it after an attempt", async () => {
  await renderStudy();
  await submitTranslation("Annibale partì");
  await screen.findByLabelText(`Punteggio: ${FIXED_SCORE} su 100`);
  expect(screen.queryByText(sentence.translation)).toBeNull();
  await pressButton("Mostra la traduzione");
  expect(screen.getByText(sentence.translation)).toBeVisible();
});

test("the summary of an unfinished session continues at the first sentence without an attempt", async () => {
  await renderStudy();
  await submitTranslation("Annibale partì");
  await pressButton(`Media ${FIXED_SCORE}`);
  await pressButton("Continua");
  expect(screen.getByText(/^Frase 2 di/)).toBeVisible();
});

test("a model failure keeps the typed translation", async () => {
  await renderStudy({
    api: {
      scoreTranslation: () => Promise.reject(new ApiError("model_failed", "Nessuna risposta")),
    },
  });
  await submitTranslation("Annibale partì");
  await screen.findByText("Nessuna risposta");
  expect(screen.getByDisplayValue("Annibale partì")).toBeVisible();
});

test("scoring is disabled offline", async () => {
  await renderStudy({ isOffline: true });
  await userEvent.paste(await screen.findByLabelText("La tua traduzione"), "Annibale partì");
  expect(screen.getByText("Serve la connessione")).toBeVisible();
  expect(screen.getByRole("button", { name: "Correggi" })).toBeDisabled();
});

test("a passage that is still generating shows progress and no translation", async () => {
  await renderStudy({
    passages: [{ ...FIXED_PASSAGE, status: "generating", wholeTranslation: null }],
  });
  await screen.findByText("Sto generando");
  expect(screen.queryByText(sentence.translation)).toBeNull();
});
