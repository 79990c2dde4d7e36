import { createTransport } from "nodemailer";

const SMTP_TIMEOUT_MS = 10_000;

export type Mail = { to: string; subject: string; text: string; html: string };
export type Mailer = { sendMail(mail: Mail): Promise<unknown> };

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  // Nodemailer reads transport options from the query string; its default timeouts are minutes.
  const url = new URL(smtpUrl);
  for (const option of ["connectionTimeout", "greetingTimeout", "socketTimeout"]) {
    if (!url.searchParams.has(option)) url.searchParams.set(option, String(SMTP_TIMEOUT_MS));
  }
  return createTransport(url.href, { from });
}
