import { randomUUID } from "node:crypto";

import type { Account } from "@hapjang/contracts/api/account";
import { noop } from "es-toolkit";
import type { Route } from "playwright-core";

import {
  buildGroupDetail,
  buildGroupList,
  buildMember,
  buildNote,
} from "../../../dev/samples/buildGroups";
import type { Scene, SceneContext } from "../Scene";
import { beginFirstJoin, joinAsNewMember, openGroupsTab } from "../steps/groups";
import { fillField, openSettingsPage, pressButton, selectOption } from "../steps/navigation";
import { restartWithValues } from "../steps/storage";

type RouteHandler = (route: Route) => unknown;

const self = buildMember("Still Water", { streak: 18, metToday: false });
const pineWind = buildMember("Pine Wind", { streak: 42 });
const widestLatin = buildMember("W".repeat(12), { streak: 1080 });
const widestKorean = buildMember("새벽마다백팔배하는수행자", { streak: 0 });

const GROUP = buildGroupDetail(
  [
    pineWind,
    buildMember("Lotus"),
    self,
    buildMember("보리수"),
    buildMember("Bamboo", { metToday: false }),
    buildMember("Heron"),
  ],
  { total: 516, notes: [buildNote(pineWind, "Cold floor, warm heart.")] },
);

const OVERFULL_GROUP = buildGroupDetail(
  [widestLatin, widestKorean, { ...self, nickname: null }, { ...pineWind, isBlocked: true }],
  {
    badgeKey: "buddhas-birthday",
    sequenceNumber: 12,
    memberCount: 30,
    metCount: 30,
    total: 90_000,
    dailyTarget: 3240,
    myShare: 3000,
    togetherDays: 1080,
    isMuted: true,
    notes: [
      buildNote(widestLatin, "W".repeat(100)),
      buildNote(widestKorean, "한 배 한 배 마음을 내려놓습니다. ".repeat(5)),
    ],
  },
);

function respondWith(json: object): RouteHandler {
  return (route) => route.fulfill({ json });
}

function refuseWith(status: number, code: string): RouteHandler {
  return (route) => route.fulfill({ status, json: { error: { code, message: code } } });
}

/** Restarts the app signed in, on fixed responses, so that no scene changes another's group. */
async function signInAsMember(
  context: SceneContext,
  { group = GROUP, isSuspended = false, handlers = {} as Record<string, RouteHandler> } = {},
) {
  const { page, preview } = context;
  const account: Account = {
    uid: self.uid,
    nickname: self.nickname,
    provider: "google",
    timeZone: "Asia/Seoul",
    backupOn: false,
    backupId: randomUUID(),
    isSuspended,
    createdAt: "2027-01-01T00:00:00Z",
  };
  const handlerByPath: Record<string, RouteHandler> = {
    "/account": respondWith(account),
    "/groups": respondWith(buildGroupList({ joined: isSuspended ? [] : [group] })),
    [`/groups/${group.id}`]: respondWith(group),
    ...handlers,
  };
  await page.routeWebSocket(/socket\.io/, noop);
  await page.route(`${preview.apiUrl}/**`, (route) => {
    const handler = handlerByPath[new URL(route.request().url()).pathname];
    return handler ? handler(route) : route.abort();
  });
  await page.evaluate(() => window.hapjang.services.tokenStorage.writeToken("scene-token"));
  await restartWithValues(context, { account: { account, expiryNotice: null } });
  await openGroupsTab(context);
}

async function openGroup(context: SceneContext, options?: Parameters<typeof signInAsMember>[1]) {
  await signInAsMember(context, options);
  await context.page.evaluate(
    (groupId) =>
      window.hapjang.services.notifications.pendingDestination.setState({
        screen: "GroupDetail",
        groupId,
      }),
    (options?.group ?? GROUP).id,
  );
}

async function openMemberOptions(
  context: SceneContext,
  handlers: Record<string, RouteHandler> = {},
) {
  await openGroup(context, { handlers });
  await pressButton(context, context.t("groups.members.options", { name: pineWind.nickname }));
}

async function openBlockedMembers(context: SceneContext, blockedMembers: object[]) {
  await signInAsMember(context, { handlers: { "/blocks": respondWith({ blockedMembers }) } });
  await openSettingsPage(context, context.t("settings.rows.blockedMembers"));
}

