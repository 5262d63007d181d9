import { endpoint } from '@safety/domain/common/endpoint';
import { notFound } from '@safety/domain/common/refusal';
import { z } from 'zod';

import type { Feature } from '../platform/feature';
import { bearerToken } from '../platform/http/caller';
import { respond } from '../platform/http/routes';
import { sameSecret } from '../platform/keyring';
import type { Platform } from '../platform/services';
import { readSettings } from '../platform/settings';
import { type Gauge, readGauges } from './gauges';

const metrics = endpoint({
  method: 'GET',
  path: '/metrics',
  summary: 'Prometheus metrics, for the bearer of METRICS_TOKEN',
  access: 'public',
  produces: 'text/plain',
});

function exposition({ name, help, values }: Gauge): string {
  const metric = `workplace_safety_${name}`;
  const samples = Object.entries(values).map(([labels, value]) => `${metric}${labels} ${value}\n`);
  return `# HELP ${metric} ${help}\n# TYPE ${metric} gauge\n${samples.join('')}`;
}

export function monitoringFeature({ db, env }: Platform): Feature {
  const settings = z.object({ METRICS_TOKEN: z.string().min(16).optional() });
  const { METRICS_TOKEN } = readSettings(settings, env);
  return {
    routes: [
      respond(metrics, async ({ request, reply, now }) => {
        if (!METRICS_TOKEN || !sameSecret(bearerToken(request), METRICS_TOKEN)) throw notFound();
        const text = (await readGauges(db, now)).map(exposition).join('');
        return reply.type('text/plain; version=0.0.4').send(text);
      }),
    ],
  };
}
