import { pick } from "@react-native-documents/picker";
import Share from "react-native-share";

import { systemFileSharing } from "../../../../src/core/platform/native/systemFileSharing";

jest.mock("react-native-share", () => ({ open: jest.fn() }));
jest.mock("@react-native-documents/picker", () => ({
  errorCodes: { OPERATION_CANCELED: "OPERATION_CANCELED" },
  isErrorWithCode: (error) => "code" in error,
  pick: jest.fn(),
}));

const URI = "content://documents/42";

function mockPickedFile(text) {
  pick.mockResolvedValue([{ uri: URI, size: 12 }]);
  return jest.spyOn(globalThis, "fetch").mockResolvedValue({ text: async () => text });
}

afterEach(() => jest.restoreAllMocks());

test("shares the text as base64 of UTF-8 under its file name", async () => {
  await systemFileSharing.shareFile({ name: "a.csv", mimeType: "text/csv", text: "\uFEFF절" });

  expect(Share.open).toHaveBeenCalledWith({
    urls: ["data:text/csv;base64,77u/7KCI"],
    filenames: ["a.csv"],
    type: "text/csv",
    failOnCancel: false,
    useInternalStorage: true,
  });
});

test("reports a picked file's size without reading it", async () => {
  const fetchMock = mockPickedFile("{}");

  const file = await systemFileSharing.pickFile();

  expect(file.sizeBytes).toBe(12);
  expect(fetchMock).not.toHaveBeenCalled();
});

test("reads a picked file from its URI", async () => {
  const fetchMock = mockPickedFile("{}");
  const file = await systemFileSharing.pickFile();

  expect(await file.readText()).toBe("{}");
  expect(fetchMock).toHaveBeenCalledWith(URI);
});

test("returns U+FFFD for a file that iOS cannot decode", async () => {
  mockPickedFile(null);
  const file = await systemFileSharing.pickFile();

  expect(await file.readText()).toBe("\uFFFD");
});

test("resolves with null when the picker is cancelled", async () => {
  pick.mockRejectedValue({ code: "OPERATION_CANCELED" });

  expect(await systemFileSharing.pickFile()).toBeNull();
});

test("rejects with any other picker error", async () => {
  pick.mockRejectedValue({ code: "NULL_PRESENTER" });

  await expect(systemFileSharing.pickFile()).rejects.toEqual({ code: "NULL_PRESENTER" });
});
