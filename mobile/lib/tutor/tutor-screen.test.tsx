import { screen, userEvent } from "@testing-library/react-native";
import { ApiError } from "@/lib/services/api";
import { FIXED_PLUS_ACCOUNT, FIXED_TUTOR_REPLY } from "../../../dev/app/fixed-api";
import { FIXED_PASSAGE } from "../../../dev/samples/fixed-passage";
import { pressButton } from "../../../test/components/render-app";
import { renderPassage } from "../../../test/components/render-passage";

function renderTutor(query = "", options = {}) {
  return renderPassage(`/tutor?sentence=0${query}`, FIXED_PASSAGE, {
    account: FIXED_PLUS_ACCOUNT,
    ...options,
  });
}

async function askQuestion(text) {
  await userEvent.paste(await screen.findByLabelText("La tua domanda"), text);
  await pressButton("Invia");
}

test("a suggested question quotes the sentence and gets an answer", async () => {
  await renderTutor();
  await pressButton("Come riconosco il costrutto «hac pugna pugnata»?");
  expect(await screen.findByText(FIXED_TUTOR_REPLY)).toBeVisible();
});

test("opening the tutor for a word asks about that word", async () => {
  await renderTutor("&token=4");
  expect(await screen.findByText(/^Perché «Romam» è accusativo/)).toBeVisible();
});

test("a dropped stream keeps the question for a retry", async () => {
  const { api } = await renderTutor();
  jest
    .spyOn(api, "askTutor")
    .mockRejectedValueOnce(new ApiError("model_failed", "Nessuna risposta"));
  await askQuestion("Perché l'accusativo?");
  await pressButton("Riprova");
  await screen.findByText(FIXED_TUTOR_REPLY);
  expect(screen.getByText("Perché l'accusativo?")).toBeVisible();
});

test("the stop button aborts the request", async () => {
  const askTutor = jest.fn(
    (_request, { signal }) =>
      new Promise((_resolve, reject) => signal.addEventListener("abort", reject)),
  );
  await renderTutor("", { api: { askTutor } });
  await askQuestion("Perché?");
  await pressButton("Interrompi");
  expect(await screen.findByText(/La risposta si è interrotta/)).toBeVisible();
});
