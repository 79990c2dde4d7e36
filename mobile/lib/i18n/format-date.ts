const DATE_FORMATS = {
  /** "8 gen" */
  short: { day: "numeric", month: "short" },
  /** "8 gen 2027" */
  medium: { day: "numeric", month: "short", year: "numeric" },
  /** "8 gennaio 2027" */
  long: { day: "numeric", month: "long", year: "numeric" },
  /** "gennaio 2027" */
  month: { month: "long", year: "numeric" },
  /** "8 gen, 17:30" */
  dateTime: { day: "numeric", month: "short", hour: "2-digit", minute: "2-digit" },
  /** "lunedì 11 gennaio": the quota resets at midnight in Rome, wherever the phone is. */
  quotaReset: { weekday: "long", day: "numeric", month: "long", timeZone: "Europe/Rome" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
type DateFormatName = keyof typeof DATE_FORMATS;

// Constructing a formatter costs far more than using one.
const formatters: Partial<Record<DateFormatName, Intl.DateTimeFormat>> = {};

export function formatDate(timestamp: string, formatName: DateFormatName): string {
  formatters[formatName] ??= new Intl.DateTimeFormat("it-IT", DATE_FORMATS[formatName]);
  return formatters[formatName].format(new Date(timestamp));
}
