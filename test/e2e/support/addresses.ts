const basePort = Number(process.env.E2E_BASE_PORT ?? 4200);

export const PORTS = {
  PORT: String(basePort),
  APP_PORT: String(basePort + 1),
  INBOX_PORT: String(basePort + 2),
  SMTP_PORT: String(basePort + 3),
};
export const API_URL = `http://127.0.0.1:${PORTS.PORT}`;
export const APP_URL = `http://localhost:${PORTS.APP_PORT}`;
export const INBOX_URL = `http://127.0.0.1:${PORTS.INBOX_PORT}`;
