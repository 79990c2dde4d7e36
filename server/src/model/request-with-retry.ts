import { ModelError, type Model, type ModelMessage, type ModelRequest } from "./model";

/** Thrown by a validator. `problems` are prompt text: they tell the model what to correct. */
export class InvalidAnswerError extends Error {
  override readonly name = "InvalidAnswerError";

  constructor(readonly problems: string[]) {
    super("The model's answer failed validation");
  }
}

const MAX_REPORTED_PROBLEMS = 12;

function buildCorrectionMessages(answer: string, problems: string[]): ModelMessage[] {
  const feedback = [
    "La risposta non è utilizzabile:",
    ...problems.slice(0, MAX_REPORTED_PROBLEMS).map((problem) => `- ${problem}`),
    "Riscrivila per intero, corretta e nel formato richiesto, senza commenti.",
  ];
  return [
    // Anthropic rejects an empty message.
    { role: "assistant", content: answer.trim() || "(nessuna risposta)" },
    { role: "user", content: feedback.join("\n") },
  ];
}

function isIncompleteAnswer(error: unknown): boolean {
  return error instanceof ModelError && ["truncated", "interrupted"].includes(error.reason);
}

/**
 * Passes the model's stream to `readAnswer`. An invalid or incomplete answer gets one more call,
 * which names the problems. A second invalid answer throws an "invalid_output" `ModelError`.
 */
export async function requestWithRetry<Result>(
  model: Model,
  request: ModelRequest,
  readAnswer: (chunks: AsyncIterable<string>) => Promise<Result>,
): Promise<Result> {
  let firstAnswer = "";
  async function* recordFirstAnswer(): AsyncIterable<string> {
    for await (const chunk of model.streamText(request)) {
      firstAnswer += chunk;
      yield chunk;
    }
  }

  const messages = [...request.messages];
  try {
    return await readAnswer(recordFirstAnswer());
  } catch (error) {
    request.signal.throwIfAborted();
    if (error instanceof InvalidAnswerError) {
      messages.push(...buildCorrectionMessages(firstAnswer, error.problems));
    } else if (!isIncompleteAnswer(error)) {
      throw error;
    }
  }

  try {
    return await readAnswer(model.streamText({ ...request, messages }));
  } catch (error) {
    if (!(error instanceof InvalidAnswerError)) throw error;
    // The problems quote the student's text, so they stay out of the error.
    throw new ModelError("invalid_output", `The retry of task "${request.task}" failed validation`);
  }
}
