export interface TextFile {
  /** With its extension. */
  name: string;
  mimeType: string;
  text: string;
}

export interface PickedFile {
  /** `null` when the file's provider does not report a size. */
  sizeBytes: number | null;
  /** Decodes the file as UTF-8. The result contains U+FFFD if the file is not valid UTF-8. */
  readText(): Promise<string>;
}

/** The system's share sheet and document picker. */
export interface FileSharing {
  /** Offers `file` as UTF-8. Resolves when the sheet closes, also if the user cancelled. */
  shareFile(file: TextFile): Promise<void>;
  /** Resolves with `null` if the user cancelled. */
  pickFile(): Promise<PickedFile | null>;
}
