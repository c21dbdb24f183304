import { DEFAULT_BOW_TARGET } from "@hapjang/contracts/limits";
import type { MessageOfType } from "@hapjang/contracts/watchMessages";

import { type BowSessionState, getDurationSec } from "./bowSession";
import { type ClockReading, DAY_MS, formatLocalDate, HOUR_MS, MINUTE_MS, SECOND_MS } from "./clock";
import type { WatchState } from "./state";

const MIN_OVERNIGHT_MS = HOUR_MS;

/** The bows that one finished session adds to one local date. */
export interface DayShare {
  sessionId: string;
  date: string;
  bowCount: number;
  target: number;
}

export type PhoneToday = MessageOfType<"contextUpdated">["today"];

export interface TodayTotal {
  date: string;
  bowCount: number;
  target: number;
}

/** Returns the phone's total for today plus the finished sessions that it does not list. */
export function computeTodayTotal(state: WatchState, clock: ClockReading): TodayTotal {
  const date = formatLocalDate(clock.epochMs, clock.utcOffsetMin);
  const phoneToday = state.phoneToday?.date === date ? state.phoneToday : null;
  const listedIds = phoneToday?.sessionIds ?? [];
  let bowCount = phoneToday?.bowCount ?? 0;
  let target = phoneToday !== null && bowCount > 0 ? phoneToday.target : 0;
  for (const share of state.dayShares) {
    if (share.date === date && !listedIds.includes(share.sessionId)) {
      bowCount += share.bowCount;
      target = Math.max(target, share.target);
    }
  }
  return { date, bowCount, target: target > 0 ? target : DEFAULT_BOW_TARGET };
}

/** Sets the shares of `session` and drops those dated before the day preceding its start. */
export function setDayShares(dayShares: DayShare[], session: BowSessionState): DayShare[] {
  const oldestDate = formatLocalDate(session.startEpochMs - DAY_MS, session.utcOffsetMin);
  const otherShares = dayShares.filter(
    (share) => share.sessionId !== session.id && share.date >= oldestDate,
  );
  return [...otherShares, ...splitByDay(session)];
}

/**
 * Drops the shares that `phoneToday` accounts for. A reinstalled phone app no longer lists a
 * deleted session, whose share would otherwise count again.
 */
export function dropListedShares(dayShares: DayShare[], phoneToday: PhoneToday): DayShare[] {
  return dayShares.filter(
    (share) => share.date !== phoneToday.date || !phoneToday.sessionIds.includes(share.sessionId),
  );
}

/** Splits a session that ends `MIN_OVERNIGHT_MS` or more after midnight in proportion to time. */
function splitByDay(session: BowSessionState): DayShare[] {
  const startMs = Math.floor(session.startEpochMs / SECOND_MS) * SECOND_MS;
  const durationMs = getDurationSec(session) * SECOND_MS;
  const startTimeOfDayMs = (startMs + session.utcOffsetMin * MINUTE_MS) % DAY_MS;
  const afterMidnightMs = startTimeOfDayMs + durationMs - DAY_MS;
  const createShare = (epochMs: number, bowCount: number): DayShare => ({
    sessionId: session.id,
    date: formatLocalDate(epochMs, session.utcOffsetMin),
    bowCount,
    target: session.target,
  });
  if (afterMidnightMs < MIN_OVERNIGHT_MS) {
    return [createShare(startMs, session.count)];
  }
  const nextDayCount = Math.round((session.count * afterMidnightMs) / durationMs);
  return [
    createShare(startMs, session.count - nextDayCount),
    createShare(startMs + DAY_MS, nextDayCount),
  ];
}
