import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const SOURCE = ['{core,server}/src/**/*.ts', 'mobile/{app,src}/**/*.{ts,tsx}', 'bench/**/*.ts'];

const dayjsTimezone = {
  regex: '^dayjs/(esm/)?plugin/timezone',
  message: 'This plugin gives wrong times on Hermes.',
};

const deviceStorage = {
  regex:
    '^(@react-native-async-storage/async-storage|expo-secure-store|idb-keyval|expo-file-system|expo-notifications)(/|$)',
  message: 'Only mobile/src/services may keep things on the device, so that deletion reaches all of it.',
};

const zustandStores = {
  regex: '^zustand(/vanilla)?$',
  importNames: ['create', 'createStore'],
  message: 'Use accountStore from @/stores/accountStore, which is reset at sign-out and deletion.',
};

const folders = (names, message) => ({ regex: `^(@/|(\\.\\./)+)(${names.join('|')})(/|$)`, message });

const layersAbove = (...names) =>
  folders(names, 'Imports run one way: routes → components → hooks → stores → data and services → core.');

const otherWorkspaces = (...names) => ({
  regex: `^(@symptom-diary/|(\\.\\./)+)(${names.join('|')})(/|$)`,
  message: 'The app and the server share only core, and core imports neither.',
});

const forbid = (files, ...patterns) => ({
  files: [files],
  rules: { 'no-restricted-imports': ['error', { patterns: [dayjsTimezone, ...patterns] }] },
});

const forbidInApp = (folder, ...patterns) =>
  forbid(`mobile/${folder}/**`, otherWorkspaces('server'), ...patterns);

/** Each may import only those before it, so there is no cycle between them. */
const COMPONENT_FOLDERS = [
  'common',
  'diary',
  'treatments',
  'search',
  'trends',
  'share',
  'import',
  'sync',
  'today',
  'account',
  'settings',
  'frame',
];

const forbidInComponents = (folder, position) =>
  forbidInApp(
    `src/components/${folder}`,
    deviceStorage,
    zustandStores,
    layersAbove('app'),
    ...COMPONENT_FOLDERS.slice(position + 1).map((later) => ({
      regex: `^(@/components/|(\\.\\./)+(components/)?)${later}/`,
      message: `${folder} comes before ${later} in COMPONENT_FOLDERS. Move what they share to an earlier folder.`,
    })),
  );

const onlyFiles = (folder, allowed, message) => ({
  files: [`${folder}/**`],
  ignores: allowed.map((name) => `${folder}/${name}`),
  rules: { 'no-restricted-syntax': ['error', { selector: 'Program', message }] },
});

const UNPROTECTED_ROUTES = [
  '+not-found',
  'delete-account',
  'onboarding',
  'privacy',
  'problem-log',
  'welcome',
];

const BROWSER_STORAGE = ['localStorage', 'sessionStorage', 'indexedDB'];

export default defineConfig(
  globalIgnores([
    'dist',
    '**/.cache',
    'test-results',
    '**/.expo',
    'mobile/{android,ios}',
    '**/expo-env.d.ts',
  ]),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      // Metro finds assets, and Jest its mocks, through require().
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  {
    files: SOURCE,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['**/test/**', 'e2e/**'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-explicit-any': 'off' },
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },

  forbid('core/src/**', otherWorkspaces('mobile', 'server'), {
    regex: '^(node:|react|expo)',
    message: 'Core holds pure rules: no React and no I/O.',
  }),
  forbid('server/src/**', otherWorkspaces('mobile')),
  forbidInApp('{app,src}', deviceStorage, zustandStores),
  ...COMPONENT_FOLDERS.map(forbidInComponents),
  onlyFiles(
    'mobile/src/components',
    COMPONENT_FOLDERS.map((folder) => `${folder}/**`),
    'Give this folder a place in COMPONENT_FOLDERS.',
  ),
  onlyFiles(
    'mobile/app',
    ['[(]diary[)]/**', '_layout.tsx', '+native-intent.*', ...UNPROTECTED_ROUTES.map((name) => `${name}.tsx`)],
    'This route opens while signed out. Move it into app/(diary), or add it to UNPROTECTED_ROUTES.',
  ),
  forbidInApp('src/hooks', deviceStorage, zustandStores, layersAbove('app', 'components')),
  forbidInApp('src/stores', deviceStorage, layersAbove('app', 'components', 'hooks')),
  forbidInApp('src/data', deviceStorage, zustandStores, layersAbove('app', 'components', 'hooks', 'stores')),
  forbidInApp('src/services', zustandStores, layersAbove('app', 'components', 'hooks', 'stores')),
  {
    files: ['mobile/{app,src}/**'],
    ignores: ['mobile/src/services/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...BROWSER_STORAGE.map((name) => ({ name, message: deviceStorage.message })),
      ],
      'no-restricted-properties': [
        'error',
        ...BROWSER_STORAGE.map((property) => ({ property, message: deviceStorage.message })),
      ],
    },
  },
);
