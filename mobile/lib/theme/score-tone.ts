import type { Tone } from "./theme";

/** A study score of 80 or more is green, 50 to 79 amber, and below 50 red. */
export function getScoreTone(score: number): Extract<Tone, "success" | "warning" | "danger"> {
  if (score >= 80) return "success";
  return score >= 50 ? "warning" : "danger";
}
