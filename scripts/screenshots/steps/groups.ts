import { randomUUID } from "node:crypto";

import type { PreviewDevice } from "../../browser/startPreview";
import { signInAs } from "./account";
import { fillField, openTab, pressButton } from "./navigation";

export function openGroupsTab(device: PreviewDevice) {
  return openTab(device, "Groups");
}

/** Starts signed out, signs in as a new account, and ends on the community rules. */
export async function beginFirstJoin(device: PreviewDevice, groupName: string, nickname: string) {
  const { phone, t } = device;
  await openGroupsTab(device);
  await pressButton(device, t("groups.join.actionLabel", { name: groupName }));
  await signInAs(device, randomUUID());
  await fillField(device, t("account.nickname.label"), nickname);
  await pressButton(device, t("common.continue"));
  await phone.getByText(t("settings.rules.title")).waitFor();
}

/** Ends on the group's screen. */
export async function joinAsNewMember(device: PreviewDevice, groupName: string, nickname: string) {
  await beginFirstJoin(device, groupName, nickname);
  await pressButton(device, device.t("groups.join.agree"));
  await device.phone.getByText(device.t("groups.detail.togetherToday")).waitFor();
}
