import { atom } from "jotai/vanilla";

import { accountStateAtom } from "../../atoms/accountAtoms";
import { badgesAtom, sharedBadgesAtom } from "../../atoms/badgeAtoms";
import { recordsAtom, sessionRepositoryAtom } from "../../atoms/recordAtoms";
import { createInjectedAtom, createServiceAtoms } from "../../atoms/serviceAtoms";
import { evaluateBadges } from "../../core/badges/evaluateBadges";
import type { Badge } from "../../models/badges";
import type { PracticeRecords } from "../../models/records";
import type { AccountActions } from "./services/createAccountActions";
import type { BackupService } from "./services/startBackup";

export const accountActionsAtom = createInjectedAtom<AccountActions>("accountActions");

export const { serviceAtom: backupServiceAtom, stateAtom: backupStateAtom } =
  createServiceAtoms<BackupService>("backupService");

/** A 401 can mean that the account was deleted elsewhere, and its backup with it. */
const hasServerCopyAtom = atom(
  (get) => get(backupStateAtom).link !== null && get(accountStateAtom).expiryNotice === null,
);

const backedUpRecordsAtom = atom((get): PracticeRecords => {
  // The repository does not publish changes of sync flags, but the backup state follows each one.
  get(backupStateAtom);
  const entries = get(hasServerCopyAtom) ? get(sessionRepositoryAtom).listEntries() : [];
  const backedUpIds = new Set(
    entries
      .filter((entry) => !entry.pendingTargets.includes("backup"))
      .map((entry) => entry.session.id),
  );
  const { bowSessions, meditationSessions } = get(recordsAtom);
  return {
    bowSessions: bowSessions.filter(({ id }) => backedUpIds.has(id)),
    meditationSessions: meditationSessions.filter(({ id }) => backedUpIds.has(id)),
  };
});

function countRecords({ bowSessions, meditationSessions }: PracticeRecords): number {
  return bowSessions.length + meditationSessions.length;
}

function countEarnedBadges(badges: Badge[]): number {
  return badges.filter((badge) => badge.earnedAt !== null).length;
}

/** The local counts are what a restore on a new phone would not bring back. */
export const backupCoverageAtom = atom((get) => {
  const recordCount = countRecords(get(recordsAtom));
  const backedUpRecords = get(backedUpRecordsAtom);
  const restorableBadges = evaluateBadges(
    backedUpRecords,
    get(hasServerCopyAtom) ? get(sharedBadgesAtom) : [],
  );
  return {
    recordCount,
    localRecordCount: recordCount - countRecords(backedUpRecords),
    localBadgeCount: countEarnedBadges(get(badgesAtom)) - countEarnedBadges(restorableBadges),
  };
});
