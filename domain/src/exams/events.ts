import { type DetailField, type EventWording, namedBy } from '../audit/wording';
import { QUESTION_TYPE_NAMES } from './question';

export const examCatalogue = {
  question: {
    create: { zh: '添加了试题', en: 'added the question' },
    update: { zh: '修改了试题', en: 'edited the question' },
    archive: { zh: '归档了试题', en: 'archived the question' },
    restore: { zh: '恢复了试题', en: 'restored the question' },
  },
  exam: {
    create: { zh: '设置了考试', en: 'set up the exam' },
    update: { zh: '修改了考试', en: 'edited the exam' },
    archive: { zh: '归档了考试', en: 'archived the exam' },
    restore: { zh: '恢复了考试', en: 'restored the exam' },
    start: { zh: '开始了考试', en: 'started the exam' },
    submit: { zh: '提交了考试', en: 'submitted the exam' },
    expire: { zh: '到时自动交卷：', en: 'marked, when time ran out, the exam' },
    allow_retake: { zh: '允许补考：', en: 'allowed a retake of' },
  },
} satisfies Record<string, EventWording>;

/** Examinees may read the log, so no event holds options, a key or anyone's answers. */
export const examFields: Record<string, DetailField> = {
  question: { zh: '题干', en: 'Question' },
  questionType: { zh: '题型', en: 'Question type', show: namedBy(QUESTION_TYPE_NAMES) },
  keyChanged: { zh: '选项或答案有改动', en: 'Options or key changed' },
  examinees: { zh: '应考人员', en: 'Examinees' },
  examinee: { zh: '考生', en: 'Examinee' },
  questionCount: { zh: '题数', en: 'Questions' },
  passMark: { zh: '合格分', en: 'Pass mark' },
  score: { zh: '得分', en: 'Score' },
  passed: { zh: '合格', en: 'Passed' },
};
