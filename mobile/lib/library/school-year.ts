/** September, as `Date` numbers it. */
const FIRST_MONTH = 8;

export type SchoolMonth = {
  /** The calendar year in which the school year starts. */
  schoolYear: number;
  /** 0 for September, 11 for August. */
  monthIndex: number;
};

/** In the device's time zone, like the dates that the list shows. */
export function getSchoolMonth(timestamp: string): SchoolMonth {
  const date = new Date(timestamp);
  const monthCount = date.getFullYear() * 12 + date.getMonth() - FIRST_MONTH;
  return { schoolYear: Math.floor(monthCount / 12), monthIndex: monthCount % 12 };
}

export function getMonthTimestamp({ schoolYear, monthIndex }: SchoolMonth): string {
  return new Date(schoolYear, FIRST_MONTH + monthIndex, 15).toISOString();
}

/** "2026/27" */
export function formatSchoolYear(schoolYear: number): string {
  return `${schoolYear}/${String(schoolYear + 1).slice(-2)}`;
}
