import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { simpleParser, type ParsedMail } from "mailparser";
import { SMTPServer } from "smtp-server";

export type SignInMail = { mail: ParsedMail; code: string; link: URL; linkToken: string };

export type SmtpInbox = {
  url: string;
  getLastSignInMail(email: string): SignInMail;
  close(): Promise<void>;
};

export async function startSmtpInbox(): Promise<SmtpInbox> {
  const lastMailByAddress = new Map<string, ParsedMail>();
  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then((mail) => {
        for (const { address } of envelope.rcptTo) lastMailByAddress.set(address, mail);
        callback();
      }, callback);
    },
  });
  const socketServer = smtpServer.listen(0, "127.0.0.1");
  await once(socketServer, "listening");

  return {
    url: `smtp://127.0.0.1:${(socketServer.address() as AddressInfo).port}`,
    getLastSignInMail(email) {
      const mail = lastMailByAddress.get(email);
      if (!mail?.text) throw new Error(`No mail was sent to ${email}`);
      const link = new URL(mail.text.match(/^https?:\S+$/m)![0]);
      return {
        mail,
        code: mail.text.match(/^\d+$/m)![0],
        link,
        linkToken: link.searchParams.get("token")!,
      };
    },
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
