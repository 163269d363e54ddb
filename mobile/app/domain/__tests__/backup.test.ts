import { BackupRefusedError, MAX_BACKUP_BYTE_COUNT, parseBackup, serializeBackup } from 'app/domain/backup';

const EXPORTED_AT = '2027-01-08T21:00:00+09:00';
const CARD = {
  speciesId: 'pycnonotus-sinensis',
  firstConfirmedAt: '2026-05-03T06:30:00+08:00',
  confirmCount: 3,
  note: '清晨\n池塘边🐦',
  gardenPage: 0,
  slot: 4,
};
const BACKUP_TEXT = serializeBackup([CARD], EXPORTED_AT);

function parseContent(content: string | Buffer) {
  return parseBackup(new Uint8Array(Buffer.from(content)));
}

function getRefusal(content: string | Buffer) {
  try {
    parseContent(content);
    return null;
  } catch (error) {
    if (error instanceof BackupRefusedError) return error.refusal;
    throw error;
  }
}

function createText(cards: unknown[]) {
  return JSON.stringify({ formatVersion: 1, exportedAt: EXPORTED_AT, cards });
}

test.each([
  ['a byte-order mark', `\ufeff${BACKUP_TEXT}`],
  ['CRLF line endings', BACKUP_TEXT.replaceAll('\n', '\r\n')],
  ['tab indentation', JSON.stringify(JSON.parse(BACKUP_TEXT), null, '\t')],
  ['a space in a date', BACKUP_TEXT.replace('03T06', '03 06')],
  ['an offset without a colon', BACKUP_TEXT.replace('+08:00', '+0800')],
  ['no white space', createText([CARD])],
  ['unknown fields', createText([{ ...CARD, unlocked: true, source: 'mic' }])],
  ['CRLF and NUL in a note', createText([{ ...CARD, note: '清晨\r\n池塘\0边🐦' }])],
])('a file with %s gives the same cards', (_name, text) => {
  expect(parseContent(text).cards).toEqual([CARD]);
});

test('a lone surrogate in a note becomes the replacement character', () => {
  expect(parseContent(createText([{ ...CARD, note: '鸟\ud83d' }])).cards[0].note).toBe('鸟\ufffd');
});

test.each([
  ['an empty file', '', 'empty'],
  ['a file of white space', '\ufeff \r\n', 'empty'],
  ['a truncated file', BACKUP_TEXT.slice(0, 100), 'malformedJson'],
  ['a backup after a comment', `// garden\n${BACKUP_TEXT}`, 'malformedJson'],
  ['plain text', '白头鹎,3', 'notBackup'],
  ["another app's JSON", '{"version":1,"birds":[]}', 'notBackup'],
  ['a JSON array', '[]', 'notBackup'],
  ['JSON null', 'null', 'notBackup'],
  ['a file without cards', '{"formatVersion":1,"exportedAt":""}', 'notBackup'],
  ['a PNG image', Buffer.from('89504e470d0a1a0a', 'hex'), 'notUtf8'],
  ['UTF-16 text', Buffer.from(`\ufeff${BACKUP_TEXT}`, 'utf16le'), 'notUtf8'],
  ['GBK text', Buffer.from(createText([{ ...CARD, note: '\xc7\xe5\xb3\xbf' }]), 'latin1'), 'notUtf8'],
])('%s is refused', (_name, content, kind) => {
  expect(getRefusal(content)).toEqual({ kind });
});

test('a file over 64 MB is refused', () => {
  expect(getRefusal(Buffer.alloc(MAX_BACKUP_BYTE_COUNT + 1))).toEqual({ kind: 'tooLarge' });
});

test('a file truncated at any byte is refused', () => {
  const bytes = Buffer.from(BACKUP_TEXT.trimEnd());
  for (let byteCount = 0; byteCount < bytes.length; byteCount += 1) {
    expect(getRefusal(bytes.subarray(0, byteCount))).not.toBeNull();
  }
});

test('a newer version is refused as such, whatever its shape', () => {
  expect(getRefusal('{"formatVersion":2,"garden":{}}')).toEqual({ kind: 'newerVersion', formatVersion: 2 });
});

test.each([
  ['speciesId', 17],
  ['firstConfirmedAt', '2026-02-30T06:30:00+08:00'],
  ['firstConfirmedAt', '2026-05-03T06:30:00'],
  ['confirmCount', 0],
  ['confirmCount', 1.5],
  ['note', null],
  ['gardenPage', '0'],
  ['slot', undefined],
])('the refusal names the card whose %s is %j', (field, value) => {
  expect(getRefusal(createText([CARD, { ...CARD, [field]: value }]))).toEqual({
    kind: 'invalidCard',
    cardNumber: 2,
    field,
  });
});

test('the refusal names an invalid header field', () => {
  const text = BACKUP_TEXT.replace('"formatVersion": 1', '"formatVersion": "1"');
  expect(getRefusal(text)).toEqual({ kind: 'invalidHeader', field: 'formatVersion' });
});

test('a card that is not an object is refused', () => {
  expect(getRefusal(createText([null]))).toMatchObject({ kind: 'invalidCard', cardNumber: 1 });
});

test('6,421 cards with full notes of four-byte characters are within the size limit', () => {
  const cards = Array(6421).fill({ ...CARD, note: '🐦'.repeat(2000) });
  expect(Buffer.byteLength(serializeBackup(cards, EXPORTED_AT))).toBeLessThan(MAX_BACKUP_BYTE_COUNT);
});
