import { RATE_LIMITS, type RateLimitName } from '@songbough/contract';
import ipaddr from 'ipaddr.js';
import { sql } from 'kysely';
import { ApiError } from '../ApiError';
import { addSecondsToNow } from '../database/expressions';
import type { Database } from '../database/schema';
import { computeSha256 } from './tokens';

/** One IPv6 subscriber controls a whole /64 prefix. An IPv4 address is shorter, so it counts whole. */
const ADDRESS_PREFIX_BYTE_COUNT = 8;

export class RateLimitError extends ApiError {
  readonly retryAfterSeconds: number;

  constructor(name: RateLimitName, retryAfterSeconds: number) {
    super('rate_limited', `Rate limit ${name} exceeded`);
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** Returns the rate-limit subject of `address`. */
export function getAddressSubject(address: string): string {
  if (!ipaddr.isValid(address)) return 'address:unknown';
  const prefixBytes = ipaddr.process(address).toByteArray().slice(0, ADDRESS_PREFIX_BYTE_COUNT);
  return `address:${prefixBytes.join('.')}`;
}

/**
 * Counts one attempt by `subject`, and throws `RateLimitError` when it exceeds the limit `name`.
 * Each `scope` has a separate counter. Both values are stored only as hashes.
 */
export async function countAttempt(
  database: Database,
  name: RateLimitName,
  subject: string,
  scope = '',
): Promise<void> {
  const { maxAttempts, windowSeconds } = RATE_LIMITS[name];
  const isExpired = sql`rate_limit_counters.expires_at <= now()`;
  const counter = await database
    .insertInto('rateLimitCounters')
    .values({
      subjectHash: computeSha256(subject),
      name,
      scopeHash: computeSha256(scope),
      attemptCount: 1,
      expiresAt: addSecondsToNow(windowSeconds),
    })
    .onConflict((conflict) =>
      conflict.columns(['subjectHash', 'name', 'scopeHash']).doUpdateSet({
        attemptCount: sql`case when ${isExpired} then 1 else rate_limit_counters.attempt_count + 1 end`,
        expiresAt: sql`case when ${isExpired} then excluded.expires_at else rate_limit_counters.expires_at end`,
      }),
    )
    .returning([
      'attemptCount',
      sql<number>`extract(epoch from expires_at - now())::integer`.as('remainingSeconds'),
    ])
    .executeTakeFirstOrThrow();
  if (counter.attemptCount > maxAttempts)
    throw new RateLimitError(name, Math.max(1, counter.remainingSeconds));
}

/**
 * Counts one sign-in attempt on the account `subject`. The narrow limit comes before the account-wide one, so
 * that a single address cannot lock the account's owner out.
 */
export async function countSignInAttempt(
  database: Database,
  subject: string,
  address: string,
): Promise<void> {
  const addressSubject = getAddressSubject(address);
  await countAttempt(database, 'signInPerAddress', addressSubject);
  await countAttempt(database, 'signInPerUsernameAndAddress', subject, addressSubject);
  await countAttempt(database, 'signInPerUsername', subject);
}

export async function deleteCounters(database: Database, subject: string): Promise<void> {
  await database.deleteFrom('rateLimitCounters').where('subjectHash', '=', computeSha256(subject)).execute();
}
