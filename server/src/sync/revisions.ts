import { eq, sql } from "drizzle-orm";
import { getFirstRow, type Transaction } from "../db/database";
import { users } from "../db/schema";

/** The user's row stays locked until commit, so a higher revision never becomes visible first. */
export async function allocateRevision(transaction: Transaction, userId: string): Promise<number> {
  const rows = await transaction
    .update(users)
    .set({ revision: sql`${users.revision} + 1` })
    .where(eq(users.id, userId))
    .returning({ revision: users.revision });
  return getFirstRow(rows).revision;
}
