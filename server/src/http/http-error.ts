import type { ErrorCode } from "@chiosa/contract";

export const ERROR_MESSAGES: Record<ErrorCode, string> = {
  invalid_input: "La richiesta non è valida",
  invalid_credentials: "Email o password non corrette",
  invalid_code:
    "Il codice non è corretto o è scaduto. Usa l'ultimo che hai ricevuto o chiedine uno nuovo",
  invalid_receipt: "Non è stato possibile verificare l'acquisto",
  unauthorized: "La sessione è scaduta: accedi di nuovo",
  account_deleted: "Questo account è stato eliminato",
  quota_exceeded: "Hai usato tutte le versioni gratuite di questa settimana",
  plus_required: "Questa funzione fa parte di Chiosa Plus",
  not_found: "Questo contenuto non esiste o è stato eliminato",
  conflict: "Il contenuto è cambiato nel frattempo: riaprilo e riprova",
  too_large: "Il testo inviato è troppo lungo",
  rate_limited: "Troppi tentativi: riprova tra un quarto d'ora",
  internal: "Qualcosa è andato storto, riprova",
  model_failed: "L'IA non ha risposto, riprova",
  unavailable: "Il servizio non è disponibile: riprova tra poco",
};

/** An error that is sent to the client. `message` is Italian and is shown to the student. */
export class HttpError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message = ERROR_MESSAGES[code], options?: ErrorOptions) {
    super(message, options);
    this.name = "HttpError";
    this.code = code;
  }
}
