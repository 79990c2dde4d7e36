import { useUserSelector } from "./store-context";

/** The number of edits that exist only on this device, refused ones included. */
export function usePendingChangeCount(): number {
  return useUserSelector(({ outbox }) => outbox.pending.length + outbox.refused.length);
}
