/** The only way the app reaches persistent storage. Each method rejects when it fails. */
export interface KeyValueStorage {
  /** Resolves to null when `key` has no value. */
  get(key: string): Promise<string | null>;
  /** Replaces the value atomically. */
  set(key: string, value: string): Promise<void>;
  /** Not atomic on iOS: after a rejection, any of `keys` may remain. */
  remove(keys: readonly string[]): Promise<void>;
}
