import { createAction, type Reducer } from '@reduxjs/toolkit';
import { KINDS, type Address, type Entry, type Kind, type Table, type Tables } from '../../utils/records';

export interface Changes {
  put?: Entry[];
  drop?: Address[];
}

/** Puts and drops records exactly as given. The user's own edits go through the thunks of `records.ts`. */
export const recordsWritten = createAction<Changes>('records/written');

/** Replaces every table: with what the vault holds, or with nothing. */
export const recordsLoaded = createAction<Tables>('records/loaded');

/** Tables are copied, not drafted, and a record keeps its identity until it changes: saving relies on that. */
export function applyChanges<K extends Kind>(table: Table<K>, kind: K, { put = [], drop = [] }: Changes): Table<K> {
  const ours = (item: { kind: Kind }) => item.kind === kind;
  if (!put.some(ours) && !drop.some(ours)) return table;
  const changed = new Map<string, unknown>(Object.entries(table));
  for (const { id } of drop.filter(ours)) changed.delete(id);
  for (const { record } of put.filter(ours)) changed.set(record.id, record);
  return Object.fromEntries(changed) as Table<K>;
}

export const tablesOf = (put: Entry[]) =>
  Object.fromEntries(KINDS.map((kind) => [kind, applyChanges({}, kind, { put })])) as Tables;

function tableReducer<K extends Kind>(kind: K): Reducer<Table<K>> {
  return (table = {}, action) => {
    if (recordsLoaded.match(action)) return action.payload[kind] as Table<K>;
    return recordsWritten.match(action) ? applyChanges(table, kind, action.payload) : table;
  };
}

/** One slice for each kind of record, keyed by id. */
export const tableReducers = Object.fromEntries(KINDS.map((kind) => [kind, tableReducer(kind)])) as {
  [K in Kind]: Reducer<Table<K>>;
};
