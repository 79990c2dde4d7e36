import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import type { PhoneBundle } from "./export-phone-bundles";

type LicenseNotice = { name: string; license: string; text: string };

const ROOT_DIRECTORY = join(import.meta.dirname, "../..");
/** Shipped inside the reader's page, so absent from the bundles' modules. */
const READER_PACKAGES = ["node_modules/tesseract.js-core", "node_modules/@tesseract.js-data/lat"];
const DATA_NOTICES = [
  {
    name: "Literata",
    license: "OFL-1.1",
    path: "mobile/assets/fonts/LICENSE",
  },
  {
    name: "Material Design Icons (Pictogrammers)",
    license: "Apache-2.0",
    path: "reader/assets/LICENSE",
  },
  { name: "Tesseract tessdata", license: "Apache-2.0", path: "reader/assets/LICENSE" },
  { name: "Whitaker's Words", license: "© William Whitaker", path: "grammar/data/LICENSE" },
];

function readText(...pathSegments: string[]): string {
  return readFileSync(join(ROOT_DIRECTORY, ...pathSegments), "utf8").trim();
}

function readPackageNotice(directory: string): LicenseNotice {
  const { name, license = "" } = JSON.parse(readText(directory, "package.json")) as {
    name: string;
    license?: string;
  };
  const licenseFile = readdirSync(join(ROOT_DIRECTORY, directory)).find((file) =>
    /^licen[cs]e/i.test(file),
  );
  return { name, license, text: licenseFile ? readText(directory, licenseFile) : license };
}

/** The notice of every package that has a module in the bundles, and of the data files. */
export function collectLicenses(bundles: PhoneBundle[]): LicenseNotice[] {
  const packageDirectories = bundles
    .flatMap((bundle) => bundle.modulePaths)
    .flatMap((path) => /^\/(?:.*\/)?node_modules\/(?:@[^/]+\/)?[^/]+/.exec(path)?.[0] ?? []);
  const notices = [
    ...DATA_NOTICES.map(({ path, ...notice }) => ({ ...notice, text: readText(path) })),
    ...[...new Set([...READER_PACKAGES, ...packageDirectories])]
      .map(readPackageNotice)
      .sort((first, second) => first.name.localeCompare(second.name, "en")),
  ];
  return [...new Map(notices.map((notice) => [notice.name, notice])).values()];
}
