/** The directories of src/ that each one may import, besides itself. */
const ALLOWED_IMPORTS = {
  domain: [],
  i18n: ['domain'],
  theme: ['domain'],
  core: ['domain', 'i18n', 'theme'],
  adapters: ['domain', 'i18n', 'core/ports'],
  server: ['domain', 'i18n', 'core'],
  reports: ['domain', 'i18n', 'theme', 'core'],
  web: ['domain', 'i18n', 'theme'],
  ui: ['domain', 'i18n', 'theme', 'core', 'server', 'reports', 'create-application'],
  app: ['ui'],
};

const buildPackagePattern = (names) => `^node_modules/(${names.join('|')})/`;

const rules = [
  { name: 'no-circular', from: {}, to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } } },
  { name: 'no-unresolvable', from: {}, to: { couldNotResolve: true } },
  ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowedDirectories]) => ({
    name: `${directory}-imports`,
    from: { path: `^src/${directory}/` },
    to: { path: '^src/', pathNot: `^src/(${[directory, ...allowedDirectories].join('|')})[/.]` },
  })),
  {
    name: 'release-imports-no-tooling',
    from: { path: '^(src/|index\\.ts)' },
    to: { path: '^(dev|test|scripts|benchmarks)/' },
  },
  {
    name: 'entry-points-choose-adapters-and-assets',
    from: { path: '^src/', pathNot: '^src/adapters/' },
    to: { path: '^(src/adapters|generated)/' },
  },
  {
    name: 'no-node-module-in-src',
    from: { path: '^src/' },
    // On the phone `buffer` resolves to the npm package of that name.
    to: { dependencyTypes: ['core'], dependencyTypesNot: ['type-only'], pathNot: '^buffer$' },
  },
  {
    name: 'framework-free-directories',
    from: { path: '^src/(domain/|i18n/|theme/|core/|server/|reports/|web/|create-application)' },
    to: { path: buildPackagePattern(['react', 'react-[^/]*', 'expo', 'expo-[^/]*', '@tanstack']) },
  },
];

module.exports = {
  forbidden: rules.map((rule) => ({ severity: 'error', ...rule })),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '\\.test\\.tsx?$|/\\.expo/' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
    skipAnalysisNotInRules: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['react-native', 'import', 'require', 'default', 'types'],
      mainFields: ['module', 'main', 'types'],
    },
  },
};
