import { act, screen } from "@testing-library/react-native";

import { openSettings } from "../../support/openSettings";
import { renderApp } from "../../support/renderApp";
import { createTestServices } from "../../support/startTestApp";
import { pressButton } from "../../support/userSteps";

async function startFirstRun(...buttonTitles: string[]) {
  await renderApp({ isFirstUse: true });
  for (const title of buttonTitles) {
    await pressButton(title);
  }
}

async function openPairingStep() {
  const services = createTestServices();
  services.watchBridge.setStatus({ isPaired: false });
  await renderApp({ services });
  await pressButton("How");
  return services.watchBridge;
}

test("the first run opens on the welcome screen", async () => {
  await startFirstRun();

  expect(screen.getByText("You bow. Your watch keeps count.")).toBeOnTheScreen();
});

test("finishing the guide opens Today", async () => {
  await startFirstRun("Begin", "Next", "Next", "Next", "Done");

  expect(screen.getByRole("header", { name: "Today" })).toBeOnTheScreen();
});

test("skipping the guide opens Today", async () => {
  await startFirstRun("Begin", "Skip");

  expect(screen.getByRole("header", { name: "Today" })).toBeOnTheScreen();
});

test("Previous returns to the step before", async () => {
  await startFirstRun("Begin", "Next", "Next", "Previous");

  expect(screen.getByRole("heading", { name: "Bow to the floor" })).toBeOnTheScreen();
  expect(screen.getByRole("progressbar", { name: "Step 2 of 4" })).toBeOnTheScreen();
});

test("an illustration is described for screen readers", async () => {
  await startFirstRun("Begin");

  expect(screen.getByRole("img", { name: /palms joined at the chest/ })).toBeOnTheScreen();
});

test("the guide returns to Settings when it was opened there", async () => {
  await openSettings("Guide", "Next", "Next", "Next", "Done");

  expect(screen.getByRole("header", { name: "Settings" })).toBeOnTheScreen();
});

test("the no-watch banner opens the guide at the pairing step", async () => {
  await openPairingStep();

  expect(screen.getByText(/^No watch yet/)).toBeOnTheScreen();
});

test.each([
  [null, "Looking for your watch…"],
  [{ isPaired: true, isReachable: false }, "Your watch is paired. Open Hapjang on it to connect."],
  [{ isPaired: true, isReachable: true }, "Your watch is connected and ready."],
])("the pairing step follows the watch status %j", async (status, expectedText) => {
  const watchBridge = await openPairingStep();

  await act(async () => watchBridge.status.setState(status));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("the pairing step names the Apple Watch on iOS", async () => {
  await openPairingStep();

  expect(screen.getByText(/Pair your Apple Watch/)).toBeOnTheScreen();
});
