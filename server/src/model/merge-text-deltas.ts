import type { LanguageModelMiddleware } from "ai";

type StreamResult = Awaited<ReturnType<NonNullable<LanguageModelMiddleware["wrapStream"]>>>;
type StreamPart = StreamResult["stream"] extends ReadableStream<infer Part> ? Part : never;

/**
 * Passes consecutive text deltas on as one. The SDK parses the partial JSON again at every delta
 * and pipes each through many streams, which is wasted CPU for an answer that is read whole.
 */
export function createMergeDeltasMiddleware(onDelta: () => void): LanguageModelMiddleware {
  return {
    specificationVersion: "v3",
    async wrapStream({ doStream }) {
      const result = await doStream();
      const reader = result.stream.getReader();
      const stream = new ReadableStream<StreamPart>({
        async pull(controller) {
          let merged: Extract<StreamPart, { type: "text-delta" }> | undefined;
          let { value: part } = await reader.read();
          for (; part?.type === "text-delta"; { value: part } = await reader.read()) {
            onDelta();
            merged = { ...part, delta: (merged?.delta ?? "") + part.delta };
          }
          if (merged) controller.enqueue(merged);
          if (part) controller.enqueue(part);
          else controller.close();
        },
        cancel: (reason) => reader.cancel(reason),
      });
      return { ...result, stream };
    },
  };
}
