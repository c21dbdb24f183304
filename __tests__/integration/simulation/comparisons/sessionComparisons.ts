import { isEqual, keyBy, pick, sortBy } from "es-toolkit";

import { recordsAtom } from "../../../../src/atoms/recordAtoms";
import type { AppStore } from "../../../../src/atoms/serviceAtoms";
import { backupCoverageAtom } from "../../../../src/features/account/atoms";
import { readBackupRows } from "../../../support/backupRows";
import type { ModelSession } from "../model";
import type { World } from "../world/createWorld";
import { USER_SUBJECT } from "../world/SimulatedPhone";

function listPhoneSessions(store: AppStore): ModelSession[] {
  const { bowSessions, meditationSessions } = store.get(recordsAtom);
  return [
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
  ];
}

async function listBackupSessions({ server }: World): Promise<ModelSession[]> {
  const rows = await readBackupRows(server, USER_SUBJECT);
  return rows.map(({ id, date, time, duration, count, target }) => ({
    id,
    startedAt: `${date}T${time}`,
    durationSec: duration,
    count,
    target,
  }));
}

function compareSessions({ model }: World, sessions: ModelSession[]) {
  return { actual: sortBy(sessions, ["id"]), expected: sortBy(model.sessions, ["id"]) };
}

export function comparePhoneSessions(world: World, store: AppStore) {
  return compareSessions(world, listPhoneSessions(store));
}

export async function compareBackupRows(world: World) {
  return compareSessions(world, await listBackupSessions(world));
}

/** Returns by how much "N records only on this phone" understates what the backup lacks. */
export async function countFalselyBackedUp(world: World): Promise<number> {
  const store = world.phone.getStore();
  if (!store) {
    return 0;
  }
  const { localRecordCount } = store.get(backupCoverageAtom);
  const phoneSessions = listPhoneSessions(store);
  const backupSessionById = keyBy(await listBackupSessions(world), ({ id }) => id);
  const missingSessions = phoneSessions.filter(
    (session) => !isEqual(session, backupSessionById[session.id]),
  );
  return Math.max(missingSessions.length - localRecordCount, 0);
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
