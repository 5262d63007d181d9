import { z } from 'zod';

import { endpoint } from './endpoint';
import { id, requiredText, text } from './fields';
import { Refusal } from './refusal';
import { MINUTE } from './time';

/** Long enough to hand the address from a chat app's browser to the phone's own. */
export const DOWNLOAD_LIFETIME = 5 * MINUTE;

const queryValue = z.union([text(200), z.number(), z.boolean()]);

export const downloadRequest = z.object({
  /** The path of a route that answers with a file, as it is declared: `/exports/:id/file`. */
  route: text(200),
  params: z.record(id, text(200)).default({}),
  query: z.record(id, z.union([queryValue, z.array(queryValue).max(50)])).default({}),
  /** What the saved file is called. */
  name: requiredText(200),
});

export const downloadApi = {
  link: endpoint({
    method: 'POST',
    path: '/downloads',
    summary: 'An address that gives one file for five minutes, with no headers needed',
    access: 'member',
    body: downloadRequest,
    response: z.object({ url: z.string(), name: z.string() }),
    secret: true,
    unaudited: 'It stores nothing, and gives only what its caller can already fetch.',
  }),
  file: endpoint({
    method: 'GET',
    path: '/downloads/:name',
    summary: 'The file of a signed address, while whoever asked for it may still have it',
    access: 'public',
    query: z.object({ link: z.string() }),
    produces: 'application/octet-stream',
  }),
};

export const downloadExpired = (): Refusal =>
  new Refusal(403, 'download_expired', {
    zh: '下载地址已失效，请返回应用重新下载。',
    en: 'This download address has expired. Go back to the app and download it again.',
  });
