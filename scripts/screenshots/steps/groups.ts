import { randomUUID } from "node:crypto";

import type { TFunction } from "i18next";

import type { PreviewDevice } from "../../browser/startPreview";
import { signInAs } from "./account";

type TranslatedDevice = PreviewDevice & { t: TFunction };

export function pressButton({ phone }: PreviewDevice, name: string) {
  return phone.getByRole("button", { name, exact: true }).last().click();
}

export function openGroupsTab({ phone, t }: TranslatedDevice) {
  return phone.getByRole("tab", { name: t("common.tabs.Groups") }).click();
}

/** Starts signed out, signs in as a new account, and ends on the community rules. */
export async function beginFirstJoin(
  device: TranslatedDevice,
  groupName: string,
  nickname: string,
) {
  const { phone, t } = device;
  await openGroupsTab(device);
  await pressButton(device, t("groups.join.actionLabel", { name: groupName }));
  await signInAs(device, randomUUID());
  await phone.getByRole("textbox", { name: t("account.nickname.label") }).fill(nickname);
  await pressButton(device, t("common.continue"));
  await phone.getByText(t("settings.rules.title")).waitFor();
}

/** Ends on the group's screen. */
export async function joinAsNewMember(
  device: TranslatedDevice,
  groupName: string,
  nickname: string,
) {
  await beginFirstJoin(device, groupName, nickname);
  await pressButton(device, device.t("groups.join.agree"));
  await device.phone.getByText(device.t("groups.detail.togetherToday")).waitFor();
}
