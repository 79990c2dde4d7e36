// Fixed-window counters in PostgreSQL, shared by all server processes.
import { and, eq, gt, inArray, lt, lte, or, sql } from "drizzle-orm";
import type { Queryable } from "../db/database";
import { rateLimitCounters as counters } from "../db/schema";
import { HttpError } from "../http/http-error";
import { computeSha256 } from "../sha256";
import { RATE_LIMIT_RULES, type RateLimitName } from "./rate-limit-rules";

/** Counts one use by `subject` (an email, IP address or user id), or throws `rate_limited`. */
export async function enforceRateLimit(
  database: Queryable,
  name: RateLimitName,
  subject: string,
): Promise<void> {
  const { maxCount, getWindowEnd, message } = RATE_LIMIT_RULES[name];
  const now = new Date();
  const isExpired = lte(counters.expiresAt, now);
  const { rowCount } = await database
    .insert(counters)
    .values({ subjectHash: computeSha256(subject), name, count: 1, expiresAt: getWindowEnd(now) })
    .onConflictDoUpdate({
      target: [counters.subjectHash, counters.name],
      set: {
        count: sql`case when ${isExpired} then 1 else ${counters.count} + 1 end`,
        expiresAt: sql`case when ${isExpired} then excluded.expires_at else ${counters.expiresAt} end`,
      },
      setWhere: or(isExpired, lt(counters.count, maxCount)),
    });
  if (rowCount === 0) throw new HttpError("rate_limited", message);
}

/** Undoes one `enforceRateLimit` call. */
export async function refundRateLimit(
  database: Queryable,
  name: RateLimitName,
  subject: string,
): Promise<void> {
  await database
    .update(counters)
    .set({ count: sql`${counters.count} - 1` })
    .where(
      and(
        eq(counters.subjectHash, computeSha256(subject)),
        eq(counters.name, name),
        gt(counters.count, 0),
      ),
    );
}

export async function deleteRateLimitCounters(
  database: Queryable,
  subjects: string[],
): Promise<void> {
  await database.delete(counters).where(inArray(counters.subjectHash, subjects.map(computeSha256)));
}
