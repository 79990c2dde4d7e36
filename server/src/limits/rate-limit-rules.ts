import { ERROR_MESSAGES } from "../http/http-error";
import { getNextDayStart } from "../quota/calendar";

type RateLimitRule = { maxCount: number; getWindowEnd: (now: Date) => Date; message: string };

function createQuarterHourRule(
  maxCount: number,
  message = ERROR_MESSAGES.rate_limited,
): RateLimitRule {
  return { maxCount, getWindowEnd: (now) => new Date(now.getTime() + 15 * 60_000), message };
}

function createDailyRule(maxCount: number, unitLabel: string): RateLimitRule {
  const message = `Hai raggiunto il limite di ${maxCount} ${unitLabel} al giorno: riprova domani`;
  return { maxCount, getWindowEnd: getNextDayStart, message };
}

/** A whole school can share one IP address, so the tight limits are those per email or user. */
export const RATE_LIMIT_RULES = {
  passwordPerEmail: createQuarterHourRule(
    10,
    "Troppi tentativi: riprova tra un quarto d'ora o accedi con un codice via email",
  ),
  passwordPerIpAddress: createQuarterHourRule(1000),
  mailPerEmail: createQuarterHourRule(
    5,
    "Hai già chiesto diverse email: usa l'ultima o riprova tra un quarto d'ora",
  ),
  dailyMailPerEmail: createDailyRule(20, "email di accesso"),
  mailPerIpAddress: createQuarterHourRule(500),
  // The subject of the rules below is a user id.
  receipt: createQuarterHourRule(60),
  creation: createDailyRule(2000, "versioni salvate"),
  generation: createDailyRule(100, "nuove analisi"),
  regeneration: createDailyRule(20, "analisi ripetute"),
  scoring: createDailyRule(500, "correzioni"),
  tutor: createDailyRule(300, "domande al tutor"),
  quiz: createDailyRule(60, "interrogazioni"),
} satisfies Record<string, RateLimitRule>;

export type RateLimitName = keyof typeof RATE_LIMIT_RULES;
