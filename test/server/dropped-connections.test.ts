import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { expect, test } from "vitest";
import { queryOnce } from "../../dev/server/local-database";
import { hasErrorCode } from "../../mobile/lib/services/api";
import { createUniqueText, submitPassage, waitForGeneration } from "../support/test-user";
import { setUpTestServer } from "../support/vitest-server";

const { server } = await setUpTestServer();

async function dropConnectionsRepeatedly() {
  for (let count = 0; count < 25; count++) {
    await queryOnce(
      server.context.settings.DATABASE_URL,
      `select pg_terminate_backend(pid) from pg_stat_activity
       where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`,
    );
    await sleep(40);
  }
}

/** Any error other than `unavailable` fails the test. */
async function retryWhileUnavailable<Result>(send: () => Promise<Result>): Promise<Result> {
  try {
    return await send();
  } catch (error) {
    if (!hasErrorCode(error, "unavailable")) throw error;
    return retryWhileUnavailable(send);
  }
}

test("passages submitted while connections drop all become ready and count once", async () => {
  const { api } = await server.createUser({ isPlus: true });
  const ids: string[] = [];
  let isDropping = true;
  const drops = dropConnectionsRepeatedly().finally(() => (isDropping = false));
  while (isDropping && ids.length < 50) {
    const fields = { id: randomUUID(), sourceText: createUniqueText() };
    ids.push((await retryWhileUnavailable(() => submitPassage(api, fields))).id);
  }
  await drops;

  for (const id of ids) {
    expect((await retryWhileUnavailable(() => waitForGeneration(api, id))).status).toBe("ready");
  }
  expect((await api.getAccount()).usage.count).toBe(ids.length);
});
