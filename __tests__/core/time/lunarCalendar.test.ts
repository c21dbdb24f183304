import KoreanLunarCalendar from "korean-lunar-calendar";

import { countDaysBetween, listDatesEndingAt } from "../../../src/core/time/localDates";
import {
  getLunarDate,
  listDatesOfLunarDay,
  listDatesOfSolarTerm,
} from "../../../src/core/time/lunarCalendar";

test("agrees with korean-lunar-calendar on every date from 2000 to 2050", () => {
  const calendar = new KoreanLunarCalendar();
  const dates = listDatesEndingAt("2050-12-31", countDaysBetween("1999-12-31", "2050-12-31"));

  const mismatchedDates = dates.filter((date) => {
    calendar.setSolarDate(...date.split("-").map(Number));
    const expected = calendar.getLunarCalendar();
    const { month, day, isLeapMonth } = getLunarDate(date);
    return (
      month !== expected.month || day !== expected.day || isLeapMonth !== expected.intercalation
    );
  });

  expect(mismatchedDates).toEqual([]);
});

test("starts 2027 on Korea's date, one day after China's", () => {
  expect(getLunarDate("2027-02-07")).toEqual({ month: 1, day: 1, isLeapMonth: false });
});

test("marks a leap month", () => {
  expect(getLunarDate("2028-06-23")).toEqual({ month: 5, day: 1, isLeapMonth: true });
});

test.each(["1970-01-01", "2051-01-01"])("returns null for %s, outside the table", (date) => {
  expect(getLunarDate(date)).toBeNull();
});

test("does not repeat a lunar day in a leap month", () => {
  const dates = listDatesOfLunarDay(4, 8).filter((date) => date.startsWith("2020"));

  expect(dates).toEqual(["2020-04-30"]);
});

test("dates a solstice at 00:03 in Korea by Korean time", () => {
  expect(listDatesOfSolarTerm("winterSolstice")).toContain("2025-12-22");
});
