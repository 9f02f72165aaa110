import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const importPlugin = expoConfig.find(({ plugins }) => plugins?.import).plugins.import;
const testFiles = [
  '**/*.test.{ts,tsx}',
  '**/__tests__/**',
  '**/test/**',
  'e2e/**',
  'bench/**',
  '*.config.ts',
];

/** Imports point one way: tests, then dev, then apps, then packages. */
function restrictImports(directory, forbiddenWorkspaces) {
  return {
    files: [`${directory}/**`],
    ignores: testFiles,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: `^(@headgate/|(\\.\\./)+(apps/)?)(${['dev', 'preview', ...forbiddenWorkspaces].join('|')})(/|$)`,
              message: 'Production code imports neither dev/ nor another app.',
            },
            {
              regex: '^(lucide-react-native|date-fns|@expo-google-fonts/[a-z-]+)$',
              allowTypeImports: true,
              message: 'Metro does not tree-shake: import the single icon, function or font.',
            },
          ],
        },
      ],
    },
  };
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/generated/', 'test-results/', 'playwright-report/']),
  {
    files: ['apps/mobile/**', 'apps/console/**', 'dev/preview/**'],
    extends: [expoConfig],
    // The compiler checks imports, and these rules parse every dependency again.
    rules: Object.fromEntries(
      [
        'no-unresolved',
        'namespace',
        'named',
        'default',
        'export',
        'no-named-as-default',
        'no-named-as-default-member',
        'no-duplicates',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescriptEslint.configs.strict],
    plugins: { import: importPlugin },
    settings: { 'import/internal-regex': '^@/' },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', ['sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          pathGroups: [{ pattern: '@headgate/**', group: 'external' }],
        },
      ],
      eqeqeq: 'error',
      'no-duplicate-imports': 'error',
      'max-lines': ['error', 300],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/no-invalid-void-type': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: testFiles,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-unsafe-argument': 'error',
      '@typescript-eslint/no-unsafe-assignment': 'error',
      '@typescript-eslint/no-unsafe-call': 'error',
      '@typescript-eslint/no-unsafe-member-access': 'error',
      '@typescript-eslint/no-unsafe-return': 'error',
    },
  },
  restrictImports('apps/mobile', ['server', 'console']),
  restrictImports('apps/console', ['server', 'mobile']),
  restrictImports('apps/server', ['mobile', 'console']),
  restrictImports('packages', ['mobile', 'console', 'server']),
);
