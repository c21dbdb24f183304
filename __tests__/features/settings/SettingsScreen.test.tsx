import { act, screen } from "@testing-library/react-native";

import { darkColors } from "../../../src/theme/colors";
import { openSettings } from "../../support/openSettings";
import { signInOffline } from "../../support/signInOffline";
import { pressButton, selectOption, setSwitch } from "../../support/userSteps";

test.each([
  "Account",
  "Interval cues",
  "Calibration",
  "Guide",
  "Notifications",
  "Apple Health",
  "Privacy",
  "Community rules",
  "About",
  "Licences",
])("opens %s", async (title) => {
  await openSettings(title);

  expect(screen.getByRole("header", { name: title })).toBeOnTheScreen();
});

test("shows the nickname of a signed-in user", async () => {
  const { store } = await openSettings();

  await act(() => signInOffline(store, "연꽃"));

  expect(screen.getByRole("button", { name: /연꽃/ })).toBeOnTheScreen();
});

test("offers blocked members only after sign-in", async () => {
  const { store } = await openSettings();
  expect(screen.queryByText("Blocked members")).toBeNull();

  await act(() => signInOffline(store));

  expect(screen.getByRole("button", { name: "Blocked members" })).toBeOnTheScreen();
});

test("applies the dark theme at once", async () => {
  await openSettings();

  await selectOption("Dark");

  expect(screen.getByText("Theme")).toHaveStyle({ color: darkColors.onSurface });
});

test("applies Korean at once", async () => {
  await openSettings();

  await selectOption("한국어");

  expect(screen.getByRole("header", { name: "설정" })).toBeOnTheScreen();
});

test("hides the streak on Today", async () => {
  await openSettings();

  await setSwitch("Show my streak", false);
  await pressButton("Back");

  expect(screen.getByRole("header", { name: "Today" })).toBeOnTheScreen();
  expect(screen.queryByText("No streak yet")).toBeNull();
});

test("keeps the previous choice and says so when saving fails", async () => {
  const { services } = await openSettings();
  services.storage.shouldFailWrites = true;

  await selectOption("Dark");

  expect(screen.getByRole("radio", { name: "Dark" })).not.toBeChecked();
  expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
});
