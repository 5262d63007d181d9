import { resolve } from 'node:path';

import { z } from 'zod';

export type Environment = Readonly<Record<string, string | undefined>>;

export const MEGABYTE = 2 ** 20;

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

const baseUrl = httpUrl.transform((url) => url.replace(/\/+$/, ''));

const eachSetting = z.object({
  PORT: z.coerce.number().int().min(0).max(65535).default(8080),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: baseUrl.optional(),
  /** Where the installation's other processes reach this one. */
  PEER_URL: baseUrl.optional(),
  DATA_DIR: z
    .string()
    .default('data')
    .transform((path) => resolve(path)),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  S3_BUCKET_URL: baseUrl
    .refine(
      (url) => /^https?:\/\/[^/@?#]+(\/[\w.-]+)?$/.test(url),
      'must be a bucket and no more, such as https://store.example.com/safety',
    )
    .optional(),
  S3_ACCESS_KEY_ID: z.string().default(''),
  S3_SECRET_ACCESS_KEY: z.string().default(''),
  /** What stores with no regions of their own expect in a signature. */
  S3_REGION: z.string().default('us-east-1'),
  S3_CACHE_MB: z.coerce.number().positive().default(2048),
  /** Free space at which the operator is alerted, and at which videos and exports are refused. */
  DISK_WARNING_MB: z.coerce.number().min(0).default(5120),
  DISK_FLOOR_MB: z.coerce.number().min(0).default(1024),
  /** For one person: forty of the longest videos, or thousands of photos. */
  UPLOAD_MB_A_DAY: z.coerce.number().positive().default(2048),
  BACKUP_DIR: z
    .string()
    .transform((path) => resolve(path))
    .optional(),
  BACKUPS_KEPT: z.coerce.number().int().min(0).default(7),
  /** The addresses of reverse proxies whose X-Forwarded-For is believed. */
  TRUST_PROXY: z.string().optional(),
  /** For one account: high enough for a script, low enough to stop a runaway one. */
  REQUESTS_A_MINUTE: z.coerce.number().int().positive().default(300_000),
  /** For one address, behind which a whole shift may be signing in. */
  SIGN_INS_A_MINUTE: z.coerce.number().int().positive().default(3000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

const BUCKET_SETTINGS = ['S3_BUCKET_URL', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'] as const;

export const coreSettings = eachSetting.superRefine((settings, context) => {
  const given = BUCKET_SETTINGS.find((name) => settings[name]);
  for (const name of BUCKET_SETTINGS.filter((each) => given && !settings[each])) {
    context.addIssue({ code: 'custom', path: [name], message: `is needed with ${given}` });
  }
});

export type Settings = z.output<typeof coreSettings>;
