import { screen } from "@testing-library/react-native";
import { pressButton, pressRadio } from "../../../test/components/render-app";
import { renderPassage } from "../../../test/components/render-passage";
import { createPassage } from "../../../test/fixtures/passages";

test("a finite verb shows its tense and no case", async () => {
  await renderPassage();
  await pressButton("est");
  expect(await screen.findByRole("heading", { name: "profectus est" })).toBeOnTheScreen();
  expect(screen.getByText("perfetto")).toBeOnTheScreen();
  expect(screen.queryByText("Caso")).not.toBeOnTheScreen();
});

test("a participle shows its case", async () => {
  await renderPassage("?sentence=0&token=2");
  expect(await screen.findByText("ablativo")).toBeOnTheScreen();
});

test("a construction shows its explanation and the model's note", async () => {
  await renderPassage();
  await pressButton("ablativo assoluto");
  expect(await screen.findByText(/Un nome e un participio in ablativo/)).toBeOnTheScreen();
  expect(screen.getByText("nota su ablativo_assoluto")).toBeOnTheScreen();
});

const DATIVE_READING = { lemma: "hostis", pos: "noun", case: "dat", gender: "m", number: "pl" };

test("an ambiguous form shows its other reading and what decides", async () => {
  const passage = createPassage();
  Object.assign(passage.sentences[0]!.tokens[1]!, {
    otherReadings: [DATIVE_READING],
    decidedBy: { rule: "agreement", tokenIndex: 2 },
  });
  await renderPassage("?sentence=0&token=1", passage);
  expect(await screen.findByText("hostis sostantivo dativo maschile plurale")).toBeOnTheScreen();
  expect(screen.getByText("Qui decide la concordanza con «victis».")).toBeOnTheScreen();
});

test("a contradicted word is marked in the text and shows the objection", async () => {
  const passage = createPassage();
  Object.assign(passage.sentences[0]!.tokens[1]!, {
    verdict: "contradicted",
    objection: { rule: "agreement", tokenIndex: 2 },
    otherReadings: [DATIVE_READING],
  });
  await renderPassage("", passage);
  await pressButton("hostibus, da controllare");
  expect(
    await screen.findByText("Con questa analisi «hostibus» non concorda con «victis»."),
  ).toBeOnTheScreen();
  expect(screen.getByText("Analisi possibili")).toBeOnTheScreen();
});

test("the inflection table opens at the form of the text", async () => {
  await renderPassage("/inflection?sentence=0&token=2");
  expect(await screen.findByLabelText("victis, la forma del testo")).toBeOnTheScreen();
});

test("the inflection table says when its paradigm is generated", async () => {
  const passage = createPassage();
  passage.vocabulary[1]!.paradigmSource = "model";
  await renderPassage("/inflection?sentence=0&token=1", passage);
  expect(await screen.findByText(/ricavata da un paradigma generato/)).toBeOnTheScreen();
});

test("the correction form offers a case once the mood is participle", async () => {
  await renderPassage("/correct-word?sentence=0&token=6");
  await pressButton("Modo: indicativo");
  await pressRadio("participio");
  expect(await screen.findByRole("button", { name: "Caso: non indicato" })).toBeOnTheScreen();
});
