import type { StoredResult } from '@safety/domain/checklists/marks';
import type { Point } from '@safety/domain/checklists/point';
import type { TemplateFields } from '@safety/domain/inspections/api';
import type { TaskState } from '@safety/domain/inspections/model';
import type { Countersignature, Proof } from '@safety/domain/inspections/proof';
import type { Assignment, Recurrence } from '@safety/domain/inspections/schedule-fields';
import type { Run, Waiver } from '@safety/domain/inspections/views';

import type { Json } from '../platform/db/json';

declare module '../platform/db/tables' {
  interface Tables {
    taskTemplates: {
      id: string;
      orgId: string;
      assigneeId: string | null;
      definition: Json<TemplateFields>;
      /** The library checklist that its definition names. */
      checklistId: string | null;
      /** The key of the first period that has not been issued. Null while it is paused or over. */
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
      assigneeId: string | null;
      definition: Json<TemplateFields>;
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
      checkPoints: Json<string[]>;
      /** These three are null where lines were typed. */
      points: Json<Point[]> | null;
      checklistId: string | null;
      checklistVersion: number | null;
      assigneeId: string | null;
      /** Null on a round from before crews, which went to a person. */
      assignTo: Assignment | null;
      crewId: string | null;
      equipmentType: string | null;
      formerAssigneeIds: Json<string[]>;
      /** The person or crew that held it when it fell overdue. Set only if it was reassigned after that. */
      missedById: string | null;
      recurrence: Recurrence;
      periodStart: string;
      periodEnd: string;
      /** Null on a round from before windows, which opened with its period. */
      opensAt: number | null;
      remindAt: number | null;
      dueAt: number;
      overdueAt: number;
      /** As of the last sweep. Reads go by `completedAt` and `overdueAt`, which never lag. */
      state: TaskState;
      /** When the sweep next has to look at it. */
      reviewAt: number | null;
      /** A round is late if this is not before `overdueAt`. */
      completedAt: number | null;
      completedById: string | null;
      results: Json<StoredResult[]>;
      run: Json<Run> | null;
      requires: Json<Proof[]> | null;
      /** Set if its run has flags. */
      flaggedAt: number | null;
      /** Set while it awaits its countersignature. */
      countersignDueAt: number | null;
      countersignature: Json<Countersignature> | null;
      teamId: string | null;
      waivedAt: number | null;
      waiver: Json<Waiver> | null;
    };
  }
}
