import { fireEvent, screen } from "@testing-library/react-native";
import { renderApp } from "../../../../test/components/render-app";
import { LIBRARY_PASSAGES } from "../../../../test/fixtures/library";

test("a lemma leads to each sentence that it stood in", async () => {
  await renderApp({ url: "/lexicon", passages: LIBRARY_PASSAGES, isOffline: true });
  fireEvent.press(await screen.findByRole("link", { name: /venio/ }));

  expect(await screen.findByText("2 volte in 2 versioni")).toBeOnTheScreen();
  expect(await screen.findByText("Iūlius vēnit.")).toBeOnTheScreen();
  expect(await screen.findByText("Viene il lupo feroce.")).toBeOnTheScreen();
});

test("a construction leads to each of its occurrences", async () => {
  await renderApp({ url: "/lexicon", passages: LIBRARY_PASSAGES });
  fireEvent.press(await screen.findByRole("radio", { name: "Costrutti" }));
  fireEvent.press(await screen.findByRole("button", { name: /ablativo assoluto/ }));

  expect(await screen.findByText("Bello confecto")).toBeOnTheScreen();
});

test("a lemma that no passage holds says so", async () => {
  await renderApp({ url: "/lexicon/lemma?language=la&lemma=rosa", passages: LIBRARY_PASSAGES });

  expect(await screen.findByText(/Non compare nelle versioni/)).toBeOnTheScreen();
});
