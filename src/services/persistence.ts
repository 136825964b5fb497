export interface KeyValueStore {
  listKeys(): Promise<readonly string[]>;
  /** Returns the values in the order of `keys`, with `null` for a missing key. */
  readValues(keys: string[]): Promise<(string | null)[]>;
  /** Not atomic: after a failure, any of `entries` may have been written. */
  writeValues(entries: [key: string, value: string][]): Promise<void>;
  removeValues(keys: string[]): Promise<void>;
}

export interface FileReader {
  /** Returns an empty array at the end of the file. */
  readBytes(maxByteCount: number): Uint8Array;
  close(): void;
}

/** A directory of the app's own. Paths are relative to it, and writes create parent directories. */
export interface FileStore {
  getUri(path: string): string;
  /** Returns 0 for a missing file. */
  getByteLength(path: string): number;
  getFreeByteCount(): number;
  readBase64(path: string): Promise<string>;
  openReader(path: string): FileReader;
  writeBase64(path: string, base64: string): void;
  appendText(path: string, text: string): void;
  copyFrom(sourceUri: string, path: string): Promise<void>;
  moveFrom(sourceUri: string, path: string): Promise<void>;
  /** Deleting a missing file or directory does nothing. */
  deleteFile(path: string): void;
  deleteDirectory(path: string): void;
}

export interface PickedDocument {
  uri: string;
  /** 0 when the provider does not report a size. */
  byteLength: number;
  /** True when `uri` is the picker's own copy, which the app may move. */
  isTemporaryCopy?: boolean;
}

export interface DocumentPicker {
  /** Resolves to `null` when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}

export interface Sharing {
  /** Resolves in the same way whether the user shared the file or cancelled. */
  shareJsonFile(uri: string): Promise<void>;
}
