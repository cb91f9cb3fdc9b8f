import { useLingui } from '@lingui/react/macro';
import { dayAt, minuteAt } from '@mileage/core/day';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import { useBusiness, useDevice, useLive } from '../../runtime';
import { ListRow, Section, Tag, useFormat } from '../../ui';
import { scansHref } from './links';
import { listWaiting } from './queries';

export function WaitingList() {
  const { t } = useLingui();
  const format = useFormat();
  const zone = useDevice().clock.timeZone();
  const { data: waiting = [] } = useLive(listWaiting, useBusiness().id);
  if (waiting.length === 0) return null;
  return (
    <Section title={t`Waiting to be read`}>
      {waiting.map(({ id, createdAt, isSent, ...receipt }) => (
        <ListRow
          key={id}
          icon={receipt.format === 'pdf' ? FileText : ImageIcon}
          title={`${format.day(dayAt(createdAt, zone), 'short')} · ${format.minute(minuteAt(createdAt, zone))}`}
          trailing={
            isSent ? <Tag label={t`Sent`} /> : <Tag tone="warning" label={t`Not sent yet`} />
          }
          href={scansHref([id])}
        />
      ))}
    </Section>
  );
}
