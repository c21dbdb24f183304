import type { FileDialogs } from "../fakes/FakeFileSharing";

/** A download in place of the share sheet, and a file input in place of the document picker. */
export const browserFileDialogs: FileDialogs = {
  saveFile({ name, mimeType, text }) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  chooseFile: () =>
    new Promise((resolve) => {
      const input = document.createElement("input");
      input.type = "file";
      input.addEventListener("change", () => resolve(input.files?.[0] ?? null));
      input.addEventListener("cancel", () => resolve(null));
      input.click();
    }),
};
