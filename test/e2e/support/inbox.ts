import { expect } from "@playwright/test";
import { INBOX_URL } from "./addresses";

type Mail = { id: string; to: { address: string }[]; text: string };

/** Waits for the sign-in mail to `email`, and removes it from the inbox. */
export async function takeSignInMail(email: string) {
  async function findMail() {
    const mails: Mail[] = await (await fetch(`${INBOX_URL}/api/email`)).json();
    return mails.find((mail) => mail.to[0]?.address === email);
  }
  await expect.poll(findMail).toBeDefined();
  const { id, text } = (await findMail())!;
  await fetch(`${INBOX_URL}/api/email/${id}`, { method: "DELETE" });
  const link = text.match(/https?:\/\/\S+/)![0];
  return { link, code: text.replace(link, "").match(/\b\d{6}\b/)![0] };
}
