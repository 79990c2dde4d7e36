import { execFileSync } from "node:child_process";
import { expect, test } from "vitest";

// Introspection runs the config plugins as a store build would, without writing native projects.
const config = JSON.parse(
  execFileSync("npx", ["expo", "config", "--type", "introspect", "--json"], {
    cwd: "mobile",
    encoding: "utf8",
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  }),
);
const { android, ios } = config._internal.modResults;

test("Android's storage limit is raised", () => {
  expect(android.gradleProperties).toContainEqual({
    type: "property",
    key: "AsyncStorage_db_size_in_MB",
    value: "1024",
  });
});

test("iOS asks only for the camera and the photos, in Italian", () => {
  const usageDescriptions = Object.entries(ios.infoPlist).filter(([key]) =>
    key.endsWith("UsageDescription"),
  );
  expect(Object.fromEntries(usageDescriptions)).toEqual({
    NSCameraUsageDescription: expect.stringContaining("La foto resta sul telefono"),
    NSPhotoLibraryUsageDescription: expect.stringContaining("La foto resta sul telefono"),
  });
});

test("both platforms open the link scheme of the sign-in mail", () => {
  expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain("chiosa");
  expect(JSON.stringify(android.manifest)).toContain('"android:scheme":"chiosa"');
});

test("Android breaks lines by glyph advances", () => {
  const getStyleValue = (styleName, itemName) =>
    android.styles.resources.style
      .find(({ $ }) => $.name === styleName)
      .item.find(({ $ }) => $.name === itemName)._;
  const textViewStyle = getStyleValue("AppTheme", "android:textViewStyle").replace("@style/", "");
  expect(getStyleValue(textViewStyle, "android:useBoundsForWidth")).toBe("false");
});

test("Android does not ask to draw over other apps", () => {
  expect(android.manifest.manifest["uses-permission"]).toContainEqual({
    $: { "android:name": "android.permission.SYSTEM_ALERT_WINDOW", "tools:node": "remove" },
  });
});

test("no link opens the router's list of routes", () => {
  expect(config.extra.router.sitemap).toBe(false);
});
