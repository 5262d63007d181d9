import type { z } from 'zod';

import type { Verb } from '../accounts/access';

/**
 * Who may call. A verb needs a membership that grants it; `account` needs only a sign-in;
 * `public` routes check whatever they need themselves (a device key, a signature, a code).
 */
export type Access = Verb | 'account' | 'operator' | 'public';

/** One HTTP route, declared once for the server, the app and OpenAPI. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Under `/api`, with `:name` parameters. */
  path: string;
  summary: string;
  access: Access;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The fields of a multipart form, which come before its part named `file`. */
  upload?: z.ZodObject;
  response?: z.ZodType;
  /** The media type of an answer that is not JSON. */
  produces?: string;
  /** Answers 201. */
  creates?: true;
  /** The answer holds a code, key or token, so it is never stored in the clear. */
  secret?: true;
  /** Why this write leaves no audit event. Without it, such a write is an error. */
  unaudited?: string;
}

export function endpoint<const E extends Endpoint>(declaration: E): E {
  return declaration;
}

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

type Given<S> = S extends z.ZodType ? z.input<S> : undefined;
type Parsed<S> = S extends z.ZodType ? z.output<S> : undefined;

export type ParamsOf<E extends Endpoint> = Record<ParamNames<E['path']>, string>;
export type QueryInput<E extends Endpoint> = Given<E['query']>;
export type BodyInput<E extends Endpoint> = Given<E['body']>;
export type UploadInput<E extends Endpoint> = Given<E['upload']>;
export type QueryOf<E extends Endpoint> = Parsed<E['query']>;
export type BodyOf<E extends Endpoint> = Parsed<E['body']>;
export type AnswerOf<E extends Endpoint> = Parsed<E['response']>;

export function pathTo(target: Endpoint, params: Record<string, string> = {}): string {
  return target.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
}

export interface ErrorAnswer {
  code: string;
  message: string;
  field?: string;
}
