import { monitoringApi } from '@safety/domain/monitoring/api';

export const cases = [
  { endpoint: monitoringApi.health, open: 'It tells only the version and the kinds of problem' },
  { endpoint: monitoringApi.metrics, open: 'METRICS_TOKEN' },
  { endpoint: monitoringApi.status, allowed: ['operator'] },
];
