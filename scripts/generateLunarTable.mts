// Writes the bundled table of Korean lunar month starts and solar terms.
import { writeFile } from "node:fs/promises";

import { SearchSunLongitude } from "astronomy-engine";
import { range } from "es-toolkit/math";
import KoreanLunarCalendar from "korean-lunar-calendar";
import { format } from "prettier";

import { addDays } from "../src/core/time/localDates";
import { formatOffsetDateTime, getLocalDate } from "../src/core/time/offsetDateTimes";

const OUTPUT_URL = new URL("../src/core/time/lunarTable.json", import.meta.url);
const FIRST_YEAR = 2000;
/** The last year that korean-lunar-calendar supports. */
const LAST_YEAR = 2050;
const LAST_DATE = `${LAST_YEAR}-12-31`;
const KOREA_UTC_OFFSET_MIN = 9 * 60;
const SEARCH_DAY_COUNT = 31;

function listLunarMonths() {
  const calendar = new KoreanLunarCalendar();
  const months = [];
  for (let date = `${FIRST_YEAR}-01-01`; date <= LAST_DATE; date = addDays(date, 1)) {
    const [solarYear = 0, solarMonth = 0, solarDay = 0] = date.split("-").map(Number);
    if (!calendar.setSolarDate(solarYear, solarMonth, solarDay)) {
      throw new RangeError(`date must be in the range of korean-lunar-calendar, got ${date}`);
    }
    const { month, day, intercalation = false } = calendar.getLunarCalendar();
    if (day === 1 || months.length === 0) {
      months.push({ startDate: addDays(date, 1 - day), month, isLeapMonth: intercalation });
    }
  }
  return months;
}

/** Lists, for each year, the Korean date in `month` on which the sun reaches `longitudeDeg`. */
function listSolarTermDates(longitudeDeg: number, month: number) {
  return range(FIRST_YEAR, LAST_YEAR + 1).map((year) => {
    const monthStart = new Date(Date.UTC(year, month - 1));
    const time = SearchSunLongitude(longitudeDeg, monthStart, SEARCH_DAY_COUNT);
    if (!time) {
      throw new RangeError(`longitudeDeg ${longitudeDeg} does not occur in ${year}-${month}`);
    }
    return getLocalDate(formatOffsetDateTime(time.date.getTime(), KOREA_UTC_OFFSET_MIN));
  });
}

const table = {
  lastDate: LAST_DATE,
  months: listLunarMonths(),
  solarTerms: { ipchun: listSolarTermDates(315, 2), winterSolstice: listSolarTermDates(270, 12) },
};
await writeFile(OUTPUT_URL, await format(JSON.stringify(table), { parser: "json" }));
