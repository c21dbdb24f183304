// A month is stored as JSON Lines, so that a damaged line affects one session only.
import { z } from "zod";

import { type SessionEntry, sessionEntrySchema } from "../../models/records";
import { parseValidatedJson } from "../parseValidatedJson";
import type { KeyValueStorage } from "../platform/KeyValueStorage";
import { quarantineTexts } from "../storage/quarantine";
import { readTextsByPrefix } from "../storage/readTextsByPrefix";
import { getMonth } from "../time/localDates";
import { getLocalDate } from "../time/offsetDateTimes";

const KEY_PREFIX = "sessions/";
/** Compiled, because every launch validates every stored line. */
const lineSchema = z.compile(sessionEntrySchema);

export type EntriesByMonthKey = Map<string, SessionEntry[]>;

export function getMonthKey({ session }: SessionEntry): string {
  return KEY_PREFIX + getMonth(getLocalDate(session.startedAt));
}

export function writeMonths(storage: KeyValueStorage, months: EntriesByMonthKey): Promise<void> {
  const textByKey: Record<string, string> = {};
  for (const [monthKey, entries] of months) {
    textByKey[monthKey] = entries.map((entry) => JSON.stringify(entry)).join("\n");
  }
  return storage.setMany(textByKey);
}

function parseMonth(monthKey: string, text: string) {
  const entries: SessionEntry[] = [];
  const invalidLines: string[] = [];
  for (const line of text.split("\n").filter(Boolean)) {
    const entry = parseValidatedJson(line, lineSchema);
    // Under the key of another month, an entry would outlive its own edit or deletion.
    if (entry && getMonthKey(entry) === monthKey) {
      entries.push(entry);
    } else {
      invalidLines.push(line);
    }
  }
  return { entries, invalidLines };
}

/** Reads every month, and moves each line that fails validation to the quarantine. */
export async function readMonths(storage: KeyValueStorage): Promise<EntriesByMonthKey> {
  const months: EntriesByMonthKey = new Map();
  for (const [monthKey, text] of await readTextsByPrefix(storage, KEY_PREFIX)) {
    const { entries, invalidLines } = parseMonth(monthKey, text);
    if (invalidLines.length > 0) {
      await quarantineTexts(storage, monthKey, invalidLines);
      await writeMonths(storage, new Map([[monthKey, entries]]));
    }
    months.set(monthKey, entries);
  }
  return months;
}
