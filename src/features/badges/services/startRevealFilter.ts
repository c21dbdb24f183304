import { differenceBy } from "es-toolkit/array";

import { markBadgesRevealedAtom } from "../../../atoms/badgeAtoms";
import type { AppStore } from "../../../atoms/serviceAtoms";
import { evaluateBadges } from "../../../core/badges/evaluateBadges";
import type { ReportError } from "../../../core/platform/ReportError";
import type { SessionRepository } from "../../../core/records/SessionRepository";
import type { PracticeRecords } from "../../../models/records";

interface RevealFilterOptions {
  sessionRepository: SessionRepository;
  store: AppStore;
  reportError: ReportError;
}

function listEarnedBadges(records: PracticeRecords) {
  return evaluateBadges(records, []).filter((badge) => badge.earnedAt);
}

/** Marks the badges that a restore or an import brings back as revealed, since they are not new. */
export function startRevealFilter({ sessionRepository, store, reportError }: RevealFilterOptions) {
  const stop = sessionRepository.onSessionsMerged((previousRecords) => {
    const restoredKeys = differenceBy(
      listEarnedBadges(sessionRepository.getState()),
      listEarnedBadges(previousRecords),
      ({ key, sessionId }) => `${key}/${sessionId}`,
    ).map((badge) => badge.key);
    store
      .set(markBadgesRevealedAtom, restoredKeys)
      .catch((error: unknown) => reportError("Storing the revealed badge keys failed", error));
  });
  return { stop };
}
