import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { DistanceUnit } from '@mileage/core/distance';
import type { Preview } from '@mileage/core/import/preview';
import { Amount, Column, Figure, Notice, Row, Text, useFormat } from '../../ui';

interface PreviewSummaryProps {
  fileName: string;
  preview: Preview;
  unit: DistanceUnit;
  knownCount?: number;
  differingCount?: number;
}

export function PreviewSummary({
  fileName,
  preview,
  unit,
  knownCount = 0,
  differingCount = 0,
}: PreviewSummaryProps) {
  const { t } = useLingui();
  const format = useFormat();
  const { period } = preview;
  const rowCount = preview.rows.length;
  const distance = (meters: number) => (
    <Text variant="heading" tabular>
      {format.distance(meters, unit)}
    </Text>
  );

  return (
    <Column gap="lg">
      <Column>
        <Text variant="label" tone="muted" numberOfLines={2}>
          {fileName}
        </Text>
        <Text variant="title">
          {preview.kind === 'trips'
            ? t`${plural(rowCount, { one: '# trip', other: '# trips' })}`
            : t`${plural(rowCount, { one: '# transaction', other: '# transactions' })}`}
        </Text>
        {period && (
          <Text tone="muted">{`${format.day(period.from)} – ${format.day(period.to)}`}</Text>
        )}
      </Column>
      {preview.kind === 'trips' ? (
        <Row gap="xl" wrap>
          <Figure label={t`Total distance`}>{distance(preview.meters)}</Figure>
          <Figure label={t`For business`}>{distance(preview.businessMeters)}</Figure>
        </Row>
      ) : (
        <Row gap="xl" wrap>
          <Figure label={t`Money in`}>
            <Amount signed variant="heading" cents={preview.inCents} />
          </Figure>
          <Figure label={t`Money out`}>
            <Amount signed variant="heading" cents={preview.outCents} />
          </Figure>
        </Row>
      )}
      {knownCount > 0 && (
        <Notice
          message={t`${plural(knownCount, {
            one: '# has been in your books before, and won’t be added again.',
            other: '# have been in your books before, and won’t be added again.',
          })}`}
        />
      )}
      {differingCount > 0 && (
        <Notice
          tone="warning"
          title={t`${plural(differingCount, {
            one: 'An earlier import read # row another way',
            other: 'An earlier import read # rows another way',
          })}`}
          message={t`Your books keep its figures. To get the ones shown here, undo it under Past imports first.`}
        />
      )}
    </Column>
  );
}
