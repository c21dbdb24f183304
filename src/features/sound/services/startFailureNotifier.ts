import type { i18n as I18n } from "i18next";

import type { Observable } from "../../../core/observable";
import type { Notifications } from "../../../core/platform/Notifications";
import type { ReportError } from "../../../core/platform/ReportError";
import type { SoundPlayer } from "./startSoundPlayer";

const NOTIFICATION_ID = "sound-failed";

export interface FailureNotifierOptions {
  notifications: Notifications;
  i18n: I18n;
  isForeground: Observable<boolean>;
  reportError: ReportError;
}

/** Offers to open the app when the system refuses to start a meditation's sound in the background. */
export function startFailureNotifier(
  soundPlayer: SoundPlayer,
  { notifications, i18n, isForeground, reportError }: FailureNotifierOptions,
) {
  let isShown = false;

  function showNotification() {
    return notifications.showNotification({
      id: NOTIFICATION_ID,
      channel: {
        id: NOTIFICATION_ID,
        name: i18n.t("sound.notification.failedChannel"),
        hasSound: false,
      },
      title: i18n.t("sound.notification.failedTitle"),
      body: i18n.t("sound.notification.failedBody"),
      destination: { screen: "Today" },
    });
  }

  const stop = soundPlayer.subscribe(({ status, meditation }) => {
    const shouldShow = status === "failed" && meditation !== null && !isForeground.getState();
    if (shouldShow !== isShown) {
      isShown = shouldShow;
      const update = shouldShow
        ? showNotification()
        : notifications.cancelNotifications([NOTIFICATION_ID]);
      update.catch((error) =>
        reportError(`Updating notification "${NOTIFICATION_ID}" failed`, error),
      );
    }
  });
  return { stop };
}
