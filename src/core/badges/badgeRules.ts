import {
  BADGE_KEYS_BY_CATEGORY,
  type BadgeCategory,
  type BadgeKey,
} from "@hapjang/contracts/badgeKeys";
import type { PracticeSession } from "@hapjang/contracts/sessions";
import { minutesToSeconds } from "date-fns/minutesToSeconds";
import { findKey } from "es-toolkit/object";

import { hasBows, hasMeditation } from "../records/streaks";
import { getLocalTime } from "../time/offsetDateTimes";
import type { BadgeMetric } from "./badgeMetrics";
import type { HolidayKey } from "./holidays";

const DAWN_START_TIME = "03:00";
const DAWN_END_TIME = "06:00";

export interface BadgeRule {
  metric: BadgeMetric;
  /** In the unit of `metric`. */
  threshold: number;
}

function isDawnPractice(session: PracticeSession): boolean {
  const startTime = getLocalTime(session.startedAt);
  const amount = session.kind === "bow" ? session.count : session.actualSec;
  return amount > 0 && startTime >= DAWN_START_TIME && startTime < DAWN_END_TIME;
}

const METRICS = {
  totalBows: { kind: "total", unit: "bows", measureDay: (day) => day.bowCount },
  dailyBows: { kind: "daily", unit: "bows", measureDay: (day) => day.bowCount },
  sessionBows: {
    kind: "session",
    unit: "bows",
    measureSession: (session) => (session.kind === "bow" ? session.count : 0),
  },
  targetDays: { kind: "total", unit: "days", measureDay: (day) => Number(day.targetMet) },
  bowStreak: { kind: "streak", unit: "days", isPracticeDay: hasBows },
  dawnSession: {
    kind: "session",
    unit: "sessions",
    measureSession: (session) => Number(isDawnPractice(session)),
  },
  totalMeditation: { kind: "total", unit: "seconds", measureDay: (day) => day.meditationSec },
  dailyMeditation: { kind: "daily", unit: "seconds", measureDay: (day) => day.meditationSec },
  sessionMeditation: {
    kind: "session",
    unit: "seconds",
    measureSession: (session) => (session.kind === "meditation" ? session.actualSec : 0),
  },
  meditationStreak: { kind: "streak", unit: "days", isPracticeDay: hasMeditation },
} satisfies Record<string, BadgeMetric>;

function createHolidayRule(holiday: HolidayKey): BadgeRule {
  return { metric: { kind: "holiday", unit: "days", holiday }, threshold: 1 };
}

export const BADGE_RULES: Record<BadgeKey, BadgeRule> = {
  "first-bow": { metric: METRICS.totalBows, threshold: 1 },
  "daily-21": { metric: METRICS.dailyBows, threshold: 21 },
  "daily-54": { metric: METRICS.dailyBows, threshold: 54 },
  "first-108": { metric: METRICS.dailyBows, threshold: 108 },
  "total-1080": { metric: METRICS.totalBows, threshold: 1080 },
  "total-3000": { metric: METRICS.totalBows, threshold: 3000 },
  "total-10000": { metric: METRICS.totalBows, threshold: 10_000 },
  "session-1080": { metric: METRICS.sessionBows, threshold: 1080 },
  "target-reached": { metric: METRICS.targetDays, threshold: 1 },
  "target-days-7": { metric: METRICS.targetDays, threshold: 7 },
  "streak-21": { metric: METRICS.bowStreak, threshold: 21 },
  "streak-100": { metric: METRICS.bowStreak, threshold: 100 },
  dawn: { metric: METRICS.dawnSession, threshold: 1 },
  "lunar-new-year": createHolidayRule("lunar-new-year"),
  "first-full-moon": createHolidayRule("first-full-moon"),
  "renunciation-day": createHolidayRule("renunciation-day"),
  "parinirvana-day": createHolidayRule("parinirvana-day"),
  "buddhas-birthday": createHolidayRule("buddhas-birthday"),
  ullambana: createHolidayRule("ullambana"),
  chuseok: createHolidayRule("chuseok"),
  "bodhi-day": createHolidayRule("bodhi-day"),
  ipchun: createHolidayRule("ipchun"),
  "winter-solstice": createHolidayRule("winter-solstice"),
  "new-year": createHolidayRule("new-year"),
  "first-meditation": { metric: METRICS.totalMeditation, threshold: 1 },
  "meditation-daily-15": { metric: METRICS.dailyMeditation, threshold: minutesToSeconds(15) },
  "meditation-streak-7": { metric: METRICS.meditationStreak, threshold: 7 },
  "meditation-streak-21": { metric: METRICS.meditationStreak, threshold: 21 },
  "meditation-session-60": { metric: METRICS.sessionMeditation, threshold: minutesToSeconds(60) },
  "meditation-total-1080": { metric: METRICS.totalMeditation, threshold: minutesToSeconds(1080) },
};

export function getBadgeCategory(key: BadgeKey): BadgeCategory {
  const category = findKey(BADGE_KEYS_BY_CATEGORY, (keys: readonly BadgeKey[]) =>
    keys.includes(key),
  );
  if (!category) {
    throw new RangeError(`key must be in BADGE_KEYS_BY_CATEGORY, got ${key}`);
  }
  return category;
}
