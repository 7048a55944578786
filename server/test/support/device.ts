// The app's real store, vault and sync, on a disk in memory, talking to a test server.
import { createStore } from '../../../app/src/services/store';
import { recordsLoaded } from '../../../app/src/services/store/tables';
import { syncAccount } from '../../../app/src/services/sync';
import { createVault } from '../../../app/src/services/vault';
import { SYNCED_KINDS } from '../../../app/src/utils/records';

function memoryPlatform() {
  const folders = new Map();
  const folder = (name) => folders.get(name) ?? folders.set(name, new Map()).get(name);
  const cipher = { seal: async (bytes) => bytes, unseal: async (bytes) => bytes };
  return {
    disk: {
      names: async (name) => [...folder(name).keys()],
      read: async (name, item) => folder(name).get(item),
      readAll: async (name) => [...folder(name)],
      write: async (name, item, bytes) => void folder(name).set(item, bytes),
      remove: async (name, item) => void folder(name).delete(item),
      removeFolder: async (name) => void folders.delete(name),
    },
    keyring: { load: async () => cipher },
    exclusively: (_, job) => job(),
    announce() {},
  };
}

const OFFLINE = { ok: false, problem: { kind: 'offline', temporary: true } };

/** `around(send)` wraps each call, to lose its reply or to act while it is under way. */
function remoteOf(user, around) {
  async function ask(send, valueOf = ({ body }) => body) {
    const reply = await around(send);
    if (!reply) return OFFLINE;
    return reply.status < 300
      ? { ok: true, value: valueOf(reply) }
      : { ok: false, problem: { kind: 'refused', ...reply.body } };
  }
  return {
    pull: (since) => ask(() => user.call('GET', `/sync?since=${since}`)),
    push: (records, since) => ask(() => user.push(records, since)),
    listPages: () => ask(() => user.call('GET', '/sync/pages')),
    upload: ({ noticeId, order, pageId }, { bytes }, hasAccessCode) =>
      ask(() => user.putPage(noticeId, order, bytes, { query: new URLSearchParams({ pageId, hasAccessCode }) })),
    download: ({ noticeId, order, pageId }) =>
      ask(
        () => user.call('GET', `/notices/${noticeId}/pages/${order}?pageId=${pageId}`),
        ({ body }) => ({ bytes: body }),
      ),
  };
}

export async function newDevice() {
  const vault = createVault(memoryPlatform());
  const { dispatch: run, getState: state } = createStore({ vault });
  await run((dispatch, _, { saver }) => saver.load((tables) => dispatch(recordsLoaded(tables))));

  return {
    run,
    state,
    sync: (user, around = (send) => send()) =>
      run(syncAccount({ remote: remoteOf(user, around), owner: user.account.id, mayAdd: true })),
    /** What a person would see: every record, with the text of its pages. */
    async contents() {
      const contents = {};
      for (const { excerptsId: _, ...record } of SYNCED_KINDS.flatMap((kind) => Object.values(state()[kind]))) {
        const files = await Promise.all((record.pages ?? []).map(({ id }) => vault.readFile(record.id, id)));
        contents[record.id] = { ...record, photos: files.map((bytes) => bytes && Buffer.from(bytes).toString()) };
      }
      return contents;
    },
  };
}
