const reactNativeConfig = require('@react-native/eslint-config/flat');
const boundaries = require('eslint-plugin-boundaries');
const importX = require('eslint-plugin-import-x');
const {defineConfig, globalIgnores} = require('eslint/config');

const TEST_FILES = [
  '**/*.test.{ts,tsx}',
  'test/**',
  'e2e/*.ts',
  'e2e/screenshots/**',
];

const IMPORTABLE_LAYERS = {
  app: ['screens', 'features', 'entities', 'shared'],
  screens: ['features', 'entities', 'shared'],
  features: ['features', 'entities', 'shared'],
  entities: ['entities', 'shared'],
  shared: ['shared'],
};

const HEX_COLOR_PATTERN = '/#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})\\b/i';

module.exports = defineConfig(
  // The server has its own configuration.
  globalIgnores([
    'android',
    'build',
    'ios',
    'server',
    'vendor',
    'src/shared/api/generated',
  ]),
  // The preset does not match .mts files.
  reactNativeConfig.map(config =>
    config.files?.includes('**/*.ts')
      ? {...config, files: [...config.files, '**/*.mts']}
      : config,
  ),
  {
    rules: {
      curly: 'error',
      // `void` marks a promise that is not awaited on purpose.
      'no-void': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    languageOptions: {
      parserOptions: {projectService: true, tsconfigRootDir: __dirname},
    },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    files: ['**/*.mts'],
    languageOptions: {
      parserOptions: {projectService: false, project: 'scripts/tsconfig.json'},
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        {allowExpressions: true},
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    plugins: {boundaries, 'import-x': importX},
    settings: {
      'boundaries/elements': [
        {type: 'app', pattern: 'src/app'},
        {type: 'screens', pattern: 'src/screens/*'},
        {type: 'features', pattern: 'src/features/*'},
        {type: 'entities', pattern: 'src/entities/*'},
        {type: 'shared', pattern: 'src/shared/*'},
      ],
      'import/resolver': {typescript: true},
      'import-x/resolver': {typescript: true},
      'import-x/extensions': ['.ts', '.tsx'],
    },
    rules: {
      'boundaries/dependencies': [
        'error',
        {
          default: 'disallow',
          message:
            "Imports point down (app, screens, features, entities, shared) and through a slice's index.ts.",
          policies: [
            ...Object.entries(IMPORTABLE_LAYERS).map(
              ([layer, importableLayers]) => ({
                from: {element: {type: layer}},
                allow: {
                  to: {
                    element: {
                      type: importableLayers,
                      fileInternalPath: 'index.ts',
                    },
                  },
                },
              }),
            ),
            {allow: {to: {element: {path: 'src/shared/lib'}}}},
          ],
        },
      ],
      'boundaries/no-unknown-files': 'error',
      'import-x/no-cycle': ['error', {ignoreExternal: true}],
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__', 'process'],
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^zod(?!/v3$)',
              message:
                'Import "zod/v3". Every other entry point adds about 500 kB of bytecode.',
            },
            {
              group: ['**/dev/**', '**/test/**', '**/server/**'],
              message:
                'Release source must not import from dev/, test/ or server/.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: [...TEST_FILES, 'src/shared/ui/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: `Literal[value=${HEX_COLOR_PATTERN}], TemplateElement[value.raw=${HEX_COLOR_PATTERN}]`,
          message: 'Hex colours belong in src/shared/ui/theme.',
        },
      ],
    },
  },
);
