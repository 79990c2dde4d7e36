import { randomUUID } from "node:crypto";
import type { Passage, RouteRequest } from "@chiosa/contract";
import { createSession } from "@chiosa/server/auth/sessions";
import { getFirstRow, type Queryable } from "@chiosa/server/db/database";
import { users } from "@chiosa/server/db/schema";
import type { Api } from "../../mobile/lib/services/api";
import { createHttpApi } from "../../mobile/lib/services/http-api";
import { waitUntil } from "./wait-until";

/** A signed-in student. `api` is the app's own client. */
export type TestUser = { id: string; email: string; token: string; api: Api };
type PassageFields = Partial<RouteRequest<"createPassage">["body"]>;

export function createUniqueEmail(): string {
  return `${randomUUID()}@chiosa.test`;
}

/** Inserts a user and a session, without going through mail. */
export async function insertTestUser(
  database: Queryable,
  serverUrl: string,
  { isPlus = false, email = createUniqueEmail() } = {},
): Promise<TestUser> {
  const plan = isPlus && { plan: "plus" as const, planExpiresAt: new Date("2100-01-01") };
  const user = getFirstRow(
    await database
      .insert(users)
      .values({ email, ...plan })
      .returning(),
  );
  const { token } = await createSession(database, user, "password");
  return { id: user.id, email, token, api: createHttpApi(serverUrl, token) };
}

let textCount = 0;

/** Two Latin sentences that differ at each call, so the server cannot copy an earlier output. */
export function createUniqueText(): string {
  const suffix = String(++textCount).replace(/\d/g, (digit) => `${"bcdfglmnpr"[Number(digit)]}a`);
  return `Puella rosam amat. Cornelia${suffix} in horto ambulat.`;
}

/** Creates a passage and, unless `fields.generate` is false, starts its generation. */
export function submitPassage(api: Api, fields: PassageFields = {}) {
  return api.createPassage({
    body: { language: "la", sourceText: createUniqueText(), generate: true, ...fields },
  });
}

export function waitForGeneration(api: Api, id: string): Promise<Passage> {
  return waitUntil(
    () => api.getPassage({ params: { id } }),
    (passage) => passage.status !== "generating",
  );
}

/** Submits a passage and waits until it is ready or failed. */
export async function generateTestPassage(api: Api, fields: PassageFields = {}): Promise<Passage> {
  return waitForGeneration(api, (await submitPassage(api, fields)).id);
}
