import { ApiError, type Api } from "../services/api";

type ApiCall = (...parameters: never[]) => Promise<unknown>;
type Guard = { canSend: () => boolean; onError: (error: unknown) => void };

/** Wraps every call of `api`: unless `canSend`, it rejects with code `offline` and sends nothing. */
export function guardApi(api: Api, { canSend, onError }: Guard): Api {
  function guardCall(name: string, call: ApiCall): ApiCall {
    return async (...parameters) => {
      try {
        if (!canSend()) throw new ApiError("offline", `Request "${name}" was not sent`);
        return await call(...parameters);
      } catch (error) {
        onError(error);
        throw error;
      }
    };
  }
  const calls = Object.entries<ApiCall>(api).map(([name, call]) => [name, guardCall(name, call)]);
  return Object.fromEntries(calls) as Api;
}
