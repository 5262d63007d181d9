import { verbatim } from '@safety/domain/common/language';
import type { AssignedExam } from '@safety/domain/exams/api';
import { isWaiting } from '@safety/domain/exams/marking';

import type { ObligationKind } from '../obligations/kind';
import type { Services } from '../organisations/directories';
import { assignedExams } from './results';
import { examView } from './setup';

export function examObligations({
  db,
}: Services): ObligationKind<AssignedExam & { examineeId: string }> {
  return {
    name: 'exam',
    describe: ({ id, title, examineeId }) => ({
      id,
      path: '/exams',
      number: null,
      title: verbatim(title),
      place: null,
      departmentId: null,
      assigneeId: examineeId,
      action: { name: 'sit', label: { zh: '去考试', en: 'Take exam' } },
      urgency: 'normal',
      dueAt: null,
      escalation: null,
    }),
    waitingOn: async (caller) =>
      (await assignedExams(db, caller))
        .filter(isWaiting)
        .map((exam) => ({ ...exam, examineeId: caller.userId })),
    dependencies: [
      {
        label: { zh: '考试', en: 'Exams' },
        async list({ organisation }) {
          const rows = await db
            .selectFrom('exams')
            .selectAll()
            .where((eb) => eb.and({ orgId: organisation.id, archivedAt: null, mode: 'jobType' }))
            .execute();
          return rows
            .map(examView)
            .map(({ title, targetIds }) => ({ name: title, uses: targetIds }));
        },
      },
    ],
  };
}
