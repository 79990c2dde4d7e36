import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { MailDev } from "maildev";
import { LOOPBACK_ADDRESS, type DevSettings } from "./dev-settings";

/** Returns the function that stops the inbox. It shows sign-in codes, so it never leaves loopback. */
export async function startInbox(ports: DevSettings["ports"]): Promise<() => Promise<void>> {
  const mailDirectory = await mkdtemp(join(tmpdir(), "chiosa-inbox-"));
  const inbox = new MailDev({
    ip: LOOPBACK_ADDRESS,
    smtp: ports.SMTP_PORT,
    webIp: LOOPBACK_ADDRESS,
    web: ports.INBOX_PORT,
    mailDirectory,
    silent: true,
  });
  await inbox.start();
  return async () => {
    await inbox.stop();
    await rm(mailDirectory, { recursive: true, force: true });
  };
}
