import { useLingui } from '@lingui/react/macro';
import { editedFields } from '@mileage/core/books/edited-fields';
import { CardForm, cardValuesOf, draftDesign, firstDesign } from '@mileage/core/card/form';
import { type Card, cardIdOf } from '@mileage/core/records/card';
import { update, upsert } from '@mileage/core/records/changes';
import { useState } from 'react';
import { useBusiness, useEdit, useLive } from '../../runtime';
import {
  Button,
  Column,
  Loaded,
  LoadingScreen,
  Screen,
  Segmented,
  showToast,
  useForm,
  useLeave,
} from '../../ui';
import { CardFace } from './card-face';
import { CardLayout } from './card-layout';
import { ColorField } from './color-field';
import { DetailFields } from './detail-fields';
import { LogoField } from './logo-field';
import { findCard } from './queries';
import { ThemeField } from './theme-field';

function CardEditor({ card }: { card: Card | null }) {
  const { t } = useLingui();
  const edit = useEdit();
  const business = useBusiness();
  const [opened] = useState(card ?? firstDesign(business));
  const [part, setPart] = useState<'details' | 'design' | 'logo'>('details');
  const form = useForm(CardForm, cardValuesOf(opened));
  const leave = useLeave(form.isDirty);
  const design = draftDesign(form.values, opened);

  function showMistake() {
    const areDetailsRight = CardForm.omit({ color: true }).safeParse(form.values).success;
    setPart(areDetailsRight ? 'design' : 'details');
    showToast({ isError: true, message: t`Not saved yet. Fix what is marked in red.` });
  }

  const save = () =>
    form.submit(async (fields) => {
      const change = card
        ? update('cards', card.id, editedFields(opened, fields))
        : upsert('cards', { ...fields, id: cardIdOf(business.id), businessId: business.id });
      await edit([change], t`Card saved`);
      leave();
    }, showMistake);

  return (
    <Screen title={t`Edit the card`} footer={<Button label={t`Save`} onPress={save} />}>
      <CardLayout card={<CardFace design={design} />}>
        <Segmented
          label={t`What to edit`}
          options={[
            { value: 'details', label: t`Details` },
            { value: 'design', label: t`Design` },
            { value: 'logo', label: t`Logo` },
          ]}
          value={part}
          onChange={setPart}
        />
        {part === 'details' && <DetailFields form={form} />}
        {part === 'design' && (
          <Column gap="lg">
            <ThemeField design={design} onChange={form.field('theme').onChange} />
            <ColorField {...form.field('color')} />
          </Column>
        )}
        {part === 'logo' && <LogoField {...form.field('logoId')} />}
      </CardLayout>
    </Screen>
  );
}

export function CardEditorScreen() {
  const businessId = useBusiness().id;
  const query = useLive(findCard, businessId);
  // A desktop's sidebar can switch business, and one business's card must not be saved as another's.
  if (query.isStale) return <LoadingScreen />;
  return <Loaded query={query}>{(card) => <CardEditor card={card} />}</Loaded>;
}
