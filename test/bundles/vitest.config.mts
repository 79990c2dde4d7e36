import { defineConfig } from "vitest/config";

// Apart from the unit tests, because Metro uses every core while it bundles.
export default defineConfig({
  test: {
    include: ["test/bundles/*.test.ts"],
    testTimeout: 120_000,
    hookTimeout: 900_000,
    fileParallelism: false,
  },
});
