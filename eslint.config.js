const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');
const typescript = require('typescript-eslint');

/** Forbids imports from the named top-level directories and packages. */
function forbidImports(files, directories, packages = []) {
  const patterns = [
    { regex: `^(\\.\\.?/)+(${directories.join('|')})/` },
    ...packages.map((name) => ({ regex: `^${name}` })),
  ];
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '.cache/', 'test-results/']),
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...typescript.configs.recommended.at(-1).rules,
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
      // React Navigation's global route types need a namespace and an empty interface.
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      // The compiler checks these, and the rules parse every dependency to do the same.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: ['test/components/**'], languageOptions: { globals: globals.jest } },
  // Playwright requires a fixture's first parameter to be a destructuring pattern.
  {
    files: ['test/browser/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  forbidImports(
    ['domain/**'],
    ['src', 'server', 'dev', 'test', 'bench'],
    ['react', 'expo', 'node:', 'kysely'],
  ),
  forbidImports(['server/**'], ['src', 'dev', 'test', 'bench'], ['react']),
  forbidImports(['src/**', 'App.tsx', 'index.ts'], ['server', 'dev', 'test', 'bench'], ['node:']),
  forbidImports(['src/screens/**'], ['navigation', 'server', 'dev', 'test', 'bench'], ['node:']),
  {
    files: ['src/{screens,components}/**'],
    rules: { 'no-restricted-globals': ['error', 'fetch', 'window', 'document'] },
  },
]);
