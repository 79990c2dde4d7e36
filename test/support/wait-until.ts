import { setTimeout as sleep } from "node:timers/promises";

const POLL_INTERVAL_MS = 40;
const TIMEOUT_MS = 45_000;

/** Calls `read` until its value satisfies `predicate`, and returns that value. */
export async function waitUntil<Value>(
  read: () => Value | Promise<Value>,
  predicate: (value: Value) => boolean = Boolean,
): Promise<Value> {
  const deadline = performance.now() + TIMEOUT_MS;
  for (;;) {
    const value = await read();
    if (predicate(value)) return value;
    if (performance.now() > deadline) {
      throw new Error(
        `Timeout after ${TIMEOUT_MS} ms; last value: ${JSON.stringify(value)?.slice(0, 500)}`,
      );
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
