import type { ModelRequest } from "@chiosa/server/model/model";

/** What a real model sees of a request. */
export type Prompt = Pick<ModelRequest, "system" | "messages">;

/** Returns the whole text of the answer. */
export type TaskHandler = (prompt: Prompt) => string;

/** The value that `formatPromptData` put in the first message. */
export function readPromptData<Data>({ messages }: Prompt): Data {
  const json = /<dati>([^<]*)<\/dati>/.exec(messages[0]?.content ?? "")?.[1];
  if (json === undefined) throw new TypeError("The first message has no <dati> element");
  return JSON.parse(json) as Data;
}
