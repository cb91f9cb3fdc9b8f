import { i18n, type MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { Refusal, type RefusalCode } from '@mileage/core/api/refusal';
import { onlineManager } from '@tanstack/react-query';
import { Unreachable } from './client';

const REFUSALS: Record<RefusalCode, MessageDescriptor> = {
  'invalid-input': msg`Something you entered isn’t valid. Check it and try again.`,
  'wrong-password': msg`That email and password don’t match.`,
  'wrong-code': msg`That code is wrong or has expired.`,
  'link-expired': msg`This link has expired or was already used. Ask for a new one.`,
  'email-taken': msg`This address already has an account. Sign in to it, or use another address.`,
  'signed-out': msg`Sign in again to do this. Your work is safe on this phone.`,
  'stale-sign-in': msg`For your safety, this works only just after signing in.`,
  'premium-required': msg`This needs Premium. You can subscribe under More.`,
  'not-found': msg`That no longer exists.`,
  'too-many-banks': msg`You have linked as many banks as one account can. Unlink one first.`,
  'email-unverified': msg`Confirm your email address first. Settings can send the link again.`,
  'payments-not-ready': msg`Finish setting up payments first, on the Payments screen.`,
  'address-required': msg`Tap to Pay needs your business’s address and state.`,
  'invoice-changed': msg`This invoice has just changed. Check it, then try again.`,
  'due-date-passed': msg`The due date has passed.`,
  'payment-refused': msg`Stripe turned this down. Your Stripe dashboard shows why.`,
  'too-large': msg`That is too large to send.`,
  'file-too-large': msg`That file is over 15 MB. Choose a smaller one.`,
  'picture-too-large': msg`That picture is over 60 megapixels. Take it at a lower resolution.`,
  'unsupported-file': msg`That file is damaged, or of a kind that can’t be used here.`,
  'too-many-requests': msg`Too many tries. Wait a few minutes, then try again.`,
  'server-error': msg`The server had a problem. Try again in a moment.`,
  'feature-off': msg`This feature isn’t set up on your server.`,
  'model-broken': msg`The advisor isn’t working right now. Your question is kept: send it again later.`,
  'model-slow': msg`The advisor took too long to answer. Your question is kept: send it again.`,
  'vendor-down': msg`A service that this needs isn’t answering. Try again in a few minutes.`,
};

/** Any failure, in the owner's language. */
export function errorMessage(error: unknown): string {
  if (error instanceof Refusal) return i18n._(REFUSALS[error.code]);
  if (error instanceof Unreachable) {
    return onlineManager.isOnline()
      ? i18n._(msg`The server isn’t answering. Check your connection, or try again in a moment.`)
      : i18n._(msg`This needs a connection. Try again when you’re online.`);
  }
  return i18n._(msg`That didn’t work. Try again.`);
}
