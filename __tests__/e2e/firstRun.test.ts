import { type Preview, type PreviewDevice, startPreview } from "../../scripts/browser/startPreview";
import { pressWatchButtons } from "../../scripts/screenshots/steps/watch";

let preview: Preview;
let device: PreviewDevice;

beforeAll(async () => {
  preview = await startPreview();
});
beforeEach(async () => {
  device = await preview.openDevice({ sample: "firstUse" });
});
afterEach(() => device.page.close());
afterAll(() => preview.stop());

async function pressPhoneButtons(...names: string[]) {
  for (const name of names) {
    await device.phone.getByRole("button", { name, exact: true }).click();
  }
}

test("a new user goes from the welcome screen to a first counted bow", async () => {
  await pressPhoneButtons("Begin", "Next", "Next", "Next", "Done");

  await pressWatchButtons(device, "Bow", "Start", "Join palms", "Full bow", "Pause", "Finish");

  const bowCount = device.phone.getByRole("img", { name: "Bows today: 1 of 108" });
  await expect(bowCount.waitFor()).resolves.toBeUndefined();
});

test("the welcome screen does not return after a restart", async () => {
  const todayHeading = device.phone.getByRole("heading", { name: "Today", exact: true });
  await pressPhoneButtons("Begin", "Skip");
  await todayHeading.waitFor();

  await device.page.reload();

  await expect(todayHeading.waitFor()).resolves.toBeUndefined();
});

test("the guide confirms a watch that is paired while it is open", async () => {
  await pressWatchButtons(device, "Unpair");
  await pressPhoneButtons("Begin", "Next", "Next", "Next");
  await device.phone.getByText("No watch yet").waitFor();

  await pressWatchButtons(device, "Pair");

  await expect(device.phone.getByText("connected and ready").waitFor()).resolves.toBeUndefined();
});

test("the digest of watch-only practice leads a signed-out user to sign-in", async () => {
  await pressPhoneButtons("Begin", "Skip");
  await pressWatchButtons(device, "Grant notifications", "Leave the app");
  await pressWatchButtons(device, "Bow", "Start", "Join palms", "Full bow", "Pause", "Finish");
  await pressWatchButtons(device, "Deliver the next notification");

  await device.tools.getByRole("button", { name: /1 bow since you last opened/ }).click();

  const signInButton = device.phone.getByRole("button", { name: "Sign in with Google" });
  await expect(signInButton.waitFor()).resolves.toBeUndefined();
});
