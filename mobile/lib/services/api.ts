import type {
  ErrorCode,
  RouteName,
  RouteRequest,
  RouteResponse,
  TutorMessage,
} from "@chiosa/contract";

type RouteCall<Name extends RouteName> = keyof RouteRequest<Name> extends never
  ? () => Promise<RouteResponse<Name>>
  : (request: RouteRequest<Name>) => Promise<RouteResponse<Name>>;

export type TutorStreamOptions = { onDelta: (text: string) => void; signal: AbortSignal };

/** One method for each route of the contract. Every failure rejects with an `ApiError`. */
export type Api = { [Name in Exclude<RouteName, "askTutor">]: RouteCall<Name> } & {
  askTutor: (
    request: RouteRequest<"askTutor">,
    options: TutorStreamOptions,
  ) => Promise<TutorMessage>;
};

/** `offline` means that no answer came from our own server. */
export type ApiErrorCode = ErrorCode | "offline";

export class ApiError extends Error {
  readonly code: ApiErrorCode;

  /** Except for `offline`, `message` is the server's Italian text. */
  constructor(code: ApiErrorCode, message: string) {
    super(message);
    this.name = "ApiError";
    this.code = code;
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}
