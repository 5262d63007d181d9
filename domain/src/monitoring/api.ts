import { z } from 'zod';

import { endpoint } from '../common/endpoint';
import { instant } from '../common/fields';
import { PROBLEM_KINDS } from './problems';

const backupStatus = z.object({
  /** How many daily backups are kept. None is taken when it is 0. */
  kept: z.number(),
  folder: z.string(),
  onAnotherDisk: z.boolean(),
  last: z
    .object({
      at: instant,
      /** False when the evidence was left in its bucket. */
      hasEvidence: z.boolean(),
      /** Files that the record names, and that were already missing or changed. */
      damaged: z.number(),
    })
    .nullable(),
  failure: z.string().nullable(),
});
export type BackupStatus = z.output<typeof backupStatus>;

const serverStatus = z.object({
  version: z.string(),
  freeBytes: z.number(),
  problems: z.array(z.object({ kind: z.enum(PROBLEM_KINDS), detail: z.string() })),
  backup: backupStatus,
});
export type ServerStatus = z.output<typeof serverStatus>;

export const monitoringApi = {
  health: endpoint({
    method: 'GET',
    path: '/health',
    summary: 'What is wrong with the server. Answers 200 while it can write to its database',
    access: 'public',
    response: z.object({
      status: z.enum(['ok', 'degraded', 'failing']),
      version: z.string(),
      problems: z.array(z.enum(PROBLEM_KINDS)),
    }),
  }),
  status: endpoint({
    method: 'GET',
    path: '/server-status',
    summary: "The server's problems in detail, its free space and its last good backup",
    access: 'operator',
    response: serverStatus,
  }),
  metrics: endpoint({
    method: 'GET',
    path: '/metrics',
    summary: 'Prometheus metrics, for the bearer of METRICS_TOKEN',
    access: 'public',
    produces: 'text/plain',
  }),
};
