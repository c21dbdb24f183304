import type { LocalDate } from "@hapjang/contracts/primitives";
import { memoize } from "es-toolkit/function";

import type { LocalTime } from "../time/offsetDateTimes";
import { preventLineBreaks } from "./preventLineBreaks";

const DATE_STYLES = {
  /** Thursday, December 31 */
  weekdayMonthDay: { weekday: "long", month: "long", day: "numeric" },
  /** Thursday, December 31, 2026 */
  full: { weekday: "long", year: "numeric", month: "long", day: "numeric" },
  /** Dec 31, 2026 */
  yearMonthDay: { year: "numeric", month: "short", day: "numeric" },
  /** Dec 31, 2026, and in Korean the shorter 2026. 12. 31. */
  compact: { dateStyle: "medium" },
  /** Dec 31 */
  monthDay: { month: "short", day: "numeric" },
  /** December 2026 */
  yearMonth: { year: "numeric", month: "long" },
  year: { year: "numeric" },
  shortMonth: { month: "short" },
  weekday: { weekday: "long" },
  narrowWeekday: { weekday: "narrow" },
  time: { hour: "numeric", minute: "2-digit" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

/** Values are formatted as UTC, so that a stored local date or time shows unchanged in any zone. */
export function createFormatters(languageTag: string) {
  const numberFormat = new Intl.NumberFormat(languageTag);
  const getDateFormat = memoize(
    (style: DateStyle) =>
      new Intl.DateTimeFormat(languageTag, { ...DATE_STYLES[style], timeZone: "UTC" }),
  );
  return {
    formatNumber: (value: number) => numberFormat.format(value),
    formatDate: (date: LocalDate, style: Exclude<DateStyle, "time">) =>
      getDateFormat(style).format(new Date(date)),
    formatTime: (time: LocalTime) =>
      preventLineBreaks(getDateFormat("time").format(new Date(`2000-01-01T${time}:00Z`))),
  };
}
