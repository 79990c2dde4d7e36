import type { Account, Session } from "@chiosa/contract";
import { and, eq, ne } from "drizzle-orm";
import { loadAccount } from "../account/load-account";
import type { Database } from "../db/database";
import { sessions, users, type SessionRow } from "../db/schema";
import { withUserLock } from "../db/user-lock";
import { HttpError } from "../http/http-error";
import type { RouteInput } from "../http/router";
import { enforceRateLimit, refundRateLimit } from "../limits/rate-limits";
import { hashSecret, verifySecret } from "./secrets";
import { createSession, type Authentication } from "./sessions";

/** For this long after a sign-in by mail, a lost password can be replaced. */
const PASSWORD_RESET_WINDOW_MS = 15 * 60_000;

export async function signInWithPassword(
  database: Database,
  { email, password }: RouteInput<"signIn">["body"],
  ipAddress: string,
): Promise<Session> {
  await enforceRateLimit(database, "passwordPerEmail", email);
  await enforceRateLimit(database, "passwordPerIpAddress", ipAddress);
  const [user] = await database.select().from(users).where(eq(users.email, email));
  const isCorrect = await verifySecret(user?.passwordHash, password);
  if (!user || !isCorrect) throw new HttpError("invalid_credentials");
  await refundRateLimit(database, "passwordPerEmail", email);
  await refundRateLimit(database, "passwordPerIpAddress", ipAddress);

  return withUserLock(database, user.id, (transaction, lockedUser) => {
    // The password may have been replaced while it was being verified.
    if (lockedUser.passwordHash !== user.passwordHash) throw new HttpError("invalid_credentials");
    return createSession(transaction, lockedUser, "password");
  });
}

function isRecentMailSession({ method, createdAt }: SessionRow): boolean {
  return method === "mail" && Date.now() - createdAt.getTime() < PASSWORD_RESET_WINDOW_MS;
}

export async function setPassword(
  database: Database,
  { user, session }: Authentication,
  { password, currentPassword }: RouteInput<"setPassword">["body"],
): Promise<Account> {
  if (user.passwordHash !== null && !isRecentMailSession(session)) {
    if (currentPassword === undefined) {
      throw new HttpError("invalid_credentials", "Scrivi la password attuale");
    }
    await enforceRateLimit(database, "passwordPerEmail", user.email);
    if (!(await verifySecret(user.passwordHash, currentPassword))) {
      throw new HttpError("invalid_credentials", "La password attuale non è corretta");
    }
    await refundRateLimit(database, "passwordPerEmail", user.email);
  }

  const passwordHash = await hashSecret(password);
  return withUserLock(database, user.id, async (transaction, lockedUser) => {
    await transaction.update(users).set({ passwordHash }).where(eq(users.id, user.id));
    await transaction
      .delete(sessions)
      .where(and(eq(sessions.userId, user.id), ne(sessions.tokenHash, session.tokenHash)));
    return loadAccount(transaction, { ...lockedUser, passwordHash });
  });
}
