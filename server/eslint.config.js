import js from '@eslint/js';
import {defineConfig} from 'eslint/config';
import tseslint from 'typescript-eslint';

export default defineConfig(
  {ignores: ['dist']},
  js.configs.recommended,
  {
    files: ['**/*.ts'],
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: {parserOptions: {projectService: true, tsconfigRootDir: import.meta.dirname}},
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', {allowExpressions: true}],
      '@typescript-eslint/no-non-null-assertion': 'error',
      // Express recognizes an error handler by its four parameters.
      '@typescript-eslint/no-unused-vars': ['error', {argsIgnorePattern: '^_'}],
      curly: 'error',
      eqeqeq: 'error',
      // Vitest requires a fixture to destructure its first parameter, even when it needs nothing.
      'no-empty-pattern': ['error', {allowObjectPatternsAsParameters: true}],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['src/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {patterns: [{group: ['**/dev/**', '**/test/**'], message: 'src/ must not use stand-ins.'}]},
      ],
    },
  },
);
