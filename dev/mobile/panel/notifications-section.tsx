import { ListRow, Section, SwitchField, Text } from '@mileage/mobile/src/ui';
import { useStore } from 'zustand';
import { notifications, notificationsState } from '../notify';

export function NotificationsSection() {
  const { permission, shown } = useStore(notificationsState);
  return (
    <Section title="Notifications" gap="sm">
      <SwitchField
        label="Allow notifications"
        value={permission === 'granted'}
        onChange={(isOn) =>
          notificationsState.setState({ permission: isOn ? 'granted' : 'askable' })
        }
      />
      {shown.map((notification) => (
        <ListRow
          key={notification.id}
          title={notification.title}
          detail={notification.body}
          onPress={() => notifications.tap(notification)}
        />
      ))}
      {shown.length === 0 && (
        <Text variant="small" tone="muted">
          The phone shows none.
        </Text>
      )}
    </Section>
  );
}
