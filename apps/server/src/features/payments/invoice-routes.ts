import { Refusal } from '@mileage/core/api/refusal';
import { dayAt } from '@mileage/core/day';
import type { Id } from '@mileage/core/id';
import {
  closeInvoice,
  getInvoiceLink,
  remindInvoice,
  sendInvoice,
} from '@mileage/core/invoices/api';
import { awaitsCustomer, canClose } from '@mileage/core/invoices/standing';
import type { Router } from '../../http/router';
import type { Services } from '../../services';
import { requirePremium } from '../premium/entitlement';
import { amendInvoice, queueInvoice } from './issue-invoice';
import { allowCustomerMail, requireRecord, requireSeller } from './merchant';
import { reconcileInvoice } from './reconcile';

export function invoiceRoutes(services: Services, { serve }: Router) {
  /** The customer may have paid a moment ago, so the processor is asked first. */
  async function currentInvoice(userId: string, id: Id) {
    const [merchant, { processorId }] = await requireRecord(services, userId, 'invoices', id);
    const state = processorId ? await reconcileInvoice(services, merchant, processorId) : null;
    const [, invoice] = await requireRecord(services, userId, 'invoices', id);
    return { merchant, invoice, processorId, url: state?.url };
  }

  serve(sendInvoice, async ({ input, user }) => {
    const invoice = await services.books.read(user.id).find('invoices', input.invoiceId);
    if (!invoice) throw new Refusal('not-found');
    const merchant = await requireSeller(services, user.id, invoice.businessId);
    await allowCustomerMail(services, user);
    await queueInvoice(services, merchant, input);
    return {};
  });

  serve(remindInvoice, async ({ input: { invoiceId }, user }) => {
    const { merchant, invoice, processorId } = await currentInvoice(user.id, invoiceId);
    await requirePremium(services, user.id);
    if (!processorId || !awaitsCustomer(invoice)) throw new Refusal('invoice-changed');
    const today = dayAt(services.clock.now(), merchant.business.timeZone);
    if (invoice.remindedOn === today) return {};
    await allowCustomerMail(services, user);
    const key = `reminder:${invoiceId}:${today}`;
    await merchant.processor.sendInvoice(merchant.account, processorId, { key });
    await amendInvoice(services, merchant, invoice, { remindedOn: today });
    return {};
  });

  serve(closeInvoice, async ({ input: { invoiceId, as }, user }) => {
    const { merchant, invoice, processorId } = await currentInvoice(user.id, invoiceId);
    if (invoice.status === as) return {};
    if (!canClose(invoice, as)) throw new Refusal('invoice-changed');
    if (!processorId || invoice.status === 'unsent') {
      await amendInvoice(services, merchant, invoice, { status: as });
      return {};
    }
    await merchant.processor.closeInvoice(merchant.account, processorId, as);
    const { status } = await reconcileInvoice(services, merchant, processorId);
    if (status !== as) throw new Refusal('invoice-changed');
    return {};
  });

  serve(getInvoiceLink, async ({ input: { invoiceId }, user }) => {
    const { url } = await currentInvoice(user.id, invoiceId);
    if (!url) throw new Refusal('not-found');
    return { url };
  });
}
