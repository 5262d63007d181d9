import { createHash } from 'node:crypto';

import { accountApi, type Tokens } from '@safety/domain/accounts/api';
import {
  type AnswerOf,
  type BodyInput,
  type Endpoint,
  type ErrorAnswer,
  pathTo,
  type QueryInput,
} from '@safety/domain/common/endpoint';
import { evidenceApi, type MediaKind } from '@safety/domain/evidence/api';

export interface Request<E extends Endpoint = Endpoint> {
  params?: Record<string, string>;
  query?: QueryInput<E>;
  body?: BodyInput<E>;
  /** The fields and file of a multipart upload. */
  form?: { fields?: Record<string, string | undefined>; file: Buffer; name?: string };
  headers?: Record<string, string>;
}

export class ApiRefusal extends Error {
  readonly code: string;
  readonly field?: string;

  constructor(
    readonly status: number,
    { code, message, field }: ErrorAnswer,
  ) {
    super(message);
    this.code = code;
    this.field = field;
  }
}

/** The API as an outside program sees it: for the demo, the simulator, tests and benchmarks. */
export interface ApiClient {
  tokens: Tokens | null;
  orgId?: string;
  /** The response as it came, whatever its status. */
  send<E extends Endpoint>(endpoint: E, request?: Request<E>): Promise<Response>;
  /** The answer, checked against its schema. Throws an ApiRefusal for any other status. */
  call<E extends Endpoint>(endpoint: E, request?: Request<E>): Promise<AnswerOf<E>>;
  /** Uploads evidence and returns its key. */
  upload(
    kind: MediaKind,
    file: Buffer,
    fields: { takenAt: string } & Record<string, string>,
  ): Promise<string>;
}

function formOf({ fields = {}, file, name = 'file' }: NonNullable<Request['form']>): FormData {
  const form = new FormData();
  for (const [key, value] of Object.entries(fields)) if (value !== undefined) form.set(key, value);
  form.set('file', new Blob([file]), name);
  return form;
}

export function apiClient(serverUrl: string, tokens: Tokens | null = null): ApiClient {
  function sendOnce(endpoint: Endpoint, request: Request): Promise<Response> {
    const { params, query = {}, body, form, headers } = request;
    const url = new URL(`${serverUrl}/api${pathTo(endpoint, params)}`);
    for (const [key, value] of Object.entries(query as object)) {
      if (value !== undefined) url.searchParams.set(key, String(value));
    }
    return fetch(url, {
      method: endpoint.method,
      headers: {
        'accept-language': 'en',
        ...(client.tokens && { authorization: `Bearer ${client.tokens.token}` }),
        ...(client.orgId && { 'x-org-id': client.orgId }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: form ? formOf(form) : JSON.stringify(body),
    });
  }

  const client: ApiClient = {
    tokens,
    async send(endpoint, request = {}) {
      const response = await sendOnce(endpoint, request as Request);
      if (response.status !== 401 || !client.tokens || endpoint.access === 'public')
        return response;
      const refresh = await sendOnce(accountApi.refresh, {
        body: client.tokens,
      } as unknown as Request);
      if (!refresh.ok) return response;
      client.tokens = (await refresh.json()) as Tokens;
      return sendOnce(endpoint, request as Request);
    },
    async call<E extends Endpoint>(endpoint: E, request?: Request<E>) {
      const response = await client.send(endpoint, request);
      const answer: unknown = await response.json();
      if (!response.ok) throw new ApiRefusal(response.status, answer as ErrorAnswer);
      endpoint.response?.parse(answer);
      return answer as AnswerOf<E>;
    },
    async upload(kind, file, fields) {
      const sha256 = createHash('sha256').update(file).digest('hex');
      const form = { fields: { kind, sha256, ...fields }, file };
      return (await client.call(evidenceApi.upload, { form })).key;
    },
  };
  return client;
}
