import type { Language } from '@safety/domain/common/language';

const LABELS = {
  number: ['编号', 'Number'],
  found: ['排查日期', 'Date found'],
  received: ['上报时间', 'Report received'],
  source: ['隐患来源', 'Source'],
  reporter: ['排查人', 'Reporter'],
  department: ['责任部门', 'Department'],
  location: ['隐患部位', 'Location'],
  description: ['隐患描述', 'Description'],
  category: ['类别', 'Category'],
  level: ['等级', 'Level'],
  rectifier: ['整改责任人', 'Rectifier'],
  deadline: ['整改期限', 'Deadline'],
  originalDeadline: ['原定期限', 'Original deadline'],
  defaultDeadline: ['默认期限', 'Default deadline'],
  missedDeadlines: ['曾逾期的期限', 'Missed deadlines'],
  deadlineSetter: ['期限调整人', 'Deadline set by'],
  totalCost: ['整改资金合计', 'Total cost'],
  attemptCost: ['本次费用', 'Cost of this attempt'],
  cost: ['整改资金（元）', 'Cost (yuan)'],
  completed: ['完成日期', 'Completed'],
  acceptor: ['验收人', 'Acceptor'],
  accepted: ['验收日期', 'Date of verdict'],
  result: ['验收结果', 'Result'],
  state: ['状态', 'State'],
  position: ['坐标', 'Position'],
  facts: ['基本情况', 'Facts'],
  plan: ['原因与措施', 'Cause and measures'],
  instructions: ['整改要求', 'Instructions'],
  standardInstructions: [
    '请在整改期限内消除上述隐患，拍照提交验收。',
    'Remove the hazard by the deadline, then submit photos for acceptance.',
  ],
  instructor: ['要求提出人', 'Instructions by'],
  issuer: ['签发人', 'Issued by'],
  issued: ['签发日期', 'Date issued'],
  issuerSigns: ['签发人（签字）', 'Signature of issuer'],
  recipientSigns: ['接收人（签字）', 'Signature of recipient'],
  signature: ['验收人签字', 'Signature of acceptor'],
  date: ['日期', 'Date'],
  before: ['整改前', 'Before'],
  after: ['整改后', 'After'],
  attempt: ['整改记录', 'Rectification'],
  work: ['整改情况', 'Work done'],
  verdict: ['验收结论', 'Verdict'],
  opinion: ['验收意见', 'Opinion'],
  video: ['视频', 'Video'],
  unreadable: ['图片无法显示', 'Cannot be shown'],
  notReceived: ['未收到', 'Not received'],
  missingFiles: ['未收到的证据', 'Files not received'],
  method: ['整改方式', 'How it was handled'],
  onTheSpot: ['即查即改', 'Fixed on the spot'],
  alerts: ['通知记录', 'Who was alerted'],
  standsInFor: ['代', 'standing in for'],
  opened: ['已查看', 'Opened'],
  timeline: ['处理过程', 'Timeline'],
  hashes: ['文件校验值（SHA-256）', 'File hashes (SHA-256)'],
  key: ['签名密钥指纹', 'Signing key'],
  time: ['时间', 'Time'],
  kind: ['类型', 'Kind'],
  actor: ['操作人', 'Person'],
  event: ['事件', 'Event'],
  details: ['详情', 'Details'],
  registrar: ['登记人', 'Registered by'],
  progress: ['整改进展', 'Progress'],
  dismissal: ['撤销理由', 'Why it was dismissed'],
  lateness: ['是否按期', 'On time'],
  missedOrder: ['未在责令期限内完成验收', 'Not accepted by the ordered deadline'],
  chiefSigns: ['主要负责人（签字）', 'Director’s signature'],
  stamp: ['单位（盖章）', 'Organisation’s stamp'],
  total: ['合计', 'Total'],
  receivedOn: ['上报日期', 'Date received'],
  directorSigns: [
    '主要负责人（签字）：____________________    日期：______________',
    'Director’s signature: ____________________    Date: ______________',
  ],
} as const;

export type Labels = Record<keyof typeof LABELS, string>;

export function inLanguage<Key extends string>(
  labels: Record<Key, readonly [zh: string, en: string]>,
  language: Language,
): Record<Key, string> {
  const entries = Object.entries<readonly [string, string]>(labels);
  return Object.fromEntries(
    entries.map(([key, [zh, en]]) => [key, { zh, en }[language]]),
  ) as Record<Key, string>;
}

/** The words that are only ever printed. */
export function labelsIn(language: Language): Labels {
  return inLanguage(LABELS, language);
}

/** A hazard's facts for the regulator. Their labels are the audit record's. */
export const REGULATORY_FIELDS = [
  'documentNumber',
  'orderedDeadline',
  'clause',
  'regulatorToldOn',
  'congressToldOn',
] as const;
