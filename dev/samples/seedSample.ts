import type { DeviceServices } from "../../src/core/platform/DeviceServices";
import { writeMetrics } from "../../src/core/records/metricsStorage";
import { buildSampleMetrics } from "./buildSampleMetrics";
import { buildSampleSessions, type SampleDay } from "./samplePractice";
import { seedReturningUser } from "./seedReturningUser";

/** `firstUse` opens on the welcome screen. `empty` has no records, but has passed it. */
export const SAMPLE_NAMES = ["firstUse", "empty", "week", "weeks", "decade", "overfull"] as const;
export type SampleName = (typeof SAMPLE_NAMES)[number];

/** More would exceed a browser's storage quota. */
const MAX_SESSIONS_WITH_METRICS = 20;

/** Today is unfinished. One day in 40 has no practice, one in 5 half the bows, one in 3 no meditation. */
function getTypicalDay(daysAgo: number): SampleDay {
  if (daysAgo === 0) {
    return { bowCount: 84, target: 108, meditationMin: 10 };
  }
  if (daysAgo % 40 === 18) {
    return { bowCount: 0, target: 108, meditationMin: 0 };
  }
  return {
    bowCount: daysAgo % 5 === 3 ? 54 : 108,
    target: 108,
    meditationMin: daysAgo % 3 === 2 ? 0 : 20,
  };
}

function getOverfullDay(): SampleDay {
  return { bowCount: 3000, target: 3000, meditationMin: 60 };
}

const SAMPLES = {
  empty: { dayCount: 0, getDay: getTypicalDay },
  week: { dayCount: 7, getDay: getTypicalDay },
  weeks: { dayCount: 45, getDay: getTypicalDay },
  decade: { dayCount: 3650, getDay: getTypicalDay },
  overfull: { dayCount: 1080, getDay: getOverfullDay },
};

export async function seedSample(services: DeviceServices, sampleName: SampleName): Promise<void> {
  if (sampleName === "firstUse") {
    return;
  }
  const { dayCount, getDay } = SAMPLES[sampleName];
  const sessions = buildSampleSessions(services.clock, dayCount, getDay);
  await seedReturningUser(services, sessions);
  const bowSessions = sessions.filter((session) => session.kind === "bow");
  for (const session of bowSessions.slice(0, MAX_SESSIONS_WITH_METRICS)) {
    await writeMetrics(services.storage, session.id, buildSampleMetrics(session));
  }
}
