import type { Mail } from "../mail/mailer";
import {
  renderButton,
  renderCode,
  renderDocument,
  renderFootnote,
  renderParagraph,
} from "./html-layout";

type SignInMailInput = { email: string; code: string; link: string; lifetimeMinutes: number };

export function buildSignInMail({ email, code, link, lifetimeMinutes }: SignInMailInput): Mail {
  const codeInstruction = "Per entrare in Chiosa, scrivi questo codice nell'app:";
  const linkInstruction = "Oppure apri il link dal telefono su cui usi Chiosa:";
  const footnote =
    `Il codice e il link valgono ${lifetimeMinutes} minuti e si usano una volta sola. ` +
    "Non darli a nessuno. Se non li hai chiesti tu, puoi ignorare questa email.";
  return {
    to: email,
    subject: `${code} è il tuo codice per Chiosa`,
    text: [codeInstruction, code, linkInstruction, link, footnote].join("\n\n"),
    html: renderDocument("Il tuo codice di accesso", [
      renderParagraph(codeInstruction),
      renderCode(code),
      renderParagraph(linkInstruction),
      renderButton("Entra in Chiosa", link),
      renderFootnote(footnote),
    ]),
  };
}
