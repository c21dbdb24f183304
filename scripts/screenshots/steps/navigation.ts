import type { TabRoutes } from "../../../src/models/routes";
import type { PreviewDevice } from "../../browser/startPreview";

/** Clicks the last button named `name`, which is the one drawn on top. A string matches exactly. */
export function pressButton({ phone }: PreviewDevice, name: string | RegExp) {
  return phone.getByRole("button", { name, exact: true }).last().click();
}

/** Clicks the list row or card that has `title` as one of its texts. */
export function pressRow({ phone }: PreviewDevice, title: string) {
  return phone.getByRole("button").getByText(title, { exact: true }).last().click();
}

export function selectOption({ phone }: PreviewDevice, name: string) {
  return phone.getByRole("radio", { name }).click();
}

export function fillField({ phone }: PreviewDevice, label: string, text: string) {
  return phone.getByRole("textbox", { name: label }).fill(text);
}

export function openTab({ phone, t }: PreviewDevice, tabName: keyof TabRoutes) {
  return phone.getByRole("tab", { name: t(`common.tabs.${tabName}`) }).click();
}

/** Opens Settings from a tab, and then clicks each of `rowTitles`. */
export async function openSettingsPage(device: PreviewDevice, ...rowTitles: string[]) {
  await pressButton(device, device.t("common.settings"));
  for (const title of rowTitles) {
    await pressRow(device, title);
  }
}
