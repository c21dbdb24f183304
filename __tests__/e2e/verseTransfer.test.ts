import {
  fillField,
  openSettingsPage,
  pressButton,
  pressRow,
} from "../../scripts/screenshots/steps/navigation";
import { setUpPreview } from "../support/setUpPreview";

const VERSE_TEXT = "오늘도 한 배,\nand one more. 🙏";

const preview = setUpPreview();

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
  const oldDevice = await preview.openDevice({ sample: "empty" });
  await writeVerse(oldDevice);
  await oldDevice.page.reload();
  const path = await exportFile(oldDevice);
  const newDevice = await preview.openDevice({ sample: "empty" });

  await importFile(newDevice, path);
  await newDevice.page.reload();

  const verseCard = newDevice.phone.getByRole("button", { name: "Today’s verse" });
  expect(await verseCard.innerText()).toContain(VERSE_TEXT);
});
