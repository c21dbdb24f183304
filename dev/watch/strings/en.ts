export const en = {
  today: "Today",
  bow: "Bow",
  meditate: "Meditate",
  back: "Back",
  start: "Start",
  done: "Done",
  yes: "Yes",
  no: "No",

  target: "Target",
  lowerTarget: "Lower target",
  raiseTarget: "Raise target",
  calibrate: "Calibrate",
  recalibrate: "Recalibrate",

  joinPalms: "Join your palms",
  holdUntilTap: "Hold until you feel a tap",
  ofTarget: (target: string) => `of ${target}`,
  countOfTarget: (count: string, target: string) => `${count} of ${target}`,
  subtractBow: "−1 bow",
  addBow: "+1 bow",
  pause: "Pause",
  paused: "Paused",
  resume: "Resume",
  finish: "Finish",
  recovered: "Your count is safe",
  continueSession: "Continue",
  save: "Save",
  prompt: "Are you bowing?",
  unclearMotions: (promptCount: number) =>
    promptCount === 1 ? "1 motion was unclear" : `${promptCount} motions were unclear`,
  promptReview: (promptCount: number): string =>
    promptCount === 1 ? "Count it as a bow?" : "Count them as bows?",

  targetReached: "Target reached",
  saved: "Saved",
  savedAfterRest: "Saved after a rest",
  heartRate: (bpm: number) => `${bpm} bpm`,
  continueInNewSession: "Continue in a new session",

  holdThreeSeconds: "Hold still for 3 seconds",
  bowThreeTimes: "Bow three times",
  bowAsUsual: "Just as you usually do",
  calibrationProgress: (bowCount: number) => `${bowCount} of 3 bows recorded`,
  calibrationSaved: "Calibration saved",
  calibrationSavedHint: "Counting now follows\nthe way you bow",
  calibrationFailed: "Not recognised, retry",
  calibrationFailedHint: "Bow the same way\nall three times",
  retry: "Retry",

  minuteUnit: (minuteCount: number): string => (minuteCount === 1 ? "minute" : "minutes"),
  remaining: (time: string) => `${time} remaining`,
  noSound: "No sound",
  volume: (volume: number) => `Volume ${volume}`,
  end: "End",
  endMeditation: "End meditation?",
  meditationComplete: "Complete",
  timeSat: "meditated",

  complication: (count: string) => `Open Hapjang. Bows today: ${count}`,
};

export type WatchStrings = typeof en;
