import reactNative from '@react-native/eslint-config/flat';
import typescript from 'typescript-eslint';

export default [
    {ignores: ['**/dist/', '**/android/', '**/ios/', 'test-results/']},
    ...reactNative,
    {files: ['**/*.js'], languageOptions: {parserOptions: {requireConfigFile: false}}},
    {
        files: ['**/*.{ts,tsx}'],
        rules: {
            ...typescript.configs.recommended.at(-1).rules,
            '@typescript-eslint/no-unused-vars': [
                'error',
                {argsIgnorePattern: '^_', ignoreRestSiblings: true},
            ],
            'no-void': ['error', {allowAsStatement: true}],
        },
    },
    {files: ['**/*.test.{ts,tsx}'], rules: {'jest/valid-expect': ['error', {maxArgs: 2}]}},
];
