import { FakeClock } from "../../dev/fakes/FakeClock";
import { FakeStorage } from "../../dev/fakes/FakeStorage";
import { createSessionRepository } from "../../src/core/records/createSessionRepository";

export function createTestRepository(storage = new FakeStorage()) {
  const repository = createSessionRepository(storage, new FakeClock());

  /** Returns the bow sessions that the next launch would load. */
  async function reloadBowSessions() {
    const reloadedRepository = createSessionRepository(storage, new FakeClock());
    await reloadedRepository.load();
    return reloadedRepository.getState().bowSessions;
  }

  return { storage, repository, reloadBowSessions };
}
