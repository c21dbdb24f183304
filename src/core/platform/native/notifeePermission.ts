import notifee, { AuthorizationStatus } from "@notifee/react-native";
import { Mutex } from "async-mutex";
import { Platform } from "react-native";

import { createObservable } from "../../observable";
import type { DeviceServices } from "../DeviceServices";
import type { NotificationPermission, Notifications } from "../Notifications";

const PROMPT_SHOWN_KEY = "notificationPromptShown";
/** Earlier versions have no prompt: notifications are on until the user turns them off. */
const MIN_ANDROID_PROMPT_API_LEVEL = 33;

export type NotifeeOptions = Pick<DeviceServices, "isForeground" | "reportError" | "storage">;

export function observeNotifeePermission({
  isForeground,
  reportError,
  storage,
}: NotifeeOptions): Pick<Notifications, "permission" | "requestPermission"> {
  const permission = createObservable<NotificationPermission | null>(null);
  const permissionMutex = new Mutex();

  /** Android reports DENIED before the first prompt too, so the prompt is recorded in `storage`. */
  async function isAndroidPromptPending(): Promise<boolean> {
    if (Platform.OS !== "android" || Platform.Version < MIN_ANDROID_PROMPT_API_LEVEL) {
      return false;
    }
    const { [PROMPT_SHOWN_KEY]: promptRecord } = await storage.getMany([PROMPT_SHOWN_KEY]);
    return !promptRecord;
  }

  async function readPermission(): Promise<NotificationPermission> {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    switch (authorizationStatus) {
      case AuthorizationStatus.NOT_DETERMINED:
        return "undetermined";
      case AuthorizationStatus.DENIED:
        return (await isAndroidPromptPending()) ? "undetermined" : "denied";
      default:
        return "granted";
    }
  }

  async function promptIfUndetermined(): Promise<NotificationPermission> {
    if ((await readPermission()) === "undetermined") {
      // Written first, so that a failing write cannot make the prompt repeat.
      await storage.setMany({ [PROMPT_SHOWN_KEY]: "true" });
      await notifee.requestPermission();
    }
    return readPermission();
  }

  async function updatePermission(getPermission: () => Promise<NotificationPermission>) {
    try {
      permission.setState(await permissionMutex.runExclusive(getPermission));
    } catch (error) {
      reportError("Updating the notification permission failed", error);
    }
  }

  void updatePermission(readPermission);
  isForeground.subscribe(() => updatePermission(readPermission));

  return { permission, requestPermission: () => updatePermission(promptIfUndetermined) };
}
