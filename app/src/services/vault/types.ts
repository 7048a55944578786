export type Bytes = Uint8Array<ArrayBuffer>;

/** Named byte strings in folders. A write is whole or does not happen, even if the app is killed. */
export interface Disk {
  folders(): Promise<string[]>;
  names(folder: string): Promise<string[]>;
  read(folder: string, name: string): Promise<Bytes | undefined>;
  readAll(folder: string): Promise<[name: string, bytes: Bytes][]>;
  write(folder: string, name: string, bytes: Bytes): Promise<void>;
  remove(folder: string, name: string): Promise<void>;
  removeFolder(folder: string): Promise<void>;
}

/** AES-256-GCM. Sealed bytes are a 12-byte nonce, the ciphertext and a 16-byte tag; `label` is authenticated too. */
export interface Cipher {
  seal(plain: Bytes, label: Bytes): Promise<Bytes>;
  unseal(sealed: Bytes, label: Bytes): Promise<Bytes>;
}

export interface Keyring {
  load(): Promise<Cipher | undefined>;
  create(): Promise<Cipher>;
}

/** What the vault needs from a phone or a browser. */
export interface Platform {
  disk: Disk;
  keyring: Keyring;
  /** Destroys the key and every byte. */
  erase(): Promise<void>;
  /** Asks that the data never be cleared to make room. Resolves to whether that is promised. */
  askToKeep(): Promise<boolean>;
  /** Runs one job of that name at a time, across all the tabs. */
  exclusively<Value>(name: string, job: () => Promise<Value>): Promise<Value>;
  /** Tells the other tabs which records have changed. */
  announce(news: News): void;
  onNews(listener: (news: News) => void): void;
}

export type News = string[] | 'erased';

export type VaultProblem = 'unreadable' | 'key-lost' | 'newer-format';

export class VaultError extends Error {
  constructor(readonly problem: VaultProblem) {
    super(problem);
  }
}
