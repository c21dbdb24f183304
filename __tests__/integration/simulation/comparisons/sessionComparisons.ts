import { pick, sortBy } from "es-toolkit";

import { recordsAtom } from "../../../../src/atoms/recordAtoms";
import type { AppStore } from "../../../../src/atoms/serviceAtoms";
import { readBackupRows } from "../../../support/testPhone";
import type { ModelSession } from "../model";
import type { World } from "../world/createWorld";
import { USER_SUBJECT } from "../world/SimulatedPhone";

function compareSessions({ model }: World, sessions: ModelSession[]) {
  const sortById = (items: ModelSession[]) => sortBy(items, ["id"]);
  return { actual: sortById(sessions), expected: sortById(model.sessions) };
}

export function comparePhoneSessions(world: World, store: AppStore) {
  const { bowSessions, meditationSessions } = store.get(recordsAtom);
  return compareSessions(world, [
    ...bowSessions.map((session) =>
      pick(session, ["id", "startedAt", "durationSec", "count", "target"]),
    ),
    ...meditationSessions.map(({ id, startedAt, actualSec, plannedMin }) => ({
      id,
      startedAt,
      durationSec: actualSec,
      count: null,
      target: plannedMin,
    })),
  ]);
}

export async function compareBackupRows(world: World) {
  const rows = await readBackupRows(world.server, USER_SUBJECT);
  return compareSessions(
    world,
    rows.map(({ id, date, time, duration, count, target }) => ({
      id,
      startedAt: `${date}T${time}`,
      durationSec: duration,
      count,
      target,
    })),
  );
}

export function compareHealthEntries({ model, phone }: World) {
  const expectedEntries = model.sessions.map(({ id, startedAt, durationSec, count }) => ({
    sessionId: id,
    type: count === null ? "mindfulness" : "workout",
    startMs: Date.parse(startedAt),
    endMs: Date.parse(startedAt) + durationSec * 1000,
  }));
  return {
    actual: sortBy([...phone.services.healthStore.entryBySessionId.values()], ["sessionId"]),
    expected: sortBy(expectedEntries, ["sessionId"]),
  };
}
