import { createHash, randomBytes } from 'node:crypto';

export function createRandomToken(): string {
  return randomBytes(32).toString('base64url');
}

export function computeSha256(value: string): Buffer {
  return createHash('sha256').update(value).digest();
}
