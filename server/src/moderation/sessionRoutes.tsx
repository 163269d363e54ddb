import { normalizeUsername } from '@songbough/contract';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { createRandomToken } from '../security/tokens';
import type { Services } from '../services';
import { signInModerator, signOutModerator } from './moderators';
import { SignInPage } from './pages/SignInPage';
import { buildPath } from './paths';
import { sendPage } from './sendPage';
import { setTokenCookie } from './visitor';

const signInFormSchema = z.object({
  username: z.string().overwrite(normalizeUsername),
  password: z.string(),
});

export const sessionRoutes: FastifyPluginAsyncZod<Services> = async (app, { database }) => {
  app.get('/sign-in', (request, reply) =>
    request.visitor.moderator ? reply.redirect(buildPath('pending'), 303) : sendPage(reply, <SignInPage />),
  );

  app.post('/sign-in', { schema: { body: signInFormSchema } }, async (request, reply) => {
    const token = await signInModerator(database, request.body, request.ip);
    if (token === null)
      return sendPage(reply.code(401), <SignInPage refusedUsername={request.body.username} />);
    setTokenCookie(reply, token);
    return reply.redirect(buildPath('pending'), 303);
  });

  app.post('/sign-out', async (request, reply) => {
    await signOutModerator(database, request.visitor.token);
    setTokenCookie(reply, createRandomToken());
    return reply.redirect(buildPath('sign-in'), 303);
  });
};
