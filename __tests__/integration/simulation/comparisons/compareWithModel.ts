import { backupCoverageAtom } from "../../../../src/features/account/atoms";
import type { World } from "../world/createWorld";
import {
  compareBackupRows,
  compareHealthEntries,
  comparePhoneSessions,
  countFalselyBackedUp,
} from "./sessionComparisons";
import {
  compareGroupDetail,
  compareGroupProgress,
  comparePhoneDayTotals,
  comparePhoneStreak,
  compareTogetherDays,
  compareWatchCount,
} from "./totalComparisons";

export type Comparisons = Record<string, { actual: unknown; expected: unknown }>;

/** Compares what must hold even while the copies differ. */
export async function compareDuringFault(world: World): Promise<Comparisons> {
  await world.phone.network.waitUntilIdle();
  return { falselyBackedUpCount: { actual: await countFalselyBackedUp(world), expected: 0 } };
}

/** Compares everything. Call it only while no fault is active. */
export async function compareWithModel(world: World): Promise<Comparisons> {
  await world.phone.network.waitUntilIdle();
  // Read before the app opens, because these must follow with no screen open.
  const backgroundComparisons = {
    ...(await compareDuringFault(world)),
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
