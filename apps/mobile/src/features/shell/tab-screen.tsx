import { StyleSheet } from 'react-native';
import { Row, ScreenFrame, type ScreenProps, size, space, Text, useIsWide } from '../../ui';
import { BusinessSwitcher } from '../businesses/business-switcher';
import { SyncBadge } from '../sync/sync-badge';

/** One of the five tabs. It names the current business above its title. */
export function TabScreen({ title, actions, ...frame }: ScreenProps) {
  const header = (
    <>
      <Row gap="md" justify="space-between">
        <BusinessSwitcher />
        <SyncBadge />
      </Row>
      <Row style={styles.titleRow}>
        <Text role="heading" variant="title" fitted style={styles.title}>
          {title}
        </Text>
        {actions}
      </Row>
    </>
  );
  return <ScreenFrame header={header} isAboveTabs={!useIsWide()} {...frame} />;
}

const styles = StyleSheet.create({
  titleRow: { minHeight: size.target, marginBottom: space.sm },
  title: { flex: 1, marginRight: space.sm },
});
