import type { Language } from '@safety/domain/common/language';

import { inLanguage } from './words';

const LABELS = {
  facts: ['基本情况', 'Facts'],
  title: ['巡检名称', 'Round'],
  department: ['部门', 'Department'],
  place: ['地点', 'Place'],
  assignee: ['责任人', 'Assigned to'],
  opens: ['可巡检自', 'Opens'],
  due: ['应完成于', 'Due'],
  state: ['状态', 'State'],
  late: ['逾期完成', 'Done late'],
  missedBy: ['未按时巡检', 'Missed by'],
  inspector: ['巡检人', 'Inspector'],
  started: ['开始巡检', 'Started'],
  finished: ['完成巡检', 'Finished'],
  received: ['记录送达', 'Received'],
  scanned: ['现场扫码', 'Label scanned'],
  notScanned: ['未扫码', 'No'],
  clock: ['手机时间存疑', 'The phone clock is in doubt'],
  flags: ['疑点', 'Flags'],
  flagged: ['有疑点', 'Flagged'],
  waiver: ['免检', 'Waived'],
  results: ['检查结果', 'Results'],
  point: ['检查项', 'Check point'],
  result: ['结果', 'Result'],
  time: ['时间', 'Time'],
  limits: ['范围', 'Limits'],
  photos: ['照片', 'Photos'],
  signatures: ['签字', 'Signatures'],
  countersigner: ['复核人', 'Countersigned by'],
  countersignNote: ['复核意见', 'Note of supervisor'],
  awaitingCountersignature: ['待复核', 'Awaiting countersignature'],
  awaitingShort: ['待核', '…'],
  date: ['日期', 'Date'],
  tally: ['本月合计', 'This month'],
  ofThoseDone: ['已巡检的当中', 'Of those walked'],
  notes: ['备注', 'Notes'],
  key: ['图例', 'Key'],
  people: ['人员', 'People'],
  missedMark: ['缺', 'M'],
  waivedMark: ['免', 'W'],
  missed: ['漏检', 'Missed'],
  keyRest: [
    '空白：当日无巡检或尚未到期。数字为读数，红色为有隐患。选项、文字和日期的答案见单次巡检记录。',
    'Blank: no round that day, or not yet due. A number is a reading, in red if it is a hazard. Choices, text and dates are in the record of each round.',
  ],
  headSigns: ['部门负责人（签字）', 'Signature of department head'],
  teamTitle: ['检查名称', 'Inspection'],
  leader: ['组长', 'Leader'],
  members: ['成员', 'Members'],
  totals: ['检查项合计', 'Points checked'],
  cancelReason: ['取消原因', 'Cancelled because'],
  parts: ['分工与完成情况', 'Who checked what'],
  findings: ['发现的隐患', 'Hazards found'],
  rectification: ['整改情况（截至导出时）', 'Rectification (at printing)'],
  number: ['编号', 'Number'],
  unchecked: ['无法检查的项', 'Points that could not be checked'],
  reason: ['原因', 'Reason'],
  conclusion: ['检查结论', 'Conclusion'],
  noConclusion: [
    '组长尚未填写结论，本报告未定稿。',
    'The leader has not concluded. This is a draft.',
  ],
  afterConclusion: ['结论签署之后才送达', 'Received after the conclusion was signed'],
  unsigned: ['未签字', 'Not signed'],
  hasLeft: ['已离开，未签字', 'Left without signing'],
} as const;

type RoundLabels = Record<keyof typeof LABELS, string>;

/** The words that only the papers about rounds print. */
export function roundLabelsIn(language: Language): RoundLabels {
  return inLanguage(LABELS, language);
}
