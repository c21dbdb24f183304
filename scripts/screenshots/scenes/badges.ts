import { BADGE_KEYS, type BadgeKey } from "@hapjang/contracts/badgeKeys";

import { buildBowSession } from "../../../dev/samples/buildSessions";
import { revealedBadgeKeysDefinition, sharedBadgesDefinition } from "../../../src/models/badges";
import type { Scene, SceneContext } from "../Scene";
import { openTab, pressRow } from "../steps/navigation";
import { restartWithValues } from "../steps/storage";

const ALL_SHARED_BADGES = BADGE_KEYS.map((key) => ({ key, earnedAt: "2026-12-22T05:00:00+09:00" }));

function openBadges(context: SceneContext) {
  return openTab(context, "Badges");
}

async function openDetail(context: SceneContext, key: BadgeKey) {
  await openBadges(context);
  await pressRow(context, context.t(`badges.names.${key}`));
}

function earnAllBadges(context: SceneContext) {
  return restartWithValues(context, { [sharedBadgesDefinition.key]: ALL_SHARED_BADGES });
}

async function addBows({ page, phone, t }: SceneContext, count: number) {
  await phone.getByText(t("badges.nextBadge")).waitFor();
  await page.evaluate(
    (session) => window.hapjang.sessionRepository.addSession(session),
    buildBowSession({ count }),
  );
}

export const scenes: Scene[] = [
  { name: "badges-filled", prepare: openBadges },
  { name: "badges-first-use", sample: "empty", height: 2000, prepare: openBadges },
  {
    name: "badges-all-earned",
    height: 2000,
    async prepare(context) {
      await earnAllBadges(context);
      await openBadges(context);
    },
  },
  { name: "badges-detail-earned", prepare: (context) => openDetail(context, "first-108") },
  { name: "badges-detail-locked", prepare: (context) => openDetail(context, "total-10000") },
  { name: "badges-detail-holiday", prepare: (context) => openDetail(context, "buddhas-birthday") },
  {
    name: "badges-detail-shared",
    async prepare(context) {
      await earnAllBadges(context);
      await openDetail(context, "bodhi-day");
    },
  },
  { name: "badges-reveal-one", sample: "empty", prepare: (context) => addBows(context, 3) },
  { name: "badges-reveal-several", sample: "empty", prepare: (context) => addBows(context, 108) },
  {
    name: "badges-reveal-all",
    sample: "overfull",
    prepare: (context) => restartWithValues(context, { [revealedBadgeKeysDefinition.key]: [] }),
  },
];
