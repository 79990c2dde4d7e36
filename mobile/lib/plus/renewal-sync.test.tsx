import { screen } from "@testing-library/react-native";
import { createLocalBilling } from "../../../dev/app/local-billing";
import { renderApp } from "../../../test/components/render-app";

test("a subscription that only the store knows reaches the server at start", async () => {
  const billing = createLocalBilling();
  await billing.purchase("plus-monthly");
  await renderApp({ url: "/account", services: { billing } });
  expect(await screen.findByText(/^Scadenza/)).toBeVisible();
});
