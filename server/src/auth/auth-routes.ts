import { eq } from "drizzle-orm";
import type { ServerContext } from "../context";
import { sessions } from "../db/schema";
import type { Router } from "../http/router";
import { sendSignInMail, signInWithCode, signInWithLink } from "./mail-sign-in";
import { setPassword, signInWithPassword } from "./passwords";

export function addAuthRoutes(router: Router, context: ServerContext): void {
  const { database } = context;

  router.addRoute("signIn", ({ body, request }) => signInWithPassword(database, body, request.ip));

  router.addRoute("sendMagicLink", async ({ body, request }) => {
    await sendSignInMail(context, body.email, request.ip);
    return {};
  });

  router.addRoute("verifyCode", ({ body }) => signInWithCode(database, body.email, body.code));

  router.addRoute("verifyLink", ({ body }) => signInWithLink(database, body.linkToken));

  router.addRoute("setPassword", ({ user, session, body }) =>
    setPassword(database, { user, session }, body),
  );

  router.addRoute("signOut", async ({ session }) => {
    await database.delete(sessions).where(eq(sessions.tokenHash, session.tokenHash));
    return {};
  });
}
