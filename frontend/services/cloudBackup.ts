export type CloudFailure = 'notSignedIn' | 'noSpace' | 'timeout' | 'unknown';

export class CloudBackupError extends Error {
  readonly failure: CloudFailure;

  constructor(failure: CloudFailure, cause?: unknown) {
    super(`iCloud operation failed: ${failure}`, { cause });
    this.failure = failure;
  }
}

export function getCloudFailure(error: unknown): CloudFailure {
  return error instanceof CloudBackupError ? error.failure : 'unknown';
}

/** The app's iCloud container. Every method rejects with a `CloudBackupError`. */
export interface CloudBackup {
  /** Includes files that are not downloaded yet. */
  listFileNames(): Promise<string[]>;
  /** Copies a local file into the container. The system uploads it later. */
  saveFile(fileName: string, localUri: string): Promise<void>;
  /** Returns undefined, and asks the system for the file, while it is not downloaded. */
  readText(fileName: string): Promise<string | undefined>;
  deleteFile(fileName: string): Promise<void>;
}
