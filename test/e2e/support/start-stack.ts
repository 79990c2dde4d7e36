// Runs what `npm run dev` runs, on a throwaway database.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { createTestDatabase } from "../../support/test-database";

// Playwright signals the whole process group. This process waits for the launcher to exit.
process.on("SIGINT", () => {});

const database = await createTestDatabase();
const launcher = spawn(process.execPath, ["--import", "tsx", "dev/launcher/main.ts"], {
  stdio: "inherit",
  // An empty provider keeps a real model, named in a local .env, out of the tests.
  env: { ...process.env, DATABASE_URL: database.url, MODEL_PROVIDER: "", MODEL_NAME: "" },
});
[process.exitCode] = await once(launcher, "exit");
await database.drop();
