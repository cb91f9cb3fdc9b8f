/** Why the server refuses a request, with the HTTP status. The app puts each into words. */
export const REFUSAL_STATUS = {
  'invalid-input': 400,
  'wrong-password': 400,
  'wrong-code': 400,
  'link-expired': 400,
  'signed-out': 401,
  'premium-required': 402,
  'stale-sign-in': 403,
  'not-found': 404,
  'email-taken': 409,
  'too-many-banks': 409,
  'email-unverified': 403,
  'payments-not-ready': 409,
  'address-required': 409,
  'invoice-changed': 409,
  'due-date-passed': 409,
  'payment-refused': 409,
  'too-large': 413,
  'file-too-large': 413,
  'picture-too-large': 413,
  'unsupported-file': 415,
  'too-many-requests': 429,
  'server-error': 500,
  'feature-off': 501,
  'vendor-down': 503,
  'model-broken': 502,
  'model-slow': 504,
} as const;

export type RefusalCode = keyof typeof REFUSAL_STATUS;

/** Thrown by a handler, sent as `{ code }`, and thrown again by the app's client. */
export class Refusal extends Error {
  override readonly name = 'Refusal';

  constructor(readonly code: RefusalCode) {
    super(code);
  }
}
