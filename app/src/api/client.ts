import {
  type AnswerOf,
  type BodyInput,
  type Endpoint,
  type ParamsOf,
  pathTo,
  type QueryInput,
  type UploadInput,
} from '@safety/domain/common/endpoint';
import type { AxiosResponse } from 'axios';

import { newId } from '@/lib/runtime/ids';

import { hasCode } from './errors';
import { renew, tokensOf } from './sign-in';
import { exchange, type HttpRequest, withRetries } from './transport';

/** Who requests are sent as. A request keeps the caller that it began with. */
interface Caller {
  server: string;
  signInId: string | null;
  orgId: string | null;
  onSignInEnded: () => Promise<void>;
  onMembershipLost: () => void;
}

let currentCaller: () => Caller;

/** This layer may not import the session store, so the store registers itself here. */
export function identifyCallerWith(source: () => Caller): void {
  currentCaller = source;
}

async function exchangeAs(caller: Caller, request: HttpRequest): Promise<AxiosResponse> {
  const present = (token: string): Promise<AxiosResponse> =>
    exchange(caller.server, {
      ...request,
      headers: { ...request.headers, Authorization: `Bearer ${token}` },
    });
  const signIn = await tokensOf(caller.signInId);
  try {
    return await present(signIn.token);
  } catch (error) {
    if (!hasCode(error, 'unauthenticated')) throw error;
    return present((await renew(caller.server, signIn)).token);
  }
}

async function send(
  access: Endpoint['access'],
  request: HttpRequest,
  idempotencyKey?: string,
): Promise<AxiosResponse> {
  const caller = currentCaller();
  const inOrganisation = access !== 'public' && access !== 'account';
  const headers = {
    'Idempotency-Key': request.method === 'GET' ? undefined : (idempotencyKey ?? newId()),
    'X-Org-Id': (inOrganisation && caller.orgId) || undefined,
  };
  const whole = { ...request, headers };
  try {
    return await withRetries(() =>
      access === 'public' ? exchange(caller.server, whole) : exchangeAs(caller, whole),
    );
  } catch (error) {
    if (hasCode(error, 'refresh_refused')) await caller.onSignInEnded();
    if (hasCode(error, 'not_a_member')) caller.onMembershipLost();
    throw error;
  }
}

/** `params` is required exactly when the path has some. */
export type Target<E extends Endpoint> = { query?: QueryInput<E> } & ([keyof ParamsOf<E>] extends [
  never,
]
  ? { params?: undefined }
  : { params: ParamsOf<E> });

/** Other programs may leave an edit's version out. The app may not: see `useEditForm`. */
type Versioned<Body> =
  Required<Body> extends { version: number } ? Body & { version: number | undefined } : Body;

export type Input<E extends Endpoint> = Target<E> &
  (E extends { body: object } ? { body: Versioned<BodyInput<E>> } : { body?: undefined });

/** An argument list whose one member may be left out when nothing in it is required. */
export type OptionsArgument<T> = object extends T ? [options?: T] : [options: T];

interface Delivery {
  /** Pass one to make separate calls count as the same write. Retries always do. */
  idempotencyKey?: string;
  signal?: AbortSignal;
}

/** The input of any endpoint, without its types. */
export interface LooseInput extends Delivery {
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
}

export async function callLoosely<E extends Endpoint>(
  endpoint: E,
  { params, idempotencyKey, ...rest }: LooseInput & Pick<HttpRequest, 'onProgress'> = {},
): Promise<AnswerOf<E>> {
  const request = { ...rest, method: endpoint.method, path: pathTo(endpoint, params) };
  return (await send(endpoint.access, request, idempotencyKey)).data;
}

export function call<E extends Endpoint>(
  endpoint: E,
  ...[options]: OptionsArgument<Input<E> & Delivery>
): Promise<AnswerOf<E>> {
  return callLoosely(endpoint, options as LooseInput | undefined);
}

/** A Blob in a browser. On a phone the native layer streams the file from its `uri`. */
type UploadFile = Blob | { uri: string; name: string; type: string };

interface Upload<E extends Endpoint> extends Delivery {
  fields: UploadInput<E>;
  file: UploadFile;
  onProgress?: (fraction: number) => void;
}

export function upload<E extends Endpoint>(
  endpoint: E,
  { fields, file, ...rest }: Upload<E> & Target<E>,
): Promise<AnswerOf<E>> {
  const body = new FormData();
  for (const [name, value] of Object.entries(fields ?? {})) {
    if (value !== undefined) body.append(name, String(value));
  }
  body.append('file', file as Blob);
  return callLoosely(endpoint, { ...(rest as LooseInput), body });
}

export function addressOf(path: string): string {
  return currentCaller().server + path;
}

/** Fetches a file to show, by a path under `/api` that an answer gave. To keep one, `saveFile`. */
export async function download(
  path: string,
  { query, signal }: Pick<LooseInput, 'query' | 'signal'> = {},
): Promise<{ bytes: ArrayBuffer; type: string }> {
  const { data, headers } = await send('member', {
    method: 'GET',
    path,
    query,
    signal,
    binary: true,
  });
  return { bytes: data, type: String(headers['content-type']) };
}
