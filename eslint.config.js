const js = require('@eslint/js');
const prettier = require('eslint-plugin-prettier/recommended');
const reactHooks = require('eslint-plugin-react-hooks');
const importSort = require('eslint-plugin-simple-import-sort');
const unusedImports = require('eslint-plugin-unused-imports');
const globals = require('globals');
const ts = require('typescript-eslint');

// Imports point down this list.
const LAYERS = [
  'templates',
  'components',
  'actions',
  'stores',
  'services',
  'imaging',
  'fits',
  'helpers',
  'i18n',
];
const PIXEL_LAYERS = ['imaging', 'fits'];
// And down this one inside src/imaging, below `tasks.ts`.
const IMAGING = [
  'simulation',
  'stack',
  'choice',
  'masters',
  'preview',
  'normalisation',
  'lights',
  'combine',
  'calibration',
  'stars',
  'matching',
  'measure',
  'job',
  'pool',
  'basics',
];
// And down the domains of src/actions, below `launch.ts`.
const ACTIONS = [
  'build-all',
  'master-builder',
  'masters',
  'library',
  'project',
  'viewer',
  'figures',
  'files',
];
// And down the stages of a master, below its plan.
const MASTERS = ['building', 'checking', 'sorting'];
const TESTS = ['**/__tests__/**', 'testing/**'];

const importRule = (layer, files, ...patterns) => ({
  files,
  ignores: TESTS,
  rules: {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            regex: '^\\.\\./',
            message: 'Leave a folder through the @/ alias.',
          },
          {
            regex: `^@/(${['app', ...LAYERS.slice(0, LAYERS.indexOf(layer))].join('|')})(/|$)`,
            // Formatters name the shapes that they format.
            allowTypeImports: layer === 'helpers' || layer === 'i18n',
            message: 'Imports point down the layers.',
          },
          ...(PIXEL_LAYERS.includes(layer)
            ? [
                {
                  regex: '^(?!\\.|@/(imaging|fits)/)',
                  allowTypeImports: true,
                  message: 'Pixel code imports only pixel code.',
                },
              ]
            : []),
          ...patterns,
        ],
      },
    ],
  },
});

const above = (folder, top, parts, part) => ({
  regex: `^@/${folder}/(${[...top, ...parts.slice(0, parts.indexOf(part))].join('|')})(/|$)`,
  message: `Imports point down the parts of src/${folder}.`,
});

const aboveInImaging = (part) => above('imaging', ['tasks'], IMAGING, part);

const layerRules = [
  ...LAYERS.map((layer) => importRule(layer, [`src/${layer}/**`])),
  ...ACTIONS.map((part) =>
    importRule(
      'actions',
      [`src/actions/${part}/**`],
      above('actions', ['launch'], ACTIONS, part),
    ),
  ),
  ...IMAGING.map((part) =>
    importRule(
      'imaging',
      [`src/imaging/${part}{.ts,/**}`],
      aboveInImaging(part),
    ),
  ),
  ...MASTERS.map((part) =>
    importRule(
      'imaging',
      [`src/imaging/masters/${part}/**`],
      aboveInImaging('masters'),
      above('imaging/masters', ['plan', 'build-set'], MASTERS, part),
    ),
  ),
];

module.exports = ts.config(
  {
    ignores: [
      'dist',
      'dist-phones',
      '.cache',
      '.expo',
      'ios',
      'android',
      'coverage',
    ],
  },
  js.configs.recommended,
  ts.configs.recommended,
  prettier,
  {
    plugins: {
      'react-hooks': reactHooks,
      'simple-import-sort': importSort,
      'unused-imports': unusedImports,
    },
    rules: {
      ...reactHooks.configs.recommended.rules,
      'no-duplicate-imports': ['error', { allowSeparateTypeImports: true }],
      'simple-import-sort/imports': 'error',
      'simple-import-sort/exports': 'error',
      'unused-imports/no-unused-imports': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.js', ...TESTS],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  layerRules,
);
