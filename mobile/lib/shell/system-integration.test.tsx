import { act, screen, userEvent } from "@testing-library/react-native";
import { router } from "expo-router";
import { AccessibilityInfo, DeviceEventEmitter, Keyboard, Platform } from "react-native";
import { ApiError } from "@/lib/services/api";
import { FIXED_PASSAGE } from "../../../dev/samples/fixed-passage";
import { pressButton, renderApp } from "../../../test/components/render-app";

const testOnAndroid = Platform.OS === "android" ? test : test.skip;

async function openPassageMenu() {
  await renderApp({ url: `/passage/${FIXED_PASSAGE.id}`, passages: [FIXED_PASSAGE] });
  await pressButton("Altre azioni");
}

test("a sheet dismisses the keyboard", async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");
  await openPassageMenu();
  expect(dismissKeyboard).toHaveBeenCalled();
});

test("a sheet confines VoiceOver", async () => {
  await openPassageMenu();
  const modalView = screen.UNSAFE_getByProps({ accessibilityViewIsModal: true });
  expect(modalView.props.role).toBe("dialog");
});

test("a sheet hides the screen from TalkBack until it closes", async () => {
  await openPassageMenu();
  const content = screen.UNSAFE_getByProps({
    collapsable: false,
    importantForAccessibility: "no-hide-descendants",
  });
  await pressButton("Chiudi");
  expect(content.props.importantForAccessibility).toBe("auto");
});

test("a field's error is announced", async () => {
  await renderApp({ account: null });
  await pressButton("Accedi");
  await screen.findByText("Scrivi un indirizzo email valido");
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    "Scrivi un indirizzo email valido",
  );
});

test("the theme setting reaches the system's views", async () => {
  const setNativeColorScheme = jest.fn();
  await renderApp({ url: "/settings/appearance", services: { setNativeColorScheme } });
  await userEvent.press(await screen.findByRole("radio", { name: "Scuro" }));
  expect(setNativeColorScheme.mock.calls).toEqual([["unspecified"], ["dark"]]);
});

testOnAndroid("the back button skips the handler of a covered screen", async () => {
  const verifyLink = () => Promise.reject(new ApiError("invalid_code", "Link scaduto"));
  await renderApp({ account: null, api: { verifyLink } });
  await pressButton("Password dimenticata?");
  await act(async () => router.push("/verify?token=expired"));
  await screen.findByText("Link scaduto");
  await act(async () => DeviceEventEmitter.emit("hardwareBackPress"));
  expect(await screen.findByRole("button", { name: "Invia il codice" })).toBeVisible();
});
