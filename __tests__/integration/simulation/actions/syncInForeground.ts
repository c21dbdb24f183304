import { millisecondsInMinute } from "date-fns/constants";

import { healthPermissionAtom } from "../../../../src/features/health/atoms";
import type { World } from "../world/createWorld";

/**
 * The user keeps the app open for a minute, and allows health access if this installation lacks it.
 * Opening stands in for the phone's retry timers, which run on real time.
 */
export async function syncInForeground({ advanceTime, phone }: World) {
  await phone.network.waitUntilIdle();
  await phone.openApp(async (store) => {
    await advanceTime(millisecondsInMinute);
    if (phone.services.healthStore.writableTypes.length === 0) {
      await store.get(healthPermissionAtom).requestAccess();
    }
  });
}
