/** A directory of files that only this app writes. */
export interface FileDirectory {
  listFileNames(): Promise<string[]>;
  readText(fileName: string): Promise<string>;
  /** Replaces the file only once the content is written completely. Returns the file's URI. */
  writeFile(fileName: string, content: string | Uint8Array): Promise<string>;
  deleteFile(fileName: string): Promise<void>;
}

export interface FileStore {
  /** The system may delete these files, and a device backup never contains them. */
  cache: FileDirectory;
  snapshots: FileDirectory;
}
