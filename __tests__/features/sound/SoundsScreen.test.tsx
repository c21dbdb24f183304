import { act, fireEventAsync, screen, userEvent, within } from "@testing-library/react-native";

import { sendMeditationStart } from "../../support/meditationCommands";
import { renderApp } from "../../support/renderApp";
import { openTab, pressButton } from "../../support/userSteps";

async function openSounds() {
  const app = await renderApp();
  await openTab("Sounds");
  return app;
}

async function openSoundsWhileMeditating() {
  const app = await openSounds();
  await act(() => sendMeditationStart(app.services));
  return app;
}

const advanceSeconds = (durationSec: number) =>
  act(() => jest.advanceTimersByTimeAsync(durationSec * 1000));
const getGroupOption = (group: string, name: string) =>
  within(screen.getByLabelText(group)).getByRole("radio", { name });
const selectGroupOption = (group: string, name: string) =>
  userEvent.press(getGroupOption(group, name));
const getSlider = (layer: string) => screen.getByRole("slider", { name: `${layer} volume` });
const moveSlider = (layer: string, volume: number) =>
  fireEventAsync(getSlider(layer), "valueChange", volume);

describe("the mixer", () => {
  test("has a slider for each of the eleven layers", async () => {
    await openSounds();

    expect(screen.getAllByRole("slider")).toHaveLength(11);
  });

  test("shows the volumes of the selected preset", async () => {
    await openSounds();

    await selectGroupOption("Mix", "Night shore");

    expect(getSlider("Waves")).toHaveAccessibilityValue({ now: 70 });
    expect(getSlider("Rain")).toHaveAccessibilityValue({ now: 0 });
  });

  test("offers a layer's frequency once the layer is on", async () => {
    await openSounds();
    expect(screen.queryByLabelText("Campfire frequency")).toBeNull();

    await moveSlider("Campfire", 30);
    await selectGroupOption("Campfire frequency", "Often");

    expect(getGroupOption("Campfire frequency", "Often")).toBeChecked();
  });

  test("leaves My mix unchanged when a preset is adjusted", async () => {
    await openSounds();
    await selectGroupOption("Mix", "My mix");
    await moveSlider("Rain", 12);

    await selectGroupOption("Mix", "Temple rain");
    await moveSlider("Rain", 99);
    await selectGroupOption("Mix", "My mix");

    expect(getSlider("Rain")).toHaveAccessibilityValue({ now: 12 });
  });

  test("marks an adjusted preset", async () => {
    await openSounds();

    await moveSlider("Rain", 99);

    expect(getGroupOption("Mix", "Temple rain · adjusted")).toBeChecked();
  });

  test.each([
    ["Rain", 70],
    ["Campfire", 0],
  ])("does not mark a preset whose %s was moved back to %d", async (layer, presetVolume) => {
    await openSounds();
    await moveSlider(layer, 99);

    await moveSlider(layer, presetVolume);

    expect(getGroupOption("Mix", "Temple rain")).toBeChecked();
  });

  test("resets an adjusted preset", async () => {
    await openSounds();
    await moveSlider("Rain", 99);

    await pressButton("Reset");

    expect(getSlider("Rain")).toHaveAccessibilityValue({ now: 70 });
  });

  test("saves an adjusted preset as My mix", async () => {
    await openSounds();
    await moveSlider("Rain", 99);

    await pressButton("Save as My mix");

    expect(getGroupOption("Mix", "My mix")).toBeChecked();
    expect(getSlider("Rain")).toHaveAccessibilityValue({ now: 99 });
  });

  test("restores the replaced My mix on Undo", async () => {
    await openSounds();
    await selectGroupOption("Mix", "My mix");
    await moveSlider("Rain", 12);
    await selectGroupOption("Mix", "Night shore");
    await moveSlider("Rain", 99);
    await pressButton("Save as My mix");

    await pressButton("Undo");
    await selectGroupOption("Mix", "My mix");

    expect(getSlider("Rain")).toHaveAccessibilityValue({ now: 12 });
  });

  test("says so and moves the slider back when a change cannot be saved", async () => {
    const { services } = await openSounds();
    services.storage.shouldFailWrites = true;

    await moveSlider("Rain", 99);

    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(getSlider("Rain")).toHaveAccessibilityValue({ now: 70 });
  });
});

