import { resolve } from 'node:path';

import { z } from 'zod';

export type Environment = Readonly<Record<string, string | undefined>>;

/** A fault in how the server was set up: shown to the operator without a stack trace. */
export class SetupError extends Error {}

export const httpUrl = z.url({ protocol: /^https?$/ });

/** Checks one group of settings. An empty value counts as unset. */
export function readSettings<S extends z.ZodType>(schema: S, env: Environment): z.output<S> {
  const result = schema.safeParse(Object.fromEntries(Object.entries(env).filter(([, v]) => v)));
  if (result.success) return result.data;
  const faults = result.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
  throw new SetupError(`These settings are not valid:\n  ${faults.join('\n  ')}`);
}

export const coreSettings = z.object({
  PORT: z.coerce.number().int().min(0).max(65535).default(8080),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: httpUrl.transform((url) => url.replace(/\/+$/, '')).optional(),
  DATA_DIR: z
    .string()
    .default('data')
    .transform((path) => resolve(path)),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  /** The addresses of reverse proxies whose X-Forwarded-For is believed. */
  TRUST_PROXY: z.string().optional(),
  /** For one account: high enough for a script, low enough to stop a runaway one. */
  REQUESTS_A_MINUTE: z.coerce.number().int().positive().default(300_000),
  /** For one address, behind which a whole shift may be signing in. */
  SIGN_INS_A_MINUTE: z.coerce.number().int().positive().default(3000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type Settings = z.output<typeof coreSettings>;
