import { screen } from "@testing-library/react-native";
import { pressButton, pressRadio } from "../../../../test/components/render-app";
import { renderPassage } from "../../../../test/components/render-passage";

test("the clause tree is hidden until its step is revealed", async () => {
  await renderPassage("/steps?sentence=0");
  await screen.findByText("Verbi");
  expect(screen.queryByText("Subordinata temporale")).not.toBeOnTheScreen();
  await pressButton(/Avanti/);
  expect(screen.getByText("Subordinata temporale")).toBeOnTheScreen();
  expect(screen.getByText("I grado, implicita")).toBeOnTheScreen();
});

test("the last steps give the literal translation and what changed", async () => {
  await renderPassage("/steps?sentence=0");
  await pressButton("Mostra tutto");
  expect(screen.getByText("essendo stati vinti i nemici")).toBeOnTheScreen();
  expect(screen.getByText("L'ablativo assoluto passa in testa alla frase.")).toBeOnTheScreen();
});

test("the table gives the function of a word", async () => {
  await renderPassage("/steps?sentence=0");
  await pressRadio("Tabella");
  expect(screen.getByText("complemento di moto a luogo")).toBeOnTheScreen();
});

test("a sentence index out of range shows a message", async () => {
  await renderPassage("/steps?sentence=9");
  expect(await screen.findByText("Analisi non disponibile")).toBeOnTheScreen();
});
