import { fireEvent, screen } from "@testing-library/react-native";
import { renderApp } from "../../../../test/components/render-app";
import { LIBRARY_PASSAGES } from "../../../../test/fixtures/library";

test("the chart shows the chosen metric of the chosen school year", async () => {
  await renderApp({ url: "/progress", passages: LIBRARY_PASSAGES });
  fireEvent.press(await screen.findByRole("radio", { name: "Lemmi" }));
  expect(screen.getByLabelText("ottobre 2026: 5")).toBeOnTheScreen();

  fireEvent.press(screen.getByRole("button", { name: "Anno scolastico precedente" }));
  expect(screen.getByLabelText("agosto 2026: 3")).toBeOnTheScreen();
});

test("without passages, the progress view says how to start", async () => {
  await renderApp({ url: "/progress" });

  expect(await screen.findByText("I progressi cominciano con la prima versione")).toBeOnTheScreen();
});
