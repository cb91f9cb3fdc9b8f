import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { isNameOf } from '@mileage/core/books/business-form';
import type { Business } from '@mileage/core/records/business';
import { router } from 'expo-router';
import { useState } from 'react';
import { Button, Column, Notice, Sheet, Text, TextField } from '../../ui';

interface DeleteBusinessSheetProps {
  business: Business;
  counts: { transactions: number; trips: number; usesProcessor: boolean };
  onDelete: () => Promise<void>;
  onClose: () => void;
}

export function DeleteBusinessSheet({
  business,
  counts: { transactions, trips, usesProcessor },
  onDelete,
  onClose,
}: DeleteBusinessSheetProps) {
  const { t } = useLingui();
  const [typed, setTyped] = useState('');
  const { name } = business;

  function exportFirst() {
    onClose();
    router.push({ pathname: '/exports', params: { businessId: business.id } });
  }

  return (
    <Sheet
      title={t`Delete ${name}?`}
      onClose={onClose}
      footer={
        <Button
          variant="danger"
          label={t`Delete for good`}
          disabled={!isNameOf(business, typed)}
          onPress={onDelete}
        />
      }
    >
      <Column gap="lg">
        <Text>
          {t`This erases ${plural(transactions, { one: '# transaction', other: '# transactions' })}, ${plural(trips, { one: '# trip', other: '# trips' })} and everything else in its books, on every device. It can’t be undone.`}
        </Text>
        {usesProcessor && (
          <Text>{t`Your Stripe account stays, and customers can still pay the invoices you sent. Void any that you no longer want first.`}</Text>
        )}
        <Notice
          tone="warning"
          message={t`Tax authorities can ask for these records years from now.`}
          actions={[{ label: t`Export first`, onPress: exportFirst }]}
        />
        <TextField
          label={t`Type the business’s name to confirm`}
          hint={name}
          autoCorrect={false}
          value={typed}
          onChange={setTyped}
        />
      </Column>
    </Sheet>
  );
}
