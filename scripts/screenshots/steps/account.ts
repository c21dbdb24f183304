import type { TFunction } from "i18next";

import type { PreviewDevice } from "../../browser/startPreview";

type TranslatedDevice = PreviewDevice & { t: TFunction };

export async function openAccountScreen({ phone, t }: TranslatedDevice) {
  await phone.getByRole("button", { name: t("common.settings"), exact: true }).click();
  await phone.getByRole("button").getByText(t("settings.rows.account"), { exact: true }).click();
}

/** Presses a sign-in button of the Account screen and enters `subject` as the test login. */
export async function signInAs(
  { page, phone, t }: TranslatedDevice,
  subject: string,
  provider: "apple" | "google" = "google",
) {
  await phone.getByRole("button", { name: t(`account.signIn.${provider}`) }).click();
  const subjectField = page.getByRole("dialog", { name: "Test logins" }).getByRole("textbox");
  await subjectField.fill(subject);
  await subjectField.press("Enter");
}
