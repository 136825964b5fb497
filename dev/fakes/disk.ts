/** The memory behind the fake key-value and file stores, with one place to inject failures. */
export interface FakeDisk {
  values: Map<string, string>;
  files: Map<string, Uint8Array>;
  freeByteCount: number;
  /** The number of writes and deletions attempted so far. */
  stepCount: number;
  shouldFailStep: (stepIndex: number) => boolean;
  onChange: () => void;
}

export function createFakeDisk(): FakeDisk {
  return {
    values: new Map(),
    files: new Map(),
    freeByteCount: Number.MAX_SAFE_INTEGER,
    stepCount: 0,
    shouldFailStep: () => false,
    onChange: () => {},
  };
}

export function runDiskStep(disk: FakeDisk, applyChange: () => void): void {
  const stepIndex = disk.stepCount;
  disk.stepCount += 1;
  if (disk.shouldFailStep(stepIndex)) {
    throw new Error(`Injected disk failure at stepIndex ${stepIndex}`);
  }
  applyChange();
  disk.onChange();
}

export function readFile(disk: FakeDisk, uri: string): Uint8Array {
  const bytes = disk.files.get(uri);
  if (bytes === undefined) {
    throw new Error(`No file at uri "${uri}"`);
  }
  return bytes;
}
