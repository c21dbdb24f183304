import { AppRegistry, TurboModuleRegistry } from "react-native";

jest.mock("react-native-audio-api", () => ({}));

const NOTICE = { channelName: "Meditation sound", title: "Meditating" };

const nativeModule = {
  startService: jest.fn(),
  stopService: jest.fn(),
  onFocusLostTransiently: jest.fn(),
  onFocusRegained: jest.fn(),
  onFocusLost: jest.fn(),
  onBecomingNoisy: jest.fn(),
};
const registerHeadlessTask = jest.spyOn(AppRegistry, "registerHeadlessTask").mockImplementation();
jest.spyOn(TurboModuleRegistry, "getEnforcing").mockReturnValueOnce(nativeModule);
const {
  createAudioOutput,
} = require("../../../../src/core/platform/native/createAudioOutput.android");

beforeEach(() => jest.clearAllMocks());

test("starts the service with the notification's text", async () => {
  await createAudioOutput().activateSession(NOTICE);

  expect(nativeModule.startService).toHaveBeenCalledWith("Meditation sound", "Meditating");
});

test("rejects when Android refuses the service", async () => {
  nativeModule.startService.mockRejectedValueOnce(new Error("ForegroundServiceStartNotAllowed"));

  await expect(createAudioOutput().activateSession(NOTICE)).rejects.toThrow("NotAllowed");
});

test("keeps the headless task pending until the session is deactivated", async () => {
  const audioOutput = createAudioOutput();
  const [[, getTask]] = registerHeadlessTask.mock.calls;
  const onTaskFinished = jest.fn();
  await audioOutput.activateSession(NOTICE);
  getTask()().then(onTaskFinished);

  await audioOutput.activateSession(NOTICE);
  await jest.advanceTimersByTimeAsync(0);
  expect(onTaskFinished).not.toHaveBeenCalled();

  await audioOutput.deactivateSession();
  await jest.advanceTimersByTimeAsync(0);
  expect(onTaskFinished).toHaveBeenCalled();
});

test.each([
  ["onFocusLostTransiently", "interruptionBegan"],
  ["onFocusRegained", "interruptionEnded"],
  ["onFocusLost", "focusLost"],
  ["onBecomingNoisy", "headphonesRemoved"],
])("reports %s as %s", (nativeEvent, expectedEvent) => {
  const listener = jest.fn();
  createAudioOutput().onEvent(listener);
  const [[emitNativeEvent]] = nativeModule[nativeEvent].mock.calls;

  emitNativeEvent();

  expect(listener.mock.calls).toEqual([[expectedEvent]]);
});
