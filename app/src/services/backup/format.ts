import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { z } from 'zod';
import { PDF } from '../../utils/pageFiles';
import { FORMAT_VERSION, RECORD_SCHEMAS as schemas, type Notice } from '../../utils/records';

// A copy is a zip file that needs no app to read: the records as JSON, and each page as a picture or PDF.

export const INDEX = 'records.json';

const local = { owner: true, unsynced: true } as const;

/** The lock, the account and what sync knows belong to one device, and stay on it. */
export const indexSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  /** With their whole facts. */
  notices: z.array(schemas.notices.omit({ ...local, excerptsId: true })),
  messages: z.array(schemas.messages.omit(local)),
  receipts: z.array(schemas.receipts.omit(local)),
  events: z.array(schemas.events.omit(local)),
  familyPlan: schemas.familyPlan.optional(),
  settings: schemas.settings.optional(),
  /** The SHA-256 of each page in the copy, by its path. */
  checksums: z.record(z.string(), z.string()),
});
export type Index = z.infer<typeof indexSchema>;

export const pagePath = (notice: Pick<Notice, 'id'>, { mime }: Notice['pages'][number], position: number) =>
  `pages/${notice.id}/${position + 1}.${mime === PDF ? 'pdf' : 'jpg'}`;

export async function checksumOf(bytes: Uint8Array) {
  const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>));
  return Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
}
