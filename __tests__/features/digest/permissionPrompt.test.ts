import { startNotificationPhone } from "../../support/notificationPhone";

jest.useFakeTimers();

test("does not prompt before the first session", async () => {
  const { notifications } = await startNotificationPhone();

  expect(notifications.permission.getState()).toBe("undetermined");
});

test("prompts after the first session", async () => {
  const phone = await startNotificationPhone();

  await phone.recordBows(3);

  expect(phone.notifications.permission.getState()).toBe("granted");
});

test("defers the prompt until the app is open", async () => {
  const phone = await startNotificationPhone();
  await phone.setForeground(false);
  await phone.recordBows(3);
  expect(phone.notifications.permission.getState()).toBe("undetermined");

  await phone.setForeground(true);

  expect(phone.notifications.permission.getState()).toBe("granted");
});

test("prompts when the reminder is switched on", async () => {
  const phone = await startNotificationPhone();

  await phone.saveSettings({ isReminderEnabled: true });

  expect(phone.notifications.permission.getState()).toBe("granted");
});

test.each([
  ["while the digest is off", { isDigestEnabled: false }],
  ["during the first run", { hasCompletedOnboarding: false }],
])("does not prompt for a session %s", async (_condition, settings) => {
  const phone = await startNotificationPhone(settings);

  await phone.recordBows(3);

  expect(phone.notifications.permission.getState()).toBe("undetermined");
});
