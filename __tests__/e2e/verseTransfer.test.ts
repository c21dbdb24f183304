import { type Preview, startPreview } from "../../scripts/browser/startPreview";
import {
  fillField,
  openSettingsPage,
  pressButton,
  pressRow,
} from "../../scripts/screenshots/steps/navigation";
import { createI18n } from "../../src/core/i18n/createI18n";

const START_TIMEOUT_MS = 240_000;
const VERSE_TEXT = "오늘도 한 배,\nand one more. 🙏";
const { t } = createI18n("en");

let preview: Preview;

beforeAll(async () => {
  preview = await startPreview();
}, START_TIMEOUT_MS);
afterAll(() => preview.stop());

async function openEmptyDevice() {
  return { ...(await preview.openDevice({ sample: "empty" })), t };
}

async function writeVerse(device) {
  await pressRow(device, "Today’s verse");
  await pressButton(device, "Write a verse");
  await fillField(device, "Your own verse", VERSE_TEXT);
  await pressButton(device, "Save");
  await device.phone.getByRole("button", { name: "Edit your verse" }).waitFor();
}

async function exportFile(device) {
  await openSettingsPage(device, "Export and import");
  const download = device.page.waitForEvent("download");
  await pressRow(device, "Export a full copy");
  return (await download).path();
}

async function importFile(device, path) {
  await openSettingsPage(device, "Export and import");
  const fileChooser = device.page.waitForEvent("filechooser");
  await pressRow(device, "Import a full copy");
  await (await fileChooser).setFiles(path);
  await device.phone.getByText("Import finished").waitFor();
}

test("a personal verse moves to another phone in an exported file", async () => {
  const oldDevice = await openEmptyDevice();
  await writeVerse(oldDevice);
  await oldDevice.page.reload();
  const path = await exportFile(oldDevice);
  const newDevice = await openEmptyDevice();

  await importFile(newDevice, path);
  await newDevice.page.reload();

  const verseCard = newDevice.phone.getByRole("button", { name: "Today’s verse" });
  expect(await verseCard.innerText()).toContain(VERSE_TEXT);
});
