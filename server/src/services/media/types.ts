/** Holds encrypted pages under random keys. */
export interface ObjectStore {
  put(key: string, bytes: Buffer): Promise<void>;
  get(key: string): Promise<Buffer | undefined>;
  /** Removing what is not there succeeds. */
  remove(key: string): Promise<void>;
}
