import { dataTransferAtom } from "../../../src/features/transfer/atoms";
import { parseExport } from "../../../src/features/transfer/services/parseExport";
import { startTestApp } from "../../support/startTestApp";
import {
  buildExportText,
  exportFile,
  importFile,
  VERSION_1_EXPORT,
  VERSION_1_TEXT,
} from "../../support/transferFiles";

const [SESSION] = VERSION_1_EXPORT.bowSessions;
const ACCENTED_TEXT = buildExportText({
  personalVerses: [{ date: "2027-03-10", text: "Café" }],
  practiceGoals: [],
});

async function readStoredData(app) {
  return { ...JSON.parse((await exportFile(app)).text), exportedAt: null };
}

async function importPickedFile(file) {
  const { services, store } = await startTestApp();
  services.fileSharing.fileToPick = file;
  return store.get(dataTransferAtom).importFile();
}

test.each([
  ["an empty file", "", { code: "empty" }],
  ["a JPEG", Buffer.from([0xff, 0xd8, 0xff, 0xe0]), { code: "notUtf8" }],
  ["a Latin-1 export", Buffer.from(ACCENTED_TEXT, "latin1"), { code: "notUtf8" }],
  ["a UTF-16 export", Buffer.from(`\uFEFF${VERSION_1_TEXT}`, "utf16le"), { code: "notUtf8" }],
  ["a CSV file", "Date,Bows\r\n2027-03-10,108", { code: "notExport" }],
  ["another app's JSON", '{"version":1,"sessions":[]}', { code: "notExport" }],
  ["a truncated export", VERSION_1_TEXT.slice(0, -40), { code: "malformed" }],
  ["a newer export", '{"format":"hapjang-export","version":2}', { code: "newerVersion" }],
  [
    "an export without its last section",
    buildExportText({ soundMixes: undefined }),
    { code: "invalidSection", section: "soundMixes" },
  ],
  [
    "an export with one invalid session",
    buildExportText({ bowSessions: [SESSION, { ...SESSION, count: -1 }] }),
    { code: "invalidItem", section: "bowSessions", itemNumber: 2 },
  ],
])("refuses %s and changes nothing", async (_description, content, expectedProblem) => {
  const app = await startTestApp();
  const initialData = await readStoredData(app);

  const result = await importFile(app, content);

  expect(result).toEqual({ problem: expectedProblem });
  expect(await readStoredData(app)).toEqual(initialData);
});

test("accepts a byte-order mark that the platform's decoder has not stripped", () => {
  expect(parseExport(`\uFEFF${VERSION_1_TEXT}`)).toHaveProperty("data");
});

test("refuses a file over 50 MB without reading it", async () => {
  const file = { size: 50_000_001, text: jest.fn() };

  const result = await importPickedFile(file);

  expect(result).toEqual({ problem: { code: "tooLarge" } });
  expect(file.text).not.toHaveBeenCalled();
});

test("accepts a file of exactly 50 MB", async () => {
  const result = await importPickedFile({ size: 50_000_000, text: async () => VERSION_1_TEXT });

  expect(result).toHaveProperty("summary");
});

test("refuses an oversized file whose size was not reported", async () => {
  const result = await importPickedFile({ size: null, text: async () => " ".repeat(50_000_001) });

  expect(result).toEqual({ problem: { code: "tooLarge" } });
});

test("reports a file that cannot be read", async () => {
  const result = await importPickedFile({ size: 1, text: () => Promise.reject(new Error("EIO")) });

  expect(result).toEqual({ problem: { code: "readFailed" } });
});

test("resolves with null when the picker is cancelled", async () => {
  expect(await importPickedFile(null)).toBeNull();
});
