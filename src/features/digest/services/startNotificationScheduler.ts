import { Mutex } from "async-mutex";
import { isEqual } from "es-toolkit/predicate";

import { combineSubscriptions, type Unsubscribe } from "../../../core/emitter";
import type { Observable } from "../../../core/observable";
import type { DeviceServices } from "../../../core/platform/DeviceServices";
import type { LocalNotification } from "../../../core/platform/Notifications";
import type { LocalDatabase } from "../../../core/storage/localDatabase";
import type { Settings } from "../../../models/settings";

/** A notification in neither list is left as it is, so one that is shown stays shown. */
export interface NotificationPlan {
  scheduled: { notification: LocalNotification; deliveryMs: number }[];
  cancelledIds: string[];
}

export interface SchedulerOptions extends Pick<
  DeviceServices,
  "isForeground" | "notifications" | "reportError"
> {
  database: LocalDatabase;
  settingsStore: Observable<Settings>;
}

/**
 * Keeps the system's schedule equal to the result of `buildPlan`. It builds the plan at launch, on
 * a change of foreground state, permission or settings, and on a change of any of `triggers`.
 */
export function startNotificationScheduler(
  { database, isForeground, notifications, reportError, settingsStore }: SchedulerOptions,
  triggers: { subscribe(listener: () => void): Unsubscribe }[],
  buildPlan: () => NotificationPlan,
): Unsubscribe {
  const planMutex = new Mutex();
  let appliedPlan: NotificationPlan | null = null;

  async function applyPlan() {
    const permission = notifications.permission.getState();
    if (database.getState().status !== "ready" || permission === null) {
      return;
    }
    const { scheduled, cancelledIds } = buildPlan();
    const plan = { scheduled: permission === "granted" ? scheduled : [], cancelledIds };
    if (isEqual(plan, appliedPlan)) {
      return;
    }
    appliedPlan = null;
    await notifications.cancelNotifications(plan.cancelledIds);
    await Promise.all(
      plan.scheduled.map(({ notification, deliveryMs }) =>
        notifications.scheduleNotification(notification, deliveryMs),
      ),
    );
    appliedPlan = plan;
  }

  function requestUpdate() {
    planMutex
      .runExclusive(applyPlan)
      .catch((error: unknown) => reportError("Scheduling notifications failed", error));
  }

  return combineSubscriptions(
    ...[database, isForeground, notifications.permission, settingsStore, ...triggers].map(
      (trigger) => trigger.subscribe(requestUpdate),
    ),
  );
}
