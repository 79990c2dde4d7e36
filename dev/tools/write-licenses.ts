// Rewrites the data of the app's licences screen.
import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { collectLicenses } from "./collect-licenses";
import { exportPhoneBundles } from "./export-phone-bundles";

async function writeLicenses(): Promise<void> {
  const notices = collectLicenses(await exportPhoneBundles());
  await writeFile(
    join(import.meta.dirname, "../../mobile/assets/licenses.json"),
    `${JSON.stringify(notices, null, 2)}\n`,
  );
}

void writeLicenses();
