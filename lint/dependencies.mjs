const APP = './mobile/app';

const COMMUNITY_CODE = ['community', 'components/plaza', 'components/account'];

/** Components that the community screens share with the garden. They take their data as props. */
const SHARED_COMPONENTS = [
  'components/common',
  'components/species',
  'components/drawing',
  'components/garden/geometry',
  'components/garden/painting',
  'components/garden/scene',
];

/** Lets `directories` import only themselves and `allowedPaths` from the app. */
function restrictAppImports(directories, allowedPaths, message) {
  return {
    target: directories.map((directory) => `${APP}/${directory}`),
    from: APP,
    except: [...directories, ...allowedPaths].map((path) => `./${path}`),
    message,
  };
}

const PRODUCT_ZONES = [
  { target: ['./mobile', './server', './contract', './model'], from: ['./dev', './test'] },
  { target: ['./mobile', './contract'], from: ['./server', './model'] },
  { target: ['./server', './contract'], from: './mobile' },
];

const CONTEXT_MODULES = ['adapters', 'domain', 'services.ts', 'useRequiredContext.ts'];

const APP_ZONES = [
  restrictAppImports(['domain'], []),
  restrictAppImports(['recognition'], ['domain']),
  restrictAppImports(['storage'], CONTEXT_MODULES),
  restrictAppImports(['listening'], [...CONTEXT_MODULES, 'recognition']),
  restrictAppImports(['community'], CONTEXT_MODULES),
  restrictAppImports(
    [...COMMUNITY_CODE, ...SHARED_COMPONENTS],
    [...CONTEXT_MODULES, 'assets/types.ts', 'locales', 'navigation/routes.ts', 'theme'],
    'Community code has no access to the garden: it is handed species ids only.',
  ),
  {
    target: [`${APP}/!(native)/**`, `${APP}/*.{ts,tsx}`],
    from: `${APP}/native`,
    message: 'Only an entry point imports native adapters.',
  },
];

export const dependencyRules = [
  { rules: { 'import/no-restricted-paths': ['error', { zones: PRODUCT_ZONES }] } },
  {
    files: ['mobile/app/**'],
    ignores: ['**/__tests__/**'],
    rules: { 'import/no-restricted-paths': ['error', { zones: [...PRODUCT_ZONES, ...APP_ZONES] }] },
  },
  {
    files: [...COMMUNITY_CODE, ...SHARED_COMPONENTS].map((directory) => `mobile/app/${directory}/**`),
    ignores: ['**/__tests__/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Identifier[name="openDatabase"]',
          message: 'Community code has no access to the garden database.',
        },
      ],
    },
  },
];
