import type { Scene } from "../Scene";

export const scenes: Scene[] = [
  {
    name: "app-render-error",
    async prepare({ page, phone, t }) {
      // The Settings screen throws when it reads the missing observable.
      await page.evaluate(() =>
        Object.assign(window.hapjang.services.notifications, { permission: undefined }),
      );
      await phone.getByRole("button", { name: t("common.settings") }).click();
      await phone.getByText(t("common.renderError.title")).waitFor();
    },
  },
];
