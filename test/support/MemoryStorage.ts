import type { KeyValueStorage } from '@/storage/KeyValueStorage';

type Operation = keyof KeyValueStorage;

interface Interceptor {
  /** Without a key, the interceptor applies to every key. */
  key: string | undefined;
  intercept: () => Promise<void>;
}

/** In-memory storage whose reads, writes and removals can be made to fail or to wait. */
export class MemoryStorage implements KeyValueStorage {
  readonly values: Map<string, string>;
  private readonly interceptors = new Map<Operation, Interceptor>();

  /** A string is stored as it is, and any other value as JSON. */
  constructor(initialValues: Record<string, unknown> = {}) {
    this.values = new Map(
      Object.entries(initialValues).map(([key, value]) => [
        key,
        typeof value === 'string' ? value : JSON.stringify(value),
      ]),
    );
  }

  async get(key: string): Promise<string | null> {
    await this.runInterceptor('get', key);
    return this.values.get(key) ?? null;
  }

  async set(key: string, value: string): Promise<void> {
    await this.runInterceptor('set', key);
    this.values.set(key, value);
  }

  /** Removes one key at a time, as iOS does, so that a removal can fail part-way. */
  async remove(keys: readonly string[]): Promise<void> {
    for (const key of keys) {
      await this.runInterceptor('remove', key);
      this.values.delete(key);
    }
  }

  /** Makes `operation` reject until `restoreOperation` is called. */
  failOperation(
    operation: Operation,
    key?: string,
    error = new Error(`${operation} failed`),
  ): void {
    this.interceptors.set(operation, { key, intercept: () => Promise.reject(error) });
  }

  restoreOperation(operation: Operation): void {
    this.interceptors.delete(operation);
  }

  /** Makes `operation` wait until the returned function is called. */
  delayOperation(operation: Operation, key?: string): () => void {
    let resume: () => void;
    const resumed = new Promise<void>((resolve) => {
      resume = resolve;
    });
    this.interceptors.set(operation, { key, intercept: () => resumed });
    return () => resume();
  }

  /** Returns the parsed value of `key`, or null. */
  readJson(key: string): unknown {
    return JSON.parse(this.values.get(key) ?? 'null');
  }

  private async runInterceptor(operation: Operation, key: string): Promise<void> {
    const interceptor = this.interceptors.get(operation);
    if (interceptor && (interceptor.key ?? key) === key) await interceptor.intercept();
  }
}
