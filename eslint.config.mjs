import js from '@eslint/js';
import i18next from 'eslint-plugin-i18next';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

const toolingImports = {
  regex: '^@(dev|test)/|(^|/)(dev|test)/',
  message: 'Production code must not import dev/ or test/.',
};
const adapterImports = {
  regex: '(^|/)device/',
  message: 'Only index.ts, dev/ and the adapter tests may import services/device/.',
};
const nativeImports = {
  regex: '^(react|expo|@expo|@react-|@gorhom|sonner-native)',
  message: 'This layer runs in Node and must not import React Native or Expo.',
};
const barrelImports = {
  regex: '^(date-fns|date-fns/locale|@expo/vector-icons|@expo-google-fonts/nunito)$',
  message: 'Import the subpath: Metro bundles every module that an index file names.',
};

/** Each layer of frontend/ may import only the layers that follow it. */
const layers = [
  ['screens'],
  ['components', 'hooks'],
  ['store', 'export', 'import'],
  ['domain'],
  ['models'],
];
const nodeLayers = ['export', 'import', 'domain', 'models'];
const frontendImports = [toolingImports, adapterImports, barrelImports];

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const layerRules = layers.slice(1).flatMap((directories, index) => {
  const higherLayers = layers.slice(0, index + 1).flat();
  const upwardImports = {
    regex: `^(@/|(\\.\\./)+)(${higherLayers.join('|')})/`,
    message: 'Imports must follow the layer order in docs/architecture.md.',
  };
  return directories.map((directory) =>
    restrictImports(
      [`frontend/${directory}/**`],
      [
        ...frontendImports,
        upwardImports,
        ...(nodeLayers.includes(directory) ? [nativeImports] : []),
      ],
    ),
  );
});

const missingInHermes = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
].map((member) => ({ ...member, message: 'Hermes does not implement this member.' }));

export default defineConfig(
  { ignores: ['output/', 'ios/', '**/.expo/'] },
  js.configs.recommended,
  typescript.configs.strict,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: {
      sourceType: 'commonjs',
      globals: { process: 'readonly', __dirname: 'readonly' },
    },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{frontend,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  restrictImports(['index.ts', 'app.config.ts', 'backend/**', 'contracts/**'], [toolingImports]),
  restrictImports(['frontend/**'], frontendImports),
  ...layerRules,
  { ...restrictImports(['test/**'], [adapterImports]), ignores: ['test/adapters/**'] },
  {
    files: ['frontend/**'],
    rules: {
      'no-restricted-globals': ['error', 'crypto', '__DEV__', 'Buffer', 'document', 'window'],
      'no-restricted-properties': [
        'error',
        ...missingInHermes,
        { object: 'Platform', property: 'OS', message: 'Pass platform behaviour in as a service.' },
      ],
    },
  },
  {
    files: ['frontend/**'],
    ignores: ['frontend/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}|rgba?\\(.*)$/i]',
          message: 'Take colours from frontend/theme/.',
        },
      ],
    },
  },
  {
    files: ['frontend/**/*.tsx'],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              'label',
              'title',
              'subtitle',
              'message',
              'placeholder',
              'accessibilityLabel',
              'aria-label',
            ],
          },
          callees: { exclude: ['.*'] },
        },
      ],
    },
  },
  { files: ['test/**'], rules: { '@typescript-eslint/no-non-null-assertion': 'off' } },
);
