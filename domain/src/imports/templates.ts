import type { Language } from '../common/language';
import type { ImportKind } from './api';

/** A header and examples, which import as they stand, given the area that they name. */
export const TEMPLATES: Record<ImportKind, Record<Language, string[][]>> = {
  staff: {
    zh: [
      ['姓名', '手机号', '邮箱', '部门', '工种', '角色'],
      ['示例（请替换）', '13800138000', '', '生产部/一车间', '焊工、电工', '员工'],
    ],
    en: [
      ['Name', 'Phone', 'E-mail', 'Department', 'Job types', 'Roles'],
      ['Example (replace)', '13800138000', '', 'Production/Line 1', 'Welder, Fitter', 'Worker'],
    ],
  },
  // prettier-ignore
  checklists: {
    zh: [
      ['检查项目', '检查内容', '检查标准', '依据', '计量单位', '下限', '上限', '合格选项', '不合格选项', '须拍照', '可不涉及'],
      ['环境', '挡鼠板完好', '高度不低于 40 厘米', '厂规 4.1', '', '', '', '', '', '是'],
      ['', '室内温度', '', '厂规 4.2', '℃', '', '35'],
      ['消防', '灭火器压力表指针', '', '', '', '', '', '绿区', '红区、黄区', '', '是'],
    ],
    en: [
      ['Section', 'Check point', 'Standard', 'Basis', 'Unit', 'Minimum', 'Maximum', 'Passing options', 'Failing options', 'Photo required', 'May not apply'],
      ['Room', 'Rodent boards are sound', 'At least 40 cm high', 'Rule 4.1', '', '', '', '', '', 'Yes'],
      ['', 'Room temperature', '', 'Rule 4.2', '℃', '', '35'],
      ['Fire', 'Extinguisher gauge', '', '', '', '', '', 'Green', 'Red, Yellow', '', 'Yes'],
    ],
  },
  // prettier-ignore
  equipment: {
    zh: [
      ['编号', '类型', '规格型号', '区域', '位置', '保管人', '下次检验日期', '报废日期', '状态'],
      ['MHQ-001', '灭火器', 'MFZ/ABC4', '一车间', '东门内侧', '', '2030-06-01', '2035-06-01', '在用'],
    ],
    en: [
      ['Code', 'Type', 'Model', 'Area', 'Position', 'Keeper', 'Next inspection', 'Scrap date', 'Status'],
      ['FE-001', 'Extinguisher', 'ABC 4 kg', 'Line 1', 'East door', '', '2030-06-01', '2035-06-01', 'In use'],
    ],
  },
  questions: {
    zh: [
      ['题型', '题目', '选项A', '选项B', '选项C', '选项D', '答案', '工种'],
      ['单选题', '火警电话是（）。', '110', '119', '120', '122', 'B', ''],
      ['多选题', '燃烧的必要条件有（）。', '可燃物', '助燃物', '点火源', '水', 'ABC', '焊工'],
      ['判断题', '疏散通道内可以临时堆放货物。', '', '', '', '', '错', ''],
    ],
    en: [
      ['Type', 'Question', 'Option A', 'Option B', 'Option C', 'Option D', 'Answer', 'Job types'],
      ['Single choice', 'Which number reports a fire?', '110', '119', '120', '122', 'B', ''],
      ['Multiple choice', 'What does fire need?', 'Fuel', 'Air', 'Heat', 'Water', 'ABC', 'Welder'],
      ['True or false', 'Goods may stand in an escape route.', '', '', '', '', 'False', ''],
    ],
  },
};
