import {
  isCatalogueBird,
  type BirdNameIndex,
  type CreateShareRequest,
  type OwnShare,
  type OwnSharePage,
} from '@songbough/contract';
import { sql, type Selectable } from 'kysely';
import { ApiError } from '../ApiError';
import { addSecondsToNow } from '../database/expressions';
import type { Database, Tables } from '../database/schema';
import { countAttempt } from '../security/rateLimits';
import { runAsMember } from './locks';
import { buildPage, restrictToPage } from './paging';

const DUPLICATE_WINDOW_SECONDS = 24 * 3600;

type NotDeleted = Pick<OwnShare, 'status'>;

function convertToOwnShare(row: Selectable<Tables['shares']> & NotDeleted): OwnShare {
  return {
    id: row.id,
    birds: row.birds,
    publicText: row.publicText,
    status: row.status,
    likeCount: row.likeCount,
    createdAt: row.createdAt.toISOString(),
    reviewedAt: row.reviewedAt?.toISOString() ?? null,
  };
}

/** Compares species, not their order or common names, because a retry may follow a change of language. */
function findDuplicateShare(
  transaction: Database,
  memberId: string,
  { birds, publicText }: CreateShareRequest,
) {
  const species = JSON.stringify(birds.map(({ scientificName }) => ({ scientificName })));
  return transaction
    .selectFrom('shares')
    .selectAll()
    .where('memberId', '=', memberId)
    .where('createdAt', '>', addSecondsToNow(-DUPLICATE_WINDOW_SECONDS))
    .where('status', 'in', ['pending', 'approved'])
    .where('publicText', '=', publicText)
    .where(sql<boolean>`birds @> ${species} and jsonb_array_length(birds) = ${birds.length}`)
    .$narrowType<NotDeleted>()
    .executeTakeFirst();
}

/** Stores a pending share, or returns the member's identical share of the last 24 hours. */
export async function submitShare(
  database: Database,
  birdNames: BirdNameIndex,
  memberId: string,
  request: CreateShareRequest,
): Promise<{ share: OwnShare; isNew: boolean }> {
  const unknownIndex = request.birds.findIndex((bird) => !isCatalogueBird(birdNames, bird));
  if (unknownIndex >= 0) throw new ApiError('unknown_bird', `birds[${unknownIndex}] is not a catalogue pair`);

  return runAsMember(database, memberId, async (transaction) => {
    const duplicate = await findDuplicateShare(transaction, memberId, request);
    if (duplicate) return { share: convertToOwnShare(duplicate), isNew: false };

    await countAttempt(transaction, 'sharesPerMember', memberId);
    const row = await transaction
      .insertInto('shares')
      .values({ memberId, birds: JSON.stringify(request.birds), publicText: request.publicText })
      .returningAll()
      .$narrowType<NotDeleted>()
      .executeTakeFirstOrThrow();
    return { share: convertToOwnShare(row), isNew: true };
  });
}

export async function listOwnShares(
  database: Database,
  memberId: string,
  cursor?: string,
): Promise<OwnSharePage> {
  const query = database
    .selectFrom('shares')
    .selectAll()
    .where('memberId', '=', memberId)
    .where('status', '<>', 'deleted')
    .$narrowType<NotDeleted>();
  const selectedRows = await restrictToPage(query, 'shares.createdAt', cursor).execute();
  const { rows, nextCursor } = buildPage(selectedRows, (row) => row.createdAt);
  return { shares: rows.map(convertToOwnShare), nextCursor };
}

/** Erases a share's text, birds, likes and reports. The emptied row remains, so that a retry also succeeds. */
export function deleteShare(database: Database, memberId: string, shareId: string): Promise<void> {
  return runAsMember(database, memberId, async (transaction) => {
    await transaction
      .updateTable('shares')
      .set({ status: 'deleted', birds: '[]', publicText: '', likeCount: 0, reviewedAt: null })
      .where('id', '=', shareId)
      .where('memberId', '=', memberId)
      .returning('id')
      .executeTakeFirstOrThrow(
        () => new ApiError('not_found', `The caller has no share with the id ${shareId}`),
      );
    await transaction.deleteFrom('likes').where('shareId', '=', shareId).execute();
    await transaction.deleteFrom('reports').where('shareId', '=', shareId).execute();
  });
}
