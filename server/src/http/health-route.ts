import { sql } from "drizzle-orm";
import type { ServerContext } from "../context";
import type { Router } from "./router";

export function addHealthRoute(router: Router, { database }: ServerContext): void {
  router.addRoute("getHealth", async () => {
    await database.execute(sql`select 1`);
    return { status: "ok" };
  });
}
