const js = require('@eslint/js');
const react = require('eslint-plugin-react');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');
const typescript = require('typescript-eslint');

// A folder may import from the folders after it, never from those before it.
const LAYERS = ['components', 'hooks', 'background', 'store', 'network', 'device', 'wording', 'river', 'utils', 'types'];
const PURE_LAYERS = ['wording', 'river', 'utils', 'types'];
const TESTS = ['**/*.test.{ts,tsx}', 'tests/support/**', 'tests/browser/**'];

const restrictImports = (...patterns) => ({
  'no-restricted-imports': [
    'error',
    {
      paths: [
        {name: 'd3-array', importNames: ['median', 'quantile'], message: 'Returns undefined on Hermes. Sort a copy and use quantileSorted.'},
        ...['date-fns', '@expo/vector-icons', '@expo-google-fonts/lato'].map(name => ({name, message: 'Metro does not tree-shake. Import by subpath.'})),
      ],
      patterns: [{regex: '^\\.', message: 'Use an absolute import.'}, ...patterns],
    },
  ],
});

const missingOnHermes = [{property: 'toSorted'}, {property: 'randomUUID'}, ...['RelativeTimeFormat', 'PluralRules', 'Segmenter'].map(property => ({object: 'Intl', property}))].map(
  ban => ({...ban, message: 'Hermes does not have this.'}),
);

const layerRules = LAYERS.map((layer, index) => ({
  files: [`${layer}/**`],
  ignores: TESTS,
  rules: restrictImports(
    {regex: `^(${['tests', 'standIn', 'scripts', 'bench', ...LAYERS.slice(0, index)].join('|')})(/|$)`, message: `Imports run one way: ${LAYERS.join(' → ')}.`},
    ...(PURE_LAYERS.includes(layer) ? [{regex: '^(react|expo|axios|zustand|@react)', message: 'This folder is pure: no React and no I/O.'}] : []),
  ),
}));

module.exports = typescript.config(
  {ignores: ['dist', '.expo', 'android', 'ios', 'test-results', '**/node_modules']},
  js.configs.recommended,
  typescript.configs.recommendedTypeChecked,
  react.configs.flat.recommended,
  react.configs.flat['jsx-runtime'],
  reactHooks.configs.flat.recommended,
  {
    languageOptions: {parserOptions: {projectService: true}},
    linterOptions: {reportUnusedDisableDirectives: 'error'},
    settings: {react: {version: 'detect'}},
    rules: {
      ...restrictImports(),
      'no-console': 'error',
      'no-restricted-properties': ['error', ...missingOnHermes],
      'no-restricted-syntax': ['error', {selector: 'Property[key.name="signDisplay"]', message: 'Hermes does not have this.'}],
      'react/jsx-no-bind': 'error',
      'react/prop-types': 'off',
      '@typescript-eslint/no-unused-vars': ['error', {argsIgnorePattern: '^_', ignoreRestSiblings: true}],
    },
  },
  layerRules,
  {
    files: PURE_LAYERS.map(layer => `${layer}/**`),
    ignores: TESTS,
    rules: {'no-restricted-properties': ['error', ...missingOnHermes, {object: 'Date', property: 'now', message: 'Pass the time in.'}]},
  },
  {files: ['scripts/**', 'bench/**'], rules: {'no-console': 'off'}},
  {
    files: ['**/*.js', 'bench/peer/**', ...TESTS],
    extends: [typescript.configs.disableTypeChecked],
    languageOptions: {globals: {...globals.node, ...globals.jest, ...globals.browser}},
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
);
