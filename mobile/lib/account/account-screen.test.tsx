import { screen, userEvent } from "@testing-library/react-native";
import { FIXED_ACCOUNT, FIXED_PLUS_ACCOUNT } from "../../../dev/app/fixed-api";
import { renderApp } from "../../../test/components/render-app";

test("a free account shows its email, usage and reset date", async () => {
  await renderApp({ url: "/account" });
  expect(await screen.findByText(FIXED_ACCOUNT.email)).toBeVisible();
  expect(screen.getByText("Usate: 0/4")).toBeVisible();
  expect(screen.getByText("Il conteggio riparte lunedì 5 gennaio")).toBeVisible();
});

test("a Plus account shows its expiry", async () => {
  await renderApp({ url: "/account", account: FIXED_PLUS_ACCOUNT });
  expect(await screen.findByText("Scadenza: 1 giugno 2099")).toBeVisible();
});

test("account deletion is disabled offline", async () => {
  await renderApp({ url: "/account", isOffline: true });
  expect(await screen.findByRole("button", { name: /Elimina account/ })).toBeDisabled();
});

test("signing out clears the token", async () => {
  const { services } = await renderApp({ url: "/account" });
  await userEvent.press(await screen.findByRole("button", { name: "Esci" }));
  await userEvent.press(screen.getAllByRole("button", { name: "Esci" }).at(-1)!);
  await screen.findByRole("button", { name: "Accedi" });
  expect(await services.tokenStore.getToken()).toBeNull();
});

test("a short new password is refused beside its field", async () => {
  await renderApp({ url: "/settings/password" });
  await userEvent.type(await screen.findByLabelText("Nuova password"), "breve");
  await userEvent.press(screen.getByRole("button", { name: "Salva la password" }));
  expect(await screen.findByText("Scegli una password di almeno 8 caratteri")).toBeVisible();
});

test("the text size setting scales the text", async () => {
  await renderApp({ url: "/settings/appearance" });
  await userEvent.press(await screen.findByRole("radio", { name: "Doppio" }));
  expect(screen.getByText("Γνῶθι σεαυτόν.")).toHaveStyle({ fontSize: 40 });
});

test("the privacy page says that photos stay on the device", async () => {
  await renderApp({ url: "/settings/privacy" });
  expect(await screen.findByText("Le foto restano qui")).toBeVisible();
});
