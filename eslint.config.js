const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const TESTS = ['**/__tests__/**', 'e2e/**', 'test/**'];

const refuse = (message, ...group) => ({ group, message });
const otherPackages = (...names) =>
    refuse(
        'Imports point one way: mobile, web and api import shared, and no package imports dev.',
        ...['dev', ...names].flatMap((name) => [`@rosinbook/${name}`, `@rosinbook/${name}/**`, `**/../${name}/**`]),
        '**/../e2e/**',
        '**/../bench/**',
        '**/../test/**'
    );
const restrictImports = (patterns, paths = []) => ({ 'no-restricted-imports': ['error', { patterns, paths }] });

// Metro keeps every module that an index file names.
const WHOLE_LIBRARIES = [
    'date-fns',
    'date-fns/locale',
    '@expo/vector-icons',
    '@expo-google-fonts/barlow',
    '@expo-google-fonts/barlow-condensed',
].map((name) => ({ name, allowTypeImports: true, message: 'Import the one function, locale, icon set or font by its own path.' }));

const NOT_IN_HERMES = 'Hermes, the engine on phones, lacks this.';
const HERMES_RULES = {
    'no-restricted-globals': ['error', ...['crypto', 'Iterator'].map((name) => ({ name, message: NOT_IN_HERMES }))],
    'no-restricted-properties': [
        'error',
        ...['Segmenter', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames'].map((property) => ({
            object: 'Intl',
            property,
            message: NOT_IN_HERMES,
        })),
        ...['toSorted', 'groupBy'].map((property) => ({ property, message: NOT_IN_HERMES })),
        { object: 'globalThis', property: 'crypto', message: NOT_IN_HERMES },
    ],
};
const HERMES_SYNTAX = [
    {
        selector:
            'CallExpression[callee.property.name=/^(map|filter|reduce|some|every|find|flatMap|forEach|take|drop|toArray)$/]' +
            ':matches([callee.object.callee.property.name=/^(keys|values|entries)$/][callee.object.arguments.length=0],' +
            "[callee.object.callee.property.name='matchAll'])",
        message: 'Hermes has no iterator helpers: spread into an array first.',
    },
    {
        selector: "NewExpression[callee.name='TextDecoder'][arguments.length>0]:not([arguments.0.value='utf-8'])",
        message: 'On phones TextDecoder reads UTF-8 only.',
    },
];
const COLOR_LITERAL = { selector: 'Literal[value=/^(#[0-9a-fA-F]{6,8}|rgba?\\(.*)$/]', message: 'Take colours from the theme.' };

module.exports = defineConfig([
    globalIgnores(['**/dist', '**/.expo', '**/.cache', '**/test-results', '**/expo-env.d.ts']),
    expo,
    {
        // tsc checks these, without parsing every imported library again.
        rules: Object.fromEntries(
            ['namespace', 'named', 'default', 'export', 'no-unresolved', 'no-named-as-default', 'no-named-as-default-member'].map(
                (rule) => [`import/${rule}`, 'off']
            )
        ),
    },
    { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
    {
        files: ['**/*.{ts,tsx}'],
        ignores: TESTS,
        rules: {
            '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
            '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
            '@typescript-eslint/no-import-type-side-effects': 'error',
            '@typescript-eslint/no-explicit-any': 'error',
            '@typescript-eslint/no-non-null-assertion': 'error',
        },
    },
    { files: ['packages/**'], rules: restrictImports([otherPackages()]) },
    // Playwright's fixtures take a callback named `use`.
    { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
    {
        files: ['packages/shared/**'],
        ignores: TESTS,
        rules: {
            ...HERMES_RULES,
            'no-restricted-syntax': [
                'error',
                ...HERMES_SYNTAX,
                {
                    selector:
                        "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
                    message: 'shared has no clock: take the time as an argument.',
                },
            ],
            ...restrictImports(
                [
                    otherPackages('mobile', 'web', 'api'),
                    refuse('shared is pure: no React and no I/O.', 'react*', 'expo*', 'node:*'),
                ],
                WHOLE_LIBRARIES
            ),
        },
    },
    {
        files: ['packages/mobile/**'],
        ignores: TESTS,
        rules: {
            ...HERMES_RULES,
            'no-restricted-syntax': ['error', ...HERMES_SYNTAX, COLOR_LITERAL],
            ...restrictImports([otherPackages('web', 'api')], WHOLE_LIBRARIES),
        },
    },
    {
        files: ['packages/web/**'],
        ignores: TESTS,
        rules: { 'no-restricted-syntax': ['error', COLOR_LITERAL], ...restrictImports([otherPackages('mobile', 'api')]) },
    },
    { files: ['packages/api/**'], ignores: TESTS, rules: restrictImports([otherPackages('mobile', 'web')]) },
]);
