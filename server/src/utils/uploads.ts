import type { FastifyRequest } from 'fastify';
import { ApiError } from './errors';

const MEGABYTE = 1024 * 1024;
const MAX_FILE_MEGABYTES = 25;
const MAX_TOTAL_MEGABYTES = 80;

export interface UploadedFile {
  bytes: Buffer;
  mime: string;
}

/** Reads a multipart form into memory. Nothing touches the disk. */
export async function readForm(request: FastifyRequest, maxFiles: number) {
  if (!request.isMultipart()) throw new ApiError(415, 'invalid-request', 'Send the pages as multipart/form-data.');
  const files: UploadedFile[] = [];
  const fields = new Map<string, unknown>();
  let total = 0;
  const limits = { fileSize: MAX_FILE_MEGABYTES * MEGABYTE, files: maxFiles + 1, fields: 10, fieldSize: 1000 };
  try {
    for await (const part of request.parts({ limits, throwFileSizeLimit: false })) {
      if (part.type === 'field') {
        fields.set(part.fieldname, part.value);
        continue;
      }
      if (files.length === maxFiles) throw new ApiError(413, 'too-many-pages', `Send no more files than ${maxFiles}.`);
      const bytes = await part.toBuffer();
      total += bytes.length;
      if (part.file.truncated || total > MAX_TOTAL_MEGABYTES * MEGABYTE) {
        const message = `A file may have ${MAX_FILE_MEGABYTES} MB, and a letter ${MAX_TOTAL_MEGABYTES} MB.`;
        throw new ApiError(413, 'too-large', message, { file: files.length + 1 });
      }
      files.push({ bytes, mime: part.mimetype });
    }
  } catch (error) {
    throw error instanceof ApiError
      ? error
      : new ApiError(400, 'invalid-request', 'The upload is cut short or malformed.');
  }
  const [first, ...rest] = files;
  if (!first) throw new ApiError(400, 'no-pages', 'Send at least one page, as a file.');
  return { files: [first, ...rest] as const, fields };
}
