import { buildGroup } from "../../../dev/samples/buildGroups";
import { createTestServices, startTestApp } from "../../support/startTestApp";

const GROUP = buildGroup();

async function startRegisteredApp(overrides = {}) {
  const { services } = await startTestApp(createTestServices(overrides));
  services.notifications.permission.setState("granted");
  services.pushGateway.register("token");
  return services;
}

test("keeps each note's alert in the tray", async () => {
  const { notifications, pushGateway } = await startRegisteredApp();

  pushGateway.fireSampleNote(GROUP);
  pushGateway.fireSampleNote(GROUP);

  expect(notifications.shown.getState()).toHaveLength(2);
});

test("keeps only a group's latest alert about a finished member", async () => {
  const { notifications, pushGateway } = await startRegisteredApp();

  pushGateway.fireSampleMemberMet(GROUP);
  pushGateway.fireSampleMemberMet(GROUP);

  expect(notifications.shown.getState()).toHaveLength(1);
});

test("translates an alert into the app's language", async () => {
  const { notifications, pushGateway } = await startRegisteredApp({
    getPreferredLocales: () => ["ko-KR"],
  });

  pushGateway.fireSampleMemberMet(GROUP);

  expect(notifications.shown.getState()).toMatchObject([
    { title: "하루 한 번", body: "Pine Wind 님이 오늘 수행을 마쳤습니다." },
  ]);
});
