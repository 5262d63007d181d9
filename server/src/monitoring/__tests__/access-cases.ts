export const cases = [{ endpoint: { method: 'GET', path: '/metrics' }, open: 'METRICS_TOKEN' }];
