// Run by deviceTimeZones.test.ts in a child process, since Jest cannot change its own time zone.
import { buildBowSession } from "../../../dev/samples/buildSessions";
import { evaluateBadges } from "../../../src/core/badges/evaluateBadges";
import { createFormatters } from "../../../src/core/i18n/createFormatters";
import { computeDayStats, getDayStat } from "../../../src/core/records/dayStats";
import { computeStreak, hasBows } from "../../../src/core/records/streaks";
import { listDatesEndingAt } from "../../../src/core/time/localDates";
import { getLocalDate, getLocalTime } from "../../../src/core/time/offsetDateTimes";
import { buildRecords } from "../../support/buildRecords";

const startTimes = process.argv.slice(2);
const records = buildRecords(startTimes.map((startedAt) => buildBowSession({ startedAt })));
const dayStats = computeDayStats(records);
const lastDate = getLocalDate(startTimes.at(-1));
const { formatDate, formatTime } = createFormatters("en-GB");

console.log(
  JSON.stringify({
    streak: computeStreak(dayStats, lastDate),
    dotCount: listDatesEndingAt(lastDate, 7).filter((date) => hasBows(getDayStat(dayStats, date)))
      .length,
    lastSessionLabel: `${formatDate(lastDate, "monthDay")}, ${formatTime(getLocalTime(startTimes.at(-1)))}`,
    hasDawnBadge: evaluateBadges(records, []).some(
      ({ key, earnedAt }) => key === "dawn" && earnedAt,
    ),
  }),
);
