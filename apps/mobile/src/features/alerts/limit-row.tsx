import { useLingui } from '@lingui/react/macro';
import { type LimitProgress, spendingBehind } from '@mileage/core/alerts/limits';
import type { Period } from '@mileage/core/day';
import { magnitude } from '@mileage/core/money';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import {
  IconButton,
  ProgressBar,
  Row,
  space,
  Tag,
  Text,
  themedStyles,
  Touchable,
  useFormat,
} from '../../ui';
import { entriesHref } from '../transactions/links';
import { useLimitName } from './limit-sheet';

interface LimitRowProps {
  progress: LimitProgress;
  month: Period;
  onEdit: () => void;
}

export function LimitRow({ progress, month, onEdit }: LimitRowProps) {
  const { t } = useLingui();
  const styles = useStyles();
  const format = useFormat();
  const { rule, share, isNear, isCrossed } = progress;
  const name = useLimitName()(rule.categoryKey);
  const spent = format.money(progress.spentCents);
  const limit = format.money(rule.monthlyLimitCents);
  const amount = format.money(magnitude(progress.leftCents));
  const unreviewed = format.money(progress.unreviewedCents);
  const tone = isCrossed ? 'danger' : isNear ? 'warning' : undefined;
  return (
    <Row gap="sm" style={styles.row}>
      <Touchable
        onPress={() => router.push(entriesHref(spendingBehind(rule, month)))}
        style={styles.progress}
      >
        <Row wrap gap="xs" justify="space-between">
          <Text variant="strong" style={styles.name}>
            {name}
          </Text>
          <Tag tone={tone} label={isCrossed ? t`${amount} over` : t`${amount} left`} />
        </Row>
        <ProgressBar label={name} value={share} tone={tone} />
        <Text variant="small" tone="muted" tabular>
          {progress.unreviewedCents === 0
            ? t`${spent} of ${limit}`
            : t`${spent} of ${limit}, counting ${unreviewed} from your bank that you haven’t reviewed`}
        </Text>
      </Touchable>
      <IconButton icon={Pencil} label={t`Edit the limit for ${name}`} onPress={onEdit} />
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { borderBottomWidth: 1, borderColor: colors.hairline },
  progress: { flex: 1, gap: space.sm, paddingVertical: space.md },
  name: { flexShrink: 1 },
}));
