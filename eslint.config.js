const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}'];

const COLOR_PATTERN = String.raw`/^(#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|(rgb|hsl)a?\(|(white|black)$)/i`;

const colorRestriction = {
  selector: `Literal[value=${COLOR_PATTERN}], TemplateElement[value.raw=${COLOR_PATTERN}]`,
  message: 'Read colours from the theme: night vision cannot replace a colour literal.',
};

const clockRestriction = {
  selector:
    "CallExpression[callee.object.name='Date'][callee.property.name='now'], NewExpression[callee.name='Date'][arguments.length=0]",
  message: 'Read the current time from the injected clock service.',
};

const environmentRestriction = {
  selector:
    "Identifier[name='__DEV__'], BinaryExpression[left.object.name='Platform'][left.property.name='OS'][right.value='web']",
  message: 'src/ has no browser or development branches. Inject a stand-in from dev/ instead.',
};

const bareSpaceRestriction = {
  selector: "JSXElement[openingElement.name.name!='Text'] > JSXExpressionContainer > Literal[value=' ']",
  message: 'A phone renders strings only inside Text. A browser hides this error.',
};

function restrictSyntax(...restrictions) {
  return { 'no-restricted-syntax': ['error', environmentRestriction, bareSpaceRestriction, ...restrictions] };
}

module.exports = defineConfig([
  globalIgnores([
    '{android,build,coverage,ios,pipeline,screenshots,server,test-results}/',
    '**/.expo/',
    'dev/dist/',
    '**/*.generated.ts',
  ]),
  expoConfig,
  {
    settings: { 'import/internal-regex': '^@(assets|test)?/' },
    rules: {
      // tsc and dependency-cruiser cover these rules, which parse every imported module.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommended.map(({ rules = {} }) => ({ rules }))],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      // Metro bundles assets through `require`.
      '@typescript-eslint/no-require-imports': [
        'error',
        { allow: ['^@assets/', String.raw`\.(png|ttf|db)$`] },
      ],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['src/**/*.tsx'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              'accessibilityHint',
              'accessibilityLabel',
              'aria-label',
              'label',
              'placeholder',
              'title',
            ],
          },
          callees: { include: ['String'] },
          // Digits, punctuation and symbols need no translation.
          words: { exclude: [/^\P{L}*$/u] },
        },
      ],
    },
  },
  { files: ['src/**'], ignores: TEST_FILES, rules: restrictSyntax(colorRestriction, clockRestriction) },
  { files: ['src/theme/**'], ignores: TEST_FILES, rules: restrictSyntax(clockRestriction) },
  { files: ['src/services/**'], ignores: TEST_FILES, rules: restrictSyntax(colorRestriction) },
]);
