import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import http, { type IncomingMessage } from 'node:http';
import https from 'node:https';
import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { setTimeout as sleep } from 'node:timers/promises';

import { SECOND } from '@safety/domain/common/time';
import { AwsV4Signer } from 'aws4fetch';
import { XMLParser } from 'fast-xml-parser';
import type { Logger } from 'pino';
import { z } from 'zod';

import { type OpenFile, StoreUnavailable } from './store';

const LONGEST_SILENCE = 30 * SECOND;
const PAUSES_BEFORE_RETRY = [50, 400];

const listing = z.object({
  ListBucketResult: z.object({
    Contents: z.array(z.object({ Key: z.string(), LastModified: z.coerce.date() })).default([]),
    NextContinuationToken: z.string().optional(),
  }),
});
const xml = new XMLParser({ parseTagValue: false, isArray: (name) => name === 'Contents' });

export interface BucketAccess {
  url: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

/** The five calls that every S3-compatible store has. Each fails with `StoreUnavailable`. */
export interface Bucket {
  /** Given `sha256`, the store is asked to refuse bytes that were damaged on the way. */
  upload(key: string, path: string, sha256?: string): Promise<void>;
  has(key: string): Promise<boolean>;
  read(key: string): Promise<OpenFile | null>;
  remove(key: string): Promise<void>;
  list(prefix: string): AsyncIterable<{ key: string; writtenAt: number }>;
}

interface Call {
  method: 'GET' | 'HEAD' | 'PUT' | 'DELETE';
  /** A key, or a query about the bucket. */
  target: string;
  headers?: Record<string, string>;
  bodyPath?: string;
}

export function openBucket({ url: base, ...account }: BucketAccess, log: Logger): Bucket {
  const signing = { ...account, service: 's3', cache: new Map<string, ArrayBuffer>() };
  const { request } = base.startsWith('https:') ? https : http;

  function unavailable(cause: unknown): StoreUnavailable {
    const { message, code, cause: status } = cause as NodeJS.ErrnoException;
    const failure = new StoreUnavailable(message || String(code), Number(status) < 500);
    log.error(failure.message);
    return failure;
  }

  // Not fetch, which cannot tell a silent store from a long transfer.
  async function send({ method, target, headers, bodyPath }: Call): Promise<IncomingMessage> {
    const url = `${base}/${target}`;
    const signed = await new AwsV4Signer({ ...signing, method, url, headers }).sign();
    const options = { method, headers: Object.fromEntries(signed.headers) };
    return new Promise((resolve, reject) => {
      const sending = request(signed.url, { ...options, timeout: LONGEST_SILENCE }, resolve);
      sending.on('error', reject).on('timeout', () => sending.destroy(new Error('no answer')));
      if (bodyPath) pipeline(createReadStream(bodyPath), sending).catch(reject);
      else sending.end();
    });
  }

  /** Null when there is no such key. Stores expect a brief refusal to be tried again. */
  async function ask(call: Call, pauses = PAUSES_BEFORE_RETRY): Promise<IncomingMessage | null> {
    try {
      const response = await send(call);
      const { statusCode = 0 } = response;
      if (statusCode < 300) return response;
      const code = /<Code>(\w+)</.exec(await text(response))?.[1];
      if (statusCode === 404 && (code === 'NoSuchKey' || call.method === 'HEAD')) return null;
      throw new Error(
        `${call.method} was answered ${statusCode} ${code ?? response.statusMessage}`,
        { cause: statusCode },
      );
    } catch (error) {
      if (pauses.length === 0) throw unavailable(error);
      await sleep(pauses[0]);
      return ask(call, pauses.slice(1));
    }
  }

  async function* bodyOf(response: IncomingMessage): AsyncGenerator<Buffer> {
    try {
      for await (const chunk of response) yield chunk;
    } catch (error) {
      // A reader that gives up is no fault of the store's.
      throw error === response.errored ? unavailable(error) : error;
    }
  }

  async function read(target: string): Promise<OpenFile | null> {
    const response = await ask({ method: 'GET', target });
    if (!response) return null;
    const content = Readable.from(bodyOf(response), { objectMode: false });
    return { content, bytes: Number(response.headers['content-length']) };
  }

  return {
    read,
    async upload(key, path, sha256 = 'UNSIGNED-PAYLOAD') {
      const headers = {
        'content-length': String((await stat(path)).size),
        'content-type': 'application/octet-stream',
        'x-amz-content-sha256': sha256,
      };
      (await ask({ method: 'PUT', target: key, headers, bodyPath: path }))?.resume();
    },
    has: async (key) => Boolean((await ask({ method: 'HEAD', target: key }))?.resume()),
    remove: async (key) => void (await ask({ method: 'DELETE', target: key }))?.resume(),
    async *list(prefix) {
      const query = new URLSearchParams({ 'list-type': '2', prefix });
      for (;;) {
        const answer = await read(`?${query}`);
        const page = listing.safeParse(answer && xml.parse(await text(answer.content))).data;
        if (!page) throw unavailable(new Error('it did not answer as a bucket does'));
        const { Contents, NextContinuationToken } = page.ListBucketResult;
        yield* Contents.map(({ Key, LastModified }) => ({ key: Key, writtenAt: +LastModified }));
        if (!NextContinuationToken) return;
        query.set('continuation-token', NextContinuationToken);
      }
    },
  };
}
