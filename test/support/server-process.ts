import { execSync, spawn } from "node:child_process";
import { createInterface } from "node:readline";
import { fileURLToPath } from "node:url";
import serverPackage from "../../server/package.json";
import { TEST_ENVIRONMENT } from "./test-server";

export const ROOT_DIRECTORY = fileURLToPath(new URL("../..", import.meta.url));

export type ServerProcess = {
  url: string;
  pid: number;
  /** Standard output and standard error. */
  logLines: string[];
  /** Resolves to the exit code, which is null after a kill. */
  stop(signal: NodeJS.Signals): Promise<number | null>;
};

export function buildServer(): void {
  execSync("npm run build", { cwd: ROOT_DIRECTORY });
}

/** Starts the production bundle that `buildServer` made. */
export function startServerProcess(urls: {
  database: string;
  smtp: string;
  model: string;
}): Promise<ServerProcess> {
  // The command of `npm start`, without npm in between, so that signals reach the server.
  const nodeArguments = serverPackage.scripts.start.split(" ").slice(1);
  const child = spawn(process.execPath, nodeArguments, {
    cwd: `${ROOT_DIRECTORY}/server`,
    env: {
      ...process.env,
      ...TEST_ENVIRONMENT,
      DATABASE_POOL_SIZE: "10",
      DATABASE_URL: urls.database,
      SMTP_URL: urls.smtp,
      LOG_LEVEL: "info",
      MODEL_PROVIDER: "openai-compatible",
      MODEL_BASE_URL: urls.model,
      MODEL_API_KEY: "",
      MODEL_NAME: "test-model",
    },
  });
  const exitCode = new Promise<number | null>((resolve) => child.once("close", resolve));
  const logLines: string[] = [];

  function stop(signal: NodeJS.Signals): Promise<number | null> {
    child.kill(signal);
    return exitCode;
  }

  return new Promise((resolve, reject) => {
    void exitCode.then(() =>
      reject(new Error(`The server exited:\n${logLines.slice(-20).join("\n")}`)),
    );
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on("line", (line) => {
        logLines.push(line);
        const url = line.match(/Server listening at ([^"]+)/)?.[1];
        if (url) resolve({ url, pid: child.pid!, logLines, stop });
      });
    }
  });
}
