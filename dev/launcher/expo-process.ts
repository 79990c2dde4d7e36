import { spawn } from "node:child_process";
import { createRequire } from "node:module";
import { setTimeout as sleep } from "node:timers/promises";
import { LOOPBACK_ADDRESS, type DevSettings } from "../server/dev-settings";

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve("expo/bin/cli");
const DEV_DIRECTORY = new URL("..", import.meta.url);
const POLL_INTERVAL_MS = 250;

export type ExpoProcess = {
  exitCode: Promise<number>;
  /** Resolves to false if Expo exits first. */
  waitUntilReady(): Promise<boolean>;
  stop(): void;
};

/** `host` is the address at which the app reaches both Expo and the API. */
export function startExpo({ isLan, ports }: DevSettings, host: string): ExpoProcess {
  const cliArguments = ["start", "--port", String(ports.APP_PORT), isLan ? "--lan" : "--localhost"];
  const child = spawn(process.execPath, [EXPO_CLI_PATH, ...cliArguments], {
    cwd: DEV_DIRECTORY,
    stdio: "inherit",
    env: {
      ...process.env,
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_PUBLIC_API_URL: `http://${host}:${ports.PORT}`,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
    },
  });

  return {
    exitCode: new Promise((resolve) => child.once("exit", (code) => resolve(code ?? 0))),
    async waitUntilReady() {
      while (child.exitCode === null && child.signalCode === null) {
        const response = await fetch(`http://${LOOPBACK_ADDRESS}:${ports.APP_PORT}/status`).catch(
          () => null,
        );
        if (response?.ok) return true;
        await sleep(POLL_INTERVAL_MS);
      }
      return false;
    },
    stop: () => void child.kill(),
  };
}
