import { randomUUID } from 'node:crypto';

import { can } from '@safety/domain/accounts/access';
import type { AuditFilter } from '@safety/domain/audit/api';
import {
  type ExportJob,
  type ExportKind,
  exportNotReady,
  type ExportRequest,
  MOST_ROWS,
  paperApi,
  paperNotDue,
  papersOf,
  tooManyExports,
  tooManyRows,
} from '@safety/domain/audit/paper-api';
import { PAPER_NAMES } from '@safety/domain/audit/paper-events';
import { found } from '@safety/domain/common/refusal';
import { dayOf } from '@safety/domain/common/time';
import { officerNeeded } from '@safety/domain/hazards/follow-up-refusals';
import { departmentName } from '@safety/domain/organisations/directory';

import { loadHazard } from '../../hazards/access';
import { filteredHazards } from '../../hazards/filters';
import { aboutHazard, hazardDetail } from '../../hazards/views';
import type { Services } from '../../organisations/directories';
import { fromJson, toJson } from '../../platform/db/json';
import type { Database } from '../../platform/db/tables';
import { insert } from '../../platform/db/writes';
import { type Audited, emit } from '../../platform/events';
import type { Feature } from '../../platform/feature';
import type { Caller } from '../../platform/http/caller';
import { decide, respond } from '../../platform/http/routes';
import { exportWorkers, fileOf, type Job } from './jobs';
import { roundSubject } from './round-subject';

const MOST_UNFINISHED = 3;

const PDF = { extension: 'pdf', type: 'application/pdf' };
const XLSX = {
  extension: 'xlsx',
  type: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};
const FORMATS: Record<ExportKind, typeof PDF> = {
  dossier: PDF,
  notice: PDF,
  acceptance: PDF,
  round: PDF,
  month: PDF,
  team: PDF,
  reply: PDF,
  pack: { extension: 'zip', type: 'application/zip' },
  ledger: XLSX,
  events: XLSX,
  hazards: XLSX,
  rounds: XLSX,
  alarms: XLSX,
  equipment: XLSX,
  people: XLSX,
  statistics: XLSX,
};

/** `tag` ends the file's name, and is never text that a user typed. */
type Subject = Pick<Audited, 'subject' | 'departmentId' | 'areaId' | 'detail'> & {
  tag: string;
};

/** Refuses at once whatever can be refused without making the file. */
async function subjectFor(db: Database, caller: Caller, request: ExportRequest): Promise<Subject> {
  if (request.kind === 'statistics') {
    const tag = request.quarter ? `${request.year}-Q${request.quarter}` : String(request.year);
    return { tag, subject: tag };
  }
  if (!('filter' in request) && !('hazardId' in request)) return roundSubject(db, caller, request);
  if ('hazardId' in request) {
    const row = await loadHazard(db, caller, request.hazardId);
    if (!papersOf(await hazardDetail(db, caller, row, [])).includes(request.kind))
      throw paperNotDue();
    // A head may not see all of a document's findings, and a reply must leave none out.
    if (request.kind === 'reply' && !can(caller, 'scope.all')) throw officerNeeded();
    const { subject, departmentId, areaId } = aboutHazard(row);
    return { tag: row.number, subject, departmentId, areaId };
  }
  if (request.kind === 'ledger') {
    const beyond = filteredHazards(db, caller, request.filter)
      .select('ordinal')
      .limit(1)
      .offset(MOST_ROWS);
    if (await beyond.executeTakeFirst()) throw tooManyRows();
  }
  const filter: Pick<AuditFilter, 'from' | 'to' | 'q' | 'departmentId' | 'areaId'> = request.filter;
  const { from, to, q, departmentId = null, areaId = '' } = filter;
  const { directory } = caller;
  const place = {
    department: departmentName(directory, departmentId),
    area: directory.areas.get(areaId)?.name,
  };
  return {
    tag: dayOf(caller.now, caller.directory.organisation.timeZone),
    subject: '',
    detail: { ...place, exportedFrom: from, exportedTo: to, exportedWords: q },
  };
}

function jobView({ id, name, runAt, progress, failure }: Job): ExportJob {
  const ending = failure ? 'failed' : 'ready';
  return { id, name, state: runAt === null ? ending : 'working', progress, failure };
}

/** Every export is a job, so that no request waits on one and any process can make it. */
export function paperFeature(services: Services): Feature {
  const { db } = services;
  const stopping = new AbortController();
  const ownJobs = ({ orgId, userId, now }: Caller, only: Partial<Job>): Promise<Job[]> =>
    db
      .selectFrom('exports')
      .selectAll()
      .where((eb) => eb.and({ ...only, orgId, askerId: userId }))
      .where((eb) => eb('expiresAt', 'is', null).or('expiresAt', '>', now))
      .execute();
  const ownJob = async (caller: Caller, id: string): Promise<Job> =>
    found((await ownJobs(caller, { id }))[0]);

  return {
    routes: [
      decide(paperApi.start, async ({ caller, body, language: asked, now }) => {
        const { kind, language = asked } = body;
        await services.disk.requireRoom('large');
        const { tag, detail, ...about } = await subjectFor(db, caller, body);
        if ((await ownJobs(caller, { expiresAt: null })).length >= MOST_UNFINISHED)
          throw tooManyExports();
        const job: Job = {
          id: randomUUID(),
          orgId: caller.orgId,
          askerId: caller.userId,
          request: toJson(body),
          language,
          name: `${PAPER_NAMES[kind][language].replaceAll(' ', '-')}-${tag}.${FORMATS[kind].extension}`,
          runAt: now,
          tries: 0,
          progress: null,
          failure: null,
          expiresAt: null,
        };
        const event = emit(`export.${kind}`, {
          author: caller,
          ...about,
          entityId: job.id,
          detail: { ...detail, request: body },
        });
        return { writes: [insert('exports', job), event], answer: jobView(job) };
      }),
      respond(paperApi.get, async ({ caller, params }) => jobView(await ownJob(caller, params.id))),
      respond(paperApi.file, async ({ caller, params, reply }) => {
        const job = await ownJob(caller, params.id);
        if (jobView(job).state !== 'ready') throw exportNotReady();
        // The cache may be emptied at any time, and no backup holds it.
        const { content, bytes } = found(await services.namedFiles.read(fileOf(job)));
        const { kind } = fromJson(job.request);
        return reply
          .type(FORMATS[kind].type)
          .header('content-length', bytes)
          .header(
            'content-disposition',
            `attachment; filename*=UTF-8''${encodeURIComponent(job.name)}`,
          )
          .header('cache-control', 'no-store')
          .send(content);
      }),
    ],
    workers: exportWorkers(services, stopping.signal),
    stop: () => stopping.abort(),
  };
}
