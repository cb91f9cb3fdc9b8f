import { Refusal } from '@mileage/core/api/refusal';
import type { Id } from '@mileage/core/id';
import {
  cancelTap,
  checkPayment,
  createReaderToken,
  refundPayment,
  sendReceipt,
  startTap,
} from '@mileage/core/payments/api';
import { update } from '@mileage/core/records/changes';
import type { Router } from '../../http/router';
import type { Services } from '../../services';
import { allowCustomerMail, requireRecord, requireSeller } from './merchant';
import { reconcilePayment } from './reconcile';
import { closeTap, openTap } from './taps';

export function paymentRoutes(services: Services, { serve }: Router) {
  const paymentOf = (userId: string, id: Id) => requireRecord(services, userId, 'payments', id);

  async function outcomeOf(userId: string, id: Id) {
    const [, { status }] = await paymentOf(userId, id);
    return { status };
  }

  serve(createReaderToken, async ({ input: { businessId }, user }) => {
    const { processor, account } = await requireSeller(services, user.id, businessId);
    return { token: await processor.readerToken(account) };
  });

  serve(startTap, async ({ input: { businessId, requestId, sale }, user }) =>
    openTap(services, await requireSeller(services, user.id, businessId), requestId, sale),
  );

  serve(checkPayment, async ({ input: { paymentId }, user }) => {
    const [merchant, { processorId }] = await paymentOf(user.id, paymentId);
    await reconcilePayment(services, merchant, processorId);
    return outcomeOf(user.id, paymentId);
  });

  serve(cancelTap, async ({ input: { paymentId }, user }) => {
    const [merchant, { kind, processorId }] = await paymentOf(user.id, paymentId);
    if (kind !== 'tap') throw new Refusal('invalid-input');
    await closeTap(services, merchant, processorId);
    return outcomeOf(user.id, paymentId);
  });

  serve(sendReceipt, async ({ input: { paymentId, email }, user }) => {
    const [{ processor, account }, { processorId }] = await paymentOf(user.id, paymentId);
    await allowCustomerMail(services, user);
    await processor.sendReceipt(account, processorId, email);
    await services.books.edit(user.id, ({ write }) =>
      write([update('payments', paymentId, { receiptEmail: email })]),
    );
    return {};
  });

  // The processor judges what is left to refund. Our record could be behind, or be ahead of a retry.
  serve(refundPayment, async ({ input: { paymentId, requestId, amountCents }, user }) => {
    const [merchant, { processorId }] = await paymentOf(user.id, paymentId);
    const key = `refund:${paymentId}:${requestId}:${amountCents}`;
    await merchant.processor.refund(merchant.account, processorId, { key, amountCents });
    // Told of a failure now, the owner would refund again. The refund's event will book it.
    await reconcilePayment(services, merchant, processorId).catch((err: unknown) =>
      services.log.warn({ err }, 'a refund was made but could not be read back'),
    );
    return outcomeOf(user.id, paymentId);
  });
}
