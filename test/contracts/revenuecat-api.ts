import { randomUUID } from 'node:crypto';
import { http, HttpResponse } from 'msw';

export const REVENUECAT_SETTINGS = { secretKey: 'sk_test', webhookAuthorization: 'Bearer hook' };

const PRODUCT = 'premium_monthly';

/** RevenueCat publishes no types for its REST API, so these replies follow its documented fields. */
export function revenueCatApi() {
  const purchases = new Map();
  const url = 'https://api.revenuecat.com/v1/subscribers/:userId';

  const subscriberWith = (purchase) => ({
    subscriptions: purchase ? { [PRODUCT]: purchase } : {},
    entitlements: purchase
      ? {
          premium: {
            product_identifier: PRODUCT,
            expires_date: purchase.expires_date,
            grace_period_expires_date: purchase.grace_period_expires_date,
          },
        }
      : {},
  });

  const handlers = [
    http.all(url, ({ request }) => {
      if (request.headers.get('authorization') === `Bearer ${REVENUECAT_SETTINGS.secretKey}`)
        return;
      return HttpResponse.json({ message: 'Invalid API key.' }, { status: 401 });
    }),
    http.get(url, ({ params }) =>
      HttpResponse.json({ subscriber: subscriberWith(purchases.get(params.userId)) }),
    ),
    http.delete(url, ({ params }) =>
      HttpResponse.json({}, { status: purchases.delete(params.userId) ? 200 : 404 }),
    ),
  ];

  function amend(userId, fields) {
    purchases.set(userId, {
      is_sandbox: true,
      grace_period_expires_date: null,
      unsubscribe_detected_at: null,
      billing_issues_detected_at: null,
      ...purchases.get(userId),
      ...fields,
    });
  }

  const webhook = (event) => ({
    body: Buffer.from(
      JSON.stringify({ api_version: '1.0', event: { id: randomUUID(), ...event } }),
    ),
    headers: { authorization: REVENUECAT_SETTINGS.webhookAuthorization },
  });

  return { handlers, amend, webhook };
}
