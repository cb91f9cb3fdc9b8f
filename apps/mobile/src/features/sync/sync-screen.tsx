import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { dayAt, type Instant, minuteAt } from '@mileage/core/day';
import { router } from 'expo-router';
import { useStore } from 'zustand';
import { useBooks, useDevice } from '../../runtime';
import {
  Button,
  Column,
  Icon,
  ListRow,
  ProgressBar,
  Screen,
  Section,
  Text,
  useFormat,
} from '../../ui';
import { RefusedItem } from './refused-item';
import { STATUSES } from './sync-status';
import { useSyncStatus } from './use-sync-status';

export function SyncScreen() {
  const { t } = useLingui();
  const { sync } = useBooks();
  const state = useStore(sync.state);
  const { progress, lastSyncAt, refused, refusedCount } = state;
  const status = useSyncStatus();
  const { icon, tone, label, explanation } = STATUSES[status];
  const waiting = state.unsynced - refusedCount;
  const unlisted = refusedCount - refused.length;

  const footer =
    status === 'signed-out' ? (
      <Button label={t`Sign in`} onPress={() => router.navigate('/sign-in')} />
    ) : (
      <Button
        label={status === 'refused' ? t`Try again` : t`Sync now`}
        onPress={sync.retryRefused}
      />
    );

  return (
    <Screen title={t`Sync`} footer={footer}>
      <Column gap="sm" aria-live="polite">
        <Icon icon={icon} tone={tone} size={44} />
        <Text variant="title">{t(label)}</Text>
        <Text tone="muted">{t(explanation)}</Text>
      </Column>
      {progress && <ProgressBar label={t`Syncing`} value={progress.fraction} />}
      <Column>
        {lastSyncAt !== null && <LastSync at={lastSyncAt} />}
        {waiting > 0 && (
          <ListRow
            title={t`Waiting to be sent`}
            detail={t`${plural(waiting, { one: '# change', other: '# changes' })}`}
          />
        )}
      </Column>
      {refusedCount > 0 && (
        <Section title={t`Not accepted`}>
          {refused.map((row) => (
            <RefusedItem key={row.id} {...row} />
          ))}
          {unlisted > 0 && (
            <ListRow
              tone="muted"
              title={t`${plural(unlisted, { one: 'And # more change', other: 'And # more changes' })}`}
            />
          )}
        </Section>
      )}
    </Screen>
  );
}

function LastSync({ at }: { at: Instant }) {
  const { t } = useLingui();
  const format = useFormat();
  const timeZone = useDevice().clock.timeZone();
  const when = `${format.day(dayAt(at, timeZone))} · ${format.minute(minuteAt(at, timeZone))}`;
  return <ListRow title={t`Last synced`} detail={when} />;
}
