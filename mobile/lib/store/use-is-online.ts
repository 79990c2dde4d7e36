import { selectIsOnline } from "./selectors";
import { useUserSelector } from "./store-context";

/** False without a network, and from an unanswered sync until the next answered one. */
export function useIsOnline(): boolean {
  return useUserSelector(selectIsOnline);
}
