import { hasActivePlus, LIMITS, type Account } from "@chiosa/contract";
import type { Queryable } from "../db/database";
import type { UserRow } from "../db/schema";
import { getNextWeekStart, getWeek } from "../quota/calendar";
import { getUsedCount } from "../quota/weekly-quota";

export async function loadAccount(database: Queryable, user: UserRow): Promise<Account> {
  const now = new Date();
  const week = getWeek(now);
  const isPlus = hasActivePlus(user, now);
  return {
    id: user.id,
    email: user.email,
    createdAt: user.createdAt.toISOString(),
    hasPassword: user.passwordHash !== null,
    plan: isPlus ? "plus" : "free",
    planExpiresAt: user.planExpiresAt?.toISOString() ?? null,
    usage: {
      week,
      count: await getUsedCount(database, user.id, week),
      limit: isPlus ? null : LIMITS.weeklyFreePassages,
      resetsAt: getNextWeekStart(now).toISOString(),
    },
  };
}
