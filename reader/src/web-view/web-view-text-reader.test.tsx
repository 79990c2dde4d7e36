import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Image } from "expo-image";
import { INACTIVITY_TIMEOUT_MS } from "../client/page-session";
import { createWebViewTextReader } from "./web-view-text-reader";

const mockPostMessage = jest.fn();
const mockFiles = new Map();

jest.mock("@chiosa/reader/page.html", () => 1);
jest.mock("expo-asset", () => ({
  useAssets: () => [[{ localUri: "file:///app/page.html" }], undefined],
}));
jest.mock("expo-image", () => ({ Image: { loadAsync: jest.fn(async () => ({ release() {} })) } }));
jest.mock("expo-image-manipulator", () => {
  async function saveAsync() {
    mockFiles.set("file:///cache/scaled.jpg", "U0NBTEVE");
    return { uri: "file:///cache/scaled.jpg" };
  }
  const context = { renderAsync: async () => ({ saveAsync, release() {} }), release() {} };
  return { SaveFormat: { JPEG: "jpeg" }, ImageManipulator: { manipulate: () => context } };
});
jest.mock("expo-file-system", () => ({
  Paths: { cache: "file:///cache" },
  File: function (...segments) {
    const uri = segments.join("/");
    return {
      uri,
      create: () => mockFiles.set(uri, ""),
      write: (content) => mockFiles.set(uri, content),
      base64: async () => mockFiles.get(uri),
      delete: () => mockFiles.delete(uri),
    };
  },
}));
jest.mock("react-native-webview", () => {
  const { useImperativeHandle } = require("react");
  const { View } = require("react-native");
  return {
    WebView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ postMessage: mockPostMessage }));
      return <View testID="web-view" {...props} />;
    },
  };
});

const PHOTO = { uri: "file:///photo.jpg", width: 8000, height: 6000 };

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  mockFiles.clear();
});
afterEach(() => jest.clearAllTimers());

function queryWebView() {
  return screen.queryByTestId("web-view", { includeHiddenElements: true });
}

async function emitEvent(name, nativeEvent = {}) {
  await act(async () => fireEvent(queryWebView(), name, { nativeEvent }));
}

async function emitMessage(message) {
  await emitEvent("message", { data: JSON.stringify(message) });
}

async function startReading(request = {}) {
  const { textReader, TextReaderHost } = createWebViewTextReader();
  render(<TextReaderHost />);
  const task = await act(async () =>
    textReader.readPhoto({ photo: PHOTO, onProgress() {}, ...request }),
  );
  return { cancel: task.cancel, outcome: task.result.catch((error) => error) };
}

test("mounts no WebView until a photo is read", () => {
  const { TextReaderHost } = createWebViewTextReader();
  render(<TextReaderHost />);
  expect(queryWebView()).toBeNull();
});

test("loads the page from the app's own files", async () => {
  await startReading();
  expect(queryWebView().props).toMatchObject({
    source: { uri: "file:///app/page.html" },
    allowFileAccess: true,
  });
});

test("sends the scaled-down photo once the page is ready", async () => {
  await startReading({ language: "grc" });
  expect(mockPostMessage).not.toHaveBeenCalled();
  await emitMessage({ type: "ready" });

  expect(Image.loadAsync).toHaveBeenCalledWith(PHOTO.uri, { maxWidth: 2400, maxHeight: 2400 });
  expect(JSON.parse(mockPostMessage.mock.calls[0][0])).toEqual({
    photoDataUrl: "data:image/jpeg;base64,U0NBTEVE",
    language: "grc",
  });
});

test("reports progress", async () => {
  const onProgress = jest.fn();
  await startReading({ onProgress });
  await emitMessage({ type: "progress", fraction: 0.4 });
  expect(onProgress).toHaveBeenCalledWith(0.4);
});

test("stores the straightened photo as a file and unmounts the WebView", async () => {
  const { outcome } = await startReading();
  await emitMessage({
    type: "recognized",
    page: { image: { uri: "data:image/jpeg;base64,UEFHRQ==" } },
  });

  const { page } = await outcome;
  expect([...mockFiles]).toEqual([[page.image.uri, "UEFHRQ=="]]);
  expect(queryWebView()).toBeNull();
});

test("cancelling unmounts the WebView", async () => {
  const { cancel, outcome } = await startReading();
  await act(async () => cancel());
  expect(await outcome).toEqual({ status: "cancelled" });
  expect(queryWebView()).toBeNull();
});

test("reports a file that the phone cannot decode as an invalid image", async () => {
  Image.loadAsync.mockRejectedValueOnce(new Error("Failed to load an image"));
  const { outcome } = await startReading();
  expect(await outcome).toEqual({ status: "invalid_image" });
});

test.each(["contentProcessDidTerminate", "renderProcessGone"])(
  "retries in a new WebView after %s",
  async (eventName) => {
    await startReading();
    await emitMessage({ type: "ready" });
    const firstWebView = queryWebView();
    await emitEvent(eventName);
    await emitMessage({ type: "ready" });

    expect(queryWebView() === firstWebView).toBe(false);
    expect(mockPostMessage).toHaveBeenCalledTimes(2);
  },
);

test("fails when the page hangs twice", async () => {
  const { outcome } = await startReading();
  await act(() => jest.advanceTimersByTimeAsync(2 * INACTIVITY_TIMEOUT_MS));
  expect((await outcome).message).toContain("sent no message");
  expect(queryWebView()).toBeNull();
});
