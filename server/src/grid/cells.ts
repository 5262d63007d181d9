import { createHash, randomUUID } from 'node:crypto';

import type { AnswerOf, BodyOf } from '@safety/domain/common/endpoint';
import { found } from '@safety/domain/common/refusal';
import { checkVersion } from '@safety/domain/common/version';
import { type Cell, cellApi } from '@safety/domain/grid/cells-api';
import { cellInUse, cellNameTaken, governmentOnly } from '@safety/domain/grid/refusals';
import { holdersOf, type Member } from '@safety/domain/organisations/directory';
import { unknownChoice } from '@safety/domain/organisations/refusals';

import { changesBetween } from '../audit/changes';
import { servingOfficers } from '../organisations/cells';
import { fromJson } from '../platform/db/json';
import type { Database, Row } from '../platform/db/tables';
import { insert, type Outcome, remove, update, type Write } from '../platform/db/writes';
import { emit } from '../platform/events';
import type { Caller } from '../platform/http/caller';
import { pageFrom } from '../platform/http/paging';
import { decide, respond, type Route } from '../platform/http/routes';
import { storedShape } from './geometry';

type CellRow = Row<'gridCells'>;
type Summary = Pick<CellRow, 'id' | 'name' | 'archivedAt' | 'version'>;

/** An enterprise's admin holds the same verb, but has no cells. */
export function governmentOf({ directory: { organisation } }: Caller): string {
  if (organisation.type !== 'government') throw governmentOnly();
  return organisation.id;
}

function officerView({ userId, name }: Member): Cell['officers'][number] {
  return { id: userId, name };
}

function cellView({ id, name, archivedAt, version }: Summary, officers: Member[]): Cell {
  return { id, name, archived: archivedAt !== null, officers: officers.map(officerView), version };
}

export function auditedOfficers(officers: Member[]): Record<string, unknown> {
  return {
    gridOfficers: officers.map(({ name }) => name).sort(),
    officerIds: officers.map(({ userId }) => userId).sort(),
  };
}

function audited(cell: CellRow, officers: Member[]): Record<string, unknown> {
  return {
    name: cell.name,
    ...auditedOfficers(officers),
    shapeSha256: createHash('sha256').update(cell.shape).digest('hex'),
    archived: cell.archivedAt === null ? null : true,
  };
}

async function officersByCell(
  db: Database,
  { directory, now }: Caller,
  cells: Summary[],
): Promise<(cell: Summary) => Member[]> {
  const ids = cells.map(({ id }) => id);
  const query = db.selectFrom('cellOfficers').selectAll().where('cellId', 'in', ids);
  const posts = ids.length > 0 ? await query.orderBy('userId').execute() : [];
  return ({ id }) => {
    const userIds = posts.filter(({ cellId }) => cellId === id).map(({ userId }) => userId);
    return servingOfficers(directory, userIds, now);
  };
}

function chosenOfficers({ directory, now }: Caller, officerIds: string[]): Member[] {
  const userIds = [...new Set(officerIds)];
  const officers = servingOfficers(directory, userIds, now);
  if (officers.length < userIds.length) throw unknownChoice('officerIds');
  return officers;
}

function appoint(cellId: string, officers: Member[]): Write[] {
  return officers.map(({ userId }) => insert('cellOfficers', { cellId, userId }));
}

async function loadCell(
  db: Database,
  caller: Caller,
  id: string,
): Promise<{ cell: CellRow; officers: Member[] }> {
  const query = db.selectFrom('gridCells').selectAll().where('orgId', '=', governmentOf(caller));
  const cell = found(await query.where('id', '=', id).executeTakeFirst());
  return { cell, officers: (await officersByCell(db, caller, [cell]))(cell) };
}

async function refuseTakenName(db: Database, orgId: string, name: string): Promise<void> {
  const query = db.selectFrom('gridCells').select('id');
  if (await query.where((eb) => eb.and({ orgId, name })).executeTakeFirst()) throw cellNameTaken();
}

export async function newCell(
  caller: Caller,
  { name, shape, datum, officerIds = [] }: BodyOf<typeof cellApi.create>,
): Promise<Outcome<Cell>> {
  const id = randomUUID();
  const officers = chosenOfficers(caller, officerIds);
  const stored = await storedShape(shape, datum);
  const cell = { id, orgId: caller.orgId, name, ...stored, archivedAt: null, version: 1 };
  return {
    writes: [
      insert('gridCells', cell),
      ...appoint(id, officers),
      emit('grid_cell.create', {
        author: caller,
        entityId: id,
        subject: name,
        detail: audited(cell, officers),
        seenBy: ['can:grid.manage'],
      }),
    ],
    answer: cellView(cell, officers),
  };
}

async function editCell(
  db: Database,
  caller: Caller,
  id: string,
  body: BodyOf<typeof cellApi.update>,
): Promise<Outcome<Cell>> {
  const { cell: was, officers: before } = await loadCell(db, caller, id);
  checkVersion(body.version, was.version);
  const { name = was.name, archived = was.archivedAt !== null, datum = 'wgs84' } = body;
  if (name !== was.name) await refuseTakenName(db, was.orgId, name);
  const placed = db.selectFrom('placements').select('orgId').where('cellId', '=', id).limit(1);
  if (archived && (await placed.executeTakeFirst())) throw cellInUse();
  const officers = body.officerIds ? chosenOfficers(caller, body.officerIds) : before;
  const set = {
    ...(body.shape && (await storedShape(body.shape, datum))),
    name,
    archivedAt: archived ? (was.archivedAt ?? caller.now) : null,
    version: was.version + 1,
  };
  const is = { ...was, ...set };
  const answer = cellView(is, officers);
  const changes = changesBetween(audited(was, before), audited(is, officers));
  if (!changes) return { writes: [], answer: cellView(was, before) };
  return {
    writes: [
      update('gridCells', { id, version: was.version }, set),
      remove('cellOfficers', { cellId: id }),
      ...appoint(id, officers),
      emit('grid_cell.update', {
        author: caller,
        entityId: id,
        subject: name,
        detail: { ...changes, shapeChanged: is.shape !== was.shape || undefined },
        seenBy: ['can:grid.manage'],
      }),
    ],
    answer,
  };
}

export function cellRoutes(db: Database): Route[] {
  return [
    respond(cellApi.list, async ({ caller, query: { cursor = '', limit } }) => {
      const cells = await db
        .selectFrom('gridCells')
        .select(['id', 'name', 'archivedAt', 'version'])
        .where('orgId', '=', governmentOf(caller))
        .where('name', '>', cursor)
        .orderBy('name')
        .limit(limit + 1)
        .execute();
      const officersOf = await officersByCell(db, caller, cells);
      const view = (cell: Summary): Cell => cellView(cell, officersOf(cell));
      return pageFrom(cells, limit, ({ name }) => name, view);
    }),
    respond(cellApi.get, async ({ caller, params }): Promise<AnswerOf<typeof cellApi.get>> => {
      const { cell, officers } = await loadCell(db, caller, params.id);
      return { ...cellView(cell, officers), shape: fromJson(cell.shape) };
    }),
    respond(cellApi.officers, ({ caller, now }) => {
      governmentOf(caller);
      return { items: holdersOf(caller.directory, 'grid_officer', now).map(officerView) };
    }),
    decide(cellApi.create, async ({ caller, body }) => {
      await refuseTakenName(db, governmentOf(caller), body.name);
      return newCell(caller, body);
    }),
    decide(cellApi.update, ({ caller, params, body }) => editCell(db, caller, params.id, body)),
  ];
}
