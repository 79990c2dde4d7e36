// Builds dist/page.html: one file that holds the reader's code, Tesseract and both models.
import { mkdir, readFile, writeFile } from "node:fs/promises";
import { fileURLToPath } from "node:url";
import { gzipSync } from "node:zlib";
import { build, type Plugin } from "esbuild";

const OUTPUT_DIRECTORY = new URL("../dist/", import.meta.url);

// The page handles the student's photo, so it is denied every network source.
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; script-src 'unsafe-inline' 'wasm-unsafe-eval'; worker-src blob:; connect-src data:";

/** Imports a binary file as a data URL of its gzipped bytes. */
const gzipDataUrlPlugin: Plugin = {
  name: "gzip-data-url",
  setup(bundler) {
    bundler.onLoad({ filter: /\.(wasm|traineddata|gz)$/ }, async ({ path }) => {
      const bytes = await readFile(path);
      const gzippedBytes = path.endsWith(".gz") ? bytes : gzipSync(bytes);
      const contents = `data:application/gzip;base64,${gzippedBytes.toString("base64")}`;
      return { contents, loader: "text" };
    });
  },
};

async function bundleScript(entryPath: string): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [fileURLToPath(new URL(entryPath, import.meta.url))],
    bundle: true,
    minify: true,
    write: false,
    target: ["safari16.4", "chrome110"],
    // Tesseract's loader requires these only when it runs in Node.
    external: ["fs", "crypto"],
    plugins: [gzipDataUrlPlugin],
  });
  return outputFiles.map((file) => file.text).join("");
}

const html = `<!doctype html>
<html lang="it">
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<title>Lettura del testo</title>
<script type="text/plain" id="worker-source">${await bundleScript("../src/page/worker.ts")}</script>
<script>${await bundleScript("../src/page/main.ts")}</script>
</html>
`;
await mkdir(OUTPUT_DIRECTORY, { recursive: true });
await writeFile(new URL("page.html", OUTPUT_DIRECTORY), html);
