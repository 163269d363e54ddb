import { createHash, randomBytes } from 'node:crypto';

const TOKEN_BYTE_COUNT = 32;

export function createRandomToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
}

export function computeSha256(value: string): Buffer {
  return createHash('sha256').update(value).digest();
}
