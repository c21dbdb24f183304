import type { TFunction } from "i18next";

import type { TabRoutes } from "../../../src/models/routes";
import type { PreviewDevice } from "../../browser/startPreview";

type Phone = Pick<PreviewDevice, "phone">;
export type TranslatedDevice = PreviewDevice & { t: TFunction };

/** Clicks the last button named `name`, which is the one drawn on top. A string matches exactly. */
export function pressButton({ phone }: Phone, name: string | RegExp) {
  return phone.getByRole("button", { name, exact: true }).last().click();
}

/** Clicks the list row or card that has `title` as one of its texts. */
export function pressRow({ phone }: Phone, title: string) {
  return phone.getByRole("button").getByText(title, { exact: true }).last().click();
}

export function selectOption({ phone }: Phone, name: string) {
  return phone.getByRole("radio", { name }).click();
}

export function fillField({ phone }: Phone, label: string, text: string) {
  return phone.getByRole("textbox", { name: label }).fill(text);
}

export function openTab({ phone, t }: TranslatedDevice, tabName: keyof TabRoutes) {
  return phone.getByRole("tab", { name: t(`common.tabs.${tabName}`) }).click();
}

/** Opens Settings from a tab, and then clicks each of `rowTitles`. */
export async function openSettingsPage(device: TranslatedDevice, ...rowTitles: string[]) {
  await pressButton(device, device.t("common.settings"));
  for (const title of rowTitles) {
    await pressRow(device, title);
  }
}
