import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from "@notifee/react-native";
import { escape as escapeHtml } from "es-toolkit/string";
import { Linking, Platform } from "react-native";

import { createObservable } from "../../observable";
import {
  type LocalNotification,
  type NotificationDestination,
  notificationDestinationSchema,
  type Notifications,
} from "../Notifications";
import { type NotifeeOptions, observeNotifeePermission } from "./notifeePermission";

/** Notifee parses text as HTML on Android, and a group note is text that a user typed. */
function encodeText(text: string): string {
  return Platform.OS === "android" ? escapeHtml(text).replaceAll("\n", "<br>") : text;
}

async function prepareNotification({
  id,
  channel,
  title,
  body,
  destination,
}: LocalNotification): Promise<Notification> {
  const soundOptions = channel.hasSound ? { sound: "default" } : {};
  // Creating an existing channel updates its name, which follows the app's language.
  await notifee.createChannel({
    id: channel.id,
    name: channel.name,
    importance: channel.hasSound ? AndroidImportance.DEFAULT : AndroidImportance.LOW,
    vibration: channel.hasSound,
    ...soundOptions,
  });
  return {
    id,
    title: encodeText(title),
    body: encodeText(body),
    data: destination,
    android: {
      channelId: channel.id,
      smallIcon: "ic_notification",
      pressAction: { id: "default" },
      style: { type: AndroidStyle.BIGTEXT, text: encodeText(body) },
    },
    ios: soundOptions,
  };
}

export function createNotifeeNotifications(options: NotifeeOptions): Notifications {
  const pendingDestination = createObservable<NotificationDestination | null>(null);

  function handleTap(notification: Notification | undefined) {
    const { data: destination } = notificationDestinationSchema.safeParse(notification?.data);
    if (destination) {
      pendingDestination.setState(destination);
    }
  }

  async function handleEvent({ type, detail }: Event) {
    if (type === EventType.PRESS) {
      handleTap(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // iOS delivers the tap that launched the app as an event.
  if (Platform.OS === "android") {
    notifee.getInitialNotification().then(
      (launch) => handleTap(launch?.notification),
      (error: unknown) => options.reportError("Reading the launch notification failed", error),
    );
  }

  return {
    ...observeNotifeePermission(options),
    openSystemSettings: () =>
      Platform.OS === "android" ? notifee.openNotificationSettings() : Linking.openSettings(),
    async showNotification(notification) {
      await notifee.displayNotification(await prepareNotification(notification));
    },
    async scheduleNotification(notification, deliveryMs) {
      await notifee.createTriggerNotification(await prepareNotification(notification), {
        type: TriggerType.TIMESTAMP,
        timestamp: deliveryMs,
        // Doze defers the default, WorkManager, for hours. This type needs no exact-alarm permission.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      });
    },
    cancelNotifications: (ids) => notifee.cancelAllNotifications(ids),
    pendingDestination,
    clearPendingDestination: () => pendingDestination.setState(null),
  };
}
