import type { PublicGarden } from '@songbough/contract';
import { sql } from 'kysely';
import { ApiError } from '../ApiError';
import type { Database } from '../database/schema';
import { getMember } from './accounts';
import { hasBlocked } from './blocks';

/** Derives the garden from the member's approved shares on every read, so that it cannot outlive one of them. */
export async function getPublicGarden(
  database: Database,
  viewerId: string,
  memberId: string,
): Promise<PublicGarden> {
  const { nickname } = await getMember(database, memberId);
  if (await hasBlocked(database, viewerId, memberId)) {
    throw new ApiError('member_blocked', `The caller has blocked member ${memberId}`);
  }

  const { rows } = await sql<{ scientificName: string; firstApprovedAt: Date }>`
    select bird ->> 'scientificName' as scientific_name, min(reviewed_at) as first_approved_at
    from shares, jsonb_array_elements(birds) as bird
    where member_id = ${memberId} and status = 'approved'
    group by scientific_name
    order by first_approved_at, scientific_name
  `.execute(database);
  return {
    member: { id: memberId, nickname },
    birds: rows.map((row) => ({ ...row, firstApprovedAt: row.firstApprovedAt.toISOString() })),
  };
}
