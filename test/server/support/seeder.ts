import { indexBirdNames, type BirdName, type OwnShare, type Session } from '@songbough/contract';
import { sql } from 'kysely';
import { signUp } from '../../../server/src/community/accounts';
import { submitShare } from '../../../server/src/community/shares';
import type { Database } from '../../../server/src/database/schema';
import { reviewShare, type ReviewAction } from '../../../server/src/moderation/decisions';
import { createModerator } from '../../../server/src/moderation/moderators';

export const TEST_PASSWORD = 'correct horse battery';
export const MODERATOR_USERNAME = 'test_moderator';

interface ShareOptions {
  publicText?: string;
  /** Defaults to the common kingfisher. */
  scientificNames?: readonly string[];
  /** Defaults to approved. */
  status?: OwnShare['status'];
}

/** Creates a moderator, and returns functions that arrange and inspect data without going through HTTP. */
export async function createSeeder(database: Database, birdNames: readonly BirdName[]) {
  const birdNameIndex = indexBirdNames(birdNames);
  const moderator = await createModerator(database, MODERATOR_USERNAME, TEST_PASSWORD);
  let sequenceNumber = 0;

  return {
    moderator,

    /** Creates a member whose password is `TEST_PASSWORD`. */
    createMember(
      username = `member_${++sequenceNumber}`,
      nickname = `鸟友 ${++sequenceNumber}`,
    ): Promise<Session> {
      return signUp(database, { username, nickname, password: TEST_PASSWORD });
    },

    /** Creates a share of `author` and returns its id. */
    async createShare(author: Session, options: ShareOptions = {}): Promise<string> {
      const {
        publicText = `Share ${++sequenceNumber}`,
        scientificNames = ['Alcedo atthis'],
        status = 'approved',
      } = options;
      const birds = scientificNames.map((scientificName) => ({
        commonName: birdNameIndex.get(scientificName)?.commonNameZh ?? scientificName,
        scientificName,
      }));
      const { share } = await submitShare(database, birdNameIndex, author.member.id, { birds, publicText });
      if (status !== 'pending') {
        await reviewShare(database, moderator.id, share.id, status === 'approved' ? 'approve' : 'reject');
      }
      return share.id;
    },

    reviewShare(shareId: string, action: ReviewAction): Promise<boolean> {
      return reviewShare(database, moderator.id, shareId, action);
    },

    /** Returns the names of the tables in which any column of any row contains `value`. */
    async findTablesContaining(value: string): Promise<string[]> {
      const tableNames: string[] = [];
      for (const { name } of await database.introspection.getTables()) {
        const { rows } = await sql`
          select from ${sql.table(name)} as candidate where strpos(to_jsonb(candidate)::text, ${value}) > 0 limit 1
        `.execute(database);
        if (rows.length > 0) tableNames.push(name);
      }
      return tableNames;
    },
  };
}
