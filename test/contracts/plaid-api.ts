import { createHash, randomUUID } from 'node:crypto';
import { exportJWK, generateKeyPair, SignJWT } from 'jose';
import { http, HttpResponse } from 'msw';
import * as Plaid from 'plaid';

export const PLAID_SETTINGS = {
  environment: 'sandbox',
  clientId: 'client-id',
  secret: 'client-secret',
  webhookUrl: 'https://books.example.test/webhooks/bank',
  redirectUri: 'https://books.example.test/plaid',
  androidPackage: 'test.example.books',
} as const;

const request_id = 'request';

const account = (name: string, type: Plaid.AccountType): Plaid.AccountBase => ({
  account_id: name.toLowerCase(),
  name,
  official_name: null,
  mask: '4821',
  type,
  subtype: null,
  balances: {
    available: null,
    current: 1,
    limit: null,
    iso_currency_code: 'USD',
    unofficial_currency_code: null,
  },
});

export const plaidTransaction = (fields: Partial<Plaid.Transaction>): Plaid.Transaction => ({
  transaction_id: randomUUID(),
  account_id: 'checking',
  account_owner: null,
  amount: 1,
  iso_currency_code: 'USD',
  unofficial_currency_code: null,
  date: '2027-01-04',
  datetime: null,
  authorized_date: null,
  authorized_datetime: null,
  name: 'ORR HARDWARE',
  pending: false,
  pending_transaction_id: null,
  payment_channel: Plaid.TransactionPaymentChannelEnum.InStore,
  transaction_code: null,
  location: {} as Plaid.Location,
  payment_meta: {} as Plaid.PaymentMeta,
  ...fields,
});

const plaidError = (error_type: Plaid.PlaidErrorType, error_code: string) =>
  HttpResponse.json<Plaid.PlaidError>(
    { error_type, error_code, error_message: '', display_message: null },
    { status: 400 },
  );

type SyncPage = Partial<Pick<Plaid.TransactionsSyncResponse, 'added' | 'modified' | 'removed'>>;

/** Plaid's API for one item, as its SDK's types describe it. */
export async function plaidApi() {
  const { privateKey, publicKey } = await generateKeyPair('ES256');
  const item = { id: randomUUID(), pages: [] as SyncPage[], error: null, isRemoved: false };
  const requests = {};

  const answer = <Reply extends object>(
    path: string,
    reply: (body) => Reply | Response | Promise<Reply | Response>,
  ) =>
    http.post(Plaid.PlaidEnvironments.sandbox + path, async ({ request }) => {
      if (request.headers.get('PLAID-SECRET') !== PLAID_SETTINGS.secret) {
        return plaidError(Plaid.PlaidErrorType.InvalidInput, 'INVALID_API_KEYS');
      }
      const body = (requests[path] = await request.json());
      if (body.access_token && item.isRemoved) {
        return plaidError(Plaid.PlaidErrorType.ItemError, 'ITEM_NOT_FOUND');
      }
      const replied = await reply(body);
      return replied instanceof Response ? replied : HttpResponse.json(replied);
    });

  const handlers = [
    answer<Plaid.LinkTokenCreateResponse>('/link/token/create', () => ({
      link_token: 'link-sandbox-1',
      expiration: '2027-01-07T12:00:00Z',
      request_id,
    })),
    answer<Plaid.ItemPublicTokenExchangeResponse>('/item/public_token/exchange', () => ({
      access_token: 'access-sandbox-1',
      item_id: item.id,
      request_id,
    })),
    answer<Plaid.AccountsGetResponse>('/accounts/get', () => ({
      accounts: [
        account('Checking', Plaid.AccountType.Depository),
        account('Visa', Plaid.AccountType.Credit),
        account('Mortgage', Plaid.AccountType.Loan),
      ],
      item: {
        item_id: item.id,
        institution_id: 'ins_1',
        institution_name: 'Elm Bank',
        webhook: PLAID_SETTINGS.webhookUrl,
        error: null,
        available_products: [],
        billed_products: [Plaid.Products.Transactions],
        consent_expiration_time: null,
        update_type: Plaid.ItemUpdateTypeEnum.Background,
      },
      request_id,
    })),
    answer<Plaid.TransactionsSyncResponse>('/transactions/sync', ({ cursor = 0 }) => {
      if (item.error) return plaidError(...item.error);
      const next = Math.min(Number(cursor) + 1, item.pages.length);
      return {
        added: [],
        modified: [],
        removed: [],
        ...item.pages[Number(cursor)],
        accounts: [],
        next_cursor: next === 0 ? '' : String(next),
        has_more: next < item.pages.length,
        transactions_update_status:
          Plaid.TransactionsUpdateStatus[next === 0 ? 'NotReady' : 'HistoricalUpdateComplete'],
        request_id,
      };
    }),
    answer<Plaid.ItemRemoveResponse>('/item/remove', () => {
      item.isRemoved = true;
      return { request_id };
    }),
    answer<Plaid.WebhookVerificationKeyGetResponse>(
      '/webhook_verification_key/get',
      async ({ key_id: kid }) => {
        if (kid !== 'current') {
          return plaidError(
            Plaid.PlaidErrorType.InvalidInput,
            'INVALID_WEBHOOK_VERIFICATION_KEY_ID',
          );
        }
        const { crv, kty, x, y } = await exportJWK(publicKey);
        return {
          key: { crv, kty, x, y, kid, alg: 'ES256', use: 'sig', created_at: 1, expired_at: null },
          request_id,
        };
      },
    ),
  ];

  async function webhook(
    webhook_code: string,
    { key = privateKey, kid = 'current', issuedAt = '0s' } = {},
  ) {
    const body = Buffer.from(JSON.stringify({ webhook_code, item_id: item.id }, null, 2));
    const token = await new SignJWT({
      request_body_sha256: createHash('sha256').update(body).digest('hex'),
    })
      .setProtectedHeader({ alg: 'ES256', kid })
      .setIssuedAt(issuedAt)
      .sign(key);
    return { body, headers: { 'plaid-verification': token } };
  }

  return { handlers, item, requests, webhook };
}
