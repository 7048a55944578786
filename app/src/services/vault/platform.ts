import { AESEncryptionKey, AESSealedData, aesDecryptAsync, aesEncryptAsync } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import { createTurns, type Turns } from '../../utils/inTurn';
import type { Bytes, Cipher, Disk, Platform } from './types';

const KEY_NAME = 'vault-key';
/** The key never leaves this phone, so a cloud backup of the files is of no use to anyone. */
const KEY_OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

const cipherOf = (key: AESEncryptionKey): Cipher => ({
  seal: async (plain, additionalData) =>
    (await (await aesEncryptAsync(plain, key, { additionalData })).combined()) as Bytes,
  unseal: async (sealed, additionalData) =>
    (await aesDecryptAsync(AESSealedData.fromCombined(sealed), key, { additionalData })) as Bytes,
});

// Moving a file over another is a deletion and then a rename. So a write goes through two names, and a kill at any
// point leaves the old bytes or the new: a PARTIAL file is thrown away, and a WHOLE one is moved into place.
const PARTIAL = '~partial';
const WHOLE = '~whole';

// Looked up each time: iOS moves the app's folder at an update.
const root = () => new Directory(Paths.document, 'vault');
const directoryOf = (folder: string) => new Directory(root(), folder);
const fileOf = (folder: string, name: string) => new File(root(), folder, name);
const namesIn = (directory: Directory) => (directory.exists ? directory.list().map(({ name }) => name) : []);

function discard(item: File | Directory) {
  if (item.exists) item.delete();
}

function finishWrite(folder: string, name: string) {
  discard(fileOf(folder, name + PARTIAL));
  const whole = fileOf(folder, name + WHOLE);
  if (!whole.exists) return;
  discard(fileOf(folder, name));
  whole.rename(name);
}

function names(folder: string) {
  const cutShort = namesIn(directoryOf(folder)).filter((name) => name.includes('~'));
  for (const name of cutShort) finishWrite(folder, name.slice(0, name.indexOf('~')));
  return namesIn(directoryOf(folder));
}

const disk: Disk = {
  folders: async () => namesIn(root()),
  names: async (folder) => names(folder),
  async read(folder, name) {
    finishWrite(folder, name);
    return fileOf(folder, name).exists ? fileOf(folder, name).bytes() : undefined;
  },
  readAll: async (folder) => Promise.all(names(folder).map(async (name) => [name, await fileOf(folder, name).bytes()])),
  async write(folder, name, bytes) {
    finishWrite(folder, name);
    const file = fileOf(folder, name + PARTIAL);
    try {
      file.create({ intermediates: true });
      file.write(bytes);
      file.rename(name + WHOLE);
    } finally {
      finishWrite(folder, name);
    }
  },
  async remove(folder, name) {
    finishWrite(folder, name);
    discard(fileOf(folder, name));
  },
  removeFolder: async (folder) => discard(directoryOf(folder)),
};

export function createPlatform(): Platform {
  const queues: Record<string, Turns> = {};
  return {
    disk,
    keyring: {
      async load() {
        const saved = await SecureStore.getItemAsync(KEY_NAME, KEY_OPTIONS);
        return saved ? cipherOf(await AESEncryptionKey.import(saved, 'hex')) : undefined;
      },
      async create() {
        const key = await AESEncryptionKey.generate();
        await SecureStore.setItemAsync(KEY_NAME, await key.encoded('hex'), KEY_OPTIONS);
        return cipherOf(key);
      },
    },
    async erase() {
      // The key goes first: if the rest is cut short, what is left is noise.
      await SecureStore.deleteItemAsync(KEY_NAME, KEY_OPTIONS);
      discard(root());
    },
    askToKeep: async () => true,
    exclusively: (name, job) => (queues[name] ??= createTurns())(job),
    // A phone runs one copy of the app.
    announce() {},
    onNews() {},
  };
}
