import 'fake-indexeddb/auto';
import { IDBFactory } from 'fake-indexeddb';
import { openDB } from 'idb';
import { webcrypto } from 'node:crypto';
import { createVault } from '../../src/services/vault';
import { createPlatform as createPhone } from '../../src/services/vault/platform';
import { createPlatform as createBrowser } from '../../src/services/vault/platform.web';
import saved from '../fixtures/vault-version-1.json';
import { resetStorage, storage } from '../support/files';
import { keychain } from '../support/keychain';

const bytes = (text) => new TextEncoder().encode(text);
const text = (content) => Buffer.from(content).toString();
const receipt = (id, label = 'Work permit') => ({
  kind: 'receipts',
  record: { id, value: 'ABC1234567890', label, createdAt: 1, updatedAt: 1 },
});

async function withKeys(use) {
  const database = await openDB('vault');
  await use(database);
  database.close();
}

const TWINS = {
  phone: {
    create: createPhone,
    loseKey: async () => keychain.clear(),
    putKey: async (hex) => keychain.set('vault-key', hex),
  },
  browser: {
    create: createBrowser,
    loseKey: () => withKeys((database) => database.clear('keys')),
    async putKey(hex) {
      const key = await webcrypto.subtle.importKey('raw', Buffer.from(hex, 'hex'), 'AES-GCM', false, [
        'encrypt',
        'decrypt',
      ]);
      await withKeys((database) => database.put('keys', key, 'key'));
    },
  },
};

beforeEach(() => {
  resetStorage();
  keychain.clear();
  Object.defineProperty(globalThis, 'crypto', { value: webcrypto, configurable: true });
  Object.assign(globalThis, {
    indexedDB: new IDBFactory(),
    // Jest's copy of this cannot copy a key.
    structuredClone: (value) =>
      value?.algorithm ? value : require('node:v8').deserialize(require('node:v8').serialize(value)),
    navigator: { locks: { request: (_, job) => job() } },
    BroadcastChannel: class {
      postMessage() {}
    },
  });
});

describe.each(Object.keys(TWINS))('the vault on a %s', (twin) => {
  const { create, loseKey, putKey } = TWINS[twin];
  const reopen = () => createVault(create()).open();

  async function opened() {
    const platform = create();
    const vault = createVault(platform);
    await vault.open();
    return { vault, ...platform };
  }

  test('gives back records and files, and holds neither in the clear', async () => {
    const { vault, disk } = await opened();
    await vault.writeRecord(receipt('a'));
    await vault.writeFile('n', 'p', bytes('the page itself'));

    expect((await reopen()).entries).toEqual([receipt('a')]);
    expect(text(await vault.readFile('n', 'p'))).toBe('the page itself');
    expect(text(await disk.read('records', 'receipts.a'))).not.toMatch(/ABC123|permit/);
    expect(text(await disk.read('notice-n', 'p'))).not.toMatch(/page/);
  });

  test('opens the saved vault of version 1, whole', async () => {
    const { disk } = await opened();
    await putKey(saved.key);
    for (const [folder, name, sealed] of saved.items)
      await disk.write(folder, name, new Uint8Array(Buffer.from(sealed, 'base64')));

    const vault = createVault(create());
    const { entries, damaged } = await vault.open();
    expect(damaged).toEqual([]);
    expect(entries).toHaveLength(saved.entries.length);
    for (const entry of saved.entries) expect(entries.find(({ kind }) => kind === entry.kind)).toMatchObject(entry);
    expect(text(await vault.readFile('notice', 'page'))).toBe('a photographed page');
  });

  test('holds 3 MB in one record', async () => {
    const large = receipt('a', 'x'.repeat(3_000_000));
    await (await opened()).vault.writeRecord(large);
    expect((await reopen()).entries[0].record.label).toHaveLength(3_000_000);
  });

  test('says that the key is lost, makes no new one and writes nothing', async () => {
    const { vault, keyring } = await opened();
    await vault.writeRecord(receipt('a'));
    await loseKey();

    await expect(vault.open()).rejects.toMatchObject({ problem: 'key-lost' });
    await expect(vault.writeRecord(receipt('a', 'over it'))).rejects.toThrow();
    expect(await keyring.load()).toBeUndefined();
  });

  test('reports a changed or misplaced record, keeps it, and opens the rest', async () => {
    const { vault, disk } = await opened();
    for (const id of ['a', 'b']) await vault.writeRecord(receipt(id));
    const sealed = await disk.read('records', 'receipts.b');
    await disk.write('records', 'receipts.c', sealed);
    await disk.write(
      'records',
      'receipts.b',
      sealed.map((byte, index) => (index === 20 ? byte ^ 1 : byte)),
    );

    const { entries, damaged } = await reopen();
    expect(entries).toEqual([receipt('a')]);
    expect(damaged.map(({ id }) => id).sort()).toEqual(['b', 'c']);
    expect(await disk.names('records')).toHaveLength(3);
  });

  test('stays shut when the lock cannot be read', async () => {
    const { vault, disk } = await opened();
    await vault.writeRecord(receipt('a'));
    await disk.write('records', 'lock.only', bytes('damaged beyond all reading, this one'));
    await expect(reopen()).rejects.toMatchObject({ problem: 'unreadable' });
  });

  test('refuses what a later release has saved', async () => {
    const { disk, keyring } = await opened();
    const sealed = await (await keyring.load()).seal(bytes('{"version":2}'), bytes('records/receipts.a'));
    await disk.write('records', 'receipts.a', sealed);
    await expect(reopen()).rejects.toMatchObject({ problem: 'newer-format' });
  });

  test('sweeps away the files of a notice that has no record, and no others', async () => {
    const { vault, disk } = await opened();
    await vault.writeRecord(saved.entries.find(({ kind }) => kind === 'notices'));
    for (const noticeId of ['notice', 'notice-cut-short']) await vault.writeFile(noticeId, 'page', bytes('page'));
    await vault.sweep();
    expect((await disk.folders()).sort()).toEqual(['notice-notice', 'records']);
  });

  test('erasing leaves no bytes and no key', async () => {
    const { vault, disk, keyring } = await opened();
    await vault.writeRecord(receipt('a'));
    await vault.writeFile('n', 'p', bytes('page'));
    await vault.erase();
    expect(await disk.folders()).toEqual([]);
    expect(await keyring.load()).toBeUndefined();
  });
});

test('a phone killed at any step of a write has the old record or the new', async () => {
  const labels = new Set();
  for (let steps = 0; steps < 8; steps++) {
    resetStorage();
    const vault = createVault(createPhone());
    await vault.open();
    await vault.writeRecord(receipt('a', 'old'));
    storage.stepsLeft = steps;
    await vault.writeRecord(receipt('a', 'new')).catch(() => {});
    storage.stepsLeft = Infinity;

    labels.add((await createVault(createPhone()).open()).entries[0]?.record.label);
    expect(storage.files.size).toBe(1);
  }
  expect([...labels]).toEqual(['old', 'new']);
});
