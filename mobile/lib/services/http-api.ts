import {
  errorResponseSchema,
  ROUTES,
  tutorEventSchema,
  type RouteDefinition,
  type RouteRequest,
  type TutorEvent,
  type TutorMessage,
} from "@chiosa/contract";
import axios from "axios";
import { createParser } from "eventsource-parser";
import { ApiError, type Api, type TutorStreamOptions } from "./api";

const REQUEST_TIMEOUT_MS = 30_000;
/** These routes wait for the model, which can take over a minute. */
const MODEL_ROUTES: RouteDefinition[] = [
  ROUTES.scoreTranslation,
  ROUTES.startQuiz,
  ROUTES.answerQuiz,
];
const MODEL_REQUEST_TIMEOUT_MS = 150_000;

type HttpRequest = { params?: { id: string }; query?: unknown; body?: unknown };

function buildPath(route: RouteDefinition, request: HttpRequest): string {
  return route.path.replace(":id", encodeURIComponent(request.params?.id ?? ""));
}

/** A body that is not our error format comes from a proxy or a captive portal. */
function createApiError(responseBody: unknown): ApiError {
  const parsed = errorResponseSchema.safeParse(responseBody);
  return parsed.success
    ? new ApiError(parsed.data.code, parsed.data.message)
    : new ApiError("offline", "No valid response from the API server");
}

async function readTutorStream(
  body: ReadableStream<Uint8Array>,
  onDelta: (text: string) => void,
): Promise<TutorMessage> {
  const events: TutorEvent[] = [];
  const parser = createParser({
    onEvent: ({ data }) => events.push(tutorEventSchema.parse(JSON.parse(data))),
  });
  const decoder = new TextDecoder();
  const reader = body.getReader();
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    parser.feed(decoder.decode(chunk.value, { stream: true }));
    for (const event of events.splice(0)) {
      if (event.type === "done") return event.message;
      if (event.type === "error") throw new ApiError(event.code, event.message);
      onDelta(event.text);
    }
  }
  throw new ApiError("offline", 'The tutor stream ended without a "done" event');
}

export function createHttpApi(baseUrl: string, token: string | null): Api {
  const headers: Record<string, string> = token ? { Authorization: `Bearer ${token}` } : {};
  const client = axios.create({
    baseURL: baseUrl,
    headers,
    responseType: "json",
    // Rejects the HTML page that a captive portal sends with status 200.
    transitional: { silentJSONParsing: false },
  });

  async function sendRequest(route: RouteDefinition, request: HttpRequest = {}): Promise<unknown> {
    try {
      const response = await client.request<unknown>({
        method: route.method,
        url: buildPath(route, request),
        params: request.query,
        // Without a body axios declares a form content type, which the server rejects.
        data: route.method === "GET" ? undefined : (request.body ?? {}),
        timeout: MODEL_ROUTES.includes(route) ? MODEL_REQUEST_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
      });
      return response.data;
    } catch (error) {
      throw createApiError(axios.isAxiosError(error) ? error.response?.data : undefined);
    }
  }

  // axios cannot stream a response on a phone; Expo's global fetch can.
  async function askTutor(
    request: RouteRequest<"askTutor">,
    { onDelta, signal }: TutorStreamOptions,
  ): Promise<TutorMessage> {
    try {
      const response = await fetch(client.getUri({ url: buildPath(ROUTES.askTutor, request) }), {
        method: ROUTES.askTutor.method,
        headers: { ...headers, "Content-Type": "application/json", Accept: "text/event-stream" },
        body: JSON.stringify(request.body),
        signal,
      });
      if (!response.ok || !response.body) throw createApiError(await response.json());
      return await readTutorStream(response.body, onDelta);
    } catch (error) {
      throw error instanceof ApiError ? error : createApiError(undefined);
    }
  }

  const routeCalls = Object.entries(ROUTES).map(([name, route]) => [
    name,
    (request?: HttpRequest) => sendRequest(route, request),
  ]);
  return { ...Object.fromEntries(routeCalls), askTutor } as Api;
}
