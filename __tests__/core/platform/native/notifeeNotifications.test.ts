import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
} from "@notifee/react-native";
import { Linking, Platform } from "react-native";

import { FakeStorage } from "../../../../dev/fakes/FakeStorage";
import { createObservable } from "../../../../src/core/observable";
import { createNotifeeNotifications } from "../../../../src/core/platform/native/notifeeNotifications";

jest.mock("@notifee/react-native", () => require("@notifee/react-native/jest-mock"));

const { AUTHORIZED, DENIED, NOT_DETERMINED } = AuthorizationStatus;
const NOTIFICATION = {
  id: "digest",
  channel: { id: "digest", name: "저녁 요약", hasSound: false },
  title: "Title",
  body: "1 < 2 & <b>3</b>\nnext",
  destination: { screen: "History" },
};

function setAuthorizationStatus(authorizationStatus) {
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });
}

async function createAdapter({
  platform = "ios",
  apiLevel = 36,
  status = AUTHORIZED,
  storage = new FakeStorage(),
} = {}) {
  jest.replaceProperty(Platform, "OS", platform);
  jest.spyOn(Platform, "Version", "get").mockReturnValue(apiLevel);
  setAuthorizationStatus(status);
  const options = { isForeground: createObservable(false), reportError: jest.fn(), storage };
  const adapter = createNotifeeNotifications(options);
  await jest.advanceTimersByTimeAsync(0);
  return { ...adapter, ...options };
}

function getDisplayedNotification() {
  return notifee.displayNotification.mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

describe("permission", () => {
  test.each([
    [{ status: AUTHORIZED }, "granted"],
    [{ status: NOT_DETERMINED }, "undetermined"],
    [{ status: DENIED }, "denied"],
    [{ status: DENIED, platform: "android", apiLevel: 33 }, "undetermined"],
    [{ status: DENIED, platform: "android", apiLevel: 32 }, "denied"],
  ])("with %j is %s", async (device, expectedPermission) => {
    const { permission } = await createAdapter(device);

    expect(permission.getState()).toBe(expectedPermission);
  });

  test("is requested only once on Android, even after a restart", async () => {
    const device = { status: DENIED, platform: "android", storage: new FakeStorage() };
    await (await createAdapter(device)).requestPermission();

    await (await createAdapter(device)).requestPermission();

    expect(notifee.requestPermission).toHaveBeenCalledTimes(1);
  });

  test("is read again when the app is opened", async () => {
    const { isForeground, permission } = await createAdapter({ status: DENIED });
    setAuthorizationStatus(AUTHORIZED);

    isForeground.setState(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(permission.getState()).toBe("granted");
  });

  test("reports a failed request instead of rejecting", async () => {
    const { reportError, requestPermission } = await createAdapter({ status: NOT_DETERMINED });
    notifee.requestPermission.mockRejectedValueOnce(new Error("unavailable"));

    await requestPermission();

    expect(reportError).toHaveBeenCalledTimes(1);
  });
});

describe("presentation", () => {
  test("creates a silent channel under its translated name", async () => {
    const adapter = await createAdapter({ platform: "android" });

    await adapter.showNotification(NOTIFICATION);

    expect(notifee.createChannel).toHaveBeenCalledWith({
      id: "digest",
      name: "저녁 요약",
      importance: AndroidImportance.LOW,
      vibration: false,
    });
  });

  test.each([
    [false, {}],
    [true, { sound: "default" }],
  ])("maps hasSound %s to the iOS options %j", async (hasSound, expectedOptions) => {
    const adapter = await createAdapter();

    await adapter.showNotification({
      ...NOTIFICATION,
      channel: { ...NOTIFICATION.channel, hasSound },
    });

    expect(getDisplayedNotification().ios).toStrictEqual(expectedOptions);
  });

  test.each([
    ["android", "1 &lt; 2 &amp; &lt;b&gt;3&lt;/b&gt;<br>next"],
    ["ios", NOTIFICATION.body],
  ])("keeps markup as plain text on %s", async (platform, expectedBody) => {
    const adapter = await createAdapter({ platform });

    await adapter.showNotification(NOTIFICATION);

    expect(getDisplayedNotification().body).toBe(expectedBody);
  });

  test("schedules an inexact alarm that fires while the phone is idle", async () => {
    const adapter = await createAdapter({ platform: "android" });

    await adapter.scheduleNotification(NOTIFICATION, 1_800_000_000_000);

    expect(notifee.createTriggerNotification.mock.lastCall[1]).toMatchObject({
      timestamp: 1_800_000_000_000,
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  });

  test("cancels only the given ids", async () => {
    const adapter = await createAdapter();

    await adapter.cancelNotifications(["digest"]);

    expect(notifee.cancelAllNotifications).toHaveBeenCalledWith(["digest"]);
  });
});

describe("taps", () => {
  const notification = { data: { screen: "GroupDetail", groupId: "group-1" } };

  test.each(["onForegroundEvent", "onBackgroundEvent"])(
    "a press from %s sets the destination",
    async (method) => {
      const { pendingDestination } = await createAdapter();

      await notifee[method].mock.lastCall[0]({ type: EventType.PRESS, detail: { notification } });

      expect(pendingDestination.getState()).toEqual(notification.data);
    },
  );

  test.each([
    ["a delivery", { type: EventType.DELIVERED, detail: { notification } }],
    [
      "an unknown screen",
      { type: EventType.PRESS, detail: { notification: { data: { screen: "Removed" } } } },
    ],
  ])("%s sets no destination", async (_name, event) => {
    const { pendingDestination } = await createAdapter();

    await notifee.onForegroundEvent.mock.lastCall[0](event);

    expect(pendingDestination.getState()).toBeNull();
  });

  test("a press that cold-starts the Android app sets the destination", async () => {
    notifee.getInitialNotification.mockResolvedValueOnce({ notification });

    const { pendingDestination } = await createAdapter({ platform: "android" });

    expect(pendingDestination.getState()).toEqual(notification.data);
  });

  test("clearPendingDestination removes the destination", async () => {
    notifee.getInitialNotification.mockResolvedValueOnce({ notification });
    const adapter = await createAdapter({ platform: "android" });

    adapter.clearPendingDestination();

    expect(adapter.pendingDestination.getState()).toBeNull();
  });
});

test.each([
  ["android", notifee.openNotificationSettings],
  ["ios", Linking.openSettings],
])("opens the system settings on %s", async (platform, openSettings) => {
  const adapter = await createAdapter({ platform });

  await adapter.openSystemSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});
