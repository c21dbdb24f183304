import { execFileSync } from "node:child_process";

function computeDateResults(timeZone, startTimes) {
  const scriptPath = require.resolve("./printDateResults.mts");
  const output = execFileSync(process.execPath, ["--import", "tsx", scriptPath, ...startTimes], {
    env: { ...process.env, TZ: timeZone },
    encoding: "utf8",
  });
  return JSON.parse(output);
}

describe.each(["Asia/Seoul", "America/Los_Angeles", "Europe/Amsterdam", "Pacific/Kiritimati"])(
  "on a phone in %s",
  (timeZone) => {
    test("a dawn session from Seoul keeps its date, time, streak and badge", () => {
      expect(computeDateResults(timeZone, ["2027-03-10T05:00:00+09:00"])).toMatchObject({
        lastSessionLabel: expect.stringMatching(/^10 Mar, 0?5:00$/),
        streak: 1,
        hasDawnBadge: true,
      });
    });

    test("three days across a daylight saving change give a streak of 3 and three dots", () => {
      const startTimes = [
        "2027-03-27T05:00:00+01:00",
        "2027-03-28T05:00:00+02:00",
        "2027-03-29T05:00:00+02:00",
      ];

      expect(computeDateResults(timeZone, startTimes)).toMatchObject({ streak: 3, dotCount: 3 });
    });
  },
);
