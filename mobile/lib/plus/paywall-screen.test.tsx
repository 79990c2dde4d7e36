import { screen, userEvent } from "@testing-library/react-native";
import { ApiError } from "@/lib/services/api";
import { createLocalBilling } from "../../../dev/app/local-billing";
import { renderApp } from "../../../test/components/render-app";

function renderPaywall(billingOverrides = {}, options = {}) {
  return renderApp({
    url: "/paywall",
    services: { billing: { ...createLocalBilling(), ...billingOverrides } },
    ...options,
  });
}

test("without billing the paywall says that purchases are unavailable", async () => {
  await renderApp({ url: "/paywall" });
  expect(await screen.findByText(/Gli acquisti non sono disponibili/)).toBeVisible();
});

test("both offers show their price", async () => {
  await renderPaywall();
  expect(await screen.findByRole("radio", { name: /Mensile/ })).toHaveTextContent(/4,99/);
  expect(screen.getByRole("radio", { name: /Annuale/ })).toHaveTextContent(/29,99.*2,50/);
});

test.each([
  ["cancelled", /Acquisto annullato/],
  ["refused", /rifiutato il pagamento/],
])("a %s purchase leaves a message on the paywall", async (status, expectedMessage) => {
  await renderPaywall({ purchase: async () => ({ status }) });
  await userEvent.press(await screen.findByRole("button", { name: "Attiva Plus" }));
  expect(await screen.findByText(expectedMessage)).toBeVisible();
});

test("a paid purchase that cannot reach the server points to restore", async () => {
  await renderPaywall(
    {},
    { api: { syncBilling: () => Promise.reject(new ApiError("offline", "")) } },
  );
  await userEvent.press(await screen.findByRole("button", { name: "Attiva Plus" }));
  expect(await screen.findByText(/non pagherai di nuovo/)).toBeVisible();
});

test("restoring with no subscription says so", async () => {
  await renderPaywall();
  await userEvent.press(await screen.findByRole("button", { name: "Ripristina acquisti" }));
  expect(await screen.findByText(/Non ho trovato abbonamenti/)).toBeVisible();
});
