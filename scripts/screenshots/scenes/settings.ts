import type { CueRule } from "@hapjang/contracts/cueRules";

import { buildCalibrationProfile, buildCueRule } from "../../../dev/samples/buildWatchSettings";
import type { Scene, SceneContext } from "../Scene";
import { openAccountScreen, signInAs } from "../steps/account";
import { fillField, openSettingsPage, pressButton, pressRow } from "../steps/navigation";

type PageName =
  "cues" | "calibration" | "notifications" | "privacy" | "rules" | "about" | "licences";

const CUE_RULES = [
  buildCueRule({ bowInterval: 10 }),
  buildCueRule({ bowInterval: 21, enabled: false }),
  buildCueRule({ bowInterval: 27, kind: "bell" }),
];
const MOST_CUE_RULES = [1, 3, 7, 10, 21, 54, 108, 500, 1080, 3000].map((bowInterval) =>
  buildCueRule({ bowInterval, kind: bowInterval < 21 ? "vibrate" : "bell" }),
);

function openPage(context: SceneContext, pageName: PageName) {
  return openSettingsPage(context, context.t(`settings.${pageName}.title`));
}

async function relaunchWithValue({ page }: SceneContext, key: string, value: unknown) {
  await page.evaluate((entries) => window.hapjang.services.storage.setMany(entries), {
    [key]: JSON.stringify(value),
  });
  await page.reload();
}

async function openCueRules(context: SceneContext, rules: CueRule[] = CUE_RULES) {
  await relaunchWithValue(context, "cueRules", rules);
  await openPage(context, "cues");
}

async function openProfiles(context: SceneContext) {
  const profiles = [buildCalibrationProfile(), buildCalibrationProfile({ wrist: "right" })];
  await relaunchWithValue(context, "calibrations", { profiles, receivedIds: [] });
  await openPage(context, "calibration");
}

export const scenes: Scene[] = [
  { name: "settings-signed-out", height: 1460, prepare: openSettingsPage },
  {
    name: "settings-signed-in",
    height: 1520,
    async prepare(context) {
      const { phone, t } = context;
      await openAccountScreen(context);
      await signInAs(context, crypto.randomUUID());
      await phone.getByText(t("account.signOut.action"), { exact: true }).waitFor();
      await pressButton(context, t("common.back"));
    },
  },
  { name: "settings-cues-empty", prepare: (context) => openPage(context, "cues") },
  { name: "settings-cues-filled", prepare: (context) => openCueRules(context) },
  {
    name: "settings-cues-limit",
    height: 1220,
    prepare: (context) => openCueRules(context, MOST_CUE_RULES),
  },
  {
    name: "settings-cues-new",
    async prepare(context) {
      await openPage(context, "cues");
      await pressButton(context, context.t("settings.cues.add"));
    },
  },
  {
    name: "settings-cues-invalid",
    async prepare(context) {
      await openCueRules(context);
      await pressRow(context, context.t("settings.cues.interval", { count: 10 }));
      await fillField(context, context.t("settings.cues.intervalLabel"), "3001");
      await pressButton(context, context.t("common.save"));
    },
  },
  {
    name: "settings-cues-save-failed",
    async prepare(context) {
      await openPage(context, "cues");
      await pressButton(context, context.t("settings.cues.add"));
      await context.page.evaluate(() => {
        window.hapjang.services.storage.shouldFailWrites = true;
      });
      await pressButton(context, context.t("common.save"));
    },
  },
  { name: "settings-calibration-empty", prepare: (context) => openPage(context, "calibration") },
  { name: "settings-calibration-filled", prepare: openProfiles },
  {
    name: "settings-calibration-delete",
    async prepare(context) {
      await openProfiles(context);
      await pressButton(context, context.t("settings.calibration.delete.left"));
    },
  },
  {
    name: "settings-notifications-undetermined",
    sample: "empty",
    prepare: (context) => openPage(context, "notifications"),
  },
  {
    name: "settings-notifications-reminder",
    async prepare(context) {
      await openPage(context, "notifications");
      await context.phone.getByRole("switch", { name: context.t("digest.reminder.name") }).click();
    },
  },
  {
    name: "settings-notifications-denied",
    async prepare(context) {
      await openPage(context, "notifications");
      await context.page.evaluate(() =>
        window.hapjang.services.notifications.permission.setState("denied"),
      );
    },
  },
  { name: "settings-privacy", height: 2500, prepare: (context) => openPage(context, "privacy") },
  { name: "settings-rules", prepare: (context) => openPage(context, "rules") },
  { name: "settings-about", height: 1240, prepare: (context) => openPage(context, "about") },
  { name: "settings-licences", prepare: (context) => openPage(context, "licences") },
  {
    name: "settings-licence-detail",
    async prepare(context) {
      await openPage(context, "licences");
      await pressRow(context, "Pretendard");
    },
  },
];
