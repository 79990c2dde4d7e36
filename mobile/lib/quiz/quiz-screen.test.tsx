import { screen, userEvent } from "@testing-library/react-native";
import { ApiError } from "@/lib/services/api";
import { FIXED_PLUS_ACCOUNT } from "../../../dev/app/fixed-api";
import { FIXED_PASSAGE } from "../../../dev/samples/fixed-passage";
import { pressButton, renderApp } from "../../../test/components/render-app";

function renderQuiz(options = {}) {
  return renderApp({
    url: `/passage/${FIXED_PASSAGE.id}/quiz`,
    account: FIXED_PLUS_ACCOUNT,
    passages: [FIXED_PASSAGE],
    ...options,
  });
}

async function answerFirstQuestion() {
  await pressButton("Inizia");
  await userEvent.paste(await screen.findByLabelText("La tua risposta"), "soggetto");
  await pressButton("Rispondi");
}

test("an answer is marked with an explanation", async () => {
  await renderQuiz();
  await answerFirstQuestion();
  expect(await screen.findByText("Giusto")).toBeVisible();
  expect(screen.getByText("È il soggetto.")).toBeVisible();
});

test("a model failure keeps the typed answer", async () => {
  await renderQuiz({
    api: { answerQuiz: () => Promise.reject(new ApiError("model_failed", "Nessuna risposta")) },
  });
  await answerFirstQuestion();
  await screen.findByText("Nessuna risposta");
  expect(screen.getByDisplayValue("soggetto")).toBeVisible();
});

test("a quiz cannot start offline", async () => {
  await renderQuiz({ isOffline: true });
  expect(await screen.findByRole("button", { name: "Inizia" })).toBeDisabled();
});
