import { act, screen } from "@testing-library/react-native";

import { userSettingsAtom } from "../../../src/atoms/preferenceAtoms";
import { openSettings } from "../../support/openSettings";
import { fillField, pressButton, pressRow, setSwitch } from "../../support/userSteps";

async function openWithDeniedPermission() {
  const { notifications } = (await openSettings("Notifications")).services;
  notifications.promptResponse = "denied";
  await pressButton("Allow");
  return notifications;
}

test("switches the evening digest off", async () => {
  const { store } = await openSettings("Notifications");

  await setSwitch("Evening digest", false);

  expect(store.get(userSettingsAtom).isDigestEnabled).toBe(false);
});

test("schedules the reminder at the chosen time", async () => {
  const { services } = await openSettings("Notifications");
  await setSwitch("Daily reminder", true);

  await pressRow("Reminder time");
  await fillField("Reminder time", "21:15");
  await pressButton("OK");

  const [firstReminder] = services.notifications.scheduled.getState();
  expect(firstReminder.deliveryMs).toBe(Date.parse("2027-03-10T21:15:00+09:00"));
});

test("keeps the time when the picker is cancelled", async () => {
  await openSettings("Notifications");
  await setSwitch("Daily reminder", true);
  await pressRow("Reminder time");

  await pressButton("Cancel");

  expect(screen.getByRole("button", { name: /6:00\sAM/ })).toBeOnTheScreen();
});

test("leads to the system settings after the permission is denied", async () => {
  const notifications = await openWithDeniedPermission();

  await pressButton("Open phone settings");

  expect(notifications.systemSettingsOpenCount).toBe(1);
});

test("removes the notice when the permission is granted later", async () => {
  const notifications = await openWithDeniedPermission();

  await act(async () => notifications.permission.setState("granted"));

  expect(screen.queryByText("Notifications are turned off")).toBeNull();
});

test("names a denied permission on the Settings row", async () => {
  await openWithDeniedPermission();

  await pressButton("Back");

  expect(screen.getByRole("button", { name: /Turned off in phone settings/ })).toBeOnTheScreen();
});