describe("chimes", () => {
  test.each([
    ["Start chime", "Bamboo clapper"],
    ["End chime", "Tingsha"],
    ["End chime repeats", "Twice"],
    ["Interval bell", "10 min"],
  ])("%s can be set to %s", async (group, name) => {
    await openSounds();

    await selectGroupOption(group, name);

    expect(getGroupOption(group, name)).toBeChecked();
  });

  test("a tap on the selected chime plays it", async () => {
    const { services } = await openSounds();

    await selectGroupOption("Start chime", "Bell");

    expect(services.audioOutput.isSessionActive).toBe(true);
  });

  test("a tap on the selected chime does not adjust the preset", async () => {
    await openSounds();

    await selectGroupOption("Start chime", "Bell");

    expect(screen.queryByRole("button", { name: "Reset" })).toBeNull();
  });

  test("an end chime that is off has no repeats", async () => {
    await openSounds();

    await selectGroupOption("End chime", "Off");

    expect(screen.queryByLabelText("End chime repeats")).toBeNull();
  });
});

describe("the preview", () => {
  test("plays until it is paused", async () => {
    const { services } = await openSounds();

    await pressButton("Play sound");
    expect(screen.getByText("Playing · different every time")).toBeOnTheScreen();
    await pressButton("Pause sound");
    await advanceSeconds(1);

    expect(services.audioOutput.isSessionActive).toBe(false);
  });

  test("can be retried after the system refuses it", async () => {
    const { services } = await openSounds();
    services.audioOutput.startCall();
    await pressButton("Play sound");
    services.audioOutput.endCall();

    await pressButton("Try again");

    expect(screen.getByRole("button", { name: "Pause sound" })).toBeOnTheScreen();
  });
});

describe("during a meditation", () => {
  test("the time remaining counts down", async () => {
    await openSoundsWhileMeditating();

    await advanceSeconds(3);

    expect(screen.getByRole("timer")).toHaveTextContent("19:57");
  });

  test("the time remaining is right after updates were suspended for 10 minutes", async () => {
    const { services } = await openSoundsWhileMeditating();

    services.clock.advanceBy(600_000);
    await advanceSeconds(1);

    expect(screen.getByRole("timer")).toHaveTextContent("9:59");
  });

  test("the time remaining is never negative", async () => {
    const { services } = await openSoundsWhileMeditating();

    services.clock.advanceBy(1_300_000);
    await advanceSeconds(0.25);

    expect(screen.getByRole("timer")).toHaveTextContent("0:00");
  });

  test("the preview card returns at the end", async () => {
    const { services } = await openSoundsWhileMeditating();

    services.clock.advanceBy(1_200_000);
    await advanceSeconds(1);

    expect(screen.getByText("Plays when you meditate on your watch")).toBeOnTheScreen();
  });

  test.each([
    ["interruptionBegan", /paused for a call/],
    ["headphonesRemoved", /headphones disconnected/],
  ])("%s is explained", async (event, expectedText) => {
    const { services } = await openSoundsWhileMeditating();

    await act(async () => services.audioOutput.emitEvent(event));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test("pausing warns that the end chime will not play", async () => {
    await openSoundsWhileMeditating();

    await pressButton("Pause sound");

    expect(screen.getByText(/the end chime won’t play/)).toBeOnTheScreen();
  });

  test("the sound can be played again after the headphones were removed", async () => {
    const { services } = await openSoundsWhileMeditating();
    await act(async () => services.audioOutput.emitEvent("headphonesRemoved"));
    await advanceSeconds(1);

    await pressButton("Play sound");

    expect(services.audioOutput.isSessionActive).toBe(true);
  });
});
