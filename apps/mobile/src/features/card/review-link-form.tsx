import { useLingui } from '@lingui/react/macro';
import { ReviewForm } from '@mileage/core/card/form';
import { update } from '@mileage/core/records/changes';
import { useBusiness, useEdit } from '../../runtime';
import { Button, Column, Screen, Text, useForm, useLeave } from '../../ui';
import { WebAddressField } from './web-address-field';

export function ReviewLinkForm({ onDone }: { onDone: () => void }) {
  const { t } = useLingui();
  const edit = useEdit();
  const { id, reviewUrl } = useBusiness();
  const form = useForm(ReviewForm, { reviewUrl });
  useLeave(form.isDirty);

  const save = () =>
    form.submit(async (fields) => {
      await edit([update('businesses', id, fields)], t`Review page saved`);
      onDone();
    });

  const footer = (
    <>
      <Button label={t`Make the QR code`} onPress={save} />
      {reviewUrl !== null && <Button variant="secondary" label={t`Cancel`} onPress={onDone} />}
    </>
  );
  return (
    <Screen title={t`Review QR`} footer={footer}>
      <Column gap="xs">
        <Text variant="heading">{t`Turn happy customers into reviews.`}</Text>
        <Text tone="muted">
          {t`One scan takes them to your review page. Show the code on your phone, or print it for a counter or a van.`}
        </Text>
      </Column>
      <WebAddressField
        label={t`Review page`}
        hint={t`Paste the link where customers review you, from Google, Yelp, Facebook or any other site.`}
        {...form.field('reviewUrl')}
      />
    </Screen>
  );
}
