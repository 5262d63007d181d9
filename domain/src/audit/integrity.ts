import { z } from 'zod';

import { id, instant } from '../common/fields';
import type { Bilingual } from '../common/language';
import { notACheckpoint } from './refusals';

/** The server's signed statement of how far an organisation's chain had got, to keep elsewhere. */
export const checkpoint = z.object({
  orgId: id,
  /** The seal's place in the chain, and how many events the chain held by then. */
  number: z.int().positive(),
  events: z.int().positive(),
  sealedAt: instant,
  hash: z.hash('sha256'),
  signature: z.base64().max(200),
  publicKey: z.base64().max(200),
});
export type Checkpoint = z.output<typeof checkpoint>;

/** Reads a checkpoint file. */
export function parseCheckpoint(text: string): Checkpoint {
  try {
    return checkpoint.parse(JSON.parse(text));
  } catch {
    throw notACheckpoint();
  }
}

/** Each reads on from the name of the thing that it is about. */
const PROBLEMS = {
  event_changed: { zh: '在封存后被修改。', en: 'was changed after it was sealed.' },
  event_missing: { zh: '已被删除。', en: 'has been deleted.' },
  event_moved: { zh: '的顺序被调换。', en: 'has been moved out of order.' },
  event_unsealed: {
    zh: '不在任何封存之中：它是绕过系统写入的，或其封存已被删除。',
    en: 'is in no seal: it was added from outside, or its seal was deleted.',
  },
  seal_missing: { zh: '已被删除。', en: 'has been deleted.' },
  seal_broken: { zh: '被修改或顺序被调换。', en: 'was changed or moved out of order.' },
  seal_unsigned: {
    zh: '不是由本服务器的密钥签名的：哈希链被重建，或密钥已更换。',
    en: "is not signed by this server's key: the chain was rebuilt, or the key was replaced.",
  },
  checkpoint_invalid: { zh: '的签名无效。', en: 'does not carry a valid signature.' },
  checkpoint_other_key: {
    zh: '由另一把密钥签名：密钥已更换。',
    en: 'was signed by another key: the key has been replaced.',
  },
  checkpoint_ahead: {
    zh: '比现有记录更新：其后的记录已被删除或回滚。',
    en: 'is ahead of the record: the newest events were deleted or rolled back.',
  },
  checkpoint_differs: {
    zh: '与现有记录不符：哈希链已被重建。',
    en: 'does not match the record: the chain was rebuilt.',
  },
  file_missing: { zh: '的证据文件丢失。', en: 'has an evidence file that is missing.' },
  file_changed: { zh: '的证据文件被替换。', en: 'has an evidence file that was changed.' },
  evidence_differs: {
    zh: '所显示的证据与封存的不一致。',
    en: 'shows evidence that is not what was sealed.',
  },
  hazard_missing: { zh: '所上报的隐患已被删除。', en: 'reported a hazard that has been deleted.' },
  hazard_differs: { zh: '与其封存的历史不符。', en: 'disagrees with its sealed history.' },
} satisfies Record<string, Bilingual>;

const THINGS = {
  event: { zh: '记录', en: 'Event' },
  seal: { zh: '封存', en: 'Seal' },
  checkpoint: { zh: '校验点', en: 'Checkpoint' },
  hazard: { zh: '隐患', en: 'Hazard' },
} satisfies Record<string, Bilingual>;

const keysOf = <Key extends string>(names: Record<Key, unknown>): Key[] =>
  Object.keys(names) as Key[];

const finding = z.object({
  problem: z.enum(keysOf(PROBLEMS)),
  thing: z.enum(keysOf(THINGS)),
  /** An event's id, a seal's or checkpoint's number, or a hazard's number. */
  which: z.string(),
  /** What helps to place it: a subject, a time, a file's hash or the fact that differs. */
  clue: z.string().optional(),
});
export type Finding = z.output<typeof finding>;

export function describeFinding({ problem, thing, which, clue }: Finding): Bilingual {
  return {
    zh: `${THINGS[thing].zh} ${which}${clue ? `（${clue}）` : ' '}${PROBLEMS[problem].zh}`,
    en: `${THINGS[thing].en} ${which} ${clue ? `(${clue}) ` : ''}${PROBLEMS[problem].en}`,
  };
}

export const integrityReport = z.object({
  /** The first thing wrong, or null when the record is intact. */
  finding: finding.nullable(),
  /** How many of each were found sound. */
  events: z.number(),
  seals: z.number(),
  files: z.number(),
  hazards: z.number(),
  /** The number of the saved checkpoint that it was compared with. */
  checkpoint: z.number().nullable(),
});
export type IntegrityReport = z.output<typeof integrityReport>;
