import type { FastifyReply } from 'fastify';
import type { ReactElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import { getLanguage } from './language';
import { STRINGS } from './locales/languages';
import { PageContext } from './pages/PageContext';
import { getCsrfToken } from './visitor';

/** Renders `page` to HTML. React escapes every interpolated value, so members' text cannot become markup. */
export function sendPage(reply: FastifyReply, page: ReactElement): FastifyReply {
  const { request } = reply;
  const language = getLanguage(request);
  // `visitor` is unset when identifying it is what failed. The error page has no form.
  const csrfToken = request.visitor ? getCsrfToken(request.visitor) : '';
  const html = renderToStaticMarkup(
    <PageContext value={{ language, strings: STRINGS[language], csrfToken }}>{page}</PageContext>,
  );
  return reply.type('text/html; charset=utf-8').send(`<!doctype html>${html}`);
}
