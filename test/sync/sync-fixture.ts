import { randomUUID } from "node:crypto";
import { createSession } from "@chiosa/server/auth/sessions";
import { users } from "@chiosa/server/db/schema";
import { eq } from "drizzle-orm";
import { ApiError, type Api, type ApiErrorCode } from "@/lib/services/api";
import { startTestDevice } from "../support/test-device";
import { createUniqueText, type TestUser } from "../support/test-user";
import { setUpTestServer } from "../support/vitest-server";

/** Stands between a device and the server. `send` performs the request. */
export type Interceptor = (routeName: string, send: () => Promise<unknown>) => Promise<unknown>;

export const deliverRequest: Interceptor = (_, send) => send();

/** Answers `code` without reaching the server: to every request, or only to `failingRouteName`. */
export function failRequests(code: ApiErrorCode, failingRouteName?: keyof Api): Interceptor {
  return async (routeName, send) => {
    if (routeName === (failingRouteName ?? routeName)) throw new ApiError(code, `errore ${code}`);
    return send();
  };
}

export function createDraftInput() {
  return { id: randomUUID(), language: "la" as const, sourceText: createUniqueText() };
}

const { server } = await setUpTestServer();

export function createUser({ isPlus = true } = {}) {
  return server.createUser({ isPlus });
}

export type SyncDevice = Awaited<ReturnType<typeof startDevice>>;

/** A device signed in as `user` on the real server. It has not synced yet. */
export async function startDevice(user: TestUser) {
  const network = { intercept: deliverRequest, routeNames: [] as string[] };
  const device = await startTestDevice((token) => {
    const calls = Object.entries(server.createApi(token!)).map(([routeName, call]) => [
      routeName,
      (request: never) => {
        network.routeNames.push(routeName);
        return network.intercept(routeName, () => call(request, undefined as never));
      },
    ]);
    return Object.fromEntries(calls);
  });

  async function signIn({ id }: TestUser = user) {
    const { database } = server.context;
    const [row] = await database.select().from(users).where(eq(users.id, id));
    await device.manager.startSession(await createSession(database, row!, "password"));
  }

  await signIn();
  return Object.assign(device, { network, signIn });
}

export async function startSyncedDevice(user: TestUser) {
  const device = await startDevice(user);
  await device.synchronize();
  return device;
}
