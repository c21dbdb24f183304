import { pressButton } from "../../scripts/screenshots/steps/navigation";
import { pressWatchButtons } from "../../scripts/screenshots/steps/watch";
import { setUpPreview } from "../support/setUpPreview";

const preview = setUpPreview();
let device;

beforeEach(async () => {
  device = await preview.openDevice({ sample: "firstUse" });
});

async function pressPhoneButtons(...names: string[]) {
  for (const name of names) {
    await pressButton(device, name);
  }
}

test("a new user goes from the welcome screen to a first counted bow", async () => {
  await pressPhoneButtons("Begin", "Next", "Next", "Next", "Done");

  await pressWatchButtons(device, "Bow", "Start", "Join palms", "Full bow", "Pause", "Finish");

  const bowRing = device.phone.getByRole("img", { name: /^Bows today: [1-9]/ });
  expect(await bowRing.getAttribute("aria-label")).toBe("Bows today: 1 of 108");
});

test("the welcome screen does not return after a restart", async () => {
  const todayHeading = device.phone.getByRole("heading", { name: "Today", exact: true });
  await pressPhoneButtons("Begin", "Skip");
  await todayHeading.waitFor();

  await device.page.reload();

  await todayHeading.waitFor();
  expect(await device.phone.getByRole("button", { name: "Begin", exact: true }).count()).toBe(0);
});

test("the guide confirms a watch that is paired while it is open", async () => {
  await pressWatchButtons(device, "Unpair");
  await pressPhoneButtons("Begin", "Next", "Next", "Next");
  await device.phone.getByText("No watch yet").waitFor();

  await pressWatchButtons(device, "Pair");

  await device.phone.getByText("connected and ready").waitFor();
  expect(await device.phone.getByText("No watch yet").count()).toBe(0);
});

test("the digest of watch-only practice leads a signed-out user to sign-in", async () => {
  await pressPhoneButtons("Begin", "Skip");
  await pressWatchButtons(device, "Grant notifications", "Leave the app");
  await pressWatchButtons(device, "Bow", "Start", "Join palms", "Full bow", "Pause", "Finish");
  await pressWatchButtons(device, "Deliver the next notification");

  await device.tools.getByRole("button", { name: /1 bow since you last opened/ }).click();

  const signInButton = device.phone.getByRole("button", { name: "Sign in with Google" });
  expect(await signInButton.isEnabled()).toBe(true);
});
