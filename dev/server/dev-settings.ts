import { existsSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { parseArgs } from "node:util";
import { modelSettingsSchema, type ModelSettings } from "@chiosa/server/model/model-settings";
import { parseSettings, serverSettingsSchema, type ServerSettings } from "@chiosa/server/settings";
import { z } from "zod";
import { getDefaultDatabaseUrl } from "./local-database";

export const LOOPBACK_ADDRESS = "127.0.0.1";
const ENV_FILE_PATH = fileURLToPath(new URL("../../.env", import.meta.url));

const portSchema = z.coerce.number().int().min(1).max(65_535);
const portsSchema = z.object({
  PORT: portSchema.default(3000),
  APP_PORT: portSchema.default(8081),
  INBOX_PORT: portSchema.default(1080),
  SMTP_PORT: portSchema.default(1025),
});

export type DevSettings = {
  /** Whether the API and the app are open to the local network. */
  isLan: boolean;
  ports: z.output<typeof portsSchema>;
  server: ServerSettings;
  /** Null when no real model is configured. */
  model: ModelSettings | null;
};

/** Reads the command line, the environment and the root .env file, in that order of precedence. */
export function loadDevSettings(): DevSettings {
  const isLan = parseArgs({ options: { lan: { type: "boolean", default: false } } }).values.lan;
  if (existsSync(ENV_FILE_PATH)) process.loadEnvFile(ENV_FILE_PATH);

  const ports = parseSettings(portsSchema, process.env);
  const server = parseSettings(serverSettingsSchema, {
    DATABASE_POOL_SIZE: "4",
    LOG_LEVEL: "warn",
    ...process.env,
    DATABASE_URL: process.env.DATABASE_URL || getDefaultDatabaseUrl(),
    HOST: isLan ? "0.0.0.0" : LOOPBACK_ADDRESS,
    SMTP_URL: `smtp://${LOOPBACK_ADDRESS}:${ports.SMTP_PORT}?ignoreTLS=true`,
    MAIL_FROM: "Chiosa <accesso@chiosa.test>",
    PUBLIC_URL: `http://localhost:${ports.PORT}`,
    APP_VERIFY_URL: `http://localhost:${ports.APP_PORT}/verify`,
  });
  const hasModel = Boolean(process.env.MODEL_PROVIDER || process.env.MODEL_NAME);
  return {
    isLan,
    ports,
    server,
    model: hasModel ? parseSettings(modelSettingsSchema, process.env) : null,
  };
}
