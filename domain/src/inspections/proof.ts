import { z } from 'zod';

import { id, instant } from '../common/fields';
import type { Bilingual, Language } from '../common/language';
import { Refusal } from '../common/refusal';
import { SECOND } from '../common/time';
import { typeName } from '../devices/model';
import { timeWalked } from './run';

export const PROOFS = ['scan', 'signature', 'countersignature'] as const;
export type Proof = (typeof PROOFS)[number];

export const PROOF_NAMES: Record<Proof, Bilingual> = {
  scan: { zh: '现场扫码', en: 'Scan on the spot' },
  signature: { zh: '巡检人签字', en: 'Inspector’s signature' },
  countersignature: { zh: '主管复核签字', en: 'Supervisor’s countersignature' },
};

export const MAX_NOTE_LENGTH = 200;

export const proofs = z.array(z.enum(PROOFS)).max(PROOFS.length);

/** A reason to look twice at a round. It still counts as done. */
export const walkFlag = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('fast'), points: z.number(), seconds: z.number() }),
  z.object({ kind: z.literal('alarm'), alarmId: id, device: z.string(), type: z.string() }),
  z.object({ kind: z.literal('unscanned'), reason: z.string().nullable() }),
  z.object({ kind: z.literal('unsigned') }),
  z.object({ kind: z.literal('no_countersigner') }),
]);
export type WalkFlag = z.output<typeof walkFlag>;

export const FLAG_NAMES: Record<WalkFlag['kind'], Bilingual> = {
  fast: { zh: '用时过短', en: 'Too fast' },
  alarm: { zh: '报警未记录', en: 'Alarm not noted' },
  unscanned: { zh: '未扫码', en: 'Not scanned' },
  unsigned: { zh: '未签字', en: 'Not signed' },
  no_countersigner: { zh: '无人可复核', en: 'Nobody to countersign' },
};

export const countersignature = z.object({
  byId: id,
  byName: z.string(),
  at: instant,
  note: z.string(),
  /** Among the round's `evidence`. */
  signatureId: id,
});
export type Countersignature = z.output<typeof countersignature>;

/** A short list can honestly be ticked at the door, after the room has been looked over. */
const WHOLE_ROUND = { fromPoints: 5, leastEach: 2 * SECOND };
const MARKING = { fromPoints: 10, leastEach: SECOND };

/** Judges the marking too, so that waiting before or after it does not help. */
export function fastFlag(
  run: { startedAt: string; finishedAt: string },
  results: readonly { result: string; markedAt: string }[],
): WalkFlag[] {
  const times = results
    .filter(({ result }) => result === 'ok' || result === 'hazard')
    .map(({ markedAt }) => Date.parse(markedAt));
  const points = times.length;
  const tooFast = [
    { ...WHOLE_ROUND, took: timeWalked(run, results) },
    { ...MARKING, took: Math.max(...times) - Math.min(...times) },
  ].find(({ fromPoints, leastEach, took }) => points >= fromPoints && took < points * leastEach);
  return tooFast ? [{ kind: 'fast', points, seconds: Math.floor(tooFast.took / SECOND) }] : [];
}

export function describeFlag(flag: WalkFlag, language: Language): string {
  switch (flag.kind) {
    case 'fast':
      return {
        zh: `${flag.points} 个检查项只用了 ${flag.seconds} 秒`,
        en: `${flag.points} points were marked in ${flag.seconds} s`,
      }[language];
    case 'alarm': {
      const type = typeName(flag.type)[language];
      return {
        zh: `巡检时“${flag.device}”正在报警（${type}），但未记录隐患`,
        en: `“${flag.device}” was in alarm (${type}), yet no hazard was recorded`,
      }[language];
    }
    case 'unscanned':
      return [{ zh: '未按要求扫码', en: 'The label was not scanned' }[language], flag.reason]
        .filter(Boolean)
        .join(language === 'zh' ? '：' : ': ');
    case 'unsigned':
      return { zh: '未按要求签字', en: 'The inspector did not sign' }[language];
    case 'no_countersigner':
      return {
        zh: '此巡检要求复核，但当时除巡检人外没有其他主管',
        en: 'It needed a countersignature, but the inspector was the only supervisor',
      }[language];
  }
}

export const labelNeeded = (): Refusal =>
  new Refusal(
    422,
    'label_needed',
    {
      zh: '要求扫码时，须选择区域或器材类型，才有标签可扫',
      en: 'To require a scan, choose an area or a type of equipment. A typed place has no label',
    },
    'requires',
  );

export const scanNeeded = (): Refusal =>
  new Refusal(422, 'scan_needed', {
    zh: '此巡检要求现场扫码。请扫码，或说明无法扫码的原因。',
    en: 'This round requires a scan. Scan the label, or say why you could not.',
  });

export const signatureNeeded = (): Refusal =>
  new Refusal(422, 'signature_needed', {
    zh: '此巡检要求巡检人签字。',
    en: 'This round requires the inspector’s signature.',
  });

export const ownWalk = (): Refusal =>
  new Refusal(403, 'own_walk', {
    zh: '不能复核自己的巡检。',
    en: 'Nobody countersigns their own round.',
  });

export const notASupervisor = (): Refusal =>
  new Refusal(403, 'not_a_supervisor', {
    zh: '须由该部门的负责人、安全员、领导或管理员复核。',
    en: 'The department’s head, a safety officer, a leader or an admin must countersign.',
  });

export const nothingToCountersign = (): Refusal =>
  new Refusal(409, 'nothing_to_countersign', {
    zh: '此巡检尚未完成，或无需复核。',
    en: 'This round is not finished, or needs no countersignature.',
  });

export const alreadyCountersigned = (name: string): Refusal =>
  new Refusal(409, 'already_countersigned', {
    zh: `${name} 已复核此巡检。`,
    en: `${name} has already countersigned this round.`,
  });

export const explanationNeeded = (): Refusal =>
  new Refusal(
    422,
    'explanation_needed',
    { zh: '此巡检有疑点，请写明核实情况', en: 'This round is flagged. Say what you found out' },
    'note',
  );
