import reactNativeConfig from '@react-native/eslint-config/flat';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescriptEslint from 'typescript-eslint';

const developmentCode = {
  regex: '^((\\.\\.?/)+(dev|test|bench)/|@foyer/dev)',
  message: 'Production code must not import dev/, test/ or bench/.',
};

const nativeLibraries = {
  regex:
    '^(expo($|-)|@react-native-community/netinfo|react-native-(background-fetch|bootsplash|config|haptic-feedback|keychain|localize|mmkv|nitro|vision-camera|webview))',
  message: 'Import native-only libraries in src/platform/.',
};

const platformImplementations = {
  regex: '/platform/(?!app-dependencies$)',
  message: 'Only index.js imports the native implementations.',
};

function restrictLayers(...layers) {
  return {
    regex: `^(\\.\\./)+(${layers.join('|')})/`,
    message:
      'Imports go one way: screens, then components, hooks and redux, then services.',
  };
}

function restrictImports(files, ...patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const appPatterns = [developmentCode, nativeLibraries, platformImplementations];

export default defineConfig(
  globalIgnores(['android', 'ios', 'output', '**/dist', '**/.expo']),
  reactNativeConfig,
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescriptEslint.configs.strict],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    languageOptions: { globals: globals.node },
    rules: {
      curly: 'error',
      'no-void': ['error', { allowAsStatement: true }],
    },
  },
  {
    files: ['App.tsx', '{src,core/src,server/src}/**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: { '@typescript-eslint/no-floating-promises': 'error' },
  },
  {
    files: ['App.tsx', 'index.js', '{src,core/src}/**/*.{ts,tsx}'],
    rules: { 'no-console': 'error', 'react-native/no-color-literals': 'error' },
  },
  restrictImports(['index.js', '{core,server}/src/**/*.ts'], developmentCode),
  restrictImports(['App.tsx', 'src/**/*.{ts,tsx}'], ...appPatterns),
  restrictImports(
    ['src/{components,hooks}/**/*.{ts,tsx}'],
    ...appPatterns,
    restrictLayers('screens'),
  ),
  restrictImports(
    ['src/redux/**/*.ts'],
    ...appPatterns,
    restrictLayers('screens', 'navigation', 'components', 'hooks'),
  ),
  restrictImports(
    ['src/services/**/*.ts'],
    ...appPatterns,
    restrictLayers('screens', 'navigation', 'components', 'hooks', 'redux'),
    { regex: '^react($|-)', message: 'Services do not depend on React.' },
  ),
  restrictImports(['src/platform/**/*.{ts,tsx}'], developmentCode),
);
