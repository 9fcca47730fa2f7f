import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const missingInHermes = 'Hermes does not implement this API.';

export default defineConfig(
  globalIgnores(['android', 'ios', 'server', 'build', 'coverage', 'test-results', '**/*.gen.ts']),
  js.configs.recommended,
  typescript.configs.strict,
  typescript.configs.stylistic,
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
    },
  },
  {
    files: ['**/*.{js,mjs,cjs}'],
    rules: { 'no-undef': 'off', '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}'],
    extends: [typescript.configs.strictTypeCheckedOnly, reactHooks.configs.flat.recommended],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-globals': ['error', { name: 'crypto', message: missingInHermes }],
      'no-restricted-imports': [
        'error',
        { name: 'date-fns', message: 'Import by subpath: Metro does not tree-shake.' },
        { name: 'react-native', importNames: ['Alert'], message: 'Use a sheet or a toast.' },
      ],
      'no-restricted-properties': [
        'error',
        ...['RelativeTimeFormat', 'Segmenter', 'DisplayNames'].map((property) => ({
          object: 'Intl',
          property,
          message: missingInHermes,
        })),
        { property: 'toSorted', message: missingInHermes },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Property[key.name="notation"][value.value="compact"]',
          message: missingInHermes,
        },
        {
          selector:
            'ImportDeclaration[source.value="react-native"] > ImportSpecifier[local.name="Text"]',
          message: 'Use the shared Text component, which sets the font and the color.',
        },
        {
          selector:
            'JSXOpeningElement[name.name=/^(FlashList|PagedList|QueryList|Svg|BottomSheet.*|Keyboard.*View)$/] > JSXAttribute[name.name="className"]',
          message: 'On a phone, className works only on core components. Use style.',
        },
        {
          selector:
            'JSXOpeningElement[name.type="JSXMemberExpression"] > JSXAttribute[name.name="className"]',
          message: 'On a phone, className works only on core components. Use style.',
        },
        {
          selector:
            'JSXAttribute[name.name="style"] > JSXExpressionContainer > ArrowFunctionExpression',
          message: 'NativeWind drops a style function on a phone. Use an active: class.',
        },
      ],
    },
  },
);
