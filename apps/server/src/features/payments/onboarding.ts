import { HOUR_MS } from '@mileage/core/day';
import { derivedId } from '@mileage/core/id';
import type { Translated } from '@mileage/core/language';
import { getPaymentAccount, startOnboarding } from '@mileage/core/payments/api';
import type { Business } from '@mileage/core/records/business';
import { attempt } from 'es-toolkit';
import { z } from 'zod';
import type { Router } from '../../http/router';
import { viewerLanguage } from '../../http/viewer-language';
import { noticeAsHtml } from '../../mail/notice';
import type { Services } from '../../services';
import { required } from '../../vendor';
import { APP_SCHEME } from '../accounts/link-page';
import { getUser } from '../accounts/users';
import { requirePremium } from '../premium/entitlement';
import { merchantOfAccount, merchantOfBusiness, requireBusiness } from './merchant';
import { paymentAccounts } from './tables';

const RETURN_PATH = '/payments';
const REFRESH_PATH = '/payments/onboarding';
const PASS_CONTEXT = 'payments:onboarding';

/** Lets the browser, which has no session, get new links for an hour after the app asked for one. */
const Pass = z.object({ account: z.string(), until: z.number() });
type Pass = z.infer<typeof Pass>;

const RETURN_WORDS: Translated<Record<'title' | 'lead' | 'button' | 'footnote', string>> = {
  en: {
    title: 'Continue in the app',
    lead: 'The Payments screen shows whether Stripe needs anything more from you.',
    button: 'Open the app',
    footnote: 'You can close this page.',
  },
  fr: {
    title: 'Continuez dans l’appli',
    lead: 'L’écran Paiements indique si Stripe a besoin d’autres renseignements.',
    button: 'Ouvrir l’appli',
    footnote: 'Vous pouvez fermer cette page.',
  },
  es: {
    title: 'Continúa en la app',
    lead: 'La pantalla Pagos indica si Stripe necesita algo más de ti.',
    button: 'Abrir la app',
    footnote: 'Puedes cerrar esta página.',
  },
};

/** The business's account at the processor, which is made the first time. */
export async function openAccount(
  services: Services,
  userId: string,
  { id: businessId, name }: Business,
) {
  const merchant = await merchantOfBusiness(services, userId, businessId);
  if (merchant) return merchant.account;
  const { email } = await getUser(services, userId);
  const key = derivedId('account', userId, businessId, name, email);
  const account = await required(services.payments).createAccount({ key, name, email });
  await services.books.edit(userId, async ({ find, tx }) => {
    if (!(await find('businesses', businessId))) return;
    const row = { account, userId, businessId, sweptAt: services.clock.now() };
    await tx.insert(paymentAccounts).values(row).onConflictDoNothing();
  });
  return account;
}

export function onboardingRoutes(services: Services, { serve, app }: Router) {
  const { keyring, clock, appUrl, publicUrl } = services;
  const returnUrl = appUrl + RETURN_PATH;

  function linkFor(pass: Pass) {
    const sealed = keyring.sealText(JSON.stringify(pass), PASS_CONTEXT, 'base64url');
    const refreshUrl = `${publicUrl}${REFRESH_PATH}?pass=${sealed}`;
    return required(services.payments).onboardingLink(pass.account, { returnUrl, refreshUrl });
  }

  const openPass = (sealed: string) =>
    Pass.parse(JSON.parse(keyring.openText(sealed, PASS_CONTEXT)));

  // Coming back from the processor's pages proves nothing, so it is asked each time.
  serve(getPaymentAccount, async ({ input: { businessId }, user }) => {
    await requireBusiness(services, user.id, businessId);
    const merchant = await merchantOfBusiness(services, user.id, businessId);
    if (!merchant) return { status: 'none' as const };
    return { status: await merchant.processor.accountStatus(merchant.account) };
  });

  serve(startOnboarding, async ({ input: { businessId }, user }) => {
    const business = await requireBusiness(services, user.id, businessId);
    await requirePremium(services, user.id);
    const account = await openAccount(services, user.id, business);
    return { url: await linkFor({ account, until: clock.now() + HOUR_MS }) };
  });

  app.get<{ Querystring: { pass: string } }>(
    REFRESH_PATH,
    { config: { isPublic: true }, schema: { querystring: z.object({ pass: z.string() }) } },
    async ({ query }, reply) => {
      const [, pass] = attempt(() => openPass(query.pass));
      const isGood =
        pass && pass.until > clock.now() && (await merchantOfAccount(services, pass.account));
      return reply.redirect(isGood ? await linkFor(pass) : returnUrl);
    },
  );

  app.get(RETURN_PATH, { config: { isPublic: true } }, (request, reply) => {
    const language = viewerLanguage(request);
    const { button, ...words } = RETURN_WORDS[language];
    const action = { label: button, url: `${APP_SCHEME}:/${RETURN_PATH}` };
    return reply
      .type('text/html; charset=utf-8')
      .send(noticeAsHtml({ ...words, language, action }));
  });
}
