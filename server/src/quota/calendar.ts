import { DateTime } from "luxon";

function toRomeTime(instant: Date): DateTime {
  return DateTime.fromJSDate(instant, { zone: "Europe/Rome" });
}

/** The ISO week-year and week in Europe/Rome, such as "2026-W53". */
export function getWeek(instant: Date): string {
  return toRomeTime(instant).toFormat("kkkk-'W'WW");
}

export function getNextWeekStart(instant: Date): Date {
  return toRomeTime(instant).startOf("week").plus({ weeks: 1 }).toJSDate();
}

export function getNextDayStart(instant: Date): Date {
  return toRomeTime(instant).startOf("day").plus({ days: 1 }).toJSDate();
}
