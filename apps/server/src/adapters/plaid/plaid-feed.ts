import type { Country } from '@mileage/core/country';
import {
  Configuration,
  CountryCode,
  PersonalFinanceCategoryVersion,
  PlaidApi,
  PlaidEnvironments,
  Products,
} from 'plaid';
import { type BankFeed, BankFeedError } from '../../features/bank/bank-feed';
import { PRODUCT_NAME } from '../../mail/notice';
import { VENDOR_TIMEOUT_MS } from '../../vendor';
import { answerTo } from './errors';
import { toAccounts, toLine } from './translate';
import { webhookVerifier } from './webhooks';

/** The most that Plaid gives. It can't be raised after linking, and the owner may want it later. */
const HISTORY_DAYS = 730;
const LINES_PER_PAGE = 500;

const COUNTRY_CODES: Record<Country, CountryCode> = { US: CountryCode.Us, CA: CountryCode.Ca };

interface PlaidSettings {
  environment: 'sandbox' | 'production';
  clientId: string;
  secret: string;
  webhookUrl: string;
  /** How a bank's own sign-in page leads back to the app: on iOS, and on Android. */
  redirectUri: string;
  androidPackage: string;
}

export function createPlaidFeed(settings: PlaidSettings): BankFeed {
  const plaid = new PlaidApi(
    new Configuration({
      basePath: PlaidEnvironments[settings.environment],
      baseOptions: {
        timeout: VENDOR_TIMEOUT_MS,
        headers: { 'PLAID-CLIENT-ID': settings.clientId, 'PLAID-SECRET': settings.secret },
      },
    }),
  );

  return {
    async createLinkToken({ userId, country, language, platform, accessToken }) {
      const { link_token } = await answerTo(
        plaid.linkTokenCreate({
          client_name: PRODUCT_NAME,
          user: { client_user_id: userId },
          country_codes: [COUNTRY_CODES[country]],
          language,
          webhook: settings.webhookUrl,
          ...(platform === 'android'
            ? { android_package_name: settings.androidPackage }
            : { redirect_uri: settings.redirectUri }),
          // Transactions is the only product asked for, so the access can't move money.
          ...(accessToken
            ? { access_token: accessToken }
            : {
                products: [Products.Transactions],
                transactions: { days_requested: HISTORY_DAYS },
              }),
        }),
      );
      return link_token;
    },

    async exchange(publicToken) {
      const item = await answerTo(plaid.itemPublicTokenExchange({ public_token: publicToken }));
      return { itemId: item.item_id, accessToken: item.access_token };
    },

    async describe(accessToken) {
      const { item, accounts } = await answerTo(plaid.accountsGet({ access_token: accessToken }));
      return {
        institutionId: item.institution_id ?? item.item_id,
        institution: item.institution_name ?? accounts[0]?.name ?? '',
        accounts: toAccounts(accounts),
      };
    },

    async changesAfter(accessToken, cursor) {
      const page = await answerTo(
        plaid.transactionsSync({
          access_token: accessToken,
          cursor: cursor ?? undefined,
          count: LINES_PER_PAGE,
          options: {
            // Statement files hold the bank's own wording, and lines are matched with them by it.
            include_original_description: true,
            personal_finance_category_version: PersonalFinanceCategoryVersion.V2,
          },
        }),
      );
      return {
        lines: [...page.added, ...page.modified].map(toLine),
        removedIds: page.removed.map((line) => line.transaction_id),
        cursor: page.next_cursor || null,
        hasMore: page.has_more,
      };
    },

    async remove(accessToken) {
      try {
        await answerTo(plaid.itemRemove({ access_token: accessToken }));
      } catch (error) {
        if (!(error instanceof BankFeedError && error.reason === 'gone')) throw error;
      }
    },

    verifyWebhook: webhookVerifier(plaid),
  };
}
