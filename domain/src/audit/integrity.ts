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

/** Each text continues a sentence that starts with the thing's name. */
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
  history_cut: { zh: '有记录被删除。', en: 'has had an event deleted from its history.' },
  row_differs: { zh: '被绕过系统修改。', en: 'was changed outside the system.' },
  row_missing: { zh: '被绕过系统删除。', en: 'was deleted outside the system.' },
  row_added: { zh: '是绕过系统添加的。', en: 'was added outside the system.' },
  row_was_altered: {
    zh: '曾被绕过系统修改，之后又被改回；其间有人对它作了处理。',
    en: 'was changed outside the system, acted on in that state, and then changed back.',
  },
  journal_missing: { zh: '已被删除。', en: 'has been deleted.' },
  journal_forged: {
    zh: '的变更日志被伪造或修改，或密钥已更换。',
    en: 'has a journal entry that was forged or changed, or the key was replaced.',
  },
} satisfies Record<string, Bilingual>;

const THINGS = {
  event: { zh: '记录', en: 'Event' },
  seal: { zh: '封存', en: 'Seal' },
  checkpoint: { zh: '校验点', en: 'Checkpoint' },
  hazard: { zh: '隐患', en: 'Hazard' },
  round: { zh: '巡检', en: 'Round' },
  alarm: { zh: '报警', en: 'Alarm' },
  journal: { zh: '变更日志', en: 'Journal entry' },
} satisfies Record<string, Bilingual>;

const keysOf = <Key extends string>(names: Record<Key, unknown>): Key[] =>
  Object.keys(names) as Key[];

const bilingual = z.object({ zh: z.string(), en: z.string() });

const difference = z.object({ fact: bilingual, sealed: bilingual, found: bilingual });
export type Difference = z.output<typeof difference>;

const finding = z.object({
  problem: z.enum(keysOf(PROBLEMS)),
  thing: z.enum(keysOf(THINGS)),
  /** An event's id, a seal's, checkpoint's or hazard's number, or a round's or alarm's id. */
  which: z.string(),
  /** What helps to place it: a time, a file's hash or the column that differs. */
  clue: z.string().optional(),
  /** What people call the thing. */
  name: bilingual.optional(),
  difference: difference.optional(),
  /** The screen that shows it. */
  path: z.string().optional(),
});
export type Finding = z.output<typeof finding>;

export function describeFinding(finding: Finding): Bilingual {
  const { problem, thing, which, difference } = finding;
  const name = finding.name ?? {
    zh: `${THINGS[thing].zh} ${which} `,
    en: `${THINGS[thing].en} ${which}`,
  };
  const clue = difference ? undefined : finding.clue;
  const zh = `${clue ? `${name.zh.trim()}（${clue}）` : name.zh}${PROBLEMS[problem].zh}`;
  const sentence = `${name.en} ${clue ? `(${clue}) ` : ''}${PROBLEMS[problem].en}`;
  const en = sentence.charAt(0).toUpperCase() + sentence.slice(1);
  if (!difference) return { zh, en };
  const { fact, sealed, found } = difference;
  return {
    zh: `${zh}${fact.zh}：封存的是“${sealed.zh}”，被改为“${found.zh}”。`,
    en: `${en} ${fact.en}: sealed as “${sealed.en}”, changed to “${found.en}”.`,
  };
}

export const integrityReport = z.object({
  /** The first thing wrong, or null when the record is intact. */
  finding: finding.nullable(),
  /** How many of each passed the check. */
  events: z.number(),
  seals: z.number(),
  files: z.number(),
  hazards: z.number(),
  rounds: z.number(),
  alarms: z.number(),
  alerts: z.number(),
  /** The number of the saved checkpoint that it was compared with. */
  checkpoint: z.number().nullable(),
});
export type IntegrityReport = z.output<typeof integrityReport>;
