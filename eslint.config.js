const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-plugin-prettier/recommended');

// A layer may import only from itself and from the layers after it.
const layers = [
  ['dev', 'tests'],
  ['index.tsx'],
  ['src/lib/services/native'],
  ['app', 'src/App.tsx'],
  ['src/components'],
  [
    'src/lib/copy',
    'src/lib/hooks',
    'src/lib/haptics.ts',
    'src/lib/icons.ts',
    'src/lib/navigation.ts',
  ],
  ['src/lib/stores'],
  ['src/lib/drafts', 'src/lib/plan', 'src/lib/ads'],
  ['src/lib/detection', 'src/lib/stitching', 'src/lib/rendering'],
  ['src/lib/geometry', 'src/lib/schemas', 'src/lib/async', 'src/lib/skia'],
  ['src/theme'],
];

const layerZones = layers.slice(1).map((target, index) => ({
  target,
  from: layers.slice(0, index + 1).flat(),
}));

const primitivesZone = {
  target: 'src/components/ui',
  from: ['src/lib/stores', 'src/lib/drafts', 'src/lib/schemas'],
};

module.exports = defineConfig([
  { ignores: ['build', 'ios', 'android', 'dev/web/{public,dist}', '**/.expo'] },
  expoConfig,
  prettierConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, primitivesZone] },
      ],
      'no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          message: 'The barrel bundles every icon. Use @/lib/icons.',
          allowTypeImports: true,
        },
      ],
    },
  },
  {
    files: ['index.tsx', '{app,src,dev,modules}/**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes has no toSorted.' },
      ],
    },
  },
  {
    files: ['**/*.{js,cjs}'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
]);
