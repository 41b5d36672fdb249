// Node reads TZ once per process, so it is set here, before the workers start.
process.env.TZ = process.env.TEST_TIME_ZONE ?? 'Europe/Berlin';

const aliases = {
  '^@/(.*)$': '<rootDir>/frontend/$1',
  '^@contracts/(.*)$': '<rootDir>/contracts/$1',
  '^@dev/(.*)$': '<rootDir>/dev/$1',
  '^@test/(.*)$': '<rootDir>/test/$1',
};

const nodeProject = {
  testEnvironment: 'node',
  moduleNameMapper: aliases,
  modulePathIgnorePatterns: ['<rootDir>/output/'],
  transform: {
    '\\.ts$': [
      'babel-jest',
      {
        configFile: false,
        presets: [
          ['@babel/preset-env', { targets: { node: 'current' } }],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
};

const untranspiledPackages = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  'sonner-native',
  'color',
];

module.exports = {
  // With an empty cache, the first test of a run also compiles the modules that load lazily.
  testTimeout: 180_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'node',
      testMatch: ['<rootDir>/test/{unit,backend,time-zones}/**/*.test.ts'],
    },
    {
      ...nodeProject,
      displayName: 'browser',
      testMatch: ['<rootDir>/test/browser/**/*.test.ts'],
    },
    {
      ...nodeProject,
      displayName: 'ios',
      testMatch: ['<rootDir>/test/ios/**/*.test.ts'],
    },
    {
      displayName: 'app',
      preset: 'jest-expo/ios',
      testMatch: ['<rootDir>/test/{app,adapters}/**/*.test.{ts,tsx}'],
      resolver: 'react-native-worklets/jest/resolver.js',
      moduleNameMapper: {
        ...aliases,
        '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
      },
      modulePathIgnorePatterns: ['<rootDir>/output/'],
      setupFiles: ['react-native-gesture-handler/jestSetup.js'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setupApp.ts'],
      transformIgnorePatterns: [`node_modules/(?!(${untranspiledPackages.join('|')}))`],
    },
  ],
};
