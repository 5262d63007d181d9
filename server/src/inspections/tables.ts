import type { TaskState } from '@safety/domain/inspections/model';
import type { Recurrence } from '@safety/domain/inspections/schedule';

declare module '../platform/db/tables' {
  interface Tables {
    taskTemplates: {
      id: string;
      orgId: string;
      assigneeId: string;
      /** Its `TemplateFields`. */
      definition: string;
      /** The first day that no round has been issued for. Null while it is paused or archived. */
      nextPeriod: string | null;
      createdAt: number;
      archivedAt: number | null;
      /** Counts people's edits. The sweep moves only `nextPeriod`. */
      version: number;
    };
    /** Every saved state of a template, since an offline phone may still be walking any of them. */
    taskTemplateVersions: {
      templateId: string;
      version: number;
      assigneeId: string;
      definition: string;
      /** No round of this version can begin earlier. Null if it was saved paused. */
      firstPeriod: string | null;
    };
    tasks: {
      id: string;
      orgId: string;
      templateId: string;
      templateVersion: number;
      title: string;
      departmentId: string;
      areaId: string | null;
      area: string;
      checkPoints: string;
      assigneeId: string;
      formerAssigneeIds: string;
      /** Who held it when it fell overdue. Set only if it was reassigned after that. */
      missedById: string | null;
      recurrence: Recurrence;
      periodStart: string;
      periodEnd: string;
      dueAt: number;
      overdueAt: number;
      /** As of the last sweep. Reads go by `completedAt` and `overdueAt`, which never lag. */
      state: TaskState;
      /** A round is late if this is not before `overdueAt`. */
      completedAt: number | null;
      completedById: string | null;
      results: string;
      run: string | null;
    };
  }
}
