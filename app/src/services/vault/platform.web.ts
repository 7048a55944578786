import { deleteDB, openDB, type DBSchema, type IDBPDatabase } from 'idb';
import type { Bytes, Cipher, Disk, News, Platform } from './types';

const DATABASE = 'vault';
const KEY_NAME = 'key';
const NONCE_LENGTH = 12;

interface Schema extends DBSchema {
  items: { key: [folder: string, name: string]; value: Bytes };
  keys: { key: string; value: CryptoKey };
}

const cipherOf = (key: CryptoKey): Cipher => ({
  async seal(plain, additionalData) {
    const iv = crypto.getRandomValues(new Uint8Array(NONCE_LENGTH));
    const body = new Uint8Array(await crypto.subtle.encrypt({ name: 'AES-GCM', iv, additionalData }, key, plain));
    const sealed = new Uint8Array(NONCE_LENGTH + body.length);
    sealed.set(iv);
    sealed.set(body, NONCE_LENGTH);
    return sealed;
  },
  async unseal(sealed, additionalData) {
    const algorithm = { name: 'AES-GCM', iv: sealed.subarray(0, NONCE_LENGTH), additionalData };
    return new Uint8Array(await crypto.subtle.decrypt(algorithm, key, sealed.subarray(NONCE_LENGTH)));
  },
});

/** An array sorts after every string, so this spans all the names in a folder. */
const within = (folder: string) => IDBKeyRange.bound([folder], [folder, []]);

export function createPlatform(): Platform {
  const channel = new BroadcastChannel(DATABASE);
  let connection: Promise<IDBPDatabase<Schema>> | undefined;

  function disconnect() {
    void connection?.then((open) => open.close());
    connection = undefined;
  }

  function database() {
    connection ??= openDB<Schema>(DATABASE, 1, {
      upgrade(created) {
        created.createObjectStore('items');
        created.createObjectStore('keys');
      },
      blocking: disconnect,
      terminated: disconnect,
    }).catch((error: unknown) => {
      connection = undefined;
      throw error;
    });
    return connection;
  }

  /** "Saved" must mean on the disk, which a browser promises only when asked. */
  const writing = async <Name extends 'items' | 'keys'>(name: Name) =>
    (await database()).transaction(name, 'readwrite', { durability: 'strict' });

  const disk: Disk = {
    folders: async () => [...new Set((await (await database()).getAllKeys('items')).map(([folder]) => folder))],
    names: async (folder) => (await (await database()).getAllKeys('items', within(folder))).map(([, name]) => name),
    read: async (folder, name) => (await database()).get('items', [folder, name]),
    async readAll(folder) {
      const { store } = (await database()).transaction('items');
      const [keys, values] = await Promise.all([store.getAllKeys(within(folder)), store.getAll(within(folder))]);
      return keys.map(([, name], index) => [name, values[index] as Bytes]);
    },
    async write(folder, name, bytes) {
      const { store, done } = await writing('items');
      await Promise.all([store.put(bytes, [folder, name]), done]);
    },
    remove: async (folder, name) => (await database()).delete('items', [folder, name]),
    removeFolder: async (folder) => (await database()).delete('items', within(folder)),
  };

  return {
    disk,
    keyring: {
      async load() {
        const key = await (await database()).get('keys', KEY_NAME);
        return key && cipherOf(key);
      },
      async create() {
        const key = await crypto.subtle.generateKey({ name: 'AES-GCM', length: 256 }, false, ['encrypt', 'decrypt']);
        const { store, done } = await writing('keys');
        await Promise.all([store.add(key, KEY_NAME), done]);
        return cipherOf(key);
      },
    },
    erase: () => deleteDB(DATABASE),
    askToKeep: () => navigator.storage.persist(),
    exclusively: async (name, job) => navigator.locks.request(`${DATABASE}-${name}`, job),
    announce: (news) => channel.postMessage(news),
    onNews: (listener) => channel.addEventListener('message', ({ data }) => listener(data as News)),
  };
}
