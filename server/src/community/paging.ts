import { LIMITS } from '@songbough/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import { ApiError } from '../ApiError';

const MAX_TIMESTAMP_MS = Date.UTC(9999, 0);

const positionSchema = z.tuple([z.coerce.number().int().min(0).max(MAX_TIMESTAMP_MS), z.guid()]);

export function encodeCursor(timestamp: Date, shareId: string): string {
  return Buffer.from(`${timestamp.getTime()} ${shareId}`).toString('base64url');
}

function decodeCursor(cursor: string): { timestamp: Date; shareId: string } {
  const position = positionSchema.safeParse(Buffer.from(cursor, 'base64url').toString().split(' '));
  if (!position.success) throw new ApiError('invalid_request', 'cursor is not a value of nextCursor');
  const [timestampMs, shareId] = position.data;
  return { timestamp: new Date(timestampMs), shareId };
}

/**
 * Restricts a query on `shares` to the keyset page after `cursor`, newest `timestampColumn` first. It selects one
 * extra row, from which `buildPage` learns whether another page follows.
 */
export function restrictToPage<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  timestampColumn: 'shares.createdAt' | 'shares.reviewedAt',
  cursor: string | undefined,
): SelectQueryBuilder<Schema, Table, Row> {
  const orderedQuery = query
    .orderBy(sql.ref(timestampColumn), 'desc')
    .orderBy(sql.ref('shares.id'), 'desc')
    .limit(LIMITS.sharesPerPage + 1);
  if (!cursor) return orderedQuery;
  const { timestamp, shareId } = decodeCursor(cursor);
  return orderedQuery.where(
    sql<boolean>`(${sql.ref(timestampColumn)}, shares.id) < (${timestamp}, ${shareId})`,
  );
}

export function buildPage<Row extends { id: string }>(
  selectedRows: readonly Row[],
  getTimestamp: (row: Row) => Date,
): { rows: Row[]; nextCursor: string | null } {
  const rows = selectedRows.slice(0, LIMITS.sharesPerPage);
  const lastRow = rows[rows.length - 1];
  return {
    rows,
    nextCursor: selectedRows.length > rows.length ? encodeCursor(getTimestamp(lastRow), lastRow.id) : null,
  };
}
