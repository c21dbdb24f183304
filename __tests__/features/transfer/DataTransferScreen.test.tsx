import { screen } from "@testing-library/react-native";

import { openSettings } from "../../support/openSettings";
import { buildExportText, VERSION_1_TEXT } from "../../support/transferFiles";
import { pressRow } from "../../support/userSteps";

async function openScreen(text = VERSION_1_TEXT, size = text.length) {
  const { services } = await openSettings("Export and import");
  services.fileSharing.fileToPick = { size, text: async () => text };
  return services;
}

test.each([
  ["Export a full copy", "hapjang-2027-03-10.json"],
  ["Export a spreadsheet", "hapjang-sessions-2027-03-10.csv"],
])("“%s” shares %s", async (title, name) => {
  const { fileSharing } = await openScreen();

  await pressRow(title);

  expect(fileSharing.sharedFiles).toMatchObject([{ name }]);
});

test("shows a failed export", async () => {
  const { fileSharing } = await openScreen();
  fileSharing.shouldFailSharing = true;

  await pressRow("Export a full copy");

  expect(await screen.findByText(/couldn’t be shared/)).toBeOnTheScreen();
});

test("starts no export while an import is running", async () => {
  const { fileSharing } = await openScreen();
  fileSharing.fileToPick = { size: 1, text: () => new Promise(() => {}) };
  await pressRow("Import a full copy");

  await pressRow("Export a full copy");

  expect(fileSharing.sharedFiles).toEqual([]);
});

test("says what an import added", async () => {
  await openScreen();

  await pressRow("Import a full copy");

  expect(await screen.findByText("Import finished")).toBeOnTheScreen();
  expect(screen.getByText("3 added")).toBeOnTheScreen();
});

test("says what a second import kept", async () => {
  await openScreen();
  await pressRow("Import a full copy");
  await screen.findByText("Import finished");
  await pressRow("Done");

  await pressRow("Import a full copy");

  expect(await screen.findByText("Nothing new to add")).toBeOnTheScreen();
  expect(screen.getByText("3 already here, unchanged")).toBeOnTheScreen();
});

test.each([
  [/larger than 50 MB/, VERSION_1_TEXT, 60_000_000],
  [/made by a newer version/, buildExportText({ version: 2 }), 1],
  [/the “Vows” part is missing/, buildExportText({ practiceGoals: undefined }), 1],
  [/entry 1 of “Your verses”/, buildExportText({ personalVerses: [{}] }), 1],
])("explains a refused file with %s", async (expectedMessage, text, size) => {
  await openScreen(text, size);

  await pressRow("Import a full copy");

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test("offers to choose another file after a refusal", async () => {
  const { fileSharing } = await openScreen("Date,Bows");
  await pressRow("Import a full copy");
  await screen.findByText("Nothing was imported");
  fileSharing.fileToPick = { size: 1, text: async () => VERSION_1_TEXT };

  await pressRow("Choose a file");

  expect(await screen.findByText("Import finished")).toBeOnTheScreen();
});
