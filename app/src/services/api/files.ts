import { throughDoor, type Limits } from './door';
import { multipart, type FileBytes, type Parts } from './multipart';

const TRANSFER_TIMEOUT_MS = 120_000;

export const upload = (path: string, parts: Parts, limits?: Limits) =>
  throughDoor(async ({ send }) => void (await send({ method: 'PUT', path, ...multipart(parts) })), {
    timeoutMs: TRANSFER_TIMEOUT_MS,
    ...limits,
  });

export const download = (path: string, limits?: Limits) =>
  throughDoor<FileBytes>(
    async ({ send }) => {
      const response = await send({ method: 'GET', path });
      return { bytes: new Uint8Array(await response.arrayBuffer()), mime: response.headers.get('content-type') ?? '' };
    },
    { timeoutMs: TRANSFER_TIMEOUT_MS, ...limits },
  );
