import { once } from "node:events";
import { createServer, type IncomingHttpHeaders, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import { json } from "node:stream/consumers";
import type { Model, ModelMessage } from "@chiosa/server/model/model";
import { TASK_HEADER } from "@chiosa/server/model/vendor-model";
import { ANTHROPIC_FORMAT, OPENAI_FORMAT, type StopReason } from "./vendor-streams";

export const CHARACTERS_PER_TOKEN = 3;

type Content = string | { text: string }[];
type RequestBody = Record<string, unknown> & {
  system?: Content;
  messages: { role: string; content: Content }[];
};

export type EndpointRequest = {
  headers: IncomingHttpHeaders;
  body: RequestBody;
  system: string;
  messages: ModelMessage[];
  /** Aborts when the connection closes. */
  signal: AbortSignal;
};

type ErrorReply = { status: number; headers?: Record<string, string>; error: object };
type StreamReply = {
  chunks: Iterable<string> | AsyncIterable<string>;
  ending?: StopReason | "overload" | "disconnect" | "hang";
};
/** "hang" sends no response headers. */
export type EndpointReply = ErrorReply | StreamReply | "hang";

export type ModelEndpoint = { url: string; requests: EndpointRequest[]; close(): Promise<void> };

function readText(content: Content = ""): string {
  return typeof content === "string" ? content : content.map((part) => part.text).join("");
}

function readPrompt(body: RequestBody): Pick<EndpointRequest, "system" | "messages"> {
  const systemMessage = body.messages.find(({ role }) => role === "system");
  return {
    system: readText(body.system ?? systemMessage?.content),
    messages: body.messages
      .filter((message) => message !== systemMessage)
      .map(({ role, content }) => ({ role, content: readText(content) }) as ModelMessage),
  };
}

function countTokens(texts: string[]): number {
  return Math.ceil(texts.join("").length / CHARACTERS_PER_TOKEN);
}

async function sendStream(
  response: ServerResponse,
  request: EndpointRequest,
  { chunks, ending = "stop" }: StreamReply,
): Promise<void> {
  const format = response.req.url?.endsWith("/messages") ? ANTHROPIC_FORMAT : OPENAI_FORMAT;
  response.writeHead(200, { "content-type": "text/event-stream" }).write(format.start());
  const sentChunks: string[] = [];
  for await (const chunk of chunks) {
    sentChunks.push(chunk);
    response.write(format.text(chunk));
  }
  if (ending === "disconnect") {
    response.write(": closing\n\n", () => response.destroy());
  } else if (ending === "overload") {
    response.end(format.overload());
  } else if (ending !== "hang") {
    const prompt = [request.system, ...request.messages.map(({ content }) => content)];
    const usage = { inputTokens: countTokens(prompt), outputTokens: countTokens(sentChunks) };
    response.end(format.finish(ending, usage));
  }
}

/** Serves the OpenAI chat completions API and the Anthropic messages API on loopback. */
export async function startModelEndpoint(
  getReply: (request: EndpointRequest, requestIndex: number) => EndpointReply,
): Promise<ModelEndpoint> {
  const requests: EndpointRequest[] = [];

  async function handleRequest(response: ServerResponse): Promise<void> {
    const connection = new AbortController();
    response.on("close", () => connection.abort());
    const body = (await json(response.req)) as RequestBody;
    const { headers } = response.req;
    const request = { headers, body, ...readPrompt(body), signal: connection.signal };
    requests.push(request);
    const reply = getReply(request, requests.length - 1);
    if (reply === "hang") return;
    if ("chunks" in reply) return sendStream(response, request, reply);
    response.writeHead(reply.status, { "content-type": "application/json", ...reply.headers });
    response.end(JSON.stringify({ type: "error", error: reply.error }));
  }

  const server = createServer((_, response) =>
    handleRequest(response).catch(() => response.destroy()),
  );
  await once(server.listen(0, "127.0.0.1"), "listening");
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
    requests,
    async close() {
      server.close().closeAllConnections();
      await once(server, "close");
    },
  };
}

/** Puts `model` behind HTTP, so that the real client can call it. */
export function serveModel(model: Model): Promise<ModelEndpoint> {
  return startModelEndpoint(({ headers, body, system, messages, signal }) => ({
    chunks: model.streamText({
      task: String(headers[TASK_HEADER]),
      system,
      messages,
      maxOutputTokens: Number(body.max_tokens),
      signal,
    }),
  }));
}
