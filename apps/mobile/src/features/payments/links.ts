import type { Id } from '@mileage/core/id';
import { openURL } from 'expo-linking';

export const paymentHref = (id: Id) => `/payments/${id}`;

export const invoiceHref = (id: Id) => `/payments/invoice/${id}`;

/** Payouts, tax forms and evidence for disputes are on the owner's own account there. */
export const openStripeDashboard = () => openURL('https://dashboard.stripe.com');
