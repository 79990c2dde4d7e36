// Carries model calls between two threads. Each call has its own port, and closing it aborts the call.
import { on } from "node:events";
import { MessageChannel, type MessagePort } from "node:worker_threads";
import {
  ModelError,
  type Model,
  type ModelErrorReason,
  type ModelRequest,
  type ModelUsage,
} from "./model";

type CallMessage = { request: Omit<ModelRequest, "signal" | "onUsage">; port: MessagePort };
type AnswerMessage =
  | { type: "text"; text: string }
  | { type: "usage"; usage: ModelUsage }
  | { type: "error"; reason: ModelErrorReason; message: string }
  | { type: "end" };

async function answerCall(model: Model, { request, port }: CallMessage): Promise<void> {
  const sendMessage = (message: AnswerMessage): void => port.postMessage(message);
  const onUsage = (usage: ModelUsage): void => sendMessage({ type: "usage", usage });
  const controller = new AbortController();
  port.once("close", () => controller.abort());
  try {
    for await (const text of model.streamText({ ...request, onUsage, signal: controller.signal })) {
      sendMessage({ type: "text", text });
    }
    sendMessage({ type: "end" });
  } catch (error) {
    const { reason, message } =
      error instanceof ModelError ? error : new ModelError("interrupted", "The call was aborted");
    sendMessage({ type: "error", reason, message });
  }
}

/** Answers with `model` the calls that arrive on `callPort`. */
export function serveModelCalls(model: Model, callPort: MessagePort): void {
  callPort.on("message", (call: CallMessage) => void answerCall(model, call));
}

/** The model that `serveModelCalls` serves at the other end of `callPort`. */
export function createRemoteModel(name: string, callPort: Pick<MessagePort, "postMessage">): Model {
  return {
    name,
    async *streamText({ signal, onUsage, ...request }) {
      signal.throwIfAborted();
      const { port1: localPort, port2: remotePort } = new MessageChannel();
      callPort.postMessage({ request, port: remotePort } satisfies CallMessage, [remotePort]);
      try {
        const messages = on(localPort, "message", { signal }) as AsyncIterable<[AnswerMessage]>;
        for await (const [message] of messages) {
          if (message.type === "end") return;
          if (message.type === "error") throw new ModelError(message.reason, message.message);
          if (message.type === "usage") onUsage?.(message.usage);
          else yield message.text;
        }
      } catch (error) {
        signal.throwIfAborted();
        throw error;
      } finally {
        localPort.close();
      }
    },
  };
}
