// Runs outside Jest: the real server with the standing plant, until its parent lets go.
import { createPlant } from '../../../../server/src/__tests__/support/plant';
import { startServer } from '../../../../server/src/__tests__/support/server';

const server = await startServer({ ticking: true });
const plant = await createPlant(server);
const hazard = await plant.hazard('awaiting_acceptance');
const people = Object.entries(plant.people).map(([role, { phone, password, tokens }]) => [
  role,
  { phone, password, tokens },
]);
process.once('disconnect', () => server.close());
process.send({ url: server.url, hazard, ...Object.fromEntries(people) });
