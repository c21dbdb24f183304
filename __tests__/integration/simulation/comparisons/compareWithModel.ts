import { backupCoverageAtom } from "../../../../src/features/account/atoms";
import type { World } from "../world/createWorld";
import {
  compareBackupRows,
  compareHealthEntries,
  comparePhoneSessions,
} from "./sessionComparisons";
import {
  compareGroupDetail,
  compareGroupProgress,
  comparePhoneDayTotals,
  comparePhoneStreak,
  compareTogetherDays,
  compareWatchCount,
} from "./totalComparisons";

/** Returns the `actual` and `expected` value of each agreement. */
export async function compareWithModel(world: World) {
  // A new installation can ask for the health permission only while it is open.
  if (world.phone.services.healthStore.writableTypes.length === 0) {
    await world.phone.openApp();
  }
  // Read before the app opens, because these must follow with no screen open.
  const backgroundComparisons = {
    watchOutbox: { actual: world.watch.getState().outbox, expected: [] },
    backupRows: await compareBackupRows(world),
    healthEntries: compareHealthEntries(world),
    groupProgress: await compareGroupProgress(world),
    groupDetail: await compareGroupDetail(world),
    togetherDays: await compareTogetherDays(world),
  };
  return world.phone.openApp((store) => ({
    ...backgroundComparisons,
    phoneSessions: comparePhoneSessions(world, store),
    phoneDayTotals: comparePhoneDayTotals(world, store),
    phoneStreak: comparePhoneStreak(world, store),
    localRecordCount: { actual: store.get(backupCoverageAtom).localRecordCount, expected: 0 },
    watchCount: compareWatchCount(world),
  }));
}
