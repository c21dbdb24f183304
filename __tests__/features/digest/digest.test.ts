import { startNotificationPhone } from "../../support/notificationPhone";
import { signInOffline } from "../../support/signInOffline";

jest.useFakeTimers();

/** The app was last open on 10 March at 09:00. */
async function startBackgroundPhone(settings = {}) {
  const phone = await startNotificationPhone(settings);
  phone.notifications.permission.setState("granted");
  await phone.setForeground(false);
  return { ...phone, getScheduledDigest: () => phone.notifications.scheduled.getState()[0] };
}

describe("delivery time", () => {
  test.each([
    ["2027-03-10T09:00:00+09:00", "2027-03-12T20:00:00+09:00"],
    ["2027-03-10T20:00:00+09:00", "2027-03-12T20:00:00+09:00"],
    ["2027-03-10T20:00:01+09:00", "2027-03-13T20:00:00+09:00"],
  ])("for an app last open at %s is %s", async (closedAt, expectedTime) => {
    const phone = await startBackgroundPhone();
    await phone.setForeground(true);
    phone.advanceClockTo(closedAt);
    await phone.setForeground(false);

    await phone.recordBows(3);

    expect(phone.listDeliveryTimes()).toEqual([expectedTime]);
  });

  test("is the same evening when the app has been unopened for longer", async () => {
    const phone = await startBackgroundPhone();
    phone.advanceClockTo("2027-03-20T06:00:00+09:00");

    await phone.recordBows(3);

    expect(phone.listDeliveryTimes()).toEqual(["2027-03-20T20:00:00+09:00"]);
  });

  test("does not count a background launch as opening the app", async () => {
    const phone = await startBackgroundPhone();
    phone.advanceClockTo("2027-03-12T06:00:00+09:00");
    await phone.relaunchApp();

    await phone.recordBows(3);

    expect(phone.listDeliveryTimes()).toEqual(["2027-03-12T20:00:00+09:00"]);
  });

  test("is the next day for a session that arrives after today's digest", async () => {
    const phone = await startBackgroundPhone();
    await phone.recordBows(3);
    phone.advanceClockTo("2027-03-12T20:00:00+09:00");

    await phone.recordBows(3);

    expect(phone.listDeliveryTimes()).toEqual(["2027-03-13T20:00:00+09:00"]);
  });

  test("skips a date that had its digest before westward travel", async () => {
    const phone = await startBackgroundPhone();
    await phone.recordBows(3);
    phone.advanceClockTo("2027-03-12T15:00:00-08:00");
    phone.clock.timeZone = "America/Los_Angeles";

    await phone.recordBows(3);

    expect(phone.listDeliveryTimes()).toEqual(["2027-03-13T20:00:00-08:00"]);
  });

  test("moves to 20:00 of a new time zone at the next launch", async () => {
    const phone = await startBackgroundPhone();
    await phone.recordBows(3);
    phone.clock.timeZone = "Europe/Amsterdam";

    await phone.relaunchApp();

    expect(phone.listDeliveryTimes()).toEqual(["2027-03-12T20:00:00+01:00"]);
  });

  test("counts from now after the clock is set back", async () => {
    const phone = await startBackgroundPhone();
    phone.clock.setNow("2027-01-05T09:00:00+09:00");

    await phone.recordBows(3);

    expect(phone.listDeliveryTimes()).toEqual(["2027-01-07T20:00:00+09:00"]);
  });
});

describe("no digest is scheduled", () => {
  test("for a session that arrived while the app was open", async () => {
    const phone = await startNotificationPhone();
    await phone.recordBows(3);

    await phone.setForeground(false);

    expect(phone.listDeliveryTimes()).toEqual([]);
  });

  test("while its switch is off", async () => {
    const phone = await startBackgroundPhone({ isDigestEnabled: false });

    await phone.recordBows(3);

    expect(phone.listDeliveryTimes()).toEqual([]);
  });

  test("once the app has been opened again", async () => {
    const phone = await startBackgroundPhone();
    await phone.recordBows(3);

    await phone.setForeground(true);
    await phone.setForeground(false);

    expect(phone.listDeliveryTimes()).toEqual([]);
  });

  test("after a digest, without a new session", async () => {
    const phone = await startBackgroundPhone();
    await phone.recordBows(3);
    phone.advanceClockTo("2027-03-13T09:00:00+09:00");

    await phone.relaunchApp();

    expect(phone.listDeliveryTimes()).toEqual([]);
  });
});

describe("content", () => {
  test("sums several sessions in one silent notification", async () => {
    const phone = await startBackgroundPhone();
    await signInOffline(phone.getApp().store);

    await phone.recordBows(21);
    await phone.recordBows(7);
    await phone.recordMeditation(600);

    expect(phone.notifications.scheduled.getState()).toMatchObject([
      {
        body: "28 bows and 10 minutes of meditation since you last opened Hapjang.",
        channel: { hasSound: false },
        destination: { screen: "History" },
      },
    ]);
  });

  test("gives a meditation of under a minute in seconds", async () => {
    const phone = await startBackgroundPhone();

    await phone.recordMeditation(45);

    expect(phone.getScheduledDigest().body).toMatch(/^45 seconds of meditation since/);
  });

  test("counts a session that is delivered twice once", async () => {
    const phone = await startBackgroundPhone();
    phone.watchBridge.scheduleDelivery = (deliver) => {
      void Promise.resolve().then(deliver).then(deliver);
    };

    await phone.recordBows(7);

    expect(phone.getScheduledDigest().body).toMatch(/^7 bows since/);
  });

  test("tells a signed-out user what exists only on this phone", async () => {
    const phone = await startBackgroundPhone();

    await phone.recordBows(21);

    expect(phone.getScheduledDigest()).toMatchObject({
      body: expect.stringContaining("1 record and 2 badges exist only on this phone."),
      destination: { screen: "Account" },
    });
  });

  test("uses the chosen language after a background launch", async () => {
    const phone = await startBackgroundPhone({ language: "ko" });
    await phone.relaunchApp();

    await phone.recordBows(3);

    expect(phone.getScheduledDigest()).toMatchObject({
      title: "수행이 기록되었습니다",
      channel: { name: "저녁 요약" },
    });
  });
});

test("a background launch leaves a shown digest in the tray", async () => {
  const phone = await startBackgroundPhone();
  await phone.recordBows(3);
  phone.advanceClockTo("2027-03-12T20:00:00+09:00");

  await phone.relaunchApp();

  expect(phone.notifications.shown.getState()).toHaveLength(1);
});

test("opening the app cancels the digest even when storage is full", async () => {
  const phone = await startBackgroundPhone();
  await phone.recordBows(3);
  phone.storage.shouldFailWrites = true;

  await phone.setForeground(true);

  expect(phone.listDeliveryTimes()).toEqual([]);
});
