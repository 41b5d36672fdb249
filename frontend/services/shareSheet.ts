interface SharedFile {
  uri: string;
  fileName: string;
}

export interface ShareSheet {
  /** Settles when the sheet closes. iOS does not report whether the user cancelled. */
  shareFile(file: SharedFile): Promise<void>;
}
