/** The oracle: what the user did, and the totals that follow. It imports no code of the product. */
import { tz } from "@date-fns/tz";
import { millisecondsInDay, secondsInHour } from "date-fns/constants";
import { format } from "date-fns/format";

export interface ModelSession {
  id: string;
  /** Local time with its UTC offset. */
  startedAt: string;
  durationSec: number;
  /** `null` for a meditation. */
  count: number | null;
  /** Bows, or the planned minutes of a meditation. */
  target: number;
}

export interface Model {
  sessions: ModelSession[];
  /** Sessions as they were before an edit or a deletion. */
  formerSessions: ModelSession[];
  joinedOn: string;
  secondMember: { timeZone: string; bowCountByDate: Record<string, number> };
}

interface DayTotal {
  bowCount: number;
  meditationMin: number;
}

export function formatDateTime(epochMs: number, timeZone: string): string {
  return format(epochMs, "yyyy-MM-dd'T'HH:mm:ssxxx", { in: tz(timeZone) });
}

export function formatDate(epochMs: number, timeZone: string): string {
  return format(epochMs, "yyyy-MM-dd", { in: tz(timeZone) });
}

function shiftDate(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * millisecondsInDay).toISOString().slice(0, 10);
}

/** Returns the bows that belong to the next day: none unless it ends an hour past midnight. */
function countNextDayBows({ startedAt, durationSec, count }: ModelSession): number {
  const midnightMs = Date.parse(startedAt.replace(/T[\d:]+/, "T24:00:00"));
  const secAfterMidnight = durationSec - (midnightMs - Date.parse(startedAt)) / 1000;
  return secAfterMidnight >= secondsInHour
    ? Math.round((count * secAfterMidnight) / durationSec)
    : 0;
}

/** Returns the totals of each date that has a bow or a whole minute of meditation. */
export function sumByDate(sessions: ModelSession[]): Record<string, DayTotal> {
  const sums = new Map<string, { bowCount: number; meditationSec: number }>();
  function addAmount(date: string, field: "bowCount" | "meditationSec", amount: number) {
    const sum = sums.get(date) ?? { bowCount: 0, meditationSec: 0 };
    sum[field] += amount;
    sums.set(date, sum);
  }

  for (const session of sessions) {
    const date = session.startedAt.slice(0, 10);
    if (session.count === null) {
      addAmount(date, "meditationSec", session.durationSec);
    } else {
      const nextDayCount = countNextDayBows(session);
      addAmount(date, "bowCount", session.count - nextDayCount);
      addAmount(shiftDate(date, 1), "bowCount", nextDayCount);
    }
  }

  return Object.fromEntries(
    [...sums]
      .filter(([, { bowCount, meditationSec }]) => bowCount > 0 || meditationSec >= 60)
      .map(([date, { bowCount, meditationSec }]) => [
        date,
        { bowCount, meditationMin: Math.floor(meditationSec / 60) },
      ]),
  );
}

/**
 * Counts the latest run of consecutive `dates`, unless it ended before yesterday. After a flight
 * west it can end tomorrow.
 */
export function countStreak(dates: string[], today: string): number {
  const lastDate = [1, 0, -1]
    .map((dayOffset) => shiftDate(today, dayOffset))
    .find((date) => dates.includes(date));
  let dayCount = 0;
  while (lastDate && dates.includes(shiftDate(lastDate, -dayCount))) {
    dayCount += 1;
  }
  return dayCount;
}
