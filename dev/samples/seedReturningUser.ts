import type { PracticeSession } from "@hapjang/contracts/sessions";

import { evaluateBadges } from "../../src/core/badges/evaluateBadges";
import type { DeviceServices } from "../../src/core/platform/DeviceServices";
import { createSessionRepository } from "../../src/core/records/createSessionRepository";
import { createStoredValue } from "../../src/core/storage/storedValue";
import { revealedBadgeKeysDefinition } from "../../src/models/badges";
import { settingsDefinition } from "../../src/models/settings";

/** Fills the storage of a user who has passed the welcome screen and has recorded `sessions`. */
export async function seedReturningUser(
  { storage, clock }: DeviceServices,
  sessions: PracticeSession[],
): Promise<void> {
  const repository = createSessionRepository(storage, clock);
  await repository.importSessions(sessions);
  const earnedBadges = evaluateBadges(repository.getState(), []).filter((badge) => badge.earnedAt);
  await createStoredValue(storage, revealedBadgeKeysDefinition).update(() =>
    earnedBadges.map((badge) => badge.key),
  );
  await createStoredValue(storage, settingsDefinition).update((settings) => ({
    ...settings,
    hasCompletedOnboarding: true,
  }));
}
