// Top row first. A folder may import only from the rows below its own.
const SERVER_ROWS = [
  ['cli', 'app', 'demo', 'simulator'],
  ['monitoring'],
  ['records', 'dashboard', 'handover', 'imports', 'backup', 'shifts'],
  ['inspections', 'devices', 'grid'],
  ['equipment'],
  ['hazards', 'exams', 'checklists'],
  ['obligations'],
  ['alerts'],
  ['organisations', 'evidence'],
  ['accounts'],
  ['audit'],
  ['platform', 'client'],
];
const APP_ROWS = [
  ['app'],
  ['components'],
  ['hooks'],
  ['services'],
  ['stores'],
  ['api'],
  ['lib'],
  ['translations'],
];
const COMPONENT_ROWS = [
  ['navigation', 'providers', 'operator', 'grid'],
  ['hazards', 'home', 'admin', 'settings'],
  ['equipment'],
  ['inspections', 'devices', 'inbox'],
  ['checklists'],
  ['audit', 'accounts', 'shifts'],
  ['lists'],
  ['dashboard', 'exams', 'emergency', 'imports', 'paper', 'channels', 'outbox', 'live'],
  ['people', 'evidence', 'table'],
  ['common'],
  ['ui'],
];

/**
 * The top row is composition, as are files directly in `source`: these may import anything.
 * @param {string} source
 * @param {string[][]} rows
 * @returns {import('dependency-cruiser').IForbiddenRuleType[]}
 */
function layered(source, rows) {
  const within = (folders) => `^${source}/(${folders.join('|')})/`;
  return [
    ...rows.slice(1).flatMap((row, index) =>
      row.map((folder) => ({
        name: `${folder}-imports-only-from-below`,
        from: { path: within([folder]) },
        to: { path: `^${source}/`, pathNot: within([folder, ...rows.slice(index + 2).flat()]) },
      })),
    ),
    {
      name: 'every-folder-has-a-row',
      from: {},
      to: { path: `^${source}/[^/]+/`, pathNot: within(rows.flat()) },
    },
  ];
}

/** @type {import('dependency-cruiser').IConfiguration} */
export default {
  forbidden: [
    { name: 'no-cycles', from: {}, to: { circular: true } },
    {
      name: 'packages-import-only-domain',
      from: { path: '^(domain|server|app)/' },
      to: { path: '^(server|app|e2e|testing|scripts|bench)/', pathNot: '^$1/' },
    },
    { name: 'domain-does-no-io', from: { path: '^domain/' }, to: { dependencyTypes: ['core'] } },
    { name: 'source-imports-no-tests', from: {}, to: { path: '/__tests__/' } },
    {
      // An alias that did not resolve would slip past every rule above.
      name: 'own-imports-resolve',
      from: {},
      to: { couldNotResolve: true, path: '^(@/|@safety/|\\.)' },
    },
    ...layered('server/src', SERVER_ROWS),
    ...layered('app/src', APP_ROWS),
    // The routes compose the features, so no feature is in the top row.
    ...layered('app/src/components', [[], ...COMPONENT_ROWS]),
  ].map((rule) => ({
    severity: 'error',
    ...rule,
    from: { ...rule.from, pathNot: '/__(tests|mocks)__/' },
  })),
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    webpackConfig: { fileName: 'scripts/lib/aliases.js' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};
