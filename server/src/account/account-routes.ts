import { eq } from "drizzle-orm";
import type { ServerContext } from "../context";
import { generationRuns, signInChallenges, users } from "../db/schema";
import { withUserLock } from "../db/user-lock";
import type { Router } from "../http/router";
import { deleteRateLimitCounters } from "../limits/rate-limits";
import { loadAccount } from "./load-account";

export function addAccountRoutes(router: Router, { database, jobQueue }: ServerContext): void {
  router.addRoute("getAccount", ({ user }) => loadAccount(database, user));

  router.addRoute("deleteAccount", ({ user }) =>
    withUserLock(database, user.id, async (transaction) => {
      await jobQueue.removeRuns(transaction, eq(generationRuns.userId, user.id));
      await deleteRateLimitCounters(transaction, [user.id, user.email]);
      await transaction.delete(signInChallenges).where(eq(signInChallenges.email, user.email));
      // Every other table cascades from this row.
      await transaction.delete(users).where(eq(users.id, user.id));
      return {};
    }),
  );
}
