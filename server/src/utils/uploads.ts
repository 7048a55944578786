import type { FastifyReply } from 'fastify';
import { ApiError, BUSY_SECONDS } from './errors';

const MEGABYTE = 1024 * 1024;
const MAX_FILE_MEGABYTES = 25;
const MAX_TOTAL_MEGABYTES = 150;
/** What all open requests together may hold. */
const MAX_HELD_MEGABYTES = 250;
export const STALLED_AFTER_MS = 30_000;

export interface UploadedFile {
  bytes: Buffer;
  mime: string;
}

let heldBytes = 0;

const tooLarge = (file?: number) =>
  new ApiError(413, 'too-large', `A file may have ${MAX_FILE_MEGABYTES} MB, and a letter ${MAX_TOTAL_MEGABYTES} MB.`, {
    file,
  });

function checkRoom(inThisRequest: number, inAllRequests: number) {
  if (inThisRequest > MAX_TOTAL_MEGABYTES * MEGABYTE) throw tooLarge();
  if (inAllRequests > MAX_HELD_MEGABYTES * MEGABYTE)
    throw new ApiError(503, 'busy', 'Too many uploads are under way.', { retryAfterSeconds: BUSY_SECONDS });
}

/** Reads a multipart form into memory, where it counts until the reply has gone. Nothing touches the disk. */
export async function readForm({ request, raw: response }: FastifyReply, maxFiles: number) {
  if (!request.isMultipart()) throw new ApiError(415, 'invalid-request', 'Send the pages as multipart/form-data.');
  const files: UploadedFile[] = [];
  const fields = new Map<string, unknown>();
  let total = 0;
  let isOver = false;
  response.once('close', () => {
    isOver = true;
    heldBytes -= total;
  });

  async function collect(file: AsyncIterable<Buffer>) {
    const chunks = [];
    const before = total;
    for await (const chunk of file) {
      if (isOver) throw new Error('The client has gone.');
      total += chunk.length;
      heldBytes += chunk.length;
      if (total - before > MAX_FILE_MEGABYTES * MEGABYTE) throw tooLarge(files.length + 1);
      checkRoom(total, heldBytes);
      chunks.push(chunk);
    }
    return Buffer.concat(chunks);
  }

  request.socket.setTimeout(STALLED_AFTER_MS);
  try {
    // An upload that announces its size is refused before any of it is held.
    const announced = Number(request.headers['content-length'] ?? 0);
    checkRoom(announced, heldBytes + announced);
    const limits = { fileSize: Infinity, files: maxFiles + 1, fields: 10, fieldSize: 1000 };
    for await (const part of request.parts({ limits })) {
      if (part.type === 'field') fields.set(part.fieldname, part.value);
      else if (files.length < maxFiles) files.push({ bytes: await collect(part.file), mime: part.mimetype });
      else throw new ApiError(413, 'too-many-pages', `Send no more files than ${maxFiles}.`);
    }
  } catch (error) {
    // The rest of a refused upload is let through unread, so that the client gets to see the refusal.
    request.raw.unpipe().resume();
    throw error instanceof ApiError
      ? error
      : new ApiError(400, 'invalid-request', 'The upload is cut short or malformed.');
  }
  request.socket.setTimeout(0);
  const [first, ...rest] = files;
  if (!first) throw new ApiError(400, 'no-pages', 'Send at least one page, as a file.');
  return { files: [first, ...rest] as const, fields };
}
