import { screen, userEvent } from "@testing-library/react-native";
import { ApiError } from "@/lib/services/api";
import { FIXED_TOKEN } from "../../../dev/app/fixed-api";
import { pressButton, renderApp } from "../../../test/components/render-app";

async function submitCredentials(email: string) {
  await userEvent.paste(await screen.findByLabelText("Email"), email);
  await userEvent.paste(screen.getByLabelText("Password"), "una password");
  await pressButton("Accedi");
}

test("signing in stores the token in the secure store", async () => {
  const { services } = await renderApp({ account: null });
  await submitCredentials("studente@example.com");
  await screen.findByRole("tab", { name: "Libreria" });
  expect(await services.tokenStore.getToken()).toBe(FIXED_TOKEN);
});

test("a malformed email is refused beside its field", async () => {
  await renderApp({ account: null });
  await submitCredentials("studente");
  expect(await screen.findByText("Scrivi un indirizzo email valido")).toBeVisible();
});

test("signing in without a connection says so", async () => {
  await renderApp({
    account: null,
    api: { signIn: () => Promise.reject(new ApiError("offline", "")) },
  });
  await submitCredentials("studente@example.com");
  expect(await screen.findByText("Serve la connessione")).toBeVisible();
});

test("a password reset asks for a new password after the code", async () => {
  await renderApp({ account: null });
  await pressButton("Password dimenticata?");
  await userEvent.paste(screen.getByLabelText("Email"), "studente@example.com");
  await pressButton("Invia il codice");
  await userEvent.paste(await screen.findByLabelText("Codice"), "123456");
  await pressButton("Conferma");
  expect(await screen.findByLabelText("Nuova password")).toBeVisible();
});

test("an expired link shows the server's message", async () => {
  await renderApp({
    account: null,
    url: "/verify?token=expired",
    api: { verifyLink: () => Promise.reject(new ApiError("invalid_code", "Link scaduto")) },
  });
  expect(await screen.findByText("Link scaduto")).toBeVisible();
});

test("a 401 returns to sign-in with an inline error", async () => {
  await renderApp({ switches: { unauthorized: true } });
  expect(await screen.findByText(/La sessione è scaduta/)).toBeVisible();
});
