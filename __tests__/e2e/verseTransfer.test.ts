import { type Preview, startPreview } from "../../scripts/browser/startPreview";

const VERSE_TEXT = "오늘도 한 배,\nand one more. 🙏";

let preview: Preview;

beforeAll(async () => {
  preview = await startPreview();
});
afterAll(() => preview.stop());

async function clickButtons({ phone }, ...names) {
  for (const name of names) {
    await phone.getByRole("button", { name }).click();
  }
}

async function writeVerse(device) {
  await clickButtons(device, "Today’s verse", "Write a verse");
  await device.phone.getByRole("textbox").fill(VERSE_TEXT);
  await clickButtons(device, "Save");
  await device.phone.getByRole("button", { name: "Edit your verse" }).waitFor();
}

async function exportFile(device) {
  const download = device.page.waitForEvent("download");
  await clickButtons(device, "Settings", "Export and import", "Export a full copy");
  return (await download).path();
}

async function importFile(device, path) {
  const fileChooser = device.page.waitForEvent("filechooser");
  await clickButtons(device, "Settings", "Export and import", "Import a full copy");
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
