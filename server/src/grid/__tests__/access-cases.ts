import { gridApi } from '@safety/domain/grid/api';
import { cellApi, placementApi } from '@safety/domain/grid/cells-api';

import { type AccessCase, unique } from '../../__tests__/support/access';
import { addCell, place, raise, reportBy, square } from './support';

const officer = (endpoint, request?): AccessCase => ({
  endpoint,
  allowed: ['gridOfficer'],
  request,
});
const operator = (endpoint, request): AccessCase => ({ endpoint, allowed: ['operator'], request });

const aCell = async ({ people }) => ({
  id: (await addCell(people.gridOfficer, [people.gridOfficer])).id,
});

// The rival is the one placed, so that the standing plant stays a stranger to the grid officer.
async function anEnterprise(scene) {
  await place(scene.people.operator, scene.people.outsider, await aCell(scene));
  return { id: scene.people.outsider.orgId };
}

async function aHazard(scene) {
  await anEnterprise(scene);
  return { id: (await raise(scene.people.gridOfficer, scene.people.outsider)).id };
}

const ruling = async (scene) => ({ params: await aHazard(scene), body: { reason: 'Because' } });

export const cases: AccessCase[] = [
  officer(cellApi.list),
  officer(cellApi.officers),
  officer(cellApi.get, async (scene) => ({ params: await aCell(scene) })),
  officer(cellApi.create, () => ({ body: { name: unique('Cell'), shape: square() } })),
  officer(cellApi.update, async (scene) => ({
    params: await aCell(scene),
    body: { name: unique('Cell') },
  })),
  officer(cellApi.import, () => ({
    form: {
      file: Buffer.from(
        JSON.stringify({
          type: 'Feature',
          properties: { name: unique('Cell') },
          geometry: square(),
        }),
      ),
    },
  })),
  operator(placementApi.get, ({ people }) => ({ params: { orgId: people.outsider.orgId } })),
  operator(placementApi.suggest, () => ({ query: { lat: 39.5, lng: 116.5 } })),
  operator(placementApi.place, async (scene) => ({
    params: { orgId: scene.people.outsider.orgId },
    body: { lat: 39.5, lng: 116.5, cellId: (await aCell(scene)).id },
  })),
  officer(gridApi.overview),
  officer(gridApi.raised),
  officer(gridApi.enterprise, async (scene) => ({ params: await anEnterprise(scene) })),
  officer(gridApi.raise, async (scene) => ({
    params: await anEnterprise(scene),
    body: await reportBy(scene.actor),
  })),
  officer(gridApi.hazard, async (scene) => ({ params: await aHazard(scene) })),
  officer(gridApi.file, async (scene) => {
    const params = await aHazard(scene);
    const { media } = await scene.actor.call(gridApi.hazard, { params });
    return { params: { ...params, evidenceId: media[0].id } };
  }),
  officer(gridApi.regrade, ruling),
  officer(gridApi.dismiss, ruling),
];
