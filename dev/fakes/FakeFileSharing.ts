import type { FileSharing, PickedFile, TextFile } from "../../src/core/platform/FileSharing";

/** Stands in for the user at the share sheet and the document picker. */
export interface FileDialogs {
  saveFile(file: TextFile): void;
  /** Resolves with `null` to cancel. */
  chooseFile(): Promise<Blob | null>;
}

export class FakeFileSharing implements FileSharing {
  readonly sharedFiles: TextFile[] = [];
  /** The picker's result when there are no `dialogs`. `null` cancels. */
  fileToPick: Pick<Blob, "size" | "text"> | null = null;
  shouldFailSharing = false;
  private readonly dialogs?: FileDialogs;

  constructor(dialogs?: FileDialogs) {
    this.dialogs = dialogs;
  }

  async shareFile(file: TextFile): Promise<void> {
    if (this.shouldFailSharing) {
      throw new Error("FakeFileSharing failed because shouldFailSharing is true");
    }
    this.sharedFiles.push(file);
    this.dialogs?.saveFile(file);
  }

  async pickFile(): Promise<PickedFile | null> {
    const blob = this.dialogs ? await this.dialogs.chooseFile() : this.fileToPick;
    return blob && { sizeBytes: blob.size, readText: () => blob.text() };
  }
}
