export const cases = [
  { endpoint: { method: 'GET', path: '/health' }, open: 'It tells only the version' },
  { endpoint: { method: 'GET', path: '/openapi.json' }, open: 'It is the public description' },
];
