import type { i18n as I18n, TFunction } from "i18next";

import type { Unsubscribe } from "../../../core/emitter";
import type { DeviceServices } from "../../../core/platform/DeviceServices";
import type { PushMessage } from "../../../core/platform/PushGateway";
import { getGroupName, getMemberName } from "./groupNames";

export interface GroupAlertOptions extends Pick<
  DeviceServices,
  "notifications" | "pushGateway" | "reportError"
> {
  i18n: I18n;
  isPracticing(): boolean;
}

function describeMessage(t: TFunction, message: PushMessage) {
  if (message.name === "note:new") {
    const { note } = message;
    return { id: `note-${note.id}`, body: `${getMemberName(t, note)}: ${note.text}` };
  }
  return {
    // One id for the group, so that a morning's alerts replace each other in the tray.
    id: `met-${message.group.id}`,
    body: t("groups.alerts.memberMet", { name: getMemberName(t, message.member) }),
  };
}

/** Shows each push message as a notification, without sound during the user's own practice. */
export function startGroupAlerts({
  i18n: { t },
  isPracticing,
  notifications,
  pushGateway,
  reportError,
}: GroupAlertOptions): Unsubscribe {
  return pushGateway.onMessage((message) => {
    notifications
      .showNotification({
        ...describeMessage(t, message),
        title: getGroupName(t, message.group),
        channel: isPracticing()
          ? { id: "groups-silent", name: t("groups.alerts.silentChannelName"), hasSound: false }
          : { id: "groups", name: t("groups.alerts.channelName"), hasSound: true },
        destination: { screen: "GroupDetail", groupId: message.group.id },
      })
      .catch((error: unknown) => reportError("Showing a group alert failed", error));
  });
}
