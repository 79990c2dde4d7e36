import { fireEvent, screen } from "@testing-library/react-native";
import { ApiError } from "@/lib/services/api";
import { renderApp } from "../../../test/components/render-app";
import { LATIN_PASSAGE, LIBRARY_PASSAGES } from "../../../test/fixtures/library";

test("an empty library invites the first photo", async () => {
  await renderApp();

  expect(await screen.findByText("Nessuna versione: fotografa la prima")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Fotografa una versione" })).toBeOnTheScreen();
});

test("offline, a row shows title, opening words, language, date and status", async () => {
  await renderApp({ passages: LIBRARY_PASSAGES, isOffline: true });

  expect(await screen.findByRole("link", { name: /La morale/ })).toHaveTextContent(
    /Ὁ λόγος δηλοῖ\.GRCEsopo · 15 set · Pronta/,
  );
});

test("searching a lemma shows the sentence with its form", async () => {
  await renderApp({ passages: LIBRARY_PASSAGES });
  fireEvent.changeText(await screen.findByLabelText("Cerca nella libreria"), "fero");

  expect(await screen.findByText("tulit")).toBeOnTheScreen();
});

test("a passage is deleted from its menu after a confirmation", async () => {
  await renderApp({ passages: [LATIN_PASSAGE] });
  fireEvent.press(await screen.findByRole("button", { name: "Opzioni di Un aiuto inatteso" }));
  fireEvent.press(await screen.findByRole("button", { name: "Elimina" }));
  await screen.findByText("Eliminare la versione?");
  fireEvent.press(screen.getByRole("button", { name: "Elimina" }));

  expect(await screen.findByText("Nessuna versione: fotografa la prima")).toBeOnTheScreen();
});

test("a refused edit shows the server's reason and the typed text", async () => {
  await renderApp({
    passages: [LATIN_PASSAGE],
    api: { updatePassage: () => Promise.reject(new ApiError("not_found", "Versione non trovata")) },
  });
  fireEvent.press(await screen.findByRole("button", { name: "Opzioni di Un aiuto inatteso" }));
  fireEvent.press(await screen.findByRole("button", { name: "Rinomina" }));
  fireEvent.changeText(await screen.findByLabelText("Titolo"), "Il mio titolo");
  fireEvent.press(screen.getByRole("button", { name: "Salva" }));
  fireEvent.press(await screen.findByRole("button", { name: "1 modifica non salvata" }));

  expect(await screen.findByText("Versione non trovata")).toBeOnTheScreen();
  expect(screen.getByText("Il mio titolo, Cesare")).toBeOnTheScreen();
});

test("the export is refused while a passage is not downloaded", async () => {
  const { services } = await renderApp({
    api: {
      listChanges: async () => ({
        passages: [LATIN_PASSAGE],
        deletedIds: [],
        revision: 1,
        hasMore: false,
      }),
      getPassageBatch: () => Promise.reject(new ApiError("offline", "The connection dropped")),
    },
  });
  const shareJson = jest.spyOn(services.fileSharer, "shareJson");
  fireEvent.press(await screen.findByRole("button", { name: "Esporta la libreria" }));

  expect(await screen.findByText(/Manca ancora 1 versione/)).toBeOnTheScreen();
  expect(shareJson).not.toHaveBeenCalled();
});
