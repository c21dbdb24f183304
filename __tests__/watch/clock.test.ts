import { formatOffsetDateTime } from "../../watch/typescript/clock";

test.each([
  { utcOffsetMin: 540, expected: "2027-03-01T09:30:00+09:00" },
  { utcOffsetMin: 0, expected: "2027-03-01T00:30:00+00:00" },
  { utcOffsetMin: 345, expected: "2027-03-01T06:15:00+05:45" },
  { utcOffsetMin: -210, expected: "2027-02-28T21:00:00-03:30" },
])("formats an offset of $utcOffsetMin minutes as $expected", ({ utcOffsetMin, expected }) => {
  expect(formatOffsetDateTime(Date.parse("2027-03-01T00:30:00.999Z"), utcOffsetMin)).toBe(expected);
});