async function openPublicList(context: SceneContext, handler: RouteHandler) {
  await context.page.route(`${context.preview.apiUrl}/groups`, handler);
  await openGroupsTab(context);
}

function goOffline({ page }: SceneContext) {
  return page.evaluate(() => window.hapjang.services.isOnline.setState(false));
}

const NOT_MEMBER_HANDLERS = { [`/groups/${GROUP.id}`]: refuseWith(403, "not_member") };

const groupScenes: Scene[] = [
  { name: "groups-list-signed-out", sample: "empty", height: 1100, prepare: openGroupsTab },
  { name: "groups-list-member", prepare: signInAsMember },
  { name: "groups-list-loading", prepare: (context) => openPublicList(context, noop) },
  {
    name: "groups-list-failed",
    prepare: (context) => openPublicList(context, refuseWith(503, "service_unavailable")),
  },
  {
    name: "groups-list-suspended",
    prepare: (context) => signInAsMember(context, { isSuspended: true }),
  },
  {
    name: "groups-list-offline-overfull",
    async prepare(context) {
      await signInAsMember(context, { group: OVERFULL_GROUP });
      await context.phone.getByText(context.t("groups.list.joined")).waitFor();
      await goOffline(context);
    },
  },
  {
    name: "groups-join-rules",
    prepare: (context) =>
      beginFirstJoin(context, context.t("groups.names.daily-any"), "Still Water"),
  },
  {
    name: "groups-join-again",
    async prepare(context) {
      const { t } = context;
      await signInAsMember(context);
      await pressButton(context, t("groups.join.actionLabel", { name: t("groups.names.silent") }));
    },
  },
  { name: "groups-detail-filled", height: 1300, prepare: openGroup },
  {
    name: "groups-detail-silent",
    prepare: (context) => joinAsNewMember(context, context.t("groups.names.silent"), "Still Water"),
  },
  {
    name: "groups-detail-offline-overfull",
    height: 1400,
    async prepare(context) {
      await openGroup(context, { group: OVERFULL_GROUP });
      await fillField(
        context,
        context.t("groups.notes.label"),
        "Slow today, but I finished. ".repeat(4),
      );
      await goOffline(context);
    },
  },
  {
    name: "groups-detail-posted",
    prepare: (context) =>
      openGroup(context, {
        group: {
          ...GROUP,
          hasPostedNote: true,
          notes: [buildNote(self, "Slow today, but I finished.")],
        },
      }),
  },
  {
    name: "groups-detail-not-member",
    prepare: (context) => openGroup(context, { handlers: NOT_MEMBER_HANDLERS }),
  },
  {
    name: "groups-detail-suspended",
    prepare: (context) => openGroup(context, { isSuspended: true, handlers: NOT_MEMBER_HANDLERS }),
  },
  { name: "groups-dialog-member", prepare: openMemberOptions },
  {
    name: "groups-dialog-report",
    async prepare(context) {
      await openMemberOptions(context);
      await pressButton(context, context.t("groups.report.note"));
      await selectOption(context, context.t("groups.report.reasons.offensive"));
    },
  },
  {
    name: "groups-report-limit",
    async prepare(context) {
      const { t } = context;
      await openMemberOptions(context, { "/reports": refuseWith(409, "too_many_reports") });
      await pressButton(context, t("groups.report.note"));
      await selectOption(context, t("groups.report.reasons.offensive"));
      await pressButton(context, t("groups.report.send"));
      await context.phone.getByText(t("groups.errors.too_many_reports")).waitFor();
    },
  },
  {
    name: "groups-block-limit",
    async prepare(context) {
      await openMemberOptions(context, { "/blocks": refuseWith(409, "too_many_blocks") });
      await pressButton(context, context.t("groups.block.action"));
      await context.phone.getByText(context.t("groups.errors.too_many_blocks")).waitFor();
    },
  },
  {
    name: "groups-dialog-leave",
    async prepare(context) {
      await openGroup(context);
      await pressButton(context, context.t("groups.leave.action"));
    },
  },
  { name: "groups-blocked-empty", prepare: (context) => openBlockedMembers(context, []) },
  {
    name: "groups-blocked-filled",
    prepare: (context) => openBlockedMembers(context, OVERFULL_GROUP.members),
  },
];

export const scenes = groupScenes.map((scene): Scene => ({ sample: "week", ...scene }));
