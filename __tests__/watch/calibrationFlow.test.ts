import { createSequentialId } from "../../dev/watch/CoreDriver";
import { calibrateLimitedRotation, calibrateWith, playClips } from "../../dev/watch/driverActions";
import { receiveAcknowledgement, receiveContext } from "../../dev/watch/phoneMessages";
import { PROFILE_PARAMETERS } from "../support/motion";
import {
  createWatch,
  getScreen,
  listFeedback,
  listMessages,
  listSavedBowSessions,
} from "../support/watchCore";

const STANDING_STILL_CLIPS = Array(40).fill("holdPalms");
const PHONE_PROFILE = {
  id: createSequentialId(500),
  createdAt: "2027-01-01T05:00:00+09:00",
  wrist: "left",
  ...PROFILE_PARAMETERS,
};

function createCalibratedWatch() {
  const watch = createWatch();
  calibrateLimitedRotation(watch);
  const [{ profile }] = listMessages(watch, "profileCalibrated");
  return { watch, profile };
}

test("gives feedback for the hold and for each of the three bows", () => {
  const { watch } = createCalibratedWatch();

  expect(listFeedback(watch)).toEqual(["palmsConfirmed", "tap", "tap", "calibrationSaved"]);
  expect(getScreen(watch).name).toBe("calibrationSaved");
});

test("counts the calibrated motion and records the profile's id", () => {
  const { watch, profile } = createCalibratedWatch();

  watch.pressButtons("done", "start");
  playClips(watch, "joinPalms", "limitedRotationBow");
  watch.pressButtons("pause", "finish");

  expect(listSavedBowSessions(watch)).toMatchObject([{ count: 1, calibrationId: profile.id }]);
});

test("does not apply the left wrist's profile to the right wrist", () => {
  const { watch } = createCalibratedWatch();

  watch.dispatch({
    type: "orientationChanged",
    orientation: { wrist: "right", crownSide: "right" },
  });
  watch.pressButtons("done");

  expect(getScreen(watch)).toMatchObject({ name: "bowSetup", isCalibrated: false });
});

test("keeps the existing profile when a calibration is not recognised", () => {
  const watch = createWatch();
  receiveContext(watch, { profiles: [PHONE_PROFILE] });

  calibrateWith(watch, ...STANDING_STILL_CLIPS);

  expect(getScreen(watch).name).toBe("calibrationFailed");
  expect(watch.state.profiles).toEqual([PHONE_PROFILE]);
});

test("retries from the hold", () => {
  const watch = createWatch();
  calibrateWith(watch, ...STANDING_STILL_CLIPS);

  watch.pressButtons("calibrate");

  expect(getScreen(watch).name).toBe("calibrationHold");
});

test("stops reading motion when cancelled", () => {
  const watch = createWatch();

  watch.pressButtons("bow", "calibrate", "back");

  expect(watch.getView()).toMatchObject({ isMotionNeeded: false, screen: { name: "bowSetup" } });
});

test("keeps an unacknowledged profile over the phone's older one", () => {
  const { watch, profile } = createCalibratedWatch();

  receiveContext(watch, { profiles: [PHONE_PROFILE] });

  expect(watch.state.profiles).toEqual([profile]);
});

test("deletes a profile that the phone has deleted", () => {
  const { watch, profile } = createCalibratedWatch();
  receiveAcknowledgement(watch);

  receiveContext(watch, { profiles: [], receivedProfileIds: [profile.id] });

  expect(watch.state.profiles).toEqual([]);
});

test("keeps its profile when the phone app has been reinstalled", () => {
  const { watch, profile } = createCalibratedWatch();
  receiveAcknowledgement(watch);

  receiveContext(watch, { profiles: [] });

  expect(watch.state.profiles).toEqual([profile]);
});

test("queues its profile again for a reinstalled phone app", () => {
  const { watch, profile } = createCalibratedWatch();
  receiveAcknowledgement(watch);

  receiveContext(watch, { profiles: [] });

  expect(watch.state.outbox).toMatchObject([{ messageId: profile.id }]);
});
