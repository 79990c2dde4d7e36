import { afterAll, afterEach, vi } from "vitest";
import { createTestModel } from "./test-model";
import { startTestServer, type TestServerOptions } from "./test-server";

/** Starts one server for a Vitest file. The model and the clock are reset after each test. */
export async function setUpTestServer(options: Omit<TestServerOptions, "model"> = {}) {
  const model = createTestModel();
  const server = await startTestServer({ ...options, model });
  afterEach(() => {
    model.reset();
    vi.useRealTimers();
  });
  afterAll(() => server.close());
  return { server, model };
}

/** Moves `Date` forward, for the server too. Timers keep running in real time. */
export function advanceClock({ days = 0, minutes = 0 }): void {
  vi.setSystemTime(Date.now() + (days * 24 * 60 + minutes) * 60_000);
}
