import type { PracticeSession } from "@hapjang/contracts/sessions";
import type { i18n as I18n } from "i18next";

import { combineSubscriptions, type Unsubscribe } from "../../../core/emitter";
import type { Clock } from "../../../core/platform/Clock";
import {
  buildDigestNotification,
  DIGEST_NOTIFICATION_ID,
  type LocalOnlyCounts,
} from "./buildDigestNotification";
import {
  addSessionToDigest,
  createDigestState,
  type DigestState,
  digestStateDefinition,
  getPendingDeliveryMs,
} from "./digestState";
import {
  type NotificationPlan,
  type SchedulerOptions,
  startNotificationScheduler,
} from "./startNotificationScheduler";

export interface DigestOptions extends SchedulerOptions {
  clock: Clock;
  i18n: I18n;
  onSessionStored(listener: (session: PracticeSession) => void): Unsubscribe;
  /** Returns `null` while the user is signed in. It is called only after the database has loaded. */
  getLocalOnlyCounts(): LocalOnlyCounts | null;
}

/** Schedules one silent summary of the watch sessions that arrive while the app is not open. */
export function startDigest(options: DigestOptions): Unsubscribe {
  const { clock, database, i18n, isForeground, reportError, settingsStore } = options;
  const digestStore = database.createValue(digestStateDefinition);

  function updateState(getNextState: (state: DigestState) => DigestState) {
    digestStore
      .update(getNextState)
      .catch((error: unknown) => reportError("Storing the digest state failed", error));
  }

  function resetDigest() {
    const lastOpenedMs = clock.getNowMs();
    updateState(() => createDigestState(lastOpenedMs));
  }

  function handleSession(session: PracticeSession) {
    if (!isForeground.getState()) {
      updateState((state) => addSessionToDigest(state, session, clock));
    }
  }

  function buildPlan(): NotificationPlan {
    const state = digestStore.getState();
    if (
      state.deliveryAt === null ||
      isForeground.getState() ||
      !settingsStore.getState().isDigestEnabled
    ) {
      return { scheduled: [], cancelledIds: [DIGEST_NOTIFICATION_ID] };
    }
    const deliveryMs = getPendingDeliveryMs(state, clock);
    if (deliveryMs === null) {
      return { scheduled: [], cancelledIds: [] };
    }
    const notification = buildDigestNotification(state, options.getLocalOnlyCounts(), i18n.t);
    return { scheduled: [{ notification, deliveryMs }], cancelledIds: [] };
  }

  if (isForeground.getState()) {
    resetDigest();
  }
  return combineSubscriptions(
    // The app counts as opened both when it enters the foreground and when it leaves it.
    isForeground.subscribe(resetDigest),
    options.onSessionStored(handleSession),
    startNotificationScheduler(options, [digestStore], buildPlan),
  );
}
