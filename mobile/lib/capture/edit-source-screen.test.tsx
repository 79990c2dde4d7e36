import { fireEvent, screen } from "@testing-library/react-native";
import { FIXED_PASSAGE } from "../../../dev/samples/fixed-passage";
import { renderApp } from "../../../test/components/render-app";

const pressButton = async (name) => fireEvent.press(await screen.findByRole("button", { name }));

async function replaceSource(passage) {
  await renderApp({ url: `/passage/${passage.id}/edit`, passages: [passage] });
  fireEvent.changeText(await screen.findByLabelText("Testo"), "Caesar venit.");
}

describe("EditSourceScreen", () => {
  it("asks before dropping a corrected sentence", async () => {
    const sentences = [{ ...FIXED_PASSAGE.sentences[0], translationCorrection: "La mia frase." }];
    await replaceSource({ ...FIXED_PASSAGE, sentences });
    await pressButton("Salva e rigenera");
    expect(await screen.findByText("Perderai una parte del tuo lavoro")).toBeOnTheScreen();
  });

  it("restores the saved text", async () => {
    await replaceSource(FIXED_PASSAGE);
    await pressButton("Annulla le modifiche");
    await pressButton("Ripristina");
    expect(await screen.findByDisplayValue(FIXED_PASSAGE.sourceText)).toBeOnTheScreen();
  });
});
