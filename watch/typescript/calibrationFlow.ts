import { type ClockReading, formatOffsetDateTime } from "./clock";
import { chainTransition, createTransition, playFeedback, type Transition } from "./effects";
import {
  type CalibrationEvent,
  createCalibrationState,
  processCalibrationSample,
} from "./motion/calibration";
import type { MotionSample } from "./motion/sample";
import { processMotionBatch } from "./motionBatch";
import { enqueueMessage } from "./outbox";
import { replaceProfile } from "./profiles";
import type { WatchState } from "./state";

export function startCalibration(state: WatchState, profileId: string): WatchState {
  return {
    ...state,
    page: { name: "calibrationHold" },
    calibration: { profileId, recognizer: createCalibrationState() },
  };
}

export function handleCalibrationMotion(
  state: WatchState,
  samples: MotionSample[],
  clock: ClockReading,
): Transition {
  if (state.calibration === null) {
    return createTransition(state);
  }
  const { profileId, recognizer } = state.calibration;
  const batch = processMotionBatch(
    recognizer,
    processCalibrationSample,
    samples,
    state.orientation,
  );
  const calibration = { profileId, recognizer: batch.recognizer };
  let transition = createTransition({ ...state, calibration });
  for (const event of batch.events) {
    transition = chainTransition(transition, (next) =>
      handleCalibrationEvent(next, profileId, event, clock),
    );
  }
  return transition;
}

function handleCalibrationEvent(
  state: WatchState,
  profileId: string,
  event: CalibrationEvent,
  clock: ClockReading,
): Transition {
  switch (event.type) {
    case "holdCompleted":
      return playFeedback(
        { ...state, page: { name: "calibrationBows", bowCount: 0 } },
        "palmsConfirmed",
      );
    case "bowRecorded":
      return playFeedback(
        { ...state, page: { name: "calibrationBows", bowCount: event.bowCount } },
        "tap",
      );
    case "notRecognized":
      return playFeedback(
        { ...state, calibration: null, page: { name: "calibrationFailed" } },
        "calibrationFailed",
      );
    case "calibrated": {
      const profile = {
        id: profileId,
        createdAt: formatOffsetDateTime(clock.epochMs, clock.utcOffsetMin),
        wrist: state.orientation.wrist,
        ...event.parameters,
      };
      const saved: WatchState = {
        ...state,
        calibration: null,
        page: { name: "calibrationSaved" },
        profiles: replaceProfile(state.profiles, profile),
      };
      return chainTransition(playFeedback(saved, "calibrationSaved"), (next) =>
        enqueueMessage(next, { type: "profileCalibrated", messageId: profileId, profile }, clock),
      );
    }
  }
}
