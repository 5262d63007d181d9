import { z } from 'zod';

/** The layout of an evidence pack. docs/paper.md specifies it. */
export const PACK = {
  manifest: 'manifest.json',
  signature: 'manifest.sig',
  events: 'events.json',
  dossier: 'dossier.pdf',
};
export const PACK_PURPOSE = 'evidence pack';

export const manifestSchema = z.object({
  format: z.literal(1),
  organisation: z.object({ id: z.string(), name: z.string() }),
  hazard: z.object({ id: z.string(), number: z.string() }),
  madeBy: z.string(),
  madeAt: z.string(),
  publicKey: z.string(),
  /** The SHA-256 of every other file, by path. */
  files: z.record(z.string(), z.string()),
  /** The SHA-256 of each file that was promised and has not arrived, by its label. */
  missing: z.record(z.string(), z.string()).default({}),
});
export type Manifest = z.output<typeof manifestSchema>;
