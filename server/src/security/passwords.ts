import { hash, verify } from '@node-rs/argon2';

/** OWASP's recommended cost for argon2id, which is the library's default algorithm. */
const ARGON2_OPTIONS = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

/** There is no password recovery, so a keyboard's full-width mode must not lock a member out. */
function normalizePassword(password: string): string {
  return password.normalize('NFKC');
}

export function hashPassword(password: string): Promise<string> {
  return hash(normalizePassword(password), ARGON2_OPTIONS);
}

/** Computes one argon2 hash even when `passwordHash` is absent, so that timing does not reveal unknown usernames. */
export async function verifyPassword(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, normalizePassword(password));
  await hashPassword(password);
  return false;
}
