// `npm run dev`: the community server with sample data, and the browser preview.
import getPort, { portNumbers } from 'get-port';
import { describeError } from '../../server/src/describeError';
import { buildPublicFiles } from './buildPublicFiles';
import { PREVIEW_DIRECTORY } from './previewExport';
import { runExpo } from './runExpo';
import { type Community, startCommunity } from './startCommunity';

const FIRST_PREVIEW_PORT = 8081;
const FIRST_API_PORT = 3000;

function findFreePort(firstPort: number): Promise<number> {
  return getPort({ port: portNumbers(firstPort, firstPort + 8) });
}

/** Returns null, after printing the cause, when the server cannot start. Local features do not need it. */
async function startOptionalCommunity(port: number, previewPort: number): Promise<Community | null> {
  const allowedOrigins = ['localhost', '127.0.0.1'].map((host) => `http://${host}:${previewPort}`);
  try {
    return await startCommunity({ port, allowedOrigins });
  } catch (error) {
    console.warn(
      `\nThe Plaza is off. ${describeError(error)}\nListening, the garden, backup and images work without it.`,
    );
    return null;
  }
}

function printAddresses(previewPort: number, community: Community | null): void {
  console.log(`\nSongbough   http://localhost:${previewPort}`);
  if (community) {
    console.log(`API         ${community.apiUrl}`);
    console.log(`Moderation  ${community.moderationUrl}`);
    for (const { role, username, password } of community.logins) {
      console.log(`Test login  ${username} / ${password} (${role})`);
    }
  }
  console.log();
}

async function startDevelopment(): Promise<void> {
  const previewPort = await findFreePort(FIRST_PREVIEW_PORT);
  const apiPort = await findFreePort(FIRST_API_PORT);
  await buildPublicFiles();
  const community = await startOptionalCommunity(apiPort, previewPort);
  printAddresses(previewPort, community);

  try {
    await runExpo(['start', '--localhost', '--port', String(previewPort)], {
      projectDirectory: PREVIEW_DIRECTORY,
      environment: { EXPO_PUBLIC_API_URL: `http://127.0.0.1:${apiPort}` },
    });
  } finally {
    await community?.close();
  }
}

await startDevelopment();
