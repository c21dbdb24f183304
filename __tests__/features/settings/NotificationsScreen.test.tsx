import { act, fireEventAsync, screen } from "@testing-library/react-native";

import { settingsAtom } from "../../../src/atoms/preferenceAtoms";
import { openSettings, pressByTitle } from "../../support/openSettings";

function setSwitch(name: string, value: boolean) {
  return fireEventAsync(screen.getByRole("switch", { name }), "valueChange", value);
}

async function openWithDeniedPermission() {
  const { notifications } = (await openSettings("Notifications")).services;
  notifications.promptResponse = "denied";
  await pressByTitle("Allow");
  return notifications;
}

test("switches the evening digest off", async () => {
  const { store } = await openSettings("Notifications");

  await setSwitch("Evening digest", false);

  expect(store.get(settingsAtom).isDigestEnabled).toBe(false);
});

test("schedules the reminder at the chosen time", async () => {
  const { services } = await openSettings("Notifications");
  await setSwitch("Daily reminder", true);

  await pressByTitle("Reminder time");
  await fireEventAsync.changeText(screen.getByLabelText("Reminder time"), "21:15");
  await pressByTitle("OK");

  const [firstReminder] = services.notifications.scheduled.getState();
  expect(firstReminder.deliveryMs).toBe(Date.parse("2027-03-10T21:15:00+09:00"));
});

test("keeps the time when the picker is cancelled", async () => {
  await openSettings("Notifications");
  await setSwitch("Daily reminder", true);
  await pressByTitle("Reminder time");

  await pressByTitle("Cancel");

  expect(screen.getByRole("button", { name: /6:00\sAM/ })).toBeOnTheScreen();
});

test("leads to the system settings after the permission is denied", async () => {
  const notifications = await openWithDeniedPermission();

  await pressByTitle("Open phone settings");

  expect(notifications.systemSettingsOpenCount).toBe(1);
});

test("removes the notice when the permission is granted later", async () => {
  const notifications = await openWithDeniedPermission();

  await act(async () => notifications.permission.setState("granted"));

  expect(screen.queryByText("Notifications are turned off")).toBeNull();
});

test("names a denied permission on the Settings row", async () => {
  await openWithDeniedPermission();

  await pressByTitle("Back");

  expect(screen.getByRole("button", { name: /Turned off in phone settings/ })).toBeOnTheScreen();
});
