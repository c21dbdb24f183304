import type { PracticeSession } from "@hapjang/contracts/sessions";

import type { DeviceServices } from "../../src/core/platform/DeviceServices";
import { createSessionRepository } from "../../src/core/records/createSessionRepository";
import { createStoredValue } from "../../src/core/storage/storedValue";
import { settingsDefinition } from "../../src/models/settings";

/** Fills the storage of a user who has passed the welcome screen and has recorded `sessions`. */
export async function seedReturningUser(
  { storage, clock }: DeviceServices,
  sessions: PracticeSession[],
): Promise<void> {
  const repository = createSessionRepository(storage, clock);
  await repository.importSessions(sessions);
  await createStoredValue(storage, settingsDefinition).update((settings) => ({
    ...settings,
    hasCompletedOnboarding: true,
  }));
}
