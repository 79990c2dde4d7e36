import type { Api } from "@/lib/services/api";
import { useUserSession } from "./store-context";

/** A 401 ends the session. While offline, calls reject with code `offline` and send nothing. */
export function useApi(): Api {
  return useUserSession().api;
}
