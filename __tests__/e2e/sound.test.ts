import {
  fillField,
  openSettingsPage,
  openTab,
  pressButton,
  selectOption,
} from "../../scripts/screenshots/steps/navigation";
import { getWatchScreen, pressWatchButtons } from "../../scripts/screenshots/steps/watch";
import { setUpPreview } from "../support/setUpPreview";

const MIN_LAYER_RMS = 0.005;
/** Above the level of the default mix, accents included. */
const MIN_CHIME_RMS = 0.065;

const preview = setUpPreview();
let device;

beforeEach(async () => {
  device = await preview.openDevice({ sample: "empty" });
  await device.page.evaluate(monitorOutputLevel);
  await openTab(device, "Sounds");
});

/** Runs in the page, and keeps the highest RMS of Chromium's audio output in `maxOutputRms`. */
function monitorOutputLevel() {
  const { connect } = AudioNode.prototype;
  window.maxOutputRms = 0;
  AudioNode.prototype.connect = function (destination) {
    if (destination === this.context.destination) {
      const analyser = new AnalyserNode(this.context, { fftSize: 16_384 });
      const samples = new Float32Array(analyser.fftSize);
      connect.call(this, analyser);
      setInterval(() => {
        analyser.getFloatTimeDomainData(samples);
        const rms = Math.hypot(...samples) / Math.sqrt(samples.length);
        window.maxOutputRms = Math.max(window.maxOutputRms, rms);
      }, 100);
    }
    return connect.call(this, destination);
  };
}

function readMaxOutputRms() {
  return device.page.evaluate(() => window.maxOutputRms);
}

function waitForOutputAbove(minRms: number) {
  return device.page.waitForFunction((threshold) => window.maxOutputRms > threshold, minRms);
}

test("the preview plays sound", async () => {
  await pressButton(device, "Play sound");

  await waitForOutputAbove(MIN_LAYER_RMS);
  expect(await device.phone.getByRole("button", { name: "Pause sound" }).isVisible()).toBe(true);
});

test("a dragged slider keeps its value after a restart", async () => {
  const slider = device.phone.getByRole("slider", { name: "Water volume" });

  await slider.dragTo(slider, {
    targetPosition: { x: (await slider.boundingBox()).width - 1, y: 10 },
  });
  await device.page.reload();
  await openTab(device, "Sounds");

  expect(await slider.getAttribute("aria-valuenow")).toBe("100");
});

test("a meditation on the watch ends with a chime on the phone", async () => {
  await device.phone.getByLabel("Start chime").getByRole("radio", { name: "Off" }).click();
  await pressWatchButtons(device, "Meditate", "Start");
  await waitForOutputAbove(MIN_LAYER_RMS);
  expect(await readMaxOutputRms()).toBeLessThan(MIN_CHIME_RMS);

  await pressWatchButtons(device, "Skip to the end");

  await waitForOutputAbove(MIN_CHIME_RMS);
});

test("15 minutes of meditation on the watch fill the ring on Today", async () => {
  await openTab(device, "Today");

  await pressWatchButtons(device, "Meditate", "Start", "Skip to the end");

  await device.phone.getByText("15 of 15 min").waitFor();
  const ring = device.phone.getByLabel("Meditation today");
  expect(await ring.getAttribute("aria-valuenow")).toBe("100");
});

test("the watch shows No sound for the length of a call", async () => {
  const noSoundLabel = getWatchScreen(device).getByText("No sound");
  await pressWatchButtons(device, "Meditate", "Start");
  await waitForOutputAbove(MIN_LAYER_RMS);

  await pressWatchButtons(device, "Take a call");
  await noSoundLabel.waitFor();
  await pressWatchButtons(device, "End the call");
  await noSoundLabel.waitFor({ state: "hidden" });

  expect(await device.phone.getByRole("button", { name: "Pause sound" }).isVisible()).toBe(true);
});

test("the watch sounds a bell cue", async () => {
  await openSettingsPage(device, "Interval cues");
  await pressButton(device, "Add a cue");
  await selectOption(device, "Bell");
  await fillField(device, "Bows between cues", "2");
  await pressButton(device, "Save");
  await pressWatchButtons(device, "Bow", "Start", "Join palms", "Full bow");
  expect(await readMaxOutputRms()).toBe(0);

  await pressWatchButtons(device, "Full bow");

  await waitForOutputAbove(MIN_CHIME_RMS);
});
