import type { FastifyInstance } from "fastify";
import { z } from "zod";
import { renderButton, renderDocument, renderFootnote, renderParagraph } from "./html-layout";

export const SIGN_IN_LINK_PATH = "/verify";

const querySchema = z.object({ token: z.string().max(200).default("") });

/**
 * Mail clients do not open an app's URL scheme, so the mailed link leads to this page, which does.
 * It never looks the token up: a mail scanner that follows the link does not consume it.
 */
export function addSignInLinkPage(app: FastifyInstance, appVerifyUrl: string): void {
  app.get<{ Querystring: z.output<typeof querySchema> }>(
    SIGN_IN_LINK_PATH,
    { schema: { hide: true, querystring: querySchema } },
    (request, reply) => {
      const appUrl = new URL(appVerifyUrl);
      appUrl.searchParams.set("token", request.query.token);
      void reply.type("text/html; charset=utf-8").header("Refresh", `0; url=${appUrl.href}`);
      return renderDocument("Continua nell'app", [
        renderParagraph("Se Chiosa non si apre da sola, tocca il pulsante."),
        renderButton("Apri Chiosa", appUrl.href),
        renderFootnote(
          "Usi Chiosa su un altro dispositivo? Scrivi lì il codice che trovi nell'email.",
        ),
      ]);
    },
  );
}
