import { errorCodes, isErrorWithCode, pick } from "@react-native-documents/picker";
import { Buffer } from "buffer";
import Share from "react-native-share";

import type { FileSharing } from "../FileSharing";

/** React Native's `fetch` reads `file://` URIs on iOS and `content://` URIs on Android. */
async function readText(uri: string): Promise<string> {
  const response = await fetch(uri);
  // For invalid UTF-8, iOS returns no string where Android substitutes U+FFFD.
  const text: string | null = await response.text();
  return text ?? "\uFFFD";
}

export const systemFileSharing: FileSharing = {
  async shareFile({ name, mimeType, text }) {
    await Share.open({
      // With the singular `url` and `filename`, Android appends a second extension.
      urls: [`data:${mimeType};base64,${Buffer.from(text).toString("base64")}`],
      filenames: [name],
      type: mimeType,
      failOnCancel: false,
      // The library's FileProvider covers the internal cache but not the external one.
      useInternalStorage: true,
    });
  },

  async pickFile() {
    try {
      // No type filter: some Android providers report JSON as application/octet-stream.
      const [{ uri, size }] = await pick({ mode: "import" });
      return { sizeBytes: size, readText: () => readText(uri) };
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },
};
