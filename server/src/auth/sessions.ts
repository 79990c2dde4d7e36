import { idSchema, type Session } from "@chiosa/contract";
import { eq, sql } from "drizzle-orm";
import { loadAccount } from "../account/load-account";
import type { Database, Queryable } from "../db/database";
import { sessions, users, type SessionRow, type UserRow } from "../db/schema";
import { HttpError } from "../http/http-error";
import { computeSha256 } from "../sha256";
import { createRandomToken } from "./secrets";

const DAY_MS = 24 * 60 * 60_000;
/** Counted from the last day of use, and longer than the summer holidays. */
const SESSION_LIFETIME_MS = 120 * DAY_MS;

export type Authentication = { user: UserRow; session: SessionRow };

export async function createSession(
  database: Queryable,
  user: UserRow,
  method: SessionRow["method"],
): Promise<Session> {
  // The user id prefix identifies a deleted account's token without keeping any row for it.
  const token = `${user.id}.${createRandomToken()}`;
  await database.insert(sessions).values({
    tokenHash: computeSha256(token),
    userId: user.id,
    method,
    expiresAt: new Date(Date.now() + SESSION_LIFETIME_MS),
  });
  return { token, account: await loadAccount(database, user) };
}

async function isAccountDeleted(database: Database, token: string): Promise<boolean> {
  const userId = idSchema.safeParse(token.split(".")[0]);
  return userId.success && (await database.$count(users, eq(users.id, userId.data))) === 0;
}

async function extendSession(database: Database, session: SessionRow): Promise<void> {
  const expiresAt = new Date(Date.now() + SESSION_LIFETIME_MS);
  if (expiresAt.getTime() - session.expiresAt.getTime() < DAY_MS) return;
  await database
    .update(sessions)
    .set({ expiresAt })
    .where(eq(sessions.tokenHash, session.tokenHash));
}

export function createAuthenticator(
  database: Database,
): (authorizationHeader: string | undefined) => Promise<Authentication> {
  const sessionQuery = database
    .select({ user: users, session: sessions })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, sql.placeholder("tokenHash")))
    .prepare("find_session");

  return async (authorizationHeader) => {
    const token = authorizationHeader?.match(/^Bearer (\S+)$/i)?.[1];
    if (!token) throw new HttpError("unauthorized");
    const [authentication] = await sessionQuery.execute({ tokenHash: computeSha256(token) });
    if (!authentication) {
      throw new HttpError(
        (await isAccountDeleted(database, token)) ? "account_deleted" : "unauthorized",
      );
    }
    if (authentication.session.expiresAt <= new Date()) throw new HttpError("unauthorized");
    await extendSession(database, authentication.session);
    return authentication;
  };
}
