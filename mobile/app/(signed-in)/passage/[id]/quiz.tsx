import type { ReactNode } from "react";
import { PassageRoute } from "@/lib/passage/passage-route";
import { QuizScreen } from "@/lib/quiz/quiz-screen";

export default function Route(): ReactNode {
  return <PassageRoute screen={QuizScreen} />;
}
