import { describe, expect, it } from 'vitest';
import {
  birdSchema,
  birdsSchema,
  nicknameSchema,
  passwordSchema,
  publicTextSchema,
  usernameSchema,
} from '../fields';
import { countCharacters } from '../text';

function getIssueCodes(schema, value) {
  return schema.safeParse(value).error?.issues.map((issue) => issue.message) ?? [];
}

function createBirds(birdCount) {
  return Array.from({ length: birdCount }, (_, index) => ({
    commonName: '鸟',
    scientificName: `Avis n${index}`,
  }));
}

describe('countCharacters', () => {
  it.each([
    ['', 0],
    ['白头鹎', 3],
    ['𠮷', 1],
    ['👨‍👩‍👧', 5],
  ])('counts the code points of %j', (text, expected) => {
    expect(countCharacters(text)).toBe(expected);
  });
});

describe('usernameSchema', () => {
  it('normalises capitals, full-width letters and outer spaces', () => {
    expect(usernameSchema.parse('\u3000Ｍｅｉ＿Lin７ ')).toBe('mei_lin7');
  });

  it.each([
    ['abc', []],
    ['a'.repeat(20), []],
    [' ', ['username_required']],
    ['ab', ['username_length']],
    ['a'.repeat(21), ['username_length']],
    ['mei lin', ['username_characters']],
    ['小林さん', ['username_characters']],
  ])('reports %j as %j', (username, expected) => {
    expect(getIssueCodes(usernameSchema, username)).toEqual(expected);
  });
});

describe('nicknameSchema', () => {
  it.each([
    ['𠮷'.repeat(20), []],
    ['<b>&"', []],
    ['🐦‍⬛ 👩🏽‍🌾', []],
    ['𠮷'.repeat(21), ['nickname_too_long']],
    ['\u3000 ', ['nickname_required']],
    ['\u200b\u3164', ['nickname_required']],
    ['a\nb', ['nickname_characters']],
    ['a\u0000', ['nickname_characters']],
    ['a\u202eb', ['nickname_characters']],
    ['a\ud800', ['nickname_characters']],
  ])('reports %j as %j', (nickname, expected) => {
    expect(getIssueCodes(nicknameSchema, nickname)).toEqual(expected);
  });
});

describe('passwordSchema', () => {
  it('keeps outer spaces', () => {
    expect(passwordSchema.parse(' correct horse ')).toBe(' correct horse ');
  });

  it.each([
    ['a'.repeat(8), []],
    ['𠮷'.repeat(128), []],
    ['', ['password_required']],
    ['𠮷'.repeat(7), ['password_length']],
    ['a'.repeat(129), ['password_length']],
    ['password\u0000', ['password_characters']],
  ])('reports %j as %j', (password, expected) => {
    expect(getIssueCodes(passwordSchema, password)).toEqual(expected);
  });
});

describe('publicTextSchema', () => {
  it('trims the text and converts line breaks to LF', () => {
    expect(publicTextSchema.parse(' 一\r\n二\r三\u2028四\n')).toBe('一\n二\n三\n四');
  });

  it.each([
    ['𠮷'.repeat(500), []],
    ['👨‍👩‍👧 ❤️ 1️⃣ 🇯🇵', []],
    ['𠮷'.repeat(501), ['public_text_too_long']],
    ['\n\u3000\n', ['public_text_required']],
    ['a\u001bb', ['public_text_characters']],
    ['a\u2066b', ['public_text_characters']],
    ['a\udc00b', ['public_text_characters']],
  ])('reports %j as %j', (text, expected) => {
    expect(getIssueCodes(publicTextSchema, text)).toEqual(expected);
  });
});

describe('birdSchema', () => {
  it('drops a field that a later server adds to a response', () => {
    const [bird] = createBirds(1);
    expect(birdSchema.parse({ ...bird, family: 'Alcedinidae' })).toEqual(bird);
  });
});

describe('birdsSchema', () => {
  it.each([
    [0, ['birds_required']],
    [1, []],
    [30, []],
    [31, ['birds_too_many']],
  ])('reports %i birds as %j', (birdCount, expected) => {
    expect(getIssueCodes(birdsSchema, createBirds(birdCount))).toEqual(expected);
  });

  it('refuses one species under two names', () => {
    const birds = [
      { commonName: '普通翠鸟', scientificName: 'Alcedo atthis' },
      { commonName: 'カワセミ', scientificName: 'Alcedo atthis' },
    ];
    expect(getIssueCodes(birdsSchema, birds)).toEqual(['birds_repeated']);
  });
});
