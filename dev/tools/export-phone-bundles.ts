import { execFile } from "node:child_process";
import { mkdir, mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";

/** Metro caches the inlined API address under TMPDIR, and a store build must not pick this one up. */
const CACHE_DIRECTORY = join(tmpdir(), "chiosa-bundle-cache");

export const PHONE_PLATFORMS = ["android", "ios"] as const;
type PhonePlatform = (typeof PHONE_PLATFORMS)[number];

export type PhoneBundle = {
  platform: PhonePlatform;
  code: string;
  /** Paths from the repository's root, such as "/mobile/index.tsx". */
  modulePaths: string[];
  assetExtensions: string[];
};

type ExportMetadata = {
  fileMetadata: Record<PhonePlatform, { bundle: string; assets: { ext: string }[] }>;
};

/** Exports the production JavaScript bundles. It needs neither Apple's nor Android's SDK. */
export async function exportPhoneBundles(): Promise<PhoneBundle[]> {
  const outputDirectory = await mkdtemp(join(tmpdir(), "chiosa-bundles-"));
  const readOutput = (path: string): Promise<string> =>
    readFile(join(outputDirectory, path), "utf8");
  try {
    await mkdir(CACHE_DIRECTORY, { recursive: true });
    await promisify(execFile)(
      "npx",
      ["expo", "export", "--no-bytecode", "--source-maps", "--output-dir", outputDirectory],
      {
        cwd: join(import.meta.dirname, "../../mobile"),
        env: {
          ...process.env,
          TMPDIR: CACHE_DIRECTORY,
          NODE_ENV: "production",
          EXPO_OFFLINE: "1",
          EXPO_NO_TELEMETRY: "1",
          EXPO_PUBLIC_API_URL: "https://api.chiosa.example",
        },
      },
    );
    const { fileMetadata } = JSON.parse(await readOutput("metadata.json")) as ExportMetadata;
    return await Promise.all(
      PHONE_PLATFORMS.map(async (platform) => {
        const { bundle, assets } = fileMetadata[platform];
        const { sources } = JSON.parse(await readOutput(`${bundle}.map`)) as { sources: string[] };
        return {
          platform,
          code: await readOutput(bundle),
          modulePaths: sources,
          assetExtensions: assets.map(({ ext }) => ext),
        };
      }),
    );
  } finally {
    await rm(outputDirectory, { recursive: true, force: true });
  }
}
