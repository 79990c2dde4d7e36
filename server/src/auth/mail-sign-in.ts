import { randomInt } from "node:crypto";
import { LIMITS, type Session } from "@chiosa/contract";
import { and, eq, gt, lt, sql } from "drizzle-orm";
import type { ServerContext } from "../context";
import { getFirstRow, runTransaction, type Database } from "../db/database";
import { signInChallenges, users } from "../db/schema";
import { HttpError } from "../http/http-error";
import { enforceRateLimit, refundRateLimit } from "../limits/rate-limits";
import { computeSha256 } from "../sha256";
import { createRandomToken, hashSecret, verifySecret } from "./secrets";
import { createSession } from "./sessions";
import { SIGN_IN_LINK_PATH } from "./sign-in-link-page";
import { buildSignInMail } from "./sign-in-mail";

const LIFETIME_MINUTES = 10;
const MAX_CODE_ATTEMPTS = 5;
const MAIL_FAILED_MESSAGE =
  "Non siamo riusciti a inviare l'email: controlla l'indirizzo e riprova tra poco";
const INVALID_LINK_MESSAGE = "Il link è scaduto o è già stato usato: chiedine uno nuovo";

function createCode(): string {
  return String(randomInt(10 ** LIMITS.signInCodeLength)).padStart(LIMITS.signInCodeLength, "0");
}

/** Replaces the address's previous challenge, if any. */
async function createChallenge(
  database: Database,
  email: string,
): Promise<{ code: string; linkToken: string }> {
  const code = createCode();
  const linkToken = createRandomToken();
  const challenge = {
    codeHash: await hashSecret(code),
    linkTokenHash: computeSha256(linkToken),
    attemptCount: 0,
    expiresAt: new Date(Date.now() + LIFETIME_MINUTES * 60_000),
  };
  await database
    .insert(signInChallenges)
    .values({ email, ...challenge })
    .onConflictDoUpdate({ target: signInChallenges.email, set: challenge });
  return { code, linkToken };
}

export async function sendSignInMail(
  { database, mailer, settings }: ServerContext,
  email: string,
  ipAddress: string,
): Promise<void> {
  // The IP limit comes last, so one student's refused requests do not use up the class's allowance.
  await enforceRateLimit(database, "mailPerEmail", email);
  await enforceRateLimit(database, "dailyMailPerEmail", email);
  await enforceRateLimit(database, "mailPerIpAddress", ipAddress);

  const { code, linkToken } = await createChallenge(database, email);
  const link = `${settings.PUBLIC_URL}${SIGN_IN_LINK_PATH}?token=${linkToken}`;
  try {
    await mailer.sendMail(
      buildSignInMail({ email, code, link, lifetimeMinutes: LIFETIME_MINUTES }),
    );
  } catch (error) {
    await refundRateLimit(database, "mailPerEmail", email);
    await refundRateLimit(database, "dailyMailPerEmail", email);
    throw new HttpError("unavailable", MAIL_FAILED_MESSAGE, { cause: error });
  }
}

/** Consumes the challenge and signs its address in. Returns null if it is expired or consumed. */
function redeemChallenge(database: Database, linkTokenHash: string): Promise<Session | null> {
  return runTransaction(database, async (transaction) => {
    const [challenge] = await transaction
      .delete(signInChallenges)
      .where(eq(signInChallenges.linkTokenHash, linkTokenHash))
      .returning();
    if (!challenge || challenge.expiresAt <= new Date()) return null;
    const { email } = challenge;
    const userRows = await transaction
      .insert(users)
      .values({ email })
      .onConflictDoUpdate({ target: users.email, set: { email } })
      .returning();
    return createSession(transaction, getFirstRow(userRows), "mail");
  });
}

export async function signInWithCode(
  database: Database,
  email: string,
  code: string,
): Promise<Session> {
  // The attempt is counted before it is checked, so parallel guesses cannot exceed the limit.
  const [challenge] = await database
    .update(signInChallenges)
    .set({ attemptCount: sql`${signInChallenges.attemptCount} + 1` })
    .where(
      and(
        eq(signInChallenges.email, email),
        gt(signInChallenges.expiresAt, new Date()),
        lt(signInChallenges.attemptCount, MAX_CODE_ATTEMPTS),
      ),
    )
    .returning();
  if (!challenge || !(await verifySecret(challenge.codeHash, code)))
    throw new HttpError("invalid_code");
  const session = await redeemChallenge(database, challenge.linkTokenHash);
  if (!session) throw new HttpError("invalid_code");
  return session;
}

export async function signInWithLink(database: Database, linkToken: string): Promise<Session> {
  const session = await redeemChallenge(database, computeSha256(linkToken));
  if (!session) throw new HttpError("invalid_code", INVALID_LINK_MESSAGE);
  return session;
}
