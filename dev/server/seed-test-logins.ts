import { LIMITS } from "@chiosa/contract";
import { hashSecret } from "@chiosa/server/auth/secrets";
import { getFirstRow, runTransaction, type Database } from "@chiosa/server/db/database";
import { usageWeeks, users, type UserRow } from "@chiosa/server/db/schema";
import { getWeek } from "@chiosa/server/quota/calendar";
import { SAMPLE_TEXTS } from "../samples";
import { generateSeedPassage, insertSeedPassage } from "./seed-passage";
import { TEST_LOGINS, type TestLogin } from "./test-logins";

const DAY_MS = 24 * 60 * 60_000;
const SAMPLE_INTERVAL_MS = 9 * DAY_MS;

async function upsertUser(
  database: Database,
  { name, email, password }: TestLogin,
): Promise<UserRow> {
  const values = {
    email,
    passwordHash: await hashSecret(password),
    ...(name === "plus" && {
      plan: "plus" as const,
      planExpiresAt: new Date(Date.now() + 365 * DAY_MS),
    }),
  };
  return getFirstRow(
    await database
      .insert(users)
      .values(values)
      .onConflictDoUpdate({ target: users.email, set: values })
      .returning(),
  );
}

async function exhaustQuota(database: Database, userId: string): Promise<void> {
  await database
    .insert(usageWeeks)
    .values({ userId, week: getWeek(new Date()), count: LIMITS.weeklyFreePassages })
    .onConflictDoNothing();
}

async function insertSamples(database: Database, userIds: string[]): Promise<void> {
  const samples = await Promise.all(SAMPLE_TEXTS.map(generateSeedPassage));
  await runTransaction(database, async (transaction) => {
    for (const [index, sample] of samples.entries()) {
      const createdAt = new Date(Date.now() - (index + 1) * SAMPLE_INTERVAL_MS);
      for (const userId of userIds) await insertSeedPassage(transaction, userId, sample, createdAt);
    }
  });
}

/** Runs at every start, so a deleted login comes back and the used-up quota follows the week. */
export async function seedTestLogins(database: Database): Promise<void> {
  const sampleUserIds: string[] = [];
  for (const login of TEST_LOGINS) {
    const user = await upsertUser(database, login);
    if (login.name === "quota") await exhaustQuota(database, user.id);
    const hasSamples = login.name === "samples" || login.name === "plus";
    if (hasSamples && user.revision === 0) sampleUserIds.push(user.id);
  }
  if (sampleUserIds.length > 0) await insertSamples(database, sampleUserIds);
}
