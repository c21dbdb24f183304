import { calibrateLimitedRotation, calibrateWith, playClips } from "../../dev/watch/driverActions";
import { receiveAcknowledgement, receiveContext } from "../../dev/watch/phoneMessages";
import type { Scenarios } from "./buildFixtureFiles";

export const CALIBRATION_SCENARIOS: Scenarios = {
  "calibration-saved"(watch) {
    calibrateLimitedRotation(watch);
    watch.dispatch({ type: "relaunched" });
    watch.pressButtons("bow", "start");
    playClips(watch, "joinPalms", "limitedRotationBow");
    watch.pressButtons("pause", "finish");
  },
  "calibration-timeout"(watch) {
    calibrateWith(watch);
    while (watch.getView().isMotionNeeded) {
      playClips(watch, "walking");
    }
    watch.pressButtons("calibrate", "back");
  },
  "calibration-dissimilar-bows"(watch) {
    calibrateWith(watch, "fullBow", "limitedRotationBow", "fullBow");
  },
  "calibration-restart"(watch) {
    calibrateWith(watch, "fullBow");
    watch.dispatch({
      type: "orientationChanged",
      orientation: { wrist: "right", crownSide: "right" },
    });
    playClips(watch, "joinPalms", "holdPalms", "fullBow", "fullBow", "fullBow");
    watch.pressButtons("done");
    watch.dispatch({
      type: "orientationChanged",
      orientation: { wrist: "left", crownSide: "right" },
    });
  },
  "calibration-phone-profiles"(watch) {
    calibrateLimitedRotation(watch);
    const { profiles } = watch.state;
    watch.pressButtons("done");
    receiveContext(watch, { profiles: [] });
    receiveAcknowledgement(watch);
    receiveContext(watch, { profiles: [] });
    receiveContext(watch, { profiles: [], receivedProfileIds: profiles.map(({ id }) => id) });
    receiveContext(watch, { profiles });
  },
};
