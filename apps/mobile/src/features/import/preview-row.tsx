import { useLingui } from '@lingui/react/macro';
import { cleanMerchant } from '@mileage/core/categorize/merchant';
import type { DistanceUnit } from '@mileage/core/distance';
import type { LogRow } from '@mileage/core/import/read-log';
import type { StatementRow } from '@mileage/core/import/read-statement';
import { Amount, ListRow, Text, useFormat } from '../../ui';
import { USE_NAMES } from '../trips/names';

function LineRow({ date, description, amountCents, feeCents }: StatementRow) {
  const { t } = useLingui();
  const format = useFormat();
  const [day, fee] = [format.day(date), format.money(feeCents)];
  return (
    <ListRow
      title={cleanMerchant(description) ?? t`No description`}
      detail={feeCents === 0 ? day : t`${day} · fee ${fee}`}
      trailing={<Amount signed cents={amountCents} />}
    />
  );
}

function TripRow({ row, unit }: { row: LogRow; unit: DistanceUnit }) {
  const { t } = useLingui();
  const format = useFormat();
  return (
    <ListRow
      title={[row.startLabel, row.endLabel].filter(Boolean).join(' → ') || t`Trip`}
      detail={[
        format.day(row.date),
        t(USE_NAMES[row.isCommute ? 'commute' : row.class]),
        row.purpose,
      ]
        .filter(Boolean)
        .join(' · ')}
      trailing={
        <Text variant="strong" tabular>
          {format.distance(row.meters, unit)}
        </Text>
      }
    />
  );
}

export const PreviewRow = ({ row, unit }: { row: StatementRow | LogRow; unit: DistanceUnit }) =>
  'meters' in row ? <TripRow row={row} unit={unit} /> : <LineRow {...row} />;
