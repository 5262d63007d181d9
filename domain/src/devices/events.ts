import { type DetailField, type EventWording, namedBy } from '../audit/wording';
import { STATE_UNKNOWN } from './alarm-words';
import { CLEAR_CAUSE_NAMES, KIND_NAMES, OUTCOME_NAMES, SEVERITY_NAMES, typeName } from './model';
import { type Threshold, thresholdFormula } from './thresholds';

const alarmEvents = {
  raise: { zh: '发出报警：', en: 'raised an alarm on' },
  worsen: { zh: '提高了报警级别：', en: 'raised the severity of an alarm on' },
  rise: { zh: '因读数再度恶化而重新报警：', en: 'alerted again, as readings worsened on' },
  renew: { zh: '再次发出报警：', en: 'alerted again about an alarm on' },
  ease: { zh: '降低了报警级别：', en: 'lowered the severity of an alarm on' },
  reopen: { zh: '重新打开了报警：', en: 'reopened an alarm on' },
  quiet: { zh: '不再收到报警消息，状态不明：', en: 'stopped hearing of an alarm on' },
  resume: { zh: '重新收到报警消息：', en: 'heard again of an alarm on' },
  move: { zh: '变更了报警所在区域或部门：', en: 'moved an alarm on' },
  announce: { zh: '补发了报警通知：', en: 'sent the held-back alert for an alarm on' },
  still: { zh: '保存了报警画面：', en: 'kept a picture of an alarm on' },
  acknowledge: { zh: '确认了报警：', en: 'acknowledged an alarm on' },
  report: { zh: '将报警转为隐患：', en: 'reported a hazard from an alarm on' },
  escalate: { zh: '逐级上报了报警：', en: 'escalated an alarm on' },
  remind: { zh: '再次催办报警：', en: 'sent a reminder about an alarm on' },
  clear: { zh: '解除了报警：', en: 'cleared an alarm on' },
} satisfies EventWording;

/** The same steps as headings on an alarm's own timeline. */
export const ALARM_STEP_NAMES: EventWording = {
  raise: { zh: '发出报警', en: 'Raised' },
  worsen: { zh: '级别提高', en: 'Severity rose' },
  rise: { zh: '处置后再度恶化', en: 'Worse again after it was concluded' },
  renew: { zh: '再次报警', en: 'Alarmed again' },
  ease: { zh: '级别降低', en: 'Severity fell' },
  reopen: { zh: '报警复发', en: 'Reopened' },
  quiet: STATE_UNKNOWN,
  resume: { zh: '恢复上报', en: 'Reported again' },
  move: { zh: '区域或部门变更', en: 'Moved' },
  announce: { zh: '仍未解除，补发通知', en: 'Still active, so alerted' },
  still: { zh: '保存现场画面', en: 'Picture kept' },
  acknowledge: { zh: '确认报警', en: 'Acknowledged' },
  report: { zh: '上报隐患', en: 'Hazard reported' },
  escalate: { zh: '逐级上报', en: 'Escalated' },
  remind: { zh: '催办', en: 'Reminder sent' },
  clear: { zh: '报警解除', en: 'Cleared' },
} satisfies EventWording<keyof typeof alarmEvents>;

export const deviceCatalogue = {
  device: {
    register: { zh: '登记了设备', en: 'registered the device' },
    edit: { zh: '修改了设备', en: 'edited the device' },
    replace_key: { zh: '更换了设备密钥：', en: 'replaced the key of' },
    retire: { zh: '停用了设备', en: 'retired the device' },
    start_maintenance: { zh: '开始检修并暂停通知：', en: 'began maintenance, silencing' },
    end_maintenance: { zh: '结束了检修：', en: 'ended maintenance of' },
  },
  alarm: alarmEvents,
} satisfies Record<string, EventWording>;

export const deviceFields: Record<string, DetailField> = {
  deviceKind: { zh: '设备类型', en: 'Kind of device', show: namedBy(KIND_NAMES) },
  cameraChanged: { zh: '更换了摄像头地址', en: 'Camera address changed' },
  cameraNetworks: { zh: '摄像头网段', en: 'Camera networks' },
  thresholds: {
    zh: '报警阈值',
    en: 'Thresholds',
    show(value, language) {
      const each = value as Threshold;
      const severity = SEVERITY_NAMES[each.severity][language];
      return `${typeName(each.type)[language]} ${thresholdFormula(each)} [${severity}]`;
    },
  },
  staleAfterMinutes: { zh: '读数最长间隔（分钟）', en: 'Longest gap in readings (minutes)' },
  silencedUntil: { zh: '暂停通知至', en: 'Silenced until' },
  silenced: { zh: '检修中，未通知', en: 'Silenced by maintenance' },
  alarmType: {
    zh: '报警类型',
    en: 'Alarm',
    show: (type, language) => typeName(String(type))[language],
  },
  reading: { zh: '最新读数', en: 'Latest reading' },
  peakReading: { zh: '最严重读数', en: 'Worst reading' },
  severity: { zh: '报警级别', en: 'Severity', show: namedBy(SEVERITY_NAMES) },
  alarmCount: { zh: '报警次数', en: 'Times reported' },
  alarmOutcome: { zh: '处理结果', en: 'Outcome', show: namedBy(OUTCOME_NAMES) },
  clearCause: { zh: '解除原因', en: 'Cleared because', show: namedBy(CLEAR_CAUSE_NAMES) },
  linkedHazard: { zh: '关联隐患', en: 'Hazard' },
  othersSilent: { zh: '同时离线的其他设备', en: 'Other devices silent' },
  toldWithOthers: { zh: '与同时离线的设备合并通知', en: 'Alerted as part of an outage' },
  alarmTold: { zh: '已通知', en: 'Alerted' },
};
