import { readPromptData, type TaskHandler } from "../task-handler";
import { answerMarking, answerQuestions } from "./quiz-handlers";
import { answerStudy } from "./study-handler";
import { answerTutor } from "./tutor-handler";

export const PRACTICE_HANDLERS: Record<string, TaskHandler> = {
  study: (prompt) => JSON.stringify(answerStudy(readPromptData(prompt))),
  tutor: answerTutor,
  quiz_questions: (prompt) => JSON.stringify(answerQuestions(readPromptData(prompt))),
  quiz_marking: (prompt) => JSON.stringify(answerMarking(readPromptData(prompt))),
};
