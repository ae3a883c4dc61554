const expoPreset = require('jest-expo/jest-preset');
const { compilerOptions } = require('./tsconfig.json');

const layerAliases = Object.fromEntries(
  Object.entries(compilerOptions.paths).map(([alias, [folder]]) => [
    `^${alias.replace('*', '(.*)')}$`,
    folder.replace('./', '<rootDir>/').replace('*', '$1'),
  ]),
);

const roots = ['src', 'publisher', 'server', 'dev', 'config'].map((name) => `<rootDir>/${name}`);

/** Packages that ship only as ES modules, which jest has to compile. */
const moduleOnlyPackages = [
  'cookie',
  '@mapbox',
  '@maplibre',
  'geojson-vt',
  'maplibre-contour',
  'pbf',
  'quick-lru',
  'flatqueue',
  'd3-array',
  'd3-contour',
  'internmap',
];

module.exports = {
  // With an empty cache, the first test that renders the app has all of it compiled.
  testTimeout: 300_000,
  maxWorkers: '100%',
  collectCoverageFrom: ['src/core/**/*.ts'],
  coverageReporters: ['text-summary'],
  coverageThreshold: { global: { lines: 90, branches: 80 } },
  projects: [
    {
      displayName: 'logic',
      roots,
      testMatch: ['**/*.test.ts'],
      moduleNameMapper: layerAliases,
      transform: { '\\.(ts|m?js)$': '@swc/jest' },
      transformIgnorePatterns: [`/node_modules/(?!(${moduleOnlyPackages.join('|')})/)`],
      // A global is many times slower to look up inside jest's sandbox, which terrain code feels.
      sandboxInjectedGlobals: ['Math', 'Number'],
    },
    {
      displayName: 'components',
      preset: 'jest-expo',
      roots,
      testMatch: ['**/*.test.tsx'],
      setupFiles: ['<rootDir>/jest.setup.js'],
      coveragePathIgnorePatterns: ['.'],
      // MapLibre ships its native components' specifications as TypeScript.
      transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
        pattern.replace('(?!(', '(?!(@maplibre|'),
      ),
      moduleNameMapper: {
        ...layerAliases,
        '^react-native-gesture-handler/ReanimatedSwipeable$':
          'react-native-gesture-handler/src/components/ReanimatedSwipeable',
      },
    },
  ],
};
