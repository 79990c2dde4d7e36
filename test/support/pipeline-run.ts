import { text } from "node:stream/consumers";
import type { Language } from "@chiosa/grammar";
import {
  generatePassage,
  type GeneratedSentence,
} from "@chiosa/server/generation/pipeline/generate-passage";
import type { ModelRequest } from "@chiosa/server/model/model";
import { createStandInModel } from "../../dev/model/stand-in-model";

/** Replaces the stand-in's `answer`. `callIndex` counts the calls of the same task. */
export type AnswerOverride = (
  answer: string,
  callIndex: number,
  request: ModelRequest,
) => string | AsyncIterable<string>;

type RunOptions = {
  sourceText: string;
  language?: Language;
  overrides?: Record<string, AnswerOverride>;
  signal?: AbortSignal;
};

/** Runs the pipeline against the stand-in model and records its requests and events. */
export function runPipeline({
  sourceText,
  language = "la",
  overrides = {},
  signal = new AbortController().signal,
}: RunOptions) {
  const standInModel = createStandInModel();
  const requests: ModelRequest[] = [];
  const events: GeneratedSentence[] = [];
  const listRequests = (task: string) => requests.filter((request) => request.task === task);

  async function* streamText(request: ModelRequest) {
    const callIndex = listRequests(request.task).length;
    requests.push(request);
    const answer = await text(standInModel.streamText(request));
    const chunks = overrides[request.task]?.(answer, callIndex, request) ?? answer;
    yield* typeof chunks === "string" ? [chunks] : chunks;
  }

  const result = generatePassage({
    model: { name: "test", streamText },
    language,
    sourceText,
    signal,
    onSentence: (sentence) => void events.push(sentence),
  });
  return { result, requests, listRequests, events };
}
