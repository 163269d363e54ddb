import type { BirdNameIndex } from '@songbough/contract';
import { signUp } from '../../server/src/community/accounts';
import { setLike } from '../../server/src/community/likes';
import { reportShare } from '../../server/src/community/reports';
import { submitShare } from '../../server/src/community/shares';
import type { Database } from '../../server/src/database/schema';
import { reviewShare } from '../../server/src/moderation/decisions';
import {
  createModerator,
  listModerators,
  setModeratorPassword,
  type Moderator,
} from '../../server/src/moderation/moderators';
import {
  SAMPLE_MEMBERS,
  SAMPLE_MODERATOR_USERNAME,
  SAMPLE_PASSWORD,
  type SampleMember,
  type SampleShare,
} from './sampleCommunityData';

const MILLISECONDS_PER_HOUR = 3_600_000;

interface SeedContext {
  readonly database: Database;
  readonly birdNames: BirdNameIndex;
  readonly moderatorId: string;
  readonly memberIds: readonly string[];
}

/**
 * Gives the sample moderator `password`, and creates the account in an empty database. Returns undefined for a
 * database that has other data and no sample moderator.
 */
async function obtainSampleModerator(database: Database, password: string): Promise<Moderator | undefined> {
  const moderators = await listModerators(database);
  const anyMember = await database.selectFrom('members').select('id').limit(1).executeTakeFirst();
  if (moderators.length === 0 && !anyMember)
    return createModerator(database, SAMPLE_MODERATOR_USERNAME, password);

  const moderator = moderators.find(({ username }) => username === SAMPLE_MODERATOR_USERNAME);
  if (moderator) await setModeratorPassword(database, moderator.username, password);
  return moderator;
}

async function obtainMember(
  database: Database,
  { username, nickname }: SampleMember,
): Promise<{ id: string; isNew: boolean }> {
  const existing = await database
    .selectFrom('members')
    .select('id')
    .where('username', '=', username)
    .executeTakeFirst();
  if (existing) return { id: existing.id, isNew: false };
  const { member } = await signUp(database, { username, nickname, password: SAMPLE_PASSWORD });
  return { id: member.id, isNew: true };
}

async function seedShare(
  context: SeedContext,
  author: SampleMember & { id: string },
  sample: SampleShare,
): Promise<void> {
  const { database, birdNames, moderatorId } = context;
  const birds = sample.scientificNames.map((scientificName) => ({
    commonName: birdNames.get(scientificName)?.[author.nameField] ?? scientificName,
    scientificName,
  }));
  const { share } = await submitShare(database, birdNames, author.id, {
    birds,
    publicText: sample.publicText,
  });
  const isReviewed = sample.status !== 'pending';
  if (isReviewed)
    await reviewShare(database, moderatorId, share.id, sample.status === 'rejected' ? 'reject' : 'approve');

  const createdAt = new Date(Date.now() - sample.ageHours * MILLISECONDS_PER_HOUR);
  await database
    .updateTable('shares')
    .set({ createdAt, reviewedAt: isReviewed ? createdAt : null })
    .where('id', '=', share.id)
    .execute();

  const readerIds = context.memberIds.filter((memberId) => memberId !== author.id).reverse();
  for (const readerId of readerIds.slice(0, sample.likeCount ?? 0))
    await setLike(database, readerId, share.id, true);
  for (const [index, reason] of (sample.reportReasons ?? []).entries()) {
    await reportShare(database, readerIds[index], share.id, reason);
  }
}

/**
 * Creates the sample members who are missing, with their shares. Returns false, and writes nothing, when the
 * database holds a community that did not begin as the sample: the published logins must never reach real data.
 */
export async function seedSampleCommunity(
  database: Database,
  birdNames: BirdNameIndex,
  moderatorPassword: string,
): Promise<boolean> {
  const moderator = await obtainSampleModerator(database, moderatorPassword);
  if (!moderator) return false;

  const members = await Promise.all(
    SAMPLE_MEMBERS.map(async (member) => ({ ...member, ...(await obtainMember(database, member)) })),
  );
  const context = {
    database,
    birdNames,
    moderatorId: moderator.id,
    memberIds: members.map((member) => member.id),
  };
  for (const member of members.filter(({ isNew }) => isNew)) {
    for (const share of member.shares) await seedShare(context, member, share);
  }
  return true;
}
