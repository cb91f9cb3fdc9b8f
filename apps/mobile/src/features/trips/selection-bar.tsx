import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { type Patch, remove } from '@mileage/core/records/changes';
import { USES } from '@mileage/core/trips/standing';
import { fieldsToSet } from '@mileage/core/trips/entry';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useEdit } from '../../runtime';
import { Button, Column, IconButton, Row, Text } from '../../ui';
import { ManyTripsSheet } from '../trip-editor/many-trips-sheet';
import { USE_NAMES } from './names';
import type { ListedTrip } from './queries';
import { useChangeTrips } from './use-change-trips';
import type { Selection } from './use-selection';

export function SelectionBar({ selection: { trips, selectAll, clear } }: { selection: Selection }) {
  const { t } = useLingui();
  const edit = useEdit();
  const changeTrips = useChangeTrips();
  const [isEditing, setIsEditing] = useState(false);
  const suggested = trips.filter((listed) => listed.suggestion);
  const [count, suggestions] = [trips.length, suggested.length];
  const title = t`${plural(count, { one: '# trip', other: '# trips' })}`;

  function change(chosen: ListedTrip[], fieldsFor: (listed: ListedTrip) => Patch<'trips'>) {
    const changed = chosen.length;
    return changeTrips(
      chosen,
      fieldsFor,
      t`${plural(changed, { one: '# trip updated', other: '# trips updated' })}`,
    ).then(clear);
  }
  const setOnAll = (fields: Patch<'trips'>) => change(trips, () => fields);
  const acceptAll = () =>
    change(suggested, ({ suggestion }) => (suggestion ? fieldsToSet(suggestion) : {}));
  const deleteAll = () =>
    edit(
      trips.map(({ trip }) => remove('trips', trip.id)),
      t`${plural(count, { one: '# trip deleted', other: '# trips deleted' })}`,
    ).then(clear);

  return (
    <Column role="toolbar" aria-label={title} gap="xs">
      <Row gap="xs" wrap>
        <IconButton icon={X} label={t`Clear the selection`} onPress={clear} />
        <Text variant="strong" style={{ flexGrow: 1 }}>
          {title}
        </Text>
        <Button variant="quiet" label={t`Select all shown`} onPress={selectAll} />
      </Row>
      <Row gap="sm" wrap>
        <Button
          grow
          variant="secondary"
          label={t(USE_NAMES.personal)}
          onPress={() => setOnAll(USES.personal)}
        />
        <Button grow label={t(USE_NAMES.business)} onPress={() => setOnAll(USES.business)} />
      </Row>
      <Row justify="space-between" wrap>
        <Button variant="quiet" label={t`Purpose and more`} onPress={() => setIsEditing(true)} />
        {suggestions > 0 && (
          <Button
            variant="quiet"

            label={t`${plural(suggestions, { one: 'Accept # suggestion', other: 'Accept # suggestions' })}`}
            onPress={acceptAll}
          />
        )}
      </Row>
      {isEditing && (
        <ManyTripsSheet
          title={title}
          onApply={setOnAll}
          onDelete={deleteAll}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Column>
  );
}
