import { FORMAT_VERSION, KINDS, parseEntry, type Address, type Entry, type Kind } from '../../utils/records';
import { VaultError, type Bytes, type Cipher, type Platform } from './types';

export { VaultError, type VaultProblem } from './types';

const RECORDS = 'records';
const folderOf = (noticeId: string) => `notice-${noticeId}`;
const nameOf = ({ kind, id }: Address) => `${kind}.${id}`;

function addressOf(name: string): Address | undefined {
  const [kind, id] = name.split('.');
  return id && KINDS.includes(kind as Kind) ? { kind: kind as Kind, id } : undefined;
}

export const jsonBytes = (value: unknown) => new TextEncoder().encode(JSON.stringify(value));
export const parseJsonBytes = (bytes: Uint8Array): unknown => JSON.parse(new TextDecoder().decode(bytes));

/** Encrypted storage: one item for each record, and a folder of files for each notice. */
export function createVault(platform: Platform) {
  const { disk, keyring } = platform;
  /** Set only once the vault has been read, so nothing is ever written over data that failed to load. */
  let cipher: Cipher | undefined;

  function opened() {
    if (!cipher) throw new VaultError('unreadable');
    return cipher;
  }

  // Sealing an item together with its name means that one cannot be passed off as another.
  const labelOf = (folder: string, name: string) => new TextEncoder().encode(`${folder}/${name}`);

  async function write(folder: string, name: string, plain: Uint8Array) {
    await disk.write(folder, name, await opened().seal(plain as Bytes, labelOf(folder, name)));
  }

  async function decode(key: Cipher, address: Address, sealed: Bytes): Promise<Entry> {
    const plain = await key.unseal(sealed, labelOf(RECORDS, nameOf(address)));
    const { version, record } = parseJsonBytes(plain) as { version: number; record: unknown };
    if (version > FORMAT_VERSION) throw new VaultError('newer-format');
    return parseEntry(address.kind, record);
  }

  async function readRecord(address: Address) {
    const sealed = await disk.read(RECORDS, nameOf(address));
    return sealed && decode(opened(), address, sealed);
  }

  /** One damaged record must not cost the rest: it is reported, and stays on the disk untouched. */
  async function open() {
    cipher = undefined;
    const items = await disk.readAll(RECORDS);
    const key = (await keyring.load()) ?? (items.length ? undefined : await keyring.create());
    if (!key) throw new VaultError('key-lost');

    const entries: Entry[] = [];
    const damaged: Address[] = [];
    await Promise.all(
      items.map(async ([name, sealed]) => {
        const address = addressOf(name);
        if (!address) return;
        try {
          entries.push(await decode(key, address, sealed));
        } catch (error) {
          if (error instanceof VaultError) throw error;
          damaged.push(address);
        }
      }),
    );
    // Opening without the lock's record would be opening without the lock.
    if (damaged.length && (!entries.length || damaged.some(({ kind }) => kind === 'lock')))
      throw new VaultError('unreadable');
    cipher = key;
    return { entries, damaged };
  }

  return {
    open: () => platform.exclusively('key', open),
    readRecord,

    async writeRecord({ kind, record }: Entry) {
      const name = nameOf({ kind, id: record.id });
      // Checked on the way in as well, so that a record is never saved that could not be opened.
      await write(RECORDS, name, jsonBytes({ version: FORMAT_VERSION, record: parseEntry(kind, record).record }));
      platform.announce([name]);
    },

    async removeRecord(address: Address) {
      opened();
      await disk.remove(RECORDS, nameOf(address));
      if (address.kind === 'notices') await disk.removeFolder(folderOf(address.id));
      platform.announce([nameOf(address)]);
    },

    async readFile(noticeId: string, fileId: string) {
      const sealed = await disk.read(folderOf(noticeId), fileId);
      return sealed && opened().unseal(sealed, labelOf(folderOf(noticeId), fileId));
    },
    writeFile: (noticeId: string, fileId: string, bytes: Uint8Array) => write(folderOf(noticeId), fileId, bytes),
    removeFile: (noticeId: string, fileId: string) => disk.remove(folderOf(noticeId), fileId),
    fileIds: (noticeId: string) => disk.names(folderOf(noticeId)),

    /** Files are written before their notice's record. Do both in here, or `sweep` could take them for leftovers. */
    addingFiles: <Value>(job: () => Promise<Value>) => platform.exclusively('files', job),

    /** Removes the files of notices that have no record, which a kill while adding or deleting one leaves. */
    sweep: () =>
      platform.exclusively('files', async () => {
        const addresses = (await disk.names(RECORDS)).flatMap((name) => addressOf(name) ?? []);
        const wanted = new Set(addresses.filter(({ kind }) => kind === 'notices').map(({ id }) => folderOf(id)));
        for (const folder of await disk.folders())
          if (folder !== RECORDS && !wanted.has(folder)) await disk.removeFolder(folder);
      }),

    async erase() {
      cipher = undefined;
      await platform.exclusively('key', platform.erase);
      platform.announce('erased');
    },

    /** Reports what another tab has changed. */
    onNews(listener: (news: Address[] | 'erased') => void) {
      platform.onNews((news) => {
        if (news === 'erased') cipher = undefined;
        listener(news === 'erased' ? news : news.flatMap((name) => addressOf(name) ?? []));
      });
    },
    askToKeep: platform.askToKeep,
    exclusively: platform.exclusively,
  };
}

export type Vault = ReturnType<typeof createVault>;
