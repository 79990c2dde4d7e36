import { ModelError } from "./model";

export type IdleTimeout = { signal: AbortSignal; restart(): void; stop(): void };

/** `signal` aborts with a "timeout" `ModelError` when `timeoutMs` pass after the last `restart`. */
export function createIdleTimeout(timeoutMs: number): IdleTimeout {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  return {
    signal: controller.signal,
    restart() {
      clearTimeout(timer);
      timer = setTimeout(() => {
        controller.abort(new ModelError("timeout", `The model timed out after ${timeoutMs} ms`));
      }, timeoutMs);
    },
    stop() {
      clearTimeout(timer);
    },
  };
}
