import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";
import { renderApp } from "../../../test/components/render-app";

test("an unknown link shows the not-found screen", async () => {
  await renderApp({ url: "/missing" });
  expect(await screen.findByText("Pagina non trovata")).toBeVisible();
});

test("unreadable storage shows its message", async () => {
  const rejectRead = () => Promise.reject(new Error("I/O error"));
  await renderApp({
    services: { storage: { ...AsyncStorage, getItem: rejectRead, multiGet: rejectRead } },
  });
  expect(await screen.findByText(/Non è stato cancellato nulla/)).toBeVisible();
});
