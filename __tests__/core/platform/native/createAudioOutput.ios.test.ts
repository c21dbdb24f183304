import { AudioManager } from "react-native-audio-api";

import { createAudioOutput } from "../../../../src/core/platform/native/createAudioOutput.ios";

jest.mock("react-native-audio-api", () => ({
  AudioManager: {
    addSystemEventListener: jest.fn(),
    getDevicesInfo: jest.fn(),
    observeAudioInterruptions: jest.fn(),
    setAudioSessionActivity: jest.fn(),
    setAudioSessionOptions: jest.fn(),
  },
}));

const NOTICE = { channelName: "Meditation sound", title: "Meditating" };

beforeEach(() => jest.resetAllMocks());

function setOutputPort(category: string) {
  AudioManager.getDevicesInfo.mockResolvedValue({ currentOutputs: [{ category }] });
}

async function activateOutput(portType = "Headphones") {
  setOutputPort(portType);
  const audioOutput = createAudioOutput();
  const events: string[] = [];
  audioOutput.onEvent((event) => events.push(event));
  await audioOutput.activateSession(NOTICE);
  return {
    audioOutput,
    events,
    listeners: Object.fromEntries(AudioManager.addSystemEventListener.mock.calls),
  };
}

test("uses a mixable playback session", async () => {
  await activateOutput();

  expect(AudioManager.setAudioSessionOptions).toHaveBeenCalledWith(
    expect.objectContaining({ iosCategory: "playback", iosOptions: ["mixWithOthers"] }),
  );
});

test("activates and deactivates the session", async () => {
  const { audioOutput } = await activateOutput();

  await audioOutput.deactivateSession();

  expect(AudioManager.setAudioSessionActivity.mock.calls).toEqual([[true], [false]]);
});

test("rejects when iOS refuses the session", async () => {
  AudioManager.setAudioSessionActivity.mockRejectedValue(new Error("cannotStartPlaying"));

  await expect(activateOutput()).rejects.toThrow("cannotStartPlaying");
});

test.each(["Headphones", "Speaker"])(
  "reports both ends of an interruption on %s",
  async (portType) => {
    const { events, listeners } = await activateOutput(portType);

    await listeners.interruption({ type: "began" });
    await listeners.interruption({ type: "ended" });

    expect(events).toEqual(["interruptionBegan", "interruptionEnded"]);
  },
);

test("reports a removed output device, and no other route change", async () => {
  const { events, listeners } = await activateOutput();

  ["CategoryChange", "NewDeviceAvailable", "OldDeviceUnavailable"].forEach((reason) =>
    listeners.routeChange({ reason }),
  );

  expect(events).toEqual(["headphonesRemoved"]);
});

test("detects headphones that were removed while the app was suspended in a call", async () => {
  const { events, listeners } = await activateOutput();
  await listeners.interruption({ type: "began" });

  setOutputPort("Speaker");
  await listeners.interruption({ type: "ended" });

  expect(events).toEqual(["interruptionBegan", "headphonesRemoved"]);
});
