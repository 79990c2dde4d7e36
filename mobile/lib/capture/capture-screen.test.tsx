import { fireEvent, screen } from "@testing-library/react-native";
import { renderApp } from "../../../test/components/render-app";
import { createRecognizedPage } from "../../../test/fixtures/recognized-page";
import { ApiError } from "@/lib/services/api";

const PHOTO = { uri: "file:///cache/photo.jpg", width: 600, height: 800 };
const PAGE = createRecognizedPage(["# Il campo", "Milites castra muni-", "verunt ?ef manserunt."], {
  title: "Il campo",
  author: "Cesare",
});

const createTask = (result) => ({ result: Promise.resolve(result), cancel: jest.fn() });
const createPageTask = (page) => createTask({ status: "recognized", page });
const pressButton = async (name) => fireEvent.press(await screen.findByRole("button", { name }));
const findTextField = () => screen.findByLabelText("Testo");

async function takePhoto({
  pickPhoto = async () => ({ status: "picked", photo: PHOTO }),
  readPhoto = () => createPageTask(PAGE),
} = {}) {
  await renderApp({
    url: "/capture",
    services: {
      photoPicker: { pickPhoto, recoverPhoto: async () => null },
      textReader: { readPhoto },
    },
  });
  await pressButton("Scatta una foto");
}

async function typeText(text, options = {}) {
  await renderApp({ url: "/capture", ...options });
  await pressButton("Scrivi");
  fireEvent.changeText(await findTextField(), text);
}

describe("reading a photo", () => {
  it("fills in the text, title and author", async () => {
    await takePhoto();
    expect(await findTextField()).toHaveDisplayValue("Milites castra muniverunt ef manserunt.");
    expect(screen.getByLabelText(/^Titolo/)).toHaveDisplayValue("Il campo");
    expect(screen.getByLabelText(/^Autore/)).toHaveDisplayValue("Cesare");
  });

  it("resumes with the photo taken before Android destroyed the app", async () => {
    const photoPicker = { recoverPhoto: async () => PHOTO };
    const readPhoto = jest.fn(() => createPageTask(PAGE));
    await renderApp({ url: "/", services: { photoPicker, textReader: { readPhoto } } });
    expect(await findTextField()).toHaveDisplayValue("Milites castra muniverunt ef manserunt.");
    expect(readPhoto).toHaveBeenCalledTimes(1);
  });

  it("cancels the recognition", async () => {
    const task = createTask(new Promise(() => {}));
    await takePhoto({ readPhoto: () => task });
    await pressButton("Annulla");
    expect(task.cancel).toHaveBeenCalled();
    expect(screen.queryByText("Sto leggendo il testo")).toBeNull();
  });

  it("offers Settings and pasting when the permission is denied", async () => {
    await takePhoto({ pickPhoto: async () => ({ status: "permission_denied" }) });
    expect(await screen.findByRole("button", { name: "Apri le Impostazioni" })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Incolla il testo" })).toBeOnTheScreen();
  });

  it.each([
    ["Nessun testo trovato", () => createPageTask(createRecognizedPage([]))],
    ["Questo file non è un'immagine", () => createTask({ status: "invalid_image" })],
    ["Lettura non riuscita", () => createTask(Promise.reject(new Error("The page crashed")))],
  ])("offers a retake under %j", async (title, readPhoto) => {
    await takePhoto({ readPhoto });
    expect(await screen.findByText(title)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Rifai la foto" })).toBeOnTheScreen();
  });

  it("replaces a blurred photo with its retake", async () => {
    const readPhoto = jest
      .fn()
      .mockReturnValueOnce(createPageTask({ ...PAGE, isBlurred: true }))
      .mockReturnValueOnce(createPageTask(createRecognizedPage(["Caesar venit."])));
    await takePhoto({ readPhoto });
    await pressButton("Rifai la foto");
    expect(await screen.findByDisplayValue("Caesar venit.")).toBeOnTheScreen();
  });

  it("writes the correction of a doubtful word into the text", async () => {
    await takePhoto();
    await pressButton("Controlla ef");
    fireEvent.changeText(screen.getByLabelText("Parola letta"), "et");
    await pressButton("Correggi");
    expect(await findTextField()).toHaveDisplayValue("Milites castra muniverunt et manserunt.");
  });
});

describe("typing a text", () => {
  it("shows the minimum length beside the field", async () => {
    await typeText("Ave");
    await pressButton("Traduci");
    expect(await screen.findByText("Il testo deve avere almeno 10 caratteri")).toBeOnTheScreen();
  });

  it("blocks an Italian text", async () => {
    await typeText("La Gallia è divisa in tre parti.");
    expect(await screen.findByText(/sembra in italiano/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Traduci" })).toBeDisabled();
  });

  it("keeps the text when the server fails", async () => {
    const createPassage = () => Promise.reject(new ApiError("internal", "Errore del server"));
    await typeText("Caesar venit.", { api: { createPassage } });
    await pressButton("Traduci");
    expect(await screen.findByText("Errore del server")).toBeOnTheScreen();
    expect(await findTextField()).toHaveDisplayValue("Caesar venit.");
  });
});
