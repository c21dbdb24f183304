/** The model changes only after the app has confirmed the save. */
import { millisecondsInMinute, minutesInDay } from "date-fns/constants";
import { startOfMinute } from "date-fns/startOfMinute";
import { remove } from "es-toolkit";

import { recordsAtom, sessionRepositoryAtom } from "../../../../src/atoms/recordAtoms";
import { buildMissedSession } from "../../../../src/features/history/services/missedSession";
import { formatDateTime } from "../model";
import type { World } from "../world/createWorld";

/** Prefers the latest sessions, whose deliveries may still be in progress. */
function pickSessionId({ random }: World, sessions: { id: string }[]): string | undefined {
  return random.pickItem(random.drawBoolean(0.7) ? sessions.slice(-2) : sessions)?.id;
}

function removeModelSession({ model }: World, id: string) {
  const [removedSession] = remove(model.sessions, (session) => session.id === id);
  model.formerSessions.push(removedSession);
  return removedSession;
}

export function editCount(world: World) {
  return world.phone.openApp(async (store) => {
    const id = pickSessionId(world, store.get(recordsAtom).bowSessions);
    const count = world.random.drawBoolean(0.1) ? 0 : world.random.drawInteger(1, 300);
    if (id) {
      await store.get(sessionRepositoryAtom).updateBowCount(id, count);
      const formerSession = removeModelSession(world, id);
      world.model.sessions.push({ ...formerSession, count });
    }
  });
}

export function deleteSession(world: World) {
  const { phone, random } = world;
  return phone.openApp(async (store) => {
    const { bowSessions, meditationSessions } = store.get(recordsAtom);
    const id = pickSessionId(world, random.pickItem([bowSessions, meditationSessions]));
    if (id) {
      await store.get(sessionRepositoryAtom).deleteSession(id);
      removeModelSession(world, id);
    }
  });
}

export async function addMissedSession({ clock, model, phone, random }: World) {
  const id = phone.services.generateId();
  const count = random.drawInteger(1, 300);
  const target = 108;
  const durationMin = random.drawInteger(1, 120);
  const ageMin = random.drawInteger(durationMin, random.pickItem([1, 7]) * minutesInDay);
  const startMs = startOfMinute(clock.getNowMs() - ageMin * millisecondsInMinute).getTime();
  const startedAt = formatDateTime(startMs, clock.timeZone);
  const start = { date: startedAt.slice(0, 10), time: startedAt.slice(11, 16) };
  const session = buildMissedSession(id, { ...start, count, target, durationMin }, clock);

  await phone.openApp((store) => store.get(sessionRepositoryAtom).addSession(session));

  model.sessions.push({ id, startedAt, durationSec: durationMin * 60, count, target });
}
