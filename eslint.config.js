const js = require('@eslint/js');
const reactNativeConfig = require('@react-native/eslint-config/flat');
const globals = require('globals');

const ICON_BARREL = { name: 'lucide-react-native', message: "Import 'lucide-react-native/icons/<name>': the barrel adds 2.3 MB of bytecode." };

// The directories of app/src from the top layer down. A layer imports only from itself and the layers below.
const APP_LAYERS = [['navigation'], ['scenes'], ['components'], ['state', 'services'], ['sync'], ['database', 'api'], ['utils']];

const restrictImports = (files, directories) => ({
  files,
  ignores: ['**/*.test.js'],
  rules: {
    'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'navigator', 'location'],
    'no-restricted-imports': [
      'error',
      {
        paths: [ICON_BARREL],
        patterns: [{ regex: `^(\\.\\.?/)+(${directories.join('|')})/`, message: 'Imports run one way; see docs/architecture.md.' }],
      },
    ],
  },
});

module.exports = [
  { ignores: ['api/.venv/', 'api/var/', 'app/android/', 'app/build/', 'app/ios/', '**/*.d.ts', 'playwright-report/', 'test-results/'] },
  js.configs.recommended,
  ...reactNativeConfig,
  {
    settings: { react: { version: '19.2' } },
    languageOptions: {
      globals: { ...globals.es2024, ...globals.node },
      parserOptions: { requireConfigFile: false, babelOptions: { parserOpts: { plugins: ['jsx'] } } },
    },
    rules: { 'no-unused-vars': ['error', { ignoreRestSiblings: true }] },
  },
  { files: ['app/dev/**', 'api/dev/**', 'e2e/**'], languageOptions: { globals: globals.browser } },
  restrictImports(['app/src/**/*.js'], ['dev', 'test', 'native']),
  ...APP_LAYERS.map((layer, index) =>
    restrictImports(
      layer.map((directory) => `app/src/${directory}/**/*.js`),
      ['dev', 'test', 'native', ...APP_LAYERS.slice(0, index).flat()]
    )
  ),
];
