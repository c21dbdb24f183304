import { getTimeZone } from "react-native-localize";

import { systemClock } from "../../../../src/core/platform/native/systemClock";

jest.mock("react-native-localize", () => ({ getTimeZone: jest.fn() }));

test.each([
  ["Asia/Seoul", 540],
  ["UTC", 0],
  ["America/St_Johns", -210],
])("follows the device to %s", (timeZone, expected) => {
  getTimeZone.mockReturnValue(timeZone);

  expect(systemClock.getUtcOffsetMin(Date.parse("2027-03-09T15:00:30Z"))).toBe(expected);
});
