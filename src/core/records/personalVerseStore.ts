import type { LocalDate } from "@hapjang/contracts/primitives";
import { Mutex } from "async-mutex";
import { uniqBy } from "es-toolkit/array";

import { type PersonalVerse, personalVerseSchema } from "../../models/personalVerse";
import { createObservable, type Observable } from "../observable";
import { parseValidatedJson } from "../parseValidatedJson";
import type { KeyValueStorage } from "../platform/KeyValueStorage";
import { memoizeSuccess } from "../storage/memoizeSuccess";
import { quarantineTexts } from "../storage/quarantine";
import { readTextsByPrefix } from "../storage/readTextsByPrefix";

// Each verse has its own key, so that no row grows and a damaged row affects one verse only.
const KEY_PREFIX = "personalVerses/";

type TextByDate = ReadonlyMap<LocalDate, string>;

/** Writes run one at a time, after `load`. A failed write rejects and changes nothing. */
export interface PersonalVerseStore extends Observable<TextByDate> {
  load(): Promise<void>;
  /** Replaces any verse that has the same date. */
  saveVerse(verse: PersonalVerse): Promise<void>;
  /** Stores the verses whose dates have none, and resolves with their number. */
  importVerses(verses: PersonalVerse[]): Promise<number>;
  deleteVerse(date: LocalDate): Promise<void>;
}

export function getPersonalVerseKey(date: LocalDate): string {
  return KEY_PREFIX + date;
}

/** Reads every verse, and moves each row that fails validation to the quarantine. */
async function readVerses(storage: KeyValueStorage): Promise<PersonalVerse[]> {
  const verses: PersonalVerse[] = [];
  for (const [key, json] of await readTextsByPrefix(storage, KEY_PREFIX)) {
    const verse = parseValidatedJson(json, personalVerseSchema);
    if (verse) {
      verses.push(verse);
    } else {
      await quarantineTexts(storage, key, [json]);
      await storage.removeMany([key]);
    }
  }
  return verses;
}

export function createPersonalVerseStore(storage: KeyValueStorage): PersonalVerseStore {
  const { getState, setState, subscribe } = createObservable<TextByDate>(new Map());
  const writeMutex = new Mutex();

  function publishVerses(verses: PersonalVerse[]) {
    const textByDate = new Map(getState());
    verses.forEach(({ date, text }) => textByDate.set(date, text));
    setState(textByDate);
  }

  const load = memoizeSuccess(async () => publishVerses(await readVerses(storage)));

  async function writeVerses(verses: PersonalVerse[]) {
    const entries = verses.map((verse) => [getPersonalVerseKey(verse.date), JSON.stringify(verse)]);
    await storage.setMany(Object.fromEntries(entries));
    publishVerses(verses);
  }

  return {
    getState,
    subscribe,
    load,

    saveVerse: (verse) =>
      writeMutex.runExclusive(async () => {
        await load();
        await writeVerses([personalVerseSchema.parse(verse)]);
      }),

    importVerses: (verses) =>
      writeMutex.runExclusive(async () => {
        await load();
        const newVerses = uniqBy(verses, ({ date }) => date).filter(
          ({ date }) => !getState().has(date),
        );
        if (newVerses.length > 0) {
          await writeVerses(newVerses);
        }
        return newVerses.length;
      }),

    deleteVerse: (date) =>
      writeMutex.runExclusive(async () => {
        await load();
        await storage.removeMany([getPersonalVerseKey(date)]);
        const textByDate = new Map(getState());
        textByDate.delete(date);
        setState(textByDate);
      }),
  };
}
