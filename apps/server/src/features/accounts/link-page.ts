import { MailedLink } from '@mileage/core/accounts/api';
import type { Router } from '../../http/router';
import { viewerLanguage } from '../../http/viewer-language';
import { noticeAsHtml } from '../../mail/notice';
import { linkPath } from './links';
import { WORDING } from './wording';

export const APP_SCHEME = 'mileage';

/**
 * Mail clients only follow web links, so this page passes one on to the phone app. It redeems
 * nothing: a mail scanner that fetches it can't use the link up.
 */
export function linkPage({ app }: Router) {
  app.get<{ Querystring: MailedLink }>(
    '/link',
    { config: { isPublic: true }, schema: { querystring: MailedLink } },
    (request, reply) => {
      const language = viewerLanguage(request);
      const { button, ...words } = WORDING[language].openApp;
      const action = { label: button, url: `${APP_SCHEME}:/${linkPath(request.query)}` };
      reply.type('text/html; charset=utf-8');
      return noticeAsHtml({ ...words, language, action });
    },
  );
}
