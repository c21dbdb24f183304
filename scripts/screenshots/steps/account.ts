import type { SignInProvider } from "@hapjang/contracts/api/account";

import type { PreviewDevice } from "../../browser/startPreview";
import { openSettingsPage } from "./navigation";

export function openAccountScreen(device: PreviewDevice) {
  return openSettingsPage(device, device.t("settings.rows.account"));
}

/** Presses a sign-in button of the Account screen and enters `subject` as the test login. */
export async function signInAs(
  { page, phone, t }: PreviewDevice,
  subject: string,
  provider: SignInProvider = "google",
) {
  await phone.getByRole("button", { name: t(`account.signIn.${provider}`) }).click();
  const subjectField = page.getByRole("dialog", { name: "Test logins" }).getByRole("textbox");
  await subjectField.fill(subject);
  await subjectField.press("Enter");
}
