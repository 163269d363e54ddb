import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { fontLicences, libraryLicences } from 'app/assets/generated/licences';
import { composeLicenceText } from '../licences/licenceTexts';
import { listShippedPackages } from '../licences/shippedPackages';
import { resolveRepositoryPath } from '../paths';
import { readTable } from '../tables';

const createEntry = (version, ...dependencyNames) => ({
  version,
  license: 'MIT',
  dependencies: Object.fromEntries(dependencyNames.map((name) => [name, '*'])),
});
const listIds = (packages) =>
  listShippedPackages(packages, 'mobile').map(({ name, version }) => `${name}@${version}`);

describe('listShippedPackages', () => {
  it('resolves a nested version before a hoisted one', () => {
    const packages = {
      mobile: createEntry('1', 'parent'),
      'node_modules/parent': createEntry('1', 'child'),
      'node_modules/parent/node_modules/child': createEntry('2', 'parent'),
      'node_modules/child': createEntry('3'),
    };
    expect(listIds(packages)).toEqual(['parent@1', 'child@2']);
  });

  it("lists a workspace's dependencies but not the workspace", () => {
    const packages = {
      mobile: createEntry('1', '@songbough/contract'),
      'node_modules/@songbough/contract': { link: true, resolved: 'contract' },
      contract: createEntry('1', 'zod'),
      'node_modules/zod': createEntry('4'),
    };
    expect(listIds(packages)).toEqual(['zod@4']);
  });

  it('leaves out a build tool and what only it needs', () => {
    const packages = {
      mobile: createEntry('1', '@expo/cli', '@babel/runtime'),
      'node_modules/@expo/cli': createEntry('1', 'ora'),
      'node_modules/@babel/runtime': createEntry('7'),
      'node_modules/ora': createEntry('1'),
    };
    expect(listIds(packages)).toEqual(['@babel/runtime@7']);
  });
});

describe('composeLicenceText', () => {
  it.each(['MIT', 'ISC', 'BSD-2-Clause', 'BSD-3-Clause'])(
    "replaces the %s template's copyright line",
    (licenceId) => {
      expect(composeLicenceText('Copyright (c) Wren', licenceId).match(/Copyright \(c\).*/g)).toEqual([
        'Copyright (c) Wren',
      ]);
    },
  );
});

describe('bundled licences', () => {
  const libraryNames = libraryLicences.map(({ name }) => name);

  it("cover every third-party dependency of the app's release build", () => {
    const { dependencies } = JSON.parse(readFileSync(resolveRepositoryPath('mobile/package.json'), 'utf8'));
    const unlistedNames = Object.keys(dependencies).filter((name) => !libraryNames.includes(name));
    expect(unlistedNames).toEqual(['@songbough/contract', 'expo-dev-client']);
  });

  it('name native code only of packages that the app still ships', () => {
    const rows = readTable('native-libraries.csv', z.object({ package: z.string() }));
    expect(rows.filter((row) => !libraryNames.includes(row.package))).toEqual([]);
  });

  it("hold the full text of FFmpeg's licence", () => {
    expect(libraryLicences.find(({ name }) => name === 'FFmpeg').text).toContain(
      'END OF TERMS AND CONDITIONS',
    );
  });

  it('hold a text for every library', () => {
    expect(libraryLicences.filter(({ text }) => text.length < 200)).toEqual([]);
  });

  it('hold the Open Font License of all five typefaces', () => {
    expect(fontLicences.filter(({ text }) => text.includes('SIL OPEN FONT LICENSE'))).toHaveLength(5);
  });
});
