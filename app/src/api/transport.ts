import type { Endpoint, ErrorAnswer } from '@safety/domain/common/endpoint';
import { SECOND } from '@safety/domain/common/time';
import { type AxiosResponse, create, isAxiosError } from 'axios';

import { currentLanguage, i18n } from '@/lib/i18n';
import { noteServerTime } from '@/lib/time/clock';

import { ApiError, isTransient } from './errors';

const SILENCE_LIMIT = 15 * SECOND;
const BACKOFF = [0.5 * SECOND, 1.5 * SECOND];

const http = create({ validateStatus: null, paramsSerializer: { indexes: null } });

export interface HttpRequest {
  method: Endpoint['method'];
  /** Under `/api`. */
  path: string;
  query?: object;
  body?: unknown;
  headers?: Record<string, string | undefined>;
  /** The answer is a file rather than JSON. */
  binary?: boolean;
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

const notOurServer = (): ApiError => new ApiError(0, 'offline', i18n.t('errors:notOurServer'));

function failureOf({ status, data, headers }: AxiosResponse, binary?: boolean): ApiError {
  const isJson = String(headers['content-type']).includes('json');
  const answer: Partial<ErrorAnswer> | null =
    isJson && binary ? JSON.parse(new TextDecoder().decode(data)) : data;
  if (answer?.code && answer.message) {
    return new ApiError(status, answer.code, answer.message, answer.field);
  }
  // A proxy's own limit. Trying again would hold up the Outbox for ever.
  if (status === 413) return new ApiError(status, 'file_too_large', i18n.t('outbox:tooLarge'));
  return status >= 500 ? new ApiError(status, 'server', i18n.t('errors:server')) : notOurServer();
}

/** One try. It is cut after 15 s of silence, however long a moving transfer takes. */
export async function exchange(server: string, request: HttpRequest): Promise<AxiosResponse> {
  const { method, path, binary, signal, onProgress } = request;
  const cutter = new AbortController();
  const cut = (): void => cutter.abort();
  let timer = setTimeout(cut, SILENCE_LIMIT);
  const heard = (): void => {
    clearTimeout(timer);
    if (!cutter.signal.aborted) timer = setTimeout(cut, SILENCE_LIMIT);
  };
  if (signal?.aborted) cut();
  signal?.addEventListener('abort', cut);

  try {
    const response = await http.request({
      method,
      url: `${server}/api${path}`,
      params: request.query,
      data: request.body,
      headers: {
        'Accept-Language': currentLanguage(),
        // Axios would label an empty POST, and React Native's multipart form, as URL-encoded.
        ...(request.body === undefined ? { 'Content-Type': false } : {}),
        ...(request.body instanceof FormData ? { 'Content-Type': 'multipart/form-data' } : {}),
        ...request.headers,
      },
      responseType: binary ? 'arraybuffer' : undefined,
      signal: cutter.signal,
      onDownloadProgress: heard,
      onUploadProgress: ({ progress }) => {
        heard();
        if (progress !== undefined) onProgress?.(progress);
      },
    });
    // A file may come from the browser's cache, with the time at which it was first fetched.
    if (!binary) noteServerTime(Number(response.headers['x-server-time']));
    if (response.status >= 300) throw failureOf(response, binary);
    // A Wi-Fi sign-in page answers 200 to anything.
    if (!binary && typeof response.data !== 'object') throw notOurServer();
    return response;
  } catch (error) {
    if (signal?.aborted || !isAxiosError(error)) throw error;
    throw new ApiError(0, 'offline', i18n.t('errors:offline'));
  } finally {
    signal?.removeEventListener('abort', cut);
    clearTimeout(timer);
    cut();
  }
}

/** Tries again, with backoff, after a network fault or a 5xx. */
export async function withRetries<T>(attempt: () => Promise<T>): Promise<T> {
  for (const pause of BACKOFF) {
    try {
      return await attempt();
    } catch (error) {
      if (!isTransient(error)) throw error;
      await new Promise((resume) => setTimeout(resume, pause * (0.75 + Math.random() / 2)));
    }
  }
  return attempt();
}
