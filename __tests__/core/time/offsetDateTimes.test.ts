import { FakeClock } from "../../../dev/fakes/FakeClock";
import { formatOffsetDateTime, resolveLocalTime } from "../../../src/core/time/offsetDateTimes";

test.each([
  [540, "2027-03-10T05:00:00+09:00"],
  [345, "2027-03-10T01:45:00+05:45"],
  [0, "2027-03-09T20:00:00+00:00"],
  [-210, "2027-03-09T16:30:00-03:30"],
])("formats the offset of %d minutes", (utcOffsetMin, expected) => {
  expect(formatOffsetDateTime(Date.parse("2027-03-09T20:00:00Z"), utcOffsetMin)).toBe(expected);
});

test.each([
  ["01:30", "2027-03-28T01:30:00+01:00"],
  ["02:30", "2027-03-28T03:30:00+02:00"],
  ["05:00", "2027-03-28T05:00:00+02:00"],
])("resolves %s on the day that Amsterdam's clocks go forward", (time, expected) => {
  const clock = new FakeClock({ timeZone: "Europe/Amsterdam" });

  expect(resolveLocalTime(clock, "2027-03-28", time)).toBe(expected);
});
