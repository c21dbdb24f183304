import { FakeClock } from "../../../dev/fakes/FakeClock";
import { buildSampleSessions } from "../../../dev/samples/samplePractice";
import { getLocalTime } from "../../../src/core/time/offsetDateTimes";

jest.useFakeTimers();

const SAMPLE_DAY = { bowCount: 84, target: 108, meditationMin: 10 };

test.each([
  ["09:00", ["05:10", "05:45"]],
  ["04:00", ["03:15", "03:50"]],
  ["00:05", []],
])("at %s, today's sample sessions start at %j", (time, expectedStartTimes) => {
  const clock = new FakeClock({ now: `2027-03-10T${time}:00+09:00` });

  const sessions = buildSampleSessions(clock, 1, () => SAMPLE_DAY);

  expect(sessions.map(({ startedAt }) => getLocalTime(startedAt))).toEqual(expectedStartTimes);
});
