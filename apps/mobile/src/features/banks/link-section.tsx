import { useLingui } from '@lingui/react/macro';
import type { BankLink } from '@mileage/core/bank/api';
import { accountLabel } from '@mileage/core/bank/destinations';
import { dayAt, minuteAt } from '@mileage/core/day';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Landmark from 'lucide-react-native/icons/landmark';
import { StyleSheet } from 'react-native';
import { useDevice } from '../../runtime';
import {
  Button,
  Column,
  ListRow,
  Notice,
  Row,
  Section,
  type Signal,
  space,
  Tag,
  Text,
  useFormat,
} from '../../ui';
import { useBankActions } from './use-bank-actions';

function StatusTag({ status }: Pick<BankLink, 'status'>) {
  const { t } = useLingui();
  const tags: Record<BankLink['status'], { label: string; tone?: Signal }> = {
    choosing: { label: t`No accounts chosen`, tone: 'warning' },
    fetching: { label: t`Fetching transactions…`, tone: 'accent' },
    active: { label: t`Connected`, tone: 'income' },
    paused: { label: t`Paused`, tone: 'warning' },
    error: { label: t`Sign-in needed`, tone: 'danger' },
    closed: { label: t`Disconnected` },
  };
  return <Tag {...tags[status]} />;
}

function LastSync({ at }: { at: number }) {
  const { t } = useLingui();
  const format = useFormat();
  const zone = useDevice().clock.timeZone();
  const [day, time] = [format.day(dayAt(at, zone), 'short'), format.minute(minuteAt(at, zone))];
  return <Text variant="small" tone="muted">{t`Last synced ${day}, ${time}`}</Text>;
}

interface LinkSectionProps {
  link: BankLink;
  onChoose: () => void;
  onLinkAgain: () => unknown;
}

export function LinkSection({ link, onChoose, onLinkAgain }: LinkSectionProps) {
  const { t } = useLingui();
  const { reconnect, unlink } = useBankActions();
  const { institution, status, accounts, lastSyncedAt } = link;
  return (
    <Section title={institution} gap="sm">
      <Row gap="sm" wrap>
        <StatusTag status={status} />
        {lastSyncedAt !== null && <LastSync at={lastSyncedAt} />}
      </Row>
      {status === 'error' && (
        <Notice
          tone="danger"
          message={t`Your bank asks you to sign in again. Anything missed will then come in.`}
          actions={[{ label: t`Reconnect`, onPress: () => reconnect(link) }]}
        />
      )}
      {status === 'closed' && (
        <Notice
          tone="warning"
          message={t`This connection has ended. Link the bank again to catch up. Nothing will count twice.`}
          actions={[{ label: t`Link again`, onPress: onLinkAgain }]}
        />
      )}
      <Column>
        {accounts
          .filter(({ accountId }) => accountId)
          .map((account) => (
            <ListRow
              key={account.key}
              icon={account.kind === 'card' ? CreditCard : Landmark}
              title={accountLabel(account)}
            />
          ))}
        <Row wrap style={styles.actions}>
          {status !== 'paused' && status !== 'closed' && (
            <Button variant="quiet" label={t`Choose accounts`} onPress={onChoose} />
          )}
          <Button
            variant="quiet"
            label={t`Unlink`}
            spokenLabel={t`Unlink ${institution}`}
            onPress={() => unlink(link)}
          />
        </Row>
      </Column>
    </Section>
  );
}

const styles = StyleSheet.create({ actions: { columnGap: space.xl } });
