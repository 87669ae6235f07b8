type StorageErrorCode =
  'writeFailed' | 'listFull' | 'listUnreadable' | 'recordMissing' | 'updateRequired';

/** A mutation that was not stored. */
export class StorageError extends Error {
  override readonly name = 'StorageError';

  constructor(
    readonly code: StorageErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

/** Awaits `write`, and reports any rejection as a `StorageError`. */
export async function awaitWrite(write: Promise<void>, description: string): Promise<void> {
  try {
    await write;
  } catch (cause) {
    if (cause instanceof StorageError) throw cause;
    throw new StorageError('writeFailed', `Failed to ${description}`, { cause });
  }
}
