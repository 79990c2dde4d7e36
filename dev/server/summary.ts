import type { DevServer } from "./dev-server";
import type { DevSettings } from "./dev-settings";
import { TEST_LOGINS } from "./test-logins";

export type SummaryRow = [label: string, value: string];

function describeLogins({ hasTestLogins }: DevServer): SummaryRow[] {
  if (!hasTestLogins) return [["Logins", "none: dev seeds only a database that it found empty"]];
  return TEST_LOGINS.map(({ email, password, description }, index) => [
    index === 0 ? "Logins" : "",
    `${email.padEnd(20)}password: ${password}  (${description})`,
  ]);
}

export function printSummary(
  { ports, model }: DevSettings,
  server: DevServer,
  appRows: SummaryRow[] = [],
): void {
  const modelDescription = model
    ? `${model.MODEL_NAME} (${model.MODEL_PROVIDER})`
    : "stand-in, translates only the samples (for a real one, set MODEL_* in .env: see README.md)";
  const rows: SummaryRow[] = [
    ...appRows,
    ["API", `http://localhost:${ports.PORT}`],
    ["Inbox", `http://localhost:${ports.INBOX_PORT}`],
    ["Model", modelDescription],
    ...describeLogins(server),
  ];
  const lines = rows.map(([label, value]) => `  ${label.padEnd(8)}${value}`);
  console.log(`\nChiosa is running. Press Ctrl-C to stop.\n\n${lines.join("\n")}\n`);
}
