import type { PassageStatus } from "@chiosa/contract";
import { hasErrorCode } from "../services/api";
import { selectPendingMutations } from "../store/selectors";
import { StorageError } from "../store/storage-error";
import { createTaskQueue } from "../store/task-queue";
import { accountSlice, syncStatusSlice, type SyncStatus } from "../store/user-slices";
import { downloadPassages, pullChanges, selectDownloadBatch } from "./pull-changes";
import { pushMutations } from "./push-outbox";
import type { SyncContext } from "./sync-context";

const { updateSyncStatus } = syncStatusSlice.actions;

const GENERATION_POLL_INTERVAL_MS = 400;
const IDLE_POLL_INTERVAL_MS = 30_000;
const INITIAL_RETRY_DELAY_MS = 500;

export type SyncEngine = {
  /** Runs one cycle: outbox, change feed, one batch of downloads, account. Never rejects. */
  runCycle: () => Promise<void>;
  /** Starts a cycle as soon as possible, unless paused. */
  requestSync: () => void;
  /** Sends the pending mutations of one passage, and rejects if any remains. */
  pushPassage: (passageId: string) => Promise<void>;
  /** Never rejects: after a failure, the next cycle retries. */
  refreshAccount: () => Promise<void>;
  /** Starts scheduling cycles. The engine is created paused. */
  resume: () => void;
  pause: () => void;
};

function classifyFailure(error: unknown): SyncStatus["failure"] {
  if (error instanceof StorageError) return "storage";
  return hasErrorCode(error, "offline") ? "unreachable" : "server";
}

export function createSyncEngine(context: SyncContext): SyncEngine {
  const { api, store } = context;
  const enqueueCycle = createTaskQueue();
  const enqueuePush = createTaskQueue();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isPaused = true;
  let isCycleQueued = false;
  let failureCount = 0;
  /** The value of `getUsageFingerprint` when the account was last fetched. */
  let accountFingerprint: string | null = null;

  function countPassages(status: PassageStatus): number {
    const entries = Object.values(store.getState().catalog.entries);
    return entries.filter((entry) => entry.status === status).length;
  }

  /** Changes whenever the weekly usage may have: a generation has ended, or the week has. */
  function getUsageFingerprint(): string {
    const resetsAt = store.getState().account.value?.usage.resetsAt ?? 0;
    const isWeekOver = new Date(resetsAt) < new Date();
    return [countPassages("ready"), countPassages("generating"), isWeekOver].join();
  }

  async function fetchAccount(): Promise<void> {
    const fingerprint = getUsageFingerprint();
    const cachedAccount = store.getState().account.value;
    accountFingerprint = null;
    const account = await api.getAccount();
    // An account that was set meanwhile, such as after a purchase, may be newer than this response.
    if (store.getState().account.value !== cachedAccount) return;
    store.dispatch(accountSlice.actions.setAccount(account));
    accountFingerprint = fingerprint;
  }

  /** Resolves to the delay before the next cycle, in milliseconds. */
  async function runSyncSteps(): Promise<number> {
    const [deferral] = await enqueuePush(() =>
      pushMutations(context, store.getState().outbox.pending),
    );
    store.dispatch(updateSyncStatus({ deferralMessage: deferral?.message ?? null }));
    await pullChanges(context);
    const batch = selectDownloadBatch(store.getState());
    await downloadPassages(context, batch);
    if (accountFingerprint !== getUsageFingerprint()) await fetchAccount();

    const nextBatch = selectDownloadBatch(store.getState());
    if (nextBatch.some((id) => !batch.includes(id))) return 0;
    return countPassages("generating") > 0 ? GENERATION_POLL_INTERVAL_MS : IDLE_POLL_INTERVAL_MS;
  }

  function runCycle(): Promise<void> {
    isCycleQueued = true;
    return enqueueCycle(async () => {
      isCycleQueued = false;
      clearTimeout(timer);
      let failure: SyncStatus["failure"] = null;
      let delayMs: number;
      try {
        delayMs = await runSyncSteps();
        failureCount = 0;
      } catch (error) {
        failure = classifyFailure(error);
        delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** failureCount, IDLE_POLL_INTERVAL_MS);
        failureCount += 1;
      }
      store.dispatch(updateSyncStatus({ failure }));
      if (!isPaused) timer = setTimeout(requestSync, delayMs);
    });
  }

  function requestSync(): void {
    if (!isPaused && !isCycleQueued) void runCycle();
  }

  return {
    runCycle,
    requestSync,
    refreshAccount: () => fetchAccount().catch(requestSync),
    async pushPassage(passageId) {
      const [deferral] = await enqueuePush(() =>
        pushMutations(context, selectPendingMutations(store.getState(), passageId)),
      );
      if (deferral) throw deferral;
    },
    resume() {
      if (isPaused) accountFingerprint = null;
      isPaused = false;
      failureCount = 0;
      requestSync();
    },
    pause() {
      isPaused = true;
      clearTimeout(timer);
    },
  };
}
