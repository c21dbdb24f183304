import { randomUUID } from "node:crypto";

import { noop } from "es-toolkit";

import type { Scene, SceneContext } from "../Scene";
import { openAccountScreen, signInAs } from "../steps/account";
import { pressRow } from "../steps/navigation";

async function signInAsNewMember(context: SceneContext) {
  await openAccountScreen(context);
  await signInAs(context, randomUUID());
  await context.phone.getByText(context.t("account.backup.switch")).waitFor();
}

async function signInAndBackUp(context: SceneContext) {
  await signInAsNewMember(context);
  await context.page.waitForFunction(() =>
    window.hapjang.sessionRepository
      .listEntries()
      .every((entry) => !entry.pendingTargets.includes("backup")),
  );
}

async function submitNickname(context: SceneContext, nickname: string) {
  await pressRow(context, context.t("account.nickname.label"));
  await context.phone.getByRole("textbox").fill(nickname);
  await pressRow(context, context.t("common.save"));
}

async function signInWithNickname(context: SceneContext, nickname: string) {
  await signInAndBackUp(context);
  await submitNickname(context, nickname);
  await context.phone.getByText(context.t("account.nickname.saved")).waitFor();
}

async function pressBackupSwitch(context: SceneContext) {
  await signInAndBackUp(context);
  await context.phone.getByRole("switch", { name: context.t("account.backup.switch") }).click();
}

function goOffline({ page }: SceneContext) {
  return page.evaluate(() => window.hapjang.services.isOnline.setState(false));
}

/** Answers as a captive portal does, which Chromium does not log as an error. */
function failBackupRequests({ page }: SceneContext, method: string) {
  return page.route("**/backup/sessions", (route) =>
    route.request().method() === method
      ? route.fulfill({ body: "<html></html>" })
      : route.continue(),
  );
}

export const scenes: Scene[] = [
  { name: "account-signed-out", prepare: openAccountScreen },
  {
    name: "account-signed-out-offline",
    sample: "empty",
    async prepare(context) {
      await openAccountScreen(context);
      await goOffline(context);
    },
  },
  {
    name: "account-signed-in",
    height: 900,
    prepare: (context) =>
      signInWithNickname(context, context.language === "ko" ? "솔바람" : "Still Water"),
  },
  {
    name: "account-restoring-overfull",
    height: 940,
    sample: "overfull",
    async prepare(context) {
      await signInWithNickname(
        context,
        context.language === "ko" ? "새벽마다백팔배하는수행자" : "W".repeat(12),
      );
      await context.page.route(/cursor=/, noop);
      await Promise.all([
        context.page.waitForRequest(/cursor=/),
        pressRow(context, context.t("account.restore.title")),
      ]);
    },
  },
  {
    name: "account-offline",
    async prepare(context) {
      await signInAndBackUp(context);
      await goOffline(context);
    },
  },
  ...(["backup", "restore"] as const).map((operation): Scene => ({
    name: `account-${operation}-failed`,
    async prepare(context) {
      await failBackupRequests(context, operation === "backup" ? "PUT" : "GET");
      await signInAsNewMember(context);
      await context.phone.getByText(context.t(`account.${operation}.failed`)).waitFor();
    },
  })),
  {
    name: "account-backup-full",
    async prepare(context) {
      await context.page.route("**/backup/sessions", (route) =>
        route.request().method() === "PUT"
          ? route.fulfill({ status: 409, json: { error: { code: "backup_full", message: "" } } })
          : route.continue(),
      );
      await signInAsNewMember(context);
      await context.phone.getByText(context.t("account.backup.full")).waitFor();
    },
  },
  { name: "account-backup-off-dialog", prepare: pressBackupSwitch },
  {
    name: "account-backup-turned-off",
    async prepare(context) {
      await pressBackupSwitch(context);
      await pressRow(context, context.t("account.turnOff.confirm"));
      await context.phone.getByText(context.t("account.turnOff.done")).waitFor();
    },
  },
  {
    name: "account-nickname-refused",
    async prepare(context) {
      await signInAndBackUp(context);
      await submitNickname(context, context.language === "ko" ? "솔" : "Wind in the pines");
    },
  },
  {
    name: "account-delete-dialog",
    async prepare(context) {
      await signInAndBackUp(context);
      await pressRow(context, context.t("account.delete.action"));
    },
  },
  {
    name: "account-change-dialog",
    async prepare(context) {
      await signInAndBackUp(context);
      await pressRow(context, context.t("account.signOut.action"));
      await context.phone.getByText(context.t("account.signOut.message")).waitFor();
      await pressRow(context, context.t("account.signOut.confirm"));
      await signInAs(context, randomUUID());
      await context.phone.getByText(context.t("account.accountChange.title")).waitFor();
    },
  },
  {
    name: "account-session-expired",
    async prepare(context) {
      await signInAndBackUp(context);
      await context.page.evaluate(() => window.hapjang.services.tokenStorage.deleteToken());
      await context.page.reload();
      await context.phone.getByText(context.t("account.expired")).waitFor();
    },
  },
  {
    name: "account-suspended",
    async prepare(context) {
      await context.page.route("**/auth/session", async (route) => {
        const { token, account } = await (await route.fetch()).json();
        await route.fulfill({ json: { token, account: { ...account, isSuspended: true } } });
      });
      await signInAndBackUp(context);
    },
  },
];
