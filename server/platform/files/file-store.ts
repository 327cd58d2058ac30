export interface FileStore {
  put(key: string, contents: Buffer): Promise<void>;
  /** Resolves to null when `key` does not exist. */
  get(key: string): Promise<Buffer | null>;
  /** Succeeds when `key` does not exist. */
  delete(key: string): Promise<void>;
}
