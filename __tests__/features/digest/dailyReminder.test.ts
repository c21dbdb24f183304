import { buildBowSession } from "../../../dev/samples/buildSessions";
import { flushPromises } from "../../support/flushPromises";
import { startNotificationPhone } from "../../support/notificationPhone";
import { createTestServices } from "../../support/startTestApp";
import { pressButtons } from "../../support/testWatch";

jest.useFakeTimers();

const SETTINGS = { isDigestEnabled: false, isReminderEnabled: true, reminderTime: "18:30" };
const TODAY_REMINDER = "2027-03-10T18:30:00+09:00";
const TOMORROW_REMINDER = "2027-03-11T18:30:00+09:00";

test("schedules 30 days ahead, so the app need not be opened", async () => {
  const phone = await startNotificationPhone(SETTINGS);

  const deliveryTimes = phone.listDeliveryTimes();

  expect(deliveryTimes).toHaveLength(30);
  expect([deliveryTimes[0], deliveryTimes[29]]).toEqual([
    TODAY_REMINDER,
    "2027-04-08T18:30:00+09:00",
  ]);
});

test("starts tomorrow when the time is changed to one that has passed", async () => {
  const phone = await startNotificationPhone(SETTINGS);

  await phone.saveSettings({ reminderTime: "06:00" });

  expect(phone.listDeliveryTimes()[0]).toBe("2027-03-11T06:00:00+09:00");
});

test("cancels every reminder when it is switched off", async () => {
  const phone = await startNotificationPhone(SETTINGS);

  await phone.saveSettings({ isReminderEnabled: false });

  expect(phone.listDeliveryTimes()).toEqual([]);
});

test("skips today after bows that arrive in the background", async () => {
  const phone = await startNotificationPhone(SETTINGS);
  await phone.setForeground(false);

  await phone.recordBows(3);

  expect(phone.listDeliveryTimes()[0]).toBe(TOMORROW_REMINDER);
});

test("skips today after a meditation", async () => {
  const phone = await startNotificationPhone(SETTINGS);

  await phone.recordMeditation(300);

  expect(phone.listDeliveryTimes()[0]).toBe(TOMORROW_REMINDER);
});

test.each(["bow", "meditate"])("does not interrupt a session started with %s", async (button) => {
  const phone = await startNotificationPhone(SETTINGS);
  await phone.setForeground(false);

  pressButtons(phone.watch, button, "start");
  await flushPromises();

  expect(phone.listDeliveryTimes()[0]).toBe(TOMORROW_REMINDER);
});

test("restores today's reminder when a session ends without a bow", async () => {
  const phone = await startNotificationPhone(SETTINGS);
  pressButtons(phone.watch, "bow", "start");
  await flushPromises();

  pressButtons(phone.watch, "pause", "finish");
  await flushPromises();

  expect(phone.listDeliveryTimes()[0]).toBe(TODAY_REMINDER);
});

test("keeps today's reminder when yesterday's session arrives late", async () => {
  const phone = await startNotificationPhone(SETTINGS);

  await phone
    .getApp()
    .sessionRepository.addSession(buildBowSession({ startedAt: "2027-03-09T07:00:00+09:00" }));
  await flushPromises();

  expect(phone.listDeliveryTimes()[0]).toBe(TODAY_REMINDER);
});

test("extends the schedule when a session arrives after weeks unopened", async () => {
  const phone = await startNotificationPhone(SETTINGS);
  await phone.setForeground(false);
  phone.advanceClockTo("2027-04-01T06:00:00+09:00");

  await phone.recordBows(3);

  expect(phone.listDeliveryTimes().at(-1)).toBe("2027-04-30T18:30:00+09:00");
});

test("keeps the local time in a new time zone and across its daylight saving change", async () => {
  const phone = await startNotificationPhone(SETTINGS);
  await phone.setForeground(false);
  phone.clock.timeZone = "America/Los_Angeles";

  await phone.setForeground(true);

  const localTimes = new Set(phone.listDeliveryTimes().map((dateTime) => dateTime.slice(11)));
  expect([...localTimes]).toEqual(["18:30:00-08:00", "18:30:00-07:00"]);
});

test("translates the scheduled reminders when the language changes", async () => {
  const phone = await startNotificationPhone(SETTINGS);

  await phone.saveSettings({ language: "ko" });

  expect(phone.notifications.scheduled.getState()[0].title).toBe("수행할 시간입니다");
});

test("schedules only once the permission is granted", async () => {
  const services = createTestServices();
  services.notifications.promptResponse = "denied";
  const phone = await startNotificationPhone(SETTINGS, services);
  expect(phone.listDeliveryTimes()).toEqual([]);

  phone.notifications.permission.setState("granted");
  await flushPromises();

  expect(phone.listDeliveryTimes()[0]).toBe(TODAY_REMINDER);
});

test("retries a failed schedule when the user leaves the app", async () => {
  const phone = await startNotificationPhone(SETTINGS);
  jest.spyOn(phone.notifications, "scheduleNotification").mockRejectedValueOnce(new Error("busy"));
  await phone.saveSettings({ reminderTime: "21:00" });

  await phone.setForeground(false);

  expect(phone.listDeliveryTimes()[0]).toBe("2027-03-10T21:00:00+09:00");
});

describe("a shown reminder", () => {
  async function showReminder() {
    const phone = await startNotificationPhone(SETTINGS);
    await phone.setForeground(false);
    phone.advanceClockTo(TODAY_REMINDER);
    return phone;
  }

  test("stays after a background launch", async () => {
    const phone = await showReminder();

    await phone.relaunchApp();

    expect(phone.notifications.shown.getState()).toHaveLength(1);
  });

  test("is removed by practice", async () => {
    const phone = await showReminder();

    await phone.recordBows(3);

    expect(phone.notifications.shown.getState()).toEqual([]);
  });
});
