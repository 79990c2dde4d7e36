import { eq } from "drizzle-orm";
import { HttpError } from "../http/http-error";
import { runTransaction, type Database, type Transaction } from "./database";
import { users, type UserRow } from "./schema";

/**
 * Runs `write` in a transaction that holds the user's row lock. Every write to a user's library
 * takes it, so quota checks cannot race and revisions commit in ascending order.
 */
export function withUserLock<Result>(
  database: Database,
  userId: string,
  write: (transaction: Transaction, user: UserRow) => Promise<Result>,
): Promise<Result> {
  return runTransaction(database, async (transaction) => {
    const user = await lockUser(transaction, userId);
    if (!user) throw new HttpError("account_deleted");
    return write(transaction, user);
  });
}

export async function lockUser(
  transaction: Transaction,
  userId: string,
): Promise<UserRow | undefined> {
  const [user] = await transaction
    .select()
    .from(users)
    .where(eq(users.id, userId))
    .for("no key update");
  return user;
}
