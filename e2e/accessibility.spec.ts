// Every screen passes axe in light and dark, takes a gloved tap, and holds large text.
import { CAST } from '../server/src/demo/cast';
import { everyRoute } from './support/accessibility/routes';
import { visitorAt } from './support/accessibility/visitor';
import { SEEN_ELSEWHERE, TOURS, type Visit } from './support/accessibility/visits';
import { signInToDemo, test as demoTest } from './support/demo';
import { expect, test } from './support/fixtures';
import { DESKTOP, PHONE } from './support/viewports';

const ROUTES_A_TEST = 12;

const seen = [
  ...SEEN_ELSEWHERE,
  ...TOURS.flatMap(({ visits }) => visits.map(({ route }) => route)),
];
const others = everyRoute()
  .filter((route) => !seen.includes(route))
  .map((route): Visit => ({ route }));
const otherTours = Array.from({ length: Math.ceil(others.length / ROUTES_A_TEST) }, (_, index) => {
  const visits = others.slice(index * ROUTES_A_TEST, (index + 1) * ROUTES_A_TEST);
  return { name: `${visits[0]?.route} to ${visits.at(-1)?.route}`, by: CAST.admin, visits };
});

test('anyone can use the screens that a stranger meets', async ({ server, open }) => {
  const { part, visit, peek } = visitorAt(await open(null));
  await expect(part('sign-in-screen')).toBeVisible();
  await visit(`/setup${new URL((await server.setupLink())!).search}`);
  await visit('/sign-in');
  await peek('server-address');
  await visit('/join');
});

for (const { name, by, visits } of [...TOURS, ...otherTours]) {
  demoTest(`anyone can use the screens of ${name}`, async ({ server, open }) => {
    demoTest.setTimeout(10 * 60_000);
    const person = await signInToDemo(server, by);
    const visitor = visitorAt(await open(person));
    await expect(visitor.part('open-menu')).toBeVisible();
    for (const { route, id, query = '', sheets = [], empty, desktop, more } of visits) {
      expect(route.includes('['), `${route} has an id exactly if it needs one`).toBe(Boolean(id));
      await visitor.page.setViewportSize(desktop ? DESKTOP : PHONE);
      const address = route.replace(/\[\w+\]/, (await id?.(person, server)) ?? '');
      await visitor.visit(address + query, { empty });
      for (const button of sheets) await visitor.peek(button);
      await more?.(visitor);
    }
  });
}
