import { pathTo } from '@safety/domain/common/endpoint';
import { found } from '@safety/domain/common/refusal';
import { taskApi, templateApi } from '@safety/domain/inspections/api';
import { bulkTemplateApi } from '@safety/domain/inspections/bulk';

import { evidenceOf, evidenceView } from '../evidence/attach';
import { sendEvidence } from '../evidence/serve';
import { reportHazard } from '../hazards/report';
import { guardAssignee } from '../organisations/assignee-guards';
import type { Services } from '../organisations/directories';
import type { Database } from '../platform/db/tables';
import { updateEach } from '../platform/db/writes';
import type { Feature } from '../platform/feature';
import { olderThan, pageFrom } from '../platform/http/paging';
import { decide, respond, type Route } from '../platform/http/routes';
import { agendaOf } from './agenda';
import { createTemplates } from './bulk';
import { checklistEditRoute } from './checklist-edit';
import { countersignRoute, whyNotCountersign } from './countersign';
import { reassignRound } from './handover';
import { labelRoutes } from './labels';
import { listRounds } from './list';
import { hazardsOnRoute } from './open-hazards';
import { isSuperseded, loadTemplate, openableTasks, outstanding } from './queries';
import { readingRoutes } from './readings';
import { itemChecksRoute } from './round-items';
import { submitRun } from './runs';
import { createTemplate, editTemplate } from './templates';
import { fieldsOf, taskView, templateView } from './views';
import { waiveRound } from './waivers';
import { loadRoundToWalk, refuseIfSettled } from './walks';

function templateRoutes(db: Database): Route[] {
  return [
    respond(templateApi.list, async ({ caller, query }) => {
      const rows = await db
        .selectFrom('taskTemplates')
        .selectAll()
        .where('orgId', '=', caller.orgId)
        .where('archivedAt', query.archived ? 'is not' : 'is', null)
        .where(olderThan('createdAt', query.cursor))
        .orderBy('createdAt', 'desc')
        .orderBy('id', 'desc')
        .limit(query.limit + 1)
        .execute();
      return pageFrom(
        rows,
        query.limit,
        ({ createdAt, id }) => `${createdAt}.${id}`,
        (row) => templateView(caller.directory, row),
      );
    }),
    respond(templateApi.get, async ({ caller, params: { id } }) => ({
      ...templateView(caller.directory, await loadTemplate(db, caller.orgId, id)),
      ...(await db
        .selectFrom('tasks')
        .select(db.fn.countAll<number>().as('outstanding'))
        .where('templateId', '=', id)
        .where(outstanding)
        .executeTakeFirstOrThrow()),
    })),
    respond(templateApi.openHazards, async ({ caller, params }) => ({
      items: await hazardsOnRoute(db, caller, params.id),
    })),
    decide(templateApi.create, ({ caller, body }) => createTemplate(db, caller, body)),
    decide(bulkTemplateApi.create, ({ caller, body }) => createTemplates(db, caller, body)),
    decide(templateApi.update, ({ caller, params, body }) =>
      editTemplate(db, caller, params.id, body),
    ),
  ];
}

function taskRoutes(services: Services): Route[] {
  const { db } = services;
  return [
    respond(taskApi.agenda, ({ caller }) => agendaOf(db, caller)),
    respond(taskApi.list, ({ caller, query }) => listRounds(db, caller, query)),
    respond(taskApi.get, async ({ caller, params, now }) => {
      const { superseded, ...row } = found(
        await openableTasks(db, caller)
          .selectAll()
          .select((eb) => eb.parens(isSuperseded(db, now)).as('superseded'))
          .where('id', '=', params.id)
          .executeTakeFirst(),
      );
      const task = taskView(caller.directory, row, now);
      const offered = task.state === 'pending' || (task.state === 'overdue' && !superseded);
      const files = task.run ? await evidenceOf(db, caller.orgId, task.id) : [];
      const evidence = files.map((file) =>
        evidenceView(file, pathTo(taskApi.file, { id: task.id, evidenceId: file.id })),
      );
      return { ...task, offered, evidence, canCountersign: !whyNotCountersign(caller, row) };
    }),
    respond(taskApi.file, async ({ caller, params, query, reply }) => {
      const round = openableTasks(db, caller).select('id').where('id', '=', params.id);
      const { id: ownerId } = found(await round.executeTakeFirst());
      const which = { orgId: caller.orgId, ownerId, id: params.evidenceId };
      return sendEvidence(services, reply, which, query.size);
    }),
    countersignRoute(services),
    decide(taskApi.run, ({ caller, params, body }) => submitRun(services, caller, params.id, body)),
    decide(taskApi.report, async ({ caller, params: { id }, body }) => {
      const { stored, template } = await loadRoundToWalk(db, caller, id);
      const { departmentId } = stored ?? fieldsOf(template);
      return reportHazard(services, caller, body, {
        source: 'inspection',
        sourceId: id,
        departmentId,
      });
    }),
    decide(taskApi.reassign, async ({ caller, params, body: { assigneeId }, now }) => {
      const task = found((await loadRoundToWalk(db, caller, params.id)).stored);
      refuseIfSettled(caller, task);
      const { directory } = caller;
      const guard = guardAssignee(caller, assigneeId);
      const { writes, reassigned } = reassignRound(directory, caller, task, assigneeId);
      return {
        writes: assigneeId === task.assigneeId ? [] : [guard, ...writes],
        answer: taskView(directory, reassigned, now),
      };
    }),
    decide(taskApi.waive, async ({ caller, params, body, now }) => {
      const task = found((await loadRoundToWalk(db, caller, params.id)).stored);
      refuseIfSettled(caller, task);
      const { writes, waived } = waiveRound(caller, task, body.reason);
      return { writes, answer: taskView(caller.directory, waived, now) };
    }),
  ];
}

export function inspectionsFeature(services: Services): Feature {
  return {
    routes: [
      ...templateRoutes(services.db),
      ...taskRoutes(services),
      ...readingRoutes(services.db),
      checklistEditRoute(services.db),
      ...labelRoutes(services),
      itemChecksRoute(services.db),
    ],
    // Rounds that a fast clock marked overdue go back to pending, so that they alert at the true
    // time.
    async resetFutureTimes(now) {
      const early = await services.db
        .selectFrom('tasks')
        .select('id')
        .where('state', '=', 'overdue')
        .where('overdueAt', '>', now)
        .execute();
      const pending = { state: 'pending', reviewAt: now } as const;
      await services.commit(updateEach('tasks', early, pending, { state: 'overdue' }));
    },
  };
}
