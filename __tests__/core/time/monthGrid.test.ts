import { selectLocale } from "../../../src/core/i18n/selectLocale";
import {
  addMonths,
  getLastDate,
  getMonthIndex,
  getWeekStart,
  listMonthWeeks,
} from "../../../src/core/time/monthGrid";

const SUNDAY = 0;
const MONDAY = 1;

test.each([
  ["en-GB", 0],
  ["ko-KR", 1],
])("in %s, puts 1 March 2027 at column index %i", (languageTag, expectedIndex) => {
  const { weekStartsOn } = selectLocale("system", [languageTag]);

  const [firstWeek] = listMonthWeeks("2027-03", weekStartsOn);

  expect(firstWeek.indexOf("2027-03-01")).toBe(expectedIndex);
});

test.each([
  ["2027-02", MONDAY, 4],
  ["2027-02", SUNDAY, 5],
  ["2027-01", SUNDAY, 6],
])("gives %s with weekStartsOn %i a grid of %i rows", (month, weekStartsOn, expectedRowCount) => {
  expect(listMonthWeeks(month, weekStartsOn)).toHaveLength(expectedRowCount);
});

test("pads the last week with empty cells", () => {
  const lastWeek = listMonthWeeks("2027-01", SUNDAY).at(-1);

  expect(lastWeek).toEqual(["2027-01-31", null, null, null, null, null, null]);
});

test("ends February of a leap year on the 29th", () => {
  expect(getLastDate("2028-02")).toBe("2028-02-29");
});

test.each([
  ["2026-12", 1, "2027-01"],
  ["2027-01", -13, "2025-12"],
])("moves %s by %i months to %s", (month, monthCount, expectedMonth) => {
  expect(addMonths(month, monthCount)).toBe(expectedMonth);
});

test("numbers December and the following January consecutively", () => {
  expect(getMonthIndex("2027-01") - getMonthIndex("2026-12")).toBe(1);
});

test.each([
  [SUNDAY, "2027-01-03"],
  [MONDAY, "2026-12-28"],
])(
  "with weekStartsOn %i, starts the week of Sunday 3 January on %s",
  (weekStartsOn, expectedDate) => {
    expect(getWeekStart("2027-01-03", weekStartsOn)).toBe(expectedDate);
  },
);
