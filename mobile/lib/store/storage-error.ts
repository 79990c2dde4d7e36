export type StorageProblem = "unreadable" | "unwritable" | "newer_format";

/** The platforms report a full disk in different words, so every failed write is `unwritable`. */
export class StorageError extends Error {
  readonly problem: StorageProblem;

  constructor(problem: StorageProblem, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = "StorageError";
    this.problem = problem;
  }
}
