import { fileURLToPath } from "node:url";

// This file is at the same depth as dist/main.js, so the path holds in the source and in the bundle.
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL("../migrations", import.meta.url));
