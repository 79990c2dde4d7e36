import { hasActivePlus, LIMITS } from "@chiosa/contract";
import { and, eq, isNull, sql } from "drizzle-orm";
import type { Queryable, Transaction } from "../db/database";
import { passages, usageWeeks, type UserRow } from "../db/schema";
import { HttpError } from "../http/http-error";
import { getWeek } from "./calendar";

export async function getUsedCount(
  database: Queryable,
  userId: string,
  week: string,
): Promise<number> {
  const [usage] = await database
    .select({ count: usageWeeks.count })
    .from(usageWeeks)
    .where(and(eq(usageWeeks.userId, userId), eq(usageWeeks.week, week)));
  return usage?.count ?? 0;
}

/** Needs the user lock. A passage in its first generation holds a reservation until that ends. */
export async function enforceWeeklyQuota(transaction: Transaction, user: UserRow): Promise<void> {
  const now = new Date();
  if (hasActivePlus(user, now)) return;
  const usedCount = await getUsedCount(transaction, user.id, getWeek(now));
  const reservedCount = await transaction.$count(
    passages,
    and(
      eq(passages.userId, user.id),
      eq(passages.status, "generating"),
      isNull(passages.countedWeek),
    ),
  );
  if (usedCount + reservedCount >= LIMITS.weeklyFreePassages) throw new HttpError("quota_exceeded");
}

/** Counts one passage in the current week, and returns that week. */
export async function incrementUsage(transaction: Transaction, userId: string): Promise<string> {
  const week = getWeek(new Date());
  await transaction
    .insert(usageWeeks)
    .values({ userId, week, count: 1 })
    .onConflictDoUpdate({
      target: [usageWeeks.userId, usageWeeks.week],
      set: { count: sql`${usageWeeks.count} + 1` },
    });
  return week;
}
