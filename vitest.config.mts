import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

// `*.test.ts` runs here, in Node. `*.test.tsx` renders components and runs under jest-expo.
export default defineConfig({
  resolve: { alias: { "@": fileURLToPath(new URL("./mobile", import.meta.url)) } },
  test: {
    include: ["**/*.test.ts"],
    exclude: ["**/node_modules/**", "test/bundles/**"],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
