import type { AnswerOf } from '@safety/domain/common/endpoint';
import { found } from '@safety/domain/common/refusal';
import { checkVersion } from '@safety/domain/common/version';
import { placementApi } from '@safety/domain/grid/cells-api';
import { unknownChoice } from '@safety/domain/organisations/refusals';
import type { SelectQueryBuilder } from 'kysely';

import type { Database, Row, Tables } from '../platform/db/tables';
import { insert, type Outcome, update, type Write } from '../platform/db/writes';
import { emit } from '../platform/events';
import { type Call, decide, respond, type Route } from '../platform/http/routes';
import { cellsHolding } from './geometry';

type Placement = AnswerOf<typeof placementApi.place>;
type Choice = AnswerOf<typeof placementApi.suggest>['items'][number];
type CellFacts = Pick<Row<'gridCells'>, 'id' | 'orgId' | 'name' | 'version'>;

async function loadPlacement(db: Database, orgId: string): Promise<Placement> {
  const placement = found(
    await db
      .selectFrom('organisations')
      .leftJoin('placements', 'placements.orgId', 'organisations.id')
      .select(['name', 'cellId', 'lat', 'lng', 'version'])
      .where('id', '=', orgId)
      .where('type', '=', 'enterprise')
      .executeTakeFirst(),
  );
  return { ...placement, version: placement.version ?? 0 };
}

function choices(db: Database): SelectQueryBuilder<Tables, 'gridCells' | 'organisations', Choice> {
  return db
    .selectFrom('gridCells')
    .innerJoin('organisations', 'organisations.id', 'gridCells.orgId')
    .select(['gridCells.id', 'gridCells.name', 'organisations.name as governmentName'])
    .where('archivedAt', 'is', null)
    .orderBy('organisations.name')
    .orderBy('gridCells.name');
}

async function cellInUse(db: Database, id: string | null): Promise<CellFacts | undefined> {
  if (id === null) return undefined;
  const cell = await db
    .selectFrom('gridCells')
    .select(['id', 'orgId', 'name', 'version'])
    .where((eb) => eb.and({ id, archivedAt: null }))
    .executeTakeFirst();
  if (!cell) throw unknownChoice('cellId');
  return cell;
}

async function place(
  db: Database,
  {
    caller: { userId },
    params: { orgId },
    body: { version: read, ...body },
    now,
  }: Call<typeof placementApi.place>,
): Promise<Outcome<Placement>> {
  const was = await loadPlacement(db, orgId);
  const { version } = was;
  checkVersion(read, version);
  if (was.cellId === body.cellId && was.lat === body.lat && was.lng === body.lng) {
    return { writes: [], answer: was };
  }
  const [from, to, { name }] = await Promise.all([
    cellInUse(db, was.cellId === body.cellId ? null : was.cellId),
    cellInUse(db, body.cellId),
    db
      .selectFrom('memberships')
      .select('name')
      .where('userId', '=', userId)
      .orderBy('joinedAt')
      .executeTakeFirstOrThrow(),
  ]);
  const detail = { enterprise: was.name, coordinates: `${body.lat}, ${body.lng}` };
  // It decides who sees the enterprise, so both it and the government have it on record.
  const record = (
    action: 'place' | 'remove' | 'locate',
    cell: Omit<CellFacts, 'version'>,
  ): Write[] =>
    [...new Set([orgId, cell.orgId])].map((id) =>
      emit(`grid_cell.${action}`, {
        author: { orgId: id, userId, name, now },
        entityId: cell.id,
        subject: cell.name,
        detail,
        seenBy: ['can:grid.manage'],
      }),
    );
  return {
    writes: [
      version === 0
        ? insert('placements', { orgId, ...body, version: 1 })
        : update('placements', { orgId, version }, { ...body, version: version + 1 }),
      ...(to
        ? [update('gridCells', { id: to.id, version: to.version }, { version: to.version + 1 })]
        : []),
      ...(from ? record('remove', from) : []),
      ...(to ? record('place', to) : []),
      ...(from || to ? [] : record('locate', { id: orgId, orgId, name: was.name })),
    ],
    answer: { ...was, ...body, version: version + 1 },
  };
}

export function placementRoutes(db: Database): Route[] {
  return [
    respond(placementApi.get, async ({ params }) => {
      const placement = await loadPlacement(db, params.orgId);
      return { ...placement, cells: await choices(db).execute() };
    }),
    respond(placementApi.suggest, async ({ query }) => {
      const near = await choices(db)
        .select('shape')
        .where('west', '<=', query.lng)
        .where('east', '>=', query.lng)
        .where('south', '<=', query.lat)
        .where('north', '>=', query.lat)
        .execute();
      return { items: (await cellsHolding(near, query)).map(({ shape: _, ...cell }) => cell) };
    }),
    decide(placementApi.place, (call) => place(db, call)),
  ];
}
