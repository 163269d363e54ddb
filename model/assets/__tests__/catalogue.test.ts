import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { createCatalogue } from 'app/domain/catalogue';
import { buildCatalogue } from '../catalogue/buildCatalogue';
import { BIRD_NAMES_PATH, CATALOGUE_PATH } from '../paths';
import { readTable } from '../tables';

const outputFiles = await buildCatalogue();
const catalogue = createCatalogue(JSON.parse(outputFiles.get(CATALOGUE_PATH)));
const { species, families, otherSounds, getSpecies } = catalogue;
const countSpecies = (predicate) => species.filter(predicate).length;

describe('catalogue', () => {
  it('divides the 6,522 classes into 6,421 birds and 101 other sounds', () => {
    const classIndices = [...species, ...otherSounds].map(({ classIndex }) => classIndex);
    expect([species.length, otherSounds.length]).toEqual([6421, 101]);
    expect(classIndices.sort((first, second) => first - second)).toEqual([...Array(6522).keys()]);
  });

  it.each(['id', 'commonNameZh', 'commonNameJa'])('gives no two birds the same %s', (field) => {
    const values = species.map((bird) => bird[field]).filter((value) => value !== null);
    expect(new Set(values).size).toBe(values.length);
  });

  it('marks the birds of both national lists', () => {
    expect([countSpecies((bird) => bird.inChina), countSpecies((bird) => bird.inJapan)]).toEqual([1205, 608]);
  });

  it('illustrates 424 birds, all on a national list', () => {
    expect(countSpecies((bird) => bird.illustrationAsset)).toBe(424);
    expect(countSpecies((bird) => bird.illustrationAsset && !bird.inChina && !bird.inJapan)).toBe(0);
  });

  it("gives Gould's Siberian Grosbeak to the long-tailed rosefinch, not the pine grosbeak", () => {
    expect(getSpecies('carpodacus-sibiricus').illustrationAsset).toBe('carpodacus-sibiricus');
    expect(getSpecies('pinicola-enucleator').illustrationAsset).toBeNull();
  });

  it('lists exactly the families of the illustrated birds', () => {
    const usedFamilies = new Set(species.map((bird) => bird.family).filter(Boolean));
    expect(families).toHaveLength(82);
    expect(new Set(families.map((family) => family.scientificName))).toEqual(usedFamilies);
  });

  it('keeps the families of each order together', () => {
    const orders = readTable('families.csv', z.object({ order: z.string() })).map((row) => row.order);
    const runs = orders.filter((order, index) => order !== orders[index - 1]);
    expect(runs).toEqual([...new Set(orders)]);
  });

  it("gives the server every bird's names", () => {
    const birdNames = JSON.parse(outputFiles.get(BIRD_NAMES_PATH));
    expect(birdNames).toHaveLength(6421);
    expect(birdNames).toContainEqual({
      scientificName: 'Alcedo atthis',
      commonNameZh: '普通翠鸟',
      commonNameJa: 'カワセミ',
    });
  });
});

describe('names', () => {
  it("prefers a correction to BirdNET's translation", () => {
    expect(getSpecies('accipiter-gentilis').commonNameZh).toBe('苍鹰');
  });

  it('removes a name that an empty correction withdraws', () => {
    expect(getSpecies('psilopogon-auricularis').commonNameJa).toBeNull();
  });

  it('joins translations by row where the Chinese file has another scientific name', () => {
    expect(getSpecies('lichmera-limbata')).toMatchObject({
      classIndex: 3213,
      commonNameZh: expect.any(String),
    });
  });

  it('leaves 1 Chinese and 38 Japanese names empty', () => {
    expect(countSpecies((bird) => bird.commonNameZh === null)).toBe(1);
    expect(countSpecies((bird) => bird.commonNameJa === null)).toBe(38);
  });

  it('has no English, bracket or space in a name', () => {
    const names = species.flatMap((bird) => [bird.commonNameZh ?? '', bird.commonNameJa ?? '']);
    expect(names.filter((name) => /[^\p{Script=Han}\p{Script_Extensions=Katakana}]/u.test(name))).toEqual([]);
  });
});

describe('pinyin', () => {
  const namedSpecies = species.filter((bird) => bird.commonNameZh !== null);

  /** Returns the distinct readings of `text` in all names that contain it. */
  function listReadings(text) {
    const readings = namedSpecies.flatMap(({ commonNameZh, pinyin }) => {
      const index = commonNameZh.indexOf(text);
      return index < 0
        ? []
        : pinyin
            .split(' ')
            .slice(index, index + text.length)
            .join(' ');
    });
    return [...new Set(readings)];
  }

  it('gives each character one syllable with a tone mark', () => {
    const wrongEntries = namedSpecies.filter(({ commonNameZh, pinyin }) => {
      const syllables = pinyin.split(' ');
      return (
        syllables.length !== commonNameZh.length ||
        !syllables.every((syllable) => /^[a-zü]*[āáǎàēéěèīíǐìōóǒòūúǔùǖǘǚǜ][a-z]*$/.test(syllable))
      );
    });
    expect(wrongEntries.map((bird) => bird.pinyin)).toEqual([]);
  });

  it.each([
    ['长尾', 'cháng wěi'],
    ['酋长', 'qiú zhǎng'],
    ['藏', 'zàng'],
    ['冠', 'guān'],
    ['卷尾', 'juǎn wěi'],
    ['发冠', 'fà guān'],
    ['缝叶莺', 'féng yè yīng'],
    ['秘鲁', 'bì lǔ'],
    ['蒙古', 'měng gǔ'],
    ['爪哇', 'zhǎo wā'],
    ['䴙䴘', 'pì tī'],
    ['䴓', 'shī'],
    ['䳭', 'jí'],
  ])('reads %s as %s in every name', (text, expected) => {
    expect(listReadings(text)).toEqual([expected]);
  });
});
