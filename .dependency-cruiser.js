/** Imports run only downward through these. Folders on one line are peers. */
const LAYERS = [
  'views',
  'components',
  'helpers',
  'store',
  'vms|device',
  'core',
];
const TESTS = '\\.test\\.';

const rule = (name, from, to) => ({name, severity: 'error', from, to});
const within = folders => `^(${folders})/`;

module.exports = {
  forbidden: [
    rule('no-cycles', {}, {circular: true}),
    rule('no-unresolved', {}, {couldNotResolve: true, path: '^\\.'}),
    ...LAYERS.slice(1).map((layer, index) =>
      rule(
        `${layer}-imports-downward`,
        {path: within(layer), pathNot: TESTS},
        {path: within(LAYERS.slice(0, index + 1).join('|'))},
      ),
    ),
    rule(
      'vms-and-device-are-peers',
      {path: '^(vms|device)/', pathNot: TESTS},
      {path: '^(vms|device)/', pathNot: '^$1/'},
    ),
    rule(
      'no-screen-imports-another',
      {path: '^views/([^/]+)/', pathNot: TESTS},
      {path: '^views/', pathNot: '^views/$1/'},
    ),
    rule(
      'rules-are-plain',
      {path: '^(core|vms)/', pathNot: TESTS},
      {path: 'node_modules/@?react'},
    ),
    rule(
      'app-ships-no-tools',
      {path: `${within(LAYERS.join('|'))}|^index\\.js`, pathNot: TESTS},
      {path: within('stand-in|preview|e2e|bench|testing|scripts')},
    ),
    // An installed copy has only `dependencies`. Metro and Vite bundle the app's libraries.
    rule(
      'commands-need-no-dev-dependency',
      {
        path: within('core|vms|scripts|stand-in'),
        pathNot: `${TESTS}|${within('scripts/native|stand-in/testing')}`,
      },
      {
        dependencyTypes: ['npm-dev'],
        dependencyTypesNot: ['type-only'],
        // Only a checkout builds the preview.
        pathNot: '^node_modules/vite/',
      },
    ),
    rule('twins-only-in-device', {path: '\\.web\\.', pathNot: '^device/'}, {}),
    rule(
      'stand-in-shares-only-types',
      {path: '^stand-in/', pathNot: TESTS},
      {path: within(LAYERS.join('|')), dependencyTypesNot: ['type-only']},
    ),
  ],
  options: {
    tsPreCompilationDeps: true,
    doNotFollow: 'node_modules',
    exclude: '^(preview/dist|android|ios|test-results)',
  },
};
