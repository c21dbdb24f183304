import { countBy, groupBy, windowed } from "es-toolkit/array";

import { createI18n } from "../../../src/core/i18n/createI18n";
import { getMonth, listDatesEndingAt } from "../../../src/core/time/localDates";
import { getVerse } from "../../../src/features/verse/services/verseSchedule";
import { ENTRIES_BY_WORK } from "../../../src/features/verse/services/works";
import { LANGUAGES } from "../../../src/models/settings";

const DATES = listDatesEndingAt("2027-12-31", 365);
const VERSES = DATES.map(getVerse);

function countWorks(verses) {
  return new Set(verses.map(({ workKey }) => workKey)).size;
}

function splitSentences(text) {
  return text.split(/(?<=[.?!][”’]?)\s+/);
}

describe.each(LANGUAGES)("in %s", (language) => {
  test.each(["text", "explanation"])("the year has 365 distinct values of %s", (field) => {
    expect(new Set(VERSES.map((verse) => verse[language][field])).size).toBe(365);
  });

  test("no sentence is repeated", () => {
    const sentences = VERSES.flatMap((verse) => Object.values(verse[language])).flatMap(
      splitSentences,
    );

    const counts = Object.entries(countBy(sentences, (sentence) => sentence.toLowerCase()));

    expect(counts.filter(([, count]) => count > 1)).toEqual([]);
  });

  test("a citation has a number exactly when its verse has a reference", () => {
    const { t } = createI18n(language);

    const mismatches = VERSES.filter(({ workKey, reference }) => {
      const hasNumber = t(`verse.works.${workKey}`, { reference: "999" }).includes("999");
      return hasNumber !== (reference !== null);
    });

    expect(mismatches).toEqual([]);
  });
});

test("a leap year has the same verse on every date, and repeats 28 February", () => {
  const leapYearVerses = listDatesEndingAt("2028-12-31", 366).map(getVerse);

  const marchIndex = DATES.indexOf("2027-03-01");
  expect(leapYearVerses).toEqual(VERSES.toSpliced(marchIndex, 0, getVerse("2027-02-28")));
});

describe.each(Object.entries(ENTRIES_BY_WORK))("%s", (workKey, entries) => {
  test("has all its verses scheduled in file order", () => {
    expect(VERSES.filter((verse) => verse.workKey === workKey)).toMatchObject(entries);
  });

  test("has half its verses in the first half of the year", () => {
    const verses = VERSES.slice(0, 182).filter((verse) => verse.workKey === workKey);

    expect(Math.abs(verses.length - entries.length / 2)).toBeLessThanOrEqual(1);
  });
});

test("no work appears on two consecutive days", () => {
  expect(windowed(VERSES, 2).filter((pair) => countWorks(pair) === 1)).toEqual([]);
});

test("every month has verses from at least twelve works", () => {
  const workCounts = Object.values(groupBy(DATES, getMonth)).map((dates) =>
    countWorks(dates.map(getVerse)),
  );

  expect(Math.min(...workCounts)).toBeGreaterThanOrEqual(12);
});
