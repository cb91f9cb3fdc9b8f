import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { COUNTRIES } from '@mileage/core/country';
import { update } from '@mileage/core/records/changes';
import { Name } from '@mileage/core/records/fields';
import type { Trip } from '@mileage/core/records/trip';
import { endOf, startOf } from '@mileage/core/trips/stops';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { z } from 'zod';
import { useEdit, usePaged, useLive } from '../../runtime';
import { Button, Icon, ListRow, Sheet, SwitchField, useForm, useFormat } from '../../ui';
import { PurposeField } from '../trip-editor/purpose-field';
import { stopName } from '../trips/names';
import { type BooksYear, listDestinationsWithoutPurpose, listTripsWithoutPurpose } from './queries';
import { QuestionList } from './question-list';

const Answer = z.object({ purpose: Name, includesPlace: z.boolean(), includesAll: z.boolean() });

const routeOf = (trip: Trip) => `${stopName(startOf(trip))} → ${stopName(endOf(trip))}`;

interface PurposeSheetProps {
  trip: Trip;
  books: BooksYear;
  onClose: () => void;
}

function PurposeSheet({ trip, books, onClose }: PurposeSheetProps) {
  const { t } = useLingui();
  const edit = useEdit();
  const form = useForm(Answer, { purpose: null, includesPlace: false, includesAll: false });
  const all = useLive(listDestinationsWithoutPurpose, books).data ?? [];
  const others = all.filter(({ id }) => id !== trip.id);
  const toPlace = others.filter(({ endLabel }) => endLabel && endLabel === trip.endLabel);
  const [count, otherCount] = [toPlace.length, others.length];

  const save = () =>
    form.submit(async ({ purpose, includesPlace, includesAll }) => {
      const trips = [trip, ...(includesAll ? others : includesPlace ? toPlace : [])];
      await edit(
        trips.map(({ id }) => update('trips', id, { purpose })),
        t`Purpose saved`,
      );
      onClose();
    });

  return (
    <Sheet
      title={routeOf(trip)}
      onClose={onClose}
      footer={<Button label={t`Save`} onPress={save} />}
    >
      <PurposeField {...form.field('purpose')} />
      {count > 0 && !form.values.includesAll && (
        <SwitchField
          label={t`${plural(count, { one: 'Also for # other trip to this place', other: 'Also for # other trips to this place' })}`}
          {...form.field('includesPlace')}
        />
      )}
      {otherCount > count && (
        <SwitchField
          label={t`${plural(otherCount, { one: 'Also for # other trip with no purpose', other: 'Also for all # other trips with no purpose' })}`}
          hint={t`Only if it is true of every one.`}
          {...form.field('includesAll')}
        />
      )}
    </Sheet>
  );
}

export function PurposeQuestion(books: BooksYear) {
  const format = useFormat();
  const { unit } = COUNTRIES[books.business.country];
  const paged = usePaged(listTripsWithoutPurpose, books);
  const [open, setOpen] = useState<Trip | null>(null);
  return (
    <>
      <QuestionList question="purpose" {...paged}>
        {(trip) => (
          <ListRow
            title={routeOf(trip)}
            detail={`${format.day(trip.day, 'weekday')} · ${format.distance(trip.meters, unit)}`}
            trailing={<Icon icon={Pencil} tone="accent" size={20} />}
            onPress={() => setOpen(trip)}
          />
        )}
      </QuestionList>
      {open && <PurposeSheet trip={open} books={books} onClose={() => setOpen(null)} />}
    </>
  );
}
