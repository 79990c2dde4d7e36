import { beforeAll, describe, expect, test } from "vitest";
import { TEST_LOGINS } from "../../dev/server/test-logins";
import { collectLicenses } from "../../dev/tools/collect-licenses";
import {
  exportPhoneBundles,
  PHONE_PLATFORMS,
  type PhoneBundle,
} from "../../dev/tools/export-phone-bundles";
import shippedLicenses from "../../mobile/assets/licenses.json";

let bundles: PhoneBundle[];

beforeAll(async () => {
  bundles = await exportPhoneBundles();
});

describe.each(PHONE_PLATFORMS)("the %s bundle", (platform) => {
  const getBundle = () => bundles.find((bundle) => bundle.platform === platform)!;
  const findModules = (pattern: RegExp) =>
    getBundle().modulePaths.filter((path) => pattern.test(path));

  test("holds the production entry and the routes", () => {
    expect(getBundle().modulePaths).toEqual(
      expect.arrayContaining(["/mobile/index.tsx", "/mobile/app/_layout.tsx"]),
    );
  });

  test("holds the reader's page", () => {
    expect(getBundle().assetExtensions).toContain("html");
  });

  test("holds nothing from dev, test, bench or server", () => {
    expect(findModules(/^\/(dev|test|bench|server)\/|\.test\.tsx?$/)).toEqual([]);
  });

  test("holds no lexicon", () => {
    expect(findModules(/^\/grammar\/(data\/|.*lexicon)/)).toEqual([]);
  });

  test("holds no test login", () => {
    expect(
      Object.values(TEST_LOGINS).filter(({ email }) => getBundle().code.includes(email)),
    ).toEqual([]);
  });
});

test("the licences screen lists every bundled package (update with `npm run licenses -w dev`)", () => {
  expect(shippedLicenses.map(({ name }) => name)).toEqual(
    collectLicenses(bundles).map(({ name }) => name),
  );
});
