import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { Refusal } from '@mileage/core/api/refusal';
import { CARD_FILES, cardPath, type Wallet } from '@mileage/core/card/api';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { networkOf } from '../../http/rate-limits';
import { beginRefusal } from '../../http/refusals';
import { viewerLanguage } from '../../http/viewer-language';
import type { Services } from '../../services';
import { findPublished } from './links';
import { iconOf } from './logo-picture';
import { cardPage, plainPage } from './page';
import { type PassCard, walletsOf } from './pass-issuer';
import { vCardOf } from './vcard';

const HTML = 'text/html; charset=utf-8';
const FONT_FILE = '@fontsource/archivo/files/archivo-latin-600-normal.woff2';
const FONT_PATH = '/fonts/archivo-600.woff2';
const PUBLIC = { config: { isPublic: true } };

const HEADERS = {
  'content-security-policy':
    "default-src 'none'; style-src 'unsafe-inline'; img-src 'self'; font-src 'self'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'",
  // A search engine would keep a copy after the card is unpublished.
  'x-robots-tag': 'noindex',
  // Web chats show a link's preview straight from here.
  'cross-origin-resource-policy': 'cross-origin',
};

type Answer = (card: PassCard, reply: FastifyReply, request: FastifyRequest) => unknown;

/** What a card's viewers reach, with no account. Even its refusals are pages. */
export const publicRoutes = (services: Services) => async (app: FastifyInstance) => {
  const { passes, limiter, publicUrl } = services;
  const site = { wallets: walletsOf(passes), fontUrl: publicUrl + FONT_PATH };
  const font = await readFile(createRequire(import.meta.url).resolve(FONT_FILE));

  app.setErrorHandler((error: Error, request, reply) => {
    const message = beginRefusal(error, request, reply) === 'not-found' ? 'missing' : 'trouble';
    return reply.type(HTML).send(plainPage(viewerLanguage(request), message));
  });

  const serve = (file: string, answer: Answer) =>
    app.get<{ Params: { slug: string } }>(
      cardPath(':slug') + file,
      PUBLIC,
      async (request, reply) => {
        reply.headers(HEADERS);
        const card = await findPublished(services, request.params.slug);
        if (!card) throw new Refusal('not-found');
        return answer({ ...card, language: viewerLanguage(request) }, reply, request);
      },
    );

  app.get(FONT_PATH, PUBLIC, (_, reply) =>
    reply.type('font/woff2').header('cache-control', 'public, max-age=31536000').send(font),
  );
  serve('', async (card, reply) => reply.type(HTML).send(await cardPage(card, site)));
  serve(CARD_FILES.logo, ({ logo }, reply) => {
    if (!logo) throw new Refusal('not-found');
    return reply.type('image/png').send(logo);
  });
  serve(CARD_FILES.icon, async ({ logo, content }, reply) =>
    reply.type('image/png').send(await iconOf(logo, content.palette)),
  );
  serve(CARD_FILES.contact, async (card, reply) =>
    reply.type('text/vcard; charset=utf-8').send(await vCardOf(card)),
  );

  // Served with or without a wallet's keys, so that every server has the same routes.
  async function walletFor<Name extends Wallet>(name: Name, { ip }: FastifyRequest) {
    const wallet = passes[name];
    if (!wallet) throw new Refusal('not-found');
    await limiter.spend('passesPerIp', networkOf(ip));
    return wallet;
  }
  serve(CARD_FILES.apple, async (card, reply, request) => {
    const wallet = await walletFor('apple', request);
    return reply.type('application/vnd.apple.pkpass').send(await wallet.buildPass(card));
  });
  serve(CARD_FILES.google, async (card, reply, request) => {
    const wallet = await walletFor('google', request);
    return reply.redirect(await wallet.saveLink(card));
  });
};
