import '@fastify/multipart';

import { buffer } from 'node:stream/consumers';

import { invalidInput, Refusal } from '@safety/domain/common/refusal';
import { fileTooLarge } from '@safety/domain/evidence/refusals';
import type { FastifyRequest } from 'fastify';

import { MEGABYTE } from '../settings';

const MAX_BUFFERED_BYTES = 10 * MEGABYTE;
const FORM_OVERHEAD_BYTES = 64 * 1024;

export interface Upload {
  /** The fields that came before the file. */
  fields: Record<string, unknown>;
  name: string;
  /** The file is no larger than this. */
  mostBytes: number;
  /** Throws a refusal as soon as the file passes the limit. */
  content: AsyncIterable<Buffer>;
}

const malformed = (): Refusal =>
  invalidInput({
    zh: '请用 multipart 表单完整上传：先是各字段，最后是名为 file 的文件。',
    en: 'Send a whole multipart form: its fields first, then a part named "file".',
  });

/** Starts reading a multipart request, without holding its file in memory. */
export async function openUpload(request: FastifyRequest, maxBytes: number): Promise<Upload> {
  const tooLarge = (): Refusal => fileTooLarge(maxBytes / MEGABYTE);
  const mostBytes = Number(request.headers['content-length'] ?? maxBytes);
  if (mostBytes > maxBytes + FORM_OVERHEAD_BYTES) throw tooLarge();
  if (!request.isMultipart()) throw malformed();
  const limits = { fileSize: Infinity, files: 1, fields: 20, fieldSize: 8192 };
  const part = await request.file({ limits }).catch(() => undefined);
  if (part?.fieldname !== 'file') throw malformed();
  const { file } = part;

  async function* content(): AsyncGenerator<Buffer> {
    let bytes = 0;
    try {
      for await (const chunk of file as AsyncIterable<Buffer>) {
        if ((bytes += chunk.length) > maxBytes) throw tooLarge();
        yield chunk;
      }
    } catch (error) {
      throw error instanceof Refusal ? error : malformed();
    }
  }

  const fields = Object.entries(part.fields).flatMap(([name, field]) =>
    field && 'value' in field ? [[name, field.value] as const] : [],
  );
  return { fields: Object.fromEntries(fields), name: part.filename, mostBytes, content: content() };
}

export async function readUpload(
  request: FastifyRequest,
): Promise<{ name: string; content: Buffer }> {
  const { name, content } = await openUpload(request, MAX_BUFFERED_BYTES);
  return { name, content: await buffer(content) };
}
