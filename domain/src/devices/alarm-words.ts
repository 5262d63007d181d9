import type { Bilingual } from '../common/language';
import { type Direction, formatValue, typeName } from './model';

interface AlarmValues {
  type: string;
  direction: Direction;
  firstValue: number | null;
  value: number | null;
  peak: number | null;
  unit: string | null;
}

const PEAK_NAMES: Record<Direction, Bilingual> = {
  above: { zh: '峰值', en: 'peak' },
  below: { zh: '最低', en: 'lowest' },
};

export const STATE_UNKNOWN: Bilingual = {
  zh: '设备不再上报，状态不明',
  en: 'No longer reported: state unknown',
};

/** `Gas 32 %LEL`, or `Gas peak 90 %LEL` once the latest value is not the worst. */
export function alarmTitle({ type, direction, value, peak, unit }: AlarmValues): Bilingual {
  const name = typeName(type);
  if (peak === null) return name;
  const amount = formatValue(peak, unit);
  if (peak === value) return { zh: `${name.zh} ${amount}`, en: `${name.en} ${amount}` };
  const { zh, en } = PEAK_NAMES[direction];
  return { zh: `${name.zh} ${zh} ${amount}`, en: `${name.en} ${en} ${amount}` };
}

/** `Gas peak 90 %LEL at 09:02, first 30, latest 26`, or the title while all three are the same. */
export function alarmCourse(alarm: AlarmValues, peakTime: string): Bilingual {
  const { type, direction, firstValue, value, peak, unit } = alarm;
  if (peak === null || value === null || (peak === value && peak === firstValue)) {
    return alarmTitle(alarm);
  }
  const [name, worst] = [typeName(type), PEAK_NAMES[direction]];
  const amount = formatValue(peak, unit);
  const first = firstValue === null ? null : formatValue(firstValue, null);
  const latest = formatValue(value, null);
  return {
    zh: [
      `${name.zh} ${worst.zh} ${amount}（${peakTime}）`,
      first && `首次 ${first}`,
      `最新 ${latest}`,
    ]
      .filter(Boolean)
      .join('，'),
    en: [
      `${name.en} ${worst.en} ${amount} at ${peakTime}`,
      first && `first ${first}`,
      `latest ${latest}`,
    ]
      .filter(Boolean)
      .join(', '),
  };
}
