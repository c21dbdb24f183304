import { getTimeZone } from "react-native-localize";

import { systemClock } from "../../../../src/core/platform/native/systemClock";

jest.mock("react-native-localize", () => ({ getTimeZone: jest.fn() }));

afterEach(() => jest.restoreAllMocks());

test.each([
  ["Asia/Seoul", 540],
  ["UTC", 0],
  ["America/St_Johns", -210],
])("follows the device to %s", (timeZone, expected) => {
  getTimeZone.mockReturnValue(timeZone);

  expect(systemClock.getUtcOffsetMin(Date.parse("2027-03-09T15:00:30Z"))).toBe(expected);
});

test.each([
  ["10/03/2027, 12:05 am", "2027-03-10T00:05+09:00"],
  ["10/03/2027, 12:05 pm", "2027-03-10T12:05+09:00"],
  ["10/03/2027, 5:05 PM", "2027-03-10T17:05+09:00"],
  ["10/03/2027, 24:05", "2027-03-10T00:05+09:00"],
])("reads the hour of %s", (wallTime, dateTime) => {
  getTimeZone.mockReturnValue("Asia/Seoul");
  jest.spyOn(Intl.DateTimeFormat.prototype, "format", "get").mockReturnValue(() => wallTime);

  expect(systemClock.getUtcOffsetMin(Date.parse(dateTime))).toBe(540);
});
