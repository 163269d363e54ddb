import { sql, type RawBuilder } from 'kysely';

/** PostgreSQL's clock, which every server process shares. */
export const NOW = sql<Date>`now()`;

export function addSecondsToNow(seconds: number): RawBuilder<Date> {
  return sql<Date>`now() + make_interval(secs => ${seconds})`;
}
