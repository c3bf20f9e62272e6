/** Jest's runtime is CommonJS, so packages that ship only ES modules are transformed too. */
const ES_MODULE_PACKAGES = [
  '@exodus',
  '@noble',
  '@shopify',
  'canonicalize',
  'kysely',
  'lucide-react-native',
  'preact',
  'uqr',
];

function createProject(platform) {
  const { watchPlugins, passWithNoTests, maxWorkers, ...preset } = require(
    `jest-expo/${platform}/jest-preset`,
  );
  const { '\\.[jt]sx?$': babelTransform, ...assetTransforms } = preset.transform;
  const [transformerPath, babelOptions] = babelTransform;
  const plugins = [require.resolve('./test/phone/require-context-plugin')];
  return {
    ...preset,
    roots: ['<rootDir>/test/phone'],
    // Metro follows this package's `react-native` field; Jest would take `main`, which Codegen cannot parse.
    moduleNameMapper: { ...preset.moduleNameMapper, '^(react-native-camera-kit-no-google)$': '$1/src' },
    setupFiles: [...preset.setupFiles, require.resolve('./test/phone/mock-native-modules.ts')],
    transform: { ...assetTransforms, '\\.m?[jt]sx?$': [transformerPath, { ...babelOptions, plugins }] },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
    ),
  };
}

process.env.TZ = 'Europe/Berlin';

// A timer of the booted app can outlive the last test, and a single worker would wait for it.
module.exports = { forceExit: true, projects: ['android', 'ios'].map(createProject), testTimeout: 600_000 };
