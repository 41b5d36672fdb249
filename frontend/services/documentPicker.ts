export interface PickedDocument {
  fileName: string;
  byteCount: number;
  /** Decodes the file as UTF-8. Invalid bytes become U+FFFD. */
  readText(): Promise<string>;
}

export interface DocumentPicker {
  /** Returns undefined if the user cancels. */
  pickDocument(mimeTypes: string[]): Promise<PickedDocument | undefined>;
}
