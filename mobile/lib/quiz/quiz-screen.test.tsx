import { screen, userEvent } from "@testing-library/react-native";
import { ApiError } from "@/lib/services/api";
import { FIXED_PLUS_ACCOUNT } from "../../../dev/app/fixed-api";
import { FIXED_PASSAGE } from "../../../dev/samples/fixed-passage";
import { pressButton } from "../../../test/components/render-app";
import { renderPassage } from "../../../test/components/render-passage";

function renderQuiz(options = {}) {
  return renderPassage("/quiz", FIXED_PASSAGE, { account: FIXED_PLUS_ACCOUNT, ...options });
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
