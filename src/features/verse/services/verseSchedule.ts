import type { LocalDate } from "@hapjang/contracts/primitives";
import { sortBy } from "es-toolkit/array";
import { once } from "es-toolkit/function";

import { countDaysBetween } from "../../../core/time/localDates";
import { ENTRIES_BY_WORK, type VerseEntry, type WorkKey } from "./works";

/** Any year of 365 days. */
const COMMON_YEAR = 2001;

interface Verse extends VerseEntry {
  workKey: WorkKey;
}

/**
 * Lists the verses from 1 January to 31 December. Each work's verses are evenly spaced, in file
 * order. Each work has its own phase, so that works of equal length do not come in a cluster.
 */
const getSchedule = once((): Verse[] => {
  const workKeys = Object.keys(ENTRIES_BY_WORK) as WorkKey[];
  const verses = workKeys.flatMap((workKey, workIndex) => {
    const entries: VerseEntry[] = ENTRIES_BY_WORK[workKey];
    const phase = workIndex / workKeys.length;
    return entries.map((entry, entryIndex) => ({
      ...entry,
      workKey,
      yearFraction: (entryIndex + phase) / entries.length,
    }));
  });
  return sortBy(verses, ["yearFraction"]);
});

/** Verses go by month and day, and 29 February repeats the 28th. */
export function getVerse(date: LocalDate): Verse {
  const monthDay = date.endsWith("-02-29") ? "02-28" : date.slice(5);
  const dayIndex = countDaysBetween(`${COMMON_YEAR}-01-01`, `${COMMON_YEAR}-${monthDay}`);
  const verse = getSchedule()[dayIndex];
  if (!verse) {
    throw new RangeError(`no verse is scheduled for date ${date}`);
  }
  return verse;
}
