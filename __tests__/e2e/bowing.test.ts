import { getWatchScreen, pressWatchButtons } from "../../scripts/screenshots/steps/watch";
import { setUpPreview } from "../support/setUpPreview";

const preview = setUpPreview();
let device;

beforeEach(async () => {
  device = await preview.openDevice({ sample: "empty" });
});

/** Waits until Today's ring has a label that matches `pattern`, and returns the label. */
function readTodayLabel(pattern = /^Bows today: [1-9]/) {
  return device.phone.getByRole("img", { name: pattern }).getAttribute("aria-label");
}

function readWatchCount() {
  return getWatchScreen(device).getByRole("heading").textContent();
}

function waitForEmptyOutbox() {
  return device.page.waitForFunction(
    'JSON.parse(localStorage.getItem("hapjang.watch.snapshot")).state.outbox.length === 0',
  );
}

async function countThreeBows() {
  await pressWatchButtons(device, "Bow", "Lower target", "Lower target", "Start", "Join palms");
  await pressWatchButtons(device, "Half bow", "Full bow", "Full bow", "Full bow", "Half bow");
}

test("shows bows counted from motion on Today", async () => {
  await countThreeBows();

  await pressWatchButtons(device, "Pause", "Finish");

  expect(await readTodayLabel()).toBe("Bows today: 3 of 21");
});

test("still shows the count after a reload", async () => {
  await countThreeBows();
  await pressWatchButtons(device, "Pause", "Finish");
  await waitForEmptyOutbox();

  await device.page.reload();

  expect(await readTodayLabel()).toBe("Bows today: 3 of 21");
  expect(await readWatchCount()).toBe("3");
});

test("delivers a session finished while disconnected once", async () => {
  await pressWatchButtons(device, "Disconnect");
  await countThreeBows();
  await pressWatchButtons(device, "Pause", "Finish", "Done");
  const disconnectedLabel = await readTodayLabel(/^Bows today/);

  await pressWatchButtons(device, "Reconnect", "Disconnect", "Reconnect");
  await waitForEmptyOutbox();

  expect(disconnectedLabel).toMatch(/^Bows today: 0 /);
  expect(await readTodayLabel()).toBe("Bows today: 3 of 21");
  expect(await readWatchCount()).toBe("3");
});

test("saves the count of a session whose app was killed", async () => {
  await countThreeBows();

  await pressWatchButtons(device, "Kill the app", "Open the app", "Save");

  expect(await readTodayLabel()).toBe("Bows today: 3 of 21");
});

test("counts 108 bows on the right wrist with the crown on the left", async () => {
  await pressWatchButtons(device, "Wrist: left", "Crown: right", "Bow", "Start");

  await pressWatchButtons(device, "Bow to the target");
  await getWatchScreen(device).getByText("Target reached").waitFor();
  await pressWatchButtons(device, "Pause", "Finish");

  expect(await readTodayLabel()).toBe("Bows today: 108 of 108");
});
