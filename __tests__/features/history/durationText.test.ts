import { createI18n } from "../../../src/core/i18n/createI18n";
import {
  formatClockDuration,
  formatDurationWithUnits,
} from "../../../src/features/history/services/durationText";

test.each([
  [59, "59 s"],
  [972, "16 min"],
  [3600, "1 h"],
  [27_000, "7 h 30 min"],
])("formats %i s in words as %s", (durationSec, expectedText) => {
  expect(formatDurationWithUnits(durationSec, createI18n("en").t)).toBe(expectedText);
});

test.each([
  [5, "0:05"],
  [972, "16:12"],
  [3605, "1:00:05"],
])("formats %i s in digits as %s", (durationSec, expectedText) => {
  expect(formatClockDuration(durationSec)).toBe(expectedText);
});
