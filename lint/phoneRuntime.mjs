const MISSING_GLOBALS = [
  'Buffer',
  'crypto',
  'document',
  'FinalizationRegistry',
  'indexedDB',
  'localStorage',
  'location',
  'navigator',
  'sessionStorage',
  'SharedArrayBuffer',
  'WebAssembly',
  'window',
  'Worker',
];

const MISSING_INTL_CLASSES = [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];

/** Packages that reach a device ability. The rest of the app gets them through an adapter. */
const DEVICE_PACKAGES = [
  '@react-native-async-storage/*',
  '@react-native-community/netinfo',
  'expo-asset',
  'expo-audio',
  'expo-constants',
  'expo-crypto',
  'expo-document-picker',
  'expo-file-system',
  'expo-haptics',
  'expo-keep-awake',
  'expo-localization',
  'expo-media-library',
  'expo-secure-store',
  'expo-sharing',
  'expo-splash-screen',
  'expo-sqlite',
  'react-native-audio-api',
  'react-native-fast-tflite',
  'react-native-view-shot',
];

const message = 'Hermes and React Native do not provide it.';

export const phoneRuntimeRules = [
  {
    files: ['mobile/index.ts', 'mobile/app/**', 'contract/src/**'],
    ignores: ['**/__tests__/**'],
    rules: {
      'import/no-nodejs-modules': 'error',
      'no-restricted-globals': ['error', ...MISSING_GLOBALS.map((name) => ({ name, message }))],
      'no-restricted-properties': [
        'error',
        ...MISSING_INTL_CLASSES.map((property) => ({ object: 'Intl', property, message })),
        { property: 'toSorted', message },
      ],
    },
  },
  {
    files: ['mobile/app/**'],
    ignores: ['**/__tests__/**', 'mobile/app/native/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: DEVICE_PACKAGES, message: 'Wrap it in an adapter under app/native.' }] },
      ],
    },
  },
];
