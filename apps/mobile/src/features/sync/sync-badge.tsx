import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { Icon, Row, space, Text, Touchable } from '../../ui';
import { STATUSES } from './sync-status';
import { useSyncStatus } from './use-sync-status';

/** Only an icon while all is well. */
export function SyncBadge() {
  const { t } = useLingui();
  const key = useSyncStatus();
  const { icon, tone, label } = STATUSES[key];
  const status = t(label);
  const isWell = key === 'synced' || key === 'syncing';
  return (
    <Touchable
      aria-label={t`Sync: ${status}`}
      onPress={() => router.navigate('/sync')}
      style={styles.badge}
    >
      <Row gap="xs" justify="flex-end">
        {!isWell && (
          <Text variant="caption" tone={tone} style={styles.label}>
            {status}
          </Text>
        )}
        <Icon icon={icon} tone={tone} size={20} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '45%', paddingHorizontal: space.sm, marginRight: -space.sm },
  label: { flexShrink: 1, textAlign: 'right' },
});
