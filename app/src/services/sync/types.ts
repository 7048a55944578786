import type { SyncedKind } from '../../utils/records';
import type { FileBytes, Result } from '../api';

/** A record as it travels. The server sees these fields and never reads `body`; null is a tombstone. */
export interface Envelope {
  kind: SyncedKind;
  id: string;
  noticeId?: string;
  updatedAt: number;
  body: string | null;
  pageIds?: string[];
}

export interface PagePlace {
  noticeId: string;
  /** From 1. */
  order: number;
  pageId: string;
}

/** One account on the server. */
export interface Remote {
  pull(since: number): Promise<Result<{ records: Envelope[]; cursor: number; more: boolean }>>;
  push(records: Envelope[], since: number): Promise<Result<{ cursor: number }>>;
  listPages(): Promise<Result<{ pages: PagePlace[] }>>;
  upload(place: PagePlace, file: FileBytes, hasAccessCode: boolean): Promise<Result<void>>;
  download(place: PagePlace): Promise<Result<FileBytes>>;
}

export interface Link {
  remote: Remote;
  /** The account's id. */
  owner: string;
  /** False once Plus has lapsed: the device still downloads and deletes. */
  mayAdd: boolean;
}
