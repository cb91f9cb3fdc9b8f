import { noop } from 'es-toolkit';
import { createPlaidLinkSession } from 'react-native-plaid-link-sdk';
import type { BankSignIn } from './bank-sign-in';

export const plaidSignIn: BankSignIn = {
  open: (token) =>
    new Promise((resolve, reject) => {
      createPlaidLinkSession({
        token,
        onSuccess: ({ publicToken }) => resolve(publicToken),
        // A plain exit can come with an error whose fields are empty.
        onExit: ({ error }) =>
          error?.errorCode ? reject(new Error(error.errorCode)) : resolve(null),
        onEvent: noop,
      })
        .then((session) => session.open())
        .catch(reject);
    }),
};
