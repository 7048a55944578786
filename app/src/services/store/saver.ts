import type { Storage } from 'redux-persist';
import { createTurns } from '../../utils/inTurn';
import { fileIdsOf, KINDS, type Address, type Entry, type Kind, type Tables } from '../../utils/records';
import type { Vault } from '../vault';
import { applyChanges, tablesOf, type Changes } from './tables';

/** What differs between two states. An unchanged record is the very same object, so nothing is serialised to tell. */
function changesBetween(before: Tables, after: Tables): Required<Changes> {
  const changed = KINDS.filter((kind) => before[kind] !== after[kind]);
  return {
    put: changed.flatMap((kind) =>
      Object.values<Entry['record']>(after[kind])
        .filter((record) => before[kind][record.id] !== record)
        .map((record) => ({ kind, record }) as Entry),
    ),
    // A notice goes after its messages, so that a kill in between leaves none without a notice to delete them by.
    drop: changed
      .reverse()
      .flatMap((kind) => Object.keys(before[kind]).flatMap((id) => (id in after[kind] ? [] : [{ kind, id }]))),
  };
}

/** redux-persist's storage engine. It is handed the whole state and writes only the records that have changed. */
export function createSaver(vault: Vault, report: (failed: boolean) => void) {
  const inTurn = createTurns();
  /** What the vault is known to hold. Undefined while it is not open, and then nothing is written. */
  let saved: Tables | undefined;
  let readState: () => Tables;

  function note(kind: Kind, changes: Changes) {
    if (saved) saved = { ...saved, [kind]: applyChanges(saved[kind], kind, changes) };
  }

  async function put(entry: Entry) {
    const previous = entry.kind === 'notices' ? saved?.notices[entry.record.id] : undefined;
    await vault.writeRecord(entry);
    if (previous && entry.kind === 'notices') {
      const wanted = fileIdsOf(entry.record);
      for (const id of fileIdsOf(previous)) if (!wanted.includes(id)) await vault.removeFile(previous.id, id);
    }
    note(entry.kind, { put: [entry] });
  }

  async function drop(address: Address) {
    await vault.removeRecord(address);
    note(address.kind, { drop: [address] });
  }

  /** Resolves to whether the vault now holds everything. What failed is tried again with the next save. */
  const flush = () =>
    inTurn(async () => {
      if (!saved) return false;
      const changes = changesBetween(saved, readState());
      let failed = false;
      const fail = () => (failed = true);
      // Each goes on whatever became of the one before: on a full disk, deleting must still work.
      for (const entry of changes.put) await put(entry).catch(fail);
      for (const address of changes.drop) await drop(address).catch(fail);
      report(failed);
      return !failed;
    });

  const storage: Storage = {
    // The vault is read by `load`, where a failure can be shown. Here it would silently become an empty state.
    getItem: async () => undefined,
    setItem: flush,
    removeItem: async () => undefined,
  };

  return {
    storage,
    flush,

    attach(getState: () => Tables) {
      readState = getState;
    },

    /** Opens the vault and hands its records to `apply`. Resolves to the records that are damaged. */
    load: (apply: (tables: Tables) => void) =>
      inTurn(async () => {
        saved = undefined;
        const { entries, damaged } = await vault.open();
        saved = tablesOf(entries);
        apply(saved);
        return damaged;
      }),

    /** Takes in a record that another tab has changed, unless a change made here is still to be written. */
    refresh: (address: Address, apply: (changes: Changes) => void) =>
      inTurn(async () => {
        if (!saved) return;
        const { kind, id } = address;
        const entry = await vault.readRecord(address);
        if (saved[kind][id] !== readState()[kind][id]) return;
        const changes = entry ? { put: [entry] } : { drop: [address] };
        note(kind, changes);
        apply(changes);
      }),

    /** Waits for the write that is under way, and makes no other until the next `load`. */
    close: () => inTurn(async () => void (saved = undefined)),
  };
}

export type Saver = ReturnType<typeof createSaver>;
