import { randomBytes } from 'node:crypto';
import { indexBirdNames } from '@songbough/contract';
import { loadBirdNames } from '../../server/src/birdNames';
import { parseConfig } from '../../server/src/config';
import { MODERATION_PATH } from '../../server/src/moderation/paths';
import { startServer } from '../../server/src/startServer';
import { createDatabaseIfMissing, getDatabaseUrl } from './database';
import { seedSampleCommunity } from './sampleCommunity';
import { SAMPLE_MEMBERS, SAMPLE_MODERATOR_USERNAME, SAMPLE_PASSWORD } from './sampleCommunityData';

interface Login {
  readonly role: 'member' | 'moderator';
  readonly username: string;
  readonly password: string;
}

export interface Community {
  readonly apiUrl: string;
  readonly moderationUrl: string;
  /** Empty when the database holds other data than the sample, and was therefore not seeded. */
  readonly logins: readonly Login[];
  close(): Promise<void>;
}

interface CommunityOptions {
  /** 0 selects a free port. */
  readonly port: number;
  readonly allowedOrigins: readonly string[];
}

const MODERATOR_PASSWORD_BYTE_COUNT = 6;

const MEMBER_LOGINS: readonly Login[] = [
  { role: 'member', username: SAMPLE_MEMBERS[0].username, password: SAMPLE_PASSWORD },
  { role: 'member', username: SAMPLE_MEMBERS[1].username, password: SAMPLE_PASSWORD },
];

/** Starts the server on the loopback interface, with sample data. A rejection's message is fit to print. */
export async function startCommunity({ port, allowedOrigins }: CommunityOptions): Promise<Community> {
  const config = {
    ...parseConfig({ DATABASE_URL: getDatabaseUrl(), LOG_LEVEL: 'warn' }),
    port,
    allowedOrigins,
  };
  await createDatabaseIfMissing(config.databaseUrl);
  const birdNames = await loadBirdNames();
  const server = await startServer({ config, birdNames });

  try {
    // The password is new on each start, so a database that is deployed later has no published moderator login.
    const moderatorLogin: Login = {
      role: 'moderator',
      username: SAMPLE_MODERATOR_USERNAME,
      password: randomBytes(MODERATOR_PASSWORD_BYTE_COUNT).toString('hex'),
    };
    const isSeeded = await seedSampleCommunity(
      server.database,
      indexBirdNames(birdNames),
      moderatorLogin.password,
    );
    return {
      apiUrl: server.url,
      moderationUrl: server.url + MODERATION_PATH,
      logins: isSeeded ? [...MEMBER_LOGINS, moderatorLogin] : [],
      close: server.close,
    };
  } catch (error) {
    await server.close();
    throw error;
  }
}
