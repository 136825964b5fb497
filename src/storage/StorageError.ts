export type StorageProblem = 'unreadable' | 'newerVersion' | 'journalFull' | 'diskFull';

export class StorageError extends Error {
  readonly problem: StorageProblem;

  constructor(problem: StorageProblem, message: string) {
    super(message);
    this.problem = problem;
  }
}

export function hasStorageProblem(error: unknown, problem: StorageProblem): boolean {
  return error instanceof StorageError && error.problem === problem;
}
