import { ESLint } from 'eslint';
import typescriptEslint from 'typescript-eslint';
import { expect, test } from 'vitest';

const { languageOptions, rules } = typescriptEslint.configs.disableTypeChecked;
const eslint = new ESLint({ overrideConfig: { languageOptions, rules } });

test.each([
  ['mobile/app/community/sample.ts', "import 'app/storage/useGarden';", 'import/no-restricted-paths'],
  [
    'mobile/app/components/plaza/Sample.tsx',
    "import '../../storage/useGarden';",
    'import/no-restricted-paths',
  ],
  [
    'mobile/app/components/account/Sample.tsx',
    "import 'app/components/garden/GardenScreen';",
    'import/no-restricted-paths',
  ],
  [
    'mobile/app/components/garden/scene/Sample.tsx',
    "import 'app/storage/useGarden';",
    'import/no-restricted-paths',
  ],
  ['mobile/app/community/sample.ts', 'adapters.openDatabase();', 'no-restricted-syntax'],
  ['mobile/app/domain/sample.ts', "import 'app/storage/useGarden';", 'import/no-restricted-paths'],
  ['mobile/app/components/listen/Sample.tsx', "import 'app/native/device';", 'import/no-restricted-paths'],
  ['mobile/app/components/listen/Sample.tsx', "import 'expo-audio';", 'no-restricted-imports'],
  ['mobile/app/sample.ts', "import '../../dev/mountApp';", 'import/no-restricted-paths'],
  ['server/src/sample.ts', "import '../../test/checkPrerequisites';", 'import/no-restricted-paths'],
  ['mobile/app/sample.ts', 'crypto.randomUUID();', 'no-restricted-globals'],
  ['mobile/app/sample.ts', "new Intl.RelativeTimeFormat('ja');", 'no-restricted-properties'],
])('lint refuses in %s: %s', async (filePath, source, expectedRuleId) => {
  const [{ messages }] = await eslint.lintText(source, { filePath });

  expect(messages.map((message) => message.ruleId)).toContain(expectedRuleId);
});
