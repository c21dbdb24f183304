import { combineSubscriptions, type Unsubscribe } from "../../../core/emitter";
import type { Observable } from "../../../core/observable";
import type { DeviceServices } from "../../../core/platform/DeviceServices";
import type { PracticeRecords } from "../../../models/records";
import type { Settings } from "../../../models/settings";

interface PermissionPromptOptions extends Pick<DeviceServices, "isForeground" | "notifications"> {
  sessionRepository: Observable<PracticeRecords>;
  settingsStore: Observable<Settings>;
}

/** Requests the permission once the reminder is on, or once there is practice for a digest. */
export function startPermissionPrompt({
  isForeground,
  notifications,
  sessionRepository,
  settingsStore,
}: PermissionPromptOptions): Unsubscribe {
  function promptIfNeeded() {
    const { hasCompletedOnboarding, isDigestEnabled, isReminderEnabled } = settingsStore.getState();
    const { bowSessions, meditationSessions } = sessionRepository.getState();
    const hasSessions = bowSessions.length + meditationSessions.length > 0;
    const canPrompt =
      hasCompletedOnboarding &&
      isForeground.getState() &&
      notifications.permission.getState() === "undetermined";
    if (canPrompt && (isReminderEnabled || (isDigestEnabled && hasSessions))) {
      void notifications.requestPermission();
    }
  }

  return combineSubscriptions(
    ...[isForeground, notifications.permission, sessionRepository, settingsStore].map((trigger) =>
      trigger.subscribe(promptIfNeeded),
    ),
  );
}
