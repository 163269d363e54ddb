import { expect, it } from 'vitest';
import { parseConfig } from '../config';

const DATABASE_URL = 'postgresql://localhost/songbough';

it('listens on the loopback interface and trusts no proxy or origin by default', () => {
  expect(parseConfig({ DATABASE_URL, PORT: '' })).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    trustedProxies: [],
    allowedOrigins: [],
  });
});

it('splits lists at commas', () => {
  expect(parseConfig({ DATABASE_URL, TRUSTED_PROXIES: '10.0.0.0/8, ::1' }).trustedProxies).toEqual([
    '10.0.0.0/8',
    '::1',
  ]);
});

it.each([
  ['DATABASE_URL', 'songbough'],
  ['PORT', 'http'],
  ['PORT', '70000'],
  ['TRUSTED_PROXIES', 'true'],
  ['ALLOWED_ORIGINS', '*'],
  ['ALLOWED_ORIGINS', 'http://localhost:8081/'],
])('names %s when it is %j', (name, value) => {
  expect(() => parseConfig({ DATABASE_URL, [name]: value })).toThrow(`${name}: `);
});
