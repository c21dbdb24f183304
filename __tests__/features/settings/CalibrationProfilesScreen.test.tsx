import { act, screen } from "@testing-library/react-native";

import { buildCalibrationProfile } from "../../../dev/samples/buildWatchSettings";
import { calibrationStoreAtom } from "../../../src/atoms/watchSettingsAtoms";
import { openSettings } from "../../support/openSettings";
import { pressButtons, startTestWatch } from "../../support/testWatch";
import { pressButton } from "../../support/userSteps";

const LEFT_PROFILE = buildCalibrationProfile({ wrist: "left" });
const RIGHT_PROFILE = buildCalibrationProfile({ wrist: "right" });

async function openProfiles(profiles) {
  const { services, store } = await openSettings("Calibration");
  await act(() =>
    store
      .get(calibrationStoreAtom)
      .update(() => ({ profiles, receivedIds: profiles.map(({ id }) => id) })),
  );
  return act(async () => startTestWatch(services));
}

test("explains how to calibrate while there is no profile", async () => {
  await openProfiles([]);

  expect(screen.getByText("On your watch, tap Bow, then Calibrate.")).toBeOnTheScreen();
});

test("lists a profile as soon as the watch has calibrated", async () => {
  const watch = await openProfiles([]);

  await act(async () => {
    pressButtons(watch, "bow", "calibrate");
    ["joinPalms", "holdPalms", "fullBow", "fullBow", "fullBow"].forEach((clip) =>
      watch.playClip(clip),
    );
  });

  expect(screen.getByText("Left wrist")).toBeOnTheScreen();
  expect(screen.getByText("Saved Mar 10, 2027")).toBeOnTheScreen();
});

test("removes a deleted profile from the watch too", async () => {
  const watch = await openProfiles([LEFT_PROFILE, RIGHT_PROFILE]);
  await pressButton("Delete left wrist calibration");

  await pressButton("Delete");

  expect(screen.queryByText("Left wrist")).toBeNull();
  expect(watch.getState().profiles).toEqual([RIGHT_PROFILE]);
});

test("keeps the profile when the deletion is cancelled", async () => {
  await openProfiles([LEFT_PROFILE]);
  await pressButton("Delete left wrist calibration");

  await pressButton("Cancel");

  expect(screen.getByText("Left wrist")).toBeOnTheScreen();
});
