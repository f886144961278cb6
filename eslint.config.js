import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

/** Forbids each layer from importing the layers listed before it. */
function createLayerZones(directory, layers) {
  const resolvePaths = (names) => names.map((name) => `${directory}/${name}`);
  return layers.slice(1).map((layer, index) => ({
    target: resolvePaths(layer),
    from: resolvePaths(layers.slice(0, index + 1).flat()),
  }));
}

const importZones = [
  ...createLayerZones('.', [['test', 'bench'], ['dev'], ['backend', 'mobile'], ['core']]),
  { target: './backend', from: './mobile' },
  { target: './mobile', from: './backend' },
  ...createLayerZones('./backend/src', [
    ['routes', 'panel', 'jobs', 'cli'],
    ['middleware'],
    ['services'],
    ['models', 'gateways'],
    ['db'],
  ]),
  ...createLayerZones('./mobile/src', [
    ['navigation'],
    ['screens'],
    ['hooks', 'tasks'],
    ['store'],
    ['api'],
    ['platform'],
  ]),
  {
    target: './mobile/src/components',
    from: ['navigation', 'screens', 'tasks', 'store', 'api'].map((name) => `./mobile/src/${name}`),
  },
];

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/.cache/', 'test-results/', 'playwright-report/']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      curly: ['error', 'multi-line'],
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: importZones },
      ],
      // These rules parse every imported package; the type checker covers them.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      ...Object.assign({}, ...typescriptEslint.configs.recommended.map((config) => config.rules)),
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['core/src/**'],
    rules: { 'import/no-nodejs-modules': 'error' },
  },
  {
    // An unhandled rejection ends the process that delivers alarms.
    files: ['backend/src/**/*.ts'],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
    },
  },
);
