export type DiaryErrorCode = "entry_limit" | "photo_limit" | "storage_failed";

/** A change that the phone did not store. `storage_failed` usually means a full disk. */
export class DiaryError extends Error {
  constructor(
    readonly code: DiaryErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = "DiaryError";
  }
}

export function throwStorageError(cause: unknown): never {
  throw new DiaryError("storage_failed", `device storage failed: ${String(cause)}`, { cause });
}
