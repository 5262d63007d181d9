export const cases = [
  { endpoint: { method: 'GET', path: '/openapi.json' }, open: 'It is the public description' },
];
