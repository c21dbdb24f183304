import { getPeriod } from "../../../src/core/time/periods";

const MONDAY = 1;

test.each([
  ["week", 0, "2027-03-08", "2027-03-14"],
  ["week", 10, "2026-12-28", "2027-01-03"],
  ["month", 1, "2027-02-01", "2027-02-28"],
  ["month", 37, "2024-02-01", "2024-02-29"],
  ["year", 2, "2025-01-01", "2025-12-31"],
] as const)(
  "the %s %i before 10 March 2027 runs from %s to %s",
  (unit, periodsAgo, startDate, endDate) => {
    expect(getPeriod(unit, periodsAgo, "2027-03-10", MONDAY)).toEqual({ startDate, endDate });
  },
);
